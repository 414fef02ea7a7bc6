import type { ProblemMessages } from '@/shared/api/api-error';
import { DOMAIN_RULES } from '@/shared/api/generated/domain-rules';
import type { Schema } from '@/shared/api/types';
import { formatCount } from '@/shared/text/format-count';
import { joinParts } from '@/shared/text/join-parts';
import type { Tone } from '@/shared/ui';

import type { Booking } from './api';

const { minDaysAhead, maxDaysAhead, cancellationTime } = DOMAIN_RULES.booking;

export const BOOKING_STATUS_STYLES: Record<Booking['status'], { label: string; tone: Tone }> = {
  requested: { label: 'Requested', tone: 'warning' },
  confirmed: { label: 'Confirmed', tone: 'success' },
  declined: { label: 'Declined', tone: 'error' },
  cancelled: { label: 'Cancelled', tone: 'neutral' },
  completed: { label: 'Completed', tone: 'neutral' },
};

/** By problem code. The form uses the same wording for the rules that it checks itself. */
export const BOOKING_MESSAGES = {
  date_too_soon: `Choose a date at least ${formatCount(minDaysAhead, 'day')} ahead`,
  date_too_far: `Choose a date no more than ${maxDaysAhead} days ahead`,
  return_not_after_outbound: 'The return must be later than the outbound time',
  outside_region: 'Pick-up and drop-off must be inside the region',
  places_too_close: 'Choose a drop-off away from the pick-up',
  not_registered: 'Please register for community transport first.',
  booking_id_in_use: 'Your earlier request did reach us. Check it in My bookings before you book again.',
  cancellation_closed: `Cancellations close at ${cancellationTime} the day before. Please contact the council.`,
  invalid_status_transition: "This booking has changed, and can't be cancelled now.",
} satisfies ProblemMessages;

/** "Civic Centre" for "Civic Centre · Town hall · Newtown". */
export function formatPlaceName(place: Schema<'BookingPlace'>): string {
  return place.label.split(' · ')[0] ?? place.label;
}

/** "Pick-up 07:50 · return 17:15". */
export function formatTripTimes({ outboundTime, returnTime }: Booking): string {
  return joinParts(`Pick-up ${outboundTime}`, returnTime ? `return ${returnTime}` : 'one way');
}
