import { encode } from 'fast-png';

import { decodeBmp } from '@/test/decodeBmp';

import { flattenPng } from './flattenPng';

function flattenPixels(image) {
  return [...decodeBmp(flattenPng(encode({ width: 1, height: 1, channels: 4, ...image }))).rgb];
}

it('is imported under a TextDecoder that, like the one on phones, supports only UTF-8', () => {
  // fast-png is pinned because later versions construct a Latin-1 decoder on import.
  expect(() => new TextDecoder('latin1')).toThrow(RangeError);
});

it.each([
  ['transparent black', [0, 0, 0, 0], [255, 255, 255]],
  ['opaque orange', [255, 128, 1, 255], [255, 128, 1]],
  ['20% blue', [0, 0, 255, 51], [204, 204, 255]],
])('composites %s over white', (_description, rgba, expectedRgb) => {
  expect(flattenPixels({ data: Uint8Array.from(rgba) })).toEqual(expectedRgb);
});

it('composites grayscale with alpha', () => {
  expect(flattenPixels({ channels: 2, data: Uint8Array.of(0, 51) })).toEqual([204, 204, 204]);
});

it('reduces 16-bit samples to 8 bits', () => {
  const data = Uint16Array.of(0xffff, 0x8000, 0, 0xffff);

  expect(flattenPixels({ depth: 16, data })).toEqual([255, 128, 0]);
});

it('keeps the order of the rows', () => {
  const data = Uint8Array.of(1, 2, 3, 255, 4, 5, 6, 255);

  expect(flattenPixels({ height: 2, data })).toEqual([1, 2, 3, 4, 5, 6]);
});

it('returns undefined for a PNG without an alpha channel', () => {
  const png = encode({ width: 1, height: 1, channels: 3, data: Uint8Array.of(1, 2, 3) });

  expect(flattenPng(png)).toBeUndefined();
});
