import sum from 'lodash/sum';
import { readFileSync } from 'node:fs';
import { gzipSync } from 'node:zlib';

import { expect, test } from './support/fixtures';
import { SAMPLE_APP_URL } from './support/staticServer';

async function loadManifest(page) {
  const session = await page.context().newCDPSession(page);
  return session.send('Page.getAppManifest');
}

test.beforeEach(async ({ page }) => {
  await page.goto('/');
});

test('has a manifest that Chromium parses as a standalone app', async ({ page }) => {
  expect(await loadManifest(page)).toMatchObject({
    errors: [],
    manifest: { name: 'Cubby Sort', display: 'kStandalone' },
  });
});

test('declares a handler for .cubbysort files', async ({ page }) => {
  const manifest = JSON.parse((await loadManifest(page)).data);

  expect(Object.values(manifest.file_handlers[0].accept)).toEqual([['.cubbysort']]);
});

test('starts with at most 0.6 MB of gzipped JavaScript', () => {
  const scriptPaths = readFileSync('dist/index.html', 'utf8').match(/(?<=<script src=")[^"]+/g);

  const sizesBytes = scriptPaths.map((path) => gzipSync(readFileSync(`dist${path}`)).length);

  expect(sum(sizesBytes)).toBeLessThanOrEqual(600_000);
});

test('does not allow eval in production', async ({ page }) => {
  const policy = await page.locator('meta[http-equiv]').getAttribute('content');

  expect(policy).toContain("script-src 'self' 'wasm-unsafe-eval';");
});

test.describe(() => {
  test.use({ expectedErrorPattern: /Content Security Policy/ });

  test('blocks a connection to another origin', async ({ page }) => {
    const request = page.evaluate((url) => fetch(url, { mode: 'no-cors' }), SAMPLE_APP_URL);

    await expect(request).rejects.toThrow('Failed to fetch');
  });
});
