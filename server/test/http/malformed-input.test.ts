import fc from 'fast-check';
import { beforeAll, expect, test } from 'vitest';
import type { Route } from '../../src/http/route.js';
import { apiRoutes } from '../../src/routes.js';
import { REGISTRATION, signInRegistered } from '../support/accounts.js';
import { buildBookingRequest } from '../support/bookings.js';
import { START_TIME } from '../support/clock.js';
import { invalidValues } from '../support/invalid-values.js';
import { buildReportRequest } from '../support/reports.js';
import { setUpTestServer } from '../support/server.js';

const server = setUpTestServer();
const PROPERTY_OPTIONS = { seed: 20270112, numRuns: 60 };

/** Valid values by field name. Replacing one field at a time takes a request past validation of the others. */
let validFields: Record<string, unknown>;

beforeAll(() => {
  validFields = {
    ...REGISTRATION,
    ...buildBookingRequest(server),
    ...buildReportRequest(server),
    email: 'rider@example.com',
    code: '123456',
    mode: 'transit',
    from: { label: 'Market', lat: 52, lon: -1.5 },
    to: { label: 'Hospital', lat: 52.02, lon: -1.5 },
    when: START_TIME,
    whenType: 'depart',
    q: 'library',
    lat: 52.01,
    lon: -1.5,
    text: 'Roadworks on High Street',
    vehicles: [],
    tripId: 'bus:T1',
    serviceDate: '2027-01-12',
  };
});

function listFieldNames(schema: unknown): string[] {
  return Object.keys((schema as { shape?: object } | undefined)?.shape ?? {});
}

async function sendRequest(route: Route, fields: Record<string, unknown>, rawBody?: Buffer) {
  const encodeField = (name: string) =>
    encodeURIComponent(
      `${typeof fields[name] === 'string' ? fields[name] : JSON.stringify(fields[name])}`.toWellFormed(),
    );
  const path = route.path.replace(/:(\w+)/g, (_match, name) => encodeField(name));
  const query = listFieldNames(route.query)
    .filter((name) => name in fields)
    .map((name) => `${name}=${encodeField(name)}`);
  const token = route.access === 'traveller' ? (await signInRegistered(server)).token : server.apiKey;
  const request = server.api[route.method](`${path}?${query.join('&')}`).auth(token, { type: 'bearer' });

  if (rawBody) return request.type(`${route.binaryBody?.mediaType ?? 'text/plain'}; boundary=x`).send(rawBody);
  return route.body ? request.send(fields) : request;
}

for (const route of apiRoutes) {
  const fieldNames = [route.params, route.query, route.body].flatMap(listFieldNames);

  if (fieldNames.length > 0) {
    test(`${route.method} ${route.path} answers an invalid field without a server error`, () =>
      fc.assert(
        fc.asyncProperty(fc.constantFrom(...fieldNames), invalidValues, async (name, value) => {
          expect((await sendRequest(route, { ...validFields, [name]: value })).status).toBeLessThan(500);
        }),
        { ...PROPERTY_OPTIONS, numRuns: 25 * fieldNames.length },
      ));
  }

  if (route.body || route.binaryBody) {
    test(`${route.method} ${route.path} answers arbitrary bytes without a server error`, () =>
      fc.assert(
        fc.asyncProperty(fc.uint8Array({ maxLength: 200 }), async (bytes) => {
          expect((await sendRequest(route, validFields, Buffer.from(bytes))).status).toBeLessThan(500);
        }),
        PROPERTY_OPTIONS,
      ));
  }
}
