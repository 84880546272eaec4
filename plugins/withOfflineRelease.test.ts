import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import appConfig from '@/app.config';

import withOfflineRelease from './withOfflineRelease';

let platformProjectRoot;

beforeAll(async () => {
  platformProjectRoot = mkdtempSync(join(tmpdir(), 'cubby-sort-android-'));
  const config = withOfflineRelease({ name: appConfig.name, slug: appConfig.slug });
  await config.mods.android.dangerous({ ...config, modRequest: { platformProjectRoot } });
});

afterAll(() => rmSync(platformProjectRoot, { recursive: true }));

it('is listed in the app config', () => {
  expect(appConfig.plugins).toContain('./plugins/withOfflineRelease');
});

it('removes the INTERNET permission in the release manifest', () => {
  const manifestPath = join(platformProjectRoot, 'app/src/release/AndroidManifest.xml');

  expect(readFileSync(manifestPath, 'utf8')).toContain(
    '<uses-permission android:name="android.permission.INTERNET" tools:node="remove"/>',
  );
});

it('writes no manifest for another build type', () => {
  expect(readdirSync(join(platformProjectRoot, 'app/src'))).toEqual(['release']);
});
