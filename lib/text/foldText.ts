import deburr from 'lodash/deburr';

/** Latin, Greek and Cyrillic accents, Hebrew points and Arabic vowel marks. */
const DIACRITICS = /[\u0300-\u036f\u0591-\u05c7\u064b-\u065f]/g;

/** Returns a comparison key that ignores letter case, accents and surrounding whitespace. */
export function foldText(text: string): string {
  return deburr(text.trim().normalize('NFD').replace(DIACRITICS, '')).toLowerCase();
}
