/** Returns a number in [0, 1). */
export type RandomSource = () => number;

/** Fisher–Yates, in its inside-out form. lodash's `shuffle` cannot take a random source. */
export function shuffleItems<T>(items: readonly T[], getRandomNumber: RandomSource): T[] {
  const shuffled: T[] = [];
  items.forEach((item, index) => {
    const swapIndex = Math.floor(getRandomNumber() * (index + 1));
    shuffled[index] = shuffled[swapIndex] ?? item;
    shuffled[swapIndex] = item;
  });
  return shuffled;
}
