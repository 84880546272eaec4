import { encodeContent } from './fileContent';

const START_OF_IMAGE = [0xff, 0xd8, 0xff, 0xe0];
const END_OF_IMAGE = [0xff, 0xd9];

/** Returns `payload` between JPEG's start and end markers. The bytes cannot be decoded. */
export function createFakeJpeg(payload: string): Uint8Array {
  return Uint8Array.from([...START_OF_IMAGE, ...encodeContent(payload), ...END_OF_IMAGE]);
}
