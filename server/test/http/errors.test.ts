import { expect, test } from 'vitest';
import { setUpTestServer } from '../support/server.js';

const server = setUpTestServer();

test('an unknown path gets problem details', async () => {
  const response = await server.api.get('/missing');

  expect(response.type).toBe('application/problem+json');
  expect(response.body).toMatchObject({ status: 404, title: 'Not Found', code: 'not_found' });
});

test('a body that breaks the schema is a 422 that names the field', async () => {
  const { body } = await server.api.post('/auth/code').send({ email: 5 });

  expect(body).toMatchObject({ status: 422, code: 'validation_failed', errors: [{ field: 'email' }] });
});

test('a missing body is a 422', async () => {
  const { body } = await server.api.post('/auth/code');

  expect(body).toMatchObject({ status: 422, errors: [{ field: 'body' }] });
});

test('malformed JSON is a 400', async () => {
  const { body } = await server.api.post('/auth/code').type('json').send('{"email":');

  expect(body).toMatchObject({ status: 400, code: 'malformed_request' });
});

test('a JSON body above 64 kB is a 413', async () => {
  const { body } = await server.api.post('/auth/code').send({ email: 'a'.repeat(70_000) });

  expect(body).toMatchObject({ status: 413, code: 'body_too_large' });
});
