export const AUDIO_HEADER_BYTES = 12;

/** Identifies a voice clip by its content. The result is also the usual file extension. */
export function detectAudioFormat(bytes: Uint8Array): 'm4a' | 'wav' | undefined {
  const header = String.fromCharCode(...bytes.subarray(0, AUDIO_HEADER_BYTES));
  if (header.startsWith('ftyp', 4)) return 'm4a';
  if (header.startsWith('RIFF') && header.startsWith('WAVE', 8)) return 'wav';
  return undefined;
}
