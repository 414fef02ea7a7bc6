import { expect, test } from 'vitest';
import { deleteExpiredCredentials } from '../../../src/modules/auth/jobs.js';
import { signIn } from '../../support/accounts.js';
import { findTablesContaining } from '../../support/database-search.js';
import { createEmail } from '../../support/mail.js';
import { setUpTestServer } from '../../support/server.js';

const DAY_MINUTES = 24 * 60;
const server = setUpTestServer();

test('a token is not stored', async () => {
  const { token } = await signIn(server);

  expect(await findTablesContaining(server.context.database, token)).toEqual([]);
});

test('a session expires after 90 days without use', async () => {
  const traveller = await signIn(server);
  server.clock.advanceMinutes(90 * DAY_MINUTES);

  await traveller.get('/me').expect(401);
});

test('using a session extends it', async () => {
  const traveller = await signIn(server);
  server.clock.advanceMinutes(89 * DAY_MINUTES);
  await traveller.get('/me');
  server.clock.advanceMinutes(89 * DAY_MINUTES);

  await traveller.get('/me').expect(200);
});

test("signing out revokes that session and not the account's others", async () => {
  const firstPhone = await signIn(server);
  const secondPhone = await signIn(server, firstPhone.email);

  await firstPhone.post('/auth/logout').expect(204);

  await firstPhone.get('/me').expect(401);
  await secondPhone.get('/me').expect(200);
});

test('another replica accepts the session', async () => {
  const { token } = await signIn(server);
  const replica = await server.startReplica();

  await replica.api.get('/me').auth(token, { type: 'bearer' }).expect(200);
});

test('the clean-up deletes an expired session and keeps a current one', async () => {
  const expired = await signIn(server);
  server.clock.advanceMinutes(91 * DAY_MINUTES);
  const current = await signIn(server);

  await deleteExpiredCredentials(server.context);

  expect(await findTablesContaining(server.context.database, expired.userId)).not.toContain('sessions');
  expect(await findTablesContaining(server.context.database, current.userId)).toContain('sessions');
});

test('the clean-up deletes an expired code and keeps a current one', async () => {
  const [expiredEmail, currentEmail] = [createEmail(), createEmail()];
  await server.api.post('/auth/code').send({ email: expiredEmail });
  server.clock.advanceMinutes(11);
  await server.api.post('/auth/code').send({ email: currentEmail });

  await deleteExpiredCredentials(server.context);

  expect(await findTablesContaining(server.context.database, expiredEmail)).toEqual([]);
  expect(await findTablesContaining(server.context.database, currentEmail)).toEqual(['one_time_codes']);
});
