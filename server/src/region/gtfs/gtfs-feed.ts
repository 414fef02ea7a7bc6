import path from 'node:path';
import type { Finding, Findings } from '../findings.js';
import { RegionFileError } from '../region-file-error.js';
import type { ZipEntry } from '../zip-archive.js';
import { CsvScanner } from './csv-scanner.js';
import { GtfsRow } from './gtfs-row.js';

const REQUIRED_FILE_NAMES = ['agency.txt', 'stops.txt', 'routes.txt', 'trips.txt', 'stop_times.txt'];

/** The files of one GTFS archive. */
export class GtfsFeed {
  private readonly idPrefix: string;
  private readonly entriesByName: Map<string, ZipEntry>;

  constructor(
    readonly archiveName: string,
    entries: ZipEntry[],
    private readonly findings: Findings,
  ) {
    this.idPrefix = `${path.parse(archiveName).name}:`;
    this.entriesByName = indexFeedEntries(archiveName, entries);

    const missingNames = REQUIRED_FILE_NAMES.filter((name) => !this.entriesByName.has(name));
    if (!this.entriesByName.has('calendar.txt') && !this.entriesByName.has('calendar_dates.txt')) {
      missingNames.push('calendar.txt or calendar_dates.txt');
    }
    if (missingNames.length > 0) {
      throw new RegionFileError(archiveName, `not a GTFS feed; missing ${missingNames.join(', ')}`);
    }
  }

  /** Makes an id unique among feeds. */
  qualifyId(gtfsId: string): string {
    return this.idPrefix + gtfsId;
  }

  report(kind: Finding['kind'], description: string, example: string): void {
    this.findings.add(kind, this.archiveName, description, example);
  }

  /** Streams a file's data rows. An absent file has none. `row` is valid only during the call. */
  async readRows(name: string, requiredColumns: string[], handleRow: (row: GtfsRow) => void): Promise<void> {
    const entry = this.entriesByName.get(name);
    if (!entry) return;

    const fileName = `${this.archiveName}/${name}`;
    let row: GtfsRow | undefined;
    let columnCount = 0;
    const scanner: CsvScanner = new CsvScanner(fileName, () => {
      if (scanner.isBlankFrom(0)) return;
      if (!row) {
        columnCount = scanner.fieldCount;
        row = new GtfsRow(fileName, scanner, indexColumns(fileName, scanner, requiredColumns), this.findings);
      } else if (scanner.isBlankFrom(columnCount)) {
        handleRow(row);
      } else {
        const reason = `${scanner.fieldCount} values for ${columnCount} columns; check for an unquoted comma`;
        throw new RegionFileError(fileName, reason, scanner.rowNumber);
      }
    });

    for await (const chunk of entry.readChunks()) scanner.write(chunk);
    scanner.end();
  }
}

/** Publishers often zip the feed's directory rather than its files, so the feed is wherever stop_times.txt is. */
function indexFeedEntries(archiveName: string, entries: ZipEntry[]): Map<string, ZipEntry> {
  const files = entries.map((entry) => ({ entry, ...path.posix.parse(entry.name.toLowerCase()) }));
  const directories = files.filter(({ base }) => base === 'stop_times.txt').map(({ dir }) => dir);
  if (directories.length > 1) {
    throw new RegionFileError(archiveName, `holds ${directories.length} feeds; put each in its own zip file`);
  }
  const feedFiles = files.filter(({ dir }) => dir === (directories.at(0) ?? dir));
  return new Map(feedFiles.map(({ base, entry }) => [base, entry]));
}

function indexColumns(fileName: string, scanner: CsvScanner, requiredColumns: string[]): Record<string, number> {
  const columns = Array.from({ length: scanner.fieldCount }, (_, index) => scanner.getField(index).toLowerCase());
  const missingColumns = requiredColumns.filter((column) => !columns.includes(column));
  if (missingColumns.length > 0) {
    const reason = `the header lacks ${missingColumns.join(', ')}; GTFS files are comma-separated`;
    throw new RegionFileError(fileName, reason, scanner.rowNumber);
  }
  return Object.fromEntries(columns.map((column, index) => [column, index]));
}
