import type { Page } from '@playwright/test';
import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { createImageFile } from './createImageFile';
import { expect, test } from './fixtures';

/** Writes one subdirectory with one image for each entry, and returns the path of their parent. */
export async function writeImageDirectories(
  emojiNamesByDirectory: Record<string, string>,
): Promise<string> {
  const rootDirectory = test.info().outputPath('pictures');
  for (const [directoryName, emojiName] of Object.entries(emojiNamesByDirectory)) {
    const { name, buffer } = await createImageFile(emojiName);
    mkdirSync(path.join(rootDirectory, directoryName), { recursive: true });
    writeFileSync(path.join(rootDirectory, directoryName, name), buffer);
  }
  return rootDirectory;
}

/** Drops on the empty Home through the browser's drag events, the only way to pass a directory. */
export async function dropDirectory(page: Page, directory: string): Promise<void> {
  await expect(page.getByText('No lessons yet')).toBeVisible();
  const session = await page.context().newCDPSession(page);
  const data = { items: [], files: [directory], dragOperationsMask: 1 };
  for (const type of ['dragEnter', 'dragOver', 'drop'] as const) {
    await session.send('Input.dispatchDragEvent', { type, x: 300, y: 300, data });
  }
}
