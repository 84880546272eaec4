import times from 'lodash/times';

import { calculateScore } from '@/lib/player/calculateScore';
import { createI18n } from '@/locales/i18n';
import { createSessionWithAttempts, createSummary, WRONG_CHOICE } from '@/test/resultRecords';

import { getChanceLevel } from './accuracy';
import { describeScore } from './describeResults';
import { summarizeSession } from './summarizeSession';

const { t } = createI18n();

function summarizeAttempts(attempts, fields) {
  const session = createSessionWithAttempts(attempts, { total: attempts.length, ...fields });
  return summarizeSession({ ...session, correct: calculateScore(session.attempts) });
}

it('scores 1 independent and 19 prompted answers as 5%', () => {
  const summary = summarizeAttempts([{}, ...times(19, () => ({ isPrompted: true }))]);
  expect(describeScore(summary, t)).toEqual({ value: '5%', label: '1/20' });
});

it('counts no retry as an answer or as a prompt', () => {
  const summary = summarizeAttempts([
    { isPrompted: true },
    {},
    { isRetry: true, isPrompted: true },
  ]);
  expect(summary).toMatchObject({ answeredCount: 2, promptedCount: 1 });
});

it('does not count a wrong answer after a prompt as helped', () => {
  expect(summarizeAttempts([{ ...WRONG_CHOICE, isPrompted: true }]).promptedCount).toBe(0);
});

it('detects one position even when it held different categories', () => {
  const summary = summarizeAttempts([
    { chosenTargetIndex: 0 },
    { ...WRONG_CHOICE, chosenTargetIndex: 0 },
  ]);
  expect(summary.isSinglePosition).toBe(true);
});

it('detects one position although a retry went elsewhere', () => {
  const summary = summarizeAttempts([
    { chosenTargetIndex: 0 },
    { chosenTargetIndex: 0 },
    { chosenTargetIndex: 1, isRetry: true },
  ]);
  expect(summary.isSinglePosition).toBe(true);
});

it('distinguishes positions by category in a session without target indexes', () => {
  expect(summarizeAttempts([{}, WRONG_CHOICE]).isSinglePosition).toBe(false);
});

it('counts the categories of the attempts in a session without snapshots', () => {
  const attempts = [{}, WRONG_CHOICE, { correctCategoryId: 'toys', isCorrect: false }];
  expect(summarizeAttempts(attempts, { categorySnapshots: undefined }).categoryCount).toBe(3);
});

it.each([
  [2, 0.5],
  [4, 0.25],
])('puts the chance level of %i categories at %f', (categoryCount, expected) => {
  expect(getChanceLevel(createSummary({ categoryCount }))).toBe(expected);
});
