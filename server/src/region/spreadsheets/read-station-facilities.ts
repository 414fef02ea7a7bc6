import type { FacilityKind, StationFacility, Stop } from '../../modules/stops/schemas.js';
import type { Findings } from '../findings.js';
import { RegionFileError } from '../region-file-error.js';
import { readSpreadsheet } from './read-spreadsheet.js';
import { assertUniqueColumn } from './spreadsheet-row.js';

const FACILITY_COLUMNS: [FacilityKind, string][] = [
  ['toilets', 'toilets'],
  ['stepFree', 'step_free'],
  ['parking', 'parking'],
  ['cycleStorage', 'cycle_storage'],
  ['ticketOffice', 'ticket_office'],
  ['waitingRoom', 'waiting_room'],
];

const FORMAT = {
  fileName: 'station-facilities.csv',
  requiredColumns: ['stop_id'],
  optionalColumns: FACILITY_COLUMNS.flatMap(([, column]) => [column, `${column}_note`]),
};

/** Returns the facilities by station id, or undefined if the file is absent. */
export async function readStationFacilities(
  directory: string,
  stopsById: Map<string, Stop>,
  findings: Findings,
): Promise<Map<string, StationFacility[]> | undefined> {
  const rows = await readSpreadsheet(directory, FORMAT, findings);
  if (!rows) return undefined;
  assertUniqueColumn(rows, 'stop_id');

  const columns = FACILITY_COLUMNS.map(([, column]) => column);
  if (rows.length > 0 && !rows.some((row) => columns.some((column) => row.getText(column)))) {
    throw new RegionFileError(FORMAT.fileName, `no row has a value in any of ${columns.join(', ')}`);
  }

  return new Map(
    rows.map((row) => {
      const stopId = row.getRequiredText('stop_id');
      const stop =
        stopsById.get(stopId) ?? row.reject('stop_id', 'is an unknown stop id: no GTFS stop or station has it');
      if (stop.type !== 'station') row.reject('stop_id', `is the bus stop "${stop.name}", not a station`);

      const facilities = FACILITY_COLUMNS.filter(([, column]) => row.getBoolean(column)).map(([kind, column]) => ({
        stopId: stop.id,
        kind,
        note: row.getText(`${column}_note`),
      }));
      return [stop.id, facilities];
    }),
  );
}
