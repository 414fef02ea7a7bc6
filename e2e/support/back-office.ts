import type { Page } from '@playwright/test';

import { readLatestCode } from './accounts';
import { API_URL } from './environment';

/** The development server's officer. */
export const OFFICER_EMAIL = 'officer@council.example';

export async function signInToBackOffice(page: Page) {
  await page.goto(`${API_URL}/admin`);
  await page.getByLabel('E-mail address').fill(OFFICER_EMAIL);
  await page.getByRole('button', { name: 'Send me a code' }).click();
  await page.getByLabel('Six-digit code').waitFor();
  await page.getByLabel('Six-digit code').fill(await readLatestCode(page, OFFICER_EMAIL));
  await page.getByRole('button', { name: 'Sign in' }).click();
  await page.getByRole('button', { name: 'Sign out' }).waitFor();
}
