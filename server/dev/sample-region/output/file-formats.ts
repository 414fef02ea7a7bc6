import { buffer } from 'node:stream/consumers';
import { stringify } from 'csv-stringify/sync';
import { ZipFile } from 'yazl';

export type CsvRow = Record<string, string | number>;

/** A fixed modification time keeps the archives identical between runs. */
const ENTRY_TIME = new Date(2000, 0, 1);

/** The first row's keys are the columns. */
export function formatCsv(rows: CsvRow[]): string {
  return stringify(rows, { header: true });
}

export function createGtfsArchive(feed: Record<string, CsvRow[]>): Promise<Buffer> {
  const archive = new ZipFile();
  for (const [name, rows] of Object.entries(feed)) {
    archive.addBuffer(Buffer.from(formatCsv(rows)), `${name}.txt`, { mtime: ENTRY_TIME });
  }
  archive.end();
  return buffer(archive.outputStream);
}
