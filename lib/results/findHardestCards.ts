import orderBy from 'lodash/orderBy';

import { getCardKey, getFirstAttempts } from './attempts';
import type { Session } from './schemas';

const MAX_CARD_COUNT = 6;

export interface CardDifficulty {
  key: string;
  label: string;
  attemptCount: number;
  /** First attempts that were wrong. */
  missCount: number;
  /** Correct first attempts that followed a prompt. */
  promptedCount: number;
}

/** The two extra attempts keep a card missed 1 of 1 times below one missed 9 of 10 times. */
function calculateDifficulty({ missCount, promptedCount, attemptCount }: CardDifficulty): number {
  return (missCount + promptedCount) / (attemptCount + 2);
}

/** `sessions` must be newest first, so that each card has its latest label. */
export function findHardestCards(sessions: readonly Session[]): CardDifficulty[] {
  const cardsByKey = new Map<string, CardDifficulty>();
  for (const attempt of sessions.flatMap(getFirstAttempts)) {
    const key = getCardKey(attempt);
    const card = cardsByKey.get(key) ?? {
      key,
      label: attempt.cardLabel,
      attemptCount: 0,
      missCount: 0,
      promptedCount: 0,
    };
    card.attemptCount += 1;
    if (!attempt.isCorrect) card.missCount += 1;
    else if (attempt.isPrompted) card.promptedCount += 1;
    cardsByKey.set(key, card);
  }
  const difficultCards = [...cardsByKey.values()].filter((card) => calculateDifficulty(card) > 0);
  return orderBy(difficultCards, calculateDifficulty, 'desc').slice(0, MAX_CARD_COUNT);
}
