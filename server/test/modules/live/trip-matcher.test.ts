import { expect, test } from 'vitest';
import type { Timetable } from '../../../src/routing/transit/timetable.js';
import { readFeeds, readTrips } from '../departures/gtfs-fixture.js';
import { applyUpdates, toEpochSeconds } from './realtime-fixture.js';

const NOW = '2027-01-12T08:00:00Z';
const MORNING_TRIP = { id: 'T1', calls: 'A 08:00, B 08:10' };

/** Returns the matched trip and date, or the reason for no match. */
async function matchUpdate(timetable: Timetable, tripUpdate: object, { now = NOW, feed = '' } = {}) {
  const { matchedTrips, unmatchedTrips } = await applyUpdates(timetable, now, [tripUpdate], feed);
  const [match] = matchedTrips;
  return match ? `${timetable.trips[match.tripIndex].id} ${match.serviceDate}` : unmatchedTrips[0].reason;
}

test('without start_date, a trip running after midnight belongs to yesterday', async () => {
  const timetable = await readTrips({ id: 'T1', calls: 'A 24:20, B 24:40' });
  expect(await matchUpdate(timetable, { trip: { tripId: 'T1' } }, { now: '2027-01-12T00:10:00Z' })).toBe(
    'bus:T1 2027-01-11',
  );
});

test("without start_date, a morning cancellation of a late trip is today's", async () => {
  const timetable = await readTrips({ id: 'T1', calls: 'A 23:00, B 23:10' });
  expect(await matchUpdate(timetable, { trip: { tripId: 'T1', scheduleRelationship: 'CANCELED' } })).toBe(
    'bus:T1 2027-01-12',
  );
});

test('a trip is identified by route, direction and start time when trip_id is absent', async () => {
  const timetable = await readTrips(MORNING_TRIP, { id: 'T2', calls: 'A 08:30, B 08:40' });
  const trip = { routeId: '5', directionId: 0, startTime: '08:30:00', startDate: '20270112' };
  expect(await matchUpdate(timetable, { trip })).toBe('bus:T2 2027-01-12');
});

test('start_time selects one run of a frequency-based trip', async () => {
  const frequencies = 'trip_id,start_time,end_time,headway_secs\nT1,08:00:00,09:00:00,1200';
  const timetable = await readFeeds({ bus: [MORNING_TRIP] }, { 'frequencies.txt': frequencies });

  const { matchedTrips } = await applyUpdates(timetable, NOW, [{ trip: { tripId: 'T1', startTime: '08:20:00' } }]);

  expect(matchedTrips.map(({ liveTrip }) => liveTrip.departureTimes[0])).toEqual([8 * 3600 + 1200]);
});

test.each([
  ['2027-01-12T08:00:00Z', 'bus:T1 2027-01-12'],
  ['2027-01-16T08:00:00Z', 'bus:T2 2027-01-16'],
])(
  "at %s an update with a duplicate's trip_id applies to the trip that is listed that day",
  async (now, expectedMatch) => {
    const timetable = await readTrips({ ...MORNING_TRIP, service: 'weekday' }, { ...MORNING_TRIP, id: 'T2' });
    expect(await matchUpdate(timetable, { trip: { tripId: 'T2' } }, { now })).toBe(expectedMatch);
  },
);

test('cancelling a duplicate does not cancel a trip that has live times of its own', async () => {
  const timetable = await readTrips(MORNING_TRIP, { ...MORNING_TRIP, id: 'T2' });
  const updates = [{ trip: { tripId: 'T1' }, delay: 60 }, { trip: { tripId: 'T2', scheduleRelationship: 'CANCELED' } }];
  const { liveUpdates } = await applyUpdates(timetable, NOW, updates);
  expect(liveUpdates.get('2027-01-12')?.get(0)?.isCancelled).toBe(false);
});

test('a trip_id that two feeds share is ambiguous', async () => {
  const timetable = await readFeeds({ bus: [MORNING_TRIP], rail: [{ id: 'T1', calls: 'C 08:00, D 08:10' }] });
  expect(await matchUpdate(timetable, { trip: { tripId: 'T1' } })).toBe('ambiguous_trip');
});

test('naming the feed resolves a shared trip_id', async () => {
  const timetable = await readFeeds({ bus: [MORNING_TRIP], rail: [{ id: 'T1', calls: 'C 08:00, D 08:10' }] });
  expect(await matchUpdate(timetable, { trip: { tripId: 'T1' } }, { feed: 'rail' })).toBe('rail:T1 2027-01-12');
});

test.each([
  ['unknown_trip', { trip: { tripId: 'T9' } }],
  ['added_trip', { trip: { tripId: 'T1', scheduleRelationship: 'ADDED' } }],
  ['not_running', { trip: { tripId: 'T1', startDate: '20280112' } }],
  ['not_running', { trip: { tripId: 'T1', startDate: 'tomorrow' } }],
  ['unknown_stop', { trip: { tripId: 'T1' }, stopTimeUpdate: [{ stopSequence: 7, departure: { delay: 5 } }] }],
  [
    'implausible_time',
    { trip: { tripId: 'T1' }, stopTimeUpdate: [{ stopSequence: 1, departure: { time: toEpochSeconds(NOW) * 1000 } }] },
  ],
])('reports %s for %j', async (expectedReason, tripUpdate) => {
  expect(await matchUpdate(await readTrips(MORNING_TRIP), tripUpdate)).toBe(expectedReason);
});

test('a prediction with a stale timestamp is ignored even in a fresh message', async () => {
  const update = { trip: { tripId: 'T1' }, delay: 60, timestamp: toEpochSeconds(NOW) - 301 };
  const { liveUpdates } = await applyUpdates(await readTrips(MORNING_TRIP), NOW, [update]);
  expect(liveUpdates.size).toBe(0);
});

test('a cancellation holds while fresh messages repeat it', async () => {
  const update = { trip: { tripId: 'T1', scheduleRelationship: 'CANCELED' }, timestamp: toEpochSeconds(NOW) - 3600 };
  const { liveUpdates } = await applyUpdates(await readTrips(MORNING_TRIP), NOW, [update]);
  expect(liveUpdates.get('2027-01-12')?.get(0)?.isCancelled).toBe(true);
});
