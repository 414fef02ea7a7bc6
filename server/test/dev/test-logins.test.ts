import { expect, test } from 'vitest';
import { seedTestLogins } from '../../dev/test-logins.js';
import { signIn } from '../support/accounts.js';
import { setUpTestServer } from '../support/server.js';

const server = setUpTestServer();

test('seeding twice gives the registered login one set of bookings and reports', async () => {
  await seedTestLogins(server.context);
  const [{ email }] = await seedTestLogins(server.context);

  const traveller = await signIn(server, email);
  expect((await traveller.get('/ct/bookings')).body.bookings).toHaveLength(4);
  expect((await traveller.get('/reports')).body.reports).toHaveLength(3);
});
