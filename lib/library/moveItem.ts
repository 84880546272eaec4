/** Returns a copy of `items` with the item at `fromIndex` moved to `toIndex`. */
export function moveItem<T>(items: readonly T[], fromIndex: number, toIndex: number): T[] {
  const reordered = [...items];
  reordered.splice(toIndex, 0, ...reordered.splice(fromIndex, 1));
  return reordered;
}
