import type { MultiPolygon } from 'geojson';
import { containsCoordinate } from '../../geo/index.js';
import type { RouteSummary, Stop } from '../../modules/stops/schemas.js';
import type { Timetable } from '../../routing/transit/timetable.js';
import type { Findings } from '../findings.js';
import type { OsmData } from '../osm/osm-data.js';
import { computeRegionBounds } from '../position-fault.js';
import { RegionFileError } from '../region-file-error.js';
import { NAPTAN_FILE_NAME, readNaptan } from '../spreadsheets/read-naptan.js';
import { readParkRideSites } from '../spreadsheets/read-park-ride-sites.js';
import { readStationFacilities } from '../spreadsheets/read-station-facilities.js';
import { buildDirectionLabels } from './direction-labels.js';
import { extractAmenities, findStationFacilities, listParkRideSites } from './osm-amenities.js';
import { createParkRideStop } from './park-ride-stops.js';
import { listTimetableStops } from './timetable-stops.js';

interface CatalogueSources {
  directory: string;
  boundary: MultiPolygon;
  timetable: Timetable;
  osm: OsmData;
  findings: Findings;
}

/** Returns the stops, stations and Park & Ride sites that the app lists, and the routes that serve them. */
export async function buildStopCatalogue({
  directory,
  boundary,
  timetable,
  osm,
  findings,
}: CatalogueSources): Promise<{ stops: Stop[]; routes: RouteSummary[] }> {
  const naptanStops = await readNaptan(directory, findings);
  const allStops = listTimetableStops(timetable, naptanStops);
  const stopsById = new Map(
    allStops.flatMap((stop) => [stop.id, ...stop.boardingStopIds].map((id) => [id, stop] as const)),
  );
  const insideStops = selectInsideStops(allStops, boundary);

  const amenities = extractAmenities(osm);
  const directionLabels = buildDirectionLabels(insideStops, stopsById, timetable);
  const facilitiesByStopId = await readStationFacilities(directory, stopsById, findings);
  for (const stop of insideStops) {
    if (stop.type === 'station') {
      stop.facilities = facilitiesByStopId
        ? (facilitiesByStopId.get(stop.id) ?? [])
        : findStationFacilities(stop, amenities);
      continue;
    }
    stop.directionLabel = directionLabels.get(stop.id);
    if (naptanStops && !naptanStops.has(stop.id)) {
      findings.add(
        'warning',
        NAPTAN_FILE_NAME,
        'bus stops with no row have no indicator or locality',
        `stop_id "${stop.id}"`,
      );
    }
  }

  const parkRideSites =
    (await readParkRideSites(directory, stopsById, computeRegionBounds(boundary), findings)) ??
    listParkRideSites(amenities).filter((site) => containsCoordinate(boundary, site));
  const stops = [...insideStops, ...parkRideSites.map((site) => createParkRideStop(site, allStops))];

  const routeIds = new Set(stops.flatMap((stop) => stop.routeIds));
  const routes = timetable.routes
    .filter((route) => routeIds.has(route.id))
    .map(({ id, number, name, operator, mode, color }) => ({ id, number, name, operator, mode, color }));
  return { stops, routes };
}

function selectInsideStops(stops: Stop[], boundary: MultiPolygon): Stop[] {
  const swappedStop = stops.find(({ lat, lon }) => containsCoordinate(boundary, { lat: lon, lon: lat }));
  if (swappedStop) {
    const { id, lat, lon } = swappedStop;
    throw new RegionFileError(
      'stops.txt',
      `stop_id "${id}" at stop_lat ${lat}, stop_lon ${lon} has latitude and longitude swapped`,
    );
  }
  const insideStops = stops.filter((stop) => containsCoordinate(boundary, stop));
  if (!insideStops.some((stop) => stop.routeIds.length > 0)) {
    throw new RegionFileError('gtfs', `no trip calls at a stop inside boundary.geojson (${stops.length} stops read)`);
  }
  return insideStops;
}
