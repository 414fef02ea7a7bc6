import { captureScreen } from '../support/capture-screen';
import { API_URL } from '../support/environment';
import { expect, test } from '../support/fixtures';
import { waitForTimetableDownload } from '../support/timetables';

const DEPARTURE_LABEL = /^(Bus|Train).* to .*, (live|scheduled)/;

test('nearby, a trip and starred stops', async ({ app, page }) => {
  await app.open();
  await app.pressButton(/^Nearby/);
  await expect(page.getByRole('button', { name: DEPARTURE_LABEL }).first()).toBeVisible();
  await captureScreen(page, 'nearby');

  await app.pressButton(/change time/);
  await captureScreen(page, 'nearby-time');
  await app.pressButton('Close');

  await app.pressButton(/^(Bus|Train).* to .*, live/);
  await expect(page.getByRole('listitem').first()).toBeVisible();
  await captureScreen(page, 'trip');
  await app.pressButton('Back');

  await app.pressButton(/^Star /);
  await waitForTimetableDownload(page);
  await page.route(`${API_URL}/departures?*`, (route) => route.abort());
  await app.pressButton('Refresh');
  await captureScreen(page, 'nearby-starred-fallback');

  await app.setDevice({ isOffline: true });
  await captureScreen(page, 'nearby-offline');

  await app.pressButton('Open timetables');
  await captureScreen(page, 'timetables-starred-offline');
});

test('nearby without a usable position', async ({ app, page }) => {
  await app.open({ locationPermission: 'undetermined', position: 'outside' });
  await app.pressButton(/^Nearby/);
  await captureScreen(page, 'nearby-permission');

  await app.pressButton('Use my location');
  await captureScreen(page, 'nearby-outside');
});

test('nearby with no stops in range', async ({ app, page }) => {
  await page.route(`${API_URL}/stops`, async (route) =>
    route.fulfill({ response: await route.fetch(), json: { stops: [], routes: [] } }),
  );
  await app.open();
  await app.pressButton(/^Nearby/);
  await expect(page.getByText('No stops nearby')).toBeVisible();
  await captureScreen(page, 'nearby-empty');
});

test('nearby while loading', async ({ app, page }) => {
  await page.route(/\/(departures|timetables)(\?|$)/, () => undefined);
  await app.open();
  await app.pressButton(/^Nearby/);
  await captureScreen(page, 'nearby-loading');
});
