import type { Lesson } from '@/lib/library/schemas';

import type { Target, Trial } from './buildDeck';
import type { InputMethod } from './press';
import type { TeachingOptions } from './teachingOptions';

/** How long presses are ignored after a card, its feedback or the Summary appears. */
export const INPUT_GUARD_MS = 300;

export interface PlayerRules extends Pick<Lesson, 'feedback' | 'retryWrong'> {
  teachingOptions: TeachingOptions;
  repeatIgnoreMs: number;
}

export interface Answer {
  trial: Trial;
  chosenTarget: Target;
  isCorrect: boolean;
  isPrompted: boolean;
  isRetry: boolean;
  responseMs: number;
  inputMethod: InputMethod;
}

/**
 * A wrong answer is `incorrect`, `tryAgain` or `revealed`, depending on the teaching method.
 * Without feedback every answer is `placed`.
 */
export type Outcome = 'correct' | 'incorrect' | 'tryAgain' | 'revealed' | 'placed';

export type PlayerPhase =
  | { type: 'question'; isPrompted: boolean }
  | { type: 'feedback'; outcome: Outcome; chosenTarget: Target }
  | { type: 'finished' };

export interface PlayerState {
  rules: PlayerRules;
  /** The deck, followed by the retry pass once the deck has been answered. */
  trials: readonly Trial[];
  deckSize: number;
  trialIndex: number;
  /** The wrong choices on the current card under the `keepTrying` method. */
  eliminatedTargets: readonly Target[];
  answers: readonly Answer[];
  phase: PlayerPhase;
  /** Moves forward on resume, so that the time since it excludes pauses. */
  phaseStartedAtMs: number;
  acceptsInputAtMs: number;
  pausedAtMs?: number;
}

/** Returns how long a screen ignores presses after the press that revealed it. */
export function getScreenGuardMs({ repeatIgnoreMs }: Pick<PlayerRules, 'repeatIgnoreMs'>): number {
  return Math.max(INPUT_GUARD_MS, repeatIgnoreMs);
}

export function createPlayerState(deck: Trial[], rules: PlayerRules, nowMs: number): PlayerState {
  return {
    rules,
    trials: deck,
    deckSize: deck.length,
    trialIndex: 0,
    eliminatedTargets: [],
    answers: [],
    phase: { type: 'question', isPrompted: false },
    phaseStartedAtMs: nowMs,
    acceptsInputAtMs: nowMs + getScreenGuardMs(rules),
  };
}

export function getCurrentTrial({ trials, trialIndex }: PlayerState): Trial {
  const trial = trials[trialIndex];
  if (!trial) throw new RangeError(`trialIndex ${trialIndex} is outside ${trials.length} trials`);
  return trial;
}

/** True once the current card takes no more answers. */
export function isTrialComplete({ phase }: PlayerState): boolean {
  return phase.type === 'finished' || (phase.type === 'feedback' && phase.outcome !== 'tryAgain');
}

/** True from the last answer on, which is before its feedback ends. */
export function isSessionComplete(state: PlayerState): boolean {
  return isTrialComplete(state) && state.trialIndex === state.trials.length - 1;
}

interface Progress {
  isRetryPass: boolean;
  /** Counts from 1 within the pass. */
  position: number;
  total: number;
}

export function getProgress({ trials, trialIndex, deckSize }: PlayerState): Progress {
  return trialIndex < deckSize
    ? { isRetryPass: false, position: trialIndex + 1, total: deckSize }
    : { isRetryPass: true, position: trialIndex - deckSize + 1, total: trials.length - deckSize };
}

/** Returns the index of the target that has accepted the card, during that answer's feedback. */
export function getPlacedTargetIndex(state: PlayerState): number | undefined {
  const { phase } = state;
  const isPlaced = phase.type === 'feedback' && ['correct', 'placed'].includes(phase.outcome);
  return isPlaced ? getCurrentTrial(state).targets.indexOf(phase.chosenTarget) : undefined;
}
