import mean from 'lodash/mean';
import partition from 'lodash/partition';

import { getUnpromptedAttempts } from './attempts';
import type { Session } from './schemas';

export interface ResponseTimes {
  /** Each is absent when no such session has an unprompted answer. */
  directMs?: number;
  switchMs?: number;
}

function calculateMedianMs(sessions: Session[]): number | undefined {
  const attempts = sessions.flatMap(getUnpromptedAttempts);
  if (attempts.length === 0) return undefined;
  const sortedMs = Float64Array.from(attempts, (attempt) => attempt.responseMs).sort();
  const middleIndex = (sortedMs.length - 1) / 2;
  return mean([sortedMs[Math.floor(middleIndex)], sortedMs[Math.ceil(middleIndex)]]);
}

/** Switch sessions are kept apart, because their times include waiting for the scan. */
export function calculateResponseTimes(sessions: readonly Session[]): ResponseTimes {
  const [switchSessions, directSessions] = partition(
    sessions,
    (session) => session.inputMethod === 'switch',
  );
  return {
    directMs: calculateMedianMs(directSessions),
    switchMs: calculateMedianMs(switchSessions),
  };
}
