import { CsvError, parse, type Options } from 'csv-parse/sync';
import type { Findings } from '../findings.js';
import { quoteValue, RegionFileError } from '../region-file-error.js';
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
  trim: true,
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

  const { delimiter, headerRowNumber, offset } = findHeader(text, format);
  const [header, ...records] = parseRecords(fileName, text.slice(offset), delimiter, headerRowNumber);
  const cellIndexes = indexColumns(header, headerRowNumber, format, findings);
  const columnCount = header.findLastIndex(Boolean) + 1;

  return records.flatMap((record, recordIndex) => {
    const rowNumber = headerRowNumber + 1 + recordIndex;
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

/** The header is the first row that has every required column under one of the delimiters. Titles precede it. */
function findHeader(text: string, { fileName, requiredColumns }: SpreadsheetFormat<string>) {
  const lines = text.slice(0, MAX_ROW_LENGTH).split(/(?<=\n|\r(?!\n))/, MAX_HEADER_ROW_NUMBER);
  const candidates = lines.flatMap((_, lineIndex) =>
    DELIMITERS.map((delimiter) => {
      const keys = parseFirstRecord(lines.slice(lineIndex).join(''), delimiter).map(getColumnKey);
      const missingColumns = requiredColumns.filter((column) => !keys.includes(getColumnKey(column)));
      return { delimiter, lineIndex, missingColumns };
    }),
  );
  const [best] = candidates.sort((first, second) => first.missingColumns.length - second.missingColumns.length);
  if (best.missingColumns.length > 0) {
    throw new RegionFileError(fileName, `no header row with the required column ${best.missingColumns.join(', ')}`);
  }
  const offset = lines.slice(0, best.lineIndex).join('').length;
  return { delimiter: best.delimiter, headerRowNumber: best.lineIndex + 1, offset };
}

/** A row that is not valid CSV under `delimiter` is not the header, so it has no cells. */
function parseFirstRecord(text: string, delimiter: string): string[] {
  try {
    return parse(text, { ...PARSE_OPTIONS, delimiter, to: 1 }).at(0) ?? [];
  } catch {
    return [];
  }
}

function parseRecords(fileName: string, text: string, delimiter: string, firstRowNumber: number): string[][] {
  try {
    return parse(text, { ...PARSE_OPTIONS, delimiter }).map((record) => record.map(normalizeCell));
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
    const reason =
      error.code === 'CSV_MAX_RECORD_SIZE'
        ? `is longer than ${MAX_ROW_LENGTH} characters`
        : 'has an unclosed or misplaced quote';
    throw new RegionFileError(fileName, reason, firstRowNumber + Number(error.records));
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
