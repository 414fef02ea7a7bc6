import fc from 'fast-check';
import { expect, test } from 'vitest';
import { readTrips } from '../departures/gtfs-fixture.js';
import { applyUpdates, toEpochSeconds } from './realtime-fixture.js';

const NOW = '2027-01-12T08:00:00Z';
const FOUR_STOPS = 'A 08:00, B 08:10, C 08:20, D 08:30';
const LOOP = 'A 08:00, B 08:10, C 08:20, B 08:30, D 08:40';

/** Returns each stop's departure delay in seconds, or its status when it is not live. */
async function getDelays(calls: string, tripUpdate: object, now = NOW) {
  const timetable = await readTrips({ id: 'T1', calls });
  const { matchedTrips } = await applyUpdates(timetable, now, [{ trip: { tripId: 'T1' }, ...tripUpdate }]);
  const { stopStatuses, departureTimes } = matchedTrips[0].liveTrip;
  return stopStatuses.map((status, position) =>
    status === 'live' ? departureTimes[position] - timetable.departureTimes[position] : status,
  );
}

const delayAt = (stopSequence: number, delay: number) => ({ stopSequence, departure: { delay } });

test('a delay at the second call of a repeated stop leaves the first scheduled', async () => {
  const stopTimeUpdate = [{ ...delayAt(4, 300), stopId: 'B' }];
  expect(await getDelays(LOOP, { stopTimeUpdate })).toEqual(['scheduled', 'scheduled', 'scheduled', 300, 300]);
});

test('a repeated stop named only by stop_id is the call nearest in time', async () => {
  const stopTimeUpdate = [{ stopId: 'B', departure: { delay: 60 } }];
  const delays = await getDelays(LOOP, { stopTimeUpdate }, '2027-01-12T08:27:00Z');
  expect(delays).toEqual(['scheduled', 'scheduled', 'scheduled', 60, 60]);
});

test('a delay propagates until the next update and ends at NO_DATA', async () => {
  const calls = [...'ABCDEFGHIJK'].map((stopId, index) => `${stopId} ${10 + index}:00`).join(', ');
  const stopTimeUpdate = [delayAt(3, 300), delayAt(8, 60), { stopSequence: 10, scheduleRelationship: 'NO_DATA' }];
  expect((await getDelays(calls, { stopTimeUpdate })).join(' ')).toBe(
    'scheduled scheduled 300 300 300 300 300 60 60 scheduled scheduled',
  );
});

test('a delay carries past a SKIPPED stop', async () => {
  const stopTimeUpdate = [delayAt(1, 120), { stopSequence: 2, scheduleRelationship: 'SKIPPED' }];
  expect(await getDelays(FOUR_STOPS, { stopTimeUpdate })).toEqual([120, 'skipped', 120, 120]);
});

test('a delay of 0 is live and on time', async () => {
  expect(await getDelays(FOUR_STOPS, { stopTimeUpdate: [delayAt(3, 0)] })).toEqual(['scheduled', 'scheduled', 0, 0]);
});

test('an event with neither delay nor time is not live', async () => {
  const stopTimeUpdate = [{ stopSequence: 1, departure: {} }];
  expect(await getDelays(FOUR_STOPS, { stopTimeUpdate })).toEqual(Array(4).fill('scheduled'));
});

test('an update with only a time is live at that time', async () => {
  const stopTimeUpdate = [{ stopSequence: 2, arrival: { time: toEpochSeconds('2027-01-12T08:13:20Z') } }];
  expect(await getDelays(FOUR_STOPS, { stopTimeUpdate })).toEqual(['scheduled', 200, 200, 200]);
});

test('time takes precedence over delay', async () => {
  const stopTimeUpdate = [{ stopSequence: 3, departure: { delay: 0, time: toEpochSeconds('2027-01-12T08:21:00Z') } }];
  expect(await getDelays(FOUR_STOPS, { stopTimeUpdate })).toEqual(['scheduled', 'scheduled', 60, 60]);
});

test('a trip-level delay applies until the first stop update', async () => {
  expect(await getDelays(FOUR_STOPS, { delay: 90, stopTimeUpdate: [delayAt(3, 30)] })).toEqual([90, 90, 30, 30]);
});

test('stop_id wins when stop_sequence names another stop', async () => {
  const stopTimeUpdate = [{ ...delayAt(2, 60), stopId: 'C' }];
  expect(await getDelays(FOUR_STOPS, { stopTimeUpdate })).toEqual(['scheduled', 'scheduled', 60, 60]);
});

test('a propagated delay is reduced when it would pass a later prediction', async () => {
  const stopTimeUpdate = [delayAt(1, 900), delayAt(3, 0)];
  expect(await getDelays(FOUR_STOPS, { stopTimeUpdate })).toEqual([900, 600, 0, 0]);
});

test('times never decrease along a trip, whatever the updates say', async () => {
  const timetable = await readTrips({ id: 'T1', calls: LOOP });
  const event = fc.option(fc.record({ delay: fc.integer({ min: -1800, max: 1800 }) }), { nil: undefined });
  const stopUpdate = fc.record({
    stopSequence: fc.integer({ min: 1, max: 5 }),
    scheduleRelationship: fc.constantFrom('SCHEDULED', 'SCHEDULED', 'SKIPPED', 'NO_DATA'),
    arrival: event,
    departure: event,
  });

  const property = fc.asyncProperty(fc.array(stopUpdate), async (stopTimeUpdate) => {
    const { matchedTrips } = await applyUpdates(timetable, NOW, [{ trip: { tripId: 'T1' }, stopTimeUpdate }]);
    const { arrivalTimes, departureTimes } = matchedTrips[0].liveTrip;
    const times = [...arrivalTimes].flatMap((arrivalTime, position) => [arrivalTime, departureTimes[position]]);
    expect(times).toEqual(times.toSorted((a, b) => a - b));
  });
  await fc.assert(property, { seed: 1, numRuns: 200 });
});
