import times from 'lodash/times';

import { createI18n } from '@/locales/i18n';
import { createHistory } from '@/test/resultRecords';

import { describeChart } from './describeResults';
import { layoutChart } from './layoutChart';
import { DEFAULT_MASTERY_GOAL } from './masteryGoal';

const i18n = createI18n();
// The plot then spans x from 44 to 344, and y from 110 for 0% to 10 for 100%.
const SIZE = { width: 354, height: 132, fontSize: 10 };

function layoutHistory(...entries) {
  return layoutChart(createHistory(...entries), DEFAULT_MASTERY_GOAL, SIZE, i18n);
}

it('spaces five sessions evenly, oldest first', () => {
  const { points } = layoutHistory(0, 2, 5, 8, 10);
  expect(points.map(({ x, y }) => [x, Math.round(y)])).toEqual([
    [44, 110],
    [119, 90],
    [194, 60],
    [269, 30],
    [344, 10],
  ]);
});

it('centers a single session', () => {
  expect(layoutHistory(5).points).toMatchObject([{ x: 194, y: 60 }]);
});

it('labels the first, middle and last dates', () => {
  expect(layoutHistory(0, 2, 5, 8, 10).labels.map(({ text }) => text)).toEqual([
    '0%',
    '50%',
    '100%',
    '1 Jan',
    '3 Jan',
    '5 Jan',
  ]);
});

it('draws 500 sessions as a line without markers', () => {
  const { paths } = layoutHistory(...times(500, (index) => index % 11));
  expect(paths).toMatchObject({ meetsGoal: '', belowGoal: '' });
  expect(paths.accuracy.split('L')).toHaveLength(500);
});

it('draws the prompted share as a bar of its own', () => {
  expect(layoutHistory({ correct: 1, promptedCount: 5 }).paths.prompted).toBe(
    'M188,110V60h12V110z',
  );
});

it('describes the chart in words', () => {
  expect(describeChart(createHistory(4, 3, 10, 9), DEFAULT_MASTERY_GOAL, i18n.t).description).toBe(
    'Chart of answers correct without help. 4 sessions, from 40% to 90%. Lowest 30%, highest 100%. Goal 80%. Guessing scores about 50%.',
  );
});
