import { defineConfig } from '@playwright/test';

import { createBrowserConfig } from '../e2e/support/browserConfig';

const DEFAULT_PORT = 8191;

const VIEWPORTS = {
  small: { width: 320, height: 568 },
  phone: { width: 390, height: 844 },
  tablet: { width: 820, height: 1180 },
};

export default defineConfig(createBrowserConfig(DEFAULT_PORT), {
  testMatch: 'capture.ts',
  fullyParallel: true,
  reporter: 'dot',
  use: { deviceScaleFactor: 2, actionTimeout: 15_000 },
  projects: Object.entries(VIEWPORTS).flatMap(([size, viewport]) =>
    ['light', 'dark'].map((colorScheme) => ({
      name: `${size}-${colorScheme}`,
      use: { viewport, colorScheme },
    })),
  ),
});
