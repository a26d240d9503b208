import { test as baseTest, expect } from '@playwright/test';

/** The origin of a `blob:` URL is that of the page that created it. */
function isLocalUrl(url: URL, baseURL: string | undefined): boolean {
  return url.protocol === 'data:' || url.origin === baseURL;
}

/** Playwright's `test`, failing on a console error, an uncaught error or an external request. */
export const test = baseTest.extend<{ browserErrors: string[] }>({
  browserErrors: [
    async ({ context, baseURL }, runTest) => {
      const browserErrors: string[] = [];
      context.on('console', (message) => {
        if (message.type() === 'error') browserErrors.push(`console error: ${message.text()}`);
      });
      context.on('weberror', (webError) => {
        const { stack, message } = webError.error();
        browserErrors.push(`page error: ${stack || message}`);
      });
      context.on('request', (request) => {
        const url = new URL(request.url());
        if (!isLocalUrl(url, baseURL)) browserErrors.push(`external request: ${url}`);
      });

      await runTest(browserErrors);

      expect(browserErrors, 'errors and external requests in the browser').toEqual([]);
    },
    { auto: true },
  ],
});

export { expect };
