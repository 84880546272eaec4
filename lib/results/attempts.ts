import type { Attempt, Session } from './schemas';

export function getFirstAttempts(session: Pick<Session, 'attempts'>): Attempt[] {
  return session.attempts.filter((attempt) => !attempt.isRetry);
}

/** The answers that show what the student chooses unaided. */
export function getUnpromptedAttempts(session: Pick<Session, 'attempts'>): Attempt[] {
  return session.attempts.filter((attempt) => !attempt.isRetry && !attempt.isPrompted);
}

/** Identifies an attempt's card across imported copies. */
export function getCardKey(attempt: Attempt): string {
  return attempt.cardOriginId ?? attempt.cardId;
}

/** A results file need not list attempts in the order in which they were made. */
export function sortAttempts(attempts: readonly Attempt[]): Attempt[] {
  return [...attempts].sort((first, second) => first.order - second.order);
}

/** The number of targets. A results file without category snapshots shows it only in its attempts. */
export function countCategories({ attempts, categorySnapshots }: Session): number {
  if (categorySnapshots) return categorySnapshots.length;
  return new Set(
    attempts.flatMap((attempt) => [attempt.chosenCategoryId, attempt.correctCategoryId]),
  ).size;
}
