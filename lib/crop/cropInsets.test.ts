import { moveCrop, NO_CROP, resizeCrop } from './cropInsets';

it('moves only the dragged edges', () => {
  expect(resizeCrop(NO_CROP, ['bottom', 'left'], 10, -20)).toEqual({
    top: 0,
    bottom: 20,
    left: 10,
    right: 0,
  });
});

it('keeps the frame at least 15% of the image', () => {
  expect(resizeCrop({ ...NO_CROP, right: 30 }, ['left'], 90, 0).left).toBe(55);
});

it('stops a moved frame at the edge of the image', () => {
  expect(moveCrop({ top: 10, bottom: 10, left: 10, right: 30 }, 50, -5)).toEqual({
    top: 5,
    bottom: 15,
    left: 40,
    right: 0,
  });
});
