import type { Page } from '@playwright/test';

import type { Schema } from '@/shared/api/types';

import { captureScreen } from '../support/capture-screen';
import { getNowMs } from '../support/clock';
import { test } from '../support/fixtures';
import { waitForMap } from '../support/map';
import { moveToPoint, startBusJourney, startCycleJourney } from '../support/tracking';

async function captureTracking(page: Page, name: string) {
  await waitForMap(page);
  await captureScreen(page, `tracking-${name}`);
}

/** Changes every trip that the server returns, which leaves its live data alone for other tests. */
async function changeTrips(page: Page, change: (trip: Schema<'TripDetail'>) => Schema<'TripDetail'>) {
  await page.route('**/trips/*', async (route) => {
    const response = await route.fetch();
    await route.fulfill({ response, json: change(await response.json()) });
  });
}

function delayTrip(trip: Schema<'TripDetail'>): Schema<'TripDetail'> {
  const addDelay = (instant: string) => new Date(Date.parse(instant) + 4 * 60_000).toISOString();
  const stops = trip.stops.map((stop) => ({
    ...stop,
    isLive: true,
    expectedArrival: addDelay(stop.scheduledArrival),
    expectedDeparture: addDelay(stop.scheduledDeparture),
  }));
  return { ...trip, stops };
}

test.beforeEach(({ page }) => page.clock.install({ time: getNowMs() }));

test('by bus', async ({ app, page }) => {
  await changeTrips(page, delayTrip);
  await app.open();
  const { legs } = await startBusJourney(app, page);
  const bus = legs.find(({ mode }) => mode === 'bus');
  const stops = bus?.intermediateStops ?? [];
  await captureTracking(page, 'walking');

  await moveToPoint(app, bus, 0);
  await captureTracking(page, 'waiting');

  await moveToPoint(app, bus, stops.at(-4)?.polylineIndex ?? 0);
  await captureTracking(page, 'riding');

  await app.pressButton('Steps still to come');
  await captureTracking(page, 'steps');
  await app.pressButton('Close');

  await moveToPoint(app, bus, -3);
  await captureTracking(page, 'alighting');

  await moveToPoint(app, legs.at(-1), -1);
  await captureTracking(page, 'arrived');
});

test('cancelled', async ({ app, page }) => {
  await changeTrips(page, (trip) => ({ ...trip, isCancelled: true }));
  await app.open();
  const { legs } = await startBusJourney(app, page);
  await moveToPoint(app, legs[0], -1);
  await captureTracking(page, 'cancelled');
});

test('missed', async ({ app, page }) => {
  await app.open();
  const { departAt } = await startBusJourney(app, page);
  await page.clock.setSystemTime(Date.parse(departAt) + 15 * 60_000);
  await page.getByText(/likely to miss/).waitFor();
  await captureTracking(page, 'missed');
});

test('by bike', async ({ app, page }) => {
  await app.open({ position: 'no-fix' });
  const [leg] = (await startCycleJourney(app, page)).legs;
  await captureTracking(page, 'no-fix');

  await moveToPoint(app, leg, (leg?.steps[3]?.polylineIndex ?? 1) - 1);
  await app.pressButton('Zoom out');
  await captureTracking(page, 'cycling-paused');
  await app.pressButton('Re-centre');

  await app.setDevice({ position: 'leave-route' });
  await page.clock.fastForward(35_000);
  await captureTracking(page, 'off-route');

  await app.setDevice({ isOffline: true, accuracyM: 500 });
  await captureTracking(page, 'off-route-offline');

  await app.setDevice({ isOffline: false, position: 'inside', accuracyM: 10 });
  await page.reload();
  await captureTracking(page, 'resume');
});

test('without location', async ({ app, page }) => {
  await app.open({ locationPermission: 'denied' });
  await startCycleJourney(app, page);
  await captureScreen(page, 'tracking-denied');

  await app.pressButton('Not now');
  await app.setDevice({ locationPermission: 'granted', position: 'services-off' });
  await app.pressButton(/^Start$/);
  await captureScreen(page, 'tracking-location-off');
});
