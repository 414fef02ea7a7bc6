/** Prints what each flow costs, in whichever region the API serves. It asserts nothing about time. */
import type { Page } from '@playwright/test';

import type { Schema } from '@/shared/api/types';
import { computeDistanceM } from '@/shared/geo/coordinate';

import { API_URL } from '../support/environment';
import type { AppDriver } from '../support/fixtures';
import { fetchJson } from '../support/live-data';
import { moveMap, waitForMap } from '../support/map';
import { getTransitOptions } from '../support/planner';
import { findBusiestStop } from '../support/region-data';
import { searchTimetables, waitForTimetableDownload } from '../support/timetables';
import { test } from './profiler';
import { addStressRoute, findLargestBusRoute } from './timetable-sizes';

/** Longer than the search's debounce, so that every keystroke renders results. */
const KEYSTROKE_INTERVAL_MS = 400;
const JOURNEY_DISTANCE_M = 3000;
const DEPARTURE_NAME = /^Bus .* to .*, (live|scheduled)/;
const TRIP_COLUMN_SELECTOR = '[aria-label*=", arrives "]';

/** Opens the app at the busiest bus stop, and waits for its downloads. */
async function openAtBusiestStop(app: AppDriver, page: Page) {
  const stop = await findBusiestStop(page, 'bus');
  await app.open({ position: { lat: stop.lat, lon: stop.lon } });
  await waitForTimetableDownload(page);
  await waitForMap(page);
  return stop;
}

/** The bus stop with the most routes among those that are too far from `origin` to walk to. */
async function findDistantStop(page: Page, origin: Schema<'Stop'>) {
  const { stops } = await fetchJson<Schema<'StopList'>>(page.request, '/stops');
  const [stop] = stops
    .filter((candidate) => candidate.type === 'bus' && computeDistanceM(origin, candidate) > JOURNEY_DISTANCE_M)
    .sort((a, b) => b.routeIds.length - a.routeIds.length);
  if (!stop) throw new Error(`No bus stop is over ${JOURNEY_DISTANCE_M} m from stop ${origin.id}`);
  return stop;
}

async function openGrid(app: AppDriver, page: Page, routeNumber: string) {
  await app.pressButton(new RegExp(`^Bus ${routeNumber},`));
  await page.locator(TRIP_COLUMN_SELECTOR).first().waitFor();
}

/** Scrolls 20 steps to the right and then 20 steps down. */
async function scrollGrid(page: Page) {
  await page.mouse.move(280, 550);
  for (let stepIndex = 0; stepIndex < 40; stepIndex++) {
    await (stepIndex < 20 ? page.mouse.wheel(120, 0) : page.mouse.wheel(0, 120));
    await page.waitForTimeout(50);
  }
}

test('launch', async ({ app, page, measureFlow }) => {
  async function launchApp() {
    await app.open();
    await waitForMap(page);
  }

  await page.route(`${API_URL}/timetables`, (route) => route.abort());
  await measureFlow('First launch to a usable map', launchApp);

  await app.setDevice({ isOffline: true });
  await page.unroute(`${API_URL}/timetables`);
  await measureFlow('First timetable download', async () => {
    await app.setDevice({ isOffline: false });
    await waitForTimetableDownload(page);
  });

  await measureFlow('Later launch to a usable map', launchApp);
});

test('departures', async ({ app, page, measureFlow }) => {
  const stop = await openAtBusiestStop(app, page);
  await moveMap(page, { ...stop, zoom: 16.5 });

  await measureFlow('Open a stop sheet', async () => {
    await page.getByTestId('map').click();
    await page.getByRole('button', { name: DEPARTURE_NAME }).first().waitFor();
  });

  await app.pressButton('Close');
  await measureFlow('Open Nearby', async () => {
    await app.pressButton(/^Nearby/);
    await page.getByRole('button', { name: DEPARTURE_NAME }).first().waitFor();
  });
});

test('journey', async ({ app, page, measureFlow }) => {
  const { name } = await findDistantStop(page, await openAtBusiestStop(app, page));
  await app.pressButton(/^Where to/);

  await measureFlow(`Place search, ${name.length} keystrokes`, () =>
    page.getByRole('searchbox').pressSequentially(name, { delay: KEYSTROKE_INTERVAL_MS }),
  );

  await measureFlow('Journey results', async () => {
    await page.getByRole('button', { name }).first().click();
    await getTransitOptions(page).first().waitFor();
  });

  await getTransitOptions(page).first().click();
  await app.pressButton(/^Start$/);
  await page.getByRole('button', { name: 'End', exact: true }).waitFor();
  await waitForMap(page);
  await measureFlow('Tracking, 10 s of one fix a second', async () => {
    await app.setDevice({ position: 'follow-route' });
    await page.waitForTimeout(10_000);
  });
});

test('timetables', async ({ app, page, measureFlow }) => {
  const timetables = await fetchJson<Schema<'Timetables'>>(page.request, '/timetables');
  await page.route(`${API_URL}/timetables`, (route) => route.fulfill({ json: addStressRoute(timetables) }));
  const { name } = await openAtBusiestStop(app, page);
  const searchField = page.getByRole('searchbox');

  await measureFlow('Open the Timetables tab', async () => {
    await app.openTab('Timetables');
    await searchField.waitFor();
  });
  await measureFlow(`Timetable search, ${name.length} keystrokes`, () =>
    searchField.pressSequentially(name, { delay: KEYSTROKE_INTERVAL_MS }),
  );

  for (const [gridName, routeNumber] of [
    ['the largest timetable', findLargestBusRoute(timetables).number],
    ['a grid of 200 trips and 80 stops', '999'],
  ] as const) {
    await searchTimetables(app, page, routeNumber);
    await measureFlow(`Open ${gridName}`, () => openGrid(app, page, routeNumber));
    await measureFlow(`Scroll ${gridName}`, () => scrollGrid(page));
    await app.pressButton('Back');
  }
});
