import { expect, test } from './support/fixtures';
import { moveToPoint, startBusJourney, startCycleJourney } from './support/tracking';

test.beforeEach(async ({ app, page }) => {
  await page.clock.install();
  await app.open();
});

test('acceptance check 6: 100 m off the route for 35 s shows the off-route warning', async ({ app, page }) => {
  const warning = page.getByRole('alert', { name: /^You're off the route, 100 metres away/ });
  await startCycleJourney(app, page);
  await expect(page.getByText(/^Head /).filter({ visible: true })).toBeVisible();

  await app.setDevice({ position: 'leave-route' });
  await page.clock.fastForward(10_000);
  await expect(warning).toBeHidden();
  await page.clock.fastForward(25_000);

  await expect(warning).toBeVisible();
});

test('planning again from off the route lists new routes from the current location', async ({ app, page }) => {
  await startCycleJourney(app, page);
  await page.getByRole('progressbar', { name: 'Journey progress' }).waitFor();
  await app.setDevice({ position: 'leave-route' });
  await page.clock.fastForward(35_000);

  await app.pressButton('Plan again from here');

  await expect(page.getByText('From current location · by bike')).toBeVisible();
  await expect(page.getByRole('button', { name: /of climb/ }).first()).toBeVisible();
});

test("the preview's follow-route control moves the traveller past the first instruction", async ({ app, page }) => {
  const { legs } = await startCycleJourney(app, page);

  await app.setDevice({ position: 'follow-route' });

  await expect(page.getByRole('group', { name: new RegExp(`^${legs[0]?.steps[1]?.instruction}`) })).toBeVisible();
});

test('a bus journey is tracked from the stop to arrival with no network', async ({ app, page }) => {
  const { legs } = await startBusJourney(app, page);
  const bus = legs.find(({ mode }) => mode === 'bus');
  await app.setDevice({ isOffline: true });

  await moveToPoint(app, bus, 0);
  await expect(page.getByText(/^Wait at /)).toBeVisible();
  await moveToPoint(app, bus, bus?.intermediateStops?.at(-1)?.polylineIndex ?? 0);
  await expect(page.getByText(/^2 stops to go/)).toBeVisible();
  await moveToPoint(app, legs.at(-1), -1);
  await expect(page.getByRole('heading', { name: "You've arrived" })).toBeVisible();
});

test('a journey can be resumed after the app restarts', async ({ app, page }) => {
  const { legs } = await startBusJourney(app, page);
  const bus = legs.find(({ mode }) => mode === 'bus');
  await moveToPoint(app, bus, bus?.intermediateStops?.[1]?.polylineIndex ?? 0);
  await expect(page.getByText(/stops to go/)).toBeVisible();
  await app.setDevice({ position: 'no-fix' });

  await page.reload();
  await app.pressButton(/^Resume journey to /);

  await expect(page.getByText(/stops to go/)).toBeVisible();
});
