import { formatGtfsTime } from '../../format-gtfs-time.js';
import { measureLength } from '../geometry/polyline.js';
import { convertToCoordinate } from '../geometry/projection.js';
import type { CsvRow } from '../output/file-formats.js';
import type { ServiceBand } from '../skeleton/bus-routes.js';
import { RAILWAY, type Station, STATIONS } from '../skeleton/railway.js';
import { createAgencyRow, createCalendarRows, createShapeRows, type GtfsFeed, listDepartures } from './gtfs-feed.js';

const RAIL_ROUTE_TYPE = 2;
const ROUTE_ID = 'wren-valley';
const SPEED_M_PER_MINUTE = 1400;
const DWELL_MINUTES = 1;

const STOPPING_BANDS: ServiceBand[] = [
  ['weekday', '05:42', '23:42', 30],
  ['saturday', '06:12', '23:42', 30],
  ['sunday', '07:42', '22:42', 60],
];
const EXPRESS_BANDS: ServiceBand[] = [
  ['weekday', '06:58', '19:58', 60],
  ['saturday', '08:58', '18:58', 60],
];
const EXPRESS_STATIONS = STATIONS.filter(({ name, isInRegion }) => !isInRegion || name === 'Wrenbridge');

export function createRailFeed(today: string): GtfsFeed {
  const trips = [0, 1].flatMap((directionId) => [
    ...createTrips(STATIONS, directionId, STOPPING_BANDS),
    ...createTrips(EXPRESS_STATIONS, directionId, EXPRESS_BANDS),
  ]);
  return {
    agency: [createAgencyRow('SHIR', 'Shires Railway', 'shires-railway.example')],
    calendar: createCalendarRows(['weekday', 'saturday', 'sunday'], today),
    routes: [
      {
        route_id: ROUTE_ID,
        agency_id: 'SHIR',
        route_short_name: '',
        route_long_name: 'Wren Valley Line',
        route_type: RAIL_ROUTE_TYPE,
      },
    ],
    stops: STATIONS.map(({ id, code, name, point, isStepFree }) => {
      const { lat, lon } = convertToCoordinate(point);
      return {
        stop_id: id,
        stop_code: code,
        stop_name: name,
        stop_lat: lat,
        stop_lon: lon,
        wheelchair_boarding: isStepFree ? 1 : 2,
      };
    }),
    trips: trips.map(({ trip }) => trip),
    stop_times: trips.flatMap(({ stopTimes }) => stopTimes),
    shapes: [...createShapeRows('line-0', RAILWAY), ...createShapeRows('line-1', RAILWAY.toReversed())],
  };
}

function createTrips(
  lineStations: Station[],
  directionId: number,
  bands: ServiceBand[],
): { trip: CsvRow; stopTimes: CsvRow[] }[] {
  const stations = directionId === 0 ? lineStations : lineStations.toReversed();
  const arrivalOffsets = stations.map((station, index) => {
    const [firstIndex, lastIndex] = [stations[0].trackIndex, station.trackIndex].sort((a, b) => a - b);
    return (
      Math.round(measureLength(RAILWAY.slice(firstIndex, lastIndex + 1)) / SPEED_M_PER_MINUTE) +
      index * 2 * DWELL_MINUTES
    );
  });

  return listDepartures(bands).map(({ serviceId, startMinutes }) => {
    const tripId = `train-${directionId}-${serviceId}-${startMinutes}`;
    const trip = {
      route_id: ROUTE_ID,
      service_id: serviceId,
      trip_id: tripId,
      trip_headsign: stations[stations.length - 1].name,
      direction_id: directionId,
      shape_id: `line-${directionId}`,
      wheelchair_accessible: 1,
    };
    const stopTimes = stations.map((station, index) => ({
      trip_id: tripId,
      arrival_time: formatGtfsTime((startMinutes + arrivalOffsets[index]) * 60),
      departure_time: formatGtfsTime(
        (startMinutes + arrivalOffsets[index] + (station.isInRegion ? DWELL_MINUTES : 0)) * 60,
      ),
      stop_id: station.id,
      stop_sequence: index + 1,
    }));
    return { trip, stopTimes };
  });
}
