import { expect, test } from 'vitest';
import { signIn } from '../../support/accounts.js';
import { readLatestCode } from '../../support/mail.js';
import { setUpTestServer } from '../../support/server.js';

const server = setUpTestServer();
const postForm = (path: string, form: object) => server.api.post(path).type('form').send(form);

test.each(['/privacy', '/accessibility'])('%s names the council', async (path) => {
  expect((await server.api.get(path)).text).toContain('Testbury Borough Council');
});

test('an e-mailed code deletes the account without the app', async () => {
  const { email, get } = await signIn(server);
  await postForm('/delete-account', { email });

  await postForm('/delete-account/code', { email, code: readLatestCode(server, email) });

  expect((await get('/me')).status).toBe(401);
});

test('a wrong code deletes nothing', async () => {
  const { email, get } = await signIn(server);
  await postForm('/delete-account', { email });

  await postForm('/delete-account/code', { email, code: 'wrong' }).expect(422);

  expect((await get('/me')).status).toBe(200);
});
