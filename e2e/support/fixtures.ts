import { test as baseTest, expect, type BrowserContext, type Page } from '@playwright/test';

export interface TestOptions {
  /** Matches the console errors that a test causes on purpose. */
  expectedErrorPattern: RegExp | undefined;
}

interface Fixtures {
  monitorContext: (context: BrowserContext) => void;
  /** A page with its own storage, which stands for another device. */
  secondPage: Page;
}

/** Every test uses this `test`, which fails on a console error or a request to another origin. */
export const test = baseTest.extend<TestOptions & Fixtures>({
  expectedErrorPattern: [undefined, { option: true }],

  async monitorContext({ baseURL, expectedErrorPattern }, runTest) {
    const consoleErrors: string[] = [];
    const crossOriginUrls: string[] = [];

    await runTest((context) => {
      context.on('console', (message) => {
        if (message.type() === 'error') consoleErrors.push(message.text());
      });
      context.on('weberror', (webError) => consoleErrors.push(String(webError.error().stack)));
      context.on('request', (request) => {
        const url = new URL(request.url());
        if (url.protocol !== 'data:' && url.origin !== baseURL) crossOriginUrls.push(url.href);
      });
    });

    const unexpectedErrors = consoleErrors.filter((text) => !expectedErrorPattern?.test(text));
    expect.soft(unexpectedErrors, 'console errors').toEqual([]);
    expect.soft(crossOriginUrls, 'requests to another origin').toEqual([]);
  },

  async context({ context, monitorContext }, runTest) {
    monitorContext(context);
    await runTest(context);
  },

  async secondPage({ browser, monitorContext }, runTest) {
    const context = await browser.newContext();
    monitorContext(context);
    await runTest(await context.newPage());
    await context.close();
  },
});

export { expect };
