import { describe, expect, test } from 'vitest';
import { BOOKING_STATUSES, type BookingStatus } from '../../../src/modules/community-transport/rules.js';
import { changeBookingStatus } from '../../../src/modules/community-transport/status-changes.js';
import { deliverQueuedMail } from '../../../src/modules/mail/outbox.js';
import { signInRegistered } from '../../support/accounts.js';
import { postBooking } from '../../support/bookings.js';
import { START_TIME } from '../../support/clock.js';
import { listMail } from '../../support/mail.js';
import { buildOfficerChange } from '../../support/officer.js';
import { setUpTestServer } from '../../support/server.js';

const server = setUpTestServer();

async function createBooking(status: BookingStatus = 'requested', overrides = {}) {
  const traveller = await signInRegistered(server);
  const { id } = await postBooking(server, traveller, overrides);
  await server.context.database.updateTable('bookings').set({ status }).where('id', '=', id).execute();
  return {
    id,
    email: traveller.email,
    cancel: () => traveller.post(`/ct/bookings/${id}/cancel`),
    read: async () => (await traveller.get('/ct/bookings')).body.bookings[0],
  };
}

function listHistory(bookingId: string) {
  return server.context.database
    .selectFrom('bookingStatusChanges')
    .selectAll()
    .where('bookingId', '=', bookingId)
    .orderBy('id')
    .execute();
}

describe('cancellation', () => {
  test.each([
    { date: '2027-01-20', cutOff: '2027-01-19T17:00:00.000Z', season: 'winter' },
    { date: '2027-07-20', cutOff: '2027-07-19T16:00:00.000Z', season: 'summer' },
    { date: '2027-03-28', cutOff: '2027-03-27T17:00:00.000Z', season: 'the first day of summer time' },
    { date: '2027-10-31', cutOff: '2027-10-30T16:00:00.000Z', season: 'the first day of winter time' },
  ])('of a trip in $season closes at exactly $cutOff', async ({ date, cutOff }) => {
    server.clock.setTime(new Date(Date.parse(cutOff) - 1));
    const [earlyBooking, lateBooking] = [
      await createBooking('requested', { date }),
      await createBooking('requested', { date }),
    ];

    const earlyResponse = await earlyBooking.cancel();
    server.clock.setTime(cutOff);
    const lateResponse = await lateBooking.cancel();

    expect(earlyResponse.body).toMatchObject({ status: 'cancelled', cancelBy: cutOff });
    expect(lateResponse.body).toMatchObject({ status: 422, code: 'cancellation_closed' });
  });

  test.each([
    { status: 'confirmed', expectedStatus: 200 },
    { status: 'declined', expectedStatus: 422 },
    { status: 'completed', expectedStatus: 422 },
  ] as const)('of a $status booking gets $expectedStatus', async ({ status, expectedStatus }) => {
    await (await createBooking(status)).cancel().expect(expectedStatus);
  });

  test('is recorded once when it is repeated', async () => {
    const booking = await createBooking();

    await Promise.all([booking.cancel().expect(200), booking.cancel().expect(200)]);

    expect(await listHistory(booking.id)).toMatchObject([{ status: 'requested' }, { status: 'cancelled' }]);
  });

  test('that races a confirmation always ends as cancelled, by a valid path', async () => {
    const bookings = await Promise.all(Array.from({ length: 6 }, () => createBooking()));

    await Promise.allSettled(
      bookings.flatMap(({ id, cancel }) => [
        cancel(),
        changeBookingStatus(server.context, id, buildOfficerChange('confirmed')),
      ]),
    );

    for (const booking of bookings) {
      const statuses = (await listHistory(booking.id)).map(({ status }) => status).join(' > ');
      expect(statuses).toMatch(/^requested > (confirmed > )?cancelled$/);
      expect(await booking.read()).toMatchObject({ status: 'cancelled' });
    }
  });
});

describe("an officer's change", () => {
  test("follows only the specification's transitions", async () => {
    const acceptedTransitions: string[] = [];
    for (const fromStatus of BOOKING_STATUSES) {
      for (const toStatus of BOOKING_STATUSES) {
        const { id } = await createBooking(fromStatus);
        await changeBookingStatus(server.context, id, buildOfficerChange(toStatus)).then(
          () => acceptedTransitions.push(`${fromStatus} > ${toStatus}`),
          ({ code }) => expect(code).toBe('invalid_status_transition'),
        );
      }
    }

    expect(acceptedTransitions).toEqual(['requested > confirmed', 'requested > declined', 'confirmed > completed']);
  });

  test('is refused if it was made from an earlier version', async () => {
    const booking = await createBooking();
    await booking.cancel();

    await expect(
      changeBookingStatus(server.context, booking.id, buildOfficerChange('confirmed')),
    ).rejects.toMatchObject({ status: 409 });
  });

  test('records who made it and when', async () => {
    const { id } = await createBooking();

    await changeBookingStatus(server.context, id, buildOfficerChange('confirmed'));

    expect((await listHistory(id)).at(-1)).toMatchObject({
      officerEmail: 'officer@council.example',
      changedAt: new Date(START_TIME),
    });
  });

  test('shows its note to the traveller', async () => {
    const booking = await createBooking();

    await changeBookingStatus(server.context, booking.id, buildOfficerChange('declined', 1, 'The minibus is full.'));

    expect(await booking.read()).toMatchObject({ status: 'declined', note: 'The minibus is full.' });
  });

  test.each([
    { from: 'requested', to: 'confirmed', expectedSubjects: ['Your trip on Friday 15 January is confirmed'] },
    { from: 'requested', to: 'declined', expectedSubjects: ['We can’t run your trip on Friday 15 January'] },
    { from: 'confirmed', to: 'completed', expectedSubjects: [] },
  ] as const)('to $to e-mails $expectedSubjects', async ({ from, to, expectedSubjects }) => {
    const { id, email } = await createBooking(from);

    await changeBookingStatus(server.context, id, buildOfficerChange(to));
    await deliverQueuedMail(server.context);

    expect(listMail(server, email).map(({ subject }) => subject)).toEqual(expectedSubjects);
  });
});
