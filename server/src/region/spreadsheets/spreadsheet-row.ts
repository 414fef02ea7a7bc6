import type { Coordinate } from '../../geo/index.js';
import { describePositionFault, type NamedBounds } from '../position-fault.js';
import { quoteValue, RegionFileError } from '../region-file-error.js';

const TRUE_TEXT = /^(yes|y|true|1)$/i;
const FALSE_TEXT = /^(no|n|false|0)$/i;
/** Digits, optionally grouped in threes and followed by zero decimals, as a spreadsheet formats them. */
const COUNT_TEXT = /^(\d{1,6}|\d{1,3}[, ]\d{3})([.,]0{1,2})?$/;
/** A comma can only be a decimal separator in degrees. */
const DEGREES_TEXT = /^[-+]?\d*[.,]?\d+(e[-+]?\d+)?$/i;
const FORMULA_ERROR_TEXT = /^#(N\/A|REF!|VALUE!|NAME\?|DIV\/0!|NUM!|NULL!)$/;

/** Typed access to one row. Every getter's error names the file, row, column and value. */
export class SpreadsheetRow<Column extends string> {
  constructor(
    readonly fileName: string,
    readonly rowNumber: number,
    private readonly cells: Map<Column, string>,
  ) {}

  /** Returns undefined for a blank cell or an absent column. */
  getText(column: Column): string | undefined {
    const text = this.cells.get(column) || undefined;
    return text && FORMULA_ERROR_TEXT.test(text) ? this.reject(column, 'is a spreadsheet formula error') : text;
  }

  getRequiredText(column: Column): string {
    return this.getText(column) ?? this.reject(column, 'is empty');
  }

  getBoolean(column: Column): boolean | undefined {
    const text = this.getText(column);
    if (text === undefined) return undefined;
    if (TRUE_TEXT.test(text)) return true;
    return FALSE_TEXT.test(text) ? false : this.reject(column, 'is not Yes or No');
  }

  getCount(column: Column): number | undefined {
    const text = this.getText(column);
    if (text === undefined) return undefined;
    const digits = COUNT_TEXT.exec(text)?.[1] ?? this.reject(column, 'is not a whole number');
    return Number(digits.replace(/\D/, ''));
  }

  getCoordinate(latColumn: Column, lonColumn: Column, bounds: NamedBounds): Coordinate {
    const coordinate = { lat: this.getDegrees(latColumn), lon: this.getDegrees(lonColumn) };
    const fault = describePositionFault(coordinate, bounds);
    return fault ? this.reject(latColumn, `with ${lonColumn} "${coordinate.lon}" ${fault}`) : coordinate;
  }

  reject(column: Column, reason: string): never {
    const message = `${column} ${quoteValue(this.cells.get(column) ?? '')} ${reason}`;
    throw new RegionFileError(this.fileName, message, this.rowNumber);
  }

  private getDegrees(column: Column): number {
    const text = this.getRequiredText(column).replace('−', '-');
    return DEGREES_TEXT.test(text) ? Number(text.replace(',', '.')) : this.reject(column, 'is not decimal degrees');
  }
}

/** Refuses the second of two rows with the same value in `column`. */
export function assertUniqueColumn<Column extends string>(
  rows: SpreadsheetRow<Column>[],
  column: NoInfer<Column>,
): void {
  const rowNumbersByValue = new Map<string, number>();
  for (const row of rows) {
    const value = row.getRequiredText(column);
    if (rowNumbersByValue.has(value)) row.reject(column, `repeats row ${rowNumbersByValue.get(value)}`);
    rowNumbersByValue.set(value, row.rowNumber);
  }
}
