import { Int32List } from '../../collections/int32-list.js';
import { getOrInsert } from '../../collections/maps.js';
import { NO_INDEX, type Pattern, type Timetable, type Trip } from '../../routing/transit/timetable.js';
import { RegionFileError } from '../region-file-error.js';
import { removeStationSuffix } from '../tidy-name.js';
import type { GtfsFeed } from './gtfs-feed.js';
import { hasImpossibleTimes } from './impossible-times.js';
import { inferDirections } from './infer-directions.js';
import type { ReportTrip } from './order-stop-times.js';
import { MAX_STOP_TIME_COUNT, type StopTime } from './read-stop-times.js';
import type { FeedTrip } from './read-trips.js';
import { repairStopTimes } from './repair-stop-times.js';
import { ServiceTable } from './service-table.js';

const MAX_STOP_TIMES_PER_TRIP = 1000;
const MAX_TRIP_COUNT = 1_000_000;

interface RunClaim {
  serviceIndex: number;
  tripIndex: number;
}

/** Collects the trips of several feeds, groups them into patterns and removes duplicates. */
export class TimetableBuilder {
  /** The readers append stops, routes and transfer rules to it directly. */
  readonly timetable: Timetable = {
    timeZone: '',
    stops: [],
    routes: [],
    services: [],
    patterns: [],
    trips: [],
    arrivalTimes: new Int32Array(),
    departureTimes: new Int32Array(),
    shapes: [],
    transferRules: [],
    inSeatTransferRules: [],
  };

  private readonly serviceTable = new ServiceTable(this.timetable.services);
  private readonly arrivalTimes = new Int32List();
  private readonly departureTimes = new Int32List();
  private readonly patternIndexes = new Map<string, number>();
  private readonly shapeIndexes = new Map<Float32Array, number>();
  private readonly callListIds = new Map<string, number>();
  /** The trips added so far with the same route, calls and times, each with the service that its feed gave it. */
  private readonly claimsByRun = new Map<string, RunClaim[]>();
  private readonly undirectedPatterns: Pattern[] = [];

  /** Returns the indexes of the trips added: none if it is skipped, several if it has frequencies. */
  addTrip(feed: GtfsFeed, trip: FeedTrip, rawStopTimes: StopTime[]): number[] {
    const { stops, routes, trips } = this.timetable;
    const label = `trip_id "${trip.gtfsId}"`;
    const report: ReportTrip = (kind, description) => feed.report(kind, description, label);
    if (rawStopTimes.length > MAX_STOP_TIMES_PER_TRIP) {
      throw new RegionFileError(
        feed.archiveName,
        `${label} exceeds the limit of ${MAX_STOP_TIMES_PER_TRIP} stop times`,
      );
    }

    const serviceIndex = trip.service ? this.serviceTable.add(trip.service) : NO_INDEX;
    if (serviceIndex === NO_INDEX) {
      report('skipped', 'trips whose service has no running date');
      return [];
    }
    const stopTimes = repairStopTimes(rawStopTimes, stops, report);
    if (!stopTimes) return [];

    const isPlannable = !hasImpossibleTimes(stopTimes, stops, routes[trip.routeIndex].mode);
    if (!isPlannable) report('warning', 'trips with impossibly fast times are listed but not planned');
    if (trip.frequencies.length > 0) report('repaired', 'trips in frequencies.txt, expanded to a trip for each run');

    const callListId = this.getCallListId(trip, stopTimes);
    const lastStop = stops[stopTimes[stopTimes.length - 1].stopIndex];
    const tripIndexes: number[] = [];
    for (const startTime of listStartTimes(trip, stopTimes)) {
      const claims = getOrInsert(this.claimsByRun, `${callListId} ${startTime} ${encodeOffsets(stopTimes)}`, () => []);
      const runServiceIndex = this.claimDates(claims, serviceIndex, report, (claimingTrip) => {
        // Live updates may use either trip's id.
        if (claimingTrip.id.startsWith(feed.qualifyId(''))) (claimingTrip.duplicateGtfsIds ??= []).push(trip.gtfsId);
      });
      if (runServiceIndex === NO_INDEX) continue;
      if (trips.length === MAX_TRIP_COUNT || this.arrivalTimes.length > MAX_STOP_TIME_COUNT) {
        throw new RegionFileError(
          feed.archiveName,
          `${label} exceeds the limit of ${MAX_TRIP_COUNT} trips or ${MAX_STOP_TIME_COUNT} stop times`,
        );
      }

      const patternIndex = this.getPatternIndex(trip, stopTimes, callListId);
      this.timetable.patterns[patternIndex].tripIndexes.push(trips.length);
      tripIndexes.push(trips.length);
      trips.push({
        id: feed.qualifyId(trip.frequencies.length > 0 ? `${trip.gtfsId}@${startTime}` : trip.gtfsId),
        gtfsId: trip.gtfsId,
        patternIndex,
        serviceIndex: runServiceIndex,
        headsign: removeStationSuffix(trip.headsign || lastStop.name),
        blockId: trip.blockId,
        wheelchairAccess: trip.wheelchairAccess,
        isPlannable,
        firstStopTimeIndex: this.appendTimes(stopTimes, startTime),
      });
    }
    return tripIndexes;
  }

