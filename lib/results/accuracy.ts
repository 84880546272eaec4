import { MIN_LESSON_CATEGORY_COUNT } from '@/constants/limits';

import type { SessionSummary } from './summarizeSession';

type Counts = Pick<SessionSummary, 'correct' | 'total'>;

/** Abandoned sessions, and those that the author left out, count towards no figure. */
export function isCountedInProgress(summary: SessionSummary): boolean {
  return summary.status === 'completed' && !summary.isExcludedFromProgress && summary.total > 0;
}

/** Compares integers, so 35/44 is below 80% although it is displayed as 80%. */
export function isPercentReached({ correct, total }: Counts, percent: number): boolean {
  return 100 * correct >= percent * total;
}

/** The accuracy expected from choosing a target at random. */
export function getChanceLevel({ categoryCount }: SessionSummary): number {
  return 1 / Math.max(categoryCount, MIN_LESSON_CATEGORY_COUNT);
}
