import { expect, test } from 'vitest';
import { deleteAccountByCode } from '../../../src/modules/account/service.js';
import { sendCode } from '../../../src/modules/auth/one-time-codes.js';
import { changeBookingStatus } from '../../../src/modules/community-transport/status-changes.js';
import { changeReportStatus } from '../../../src/modules/reports/moderation.js';
import { REGISTRATION, signIn, signInRegistered } from '../../support/accounts.js';
import { buildBookingRequest, postBooking } from '../../support/bookings.js';
import { findTablesContaining } from '../../support/database-search.js';
import { readLatestCode } from '../../support/mail.js';
import { buildOfficerChange } from '../../support/officer.js';
import { submitReport } from '../../support/reports.js';
import { setUpTestServer } from '../../support/server.js';

const server = setUpTestServer();

async function getBookingRow(id: string) {
  return server.context.database.selectFrom('bookings').selectAll().where('id', '=', id).executeTakeFirstOrThrow();
}

test("no table holds any of the person's details afterwards", async () => {
  const traveller = await signInRegistered(server);
  const note = `For ${REGISTRATION.name}`;
  const booking = await postBooking(server, traveller);
  await changeBookingStatus(server.context, booking.id, buildOfficerChange('confirmed', 1, note));
  const description = `Smashed. ${Object.values(REGISTRATION).join('; ')}; ${traveller.email}`;
  const report = await submitReport(server, traveller, { description });
  await changeReportStatus(server.context, report.id, buildOfficerChange('resolved', 1, note));
  await server.api.post('/auth/code').send({ email: traveller.email });
  const details = [...Object.values(REGISTRATION), '7400123456', traveller.email, traveller.userId];
  const findDetails = () => Promise.all(details.map((detail) => findTablesContaining(server.context.database, detail)));
  expect(await findDetails()).not.toContainEqual([]);

  await traveller.delete('/me').expect(204);

  expect((await findDetails()).flat()).toEqual([]);
});

test('a report remains, with its photo and without its owner', async () => {
  const traveller = await signIn(server);
  const { id, description } = await submitReport(server, traveller);

  await traveller.delete('/me');

  const rows = await server.context.database
    .selectFrom('reports')
    .innerJoin('reportPhotos', 'reportId', 'reports.id')
    .select(['userId', 'description'])
    .where('reports.id', '=', id)
    .execute();
  expect(rows).toEqual([{ userId: null, description }]);
});

test('an open booking is cancelled, even after its cut-off', async () => {
  const traveller = await signInRegistered(server);
  const booking = await postBooking(server, traveller);
  server.clock.setTime(booking.cancelBy);

  await traveller.delete('/me');

  expect(await getBookingRow(booking.id)).toMatchObject({ status: 'cancelled', pickup: null, dropoff: null });
});

test('a closed booking keeps its status', async () => {
  const traveller = await signInRegistered(server);
  const { id } = await postBooking(server, traveller);
  await changeBookingStatus(server.context, id, buildOfficerChange('declined'));

  await traveller.delete('/me');

  expect(await getBookingRow(id)).toMatchObject({ status: 'declined', pickup: null });
});

test("all of the account's sessions end", async () => {
  const firstPhone = await signIn(server);
  const secondPhone = await signIn(server, firstPhone.email);

  await firstPhone.delete('/me');

  await secondPhone.get('/me').expect(401);
});

test('the same address starts again with an empty account', async () => {
  const traveller = await signIn(server);
  await submitReport(server, traveller);
  await traveller.delete('/me');

  await (await signIn(server, traveller.email)).get('/reports').expect({ reports: [] });
});

test('bookings that race the deletion leave no address behind', async () => {
  const traveller = await signInRegistered(server);
  const request = buildBookingRequest(server, { id: undefined });
  const book = () =>
    traveller.post('/ct/bookings', { ...request, pickup: { ...request.pickup, label: '5 Racing Row' } });

  const responses = await Promise.all([book(), book(), traveller.delete('/me'), book(), book()]);

  expect(responses.filter(({ status }) => status >= 500)).toEqual([]);
  expect(await findTablesContaining(server.context.database, '5 Racing Row')).toEqual([]);
});

test('a confirmation that races the deletion ends in a cancelled booking', async () => {
  const traveller = await signInRegistered(server);
  const { id } = await postBooking(server, traveller);

  await Promise.all([
    traveller.delete('/me').expect(204),
    changeBookingStatus(server.context, id, buildOfficerChange('confirmed')).catch(({ code }) =>
      expect(code).toBe('stale_version'),
    ),
  ]);

  expect(await getBookingRow(id)).toMatchObject({ status: 'cancelled' });
});

test('an e-mailed deletion code deletes the account', async () => {
  const { email, get } = await signIn(server);
  const request = { email, clientAddress: '127.0.0.1' };
  await sendCode(server.context, { ...request, purpose: 'account-deletion' });

  await deleteAccountByCode(server.context, { ...request, code: readLatestCode(server, email) });

  await get('/me').expect(401);
});

test('a sign-in code does not delete the account', async () => {
  const { email } = await signIn(server);
  await server.api.post('/auth/code').send({ email });

  const deletion = deleteAccountByCode(server.context, {
    email,
    clientAddress: '127.0.0.1',
    code: readLatestCode(server, email),
  });

  await expect(deletion).rejects.toMatchObject({ code: 'invalid_code' });
});
