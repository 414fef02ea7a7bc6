import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { convertToCoordinate } from './geometry/projection.js';
import { formatElevationGrid } from './output/elevation-grid.js';
import { createGtfsArchive, formatCsv } from './output/file-formats.js';
import { createNaptanRow } from './output/naptan-rows.js';
import { formatOsmXml } from './output/osm-xml.js';
import { Random } from './random.js';
import {
  CAR_CLUB_VEHICLES,
  CONTACTS,
  PARK_AND_RIDE_SITES,
  REGION_INFO,
  STATION_FACILITIES,
} from './skeleton/council.js';
import { BOUNDARY } from './skeleton/landscape.js';
import { buildTown } from './town/town.js';
import { createBusFeed } from './transit/bus-feed.js';
import { createBusPatterns, listServedStops } from './transit/bus-patterns.js';
import { createRailFeed } from './transit/rail-feed.js';

const SEED = 1086;

/**
 * Writes the fictional borough of Wrenbridge to `outputDirectory` as a region directory.
 * Only the calendars depend on `today` (YYYY-MM-DD): they run from 7 days before it to 120 days after it.
 */
export async function generateSampleRegion(outputDirectory: string, today: string): Promise<void> {
  const town = buildTown(new Random(SEED));
  const busPatterns = createBusPatterns(town.network);
  const boundaryRing = BOUNDARY.map(convertToCoordinate).map(({ lat, lon }) => [lon, lat]);

  const files = {
    'region.json': JSON.stringify(REGION_INFO, null, 2),
    'boundary.geojson': JSON.stringify({ type: 'Polygon', coordinates: [boundaryRing] }),
    'streets.osm': formatOsmXml(town),
    'gtfs/bus.zip': await createGtfsArchive(createBusFeed(busPatterns, today)),
    'gtfs/rail.zip': await createGtfsArchive(createRailFeed(today)),
    'elevation/wrenbridge.asc': formatElevationGrid(),
    'naptan-stops.csv': formatCsv(listServedStops(busPatterns).map(createNaptanRow)),
    'station-facilities.csv': formatCsv(STATION_FACILITIES),
    'park-and-ride.csv': formatCsv(PARK_AND_RIDE_SITES),
    'car-club.csv': formatCsv(CAR_CLUB_VEHICLES),
    'contacts.csv': formatCsv(CONTACTS),
  };
  for (const [name, content] of Object.entries(files)) {
    const filePath = path.join(outputDirectory, name);
    await mkdir(path.dirname(filePath), { recursive: true });
    await writeFile(filePath, content);
  }
}
