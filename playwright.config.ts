import { defineConfig } from '@playwright/test';

import { CLOCK_OFFSET_MS } from './e2e/support/clock';
import { API_URL, findChromium, PREVIEW_URL } from './e2e/support/environment';

const apiServer = {
  command: 'node --import tsx dev/main.ts --temporary-database',
  cwd: 'server',
  env: { PORT: new URL(API_URL).port, REGION_DIRECTORY: '', CLOCK_OFFSET_MS: String(CLOCK_OFFSET_MS) },
  url: `${API_URL}/health/ready`,
  timeout: 300_000,
  // The server drops its database on SIGTERM.
  gracefulShutdown: { signal: 'SIGTERM', timeout: 15_000 },
} as const;

const previewServer = { command: 'node --import tsx e2e/support/serve-preview.ts', url: PREVIEW_URL, timeout: 600_000 };

export default defineConfig({
  testDir: 'e2e',
  forbidOnly: Boolean(process.env.CI),
  workers: 1,
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    baseURL: PREVIEW_URL,
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    // Not London, so that any use of the device's zone shows as a wrong time.
    timezoneId: 'Europe/Helsinki',
    actionTimeout: 30_000,
    contextOptions: { reducedMotion: 'reduce' },
    launchOptions: { executablePath: findChromium() },
    screenshot: 'only-on-failure',
  },
  projects: [
    { name: 'e2e', testIgnore: 'screenshots/**' },
    {
      name: 'screenshots',
      testDir: 'e2e/screenshots',
      timeout: 600_000,
      use: { deviceScaleFactor: Number(process.env.SCREENSHOT_SCALE ?? 1) },
    },
    { name: 'profile', testMatch: 'profile/*.profile.ts', timeout: 600_000 },
  ],
  // With both addresses set, the tests use servers that are already running.
  webServer: [...(process.env.E2E_API_URL ? [] : [apiServer]), ...(process.env.E2E_PREVIEW_URL ? [] : [previewServer])],
});
