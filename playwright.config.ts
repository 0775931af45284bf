import {defineConfig} from '@playwright/test';
import which from 'which';

import {APP_URL} from './e2e/support/stack';

export default defineConfig({
  testDir: 'e2e',
  outputDir: 'build/test-results',
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  // Maps are drawn without a GPU, which is slow and takes every core.
  workers: 1,
  timeout: 300_000,
  expect: {timeout: 30_000},
  use: {
    viewport: {width: 390, height: 844},
    locale: 'en-GB',
    timezoneId: 'Europe/Helsinki',
    permissions: ['clipboard-read', 'clipboard-write'],
    contextOptions: {reducedMotion: 'reduce'},
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: process.env.CHROMIUM_PATH ?? which.sync('chromium'),
      args: ['--enable-unsafe-swiftshader'],
    },
  },
  projects: [
    {name: 'e2e', testMatch: '*.spec.ts'},
    {name: 'screenshots', testMatch: '*.screenshots.ts'},
    {
      name: 'screenshots-small',
      testMatch: '*.screenshots.ts',
      use: {viewport: {width: 320, height: 568}},
    },
  ],
  webServer: {
    command: 'node --import tsx e2e/support/serveStack.ts',
    url: APP_URL,
    timeout: 600_000,
    reuseExistingServer: !process.env.CI,
    gracefulShutdown: {signal: 'SIGTERM', timeout: 20_000},
  },
});
