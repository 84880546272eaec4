import fc from 'fast-check';
import sum from 'lodash/sum';

import { sessionSchema } from '@/lib/results/schemas';
import {
  createResolvedLesson,
  endFeedback,
  findTarget,
  startSession,
  submitAnswers,
  tapTarget,
} from '@/test/playerStates';

import { buildSession } from './buildSession';
import { buildSummary } from './buildSummary';
import { getTargetStatus } from './getTargetStatus';
import { getCurrentTrial, getProgress } from './playerState';
import { reducePlayer } from './reducePlayer';

const tapCorrectTarget = (state, nowMs?) => tapTarget(state, findTarget(state, true), nowMs);
const tapWrongTarget = (state) => tapTarget(state, findTarget(state, false));
const showPrompt = (state) => reducePlayer(state, { type: 'prompt' }, state.phaseStartedAtMs);
const listCardIds = (trials) => trials.map(({ card }) => card.id);
const getStatuses = (state) => ({
  correct: getTargetStatus(state, findTarget(state, true)),
  wrong: getTargetStatus(state, findTarget(state, false)),
});

describe('input guard', () => {
  it.each([
    [299, 0],
    [300, 1],
  ])('records for a press at %i ms %i answers', (nowMs, expectedCount) => {
    expect(tapCorrectTarget(startSession(), nowMs).answers).toHaveLength(expectedCount);
  });

  it('ignores a press during feedback', () => {
    const state = tapCorrectTarget(startSession());

    expect(tapCorrectTarget(state, 1000)).toBe(state);
  });

  it('ignores a press that began on the previous card', () => {
    const state = submitAnswers(startSession(), [true]);
    const press = { startedAtMs: 400, inputMethod: 'touch' };

    expect(
      reducePlayer(state, { type: 'choose', target: findTarget(state, true), press }, 3400),
    ).toBe(state);
  });

  it('ignores repeats for the chosen time, even on the next card', () => {
    const state = endFeedback(tapCorrectTarget(startSession({ repeatIgnoreMs: 4000 }), 5000));

    expect(tapCorrectTarget(state, 8999).answers).toHaveLength(1);
    expect(tapCorrectTarget(state, 9000).answers).toHaveLength(2);
  });
});

describe('pause', () => {
  const pausedState = reducePlayer(startSession(), { type: 'pause' }, 1000);

  it('ignores input', () => {
    expect(tapCorrectTarget(pausedState, 2000)).toBe(pausedState);
  });

  it('is left out of the response time', () => {
    const state = reducePlayer(pausedState, { type: 'resume' }, 61_000);

    expect(tapCorrectTarget(state, 61_500).answers[0].responseMs).toBe(1500);
  });
});

describe('retry pass', () => {
  const startRetryPass = (results) => submitAnswers(startSession({ retryWrong: true }), results);

  it('repeats the missed cards with its own counter', () => {
    const state = startRetryPass([false, true, false, true, true, true]);

    expect(state.trials.slice(6)).toEqual([state.trials[0], state.trials[2]]);
    expect(getProgress(state)).toEqual({ isRetryPass: true, position: 1, total: 2 });
  });

  it('does not change the score', () => {
    const state = startRetryPass([false, true, true, true, true, true, true]);

    expect(buildSummary(state).score).toEqual({ correct: 5, total: 6, percentage: 83 });
  });

  it('happens once, even if the card is missed again', () => {
    expect(startRetryPass([false, true, true, true, true, true, false]).phase.type).toBe(
      'finished',
    );
  });

  it('starts with an unscored correct card when only the last card was missed', () => {
    const state = startRetryPass([true, true, true, true, true, false, true]);

    expect(state.trials.slice(6)).toEqual([state.trials[0], state.trials[5]]);
    expect(state.answers[6].isRetry).toBe(true);
  });
});

describe('feedback', () => {
  it('marks a wrong choice and shows the correct target', () => {
    expect(getStatuses(tapWrongTarget(startSession()))).toEqual({
      wrong: 'incorrect',
      correct: 'missed',
    });
  });

  it('reveals nothing with feedback "none", whatever the teaching method', () => {
    const state = tapWrongTarget(startSession({ feedback: 'none', method: 'keepTrying' }));

    expect(getStatuses(state)).toEqual({ wrong: 'placed', correct: 'dimmed' });
  });
});

describe('Keep trying', () => {
  const initialState = startSession({ method: 'keepTrying' });

  it('keeps the card and fades the wrong target', () => {
    const state = submitAnswers(initialState, [false]);

    expect(state.trialIndex).toBe(0);
    expect(getStatuses(state)).toEqual({ wrong: 'dimmed', correct: 'idle' });
  });

  it('ignores the faded target', () => {
    const state = submitAnswers(initialState, [false]);

    expect(tapWrongTarget(state)).toBe(state);
  });

  it('scores only the first choice', () => {
    expect(buildSummary(submitAnswers(initialState, [false, true])).score.correct).toBe(0);
  });
});

