export function normalizeText(text: string): string {
  return text.trim().normalize('NFC');
}

/** Returns the length that text limits apply to: code points of the normalized text. */
export function countCharacters(text: string): number {
  return Array.from(normalizeText(text)).length;
}
