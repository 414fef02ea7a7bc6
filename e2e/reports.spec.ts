import type { Page } from '@playwright/test';

import { createTraveller, fillReport, openSignedIn, type Traveller } from './support/accounts';
import { API_URL } from './support/environment';
import { expect, test } from './support/fixtures';

async function fetchReports(page: Page, { headers }: Traveller) {
  return (await (await page.request.get(`${API_URL}/reports`, { headers })).json()).reports;
}

test('acceptance check 10: a report made offline is pending, then submitted once back online', async ({
  app,
  page,
}) => {
  const traveller = await createTraveller(page);
  await openSignedIn({ app, page }, traveller);
  await expect.poll(() => page.evaluate(() => Object.keys(localStorage).join())).toContain('cache:stops');
  await app.setDevice({ isOffline: true });
  await app.pressButton(/^Report damage/);
  await fillReport(page);

  await app.pressButton('Send report');

  await expect(page.getByRole('button', { name: /^Shelter, Pending/ })).toBeVisible();
  expect(await fetchReports(page, traveller)).toEqual([]);

  await app.setDevice({ isOffline: false });

  await expect(page.getByRole('button', { name: /^Shelter, Submitted/ })).toBeVisible();
  expect(await fetchReports(page, traveller)).toMatchObject([
    { pendingUpload: false, photoUrls: [expect.any(String)] },
  ]);
});

test('a lost response and a restart leave one report, one photo and an empty queue', async ({ app, page }) => {
  const traveller = await createTraveller(page);
  await page.route('**/reports', async (route) => {
    if (route.request().method() !== 'POST') return route.fallback();
    await route.fetch();
    await route.abort();
  });
  await openSignedIn({ app, page }, traveller);
  await app.pressButton(/^Report damage/);
  await fillReport(page);
  await app.pressButton('Send report');
  await expect(page.getByRole('button', { name: 'Try now' })).toBeVisible();
  await page.unroute('**/reports');

  await page.reload();

  await expect
    .poll(() => fetchReports(page, traveller))
    .toMatchObject([{ pendingUpload: false, photoUrls: [expect.any(String)] }]);
  const readQueue = (userId: string) => JSON.parse(localStorage.getItem(`report-queue:${userId}`)!).value;
  await expect.poll(() => page.evaluate(readQueue, traveller.session.userId)).toEqual([]);
});

test("a report's detail shows its photo from the server, resized to 2048 px", async ({ app, page }) => {
  await openSignedIn({ app, page }, await createTraveller(page));
  await app.pressButton(/^Report damage/);
  await fillReport(page);
  await app.pressButton('Send report');

  await app.pressButton(/^Shelter, Submitted/);

  await expect(page.getByRole('img', { name: 'Photo 1 of 1' }).locator('img')).toHaveJSProperty('naturalWidth', 2048);
});
