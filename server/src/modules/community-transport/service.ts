import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import type { AppContext } from '../../context.js';
import { ProblemError } from '../../http/problem.js';
import type { UserProfile } from '../account/schemas.js';
import { getUserProfile } from '../account/service.js';
import { consumeRateLimit } from '../auth/rate-limits.js';
import { runWithUserLock } from '../auth/users.js';
import { validateBookingRequest } from './booking-validation.js';
import { getBooking, listBookings } from './repository.js';
import type { Booking, BookingRequest, Registration } from './schemas.js';

/** Registers the user for community transport, or replaces an earlier registration. */
export function saveRegistration(
  { database }: AppContext,
  userId: string,
  registration: Registration,
): Promise<UserProfile> {
  const profile = { ...registration, mobilityNeeds: registration.mobilityNeeds || null };
  return runWithUserLock(database, userId, async (transaction) => {
    await transaction
      .insertInto('profiles')
      .values({ userId, ...profile })
      .onConflict((conflict) => conflict.column('userId').doUpdateSet(profile))
      .execute();
    return getUserProfile(transaction, userId);
  });
}

/** Creates a booking. Repeating a request returns its booking, even if the date rule would now refuse it. */
export async function createBooking(context: AppContext, userId: string, request: BookingRequest): Promise<Booking> {
  await consumeRateLimit(context, 'bookingsPerUser', userId);
  const id = request.id ?? randomUUID();
  const now = context.clock.now();

  return runWithUserLock(context.database, userId, async (transaction) => {
    const [existingBooking] = await listBookings(transaction, userId, id);
    if (existingBooking) {
      if (isSameTrip(existingBooking, request)) return existingBooking;
      throw new ProblemError(409, 'booking_id_in_use', `Booking ${id} already exists with different details`);
    }

    const { ctRegistered } = await getUserProfile(transaction, userId);
    if (!ctRegistered) throw new ProblemError(422, 'not_registered', 'A booking requires ctRegistered to be true');
    validateBookingRequest(request, context.regionStore.getRegion().boundary, now);

    const insertedRow = await transaction
      .insertInto('bookings')
      .values({ ...request, id, userId, status: 'requested', createdAt: now })
      .onConflict((conflict) => conflict.column('id').doNothing())
      .returning('id')
      .executeTakeFirst();
    if (insertedRow) {
      await transaction
        .insertInto('bookingStatusChanges')
        .values({ bookingId: id, status: 'requested', changedAt: now })
        .execute();
    }
    // Throws a 404 if the id belongs to another user's booking.
    return getBooking(transaction, userId, id);
  });
}

function isSameTrip(booking: Booking, request: BookingRequest): boolean {
  const fields = ['date', 'outboundTime', 'returnTime', 'pickup', 'dropoff', 'passengers'] as const;
  return fields.every((field) => isDeepStrictEqual(booking[field], request[field]));
}
