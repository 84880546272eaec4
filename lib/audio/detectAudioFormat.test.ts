import { detectAudioFormat } from './detectAudioFormat';

it.each([
  ['\0\0\0\x1cftypM4A ', 'm4a'],
  ['\0\0\0\x18ftypmp42', 'm4a'],
  ['RIFF\0\0\0\0WAVE', 'wav'],
  ['RIFF\0\0\0\0WEBP', undefined],
  ['', undefined],
])('identifies the header %j as %s', (header, expectedFormat) => {
  expect(detectAudioFormat(new TextEncoder().encode(header))).toBe(expectedFormat);
});
