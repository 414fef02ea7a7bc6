import { RIGHT_ANGLE } from '../geometry/point.js';
import { convertToCoordinate } from '../geometry/projection.js';
import type { BusStop } from '../transit/bus-stops.js';
import type { CsvRow } from './file-formats.js';

/** Anticlockwise from east, like a heading. */
const COMPASS_POINTS = ['E', 'NE', 'N', 'NW', 'W', 'SW', 'S', 'SE'];

export function createNaptanRow(stop: BusStop): CsvRow {
  const { lat, lon } = convertToCoordinate(stop.point);
  const compassIndex = Math.round(stop.heading / (RIGHT_ANGLE / 2)) + COMPASS_POINTS.length;
  return {
    ATCOCode: stop.id,
    NaptanCode: stop.code,
    CommonName: stop.name,
    Street: stop.street,
    Indicator: stop.indicator,
    Bearing: COMPASS_POINTS[compassIndex % COMPASS_POINTS.length],
    LocalityName: stop.locality,
    Longitude: lon,
    Latitude: lat,
    StopType: 'BCT',
    Status: 'active',
  };
}
