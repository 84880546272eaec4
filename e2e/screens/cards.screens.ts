import type { Page } from '@playwright/test';

import { createImageFile } from '../support/createImageFile';
import { defineScreens } from '../support/defineScreens';
import { chooseFiles, getButton, pressButton } from '../support/pageActions';

async function addImages(page: Page): Promise<void> {
  const files = await Promise.all(['crab', 'dolphin', 'tropical-fish'].map(createImageFile));
  files.push({ name: 'notes.png', mimeType: 'image/png', buffer: Buffer.from('text') });
  await pressButton(page, 'Add pictures');
  await chooseFiles(getButton(page, 'Files'), files);
  await page.getByLabel('Label for picture 3').waitFor();
}

defineScreens([
  { name: 'cards', url: '/cards' },
  { name: 'cards-empty', url: '/cards', states: ['empty'] },
  { name: 'cards-long-content', url: '/cards', states: ['longContent'] },
  {
    name: 'cards-no-matches',
    url: '/cards',
    runSteps: (page) => page.getByRole('textbox').fill('xylophone'),
  },
  {
    name: 'cards-selection',
    url: '/cards',
    async runSteps(page) {
      await pressButton(page, 'Select');
      await page.getByRole('checkbox', { name: 'Apple', exact: true }).click();
    },
  },
  {
    name: 'cards-add-to-category',
    url: '/cards',
    async runSteps(page) {
      for (const name of ['Select', 'Select all', 'Add to category']) await pressButton(page, name);
    },
  },
  { name: 'add-pictures', url: '/cards', runSteps: addImages },
  { name: 'add-pictures-empty', url: '/add-pictures' },
  { name: 'card-editor', url: '/card/banana' },
  { name: 'card-editor-invalid', url: '/card/new', runSteps: (page) => pressButton(page, 'Save') },
  {
    name: 'card-editor-denied',
    url: '/card/new',
    states: ['deniedPermissions'],
    runSteps: (page) => pressButton(page, 'Add image'),
  },
  {
    name: 'card-editor-write-failure',
    url: '/card/banana',
    states: ['failingWrites'],
    runSteps: (page) => pressButton(page, 'Save'),
  },
  { name: 'card-crop', url: '/card/banana', runSteps: (page) => pressButton(page, 'Crop') },
  {
    name: 'card-delete',
    url: '/card/banana',
    runSteps: (page) => pressButton(page, 'Delete card'),
  },
  {
    name: 'card-discard',
    url: '/card/banana',
    async runSteps(page) {
      await page.getByLabel('Label').fill('Plantain');
      await pressButton(page, 'Close');
    },
  },
  { name: 'not-found', url: '/card/unknown' },
]);
