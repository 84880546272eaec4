const PADDED_DIGIT_COUNT = 10;
/** Only a leading number can have a fraction: "0.25 kg" has one number, and "Unit 1.10" has two. */
const NUMBER_PATTERN = /^\d+([.,]\d+)|\d+/g;

/**
 * Pads the integer part of each number with zeros, so that "Week 2" sorts before "Week 10".
 * A collator's `numeric` option would also sort "0.5" before "0.25".
 */
export function padNumbers(text: string): string {
  return text.replace(NUMBER_PATTERN, (number, fraction: string = '') =>
    number.padStart(PADDED_DIGIT_COUNT + fraction.length, '0'),
  );
}
