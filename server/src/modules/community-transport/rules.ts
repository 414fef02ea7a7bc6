export const BOOKING_RULES = {
  minDaysAhead: 1,
  maxDaysAhead: 28,
  minPassengers: 1,
  maxPassengers: 4,
  /** Europe/London, on the day before the trip. */
  cancellationCutOffTime: '17:00',
  minTripDistanceM: 50,
} as const;

export const PROFILE_RULES = {
  maxNameLength: 100,
  maxAddressLength: 300,
  maxMobilityNeedsLength: 500,
} as const;

export const BOOKING_STATUSES = ['requested', 'confirmed', 'declined', 'cancelled', 'completed'] as const;

export type BookingStatus = (typeof BOOKING_STATUSES)[number];

/** A booking that may still take place, and so can be cancelled. */
export const OPEN_BOOKING_STATUSES: readonly BookingStatus[] = ['requested', 'confirmed'];

/** The statuses that an officer can set, by current status. Only the traveller cancels. */
export const OFFICER_BOOKING_TRANSITIONS: Record<BookingStatus, readonly BookingStatus[]> = {
  requested: ['confirmed', 'declined'],
  confirmed: ['completed'],
  declined: [],
  cancelled: [],
  completed: [],
};
