import zip from 'lodash/zip';

import { getCategoryColor } from '@/lib/library/categoryColor';
import type { ResolvedLesson } from '@/lib/library/resolveLesson';
import type { Card, Category } from '@/lib/library/schemas';

import { shuffleItems, type RandomSource } from './shuffleItems';

export interface Target extends Pick<Category, 'id' | 'name' | 'imageHash' | 'audioHash'> {
  color: string;
}

/** One presentation of a card. */
export interface Trial {
  card: Card;
  /** In display order. */
  targets: readonly Target[];
  /** An element of `targets`. */
  correctTarget: Target;
}

/** Shuffles each trial's targets, such that always choosing one position cannot score 100%. */
function shuffleTargets(deck: readonly Trial[], getRandomNumber: RandomSource): Trial[] {
  const trials = deck.map((trial) => ({
    ...trial,
    targets: shuffleItems(trial.targets, getRandomNumber),
  }));
  const correctIndices = new Set(trials.map((trial) => trial.targets.indexOf(trial.correctTarget)));
  return correctIndices.size > 1 ? trials : shuffleTargets(deck, getRandomNumber);
}

/** Returns the trials of one session in random order. `lesson` must not be a draft. */
export function buildDeck(lesson: ResolvedLesson, getRandomNumber: RandomSource): Trial[] {
  const { cardLimit, isTargetOrderShuffled } = lesson.teachingOptions ?? {};
  const targets = lesson.categories.map((category, index) => ({
    ...category,
    color: getCategoryColor(category, index),
  }));
  const entriesByTarget = shuffleItems(targets, getRandomNumber).map((correctTarget) =>
    shuffleItems(correctTarget.cards, getRandomNumber).map((card) => ({ card, correctTarget })),
  );
  // Round-robin order makes `cardLimit` draw evenly from the categories.
  const entries = zip(...entriesByTarget)
    .flat()
    .filter((entry) => entry !== undefined)
    .slice(0, cardLimit);

  const deck = shuffleItems(entries, getRandomNumber).map((entry) => ({ ...entry, targets }));
  return isTargetOrderShuffled ? shuffleTargets(deck, getRandomNumber) : deck;
}

/** Returns the missed trials in deck order, such that no card is shown twice in a row. */
export function buildRetryDeck(deck: readonly Trial[], missedTrials: ReadonlySet<Trial>): Trial[] {
  const retryDeck = deck.filter((trial) => missedTrials.has(trial));
  // The last trial can only come first when it is the only miss, so the first trial was correct.
  return retryDeck[0] === deck.at(-1) ? [...deck.slice(0, 1), ...retryDeck] : retryDeck;
}
