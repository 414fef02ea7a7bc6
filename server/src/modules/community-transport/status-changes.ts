import type { AppContext } from '../../context.js';
import type { Database } from '../../database/connection.js';
import { ProblemError } from '../../http/problem.js';
import { lockRecordOwner, runWithUserLock } from '../auth/users.js';
import { queueMail } from '../mail/outbox.js';
import {
  assertStatusChange,
  createTransitionError,
  type OfficerStatusChange,
} from '../status-changes/officer-status-change.js';
import { renderBookingMail } from './booking-mail.js';
import { createBookingNotFoundError, getBooking, saveBookingStatus } from './repository.js';
import { OFFICER_BOOKING_TRANSITIONS, OPEN_BOOKING_STATUSES, type BookingStatus } from './rules.js';
import type { Booking } from './schemas.js';

/** The traveller's cancellation. Repeating it changes nothing. */
export function cancelBooking({ database, clock }: AppContext, userId: string, bookingId: string): Promise<Booking> {
  return runWithUserLock(database, userId, async (transaction) => {
    const booking = await getBooking(transaction, userId, bookingId);
    if (booking.status === 'cancelled') return booking;
    if (!OPEN_BOOKING_STATUSES.includes(booking.status)) throw createTransitionError(booking.status, 'cancelled');

    const now = clock.now();
    if (now >= new Date(booking.cancelBy)) {
      throw new ProblemError(422, 'cancellation_closed', `Cancellation closed at cancelBy ${booking.cancelBy}`);
    }
    await saveBookingStatus(transaction, { bookingId, status: 'cancelled', changedAt: now });
    return getBooking(transaction, userId, bookingId);
  });
}

/** An officer's change. The e-mail for a confirmation or a refusal is queued in the same transaction. */
export async function changeBookingStatus(
  { database, clock }: AppContext,
  bookingId: string,
  change: OfficerStatusChange<BookingStatus>,
): Promise<void> {
  await database.transaction().execute(async (transaction) => {
    await lockRecordOwner(transaction, 'bookings', bookingId);
    const row = await transaction
      .selectFrom('bookings')
      .select(['userId', 'status', 'version'])
      .where('id', '=', bookingId)
      .forUpdate()
      .executeTakeFirstOrThrow(() => createBookingNotFoundError(bookingId));
    assertStatusChange(row, change, OFFICER_BOOKING_TRANSITIONS);

    const now = clock.now();
    const { status, officerEmail, note } = change;
    await saveBookingStatus(transaction, { bookingId, status, officerEmail, note: note || undefined, changedAt: now });

    if (!row.userId) return;
    const mail = renderBookingMail(await getBooking(transaction, row.userId, bookingId), now);
    if (mail) await queueMail(transaction, row.userId, mail, now);
  });
}

/** Part of account deletion: cancels open bookings whatever their deadline, then removes places, notes and owner. */
export async function anonymiseBookings(transaction: Database, userId: string, now: Date): Promise<void> {
  const userBookingIds = transaction.selectFrom('bookings').select('id').where('userId', '=', userId);
  for (const { id } of await userBookingIds.where('status', 'in', OPEN_BOOKING_STATUSES).execute()) {
    await saveBookingStatus(transaction, { bookingId: id, status: 'cancelled', changedAt: now });
  }
  await transaction
    .updateTable('bookingStatusChanges')
    .set({ note: null })
    .where('bookingId', 'in', userBookingIds)
    .execute();
  await transaction
    .updateTable('bookings')
    .set({ userId: null, pickup: null, dropoff: null })
    .where('userId', '=', userId)
    .execute();
}
