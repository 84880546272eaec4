import mean from 'lodash/mean';
import times from 'lodash/times';

import { createSeededRandom } from '@/test/fakes/createSeededRandom';
import { createSession } from '@/test/records';
import { createSessionWithAttempts, WRONG_CHOICE } from '@/test/resultRecords';

import { findPositionBias } from './findPositionBias';

const STUDENT_COUNT = 200;
const ATTEMPT_COUNT = 60;

function findBiasInChoices(targetCount, choices, cardCount = choices.length) {
  const categorySnapshots = times(targetCount, (index) => ({ id: `c${index}`, name: `C${index}` }));
  const attempts = choices.map(([correctTargetIndex, chosenTargetIndex], index) => ({
    cardId: `card-${index % cardCount}`,
    correctTargetIndex,
    chosenTargetIndex,
  }));
  return findPositionBias([createSession({ categorySnapshots, attempts })]);
}

/** `counts[correct][chosen]` is the number of answers with those two positions. */
function findBiasInMatrix(counts) {
  const choices = counts.flatMap((row, correctIndex) =>
    row.flatMap((count, chosenIndex) => times(count, () => [correctIndex, chosenIndex])),
  );
  return findBiasInChoices(counts.length, choices);
}

it('reports a student who scores 80% by always choosing the larger category', () => {
  expect(
    findBiasInMatrix([
      [16, 0],
      [4, 0],
    ]),
  ).toEqual({ targetIndex: 0, opportunityCount: 4, choiceCount: 4 });
});

it('reports a bias in a session without category snapshots', () => {
  const attempts = times(20, (index) => ({
    cardId: `card-${index}`,
    correctCategoryId: `c${index % 2}`,
    correctTargetIndex: index % 2,
    chosenCategoryId: 'c0',
    chosenTargetIndex: 0,
  }));

  expect(findPositionBias([createSession({ categorySnapshots: undefined, attempts })])).toEqual({
    targetIndex: 0,
    opportunityCount: 10,
    choiceCount: 10,
  });
});

it('reports nothing when the correct answers explain every choice', () => {
  expect(
    findBiasInMatrix([
      [48, 0],
      [0, 12],
    ]),
  ).toBeUndefined();
});

// Of 20 answers, n are errors on one side: z = (n / 2 - 0.5) / sqrt(n * (20 - n) / 76).
it('reports 7 one-sided errors in 20 answers, where z is 2.74', () => {
  expect(
    findBiasInMatrix([
      [10, 0],
      [7, 3],
    ])?.targetIndex,
  ).toBe(0);
});

it('does not report 6 one-sided errors in 20 answers, where z is 2.38', () => {
  expect(
    findBiasInMatrix([
      [10, 0],
      [6, 4],
    ]),
  ).toBeUndefined();
});

it('does not take one mixed-up pair of categories for a position preference', () => {
  expect(
    findBiasInMatrix([
      [52, 4, 7],
      [5, 52, 6],
      [33, 6, 15],
    ]),
  ).toBeUndefined();
});

it('does not take one misunderstood card for a position preference', () => {
  const sessionChoices = [...times(3, () => [1, 1]), ...times(2, () => [0, 0]), [0, 1]];
  expect(findBiasInChoices(2, times(20, () => sessionChoices).flat(), 6)).toBeUndefined();
});

it('reports nothing for a single answer', () => {
  expect(findBiasInChoices(2, [[0, 1]])).toBeUndefined();
});

it('reports nothing for sessions that recorded no positions', () => {
  expect(
    findPositionBias([createSessionWithAttempts(times(60, () => WRONG_CHOICE))]),
  ).toBeUndefined();
});

describe.each([
  [[5, 5]],
  [[8, 2]],
  [[9, 1]],
  [[4, 4, 4]],
  [[6, 3, 1]],
  [[3, 3, 3, 3]],
  [[7, 1, 1, 1]],
])('simulated students with %j cards in the categories', (cardCounts) => {
  const targetCount = cardCounts.length;
  const deck = cardCounts.flatMap((count, index) => times(count, () => index));

  /** The student follows `getUsualChoice` with `probability`, and `getOtherChoice` otherwise. */
  function measureDetectionRate(probability, getUsualChoice, getOtherChoice) {
    const getRandomNumber = createSeededRandom(7);
    const simulateChoice = (index) => {
      const correctIndex = deck[index % deck.length];
      const isUsual = getRandomNumber() < probability;
      return [
        correctIndex,
        isUsual ? getUsualChoice(correctIndex) : getOtherChoice(getRandomNumber()),
      ];
    };
    return mean(
      times(STUDENT_COUNT, () =>
        findBiasInChoices(targetCount, times(ATTEMPT_COUNT, simulateChoice), deck.length) ? 1 : 0,
      ),
    );
  }

  it.each([0, targetCount - 1])(
    'get the note at least 95%% of the time if 90%% of their choices go to position %i',
    (favoredIndex) => {
      const chooseOtherTarget = (random) =>
        (favoredIndex + 1 + Math.floor(random * (targetCount - 1))) % targetCount;
      expect(
        measureDetectionRate(0.9, () => favoredIndex, chooseOtherTarget),
      ).toBeGreaterThanOrEqual(0.95);
    },
  );

  it.each([0, 0.3, 0.6, 0.9])(
    'get the note at most 5%% of the time if they know %f of the answers and guess the rest',
    (knownShare) => {
      const guessTarget = (random) => Math.floor(random * targetCount);
      expect(
        measureDetectionRate(knownShare, (correctIndex) => correctIndex, guessTarget),
      ).toBeLessThanOrEqual(0.05);
    },
  );
});
