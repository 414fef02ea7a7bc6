import type { Stop } from '../../modules/stops/schemas.js';
import type { Findings } from '../findings.js';
import type { NamedBounds } from '../position-fault.js';
import { quoteValue } from '../region-file-error.js';
import type { ParkRideSite } from '../stops/park-ride-stops.js';
import { readSpreadsheet } from './read-spreadsheet.js';
import { assertUniqueColumn } from './spreadsheet-row.js';

const FORMAT = {
  fileName: 'park-and-ride.csv',
  requiredColumns: ['id', 'name', 'lat', 'lon'],
  optionalColumns: ['spaces', 'hours', 'stop_ids'],
} as const;

/** Returns undefined if the file is absent. */
export async function readParkRideSites(
  directory: string,
  stopsById: Map<string, Stop>,
  bounds: NamedBounds,
  findings: Findings,
): Promise<ParkRideSite[] | undefined> {
  const rows = await readSpreadsheet(directory, FORMAT, findings);
  if (!rows) return undefined;
  assertUniqueColumn(rows, 'id');

  return rows.map((row) => ({
    id: row.getRequiredText('id'),
    name: row.getRequiredText('name'),
    ...row.getCoordinate('lat', 'lon', bounds),
    spaces: row.getCount('spaces'),
    hours: row.getText('hours'),
    servingStops: row
      .getText('stop_ids')
      ?.match(/[^\s,;|]+/g)
      ?.map(
        (stopId) =>
          stopsById.get(stopId) ??
          row.reject('stop_ids', `has an unknown stop id: no GTFS stop has ${quoteValue(stopId)}`),
      ),
  }));
}
