import type { Attempt, Session } from './schemas';

export function getFirstAttempts(session: Pick<Session, 'attempts'>): Attempt[] {
  return session.attempts.filter((attempt) => !attempt.isRetry);
}
