import { existsSync } from 'node:fs';
import path from 'node:path';

import { createImageFile } from './support/createImageFile';
import { dropDirectory, writeImageDirectories } from './support/dropDirectory';
import { expect, test } from './support/fixtures';
import { chooseFiles, getButton, pressButton } from './support/pageActions';

const CLIP_ART_DIRECTORY = path.resolve('../shared/pictures/clip-art');

test('goes from a fresh install to the first card of a lesson within 20 inputs', async ({
  page,
}) => {
  let inputCount = 0;
  async function countInputs(count, action) {
    await action;
    inputCount += count;
  }
  await page.goto('/');

  await countInputs(1, pressButton(page, /new lesson/i));
  for (const [name, emojiNames] of [
    ['Fruit', ['red-apple', 'banana', 'grapes']],
    ['Toys', ['kite', 'balloon', 'teddy-bear']],
  ]) {
    const files = await Promise.all(emojiNames.map(createImageFile));
    await countInputs(1, pressButton(page, 'New category'));
    await countInputs(1, page.getByRole('textbox', { name: 'Name' }).fill(name));
    await countInputs(2, chooseFiles(getButton(page, 'Add pictures'), files));
    await countInputs(1, pressButton(page, 'Save 3 cards'));
    await countInputs(1, pressButton(page, 'Save'));
    await expect(getButton(page, `More options for ${name}`)).toBeVisible();
  }
  await countInputs(1, pressButton(page, 'Save'));
  await countInputs(1, pressButton(page, 'Student mode'));
  await countInputs(1, pressButton(page, 'Play Fruit or Toys?'));

  await expect(page.getByRole('progressbar', { name: 'Card 1 of 6' })).toBeVisible();
  expect(inputCount).toBeLessThanOrEqual(20);
});

test('creates one category per dropped subdirectory', async ({ page }) => {
  const directory = await writeImageDirectories({ Fruit: 'banana', sea_animals: 'crab' });
  await page.goto('/');

  await dropDirectory(page, directory);
  await pressButton(page, 'Save 2 cards');
  await pressButton(page, 'Categories');

  await expect(getButton(page, /, 1 card$/)).toHaveText([/Fruit/, /Sea animals/]);
});

test('turns 72 clip-art images into 9 categories in one drop', async ({ page }) => {
  test.skip(!existsSync(CLIP_ART_DIRECTORY), 'The optional image set is absent');
  await page.goto('/');

  await dropDirectory(page, CLIP_ART_DIRECTORY);
  await pressButton(page, 'Save 72 cards');

  await expect(page.getByText('Done: 72 cards')).toBeVisible();
  await expect(page.getByText('Done: 9 categories')).toBeVisible();
});

test('puts a pasted image on the open card', async ({ page }) => {
  const { buffer } = await createImageFile('crab');
  await page.goto('/card/new');
  await expect(getButton(page, 'Add image')).toBeVisible();

  await page.evaluate(
    (bytes) => {
      const clipboardData = new DataTransfer();
      clipboardData.items.add(
        new File([new Uint8Array(bytes)], 'image.png', { type: 'image/png' }),
      );
      document.body.dispatchEvent(new ClipboardEvent('paste', { clipboardData, bubbles: true }));
    },
    [...buffer],
  );

  await expect(getButton(page, 'Crop')).toBeEnabled();
});
