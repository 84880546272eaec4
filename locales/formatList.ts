import type { TFunction } from 'i18next';

/** Joins names into a phrase: "A, B and C". Past `maxItemCount` it ends in "and 3 more". */
export function formatList(
  items: readonly string[],
  t: TFunction,
  maxItemCount = Infinity,
): string {
  const parts = items.slice(0, maxItemCount);
  if (items.length > maxItemCount) {
    parts.push(t('common.listRemainder', { count: items.length - maxItemCount }));
  }
  const last = parts.pop() ?? '';
  return parts.length === 0 ? last : t('common.listPair', { first: parts.join(', '), last });
}
