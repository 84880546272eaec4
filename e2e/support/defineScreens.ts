import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';

import { formatDevOptions, type DevOptions, type DevState } from '@/dev/devStates';

import { expect, test, type TestOptions } from './fixtures';
import { VIEWPORTS, type ViewportName } from './viewports';
import { waitForStablePage } from './waitForStablePage';

interface ScreenState extends Partial<DevOptions>, Partial<TestOptions> {
  /** Unique and in kebab case. It starts the name of each screenshot file. */
  name: string;
  url: string;
  /** Defaults to every viewport. axe scans the first one. */
  viewports?: [ViewportName, ...ViewportName[]];
  /** Leads from `url` to the state, which must then last without further input. */
  runSteps?: (page: Page) => Promise<unknown>;
  /** Visible text or an accessible name that appears once an asynchronous state is reached. */
  expectedText?: string;
  /** Leaves the pointer where `runSteps` left it. */
  isDragging?: boolean;
}

const THEMES = ['light', 'dark'] as const;
const ALL_VIEWPORTS = ['phone', 'small', 'landscape', 'tablet', 'desktop'] as const;
const WCAG_AA_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];

async function openScreen(page: Page, screen: ScreenState, viewport: ViewportName): Promise<void> {
  const { url, states = [], accessSettings, runSteps, expectedText } = screen;
  const viewportStates: DevState[] = viewport === 'small' ? ['largeText'] : [];
  const query = formatDevOptions({ states: [...states, ...viewportStates], accessSettings });
  await page.setViewportSize(VIEWPORTS[viewport]);
  await page.goto(`${url}${url.includes('?') ? '&' : '?'}${query}`);
  await page.getByRole('heading').or(page.getByTestId('player-card')).first().waitFor();
  await runSteps?.(page);
  if (expectedText) {
    const matches = page.getByText(expectedText).or(page.getByLabel(expectedText));
    await matches.filter({ visible: true }).first().waitFor();
  }
  // The pointer would leave a hover style on the control that it last clicked.
  if (!screen.isDragging) await page.mouse.move(0, 0);
}

async function applyTheme(page: Page, colorScheme: (typeof THEMES)[number]): Promise<void> {
  await page.emulateMedia({ colorScheme });
  await waitForStablePage(page);
}

async function findViolations(page: Page): Promise<string[]> {
  // Legacy mode skips the extra page that axe opens to merge the results of cross-origin frames.
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .withTags(WCAG_AA_TAGS)
    .analyze();
  return violations.flatMap(({ id, nodes }) =>
    nodes.map((node) => `${id}: ${node.html}\n${node.failureSummary}`),
  );
}

function defineAxeTest(screen: ScreenState, viewport: ViewportName): void {
  test(`${screen.name} meets WCAG 2.2 AA`, { tag: '@axe' }, async ({ page }) => {
    await openScreen(page, screen, viewport);
    for (const theme of THEMES) {
      await applyTheme(page, theme);
      expect.soft(await findViolations(page), `violations in the ${theme} theme`).toEqual([]);
    }
  });
}

function defineScreenshot(screen: ScreenState, viewport: ViewportName): void {
  const themes = THEMES.filter((theme) => process.env.SCREENSHOT_THEME?.includes(theme) ?? true);
  test(`state=${screen.name} viewport=${viewport}`, { tag: '@screenshot' }, async ({ page }) => {
    await openScreen(page, screen, viewport);
    for (const theme of themes) {
      await applyTheme(page, theme);
      await page.screenshot({ path: `screenshots/${screen.name}.${viewport}.${theme}.png` });
    }
  });
}

/** Adds states of the sample app to `npm run screenshots` and `npm run test:axe`. */
export function defineScreens(screens: ScreenState[]): void {
  for (const screen of screens) {
    const viewports = screen.viewports ?? ALL_VIEWPORTS;
    test.describe(() => {
      test.use({ expectedErrorPattern: screen.expectedErrorPattern });
      defineAxeTest(screen, viewports[0]);
      for (const viewport of viewports) defineScreenshot(screen, viewport);
    });
  }
}
