import { readdirSync } from 'node:fs';
import { join, relative, sep } from 'node:path';

import { createLesson } from '../support/authorActions';
import { createDeployment, deleteDeployment, DEPLOYMENT_DIRECTORY } from '../support/deployment';
import { expect, test } from '../support/fixtures';
import { pressButton, waitForServiceWorker } from '../support/pageActions';
import { waitForCard } from '../support/playerActions';

function listRuntimeFilePaths() {
  return readdirSync(DEPLOYMENT_DIRECTORY, { recursive: true, withFileTypes: true })
    .filter(
      (entry) => entry.isFile() && !/\.map$|^metadata\.json$|^service-worker\.js$/.test(entry.name),
    )
    .map((entry) => relative(DEPLOYMENT_DIRECTORY, join(entry.parentPath, entry.name)))
    .map((path) => `/${path.replaceAll(sep, '/')}`);
}

/** Also empties the host, so that the test does not depend on the browser's emulation alone. */
async function disconnectHost(context) {
  await context.setOffline(true);
  deleteDeployment();
}

test.beforeEach(async ({ page }) => {
  createDeployment();
  await page.goto('/');
  await waitForServiceWorker(page);
});

test.afterEach(deleteDeployment);

test('builds and plays a whole lesson after an offline start', async ({ context }) => {
  await context.pages()[0].close();
  await disconnectHost(context);
  const page = await context.newPage();

  await page.goto('/');
  await createLesson(page, 'Offline sort', { Fruit: ['Banana'], Animals: ['Cow'] });
  await pressButton(page, 'Student mode');
  await pressButton(page, 'Play Offline sort');
  for (const position of [1, 2]) {
    const label = await waitForCard(page, position);
    await pressButton(page, label === 'Banana' ? 'Fruit' : 'Animals');
  }

  await expect(page.getByText('2/2', { exact: true })).toBeVisible();
});

test('opens an unvisited route by its URL while offline', async ({ context, page }) => {
  await disconnectHost(context);

  await page.goto('/lesson/new');

  await expect(page.getByRole('heading', { name: 'New lesson' })).toBeVisible();
});

test('serves every file of the build while offline', async ({ context, page }) => {
  const paths = listRuntimeFilePaths();
  await disconnectHost(context);

  const statuses = await page.evaluate(
    (urls) => Promise.all(urls.map(async (url) => (await fetch(url)).status)),
    paths,
  );

  expect(new Set(statuses)).toEqual(new Set([200]));
});
