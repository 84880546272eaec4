import type { Category } from '@/lib/library/schemas';

import { buildConfusionMatrix, type ConfusionMatrix } from './confusionMatrix';
import { findHardestCards, type CardDifficulty } from './findHardestCards';
import { findPositionBias, type PositionBias } from './findPositionBias';
import { calculateResponseTimes, type ResponseTimes } from './responseTimes';
import type { Session } from './schemas';

export interface SessionAnalysis {
  responseTimes: ResponseTimes;
  confusionMatrix: ConfusionMatrix;
  hardestCards: CardDifficulty[];
  positionBias?: PositionBias;
}

/** Calculates the figures that need attempts, for one student's sessions of one lesson. */
export function analyzeSessions(
  sessions: readonly Session[],
  categoriesById: ReadonlyMap<string, Category>,
): SessionAnalysis {
  return {
    responseTimes: calculateResponseTimes(sessions),
    confusionMatrix: buildConfusionMatrix(sessions, categoriesById),
    hardestCards: findHardestCards(sessions),
    positionBias: findPositionBias(sessions),
  };
}
