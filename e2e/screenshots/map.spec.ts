import { captureScreen } from '../support/capture-screen';
import { expect, test } from '../support/fixtures';
import { moveMap, pressPin, waitForMap } from '../support/map';
import { fetchCarClub, findBusiestStop } from '../support/region-data';

test('map', async ({ app, page }) => {
  const stop = await findBusiestStop(page, 'bus');
  await app.open();
  await waitForMap(page);
  await captureScreen(page, 'map');

  for (const [name, zoom] of Object.entries({ region: 11.6, district: 13.6, street: 17 })) {
    await moveMap(page, { ...stop, zoom });
    await captureScreen(page, `map-${name}`);
  }

  await app.pressButton('List what is on the map');
  await captureScreen(page, 'map-list');
});

test('map states', async ({ app, page }) => {
  await page.route('**/stops', (route) => route.abort());
  await app.open({ position: 'outside' });
  await expect(page.getByText("We couldn't load the stops")).toBeVisible();
  await captureScreen(page, 'map-failed');

  await page.unroute('**/stops');
  await app.pressButton('Try again');
  await app.pressButton('Locate me');
  await captureScreen(page, 'map-outside');

  await app.setDevice({ isOffline: true });
  await expect(page.getByText("You're outside the covered area")).toBeHidden();
  await captureScreen(page, 'map-offline');
});

for (const type of ['bus', 'station', 'parkride'] as const) {
  test(`${type} sheet`, async ({ app, page }) => {
    const stop = await findBusiestStop(page, type);
    await app.open({}, `stops/${stop.id}`);
    await page.getByRole('dialog', { name: stop.name }).waitFor();
    await waitForMap(page);
    await captureScreen(page, `map-sheet-${type}`);
  });
}

test('car sheet', async ({ app, page }) => {
  const [vehicle] = (await fetchCarClub(page)).vehicles;
  if (!vehicle) throw new Error('The region has no car club vehicle');
  await app.open();
  await pressPin(page, vehicle);
  await page.getByRole('dialog', { name: vehicle.model }).waitFor();
  await captureScreen(page, 'map-sheet-car');
});
