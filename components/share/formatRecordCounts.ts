import type { TFunction } from 'i18next';

import { RECORD_TYPES, type RecordCounts } from '@/lib/packages/importPlan';
import { formatList } from '@/locales/formatList';

export const COUNT_KEYS = {
  lessons: 'common.lessonCount',
  categories: 'common.categoryCount',
  cards: 'common.cardCount',
  students: 'share.counts.students',
  sessions: 'share.counts.sessions',
} as const;

/** Returns a phrase such as "1 lesson and 6 cards", or an empty string when all counts are 0. */
export function formatRecordCounts(counts: RecordCounts, t: TFunction): string {
  const phrases = RECORD_TYPES.flatMap((type) => {
    const count = counts[type];
    return count ? [t(COUNT_KEYS[type], { count })] : [];
  });
  return formatList(phrases, t);
}
