import { defineConfig } from '@playwright/test';

import { browserPath } from './scripts/browser.mjs';

process.env.CHROME_PATH = browserPath();

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  workers: '50%',
  timeout: 180_000,
  expect: { timeout: 20_000 },
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  use: {
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    timezoneId: 'Asia/Kathmandu',
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
  },
});
