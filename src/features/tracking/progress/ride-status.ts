import type { TripDetail } from '@/features/departures';
import type { Leg } from '@/features/planner';
import { getEpochMs } from '@/shared/time/london-time';

/** The latest known times of a ride, in the form of the leg's own fields. */
export interface RideStatus extends Pick<Leg, 'start' | 'end'> {
  isLive: boolean;
  disruption?: 'cancelled' | 'boardingStopSkipped' | 'alightingStopSkipped';
}

/** By leg index. A ride with no entry keeps the times with which it was planned. */
export type RideStatuses = ReadonlyMap<number, RideStatus>;

function isSameInstant(first: string, second: string | undefined): boolean {
  return second !== undefined && getEpochMs(first) === getEpochMs(second);
}

/** Undefined when the trip no longer has the leg's stops and times, as after a timetable import. */
export function readRideStatus(leg: Leg, { stops, isCancelled }: TripDetail): RideStatus | undefined {
  // A circular trip calls at one stop twice, so the time identifies the call.
  const boarding = stops.find(
    ({ stopId, scheduledDeparture }) =>
      stopId === leg.fromStopId && isSameInstant(scheduledDeparture, leg.scheduledStart),
  );
  const alighting = stops.find(
    ({ stopId, scheduledArrival }) => stopId === leg.toStopId && isSameInstant(scheduledArrival, leg.scheduledEnd),
  );
  if (!boarding || !alighting) return undefined;

  const status = {
    start: boarding.expectedDeparture ?? boarding.scheduledDeparture,
    end: alighting.expectedArrival ?? alighting.scheduledArrival,
    isLive: boarding.isLive || alighting.isLive,
  };
  if (isCancelled) return { ...status, disruption: 'cancelled' };
  if (boarding.isSkipped) return { ...status, disruption: 'boardingStopSkipped' };
  if (alighting.isSkipped) return { ...status, disruption: 'alightingStopSkipped' };
  return status;
}

/** Planned times are not called live: the plan may be hours old. */
export function getRideStatus(statuses: RideStatuses, { index, leg }: { index: number; leg: Leg }): RideStatus {
  return statuses.get(index) ?? { start: leg.start, end: leg.end, isLive: false };
}
