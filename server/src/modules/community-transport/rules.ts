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
