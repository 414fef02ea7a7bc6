import type { Generated } from 'kysely';
import type { BookingStatus } from './rules.js';
import type { BookingPlace } from './schemas.js';

export interface CommunityTransportTables {
  profiles: {
    userId: string;
    name: string;
    phone: string;
    homeAddress: string;
    workAddress: string;
    mobilityNeeds: string | null;
  };
  /** `userId`, `pickup` and `dropoff` are null once the account has been deleted. */
  bookings: {
    id: string;
    userId: string | null;
    date: string;
    outboundTime: string;
    returnTime: string | null;
    pickup: BookingPlace | null;
    dropoff: BookingPlace | null;
    passengers: number;
    status: BookingStatus;
    /** Incremented by every status change. */
    version: Generated<number>;
    createdAt: Date;
  };
  bookingStatusChanges: {
    id: Generated<number>;
    bookingId: string;
    status: BookingStatus;
    note: string | null;
    /** Null when the traveller made the change. */
    officerEmail: string | null;
    changedAt: Date;
  };
}
