import countBy from 'lodash/countBy';
import times from 'lodash/times';

import { createSeededRandom } from '@/test/fakes/createSeededRandom';
import { createResolvedLesson } from '@/test/playerStates';

import { buildDeck } from './buildDeck';
import { shuffleItems } from './shuffleItems';

const buildTestDeck = (options, seed = 1) =>
  buildDeck(createResolvedLesson(options), createSeededRandom(seed));
const listTargetOrders = (deck) =>
  new Set(deck.map(({ targets }) => targets.map(({ id }) => id).join()));

describe('shuffleItems', () => {
  it('gives every permutation about equally often', () => {
    const getRandomNumber = createSeededRandom(7);

    const counts = Object.values(
      countBy(times(6000, () => shuffleItems([1, 2, 3], getRandomNumber).join())),
    );

    expect(counts).toHaveLength(6);
    expect(Math.min(...counts)).toBeGreaterThan(920);
    expect(Math.max(...counts)).toBeLessThan(1080);
  });
});

describe('buildDeck', () => {
  it('draws a limited deck evenly from the categories', () => {
    const deck = buildTestDeck({ cardCounts: [20, 5, 8], cardLimit: 9 });

    expect(Object.values(countBy(deck, 'correctTarget.id'))).toEqual([3, 3, 3]);
  });

  it('fills the limit from the other categories when one runs out', () => {
    const deck = buildTestDeck({ cardCounts: [1, 10], cardLimit: 6 });

    expect(countBy(deck, 'correctTarget.id')).toEqual({ 'category-0': 1, 'category-1': 5 });
  });

  it('reaches every card over several limited sessions', () => {
    const trials = times(40, (seed) =>
      buildTestDeck({ cardCounts: [4, 4, 4], cardLimit: 2 }, seed),
    ).flat();

    expect(new Set(trials.map(({ card }) => card.id)).size).toBe(12);
  });

  it("keeps the targets in the lesson's order by default", () => {
    expect([...listTargetOrders(buildTestDeck({}))]).toEqual(['category-0,category-1']);
  });

  it('varies the target order between cards when it is shuffled', () => {
    const deck = buildTestDeck({ cardCounts: [10, 10], isTargetOrderShuffled: true });

    expect(listTargetOrders(deck).size).toBe(2);
  });

  it('never shuffles every correct target into the same position', () => {
    const decks = times(50, (seed) =>
      buildTestDeck({ cardCounts: [1, 1], isTargetOrderShuffled: true }, seed),
    );

    for (const deck of decks) {
      expect(
        deck.map(({ targets, correctTarget }) => targets.indexOf(correctTarget)).sort(),
      ).toEqual([0, 1]);
    }
  });
});
