import { defineConfig } from '@playwright/test';

import { createBrowserConfig } from './test/e2e/support/browserConfig';

const DEFAULT_PORT = 8190;

export default defineConfig(createBrowserConfig(DEFAULT_PORT), {
  testDir: 'test/e2e',
  testMatch: '*.spec.ts',
  use: { screenshot: 'only-on-failure' },
});
