import path from 'node:path';

import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';

import { signInToBackOffice } from '../support/back-office';
import { API_URL } from '../support/environment';
import { expect, test } from '../support/fixtures';

const OUTPUT_DIRECTORY = process.env.SCREENSHOT_DIRECTORY ?? 'screenshots';
const VARIANTS = [
  { name: 'light', colorScheme: 'light', width: 1200 },
  { name: 'dark', colorScheme: 'dark', width: 1200 },
  { name: 'narrow', colorScheme: 'light', width: 320 },
] as const;

async function captureWebPage(page: Page, name: string) {
  for (const variant of VARIANTS) {
    await page.emulateMedia({ colorScheme: variant.colorScheme });
    await page.setViewportSize({ width: variant.width, height: 700 });
    await page.screenshot({
      path: path.join(OUTPUT_DIRECTORY, `web-${name}.${variant.name}.png`),
      fullPage: true,
      caret: 'initial',
    });
    const { violations } = await new AxeBuilder({ page }).options({ preload: false }).setLegacyMode().analyze();
    expect
      .soft(
        violations.map(({ id, nodes }) => `${id}: ${nodes[0]?.html}`),
        `${name}.${variant.name}`,
      )
      .toEqual([]);
  }
}

test('public pages', async ({ page }) => {
  for (const pagePath of ['privacy', 'accessibility', 'delete-account', 'admin/sign-in']) {
    await page.goto(`${API_URL}/${pagePath}`);
    await captureWebPage(page, path.basename(pagePath));
  }
  await page.getByLabel('E-mail address').fill('nobody@example.com');
  await page.getByRole('button', { name: 'Send me a code' }).click();
  await page.getByLabel('Six-digit code').fill('000000');
  await page.getByRole('button', { name: 'Sign in' }).click();
  await page.getByRole('alert').waitFor();
  await captureWebPage(page, 'sign-in-refused');
});

test('back office', async ({ page }) => {
  async function followLink(name: string | RegExp, screenshotName: string) {
    await page.getByRole('link', { name }).first().click();
    await page.waitForLoadState();
    await captureWebPage(page, screenshotName);
  }

  await signInToBackOffice(page);
  await captureWebPage(page, 'overview');

  await followLink('Reports', 'reports');
  await page.getByRole('cell').getByRole('link').first().click();
  await page.waitForLoadState();
  await captureWebPage(page, 'report');

  await followLink('Bookings', 'bookings');
  await followLink(/day \d+ \w+ \d{4}$/, 'bookings-unanswered');

  await followLink('Feed', 'posts');
  await followLink(/^Edit/, 'post');

  for (const [name, pagePath] of Object.entries({ 'reports-empty': 'reports?page=99', 'not-found': 'missing' })) {
    await page.goto(`${API_URL}/admin/${pagePath}`);
    await captureWebPage(page, name);
  }
});
