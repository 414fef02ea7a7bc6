import { formatGtfsTime } from '../../format-gtfs-time.js';
import { convertToCoordinate } from '../geometry/projection.js';
import type { CsvRow } from '../output/file-formats.js';
import { BUS_ROUTES } from '../skeleton/bus-routes.js';
import { type BusPattern, listServedStops } from './bus-patterns.js';
import {
  createAgencyRow,
  createCalendarRows,
  createSchoolHolidayRows,
  createShapeRows,
  type GtfsFeed,
  listDepartures,
} from './gtfs-feed.js';

const BUS_ROUTE_TYPE = 3;
/** With a 20-minute headway and a lap of under 40 minutes, each of two buses takes every second lap. */
const CIRCULAR_VEHICLE_COUNT = 2;

export function createBusFeed(patterns: BusPattern[], today: string): GtfsFeed {
  const trips = patterns.flatMap(createTrips);
  return {
    agency: [
      createAgencyRow('WBUS', 'Wrenbridge Buses', 'wrenbridge-buses.example'),
      createAgencyRow('VALE', 'Vale Coaches', 'vale-coaches.example'),
    ],
    calendar: createCalendarRows(['weekday', 'saturday', 'sunday', 'daily', 'school'], today),
    calendar_dates: createSchoolHolidayRows(today),
    routes: BUS_ROUTES.map((route) => ({
      route_id: route.number,
      agency_id: route.agencyId,
      route_short_name: route.number,
      route_long_name: route.name,
      route_type: BUS_ROUTE_TYPE,
      route_color: route.color ?? '',
    })),
    stops: listServedStops(patterns).map((stop) => {
      const { lat, lon } = convertToCoordinate(stop.point);
      return {
        stop_id: stop.id,
        stop_code: stop.code,
        stop_name: stop.name,
        stop_lat: lat,
        stop_lon: lon,
        wheelchair_boarding: 1,
      };
    }),
    trips: trips.map(({ trip }) => trip),
    stop_times: trips.flatMap(({ stopTimes }) => stopTimes),
    shapes: patterns
      .filter(({ route }) => !route.isSparselyDescribed)
      .flatMap((pattern) => createShapeRows(getPatternId(pattern), pattern.shape)),
  };
}

function getPatternId({ route, directionId, branchIndex }: BusPattern): string {
  return `${route.number}-${directionId}-${branchIndex}`;
}

function createTrips(pattern: BusPattern): { trip: CsvRow; stopTimes: CsvRow[] }[] {
  const { route, directionId, branchIndex, calls } = pattern;
  const lastStop = calls[calls.length - 1].stop;
  const isCircular = calls[0].stop === lastStop;
  const departures = listDepartures(directionId === 1 ? (route.returnBands ?? route.bands) : route.bands);

  return departures
    .filter((_, index) => index % route.branches.length === branchIndex)
    .map(({ serviceId, startMinutes }, index) => {
      const tripId = `${getPatternId(pattern)}-${serviceId}-${startMinutes}`;
      const trip = {
        route_id: route.number,
        service_id: serviceId,
        trip_id: tripId,
        trip_headsign: isCircular
          ? `${route.name} ${directionId === 0 ? 'clockwise' : 'anticlockwise'}`
          : lastStop.name,
        direction_id: directionId,
        block_id: isCircular ? `${getPatternId(pattern)}-${serviceId}-${index % CIRCULAR_VEHICLE_COUNT}` : '',
        shape_id: route.isSparselyDescribed ? '' : getPatternId(pattern),
        wheelchair_accessible: route.isSparselyDescribed ? 0 : 1,
      };
      const stopTimes = calls.map(({ stop, offsetMinutes }, callIndex) => {
        const time = formatGtfsTime((startMinutes + offsetMinutes) * 60);
        return {
          trip_id: tripId,
          arrival_time: time,
          departure_time: time,
          stop_id: stop.id,
          stop_sequence: callIndex + 1,
          timepoint: Number(stop.isTimingPoint),
        };
      });
      return { trip, stopTimes };
    });
}
