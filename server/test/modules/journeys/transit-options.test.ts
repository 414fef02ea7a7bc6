import { beforeAll, describe, expect, test } from 'vitest';
import { journeyRequestSchema, type JourneyResponse } from '../../../src/modules/journeys/schemas.js';
import { planTransitOptions } from '../../../src/modules/journeys/transit-options.js';
import { buildRegion } from '../../../src/region/build-region.js';
import type { Region } from '../../../src/region/region.js';
import { NO_LIVE_UPDATES } from '../../../src/routing/transit/live-updates.js';
import { NOW, POINTS, writeJourneyRegion } from './testbury.js';

let region: Region;

beforeAll(async () => {
  region = await buildRegion(await writeJourneyRegion());
});

function planResponse(overrides = {}, now = NOW) {
  const request = journeyRequestSchema.parse({ mode: 'transit', from: POINTS.home, to: POINTS.work, ...overrides });
  const times = { whenMs: Date.parse(request.when ?? now), nowMs: Date.parse(now) };
  return planTransitOptions({ region, liveUpdates: NO_LIVE_UPDATES, request, ...times });
}

function planFirstRide(overrides = {}) {
  return planResponse(overrides).options.find((option) => option.id !== 'walk')!;
}

function listBusTimes({ options }: JourneyResponse) {
  return options.flatMap(({ legs }) => legs.find((leg) => leg.mode === 'bus')?.start.slice(11, 16) ?? []);
}

describe('an option', () => {
  test('sums up its legs, with a duration that agrees with the rounded times', () => {
    expect(planFirstRide()).toMatchObject({
      departAt: '2027-01-12T07:58:09.000Z',
      arriveAt: '2027-01-12T08:11:31.000Z',
      durationMin: 14,
      changes: 0,
      walkM: 262,
    });
  });

  test('gives instructions from door to door', () => {
    expect(planFirstRide().legs.map((leg) => leg.instructions)).toEqual([
      ['Head west on Station Road', 'Arrive at Market (towards Hospital)'],
      ['Take bus 5 to Hospital from Market (towards Hospital)', 'Get off at Hospital'],
      ['Head south on High Street', 'Arrive at Work'],
    ]);
  });

  test('identifies the trip, route and stops of a ride', () => {
    expect(planFirstRide().legs[1]).toMatchObject({
      routeNumber: '5',
      routeId: 'bus:R5',
      routeColor: '#2F6B45',
      tripId: 'bus:T1',
      serviceDate: '2027-01-12',
      fromStopId: 'A',
      toStopId: 'C',
      isLive: false,
    });
  });

  test("locates an intermediate stop on the ride's polyline", () => {
    const { polyline, intermediateStops = [] } = planFirstRide().legs[1];

    expect(intermediateStops.map((stop) => [stop.name, polyline[stop.polylineIndex][0].toFixed(4)])).toEqual([
      ['Library', '52.0100'],
    ]);
  });

  test('has no walk when it starts and ends at stops', () => {
    expect(planFirstRide({ from: POINTS.market, to: POINTS.hospital }).legs.map((leg) => leg.mode)).toEqual(['bus']);
  });
});

