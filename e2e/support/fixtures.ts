import { test as base, expect, type Page } from '@playwright/test';

import { DEVICE_SETTINGS_KEY, type DeviceSettings } from '../../dev/preview/device-settings';
import { prepareCapture } from './capture-screen';
import { API_URL } from './environment';

const LOOPBACK_HOSTS = ['127.0.0.1', 'localhost'];

/** Chromium logs every 4xx, 5xx or aborted request as a console error, and tests cause those on purpose. */
const FAILED_REQUEST_MESSAGE = /^Failed to load resource/;

function createAppDriver(page: Page) {
  return {
    /** Starts the app on a simulated phone, optionally by a deep link such as `stops/<id>`. */
    async open(settings: Partial<DeviceSettings> = {}, deepLinkPath?: string) {
      // Only the first load sets them, so that later changes survive a reload.
      await page.addInitScript(([key, value]) => localStorage.getItem(key) ?? localStorage.setItem(key, value), [
        DEVICE_SETTINGS_KEY,
        JSON.stringify(settings),
      ] as const);
      await page.goto(`/?${new URLSearchParams({ api: API_URL, ...(deepLinkPath && { link: deepLinkPath }) })}`);
      await page.getByRole('tablist', { includeHidden: true }).waitFor({ state: 'attached', timeout: 60_000 });
    },
    setDevice: (changes: Partial<DeviceSettings>) =>
      page.evaluate((value) => window.updateDeviceSettings(value), changes),
    openTab: (name: 'Map' | 'Plan' | 'Timetables' | 'Services' | 'More') => page.getByRole('tab', { name }).click(),
    pressButton: (name: string | RegExp) => page.getByRole('button', { name }).first().click(),
  };
}

export type AppDriver = ReturnType<typeof createAppDriver>;

export const test = base.extend<{ app: AppDriver }>({
  /** Fails the test on any request to an outside host, console error or uncaught exception. */
  page: async ({ page }, use, { project }) => {
    if (project.name === 'screenshots') await prepareCapture(page);
    const violations: string[] = [];
    await page.route(
      (url) => url.protocol.startsWith('http') && !LOOPBACK_HOSTS.includes(url.hostname),
      (route) => {
        violations.push(`Request to an outside host: ${route.request().url()}`);
        return route.abort();
      },
    );
    // When the tests run against Metro, a saved file must not reload the page.
    await page.routeWebSocket(/\/(hot|message)/, () => undefined);
    page.on('pageerror', (error) => violations.push(`Uncaught exception: ${error.stack}`));
    page.on('console', (message) => {
      if (message.type() === 'error' && !FAILED_REQUEST_MESSAGE.test(message.text()))
        violations.push(`Console error: ${message.text()}`);
    });

    await use(page);

    expect(violations).toEqual([]);
  },
  app: ({ page }, use) => use(createAppDriver(page)),
});

export { expect };
