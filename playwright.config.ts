import { defineConfig, type Project } from '@playwright/test';

import { CHROMIUM_ARGUMENTS } from './e2e/support/chromiumArguments';
import { DEPLOYMENT_DIRECTORY } from './e2e/support/deployment';
import { findChromium } from './e2e/support/findChromium';
import {
  createServerConfig,
  FIRST_PORT,
  getServerUrl,
  SAMPLE_APP_PORT,
  SAMPLE_APP_URL,
} from './e2e/support/staticServer';
import { VIEWPORTS } from './e2e/support/viewports';

const PRODUCTION_PORT = FIRST_PORT;
const DEPLOYMENT_PORT = FIRST_PORT + 2;

// The sample app stores nothing, so its tests can share a context, which starts much sooner.
const SCREENS_PROJECT: Project = {
  testMatch: '*.screens.ts',
  use: {
    baseURL: SAMPLE_APP_URL,
    reuseContext: true,
    permissions: ['microphone'],
    contextOptions: { reducedMotion: 'reduce' },
  },
};

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: 2,
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    actionTimeout: 15_000,
    launchOptions: { executablePath: findChromium(), args: CHROMIUM_ARGUMENTS },
    locale: 'en-GB',
    // Precaching the whole app in every test is slow. The deployment project covers it.
    serviceWorkers: 'block',
    screenshot: 'only-on-failure',
    viewport: VIEWPORTS.phone,
  },
  projects: [
    {
      name: 'deployment',
      testMatch: 'deployment/*.spec.ts',
      // These tests share DEPLOYMENT_DIRECTORY, and some of them change it.
      workers: 1,
      use: { baseURL: getServerUrl(DEPLOYMENT_PORT), serviceWorkers: 'allow' },
    },
    {
      name: 'production',
      testMatch: '*.spec.ts',
      testIgnore: 'deployment/*',
      // Playwright clears the storage of a reused context, but not its permissions.
      use: { baseURL: getServerUrl(PRODUCTION_PORT), reuseContext: true },
    },
    { name: 'axe', grep: /@axe/, ...SCREENS_PROJECT },
    { name: 'screenshots', grep: /@screenshot/, ...SCREENS_PROJECT },
  ],
  webServer: [
    createServerConfig('dist', PRODUCTION_PORT),
    createServerConfig('dev/dist', SAMPLE_APP_PORT),
    createServerConfig(DEPLOYMENT_DIRECTORY, DEPLOYMENT_PORT),
  ],
});
