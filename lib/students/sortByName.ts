import { padNumbers } from '@/lib/text/padNumbers';

/** Returns `records` in the alphabetical order of `language`. */
export function sortByName<T extends { name: string }>(
  records: readonly T[],
  language: string,
): T[] {
  const collator = new Intl.Collator(language);
  return [...records].sort((first, second) =>
    collator.compare(padNumbers(first.name), padNumbers(second.name)),
  );
}
