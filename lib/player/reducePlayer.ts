import { buildRetryDeck, type Target } from './buildDeck';
import {
  getCurrentTrial,
  getScreenGuardMs,
  INPUT_GUARD_MS,
  isSessionComplete,
  isTrialComplete,
  type Answer,
  type Outcome,
  type PlayerPhase,
  type PlayerRules,
  type PlayerState,
} from './playerState';
import { isPressAccepted, type Press } from './press';

export type PlayerEvent =
  | { type: 'choose'; target: Target; press: Press }
  /** Ends the feedback. `press` is absent when a timer ends it. */
  | { type: 'advance'; press?: Press }
  | { type: 'prompt' }
  | { type: 'pause' }
  | { type: 'resume' };

const WRONG_OUTCOMES = {
  standard: 'incorrect',
  keepTrying: 'tryAgain',
  showMe: 'revealed',
} as const;

function getOutcome(rules: PlayerRules, isCorrect: boolean): Outcome {
  if (rules.feedback === 'none') return 'placed';
  return isCorrect ? 'correct' : WRONG_OUTCOMES[rules.teachingOptions.method];
}

function enterPhase(state: PlayerState, phase: PlayerPhase, nowMs: number): PlayerState {
  const acceptsInputAtMs = Math.max(state.acceptsInputAtMs, nowMs + INPUT_GUARD_MS);
  return { ...state, phase, phaseStartedAtMs: nowMs, acceptsInputAtMs };
}

function appendRetryPass(state: PlayerState): PlayerState {
  const isDeckComplete = isTrialComplete(state) && state.trialIndex === state.deckSize - 1;
  if (!isDeckComplete || !state.rules.retryWrong) return state;
  const wrongAnswers = state.answers.filter((answer) => !answer.isCorrect);
  const missedTrials = new Set(wrongAnswers.map((answer) => answer.trial));
  return { ...state, trials: [...state.trials, ...buildRetryDeck(state.trials, missedTrials)] };
}

function chooseTarget(
  state: PlayerState,
  chosenTarget: Target,
  press: Press,
  nowMs: number,
): PlayerState {
  const { phase, eliminatedTargets } = state;
  if (phase.type !== 'question' || eliminatedTargets.includes(chosenTarget)) return state;

  const trial = getCurrentTrial(state);
  const answer: Answer = {
    trial,
    chosenTarget,
    isCorrect: chosenTarget === trial.correctTarget,
    isPrompted: phase.isPrompted,
    isRetry: state.trialIndex >= state.deckSize || eliminatedTargets.length > 0,
    responseMs: Math.round(nowMs - state.phaseStartedAtMs),
    inputMethod: press.inputMethod,
  };
  const outcome = getOutcome(state.rules, answer.isCorrect);
  return appendRetryPass({
    ...enterPhase(state, { type: 'feedback', outcome, chosenTarget }, nowMs),
    answers: [...state.answers, answer],
    eliminatedTargets: outcome === 'tryAgain' ? [...eliminatedTargets, chosenTarget] : [],
  });
}

function endFeedback(state: PlayerState, nowMs: number): PlayerState {
  if (state.phase.type !== 'feedback') return state;
  if (isSessionComplete(state)) return enterPhase(state, { type: 'finished' }, nowMs);
  const trialIndex = isTrialComplete(state) ? state.trialIndex + 1 : state.trialIndex;
  return enterPhase({ ...state, trialIndex }, { type: 'question', isPrompted: false }, nowMs);
}

function applyEvent(state: PlayerState, event: PlayerEvent, nowMs: number): PlayerState {
  switch (event.type) {
    case 'choose':
      return chooseTarget(state, event.target, event.press, nowMs);
    case 'advance':
      return endFeedback(state, nowMs);
    case 'prompt':
      return state.phase.type === 'question' && state.rules.teachingOptions.method === 'showMe'
        ? { ...state, phase: { type: 'question', isPrompted: true } }
        : state;
    case 'pause':
      return { ...state, pausedAtMs: nowMs };
    case 'resume':
      return state;
  }
}

function resumeSession(state: PlayerState, pausedAtMs: number, nowMs: number): PlayerState {
  return {
    ...state,
    pausedAtMs: undefined,
    phaseStartedAtMs: state.phaseStartedAtMs + (nowMs - pausedAtMs),
    acceptsInputAtMs: nowMs + getScreenGuardMs(state.rules),
  };
}

/** The session's state machine. Returns `state` itself for an event that it ignores. */
export function reducePlayer(state: PlayerState, event: PlayerEvent, nowMs: number): PlayerState {
  if (state.pausedAtMs !== undefined) {
    return event.type === 'resume' ? resumeSession(state, state.pausedAtMs, nowMs) : state;
  }
  const press = 'press' in event ? event.press : undefined;
  if (press && !isPressAccepted(press, state.acceptsInputAtMs)) return state;

  const next = applyEvent(state, event, nowMs);
  if (!press || next === state) return next;
  const repeatsEndAtMs = nowMs + state.rules.repeatIgnoreMs;
  return { ...next, acceptsInputAtMs: Math.max(next.acceptsInputAtMs, repeatsEndAtMs) };
}
