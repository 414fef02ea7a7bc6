import type { Database } from '../../database/connection.js';
import { createNotFoundError } from '../../http/problem.js';
import { computeCancellationDeadline } from './booking-validation.js';
import type { BookingStatus } from './rules.js';
import { type Booking, type BookingPlace } from './schemas.js';

export function createBookingNotFoundError(bookingId: string) {
  return createNotFoundError(`No booking has id ${bookingId}`);
}

/** The user's bookings, latest trip first; only the one with `bookingId` if that is given. */
export async function listBookings(database: Database, userId: string, bookingId?: string): Promise<Booking[]> {
  let query = database
    .selectFrom('bookings')
    .select(['id', 'date', 'outboundTime', 'returnTime', 'pickup', 'dropoff', 'passengers', 'status', 'createdAt'])
    .select((eb) =>
      eb
        .selectFrom('bookingStatusChanges as change')
        .select('change.note')
        .whereRef('change.bookingId', '=', 'bookings.id')
        .orderBy('change.id', 'desc')
        .limit(1)
        .as('note'),
    )
    .where('userId', '=', userId)
    .orderBy('date', 'desc')
    .orderBy('outboundTime', 'desc')
    .$narrowType<{ pickup: BookingPlace; dropoff: BookingPlace }>();
  if (bookingId) query = query.where('id', '=', bookingId);

  return (await query.execute()).map((row) => ({
    ...row,
    userId,
    returnTime: row.returnTime ?? undefined,
    note: row.note ?? undefined,
    cancelBy: computeCancellationDeadline(row.date).toISOString(),
    createdAt: row.createdAt.toISOString(),
  }));
}

export async function getBooking(database: Database, userId: string, bookingId: string): Promise<Booking> {
  const [booking] = await listBookings(database, userId, bookingId);
  if (!booking) throw createBookingNotFoundError(bookingId);
  return booking;
}

/** Sets the status and appends it to the history. The caller holds the owner's lock and has checked the transition. */
export async function saveBookingStatus(
  transaction: Database,
  change: { bookingId: string; status: BookingStatus; changedAt: Date; officerEmail?: string; note?: string },
): Promise<void> {
  await transaction
    .updateTable('bookings')
    .set((eb) => ({ status: change.status, version: eb('version', '+', 1) }))
    .where('id', '=', change.bookingId)
    .execute();
  await transaction.insertInto('bookingStatusChanges').values(change).execute();
}
