import { captureScreen } from '../support/capture-screen';
import { test } from '../support/fixtures';
import { waitForMap } from '../support/map';
import { BUSINESS_PARK, COLLEGE, enterEndpoints, getTransitOptions, HOSPITAL } from '../support/planner';

test.beforeEach(async ({ app }) => {
  await app.open();
  await app.openTab('Plan');
});

test('public transport', async ({ app, page }) => {
  await captureScreen(page, 'plan-empty');
  await enterEndpoints(page, HOSPITAL, BUSINESS_PARK);
  await captureScreen(page, 'plan');

  await app.pressButton('Leave now');
  await captureScreen(page, 'plan-time');
  await app.pressButton('Close');

  await app.pressButton('Find journeys');
  await getTransitOptions(page).first().waitFor();
  await captureScreen(page, 'results');

  await page.getByRole('radio', { name: 'Map' }).click();
  await waitForMap(page);
  await captureScreen(page, 'results-map');

  await app.pressButton('See directions');
  await waitForMap(page);
  await captureScreen(page, 'route-detail');

  await app.pressButton(/^\d+ stops/);
  await app.pressButton('Show more details');
  await captureScreen(page, 'route-detail-expanded');

  await page.route('**/journeys', (route) => route.fulfill({ json: { options: [] } }));
  await page.clock.fastForward('01:05');
  await page.getByText(/no longer suggest/).waitFor();
  await captureScreen(page, 'route-detail-withdrawn');
});

test('cycle', async ({ app, page }) => {
  await page.getByRole('radio', { name: 'Cycle' }).click();
  await enterEndpoints(page, COLLEGE, HOSPITAL);
  await page.getByRole('radio', { name: 'Quietest' }).click();
  await captureScreen(page, 'plan-cycle');

  await app.pressButton('Find routes');
  await page
    .getByRole('button', { name: /of climb/ })
    .first()
    .waitFor();
  await captureScreen(page, 'cycle-results');

  await page.getByRole('radio', { name: 'Map' }).click();
  await waitForMap(page);
  await captureScreen(page, 'cycle-results-map');

  await app.pressButton('See directions');
  await waitForMap(page);
  await captureScreen(page, 'cycle-route-detail');
});

test('states', async ({ app, page }) => {
  await app.pressButton(/^To, /);
  await page.getByRole('searchbox').fill(COLLEGE);
  await app.pressButton(new RegExp(`^${COLLEGE}`));
  await app.setDevice({ locationPermission: 'denied' });
  await app.pressButton('Find journeys');
  await captureScreen(page, 'plan-location-denied');
  await enterEndpoints(page, HOSPITAL, COLLEGE);

  await page.route('**/journeys', () => undefined);
  await app.pressButton('Find journeys');
  await captureScreen(page, 'results-loading');
  await app.pressButton('Back');

  await page.route('**/journeys', (route) => route.abort());
  await app.pressButton('Find journeys');
  await page.getByRole('button', { name: 'Try again' }).waitFor();
  await captureScreen(page, 'results-failed');

  await page.route('**/journeys', (route) => route.fulfill({ json: { options: [] } }));
  await app.pressButton('Try again');
  await page.getByRole('heading', { name: 'No journeys found' }).waitFor();
  await captureScreen(page, 'results-empty');

  await app.pressButton('Change journey');
  await app.pressButton('Swap start and destination');
  await app.setDevice({ isOffline: true });
  await app.pressButton('Find journeys');
  await captureScreen(page, 'results-offline');
});
