import type { Service } from '../../routing/transit/calendar.js';
import type { WheelchairAccess } from '../../routing/transit/timetable.js';
import { tidyName } from '../tidy-name.js';
import type { GtfsFeed } from './gtfs-feed.js';
import type { GtfsRow } from './gtfs-row.js';
import { readServices } from './read-services.js';
import { readShapes } from './read-shapes.js';

const MIN_HEADWAY_SECONDS = 30;

/** A trips.txt row with its references resolved. */
export interface FeedTrip {
  gtfsId: string;
  routeIndex: number;
  /** Undefined if no calendar file has the `service_id`. */
  service: Service | undefined;
  shape: Float32Array | undefined;
  directionId: 0 | 1 | undefined;
  headsign: string;
  blockId: string | undefined;
  wheelchairAccess: WheelchairAccess;
  /** The rows of frequencies.txt. Empty for an ordinary trip. */
  frequencies: { startTime: number; endTime: number; headwaySeconds: number }[];
}

export async function readTrips(feed: GtfsFeed, routeIndexes: Map<string, number>): Promise<Map<string, FeedTrip>> {
  const services = await readServices(feed);
  const shapes = await readShapes(feed);
  const trips = new Map<string, FeedTrip>();

  await feed.readRows('trips.txt', ['route_id', 'service_id', 'trip_id'], (row) => {
    const gtfsId = row.getRequiredText('trip_id');
    if (trips.has(gtfsId)) {
      row.report('skipped', 'trip_id', 'rows that repeat a trip_id');
      return;
    }
    const shapeId = row.getText('shape_id');
    if (shapeId !== '' && !shapes.has(shapeId)) {
      row.report('repaired', 'shape_id', 'trips whose shape is not in shapes.txt kept without one');
    }
    const blockId = row.getText('block_id');

    trips.set(gtfsId, {
      gtfsId,
      routeIndex: routeIndexes.get(row.getRequiredText('route_id')) ?? row.reject('route_id', 'is not in routes.txt'),
      service: services.get(row.getRequiredText('service_id')),
      shape: shapes.get(shapeId),
      directionId: parseDirectionId(row),
      headsign: tidyName(row.getText('trip_headsign')),
      blockId: blockId === '' ? undefined : feed.qualifyId(blockId),
      wheelchairAccess: row.getWheelchairAccess('wheelchair_accessible'),
      frequencies: [],
    });
  });
  await readFrequencies(feed, trips);
  return trips;
}

function parseDirectionId(row: GtfsRow): FeedTrip['directionId'] {
  const text = row.getText('direction_id');
  if (text === '0') return 0;
  if (text === '1') return 1;
  if (text !== '')
    row.report('repaired', 'direction_id', 'trips with an invalid direction_id, inferred from their stops');
  return undefined;
}

async function readFrequencies(feed: GtfsFeed, trips: Map<string, FeedTrip>): Promise<void> {
  await feed.readRows('frequencies.txt', ['trip_id', 'start_time', 'end_time', 'headway_secs'], (row) => {
    const trip = trips.get(row.getRequiredText('trip_id'));
    const startTime = row.getRequiredTime('start_time');
    const endTime = row.getRequiredTime('end_time');
    const headwaySeconds = row.getInteger('headway_secs');
    if (headwaySeconds < MIN_HEADWAY_SECONDS) row.reject('headway_secs', `is less than ${MIN_HEADWAY_SECONDS}`);
    if (endTime < startTime) row.reject('end_time', 'is before start_time');

    if (trip) trip.frequencies.push({ startTime, endTime, headwaySeconds });
    else row.report('skipped', 'trip_id', 'rows whose trip is not in trips.txt');
  });
}
