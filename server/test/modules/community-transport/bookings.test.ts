import { describe, expect, test } from 'vitest';
import { signIn, signInRegistered } from '../../support/accounts.js';
import { buildBookingRequest, postBooking } from '../../support/bookings.js';
import { setUpTestServer } from '../../support/server.js';

const server = setUpTestServer();

async function requestBooking(overrides: object) {
  const traveller = await signInRegistered(server);
  return traveller.post('/ct/bookings', buildBookingRequest(server, overrides));
}

test('a new booking is listed as requested', async () => {
  const traveller = await signInRegistered(server);
  const request = buildBookingRequest(server);

  await traveller.post('/ct/bookings', request).expect(201);

  expect((await traveller.get('/ct/bookings')).body.bookings).toMatchObject([{ ...request, status: 'requested' }]);
});

test('a booking needs a registration', async () => {
  const { body } = await (await signIn(server)).post('/ct/bookings', buildBookingRequest(server));

  expect(body).toMatchObject({ status: 422, code: 'not_registered' });
});

test('the return time is optional', async () => {
  expect((await requestBooking({ returnTime: undefined })).status).toBe(201);
});

test('a request cannot choose its status', async () => {
  expect((await requestBooking({ status: 'confirmed' })).body.status).toBe('requested');
});

describe('the date limits count Europe/London days', () => {
  test.each([
    { now: '2027-01-12T00:00:00Z', date: '2027-01-12', expectedCode: 'date_too_soon' },
    { now: '2027-01-12T23:59:59Z', date: '2027-01-13', expectedCode: undefined },
    { now: '2027-01-12T00:00:00Z', date: '2027-02-09', expectedCode: undefined },
    { now: '2027-01-12T23:59:59Z', date: '2027-02-10', expectedCode: 'date_too_far' },
    { now: '2027-07-01T22:59:59Z', date: '2027-07-02', expectedCode: undefined },
    { now: '2027-07-01T23:00:00Z', date: '2027-07-02', expectedCode: 'date_too_soon' },
    { now: '2027-07-01T22:59:59Z', date: '2027-07-30', expectedCode: 'date_too_far' },
    { now: '2027-07-01T23:00:00Z', date: '2027-07-30', expectedCode: undefined },
    { now: '2027-03-28T12:00:00Z', date: '2027-03-29', expectedCode: undefined },
    { now: '2027-10-15T12:00:00Z', date: '2027-11-12', expectedCode: undefined },
  ])('at $now, $date gives the error $expectedCode', async ({ now, date, expectedCode }) => {
    server.clock.setTime(now);

    const { status, body } = await requestBooking({ date });

    expect([status, body.code]).toEqual([expectedCode ? 422 : 201, expectedCode]);
  });
});

test.each([
  { field: 'returnTime', value: '07:50' },
  { field: 'outboundTime', value: '24:00' },
  { field: 'date', value: '2027-02-30' },
  { field: 'passengers', value: 0 },
  { field: 'passengers', value: 5 },
  { field: 'pickup', value: { label: 'Paris', lat: 48.86, lon: 2.35 } },
  { field: 'dropoff', value: { label: 'Paris', lat: 48.86, lon: 2.35 } },
])('$field $value is refused, naming the field', async ({ field, value }) => {
  expect((await requestBooking({ [field]: value })).body).toMatchObject({ status: 422, errors: [{ field }] });
});

test('a trip to its own pick-up point is refused', async () => {
  const { body } = await requestBooking({ dropoff: buildBookingRequest(server).pickup });

  expect(body.code).toBe('places_too_close');
});

test('concurrent copies of a request make one booking', async () => {
  const traveller = await signInRegistered(server);
  const request = buildBookingRequest(server);

  await Promise.all(Array.from({ length: 5 }, () => traveller.post('/ct/bookings', request).expect(201)));

  expect((await traveller.get('/ct/bookings')).body.bookings).toHaveLength(1);
});

test('a retry on the day of the trip still returns the booking', async () => {
  const traveller = await signInRegistered(server);
  const request = buildBookingRequest(server, { date: '2027-01-13' });
  await traveller.post('/ct/bookings', request);
  server.clock.setTime('2027-01-13T00:00:01Z');

  await traveller.post('/ct/bookings', request).expect(201);
});

test('an id that is reused for different details is a conflict', async () => {
  const traveller = await signInRegistered(server);
  const { id } = await postBooking(server, traveller);

  await traveller.post('/ct/bookings', buildBookingRequest(server, { id, passengers: 2 })).expect(409);
});
