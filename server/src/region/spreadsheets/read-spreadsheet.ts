import { parse, type Options } from 'csv-parse/sync';
import type { Findings } from '../findings.js';
import { getErrorMessage, quoteValue, RegionFileError } from '../region-file-error.js';
import { readTextFile } from '../text-file.js';
import { SpreadsheetRow } from './spreadsheet-row.js';

const DELIMITERS = [',', ';', '\t', '|'];
const MAX_ROW_LENGTH = 65_536;
const MAX_HEADER_ROW_NUMBER = 20;
const COLUMN_ALIASES = new Map([
  ['latitude', 'lat'],
  ['longitude', 'lon'],
  ['long', 'lon'],
  ['lng', 'lon'],
  ['telephone', 'phone'],
]);

const PARSE_OPTIONS: Options = {
  record_delimiter: ['\r\n', '\n', '\r'],
  relax_column_count: true,
  relax_quotes: true,
  ltrim: true,
  max_record_size: MAX_ROW_LENGTH,
};

export interface SpreadsheetFormat<Column extends string> {
  fileName: string;
  requiredColumns: readonly Column[];
  optionalColumns: readonly Column[];
  /** Set for a published format, whose other columns are not misspellings. */
  hasOtherColumns?: boolean;
}

/** Reads a CSV file as a spreadsheet program saves it. Returns undefined if the file does not exist. */
export async function readSpreadsheet<Column extends string>(
  directory: string,
  format: SpreadsheetFormat<Column>,
  findings: Findings,
): Promise<SpreadsheetRow<Column>[] | undefined> {
  const { fileName } = format;
  const text = await readTextFile(directory, fileName);
  if (text === undefined) return undefined;

  const { delimiter, rowIndex: headerIndex } = findHeader(text, format);
  const [header, ...records] = parseRecords(fileName, text, delimiter).slice(headerIndex);
  const cellIndexes = indexColumns(header, headerIndex + 1, format, findings);
  const columnCount = header.findLastIndex(Boolean) + 1;

  return records.flatMap((record, recordIndex) => {
    const rowNumber = headerIndex + recordIndex + 2;
    const isRepeatedHeader = record.every((cell, index) => cell === header[index]);
    if (isRepeatedHeader || !record.some(Boolean)) return [];
    if (record.slice(columnCount).some(Boolean)) {
      const reason = `has more values than the header has columns; check for an unquoted ${quoteValue(delimiter)}`;
      throw new RegionFileError(fileName, reason, rowNumber);
    }
    const cells = new Map(cellIndexes.map(([column, cellIndex]) => [column, record[cellIndex]]));
    return new SpreadsheetRow(fileName, rowNumber, cells);
  });
}

/** The header is the first row that has every required column under one of the delimiters. */
function findHeader(text: string, { fileName, requiredColumns }: SpreadsheetFormat<string>) {
  const candidates = DELIMITERS.flatMap((delimiter) => {
    const options = { ...PARSE_OPTIONS, delimiter, to: MAX_HEADER_ROW_NUMBER, skip_records_with_error: true };
    return parse(text.slice(0, MAX_ROW_LENGTH), options).map((record, rowIndex) => {
      const keys = record.map(getColumnKey);
      const missingColumns = requiredColumns.filter((column) => !keys.includes(getColumnKey(column)));
      return { delimiter, rowIndex, missingColumns };
    });
  });
  const best = candidates.sort((first, second) => first.missingColumns.length - second.missingColumns.length).at(0);
  if (best?.missingColumns.length === 0) return best;

  const missingColumns = best?.missingColumns ?? requiredColumns;
  throw new RegionFileError(fileName, `no header row with the required column ${missingColumns.join(', ')}`);
}

function parseRecords(fileName: string, text: string, delimiter: string): string[][] {
  try {
    const records = parse(text, { ...PARSE_OPTIONS, delimiter });
    return records.map((record) => record.map(normalizeCell));
  } catch (error) {
    throw new RegionFileError(fileName, `invalid CSV: ${getErrorMessage(error)}`);
  }
}

function normalizeCell(cell: string): string {
  return cell
    .normalize()
    .replaceAll('\u200B', '')
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim();
}

function indexColumns<Column extends string>(
  header: string[],
  rowNumber: number,
  format: SpreadsheetFormat<Column>,
  findings: Findings,
): [Column, number][] {
  const columns = [...format.requiredColumns, ...format.optionalColumns];
  const cellIndexes = new Map<Column, number>();
  header.forEach((title, cellIndex) => {
    const column = columns.find((candidate) => getColumnKey(candidate) === getColumnKey(title));
    if (column === undefined) {
      if (title !== '' && !format.hasOtherColumns) {
        findings.add(
          'warning',
          format.fileName,
          `column ${quoteValue(title)} is not one of ${columns.join(', ')}, and is ignored`,
          `row ${rowNumber}`,
        );
      }
    } else if (cellIndexes.has(column)) {
      throw new RegionFileError(format.fileName, `the header has two ${column} columns`, rowNumber);
    } else {
      cellIndexes.set(column, cellIndex);
    }
  });
  return [...cellIndexes];
}

/** Makes "Bay Name", "bay_name" and "bayName" equal. */
function getColumnKey(title: string): string {
  const key = title.toLowerCase().replace(/[^a-z\d]/g, '');
  return COLUMN_ALIASES.get(key) ?? key;
}
