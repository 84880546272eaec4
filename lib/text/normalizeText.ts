export function normalizeText(text: string): string {
  return text.trim().normalize('NFC');
}

/** Returns the length that text limits apply to: code points of the normalized text. */
export function countCharacters(text: string): number {
  return Array.from(normalizeText(text)).length;
}

/** Cuts the normalized text to at most `maxLength` code points. */
export function truncateText(text: string, maxLength: number): string {
  return Array.from(normalizeText(text)).slice(0, maxLength).join('').trim();
}
