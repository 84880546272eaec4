import { createHistory } from '@/test/resultRecords';

import { calculateTrend } from './calculateTrend';

it.each([
  { scores: [1, 5, 9], expected: 'unknown' },
  { scores: [5, 5, 6, 6], expected: 'improving' },
  { scores: [5, 5, 5, 6, 6, 5], expected: 'steady' },
  { scores: [9, 9, 9, 8, 8, 8], expected: 'declining' },
  { scores: [0, 0, 8, 8, 8, 8, 8, 8], expected: 'steady' },
])('is $expected for scores of $scores out of 10', ({ scores, expected }) => {
  expect(calculateTrend([createHistory(...scores)])).toBe(expected);
});

it('ignores an abandoned session', () => {
  expect(calculateTrend([createHistory(8, 8, 8, 8, { correct: 0, status: 'abandoned' })])).toBe(
    'steady',
  );
});

it('does not take a harder lesson for a decline', () => {
  expect(calculateTrend([createHistory(3, 3, 3, 3), createHistory(9, 9, 9, 9)])).toBe('steady');
});