describe('Show me', () => {
  const initialState = startSession({ method: 'showMe' });

  it('scores an answer given before the prompt', () => {
    expect(buildSummary(tapCorrectTarget(initialState)).score.correct).toBe(1);
  });

  it('counts an answer after the prompt as helped, neither correct nor missed', () => {
    const summary = buildSummary(tapCorrectTarget(showPrompt(initialState)));

    expect(summary).toMatchObject({
      score: { correct: 0 },
      missedTrials: [],
      promptedTrials: [initialState.trials[0]],
    });
  });

  it('shows no cross after a wrong choice', () => {
    expect(getStatuses(tapWrongTarget(initialState))).toEqual({
      wrong: 'dimmed',
      correct: 'prompted',
    });
  });
});

describe('over all options and inputs', () => {
  const optionsArbitrary = fc.record({
    cardCounts: fc.array(fc.integer({ min: 1, max: 4 }), { minLength: 2, maxLength: 4 }),
    feedback: fc.constantFrom('immediate', 'none'),
    retryWrong: fc.boolean(),
    method: fc.constantFrom('standard', 'keepTrying', 'showMe'),
    promptDelayMs: fc.integer({ min: 0, max: 10_000 }),
    cardContent: fc.constantFrom('imageAndLabel', 'image', 'label'),
    cardLimit: fc.option(fc.integer({ min: 2, max: 20 }), { nil: undefined }),
    isTargetOrderShuffled: fc.boolean(),
    progressStyle: fc.constantFrom('numbers', 'stars'),
    repeatIgnoreMs: fc.integer({ min: 0, max: 5000 }),
    seed: fc.integer(),
  });
  const stepArbitrary = fc.record({
    type: fc.constantFrom(
      'choose',
      'choose',
      'advance',
      'advance',
      'prompt',
      'pause',
      'resume',
      'resume',
    ),
    targetIndex: fc.nat(3),
    delayMs: fc.nat(4000),
  });
  /** 16 cards, shown twice, each with up to 4 choices. */
  const MAX_ANSWER_COUNT = 128;

  /** Applies arbitrary steps, then chooses the first available target until the session ends. */
  function runSession(options, steps) {
    let state = startSession(options);
    let nowMs = 0;
    for (const { type, targetIndex, delayMs } of steps) {
      nowMs += delayMs;
      const { targets } = getCurrentTrial(state);
      state =
        type === 'choose'
          ? tapTarget(state, targets[targetIndex % targets.length], nowMs)
          : reducePlayer(state, { type }, nowMs);
    }
    state = reducePlayer(state, { type: 'resume' }, nowMs);
    for (let count = 0; count < MAX_ANSWER_COUNT && state.phase.type !== 'finished'; count += 1) {
      const target = getCurrentTrial(state).targets.find(
        (candidate) => !state.eliminatedTargets.includes(candidate),
      );
      state = endFeedback(tapTarget(state, target));
    }
    return state;
  }

  function assertForAllSessions(assertSession, numRuns = 500) {
    const stepsArbitrary = fc.array(stepArbitrary, { maxLength: 120, size: 'max' });
    fc.assert(
      fc.property(optionsArbitrary, stepsArbitrary, (options, steps) => {
        assertSession(runSession(options, steps), options);
      }),
      { seed: 20270109, numRuns },
    );
  }

  it('can always end', () => {
    assertForAllSessions((state) => expect(state.phase.type).toBe('finished'));
  });

  it('scores each card exactly once', () => {
    assertForAllSessions((state, { cardCounts, cardLimit = Infinity }) => {
      const scoredIds = listCardIds(
        state.answers.filter(({ isRetry }) => !isRetry).map(({ trial }) => trial),
      );

      expect(scoredIds).toHaveLength(Math.min(sum(cardCounts), cardLimit));
      expect(new Set(scoredIds).size).toBe(scoredIds.length);
    });
  });

  it('never shows a card twice in a row', () => {
    assertForAllSessions((state) => {
      expect(listCardIds(state.trials).filter((id, index, ids) => id === ids[index - 1])).toEqual(
        [],
      );
    });
  });

  it('yields a session that a results package accepts', () => {
    assertForAllSessions((state, options) => {
      const timestamp = '2027-01-04T09:00:00.000Z';
      const details = {
        id: 'session',
        status: 'completed',
        startedAt: timestamp,
        updatedAt: timestamp,
      };
      const session = {
        ...buildSession(state, { ...details, lesson: createResolvedLesson(options) }),
        studentName: '',
      };

      expect(sessionSchema.validateSync(session, { stripUnknown: true })).toEqual(session);
    }, 50);
  });
});
