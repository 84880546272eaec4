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
