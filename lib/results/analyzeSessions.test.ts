import times from 'lodash/times';

import { indexById } from '@/lib/library/indexById';
import { createCategory } from '@/test/records';
import { createSessionWithAttempts, WRONG_CHOICE } from '@/test/resultRecords';

import { analyzeSessions } from './analyzeSessions';

const NO_CATEGORIES = new Map();

function analyzeAttempts(attempts) {
  return analyzeSessions([createSessionWithAttempts(attempts)], NO_CATEGORIES);
}

describe('median response time', () => {
  const createTimedAttempts = (...durations) => durations.map((responseMs) => ({ responseMs }));

  it('is the middle of an odd number of answers', () => {
    expect(analyzeAttempts(createTimedAttempts(900, 60_000, 2000)).responseTimes.directMs).toBe(
      2000,
    );
  });

  it('is midway between the middle two of an even number', () => {
    expect(
      analyzeAttempts(createTimedAttempts(4000, 1000, 9000, 3000)).responseTimes.directMs,
    ).toBe(3500);
  });

  it('ignores retries and prompted answers', () => {
    const attempts = [
      { responseMs: 1000 },
      { responseMs: 9000, isRetry: true },
      { responseMs: 9000, isPrompted: true },
    ];
    expect(analyzeAttempts(attempts).responseTimes).toEqual({ directMs: 1000 });
  });

  it('is kept apart for switch sessions', () => {
    const sessions = [
      createSessionWithAttempts(createTimedAttempts(1000), { inputMethod: 'touch' }),
      createSessionWithAttempts(createTimedAttempts(8000), { inputMethod: 'switch' }),
    ];
    expect(analyzeSessions(sessions, NO_CATEGORIES).responseTimes).toEqual({
      directMs: 1000,
      switchMs: 8000,
    });
  });
});

describe('confusion matrix', () => {
  const vehicleInFruit = { correctCategoryId: 'vehicles', isCorrect: false };
  const getCounts = ({ rows }) => rows.map(({ cells }) => cells.map(({ count }) => count));

  it('has correct categories as rows and chosen ones as columns', () => {
    const { confusionMatrix } = analyzeAttempts([
      {},
      {},
      {},
      WRONG_CHOICE,
      vehicleInFruit,
      vehicleInFruit,
    ]);
    expect(getCounts(confusionMatrix)).toEqual([
      [3, 1],
      [2, 0],
    ]);
  });

  it('names the commonest error', () => {
    const { confusionMatrix } = analyzeAttempts([
      {},
      {},
      {},
      WRONG_CHOICE,
      vehicleInFruit,
      vehicleInFruit,
    ]);
    expect(confusionMatrix.mostFrequentError).toMatchObject({
      correct: { name: 'Vehicles' },
      chosen: { name: 'Fruit' },
      count: 2,
    });
  });

  it('has no commonest error when every answer is correct', () => {
    expect(analyzeAttempts([{}]).confusionMatrix.mostFrequentError).toBeUndefined();
  });

  it('ignores retries and prompted answers', () => {
    const { confusionMatrix } = analyzeAttempts([
      { isPrompted: true },
      { ...WRONG_CHOICE, isRetry: true },
    ]);
    expect(getCounts(confusionMatrix)).toEqual([
      [0, 0],
      [0, 0],
    ]);
  });

  it('counts a copied category with its original, under the latest name', () => {
    const copy = createSessionWithAttempts(
      [{ correctCategoryId: 'copy', chosenCategoryId: 'copy' }],
      {
        categorySnapshots: [{ id: 'copy', originId: 'fruit', name: 'Fresh fruit' }],
      },
    );
    const { confusionMatrix } = analyzeSessions(
      [copy, createSessionWithAttempts([{}])],
      NO_CATEGORIES,
    );
    expect(confusionMatrix.rows[0].cells[0]).toMatchObject({
      correct: { name: 'Fresh fruit' },
      count: 2,
    });
  });

  it('takes names from the library for a session without snapshots', () => {
    const session = createSessionWithAttempts([WRONG_CHOICE], { categorySnapshots: undefined });
    const { confusionMatrix } = analyzeSessions([session], indexById([createCategory()]));
    expect(confusionMatrix.rows.map(({ category }) => category.name)).toEqual(['Fruit', undefined]);
  });
});

describe('hardest cards', () => {
  const createMiss = (cardId) => ({ cardId, ...WRONG_CHOICE });
  const listKeys = (attempts) => analyzeAttempts(attempts).hardestCards.map(({ key }) => key);

  it('are ordered by misses, without cards that were never missed', () => {
    expect(
      listKeys([createMiss('apple'), createMiss('bus'), createMiss('bus'), { cardId: 'boat' }]),
    ).toEqual(['bus', 'apple']);
  });

  it('put a new card missed 4 of 4 times before an old one missed 5 of 40 times', () => {
    const oldAttempts = times(40, (index) => (index < 5 ? createMiss('old') : { cardId: 'old' }));
    expect(listKeys([...oldAttempts, ...times(4, () => createMiss('new'))])).toEqual([
      'new',
      'old',
    ]);
  });

  it('count a prompted answer apart from misses', () => {
    expect(analyzeAttempts([{}, { isPrompted: true }]).hardestCards).toEqual([
      { key: 'banana', label: 'Banana', attemptCount: 2, missCount: 0, promptedCount: 1 },
    ]);
  });

  it('do not count a retry', () => {
    const { hardestCards } = analyzeAttempts([
      {},
      WRONG_CHOICE,
      { ...WRONG_CHOICE, isRetry: true },
    ]);
    expect(hardestCards).toMatchObject([{ attemptCount: 2, missCount: 1 }]);
  });

  it('count a copied card with its original', () => {
    expect(listKeys([createMiss('bus'), { ...createMiss('copy'), cardOriginId: 'bus' }])).toEqual([
      'bus',
    ]);
  });

  it('are at most six', () => {
    expect(listKeys(times(9, (index) => createMiss(`card-${index}`)))).toHaveLength(6);
  });
});
