import type { Coordinate } from '../../geo/index.js';
import type { ServiceDate } from '../../routing/transit/calendar.js';
import type { WheelchairAccess } from '../../routing/transit/timetable.js';
import type { Finding, Findings } from '../findings.js';
import { describePositionFault, WORLD_BOUNDS } from '../position-fault.js';
import { quoteValue, RegionFileError } from '../region-file-error.js';
import type { CsvScanner } from './csv-scanner.js';
import { NO_TIME, parseGtfsTime } from './gtfs-time.js';

const MAX_INTEGER = 2 ** 31 - 1;
const WHEELCHAIR_ACCESS_VALUES: WheelchairAccess[] = ['unknown', 'accessible', 'inaccessible'];

/** Typed access to a scanner's current row. Every getter's error names the file, row, column and value. */
export class GtfsRow {
  constructor(
    private readonly fileName: string,
    private readonly scanner: CsvScanner,
    private readonly columnIndexes: Partial<Record<string, number>>,
    private readonly findings: Findings,
  ) {}

  getRequiredText(column: string): string {
    return this.getField(column) || this.reject(column, 'is empty');
  }

  /** Returns '' for an absent column or value. */
  getText(column: string): string {
    const text = this.getField(column);
    if (text !== 'NA') return text;
    this.report('repaired', column, 'values "NA", as R exports write them, read as empty');
    return '';
  }

  getInteger(column: string, options?: { fallback?: number; max?: number }): number {
    const text = this.getText(column);
    if (text === '' && options?.fallback !== undefined) return options.fallback;
    const value = Number(text);
    const max = options?.max ?? MAX_INTEGER;
    const isValid = text !== '' && Number.isInteger(value) && value >= 0 && value <= max;
    return isValid ? value : this.reject(column, `is not an integer from 0 to ${max}`);
  }

  /** Returns seconds from the service date's origin, or `NO_TIME` for an empty value. */
  getTime(column: string): number {
    const text = this.getText(column);
    if (text === '') return NO_TIME;
    return parseGtfsTime(text) ?? this.reject(column, 'is not a valid GTFS time');
  }

  getRequiredTime(column: string): number {
    const time = this.getTime(column);
    return time === NO_TIME ? this.reject(column, 'is empty') : time;
  }

  getDate(column: string): ServiceDate {
    const text = this.getRequiredText(column);
    const date = `${text.slice(0, 4)}-${text.slice(4, 6)}-${text.slice(6)}`;
    // Date rolls 30 February over to March, which the round trip detects.
    const isValid = /^\d{8}$/.test(text) && new Date(date).toJSON()?.startsWith(date);
    return isValid ? date : this.reject(column, 'is not a valid GTFS date (YYYYMMDD)');
  }

  getCoordinate(latColumn: string, lonColumn: string): Coordinate {
    const coordinate = { lat: this.getNumber(latColumn), lon: this.getNumber(lonColumn) };
    const fault = describePositionFault(coordinate, WORLD_BOUNDS);
    return fault ? this.reject(latColumn, `with ${lonColumn} ${coordinate.lon} ${fault}`) : coordinate;
  }

  getWheelchairAccess(column: string): WheelchairAccess {
    return WHEELCHAIR_ACCESS_VALUES[this.getInteger(column, { fallback: 0, max: 2 })];
  }

  report(kind: Finding['kind'], column: string, description: string): void {
    this.findings.add(kind, this.fileName, description, () => {
      return `row ${this.scanner.rowNumber}: ${column} ${quoteValue(this.getField(column))}`;
    });
  }

  reject(column: string, reason: string): never {
    const message = `${column} ${quoteValue(this.getField(column))} ${reason}`;
    throw new RegionFileError(this.fileName, message, this.scanner.rowNumber);
  }

  private getNumber(column: string): number {
    const value = Number(this.getRequiredText(column));
    return Number.isFinite(value) ? value : this.reject(column, 'is not a number');
  }

  private getField(column: string): string {
    const fieldIndex = this.columnIndexes[column];
    return fieldIndex === undefined ? '' : this.scanner.getField(fieldIndex);
  }
}
