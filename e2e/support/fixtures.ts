import { test as baseTest, expect } from '@playwright/test';

/** Every test uses this `test`, which fails on a console error or a request to another origin. */
export const test = baseTest.extend({
  async context({ context, baseURL }, runTest) {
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

    expect({ consoleErrors, crossOriginUrls }).toEqual({ consoleErrors: [], crossOriginUrls: [] });
  },
});

export { expect };
