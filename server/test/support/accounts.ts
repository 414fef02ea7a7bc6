import { randomUUID } from 'node:crypto';
import { DateTime } from 'luxon';
import sharp from 'sharp';
import { afterAll, beforeAll, beforeEach } from 'vitest';
import { LOCAL_TIME_ZONE } from '../../src/clock.js';
import { createSession } from '../../src/modules/auth/sessions.js';
import { upsertUser } from '../../src/modules/auth/users.js';
import { writeRegionDirectory } from './region-directory.js';
import { startTestServer, type TestServer } from './server.js';

export const START_TIME = '2027-01-12T08:00:00Z';

export const REGISTRATION = {
  name: 'Rhiannon Okafor',
  phone: '07400 123456',
  homeAddress: '27 Larkspur Terrace',
  workAddress: 'Unit 9, Foundry Wharf',
  mobilityNeeds: 'Travels with a guide dog',
};

/** Registers hooks that run one server, with a small region, for the file. Each test starts at START_TIME. */
export function setUpAccountServer(environment?: Record<string, string>): TestServer {
  const server = {} as TestServer;
  beforeAll(async () => {
    Object.assign(server, await startTestServer({ regionDirectory: await writeRegionDirectory(), environment }));
  });
  beforeEach(() => server.clock.setTime(START_TIME));
  afterAll(() => server.close());
  return server;
}

export function createEmail() {
  return `${randomUUID()}@example.com`;
}

export function listMail(server: TestServer, email: string) {
  return server.mailCatcher.messages.filter((message) => message.to === email);
}

export function readLatestCode(server: TestServer, email: string) {
  return /\d{6}/.exec(listMail(server, email).at(-1)!.text)![0];
}

export function createMailerFailure(server: TestServer) {
  return { ...server.context, mailer: { sendMail: () => Promise.reject(new Error('SMTP server is down')) } };
}

export type Traveller = Awaited<ReturnType<typeof signIn>>;

export async function signIn(server: TestServer, email = createEmail()) {
  const userId = await upsertUser(server.context, email);
  const token = await createSession(server.context, userId);
  const headers = { Authorization: `Bearer ${token}` };
  return {
    email,
    userId,
    token,
    get: (path: string) => server.api.get(path).set(headers),
    post: (path: string, body?: object) => server.api.post(path).set(headers).send(body),
    delete: (path: string) => server.api.delete(path).set(headers),
  };
}

export async function signInRegistered(server: TestServer, registration = REGISTRATION) {
  const traveller = await signIn(server);
  await traveller.post('/ct/register', registration).expect(200);
  return traveller;
}

/** A valid request for a trip in three days. */
export function buildBookingRequest(server: TestServer, overrides = {}) {
  const { stops } = server.context.regionStore.getRegion();
  const [firstStop, lastStop] = [stops[0], stops.at(-1)!];
  return {
    id: randomUUID(),
    date: DateTime.fromJSDate(server.clock.now(), { zone: LOCAL_TIME_ZONE }).plus({ days: 3 }).toISODate(),
    outboundTime: '07:50',
    returnTime: '17:15',
    pickup: { label: REGISTRATION.homeAddress, lat: firstStop.lat, lon: firstStop.lon },
    dropoff: { label: REGISTRATION.workAddress, lat: lastStop.lat, lon: lastStop.lon },
    passengers: 1,
    ...overrides,
  };
}

export async function postBooking(server: TestServer, traveller: Traveller, overrides = {}) {
  return (await traveller.post('/ct/bookings', buildBookingRequest(server, overrides)).expect(201)).body;
}

export function buildReportRequest(server: TestServer, overrides = {}) {
  return {
    id: randomUUID(),
    stopId: server.context.regionStore.getRegion().stops[0].id,
    category: 'shelter',
    description: 'The side panel is smashed.',
    ...overrides,
  };
}

export function createImage(width = 40, height = 20) {
  return sharp({ create: { width, height, channels: 3, background: 'teal' } });
}

export function uploadPhotos(traveller: Traveller, reportId: string, photos: Buffer[]) {
  const request = traveller.post(`/reports/${reportId}/photos`);
  for (const photo of photos) request.attach('photos', photo, { filename: 'photo.jpg', contentType: 'image/jpeg' });
  return request;
}

/** Sends a report and one photo, as the app does. */
export async function submitReport(server: TestServer, traveller: Traveller, overrides = {}) {
  const request = buildReportRequest(server, overrides);
  await traveller.post('/reports', request).expect(201);
  const { body } = await uploadPhotos(traveller, request.id, [await createImage().jpeg().toBuffer()]).expect(201);
  return { ...request, photoUrls: body.photoUrls as string[] };
}

export function buildOfficerChange<Status extends string>(status: Status, expectedVersion = 1, note?: string) {
  return { status, expectedVersion, note, officerEmail: 'officer@council.example' };
}
