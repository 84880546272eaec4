import uniqBy from 'lodash/uniqBy';

import { calculateScore } from '@/lib/player/calculateScore';
import { getFirstAttempts } from '@/lib/results/attempts';
import type { Session } from '@/lib/results/schemas';

/** Makes a session agree with its attempts. A session from a file cannot still be running. */
export function repairSession(session: Session): Session {
  const attempts = uniqBy(session.attempts, 'id').map((attempt) => ({
    ...attempt,
    sessionId: session.id,
  }));
  const answeredCount = getFirstAttempts({ attempts }).length;
  const isCompleted = session.status === 'completed';
  // A recount from only some of the attempts would understate the score.
  const isStatedScoreKept =
    isCompleted && answeredCount < session.total && session.correct <= session.total;
  return {
    ...session,
    attempts,
    status: isCompleted ? 'completed' : 'abandoned',
    correct: isStatedScoreKept ? session.correct : calculateScore(attempts),
    total: Math.max(session.total, answeredCount),
  };
}
