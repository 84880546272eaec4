/** Returns how many items of at least `minItemWidth` fit in `width`, and never less than 1. */
export function countGridColumns(width: number, minItemWidth: number, gap: number): number {
  return Math.max(1, Math.floor((width + gap) / (minItemWidth + gap)));
}
