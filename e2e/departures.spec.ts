import type { APIRequestContext } from '@playwright/test';

import { listScheduledDepartures } from '@/features/departures/timetable/scheduled-departures';
import { findScheduledTrip } from '@/features/departures/timetable/scheduled-trip';
import type { Schema } from '@/shared/api/types';
import { formatTime } from '@/shared/time/format-time';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/shared/time/london-time';

import { API_URL } from './support/environment';
import { expect, test } from './support/fixtures';
import { fetchJson, pushDelay } from './support/live-data';
import { waitForTimetableDownload } from './support/timetables';

const BUS_STATION_ID = '9990WB001A';

async function fetchDepartures(request: APIRequestContext, query: string) {
  return (await fetchJson<Schema<'DepartureList'>>(request, `/departures?${query}`)).departures;
}

/** The live simulator reports no trip this far ahead, and the comparison with the phone's fallback starts later. */
function isUnreported({ scheduled }: Schema<'Departure'>) {
  const waitMs = Date.parse(scheduled) - Date.now();
  return waitMs > 2 * HOUR_MS && waitMs < DAY_MS;
}

/** Finds a bus stop whose sheet has two unreported departures, far enough apart that a delay keeps their order. */
async function findUnreportedDepartures(request: APIRequestContext) {
  const { stops } = await fetchJson<Schema<'StopList'>>(request, '/stops');
  for (const stop of stops.filter(({ type }) => type === 'bus')) {
    const [first, second] = (await fetchDepartures(request, `stopId=${stop.id}`)).filter(isUnreported);
    if (first && second && Date.parse(second.scheduled) - Date.parse(first.scheduled) > 10 * MINUTE_MS)
      return [first, second] as const;
  }
  throw new Error('No bus stop has two of its next five departures between 2 and 24 hours ahead');
}

test('acceptance check 3: the stop sheet marks a live time as live and the other as scheduled', async ({
  app,
  page,
  request,
}) => {
  const [delayed, unreported] = await findUnreportedDepartures(request);
  await pushDelay(request, delayed, 240);

  await app.open({}, `stops/${delayed.stopId}`);

  const expectedTime = formatTime(Date.parse(delayed.scheduled) + 4 * MINUTE_MS);
  const sheet = page.getByRole('dialog');
  await expect(sheet.getByRole('button', { name: `${expectedTime}, live` })).toContainText(
    `Live · ${formatTime(delayed.scheduled)} ${expectedTime}`,
  );
  await expect(
    sheet.getByRole('button', { name: `${formatTime(unreported.scheduled)}, scheduled` }).first(),
  ).toContainText('Scheduled');
});

test('the stop sheet falls back to scheduled times when departures fail', async ({ app, page }) => {
  await page.route(`${API_URL}/departures?*`, (route) => route.abort());

  await app.open({}, `stops/${BUS_STATION_ID}`);

  await expect(page.getByText(/Live times aren't available/)).toBeVisible();
  await expect(page.getByRole('button', { name: /, scheduled$/ })).toHaveCount(5);
});

test('a departure in Nearby opens the stops of its trip', async ({ app, page }) => {
  await app.open();
  await app.pressButton(/^Nearby/);

  await app.pressButton(/^Bus .* to .*, (live|scheduled)/);

  await expect(page.getByRole('listitem', { name: /\d\d:\d\d, (live|scheduled)/ }).nth(1)).toBeVisible();
});

test('a cold start with no network shows a stop never opened before, its trips and the timetables', async ({
  app,
  page,
}) => {
  await app.open({}, `stops/${BUS_STATION_ID}`);
  await waitForTimetableDownload(page);
  await app.setDevice({ isOffline: true });

  await app.open({}, 'stops/9990WB003A');

  await expect(page.getByRole('dialog', { name: 'General Hospital' })).toContainText(
    /You're offline.*Updated \d\d:\d\d/,
  );
  await app.pressButton(/, scheduled$/);
  await expect(page.getByRole('listitem', { name: /^General Hospital/ }).first()).toBeVisible();
  await app.openTab('Timetables');
  await app.pressButton(/^Bus 1,/);
  await expect(page.getByRole('button', { name: /^\d\d:\d\d from .*, next/ })).toBeVisible();
});

test("the phone's fallback equals the server's scheduled departures and trips", async ({ request }) => {
  const timetables = await fetchJson<Schema<'Timetables'>>(request, '/timetables');
  const { stops } = await fetchJson<Schema<'StopList'>>(request, '/stops');

  // Each stop is compared at a different hour of a different day, far enough ahead that no live data applies.
  for (const [index, stop] of stops.entries()) {
    const startMs = Date.now() + (2 + (index % 20)) * DAY_MS + (index % 24) * HOUR_MS;
    const query = new URLSearchParams({ stopId: stop.id, limit: '20', startTime: new Date(startMs).toISOString() });
    const serverDepartures = await fetchDepartures(request, query.toString());
    expect(listScheduledDepartures(timetables, stop, { startMs, limit: 20 })).toEqual(serverDepartures);

    const [departure] = serverDepartures;
    if (!departure) continue;
    const serverTrip = await fetchJson(
      request,
      `/trips/${encodeURIComponent(departure.tripId)}?serviceDate=${departure.serviceDate}`,
    );
    expect(findScheduledTrip(timetables, departure)).toEqual(serverTrip);
  }
});
