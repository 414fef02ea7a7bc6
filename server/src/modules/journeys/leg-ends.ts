import type { Coordinate } from '../../geo/index.js';
import { formatInstant } from '../../routing/transit/calendar.js';
import type { Leg } from './schemas.js';
import type { TransitRegion } from './transit-planner.js';

/** Where a leg starts or ends: a stop, or one of the request's points. */
export interface LegEnd extends Coordinate {
  name: string;
  stopId?: string;
  stopLabel?: string;
}

/** The region lists only the stops inside it, and lists a station rather than its platforms. */
export function describeStop({ timetable, stopsById }: TransitRegion, stopIndex: number): LegEnd & { stopId: string } {
  const { id, name, lat, lon, parentIndex, platformCode } = timetable.stops[stopIndex];
  const listedStop = stopsById.get(id) ?? stopsById.get(timetable.stops[parentIndex]?.id);
  const platformLabel = platformCode && `${listedStop?.type === 'bus' ? 'Stand' : 'Platform'} ${platformCode}`;
  return {
    name: listedStop?.name ?? name,
    lat,
    lon,
    stopId: id,
    stopLabel: listedStop?.directionLabel ?? (platformLabel || undefined),
  };
}

export function formatLegEnd({ name, stopLabel }: LegEnd): string {
  // "Queensway Q5" already says "Stand Q5".
  const addsToName = stopLabel && !name.endsWith(stopLabel.replace(/^Stand /, ' '));
  return addsToName ? `${name} (${stopLabel})` : name;
}

export function buildLegEndFields(from: LegEnd, to: LegEnd, times: { departureTime: number; arrivalTime: number }) {
  return {
    fromName: from.name,
    toName: to.name,
    fromStopId: from.stopId,
    toStopId: to.stopId,
    fromStopLabel: from.stopLabel,
    toStopLabel: to.stopLabel,
    start: formatInstant(times.departureTime),
    end: formatInstant(times.arrivalTime),
  } satisfies Partial<Leg>;
}
