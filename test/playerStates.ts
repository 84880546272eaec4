import { indexLibrary, resolveLesson, type ResolvedLesson } from '@/lib/library/resolveLesson';
import type { Lesson } from '@/lib/library/schemas';
import { buildDeck, type Target } from '@/lib/player/buildDeck';
import { createPlayerState, getCurrentTrial, type PlayerState } from '@/lib/player/playerState';
import { reducePlayer } from '@/lib/player/reducePlayer';
import { DEFAULT_TEACHING_OPTIONS, resolveTeachingOptions } from '@/lib/player/teachingDefaults';
import type { TeachingOptions } from '@/lib/player/teachingOptions';

import { createSeededRandom } from './fakes/createSeededRandom';
import { createCard, createCategory, createLesson } from './records';

interface PlayerOptions extends Partial<TeachingOptions & Pick<Lesson, 'feedback' | 'retryWrong'>> {
  /** The number of cards in each category. */
  cardCounts?: number[];
  repeatIgnoreMs?: number;
  seed?: number;
}

export function createResolvedLesson(options: PlayerOptions = {}): ResolvedLesson {
  const {
    cardCounts = [3, 3],
    feedback = 'immediate',
    retryWrong = false,
    repeatIgnoreMs,
    seed,
    ...teachingOptions
  } = options;
  const categories = cardCounts.map((length, index) =>
    createCategory({
      id: `category-${index}`,
      cardIds: Array.from({ length }, (_, cardIndex) => `card-${index}-${cardIndex}`),
    }),
  );
  const cards = categories.flatMap(({ cardIds }) => cardIds.map((id) => createCard({ id })));
  const lesson = createLesson({
    feedback,
    retryWrong,
    categoryIds: categories.map(({ id }) => id),
    teachingOptions: { ...DEFAULT_TEACHING_OPTIONS, ...teachingOptions },
  });
  return resolveLesson(lesson, indexLibrary({ cards, categories }));
}

/** Starts a session at time 0. */
export function startSession(options: PlayerOptions = {}): PlayerState {
  const { seed = 1, repeatIgnoreMs = 0 } = options;
  const lesson = createResolvedLesson(options);
  const rules = { ...lesson, repeatIgnoreMs, teachingOptions: resolveTeachingOptions(lesson) };
  return createPlayerState(buildDeck(lesson, createSeededRandom(seed)), rules, 0);
}

export function findTarget(state: PlayerState, isCorrect: boolean): Target {
  const { targets, correctTarget } = getCurrentTrial(state);
  const target = targets.find((candidate) => (candidate === correctTarget) === isCorrect);
  if (!target) throw new Error(`The trial has no target with isCorrect=${isCorrect}`);
  return target;
}

/** Taps `target`, by default at the first moment that input is accepted. */
export function tapTarget(
  state: PlayerState,
  target: Target,
  nowMs = state.acceptsInputAtMs,
): PlayerState {
  return reducePlayer(
    state,
    { type: 'choose', target, press: { startedAtMs: nowMs, inputMethod: 'touch' } },
    nowMs,
  );
}

export function endFeedback(state: PlayerState): PlayerState {
  return reducePlayer(state, { type: 'advance' }, state.phaseStartedAtMs + 1200);
}

/** Gives one answer per element of `results`, true for a correct one, and ends each feedback. */
export function submitAnswers(initialState: PlayerState, results: boolean[]): PlayerState {
  return results.reduce(
    (state, isCorrect) => endFeedback(tapTarget(state, findTarget(state, isCorrect))),
    initialState,
  );
}
