import type { Attempt } from '@/lib/results/schemas';

type ScoredAttempt = Pick<Attempt, 'isCorrect' | 'isPrompted' | 'isRetry'>;

/** Counts the correct first attempts that were made without a prompt. */
export function calculateScore(attempts: readonly ScoredAttempt[]): number {
  return attempts.filter(
    ({ isCorrect, isPrompted, isRetry }) => isCorrect && !isPrompted && !isRetry,
  ).length;
}

/** Returns a whole number from 0 to 100, and 0 when `total` is 0. */
export function calculatePercentage(correct: number, total: number): number {
  return total === 0 ? 0 : Math.round((100 * correct) / total);
}
