import { expect, test } from 'vitest';
import { REGISTRATION, signIn } from '../support/accounts.js';
import { setUpTestServer } from '../support/server.js';

const server = setUpTestServer();

test('null in an optional field is read as absent', async () => {
  const traveller = await signIn(server);

  const { body } = await traveller.post('/ct/register', { ...REGISTRATION, mobilityNeeds: null }).expect(200);

  expect(body).not.toHaveProperty('mobilityNeeds');
});

test('null in a required field is refused', async () => {
  const { body } = await server.api.post('/auth/code').send({ email: null });

  expect(body).toMatchObject({ status: 422, errors: [{ field: 'email' }] });
});

test('a public response may not be stored by an HTTP cache', async () => {
  await server.api.get('/departures').query({ stopId: 'A' }).expect('Cache-Control', 'no-store');
});

test.each(['/contacts', '/feed'])('%s answers its own ETag with 304', async (path) => {
  const { headers } = await server.api.get(path);

  await server.api.get(path).set('If-None-Match', headers.etag).expect(304);
});
