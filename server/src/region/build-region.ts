import { randomUUID } from 'node:crypto';
import path from 'node:path';
import { buildPlaceIndex } from '../modules/places/place-index.js';
import { buildTransitLinks } from '../routing/transit/transit-links.js';
import { readBoundary } from './boundary.js';
import { readElevation } from './elevation/read-elevation.js';
import { Findings } from './findings.js';
import { readTimetable, type FeedSummary } from './gtfs/read-timetable.js';
import { computeTimetablePeriod } from './gtfs/timetable-period.js';
import { buildStreetGraph } from './osm/build-street-graph.js';
import { readOsmFile } from './osm/read-osm-file.js';
import { extractPlaces } from './places/extract-places.js';
import { computeRegionBounds, describePositionFault } from './position-fault.js';
import { findOsmPath, listFeedPaths, listUnreadSpreadsheets } from './region-directory.js';
import { RegionFileError } from './region-file-error.js';
import { readRegionInfo, REGION_INFO_FILE_NAME } from './region-info.js';
import { createRegion, type Region, type RegionData } from './region.js';
import { readContacts } from './spreadsheets/read-contacts.js';
import { readVehicles } from './spreadsheets/read-vehicles.js';
import { buildStopCatalogue } from './stops/stop-catalogue.js';

export interface RegionBuild {
  data: RegionData;
  feeds: FeedSummary[];
  findings: Findings;
}

/** Reads a region directory and computes everything that would otherwise slow a server's start. */
export async function buildRegionData(
  directory: string,
  reportProgress?: (line: string) => void,
): Promise<RegionBuild> {
  const findings = new Findings();

  reportProgress?.(`Reading ${directory}`);
  const councilData = await readCouncilData(directory, findings);
  const { boundary } = councilData;
  const osmPath = findOsmPath(directory);

  reportProgress?.('Reading timetables');
  const { timetable, feeds } = await readTimetable(await listFeedPaths(directory), findings);
  const period = computeTimetablePeriod(timetable.services);

  reportProgress?.('Reading streets and elevation');
  const osm = await readOsmFile(osmPath);
  const elevation = await readElevation(path.join(directory, 'elevation'));

  reportProgress?.('Building the stop catalogue');
  const { stops, routes } = await buildStopCatalogue({ directory, boundary, timetable, osm, findings });

  reportProgress?.('Building the street graph');
  const streetGraph = buildStreetGraph(osm, elevation);

  reportProgress?.('Linking stops and routes to the streets');
  const transitLinks = buildTransitLinks(timetable, streetGraph);

  reportProgress?.('Indexing places');
  const placeIndex = buildPlaceIndex(extractPlaces(osm, boundary, stops));

  const data: RegionData = {
    ...councilData,
    stops,
    routes,
    timetable,
    timetableStartDate: period.startDate,
    timetableEndDate: period.endDate,
    streetGraph,
    transitLinks,
    placeIndex,
  };
  return { data, feeds, findings };
}

/** Builds a region in memory without a database, for tests and benchmarks. */
export async function buildRegion(directory: string): Promise<Region> {
  const { data } = await buildRegionData(directory);
  return createRegion(data, { version: randomUUID(), importedAt: new Date() });
}

/** Reads the small files first, so that a mistake in one is reported at once. */
async function readCouncilData(directory: string, findings: Findings) {
  const info = await readRegionInfo(directory);
  const boundary = await readBoundary(directory);
  const bounds = computeRegionBounds(boundary);

  const centerFault = describePositionFault(info.center, bounds);
  if (centerFault) {
    throw new RegionFileError(REGION_INFO_FILE_NAME, `center ${JSON.stringify(info.center)} ${centerFault}`);
  }
  const vehicles = await readVehicles(directory, bounds, findings);
  if (vehicles.length > 0 && !info.carClubBookingUrl) {
    throw new RegionFileError(REGION_INFO_FILE_NAME, 'carClubBookingUrl is required because car-club.csv lists cars');
  }
  for (const fileName of await listUnreadSpreadsheets(directory)) {
    findings.add('warning', fileName, 'not read, because it is not the name of a region file', fileName);
  }
  return { info, boundary, vehicles, contacts: await readContacts(directory, findings) };
}
