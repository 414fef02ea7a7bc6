import { DOMAIN_RULES } from '@/shared/api/generated/domain-rules';
import { addDays, getLondonDate, getLondonEpochMs, type LocalDate } from '@/shared/time/london-time';

import type { Booking } from './api';

/** The instant from which a trip on `date` cannot be cancelled. A stored booking has it as `cancelBy`. */
export function computeCancellationDeadlineMs(date: LocalDate): number {
  return getLondonEpochMs(addDays(date, -1), DOMAIN_RULES.booking.cancellationTime);
}

export function isOpenBooking({ status }: Booking): boolean {
  return status === 'requested' || status === 'confirmed';
}

export function canCancelBooking(booking: Booking, nowMs: number): boolean {
  return isOpenBooking(booking) && nowMs < Date.parse(booking.cancelBy);
}

/** A declined trip stays upcoming until its date, so that the traveller does not miss the refusal. */
export function isUpcomingBooking(booking: Booking, nowMs: number): boolean {
  return booking.date >= getLondonDate(nowMs) && (isOpenBooking(booking) || booking.status === 'declined');
}

/** Upcoming bookings soonest first, and the others latest first. */
export function groupBookings(bookings: Booking[], nowMs: number): { upcoming: Booking[]; past: Booking[] } {
  const sortedBookings = [...bookings].sort((a, b) => (a.date + a.outboundTime).localeCompare(b.date + b.outboundTime));
  return {
    upcoming: sortedBookings.filter((booking) => isUpcomingBooking(booking, nowMs)),
    past: sortedBookings.filter((booking) => !isUpcomingBooking(booking, nowMs)).reverse(),
  };
}

/** The soonest open booking with a pick-up still to come. */
export function findNextBooking(bookings: Booking[], nowMs: number): Booking | undefined {
  return groupBookings(bookings, nowMs).upcoming.find(
    (booking) =>
      isOpenBooking(booking) && getLondonEpochMs(booking.date, booking.returnTime ?? booking.outboundTime) >= nowMs,
  );
}
