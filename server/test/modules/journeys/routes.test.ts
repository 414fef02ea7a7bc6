import { afterAll, afterEach, beforeAll, describe, expect, test } from 'vitest';
import { journeyResponseSchema } from '../../../src/modules/journeys/schemas.js';
import { startTestServer, type TestServer } from '../../support/server.js';
import { encodeMessage } from '../live/realtime-fixture.js';
import { NOW, POINTS, writeJourneyRegion } from './testbury.js';

let server: TestServer;

beforeAll(async () => {
  server = await startTestServer({ now: NOW, regionDirectory: await writeJourneyRegion() });
});
afterEach(() => server.clock.setTime(NOW));
afterAll(() => server.close());

function postJourney(overrides = {}) {
  return server.api.post('/journeys').send({ mode: 'transit', from: POINTS.home, to: POINTS.work, ...overrides });
}

async function planOptions(overrides = {}) {
  return journeyResponseSchema.parse((await postJourney(overrides).expect(200)).body).options;
}

test('plans six public transport options, leaving now by default', async () => {
  const options = await planOptions();

  expect(options).toHaveLength(6);
  expect(options[0].legs[1].start).toBe('2027-01-12T08:00:00.000Z');
});

test('plans a cycle route', async () => {
  const [option] = await planOptions({ mode: 'cycle' });

  expect(option.legs.map((leg) => leg.mode)).toEqual(['cycle']);
});

describe('request rules', () => {
  const outside = { label: 'Farborough', lat: 52, lon: -1.3 };

  test.each([
    ['a start outside the region', { from: outside }, 'outside_region'],
    ['an end outside the region', { to: outside }, 'outside_region'],
    ['a cycle route that leaves the region', { mode: 'cycle', to: outside }, 'outside_region'],
    ['points 45 m apart', { to: { ...POINTS.home, lon: -1.49734 } }, 'points_too_close'],
    ['a time just over 1 hour ago', { when: '2027-01-12T06:49:59Z' }, 'time_out_of_range'],
    ['a time just over 60 days ahead', { when: '2027-03-13T07:50:01Z' }, 'time_out_of_range'],
    ['an unknown stop', { from: { ...POINTS.market, stopId: 'missing' } }, 'unknown_stop'],
    ['a point with no street or stop near it', { to: POINTS.moor }, 'no_street_nearby'],
    ['a malformed cursor', { cursor: 'next' }, 'invalid_cursor'],
    ['a cursor for a time years away', { cursor: 'later.99999999999.1799740200' }, 'invalid_cursor'],
    ['a time with no offset', { when: '2027-01-12T08:00:00' }, 'validation_failed'],
  ])('refuses %s', async (_, overrides, expectedCode) => {
    const { status, body } = await postJourney(overrides);

    expect({ status, code: body.code }).toEqual({ status: 422, code: expectedCode });
  });

  test.each([
    ['points 55 m apart', { to: { ...POINTS.home, lon: -1.4972 } }],
    ['a time exactly 1 hour ago', { when: '2027-01-12T06:50:00Z' }],
    ['a time exactly 60 days ahead', { when: '2027-03-13T07:50:00Z' }],
    ['a time with an offset', { when: '2027-01-12T10:00:00+02:00' }],
  ])('accepts %s', async (_, overrides) => {
    expect(await planOptions(overrides)).not.toEqual([]);
  });
});

describe('live data', () => {
  function pushUpdate(update: object) {
    const body = encodeMessage(NOW, [{ trip: { tripId: 'T1', startDate: '20270112' }, ...update }]);
    return server.api
      .put('/ingest/trip-updates')
      .auth(server.apiKey, { type: 'bearer' })
      .type('application/x-protobuf')
      .send(body)
      .expect(200);
  }
  const DELAY = { stopTimeUpdate: [{ stopSequence: 1, departure: { delay: 240 } }] };
  const findFirstRide = async () =>
    (await planOptions()).flatMap((option) => option.legs).find((leg) => leg.mode === 'bus');

  test('marks a delayed leg as live, with expected and scheduled times', async () => {
    await pushUpdate(DELAY);

    expect(await findFirstRide()).toMatchObject({
      isLive: true,
      start: '2027-01-12T08:04:00.000Z',
      scheduledStart: '2027-01-12T08:00:00.000Z',
      end: '2027-01-12T08:14:00.000Z',
      scheduledEnd: '2027-01-12T08:10:00.000Z',
      intermediateStops: [{ time: '2027-01-12T08:09:00.000Z' }],
    });
  });

  test('returns to scheduled times once the update has expired', async () => {
    await pushUpdate(DELAY);
    server.clock.advanceMinutes(6);

    expect(await findFirstRide()).toMatchObject({ isLive: false, start: '2027-01-12T08:00:00.000Z' });
  });

  test('does not plan a cancelled trip', async () => {
    await pushUpdate({ trip: { tripId: 'T1', startDate: '20270112', scheduleRelationship: 'CANCELED' } });

    expect(await findFirstRide()).toMatchObject({ start: '2027-01-12T08:10:00.000Z' });
  });
});
