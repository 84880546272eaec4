import { createHash } from 'node:crypto';
import { cpSync, existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { dirname } from 'node:path';

import { listEmojiNames } from '@/dev/sample/catalog';
import { LONG_CONTENT_CATALOG } from '@/dev/sample/longContentCatalog';
import { SAMPLE_CATALOG } from '@/dev/sample/sampleCatalog';
import type { SampleImage } from '@/dev/sample/sampleImages';
import { renderEmoji } from '@/dev/renderEmoji';

const IMAGES_PATH = 'dev/generated/images.json';
const IMAGE_SIZE_PX = 512;

async function renderSampleImage(emojiName: string): Promise<SampleImage> {
  const jpeg = await renderEmoji(emojiName, IMAGE_SIZE_PX)
    .flatten({ background: 'white' })
    .jpeg()
    .toBuffer();
  return {
    hash: createHash('sha256').update(jpeg).digest('hex'),
    jpegBase64: jpeg.toString('base64'),
  };
}

async function renderMissingImages(): Promise<void> {
  const imagesByEmojiName: Record<string, SampleImage> = existsSync(IMAGES_PATH)
    ? JSON.parse(readFileSync(IMAGES_PATH, 'utf8'))
    : {};
  for (const emojiName of [SAMPLE_CATALOG, LONG_CONTENT_CATALOG].flatMap(listEmojiNames)) {
    imagesByEmojiName[emojiName] ??= await renderSampleImage(emojiName);
  }
  mkdirSync(dirname(IMAGES_PATH), { recursive: true });
  writeFileSync(IMAGES_PATH, JSON.stringify(imagesByEmojiName));
}

// Expo refuses a public directory outside the project root, which is dev/ for the sample app.
cpSync('public', 'dev/public', { recursive: true });
void renderMissingImages();
