/** Text stays a string until bytes are requested, because Expo's `TextDecoder` is slow. */
export type FileContent = string | Uint8Array;

export function encodeContent(content: FileContent): Uint8Array {
  return typeof content === 'string' ? new TextEncoder().encode(content) : content;
}

/** Keeps a leading byte order mark, as Android does. */
export function decodeContent(content: FileContent): string {
  if (typeof content === 'string') return content;
  return new TextDecoder('utf-8', { ignoreBOM: true }).decode(content);
}
