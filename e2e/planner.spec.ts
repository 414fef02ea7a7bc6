import type { Page } from '@playwright/test';

import { expect, test } from './support/fixtures';
import { listRenderedFeatures, waitForMap } from './support/map';
import { BUSINESS_PARK, COLLEGE, enterEndpoints, getTransitOptions, HOSPITAL } from './support/planner';

/** The times of each option, without the countdown, which ticks. */
async function listOptionTimes(page: Page) {
  await getTransitOptions(page).first().waitFor();
  return getTransitOptions(page).evaluateAll((cards) => cards.map((card) => card.ariaLabel?.split(', ', 2).join()));
}

test.beforeEach(async ({ app }) => {
  await app.open();
  await app.openTab('Plan');
});

test('acceptance check 4: the quietest cycle route shows distance, time and climb, and the map draws its line', async ({
  app,
  page,
}) => {
  await page.getByRole('radio', { name: 'Cycle' }).click();
  await enterEndpoints(page, COLLEGE, HOSPITAL);
  await page.getByRole('radio', { name: 'Quietest' }).click();
  await app.pressButton('Find routes');

  const firstRoute = page.getByRole('button', { name: /of climb/ }).first();
  await expect(firstRoute).toContainText('Quietest');
  await expect(firstRoute).toContainText(/Time\d+ minDistance\d+\.\d kmClimb\d+ m/);

  await page.getByRole('radio', { name: 'Map' }).click();
  await expect(page.getByRole('radio', { name: 'Quietest' })).toBeChecked();
  await waitForMap(page);
  const lines = await listRenderedFeatures(page, 'lines');
  expect(lines.filter((line) => !line.isDimmed)).not.toHaveLength(0);
});

test('acceptance check 5: List and Map show the same public transport options', async ({ app, page }) => {
  await enterEndpoints(page, HOSPITAL, BUSINESS_PARK);
  await app.pressButton('Find journeys');
  const listedTimes = await listOptionTimes(page);

  await page.getByRole('radio', { name: 'Map' }).click();
  await waitForMap(page);

  expect(listedTimes.length).toBeGreaterThan(1);
  expect(await listOptionTimes(page)).toEqual(listedTimes);
  expect(await listRenderedFeatures(page, 'lines')).not.toHaveLength(0);
});

test('Later adds options after the ones already listed', async ({ app, page }) => {
  await enterEndpoints(page, HOSPITAL, COLLEGE);
  await app.pressButton('Find journeys');
  const firstPageTimes = await listOptionTimes(page);

  await app.pressButton('Later');

  await expect.poll(() => getTransitOptions(page).count()).toBeGreaterThan(firstPageTimes.length);
  expect((await listOptionTimes(page)).slice(0, firstPageTimes.length)).toEqual(firstPageTimes);
});

test('a point picked on the map becomes the destination, named after what is there', async ({ app, page }) => {
  await app.pressButton(/^To, /);
  await app.pressButton('Choose on the map');
  const heading = page.getByRole('heading', { name: /^(?!Finding this place|Where to\?)/ });
  const placeName = await heading.innerText();

  await app.pressButton('Use this point');

  expect(placeName).not.toBe('Point on the map');
  await expect(page.getByRole('button', { name: `To, ${placeName}` })).toBeVisible();
});
