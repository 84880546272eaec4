import type { Page } from '@playwright/test';
import { readFile } from 'node:fs/promises';

import { renderEmoji } from '@/dev/renderEmoji';
import type { Library } from '@/lib/library/schemas';
import { createFakeCrypto } from '@/test/fakes/createFakeCrypto';
import { createLibrary } from '@/test/records';

import { pressButton } from './pageActions';

const IMAGE_SIZE_PX = 256;
const EMOJI_NAMES: Record<string, string> = { apple: 'red-apple', boat: 'sailboat' };

interface PackageFile {
  name: string;
  mimeType: string;
  buffer: Buffer;
}

export function createJsonFile(json: object): PackageFile {
  const buffer = Buffer.from(JSON.stringify(json));
  return { name: 'package.cubbysort', mimeType: 'application/octet-stream', buffer };
}

/** Resolves to a lesson package of `createLibrary()` with a real JPEG for each card. */
export async function renderLessonsJson(): Promise<
  Library & { formatVersion: number; images: Record<string, string> }
> {
  const library = createLibrary();
  const images: Record<string, string> = {};
  for (const card of library.cards) {
    const image = renderEmoji(EMOJI_NAMES[card.id] ?? card.id, IMAGE_SIZE_PX);
    const jpegBytes = await image.flatten({ background: 'white' }).jpeg().toBuffer();
    card.imageHash = await createFakeCrypto().hashBytes(jpegBytes);
    images[card.imageHash] = jpegBytes.toString('base64');
  }
  return { formatVersion: 1, ...library, images };
}

/** Presses "Download" in an open export sheet and resolves to the downloaded file. */
export async function downloadExport(page: Page): Promise<PackageFile> {
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    pressButton(page, 'Download'),
  ]);
  const buffer = await readFile(await download.path());
  return { name: download.suggestedFilename(), mimeType: 'application/octet-stream', buffer };
}
