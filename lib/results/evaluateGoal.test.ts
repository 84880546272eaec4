import { createHistory, createLocalTime } from '@/test/resultRecords';

import { evaluateGoal, isRoundedUpToGoal } from './evaluateGoal';
import { DEFAULT_MASTERY_GOAL } from './masteryGoal';

function evaluateHistory(...entries) {
  return evaluateGoal(createHistory(...entries), DEFAULT_MASTERY_GOAL);
}

it('has no run without sessions', () => {
  expect(evaluateHistory()).toEqual({ status: 'notMet', runLength: 0 });
});

it('is met by default after three sessions in a row at exactly 80%', () => {
  expect(evaluateHistory(5, 8, 8, 8)).toEqual({ status: 'met', runLength: 3 });
});

it('restarts the run after a session below the goal', () => {
  expect(evaluateHistory(9, 9, 7, 9, 9)).toEqual({ status: 'notMet', runLength: 2 });
});

it('treats 35/44 as below 80%, although it rounds to 80%', () => {
  expect(evaluateHistory(9, 9, { correct: 35, total: 44 }).runLength).toBe(0);
});

it.each([
  [35, 44, true],
  [8, 10, false],
  [34, 44, false],
])('reports whether %i/%i only rounds up to a goal of 80%%', (correct, total, expected) => {
  const [summary] = createHistory({ correct, total });

  expect(isRoundedUpToGoal(summary, DEFAULT_MASTERY_GOAL)).toBe(expected);
});

it('compares without floating-point error', () => {
  const history = createHistory({ correct: 55, total: 100 });
  expect(evaluateGoal(history, { ...DEFAULT_MASTERY_GOAL, accuracyPercent: 55 }).runLength).toBe(1);
});

describe.each([
  ['an abandoned session', { status: 'abandoned' }],
  ['an excluded session', { isExcludedFromProgress: true }],
])('%s', (_name, fields) => {
  it('does not break a run', () => {
    expect(evaluateHistory(9, 9, { ...fields, correct: 0 }, 9).status).toBe('met');
  });

  it('does not extend a run', () => {
    expect(evaluateHistory(9, 9, { ...fields, correct: 10 }).runLength).toBe(2);
  });
});

it('breaks the run on a session in which every choice went to one position', () => {
  expect(evaluateHistory(9, 9, { correct: 8, isSinglePosition: true }).runLength).toBe(0);
});

it('reports when the goal was met after a later session breaks the run', () => {
  expect(evaluateHistory(9, 9, 9, 9, 4, 9)).toEqual({
    status: 'metEarlier',
    metAt: createLocalTime(3),
    runLength: 1,
  });
});

describe('on different days', () => {
  const goal = { ...DEFAULT_MASTERY_GOAL, isOnDifferentDays: true };
  const evaluateTimes = (...times) =>
    evaluateGoal(createHistory(...times.map((startedAt) => ({ startedAt, correct: 9 }))), goal);

  it('counts the sessions of one local day once', () => {
    expect(evaluateTimes(createLocalTime(1, 0, 1), createLocalTime(1, 23, 59)).runLength).toBe(1);
  });

  it('counts the two sides of local midnight as two days', () => {
    expect(evaluateTimes(createLocalTime(1, 23, 59), createLocalTime(2, 0, 1)).runLength).toBe(2);
  });
});
