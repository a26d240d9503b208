import path from 'node:path';

import type { PlaywrightTestConfig } from '@playwright/test';

import { getChromiumLaunchOptions } from './chromium';

const HOST = '127.0.0.1';
const ROOT_DIRECTORY = path.resolve(__dirname, '../../..');

/** Covers an export with an empty Metro cache on a slow machine. */
const SERVER_TIMEOUT_MS = 10 * 60_000;

/**
 * Returns the Playwright settings that export the dev entry, serve it and open it at phone size.
 * `E2E_PORT` overrides `defaultPort`. Runs on different ports share no output directory.
 */
export function createBrowserConfig(defaultPort: number): PlaywrightTestConfig {
  const port = Number(process.env.E2E_PORT ?? defaultPort);
  const baseURL = `http://${HOST}:${port}`;
  const exportDirectory = `dist/${port}`;

  return {
    outputDir: path.join(ROOT_DIRECTORY, 'test-results', String(port)),
    forbidOnly: Boolean(process.env.CI),
    reporter: 'list',
    timeout: 120_000,
    expect: { timeout: 15_000 },
    use: {
      baseURL,
      viewport: { width: 390, height: 844 },
      locale: 'en-US',
      launchOptions: getChromiumLaunchOptions(),
    },
    webServer: {
      cwd: path.join(ROOT_DIRECTORY, 'dev'),
      command: [
        `npx expo export --platform web --output-dir ${exportDirectory}`,
        `npx sirv ${exportDirectory} --single --quiet --host ${HOST} --port ${port}`,
      ].join(' && '),
      env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_PUBLIC_DEFAULT_SHOP: 'dev' },
      url: baseURL,
      timeout: SERVER_TIMEOUT_MS,
    },
  };
}
