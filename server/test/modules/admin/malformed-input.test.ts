import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { invalidValues } from '../../support/invalid-values.js';
import { signInOfficer } from '../../support/officer.js';
import { setUpTestServer } from '../../support/server.js';

const server = setUpTestServer();
const id = randomUUID();
const statusForm = { status: 'acknowledged', expectedVersion: '1', note: '' };

test.each([
  ['get', '/admin/reports', { status: 'open', category: 'all', page: '1', result: '' }],
  ['get', '/admin/bookings', { date: '2027-01-13' }],
  ['get', '/admin/bookings/export', { date: '2027-01-13' }],
  ['get', '/admin/posts', { page: '1' }],
  ['get', '/admin/posts/edit', { id }],
  ['post', `/admin/reports/${id}/status`, statusForm],
  ['post', `/admin/bookings/${id}/status`, { ...statusForm, status: 'confirmed' }],
  ['post', '/admin/posts', { id, text: 'Text', url: '', routeNumbers: '', stopIds: '', startsAt: '', endsAt: '' }],
  ['post', '/admin/posts/withdrawal', { id }],
  ['post', '/admin/sign-in', { email: 'a@example.com' }],
  ['post', '/admin/sign-in/code', { email: 'a@example.com', code: '123456' }],
  ['post', '/delete-account', { email: 'a@example.com' }],
  ['post', '/delete-account/code', { email: 'a@example.com', code: '123456' }],
])('page %# (%s) answers an invalid field without a server error', async (method, path, validFields) => {
  const officer = await signInOfficer(server);
  const fieldNames = Object.keys(validFields);

  await fc.assert(
    fc.asyncProperty(fc.constantFrom(...fieldNames), invalidValues, async (name, value) => {
      const fields = {
        ...validFields,
        [name]: (typeof value === 'string' ? value : JSON.stringify(value)).toWellFormed(),
      };
      const response = await (method === 'get' ? officer.get(path).query(fields) : officer.post(path, fields));
      expect(response.status).toBeLessThan(500);
    }),
    { seed: 20270112, numRuns: 20 * fieldNames.length },
  );
});
