import { test as baseTest, expect } from '@playwright/test';

export interface TestOptions {
  /** Matches the console errors that a test causes on purpose. */
  expectedErrorPattern: RegExp | undefined;
}

/** Every test uses this `test`, which fails on a console error or a request to another origin. */
export const test = baseTest.extend<TestOptions>({
  expectedErrorPattern: [undefined, { option: true }],

  async context({ context, baseURL, expectedErrorPattern }, runTest) {
    const consoleErrors: string[] = [];
    const crossOriginUrls: string[] = [];
    context.on('console', (message) => {
      if (message.type() === 'error') consoleErrors.push(message.text());
    });
    context.on('weberror', (webError) => consoleErrors.push(String(webError.error().stack)));
    context.on('request', (request) => {
      const url = new URL(request.url());
      if (url.protocol !== 'data:' && url.origin !== baseURL) crossOriginUrls.push(url.href);
    });

    await runTest(context);

    const unexpectedErrors = consoleErrors.filter((text) => !expectedErrorPattern?.test(text));
    expect.soft(unexpectedErrors, 'console errors').toEqual([]);
    expect.soft(crossOriginUrls, 'requests to another origin').toEqual([]);
  },
});

export { expect };
