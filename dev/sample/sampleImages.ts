export interface SampleImage {
  hash: string;
  jpegBase64: string;
}

// `require` lets the type check pass before scripts/prepareSample.ts has generated the file.
const imagesByEmojiName: Record<string, SampleImage> = require('../generated/images.json');

export function getSampleImage(emojiName: string): SampleImage {
  const image = imagesByEmojiName[emojiName];
  if (!image) throw new Error(`dev/generated/images.json has no image for emoji "${emojiName}"`);
  return image;
}
