import type { MultiPolygon } from 'geojson';
import type { Vehicle } from '../modules/car-club/schemas.js';
import type { Contact } from '../modules/contacts/schemas.js';
import type { PlaceIndex } from '../modules/places/place-index.js';
import type { RouteSummary, Stop } from '../modules/stops/schemas.js';
import type { StreetGraph } from '../routing/street/street-graph.js';
import type { ServiceDate } from '../routing/transit/calendar.js';
import type { Timetable } from '../routing/transit/timetable.js';
import type { TransitLinks } from '../routing/transit/transit-links.js';
import type { RegionInfo } from './region-info.js';

/** Increment on any change to `RegionData` or the types inside it. A server loads only its own format. */
export const REGION_FORMAT_VERSION = 1;

/** What an import computes and stores: plain data and typed arrays, which survive `v8.serialize`. */
export type RegionData = {
  info: RegionInfo;
  boundary: MultiPolygon;
  /** Only the stops that the app lists. `timetable.stops` also has those outside the boundary. */
  stops: Stop[];
  /** The routes that serve `stops`. */
  routes: RouteSummary[];
  contacts: Contact[];
  vehicles: Vehicle[];
  timetable: Timetable;
  timetableStartDate: ServiceDate;
  timetableEndDate: ServiceDate;
  streetGraph: StreetGraph;
  transitLinks: TransitLinks;
  placeIndex: PlaceIndex;
};

export interface RegionVersion {
  /** Unique to one import. */
  version: string;
  importedAt: Date;
}

/** One import in memory. It never changes; a new import is a new object. */
export interface Region extends RegionData, RegionVersion {
  stopsById: Map<string, Stop>;
}

export function createRegion(data: RegionData, regionVersion: RegionVersion): Region {
  return {
    ...data,
    ...regionVersion,
    stopsById: new Map(data.stops.map((stop) => [stop.id, stop])),
  };
}
