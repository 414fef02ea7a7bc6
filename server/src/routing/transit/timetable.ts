import { memoizeByObject } from '../../collections/maps.js';
import type { Service } from './calendar.js';

/** Value of an optional index that refers to nothing. */
export const NO_INDEX = -1;

/** GTFS `wheelchair_boarding` and `wheelchair_accessible`: 0 or empty, 1 and 2. */
export type WheelchairAccess = 'unknown' | 'accessible' | 'inaccessible';

export interface TimetableStop {
  /** GTFS `stop_id`, unchanged. */
  id: string;
  code: string;
  name: string;
  lat: number;
  lon: number;
  /** Index of the `parent_station` in `Timetable.stops`, or `NO_INDEX`. */
  parentIndex: number;
  platformCode?: string;
  /** A stop with no value of its own has its parent station's. */
  wheelchairAccess: WheelchairAccess;
}

export interface TimetableRoute {
  /** `route_id` qualified with its feed; unique in the timetable. */
  id: string;
  /** `route_id` as in the feed. */
  gtfsId: string;
  /** `route_short_name`; empty for most rail routes. */
  number: string;
  /** `route_long_name`; may be empty. */
  name: string;
  operator: string;
  mode: 'bus' | 'train';
  /** `route_color` as `#RRGGBB`. */
  color?: string;
}

/** What trips of one route share when they differ only in their times. The arrays are indexed by stop position. */
export interface Pattern {
  routeIndex: number;
  directionId: 0 | 1;
  /** Index in `Timetable.shapes`, or `NO_INDEX`. */
  shapeIndex: number;
  stopIndexes: number[];
  /** GTFS `stop_sequence` values, which GTFS-Realtime updates refer to. */
  stopSequences: number[];
  /** False for `pickup_type` 1. The last position keeps its GTFS value, although nothing departs from it. */
  canBoard: boolean[];
  /** False for `drop_off_type` 1. */
  canAlight: boolean[];
  /** `stop_headsign` values, empty where the trip's headsign applies. Absent when all are empty. */
  stopHeadsigns?: string[];
  /** Ordered by first departure time. */
  tripIndexes: number[];
}

export interface Trip {
  /** `trip_id` qualified with its feed, and with its start time for a run of `frequencies.txt`; unique. */
  id: string;
  /** `trip_id` as in the feed, which GTFS-Realtime updates refer to. Runs of one frequency-based trip share it. */
  gtfsId: string;
  /** `trip_id` values of identical trips of the same feed that the import merged into this one. */
  duplicateGtfsIds?: string[];
  patternIndex: number;
  serviceIndex: number;
  /** `trip_headsign`, or the name of the last stop when the feed has none. */
  headsign: string;
  /** `block_id` qualified with its feed. */
  blockId?: string;
  wheelchairAccess: WheelchairAccess;
  /** False for a trip whose times are impossible: timetables list it and the planner ignores it. */
  isPlannable: boolean;
  /** Index of the trip's first stop time in `Timetable.arrivalTimes` and `Timetable.departureTimes`. */
  firstStopTimeIndex: number;
}

/** A `transfers.txt` row between two stops. A rule that names a parent station applies to each of its child stops. */
export interface TransferRule {
  fromStopIndex: number;
  toStopIndex: number;
  /** `transfer_type` 1, 2 and 3. Type 0 states no constraint and is not kept. */
  type: 'timed' | 'minimumTime' | 'forbidden';
  /** `min_transfer_time`; 0 unless `type` is `minimumTime`. */
  minimumSeconds: number;
  /** `from_route_id`, `to_route_id`, `from_trip_id` and `to_trip_id`, which narrow the rule. */
  fromRouteIndex?: number;
  toRouteIndex?: number;
  fromTripIndex?: number;
  toTripIndex?: number;
}

/** A `transfers.txt` row of `transfer_type` 4 (allowed) or 5 (not allowed). It overrides `block_id`. */
export interface InSeatTransferRule {
  fromTripIndex: number;
  toTripIndex: number;
  isAllowed: boolean;
}

/** All of a region's GTFS feeds as plain data that survives `v8.serialize`. */
export interface Timetable {
  /** `agency_timezone`. */
  timeZone: string;
  stops: TimetableStop[];
  routes: TimetableRoute[];
  services: Service[];
  patterns: Pattern[];
  trips: Trip[];
  /** Seconds from the service date's origin. Within a trip the times never decrease. */
  arrivalTimes: Int32Array;
  departureTimes: Int32Array;
  /** Each shape is lat, lon, lat, lon, ... in degrees. */
  shapes: Float32Array[];
  transferRules: TransferRule[];
  inSeatTransferRules: InSeatTransferRule[];
}

export function getArrivalTime(timetable: Timetable, trip: Trip, position: number): number {
  return timetable.arrivalTimes[trip.firstStopTimeIndex + position];
}

export function getDepartureTime(timetable: Timetable, trip: Trip, position: number): number {
  return timetable.departureTimes[trip.firstStopTimeIndex + position];
}

/** Returns the destination that the vehicle shows at a stop position. */
export function getHeadsign(timetable: Timetable, trip: Trip, position: number): string {
  return timetable.patterns[trip.patternIndex].stopHeadsigns?.[position] || trip.headsign;
}

/** Returns the indexes of the stops that any route calls at, or any route of `mode`. */
export function listServedStops({ patterns, routes }: Timetable, mode?: TimetableRoute['mode']): Set<number> {
  return new Set(
    patterns.flatMap((pattern) => (!mode || routes[pattern.routeIndex].mode === mode ? pattern.stopIndexes : [])),
  );
}

export const getStopIndexesById = memoizeByObject(
  ({ stops }: Timetable) => new Map(stops.map((stop, stopIndex) => [stop.id, stopIndex])),
);
