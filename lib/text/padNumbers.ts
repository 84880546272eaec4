const PADDED_DIGIT_COUNT = 10;

/**
 * Pads the integer part of each number with zeros, so that "Week 2" sorts before "Week 10".
 * A collator's `numeric` option would also sort "0.5" before "0.25".
 */
export function padNumbers(text: string): string {
  return text.replace(
    /(\d+)([.,]\d+)?/g,
    (_match, integer: string, fraction: string | undefined) =>
      integer.padStart(PADDED_DIGIT_COUNT, '0') + (fraction ?? ''),
  );
}
