import type { Page } from '@playwright/test';

import { createImageFile } from './createImageFile';
import { expect } from './fixtures';
import { chooseFiles, getButton, pressButton } from './pageActions';

/** Each label, in lower case, is also the name of a Noto emoji. */
export type LabelsByCategory = Record<string, string[]>;

async function createCard(page: Page, label: string): Promise<void> {
  await pressButton(page, 'Add a new card');
  await chooseFiles(getButton(page, 'Add image'), await createImageFile(label.toLowerCase()));
  await expect(getButton(page, 'Change')).toBeEnabled();
  await page.getByRole('textbox', { name: 'Label' }).fill(label);
  await pressButton(page, 'Save');
}

async function selectOptions(page: Page, names: string[]): Promise<void> {
  for (const name of names) await page.getByRole('checkbox', { name }).click();
  await pressButton(page, 'Done');
}

async function createCategory(page: Page, name: string, labels: string[]): Promise<void> {
  await pressButton(page, 'Add a new category');
  await page.getByRole('textbox', { name: 'Name' }).fill(name);
  await pressButton(page, 'Choose cards');
  await selectOptions(page, labels);
  await pressButton(page, 'Save');
}

/** Creates the cards, the categories and the lesson through the editors, starting on Home. */
export async function createLesson(
  page: Page,
  title: string,
  labelsByCategory: LabelsByCategory,
): Promise<void> {
  await pressButton(page, 'Cards');
  for (const label of Object.values(labelsByCategory).flat()) await createCard(page, label);

  await pressButton(page, 'Categories');
  for (const [name, labels] of Object.entries(labelsByCategory))
    await createCategory(page, name, labels);

  await pressButton(page, 'Lessons');
  await pressButton(page, 'Add a new lesson');
  await page.getByRole('textbox', { name: 'Title' }).fill(title);
  await pressButton(page, 'Choose categories');
  await selectOptions(page, Object.keys(labelsByCategory));
  await pressButton(page, 'Save');
}
