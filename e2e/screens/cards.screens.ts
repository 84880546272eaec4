import type { Page } from '@playwright/test';

import { createImageFile } from '../support/createImageFile';
import { defineScreens } from '../support/defineScreens';
import { dropDirectory, writeImageDirectories } from '../support/dropDirectory';
import { chooseFiles, getButton, pressButton, pressInOrder } from '../support/pageActions';

const INVALID_IMAGE_FILE = {
  name: 'notes.png',
  mimeType: 'image/png',
  buffer: Buffer.from('text'),
};

async function pickImages(page: Page): Promise<void> {
  const files = await Promise.all(['crab', 'dolphin', 'tropical-fish'].map(createImageFile));
  await pressButton(page, 'Add pictures');
  await chooseFiles(getButton(page, 'Files'), [...files, INVALID_IMAGE_FILE]);
}

defineScreens([
  { name: 'cards', url: '/cards' },
  {
    name: 'cards-scrolled',
    url: '/cards',
    async runSteps(page) {
      await page.getByRole('textbox').hover();
      await page.mouse.wheel(0, 400);
    },
  },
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
    runSteps: pressInOrder('Select', 'Select all', 'Add to category'),
  },
  {
    name: 'add-pictures',
    url: '/cards',
    runSteps: pickImages,
    expectedText: 'Label for picture 3',
  },
  { name: 'add-pictures-empty', url: '/add-pictures' },
  { name: 'card-editor', url: '/card/banana' },
  { name: 'card-editor-invalid', url: '/card/new', runSteps: pressInOrder('Save') },
  {
    name: 'card-editor-denied',
    url: '/card/new',
    states: ['deniedPermissions'],
    runSteps: pressInOrder('Add image'),
  },
  {
    name: 'card-editor-write-failure',
    url: '/card/banana',
    states: ['failingWrites'],
    runSteps: pressInOrder('Save'),
  },
  { name: 'card-crop', url: '/card/banana', runSteps: pressInOrder('Crop') },
  {
    name: 'card-delete',
    url: '/card/banana',
    runSteps: pressInOrder('Delete card'),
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
  {
    name: 'card-recording',
    url: '/card/banana',
    runSteps: async (page) => {
      await pressButton(page, 'Record your own voice');
      await page.getByText('seconds left').waitFor();
    },
  },
  {
    name: 'card-recorded',
    url: '/card/banana',
    runSteps: async (page) => {
      await pressButton(page, 'Record your own voice');
      await page.getByText(/^1[0-4] seconds left/).waitFor();
      await pressButton(page, 'Stop recording');
      await getButton(page, 'Redo').waitFor();
    },
  },
  {
    name: 'card-microphone-denied',
    url: '/card/banana',
    states: ['deniedPermissions'],
    runSteps: pressInOrder('Record your own voice'),
  },
  {
    name: 'cards-draft-warning',
    url: '/cards',
    runSteps: pressInOrder('Select', 'Select all', 'Add to category', /^Clothes, /),
  },
  {
    name: 'add-pictures-progress',
    url: '/cards',
    states: ['stalledMediaWrites'],
    runSteps: pickImages,
    expectedText: 'Label for picture 2',
  },
  {
    name: 'add-pictures-directories',
    url: '/',
    states: ['empty'],
    async runSteps(page) {
      const directory = await writeImageDirectories({ Fruit: 'banana', sea_animals: 'crab' });
      await dropDirectory(page, directory);
    },
    expectedText: 'Save 2 cards',
  },
  {
    name: 'cards-delete',
    url: '/cards',
    runSteps: pressInOrder('Select', 'Select all', 'Delete…'),
  },
  {
    name: 'card-editor-long-content',
    url: '/card/watermelon',
    states: ['longContent'],
    runSteps: (page) => getButton(page, 'Add to category').scrollIntoViewIfNeeded(),
  },
  {
    name: 'card-image-picking',
    url: '/card/new',
    async runSteps(page) {
      await pressButton(page, 'Add image');
      await Promise.all([page.waitForEvent('filechooser'), pressButton(page, 'Photo library')]);
    },
    expectedText: 'Loading',
  },
  {
    name: 'card-image-picker-failure',
    url: '/card/new',
    states: ['failingInputs'],
    runSteps: pressInOrder('Add image', 'Camera'),
    expectedText: "That didn't work",
  },
  {
    name: 'card-image-converting',
    url: '/card/new',
    states: ['stalledImages'],
    async runSteps(page) {
      await pressButton(page, 'Add image');
      await chooseFiles(getButton(page, 'Files'), await createImageFile('crab'));
      await page.getByRole('dialog').waitFor({ state: 'detached' });
    },
    expectedText: 'Loading',
  },
  {
    name: 'card-image-rotating',
    url: '/card/banana',
    states: ['stalledImages'],
    runSteps: pressInOrder('Rotate'),
    expectedText: 'Loading',
  },
  {
    name: 'card-image-unsupported',
    url: '/card/new',
    async runSteps(page) {
      await pressButton(page, 'Add image');
      await chooseFiles(getButton(page, 'Files'), INVALID_IMAGE_FILE);
    },
    expectedText: "isn't a picture",
  },
  {
    name: 'card-recording-failure',
    url: '/card/banana',
    states: ['failingInputs'],
    runSteps: pressInOrder('Record your own voice'),
    expectedText: "Couldn't record",
  },
  {
    name: 'add-pictures-invalid',
    url: '/cards',
    async runSteps(page) {
      await pickImages(page);
      await page.getByLabel('Label for picture 3').clear();
      await pressButton(page, 'Save 3 cards');
    },
    expectedText: 'Enter a label',
  },
  {
    name: 'add-pictures-duplicate',
    url: '/cards',
    async runSteps(page) {
      await pickImages(page);
      await page.getByLabel('Label for picture 3').waitFor();
      await pressButton(page, 'Save 3 cards');
      await pickImages(page);
    },
    expectedText: 'You already have this card',
  },
]);
