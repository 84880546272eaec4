/** Returns the index of the first occurrence of `text` in `bytes`, or -1. */
export function findAsciiIndex(bytes: Uint8Array, text: string): number {
  const codes = new TextEncoder().encode(text);
  return bytes.findIndex(
    (byte, index) =>
      byte === codes[0] && codes.every((code, offset) => bytes[index + offset] === code),
  );
}