describe('walking', () => {
  test('is the only option when it is shorter than the walks to and from the bus', () => {
    const { options } = planResponse({ to: { label: 'Shop', lat: 52, lon: -1.4958 } });

    expect(options.map(({ walkM, legs }) => [walkM, legs.map((leg) => leg.mode)])).toEqual([[151, ['walk']]]);
  });

  test('is not offered when a direct bus leaves later and arrives earlier', () => {
    const { options } = planResponse({ when: '2027-01-12T07:50:00Z' });

    expect(options.map((option) => option.id)).not.toContain('walk');
  });

  test("comes before tomorrow's buses when nothing more runs today", () => {
    const { options } = planResponse({ when: '2027-01-12T20:00:00Z' });

    expect(options.slice(0, 2).map((option) => option.departAt.slice(0, 16))).toEqual([
      '2027-01-12T20:00',
      '2027-01-13T07:58',
    ]);
  });

  test('ends at the requested time with arrive-by', () => {
    const { options } = planResponse({ to: POINTS.terrace, when: '2027-01-12T09:00:00Z', whenType: 'arrive' });

    expect(options.map((option) => option.arriveAt)).toEqual(['2027-01-12T09:00:00.000Z']);
  });

  test('follows the streets to a bridge rather than crossing the river to the nearest stop', () => {
    const [walk] = planFirstRide({ from: POINTS.westBank, to: POINTS.market }).legs;

    expect(walk).toMatchObject({ toStopId: 'C', distanceM: expect.closeTo(1200, -2), isStraightLine: false });
  });

  test('goes beyond 1 km to a stop when there are few nearer', () => {
    expect(planFirstRide({ from: POINTS.farm }).legs[0]).toMatchObject({
      toStopId: 'A',
      distanceM: expect.closeTo(2060, -2),
    });
  });

  test('takes longer at a slow pace', () => {
    expect(planFirstRide({ walkingPace: 'slow' }).departAt).toBe('2027-01-12T07:57:20.000Z');
  });
});

describe('step-free', () => {
  test.each([
    [false, true],
    [true, false],
  ])('set to %s, the walk uses the steps: %s', (stepFree, expectedToUseSteps) => {
    const [walk] = planFirstRide({ from: POINTS.terrace, stepFree }).legs;

    expect(walk.instructions.join().includes('steps')).toBe(expectedToUseSteps);
  });

  test.each([true, false])('set to %s, a bus with no accessibility data is offered and marked likewise', (stepFree) => {
    expect(planFirstRide({ stepFree }).legs[1].isAccessibilityUnconfirmed).toBe(stepFree);
  });
});

describe('where the extract has no streets', () => {
  test('a stop can still be reached', () => {
    const option = planFirstRide({ from: POINTS.market, to: POINTS.village });

    expect([option.changes, option.legs.map((leg) => leg.routeNumber)]).toEqual([1, ['5', '9']]);
  });

  test('the walk from a stop is marked as a straight line', () => {
    const { legs } = planFirstRide({ to: { label: 'Cottage', lat: 52.041, lon: -1.53 } });

    expect(legs.at(-1)).toMatchObject({
      mode: 'walk',
      isStraightLine: true,
      instructions: ['Walk to Cottage', 'Arrive at Cottage'],
    });
  });
});

describe('paging', () => {
  const stops = { from: POINTS.market, to: POINTS.hospital };

  test('the later cursor continues after the last option, although "now" has moved on', () => {
    const firstPage = planResponse(stops, '2027-01-12T08:00:00Z');

    const laterPage = planResponse({ ...stops, cursor: firstPage.laterCursor }, '2027-01-12T08:15:00Z');

    expect([listBusTimes(firstPage).at(-1), listBusTimes(laterPage)[0]]).toEqual(['08:50', '09:00']);
  });

  test('the earlier cursor leads up to the first option', () => {
    const request = { ...stops, when: '2027-01-12T08:30:00Z' };

    const earlierPage = planResponse({ ...request, cursor: planResponse(request).earlierCursor });

    expect(listBusTimes(earlierPage)).toEqual(['08:00', '08:10', '08:20']);
  });

  test("an earlier page does not reach back to yesterday's buses", () => {
    expect(planResponse({ ...stops, cursor: planResponse(stops).earlierCursor })).toEqual({ options: [] });
  });

  test('arrive-by leaves out the buses that have already gone', () => {
    const response = planResponse(
      { ...stops, when: '2027-01-12T09:00:00Z', whenType: 'arrive' },
      '2027-01-12T08:25:00Z',
    );

    expect(listBusTimes(response)).toEqual(['08:30', '08:40', '08:50']);
  });
});
