import { findRectIndex } from './hitTest';

describe('findRectIndex', () => {
  const rects = [0, 112].map((x) => ({ x, y: 500, width: 100, height: 100 }));

  it('finds the rectangle under the point', () => {
    expect(findRectIndex(rects, { x: 150, y: 550 })).toBe(1);
  });

  it('finds none in the gap between two rectangles', () => {
    expect(findRectIndex(rects, { x: 106, y: 550 })).toBe(-1);
  });
});
