import type { Session } from './schemas';

/** The part of a session that lists need, stored in one value per month. */
export interface SessionSummary extends Omit<
  Session,
  'attempts' | 'categorySnapshots' | 'teachingOptions'
> {
  /** Cards with a first attempt. Below `total` in an abandoned session. */
  answeredCount: number;
}

export function summarizeSession(session: Session): SessionSummary {
  const { attempts, categorySnapshots, teachingOptions, ...fields } = session;
  return { ...fields, answeredCount: attempts.filter((attempt) => !attempt.isRetry).length };
}
