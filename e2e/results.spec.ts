import { readFileSync } from 'node:fs';

import { SAMPLE_PIN } from '@/dev/devStates';

import { expect, test } from './support/fixtures';
import { openWithSampleData } from './support/openWithSampleData';
import { getButton, pressButton } from './support/pageActions';

test('the PIN can be typed on a keyboard', async ({ page }) => {
  await openWithSampleData(page, '/student', { states: ['studentMode', 'pin'] });
  await pressButton(page, 'Author mode');
  await page.getByRole('heading', { name: 'Enter the author PIN' }).waitFor();

  await page.keyboard.press('9');
  await page.keyboard.press('Backspace');
  await page.keyboard.type(SAMPLE_PIN);

  await expect(getButton(page, 'Student mode')).toBeVisible();
});

test('a click on the chart selects the nearest session', async ({ page }) => {
  await openWithSampleData(page, '/results', { states: ['results'] });
  await page.getByRole('radio', { name: 'Progress' }).click();
  await pressButton(page, /^Where does it live/);

  await page.getByRole('img', { name: /^Chart of/ }).click({ position: { x: 45, y: 40 } });

  await expect(getButton(page, 'Previous session')).toBeDisabled();
});

test('a downloaded CSV file starts with the UTF-8 byte order mark', async ({ page }) => {
  await openWithSampleData(page, '/results', { states: ['results'] });
  await pressButton(page, 'Report');
  await pressButton(page, /^Sessions \(CSV\)/);

  const [download] = await Promise.all([
    page.waitForEvent('download'),
    pressButton(page, 'Download'),
  ]);

  expect(readFileSync(await download.path(), 'utf8')).toMatch(/^\uFEFFStudent,Lesson,/);
});
