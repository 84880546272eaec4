import { calculateLabelScale } from './calculateLabelScale';

it('reduces a word that is wider than the card', () => {
  expect(calculateLabelScale('Watermelon', 44, 264)).toBeLessThan(1);
});

it('does not reduce a long label of short words', () => {
  expect(calculateLabelScale('The big red bus that we take', 44, 264)).toBeGreaterThan(1);
});

it('keeps a legible size for a word that cannot fit', () => {
  expect(calculateLabelScale('W'.repeat(60), 44, 264)).toBe(0.5);
});
