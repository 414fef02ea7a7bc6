import type { Database } from '../../database/connection.js';
import { createBookingNotFoundError } from '../community-transport/repository.js';

export type DayBooking = Awaited<ReturnType<typeof listDayBookings>>[number];

/** The bookings of one date by outbound time, each with its traveller's profile and its latest status change. */
export function listDayBookings(database: Database, date: string) {
  return database
    .selectFrom('bookings')
    .leftJoin('profiles', 'profiles.userId', 'bookings.userId')
    .leftJoinLateral(
      (eb) =>
        eb
          .selectFrom('bookingStatusChanges')
          .select(['note', 'officerEmail', 'changedAt'])
          .whereRef('bookingId', '=', 'bookings.id')
          .orderBy('bookingStatusChanges.id', 'desc')
          .limit(1)
          .as('latestChange'),
      (join) => join.onTrue(),
    )
    .selectAll('bookings')
    .selectAll('latestChange')
    .select(['name', 'phone', 'mobilityNeeds'])
    .where('date', '=', date)
    .orderBy('outboundTime')
    .orderBy('createdAt')
    .execute();
}

export async function getBookingDate(database: Database, bookingId: string): Promise<string> {
  const { date } = await database
    .selectFrom('bookings')
    .select('date')
    .where('id', '=', bookingId)
    .executeTakeFirstOrThrow(() => createBookingNotFoundError(bookingId));
  return date;
}

/** For each date from `firstDate` that has any, the number of bookings that await an answer. */
export async function countUnansweredBookings(database: Database, firstDate: string) {
  const rows = await database
    .selectFrom('bookings')
    .select(['date', ({ fn }) => fn.countAll().as('count')])
    .where('status', '=', 'requested')
    .where('date', '>=', firstDate)
    .groupBy('date')
    .orderBy('date')
    .execute();
  return rows.map(({ date, count }) => ({ date, count: Number(count) }));
}