  build(): Timetable {
    const { trips, patterns, stops } = this.timetable;
    const getStartTime = (tripIndex: number) => this.departureTimes.get(trips[tripIndex].firstStopTimeIndex);
    for (const { tripIndexes } of patterns)
      tripIndexes.sort((first, second) => getStartTime(first) - getStartTime(second));
    inferDirections(this.undirectedPatterns, stops);
    return {
      ...this.timetable,
      arrivalTimes: this.arrivalTimes.toArray(),
      departureTimes: this.departureTimes.toArray(),
    };
  }

  /** Identifies what a traveller sees as one line with the same calls, even under another `route_id` or feed. */
  private getCallListId(trip: FeedTrip, stopTimes: StopTime[]): number {
    const { number, name, operator } = this.timetable.routes[trip.routeIndex];
    const calls = stopTimes.map(
      ({ stopIndex, canBoard, canAlight }) => stopIndex * 4 + Number(canBoard) * 2 + Number(canAlight),
    );
    const key = `${operator}\n${number || name}\n${calls.join()}`;
    return getOrInsert(this.callListIds, key, () => this.callListIds.size);
  }

  /** Returns the service without the dates on which an identical trip already runs, or `NO_INDEX` if none remain. */
  private claimDates(
    claims: RunClaim[],
    serviceIndex: number,
    report: ReportTrip,
    onOverlap: (claimingTrip: Trip) => void,
  ): number {
    let remainingIndex = serviceIndex;
    for (const claim of claims) {
      const reducedIndex = this.serviceTable.subtract(remainingIndex, claim.serviceIndex);
      if (reducedIndex !== remainingIndex) onOverlap(this.timetable.trips[claim.tripIndex]);
      remainingIndex = reducedIndex;
      if (remainingIndex === NO_INDEX) {
        report('skipped', 'trips that duplicate another on all of their dates');
        return NO_INDEX;
      }
    }
    if (remainingIndex !== serviceIndex)
      report('repaired', 'trips that duplicate another on some dates, removed on those');
    claims.push({ serviceIndex, tripIndex: this.timetable.trips.length });
    return remainingIndex;
  }

  private getPatternIndex(trip: FeedTrip, stopTimes: StopTime[], callListId: number): number {
    const { shapes, patterns } = this.timetable;
    const { routeIndex, directionId, shape } = trip;
    const shapeIndex = shape ? getOrInsert(this.shapeIndexes, shape, () => shapes.push(shape) - 1) : NO_INDEX;
    const stopSequences = stopTimes.map(({ sequence }) => sequence);
    const stopHeadsigns = stopTimes.map(({ headsign }) => headsign);
    const key = `${callListId} ${routeIndex} ${directionId} ${shapeIndex} ${stopSequences.join()} ${stopHeadsigns.join('\n')}`;

    return getOrInsert(this.patternIndexes, key, () => {
      const pattern: Pattern = {
        routeIndex,
        directionId: directionId ?? 0,
        shapeIndex,
        stopIndexes: stopTimes.map(({ stopIndex }) => stopIndex),
        stopSequences,
        canBoard: stopTimes.map(({ canBoard }) => canBoard),
        canAlight: stopTimes.map(({ canAlight }) => canAlight),
        stopHeadsigns: stopHeadsigns.some(Boolean) ? stopHeadsigns : undefined,
        tripIndexes: [],
      };
      if (directionId === undefined) this.undirectedPatterns.push(pattern);
      return patterns.push(pattern) - 1;
    });
  }

  /** Stores the times, shifted to depart at `startTime`, and returns the index of the first. */
  private appendTimes(stopTimes: StopTime[], startTime: number): number {
    const firstIndex = this.arrivalTimes.length;
    const shiftSeconds = startTime - stopTimes[0].departureTime;
    for (const { arrivalTime, departureTime } of stopTimes) {
      this.arrivalTimes.push(Math.max(0, arrivalTime + shiftSeconds));
      this.departureTimes.push(departureTime + shiftSeconds);
    }
    return firstIndex;
  }
}

function listStartTimes({ frequencies }: FeedTrip, stopTimes: StopTime[]): Set<number> {
  const startTimes = new Set(frequencies.length === 0 ? [stopTimes[0].departureTime] : []);
  for (const { startTime, endTime, headwaySeconds } of frequencies) {
    startTimes.add(startTime);
    for (let time = startTime; time < endTime; time += headwaySeconds) startTimes.add(time);
  }
  return startTimes;
}

/** Returns a map key for the times relative to the first departure. */
function encodeOffsets(stopTimes: StopTime[]): string {
  const startTime = stopTimes[0].departureTime;
  const offsets = new Int32Array(stopTimes.length * 2);
  stopTimes.forEach(({ arrivalTime, departureTime }, position) => {
    offsets[position * 2] = arrivalTime - startTime;
    offsets[position * 2 + 1] = departureTime - startTime;
  });
  return Buffer.from(offsets.buffer).toString('latin1');
}
