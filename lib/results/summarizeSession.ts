import { countCategories, getFirstAttempts } from './attempts';
import type { Session } from './schemas';

/** The part of a session that lists, charts and goals need, stored in one value per month. */
export interface SessionSummary extends Omit<
  Session,
  'attempts' | 'categorySnapshots' | 'teachingOptions'
> {
  /** Cards with a first attempt. Below `total` in an abandoned session. */
  answeredCount: number;
  /** Correct first attempts that followed a prompt. */
  promptedCount: number;
  /** The number of targets that the student chose from. */
  categoryCount: number;
  /** True when there are several first attempts and all of them chose the same position. */
  isSinglePosition: boolean;
}

export function summarizeSession(session: Session): SessionSummary {
  const { attempts, categorySnapshots, teachingOptions, ...fields } = session;
  const firstAttempts = getFirstAttempts(session);
  // A file without target indexes comes from a player in which each category has a fixed position.
  const positions = new Set(
    firstAttempts.map((attempt) => attempt.chosenTargetIndex ?? attempt.chosenCategoryId),
  );
  return {
    ...fields,
    answeredCount: firstAttempts.length,
    promptedCount: firstAttempts.filter((attempt) => attempt.isPrompted && attempt.isCorrect)
      .length,
    categoryCount: countCategories(session),
    isSinglePosition: firstAttempts.length > 1 && positions.size === 1,
  };
}
