import { useState } from 'react';

import { useTrip, type TripDetail } from '@/features/departures';

import { readRideStatus, type RideStatus, type RideStatuses } from './progress/ride-status';
import type { TrackedLeg } from './progress/tracked-route';

/** Undefined while the server has no current answer. */
function useCurrentTrip(ride: TrackedLeg | undefined): TripDetail | undefined {
  const { data, fallbackReason } = useTrip(ride?.leg);
  return fallbackReason ? undefined : data;
}

/** Polls the first two of `rides`. A delay or cancellation is remembered, though not as live, when the signal is lost. */
export function useRideStatuses(rides: TrackedLeg[]): RideStatuses {
  const currentTrips = [useCurrentTrip(rides[0]), useCurrentTrip(rides[1])];
  const [knownTrips, setKnownTrips] = useState<Record<number, TripDetail>>({});
  const statuses = new Map<number, RideStatus>();

  for (const [rideIndex, { index, leg }] of rides.entries()) {
    const currentTrip = currentTrips[rideIndex];
    if (currentTrip && currentTrip !== knownTrips[index])
      setKnownTrips((trips) => ({ ...trips, [index]: currentTrip }));
    const trip = currentTrip ?? knownTrips[index];
    const status = trip && readRideStatus(leg, trip);
    if (status) statuses.set(index, { ...status, isLive: status.isLive && currentTrip !== undefined });
  }
  return statuses;
}
