import { Int32List } from '../../collections/int32-list.js';
import { getOrInsert } from '../../collections/maps.js';
import { NO_INDEX } from '../../routing/transit/timetable.js';
import { tidyName } from '../tidy-name.js';
import { cacheLastResult } from './cache-last-result.js';
import type { GtfsFeed } from './gtfs-feed.js';
import type { FeedTrip } from './read-trips.js';

export interface StopTime {
  stopIndex: number;
  sequence: number;
  /** Seconds from the service date's origin, or `NO_TIME`. */
  arrivalTime: number;
  departureTime: number;
  canBoard: boolean;
  canAlight: boolean;
  headsign: string;
}

/** Bounds the memory of an import. */
export const MAX_STOP_TIME_COUNT = 20_000_000;

const COLUMNS = ['trip_id', 'arrival_time', 'departure_time', 'stop_id', 'stop_sequence'];
const SERVICE_TYPE_RANGE = { fallback: 0, max: 3 };
/** The `pickup_type` and `drop_off_type` value for "not available". */
const NOT_AVAILABLE = 1;

/** Holds stop_times.txt by column, since an object for each of millions of rows would exhaust the heap. */
export class StopTimeTable {
  private readonly rowIndexesByTrip = new Map<FeedTrip, number[]>();
  private readonly stopIndexes = new Int32List();
  private readonly sequences = new Int32List();
  private readonly arrivalTimes = new Int32List();
  private readonly departureTimes = new Int32List();
  private readonly pickupTypes = new Int32List();
  private readonly dropOffTypes = new Int32List();
  private readonly headsignIndexes = new Int32List();
  private readonly headsigns: string[] = [];

  async read(feed: GtfsFeed, trips: Map<string, FeedTrip>, stopIndexesById: Map<string, number>): Promise<void> {
    const headsignIndexesByText = new Map<string, number>();
    const getHeadsignIndex = cacheLastResult((text) =>
      getOrInsert(headsignIndexesByText, text, () => this.headsigns.push(tidyName(text)) - 1),
    );
    const getRowIndexes = cacheLastResult((tripId) => {
      const trip = trips.get(tripId);
      return trip && getOrInsert(this.rowIndexesByTrip, trip, () => []);
    });

    await feed.readRows('stop_times.txt', COLUMNS, (row) => {
      const rowIndexes = getRowIndexes(row.getRequiredText('trip_id'));
      if (!rowIndexes) return row.report('skipped', 'trip_id', 'rows whose trip is not in trips.txt');

      const stopIndex =
        stopIndexesById.get(row.getRequiredText('stop_id')) ?? row.reject('stop_id', 'is not in stops.txt');
      if (stopIndex === NO_INDEX) return row.report('skipped', 'stop_id', 'rows whose stop was skipped');
      if (this.stopIndexes.length === MAX_STOP_TIME_COUNT) {
        row.reject('trip_id', `exceeds the limit of ${MAX_STOP_TIME_COUNT} stop times`);
      }

      rowIndexes.push(this.stopIndexes.length);
      this.stopIndexes.push(stopIndex);
      this.sequences.push(row.getInteger('stop_sequence'));
      this.arrivalTimes.push(row.getTime('arrival_time'));
      this.departureTimes.push(row.getTime('departure_time'));
      this.pickupTypes.push(row.getInteger('pickup_type', SERVICE_TYPE_RANGE));
      this.dropOffTypes.push(row.getInteger('drop_off_type', SERVICE_TYPE_RANGE));
      this.headsignIndexes.push(getHeadsignIndex(row.getText('stop_headsign')));
    });
  }

  /** Returns new objects, in the order of the file's rows. */
  listStopTimes(trip: FeedTrip): StopTime[] {
    return (this.rowIndexesByTrip.get(trip) ?? []).map((rowIndex) => ({
      stopIndex: this.stopIndexes.get(rowIndex),
      sequence: this.sequences.get(rowIndex),
      arrivalTime: this.arrivalTimes.get(rowIndex),
      departureTime: this.departureTimes.get(rowIndex),
      canBoard: this.pickupTypes.get(rowIndex) !== NOT_AVAILABLE,
      canAlight: this.dropOffTypes.get(rowIndex) !== NOT_AVAILABLE,
      headsign: this.headsigns[this.headsignIndexes.get(rowIndex)],
    }));
  }
}
