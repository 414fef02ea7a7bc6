import { captureScreen } from '../support/capture-screen';
import { test } from '../support/fixtures';
import { waitForMap } from '../support/map';
import { BUSINESS_PARK, COLLEGE, searchForPlace } from '../support/planner';

test('saved places and search', async ({ app, page }) => {
  await app.open();
  await app.openTab('More');
  await app.pressButton(/^Saved places/);
  await captureScreen(page, 'saved-places-empty');

  await app.pressButton(/^Add home/);
  await searchForPlace(page, 'Station Road');
  await app.pressButton(/^Add work/);
  await searchForPlace(page, BUSINESS_PARK);
  await app.pressButton('Add a favourite');
  await searchForPlace(page, COLLEGE);
  await captureScreen(page, 'saved-places');

  await app.pressButton('Edit Home');
  await captureScreen(page, 'saved-place-actions');
  await app.pressButton('Rename');
  await captureScreen(page, 'saved-place-rename');

  await app.openTab('Plan');
  await app.pressButton(/^To, /);
  await captureScreen(page, 'search');

  await page.getByRole('searchbox').fill('sta');
  await page.getByRole('button', { name: /away$/ }).first().waitFor();
  await captureScreen(page, 'search-results');

  await page.getByRole('searchbox').fill('zzzzqq');
  await page.getByRole('heading', { name: 'No places found' }).waitFor();
  await captureScreen(page, 'search-empty');

  await app.setDevice({ isOffline: true });
  await page.getByRole('searchbox').fill('library');
  await page.getByRole('heading', { name: "You're offline" }).waitFor();
  await captureScreen(page, 'search-offline');

  await app.setDevice({ isOffline: false });
  await app.pressButton('Clear search');
  await app.pressButton('Choose on the map');
  await waitForMap(page);
  await captureScreen(page, 'point-picker');
});
