import { joinSpokenParts } from '@/shared/text/join-parts';
import { formatArrivalTime, formatTime } from '@/shared/time/format-time';

import type { Departure, TripDetail, TripStop } from './types';

export interface TripStopDisplay {
  name: string;
  time: string;
  /** The timetable's time, when a live time shows a different minute. */
  replacedTime?: string;
  status: 'live' | 'scheduled' | 'cancelled';
  note?: string;
  spokenLabel: string;
}

export function toTripParams({ tripId, serviceDate, routeId, stopPosition }: Departure) {
  return { tripId, serviceDate, routeId, stopPosition };
}

/** The last stop shows its arrival, rounded up, and the others their departures, rounded down. */
export function describeTripStops(trip: TripDetail): TripStopDisplay[] {
  return trip.stops.map((stop, position) => {
    const isLastStop = position === trip.stops.length - 1;
    const scheduledTime = isLastStop ? formatArrivalTime(stop.scheduledArrival) : formatTime(stop.scheduledDeparture);
    const time = isLastStop
      ? formatArrivalTime(stop.expectedArrival ?? stop.scheduledArrival)
      : formatTime(stop.expectedDeparture ?? stop.scheduledDeparture);
    const status = trip.isCancelled || stop.isSkipped ? 'cancelled' : stop.isLive ? 'live' : 'scheduled';
    const note = describeRestriction(stop, position > 0 && !isLastStop);
    const replacedTime = time === scheduledTime ? undefined : scheduledTime;
    const spokenLabel = joinSpokenParts(
      stop.name,
      time,
      status,
      replacedTime && `timetabled for ${replacedTime}`,
      note,
    );
    return { name: stop.name, time, replacedTime, status, note, spokenLabel };
  });
}

function describeRestriction(stop: TripStop, isIntermediate: boolean): string | undefined {
  if (stop.isSkipped) return 'Not stopping here';
  if (!isIntermediate || (stop.canBoard && stop.canAlight)) return undefined;
  if (stop.canBoard) return 'Picks up only';
  return stop.canAlight ? 'Sets down only' : 'Does not stop';
}
