import { computeForecast } from '@/features/tracking/progress/forecast';
import { readRideStatus } from '@/features/tracking/progress/ride-status';
import { formatTime } from '@/shared/time/format-time';
import { MINUTE_MS } from '@/shared/time/london-time';

import {
  BUS_73,
  BUS_8,
  BUS_LEGS,
  createLiveStatus,
  createState,
  createTripStop,
  LATE_TRIP,
  toInstant,
} from './journey-fixture';

/** To the nearest minute. */
function getArrivalTime({ forecast }: { forecast: { arrivalMs: number } }) {
  return formatTime(forecast.arrivalMs + MINUTE_MS / 2);
}

describe('arrival time', () => {
  test('is the planned one for a traveller who is in time for the bus', () => {
    expect(getArrivalTime(createState(BUS_LEGS, [100, 0], '08:44'))).toBe('09:00');
  });

  test('follows a live delay', () => {
    const statuses = { 1: createLiveStatus('08:52', '09:02') };

    expect(getArrivalTime(createState(BUS_LEGS, [100, 0], '08:44', statuses))).toBe('09:04');
  });

  test('follows the position on a late bus with no live data', () => {
    expect(getArrivalTime(createState(BUS_LEGS, [1400, 100], '09:03'))).toBe('09:07');
  });

  test('follows the live time on a bus with live data', () => {
    const statuses = { 1: createLiveStatus('08:48', '09:01') };

    expect(getArrivalTime(createState(BUS_LEGS, [1400, 100], '08:56', statuses))).toBe('09:03');
  });

  test('ignores the live time of the planned bus on an earlier one', () => {
    const statuses = { 1: createLiveStatus('08:48', '08:58') };

    expect(getArrivalTime(createState(BUS_LEGS, [1400, 100], '08:36', statuses))).toBe('08:40');
  });

  test('holds during a ride with no fixes', () => {
    const { route, progress, statuses, nowMs } = createState(BUS_LEGS, [800, 100], '08:50');

    const forecast = computeForecast(route, progress, statuses, nowMs + 5 * MINUTE_MS);

    expect(getArrivalTime({ forecast })).toBe('09:00');
  });

  test('is counted from now on the last walk', () => {
    expect(getArrivalTime(createState(BUS_LEGS, [2000, 175], '10:00'))).toBe('10:01');
  });
});

describe('disruption', () => {
  test('is absent when the plan holds', () => {
    expect(createState([BUS_73, BUS_8], [800, 100], '08:50').forecast.disruption).toBeUndefined();
  });

  test('is a missed connection when the walk ends after the departure', () => {
    expect(createState(BUS_LEGS, [0, 0], '08:46').forecast.disruption?.kind).toBe('missedConnection');
  });

  test('names the second bus when the first is too late for it', () => {
    const { forecast } = createState([BUS_73, BUS_8], [200, 100], '08:48', { 0: createLiveStatus('08:54', '09:04') });

    expect(forecast.disruption).toMatchObject({ kind: 'missedConnection', ride: { index: 1 } });
  });

  test('is absent when the second bus is as late as the first', () => {
    const statuses = { 0: createLiveStatus('08:54', '09:04'), 1: createLiveStatus('09:08', '09:16') };

    expect(createState([BUS_73, BUS_8], [200, 100], '08:48', statuses).forecast.disruption).toBeUndefined();
  });

  test('is absent when the late bus itself continues as the second', () => {
    const legs = [BUS_73, { ...BUS_8, staysAboard: true }];

    expect(createState(legs, [1400, 100], '09:10').forecast.disruption).toBeUndefined();
  });

  test.each([
    ['08:51', undefined],
    ['08:53', 'overdue'],
  ])('at the stop at %s, for the 08:48, is %s', (time, expectedKind) => {
    expect(createState(BUS_LEGS, [200, 100], time).forecast.disruption?.kind).toBe(expectedKind);
  });

  test('is absent for a traveller who is under way although the planned trip is cancelled', () => {
    const statuses = { 1: createLiveStatus('08:48', '08:58', 'cancelled') };

    expect(createState(BUS_LEGS, [800, 100], '08:50', statuses).forecast.disruption).toBeUndefined();
  });

  test('is reported on board when the stop to get off at is skipped', () => {
    const statuses = { 1: createLiveStatus('08:48', '08:58', 'alightingStopSkipped') };

    expect(createState(BUS_LEGS, [800, 100], '08:50', statuses).forecast.disruption?.kind).toBe('alightingStopSkipped');
  });
});

describe('ride status', () => {
  test("is read from the leg's own call when the trip calls at the stop twice", () => {
    const stops = [createTripStop('Market Square', '08:30', '08:31'), ...LATE_TRIP.stops];

    expect(readRideStatus(BUS_73, { ...LATE_TRIP, stops })?.start).toBe(toInstant('08:52'));
  });

  test.each([
    ['Market Square', 'boardingStopSkipped'],
    ['Maindee Square', 'alightingStopSkipped'],
  ])('with %s skipped is %s', (stopName, expectedDisruption) => {
    const stops = LATE_TRIP.stops.map((stop) => ({ ...stop, isSkipped: stop.name === stopName }));

    expect(readRideStatus(BUS_73, { ...LATE_TRIP, stops })?.disruption).toBe(expectedDisruption);
  });

  test('is absent when the trip id now belongs to another trip', () => {
    expect(readRideStatus(BUS_8, LATE_TRIP)).toBeUndefined();
  });
});
