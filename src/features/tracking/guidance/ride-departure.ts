import { describeDeparture, GRACE_MS } from '@/features/departures';
import { formatRideName, formatRideStatus, type Leg } from '@/features/planner';
import { formatTime } from '@/shared/time/format-time';
import { getEpochMs } from '@/shared/time/london-time';

import type { JourneyState } from '../progress/journey-state';
import { getRideStatus } from '../progress/ride-status';
import type { TrackedLeg } from '../progress/tracked-route';

export interface RideDeparture {
  leg: Leg;
  description: string;
  /** "Due", "6 min" or "08:55". */
  timeText: string;
  /** "On time", "4 min late", "Scheduled", "Last known" or "Cancelled". */
  statusText: string;
  status: 'live' | 'scheduled' | 'cancelled';
  spokenLabel: string;
}

export function describeRideDeparture(ride: TrackedLeg, { statuses, nowMs }: JourneyState): RideDeparture {
  const { leg } = ride;
  const rideStatus = getRideStatus(statuses, ride);
  const isCancelled = rideStatus.disruption === 'cancelled' || rideStatus.disruption === 'boardingStopSkipped';
  const destination = leg.headsign ?? leg.toName;
  const { status, timeText, dayText, spokenLabel } = describeDeparture(
    {
      mode: leg.mode === 'train' ? 'train' : 'bus',
      routeNumber: leg.routeNumber ?? '',
      destination,
      scheduled: rideStatus.isLive ? (leg.scheduledStart ?? leg.start) : rideStatus.start,
      expected: rideStatus.start,
      isLive: rideStatus.isLive,
      isCancelled,
    },
    nowMs,
  );
  const statusText = isCancelled ? 'Cancelled' : (dayText ?? formatRideStatus({ ...leg, ...rideStatus }));
  const departure = { leg, description: `to ${destination}`, timeText, statusText, status, spokenLabel };
  if (isCancelled || getEpochMs(rideStatus.start) >= nowMs - GRACE_MS) return departure;

  // A departure board drops this ride, so its wording would stay at "Due".
  const pastTime = formatTime(rideStatus.start);
  return {
    ...departure,
    timeText: pastTime,
    spokenLabel: `${formatRideName(leg)} to ${destination}, was due at ${pastTime}`,
  };
}
