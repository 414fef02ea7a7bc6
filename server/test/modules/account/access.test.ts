import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, test } from 'vitest';
import { apiRoutes } from '../../../src/routes.js';
import { REGISTRATION, signInRegistered, type Traveller } from '../../support/accounts.js';
import { buildBookingRequest, postBooking } from '../../support/bookings.js';
import { buildReportRequest, createImage, submitReport, uploadPhotos } from '../../support/reports.js';
import { setUpTestServer } from '../../support/server.js';

const server = setUpTestServer();
const privateRoutes = apiRoutes.filter((route) => route.access === 'traveller');

test('every route of accounts, bookings and reports is private', () => {
  const personalRoutes = apiRoutes.filter(({ path }) => /^\/(me$|ct\/|reports|auth\/logout)/.test(path));

  expect(privateRoutes).toEqual(personalRoutes);
});

describe.each(privateRoutes)('$method $path', ({ method, path }) => {
  const url = path.replaceAll(/:\w+/g, randomUUID());

  test('refuses a signed-out caller', async () => {
    await server.api[method](url).expect(401);
  });

  test('refuses an API key', async () => {
    await server.api[method](url).auth(server.apiKey, { type: 'bearer' }).expect(401);
  });
});

describe('another account', () => {
  let owner: Traveller;
  let otherTraveller: Traveller;

  beforeEach(async () => {
    owner = await signInRegistered(server);
    otherTraveller = await signInRegistered(server, { ...REGISTRATION, name: 'Tomos Hart' });
  });

  test('reads and writes only its own profile', async () => {
    expect((await owner.get('/me')).body.name).toBe(REGISTRATION.name);
    expect((await otherTraveller.get('/me')).body.name).toBe('Tomos Hart');
  });

  test("deletes itself without touching the owner's booking", async () => {
    const booking = await postBooking(server, owner);

    await otherTraveller.delete('/me').expect(204);

    expect((await owner.get('/ct/bookings')).body).toEqual({ bookings: [booking] });
  });

  test('does not list the booking', async () => {
    await postBooking(server, owner);

    await otherTraveller.get('/ct/bookings').expect({ bookings: [] });
  });

  test('cannot cancel the booking', async () => {
    const { id } = await postBooking(server, owner);

    await otherTraveller.post(`/ct/bookings/${id}/cancel`).expect(404);
  });

  test('cannot read the booking by repeating its id', async () => {
    const { id } = await postBooking(server, owner);

    await otherTraveller.post('/ct/bookings', buildBookingRequest(server, { id })).expect(404);
  });

  test('does not list the report', async () => {
    await submitReport(server, owner);

    await otherTraveller.get('/reports').expect({ reports: [] });
  });

  test('cannot overwrite the report by repeating its id', async () => {
    const request = buildReportRequest(server);
    await owner.post('/reports', request);

    await otherTraveller.post('/reports', { ...request, description: 'Replaced by someone else' }).expect(404);

    expect((await owner.get('/reports')).body.reports).toMatchObject([request]);
  });

  test('cannot add photos to the report', async () => {
    const request = buildReportRequest(server);
    await owner.post('/reports', request);

    await uploadPhotos(otherTraveller, request.id, [await createImage().jpeg().toBuffer()]).expect(404);
  });

  test('cannot read the photo', async () => {
    const { photoUrls } = await submitReport(server, owner);

    await otherTraveller.get(photoUrls[0]).expect(404);
  });

  test('cannot read the photo through a report of its own', async () => {
    const ownerReport = await submitReport(server, owner);
    const otherReport = await submitReport(server, otherTraveller);

    await otherTraveller.get(ownerReport.photoUrls[0].replace(ownerReport.id, otherReport.id)).expect(404);
  });
});
