const PADDED_DIGIT_COUNT = 10;

/** Pads each number in `text` with zeros, so that "Week 2" sorts before "Week 10". */
export function padNumbers(text: string): string {
  return text.replace(/\d+/g, (digits) => digits.padStart(PADDED_DIGIT_COUNT, '0'));
}
