import { DateTime } from 'luxon';
import { LOCAL_TIME_ZONE } from '../../clock.js';
import { DOMAIN_RULES } from '../../domain-rules.js';
import { computeDistanceM, containsCoordinate, type Boundary } from '../../geo/index.js';
import { createRuleError } from '../../http/problem.js';
import { countDaysBetween, getLocalDate } from '../../routing/transit/calendar.js';
import type { BookingRequest } from './schemas.js';

const { minDaysAhead, maxDaysAhead, cancellationTime } = DOMAIN_RULES.booking;
const { minSeparationM } = DOMAIN_RULES.journey;

/** The instant from which a booking for `date` can no longer be cancelled. */
export function computeCancellationDeadline(date: string): Date {
  return DateTime.fromISO(`${date}T${cancellationTime}`, { zone: LOCAL_TIME_ZONE }).minus({ days: 1 }).toJSDate();
}

/** Throws a 422 problem for the first rule that `request` breaks. */
export function validateBookingRequest(request: BookingRequest, boundary: Boundary, now: Date): void {
  const daysAhead = countDaysBetween(getLocalDate(now.getTime(), LOCAL_TIME_ZONE), request.date);
  if (daysAhead < minDaysAhead) {
    throw createRuleError('date', 'date_too_soon', `date ${request.date} must be at least ${minDaysAhead} day ahead`);
  }
  if (daysAhead > maxDaysAhead) {
    throw createRuleError(
      'date',
      'date_too_far',
      `date ${request.date} must be no more than ${maxDaysAhead} days ahead`,
    );
  }
  if (request.returnTime !== undefined && request.returnTime <= request.outboundTime) {
    const detail = `returnTime ${request.returnTime} must be later than outboundTime ${request.outboundTime}`;
    throw createRuleError('returnTime', 'return_not_after_outbound', detail);
  }
  for (const field of ['pickup', 'dropoff'] as const) {
    if (!containsCoordinate(boundary, request[field])) {
      throw createRuleError(field, 'outside_region', `${field} must be inside the region's boundary`);
    }
  }
  if (computeDistanceM(request.pickup, request.dropoff) < minSeparationM) {
    throw createRuleError('dropoff', 'places_too_close', `dropoff must be at least ${minSeparationM} m from pickup`);
  }
}
