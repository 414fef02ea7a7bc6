import type { Vehicle } from '../../modules/car-club/schemas.js';
import type { Findings } from '../findings.js';
import type { NamedBounds } from '../position-fault.js';
import { readSpreadsheet } from './read-spreadsheet.js';
import { assertUniqueColumn } from './spreadsheet-row.js';

const FORMAT = {
  fileName: 'car-club.csv',
  requiredColumns: ['id', 'model', 'bay_name', 'lat', 'lon'],
  optionalColumns: ['available'],
} as const;

export async function readVehicles(directory: string, bounds: NamedBounds, findings: Findings): Promise<Vehicle[]> {
  const rows = (await readSpreadsheet(directory, FORMAT, findings)) ?? [];
  assertUniqueColumn(rows, 'id');
  return rows.map((row) => ({
    id: row.getRequiredText('id'),
    model: row.getRequiredText('model'),
    bayName: row.getRequiredText('bay_name'),
    ...row.getCoordinate('lat', 'lon', bounds),
    available: row.getBoolean('available') ?? true,
  }));
}
