import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { createDeployment, deleteDeployment, DEPLOYMENT_DIRECTORY } from '../support/deployment';
import { expect, test } from '../support/fixtures';
import { waitForServiceWorker } from '../support/pageActions';

function editDeployedFile(fileName, pattern, replacement) {
  const path = join(DEPLOYMENT_DIRECTORY, fileName);
  writeFileSync(path, readFileSync(path, 'utf8').replace(pattern, replacement));
}

/** Publishes a second version and resolves once the browser has downloaded it. */
async function installUpdate(page) {
  editDeployedFile('index.html', '<body>', '<body data-version="2">');
  editDeployedFile('service-worker.js', /(?<=url:"index\.html",revision:")\w+/, '2');
  const registration = await page.evaluateHandle(() => navigator.serviceWorker.ready);
  await registration.evaluate((handle) => handle.update());
  await page.waitForFunction((handle) => handle.waiting, registration);
}

test.beforeEach(async ({ page }) => {
  createDeployment();
  await page.goto('/card/new');
  await waitForServiceWorker(page);
});

test.afterEach(deleteDeployment);

test('keeps an unsaved edit when an update is downloaded', async ({ page }) => {
  const labelField = page.getByRole('textbox', { name: 'Label' });
  await labelField.fill('Banana');

  await installUpdate(page);

  await expect(labelField).toHaveValue('Banana');
});

test('serves the running version while a window is open', async ({ page }) => {
  await installUpdate(page);

  await page.reload();

  await expect(page.locator('body')).not.toHaveAttribute('data-version');
});

test('starts the new version after the last window has closed', async ({ context, page }) => {
  await installUpdate(page);
  const newWorker = context.serviceWorkers().at(-1);

  await page.goto('about:blank');
  await expect.poll(() => newWorker.evaluate(() => self.serviceWorker.state)).toBe('activated');
  await page.goto('/');

  await expect(page.locator('body')).toHaveAttribute('data-version', '2');
});
