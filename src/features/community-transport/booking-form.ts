import { z } from 'zod';

import type { PlaceChoice } from '@/features/places';
import { DOMAIN_RULES } from '@/shared/api/generated/domain-rules';
import type { Schema } from '@/shared/api/types';
import { computeDistanceM } from '@/shared/geo/coordinate';
import { joinParts } from '@/shared/text/join-parts';
import { countDaysBetween, getLondonDate } from '@/shared/time/london-time';

import type { Booking } from './api';
import { BOOKING_MESSAGES } from './booking-presentation';

const { minDaysAhead, maxDaysAhead, minPassengers, maxPassengers } = DOMAIN_RULES.booking;

function countDaysAhead(date: string): number {
  return countDaysBetween(getLondonDate(Date.now()), date);
}

function createPlaceSchema(missingMessage: string) {
  return z
    .object({ label: z.string(), lat: z.number(), lon: z.number() })
    .nullable()
    .refine((place) => place !== null, missingMessage);
}

/** An empty `returnTime` means one way. */
export const bookingFormSchema = z
  .object({
    pickup: createPlaceSchema('Choose where to pick you up'),
    dropoff: createPlaceSchema('Choose where to drop you off'),
    date: z
      .string()
      .min(1, 'Choose a date')
      .refine((date) => countDaysAhead(date) >= minDaysAhead, BOOKING_MESSAGES.date_too_soon)
      .refine((date) => countDaysAhead(date) <= maxDaysAhead, BOOKING_MESSAGES.date_too_far),
    outboundTime: z.string().min(1, 'Choose a time'),
    returnTime: z.string(),
    passengers: z.int().min(minPassengers).max(maxPassengers),
  })
  .refine(({ outboundTime, returnTime }) => !returnTime || returnTime > outboundTime, {
    path: ['returnTime'],
    error: BOOKING_MESSAGES.return_not_after_outbound,
  })
  .refine(
    ({ pickup, dropoff }) =>
      !pickup || !dropoff || computeDistanceM(pickup, dropoff) >= DOMAIN_RULES.journey.minSeparationM,
    { path: ['dropoff'], error: BOOKING_MESSAGES.places_too_close },
  );

export type BookingFormInput = z.input<typeof bookingFormSchema>;
export type BookingFormOutput = z.output<typeof bookingFormSchema>;

/** Empty values, or those of `template` without its date. */
export function createBookingDefaults(template: Booking | undefined): BookingFormInput {
  return {
    pickup: template?.pickup ?? null,
    dropoff: template?.dropoff ?? null,
    date: '',
    outboundTime: template?.outboundTime ?? '',
    returnTime: template?.returnTime ?? '',
    passengers: template?.passengers ?? minPassengers,
  };
}

/** The label includes the description, so that the driver can tell apart places of one name. */
export function toBookingPlace({ label, description, lat, lon }: PlaceChoice): Schema<'BookingPlace'> {
  return { label: joinParts(label, description).slice(0, DOMAIN_RULES.profile.maxAddressLength), lat, lon };
}
