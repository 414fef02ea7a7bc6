import type { Page } from '@playwright/test';

import { expect, test } from './support/fixtures';
import { getMapViewport, listRenderedFeatures, moveMap, pressPin, waitForMap } from './support/map';
import { findBusiestStop } from './support/region-data';

async function listDrawnPinKinds(page: Page) {
  return [...new Set((await listRenderedFeatures(page, 'pins')).map(({ kind }) => kind))].sort();
}

test('acceptance check 1: outside the area, locate shows the toast and the map stays on the region', async ({
  app,
  page,
}) => {
  await app.open({ position: 'outside', locationPermission: 'granted' });
  await waitForMap(page);
  const expectedViewport = await getMapViewport(page);

  await app.pressButton('Locate me');

  await expect(page.getByText("You're outside the covered area")).toBeVisible();
  await waitForMap(page);
  expect(await getMapViewport(page)).toEqual(expectedViewport);
  expect(await listRenderedFeatures(page, 'position')).toEqual([]);
});

test('acceptance check 2: turning off the bus stop layer leaves station and Park & Ride pins', async ({
  app,
  page,
}) => {
  const station = await findBusiestStop(page, 'station');
  const parkRide = await findBusiestStop(page, 'parkride');
  await app.open({ locationPermission: 'denied' });
  await moveMap(page, { lat: (station.lat + parkRide.lat) / 2, lon: (station.lon + parkRide.lon) / 2, zoom: 11.6 });
  await expect.poll(() => listDrawnPinKinds(page)).toEqual(['bus', 'car', 'parkride', 'station']);

  await page.getByRole('checkbox', { name: 'Bus stops' }).click();

  await expect.poll(() => listDrawnPinKinds(page)).toEqual(['car', 'parkride', 'station']);
});

test('locate centres on a traveller inside the region and draws the position', async ({ app, page }) => {
  const { lat, lon } = await findBusiestStop(page, 'parkride');
  await app.open({ position: { lat, lon }, locationPermission: 'undetermined' });

  await app.pressButton('Locate me');

  await expect.poll(async () => (await getMapViewport(page)).lon).toBeCloseTo(lon, 5);
  await expect.poll(() => listRenderedFeatures(page, 'position')).not.toEqual([]);
});

test('pressing a pin opens its sheet', async ({ app, page }) => {
  const station = await findBusiestStop(page, 'station');
  await app.open({ locationPermission: 'denied' });
  await expect.poll(() => listDrawnPinKinds(page)).toContain('bus');

  await pressPin(page, station);

  await expect(page.getByRole('dialog', { name: station.name })).toBeVisible();
});

test("a deep link opens a stop's sheet", async ({ app, page }) => {
  const stop = await findBusiestStop(page, 'bus');

  await app.open({}, `stops/${stop.id}`);

  await expect(page.getByRole('dialog', { name: stop.name })).toBeVisible();
});
