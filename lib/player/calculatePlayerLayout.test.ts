import { calculatePlayerLayout, TARGET_GAP_PT } from './calculatePlayerLayout';

const NAMES = ['Clothes', 'Kitchen', 'Toys', 'Instruments'];

function countColumns(input) {
  const { gridWidth, target } = calculatePlayerLayout({ textScale: 1, names: NAMES, ...input });
  return Math.floor((gridWidth + TARGET_GAP_PT) / (target.width + TARGET_GAP_PT));
}

describe('calculatePlayerLayout', () => {
  it.each([
    ['two targets on a phone', { width: 358, height: 700, names: NAMES.slice(0, 2) }, 2],
    ['three short names on a phone', { width: 358, height: 700, names: NAMES.slice(0, 3) }, 3],
    [
      'three names with a word that would break',
      { width: 358, height: 700, names: NAMES.slice(1) },
      2,
    ],
    ['four targets on a phone', { width: 358, height: 700 }, 2],
    ['four targets on a tablet', { width: 960, height: 680 }, 4],
    ['200% text on a small phone', { width: 288, height: 480, textScale: 2 }, 1],
  ])('chooses the columns for %s', (_, input, expectedCount) => {
    expect(countColumns(input)).toBe(expectedCount);
  });

  it('puts the card beside the targets in a short landscape window', () => {
    expect(
      calculatePlayerLayout({ width: 780, height: 310, textScale: 1, names: NAMES }).isSideBySide,
    ).toBe(true);
  });

  it('keeps targets at least 96 points in both directions in the smallest window', () => {
    const { target } = calculatePlayerLayout({
      width: 288,
      height: 460,
      textScale: 1,
      names: ['A', 'B', 'C', 'D'],
    });

    expect(Math.min(target.width, target.minHeight)).toBeGreaterThanOrEqual(96);
  });
});
