import { existsSync } from 'node:fs';
import { readdir } from 'node:fs/promises';
import path from 'node:path';
import { RegionFileError } from './region-file-error.js';

const OSM_FILE_NAMES = ['streets.osm.pbf', 'streets.osm'];

export function findOsmPath(directory: string): string {
  const osmPaths = OSM_FILE_NAMES.map((fileName) => path.join(directory, fileName)).filter(existsSync);
  if (osmPaths.length === 1) return osmPaths[0];
  const reason = osmPaths.length === 0 ? 'required file not found' : 'only one of them is allowed';
  throw new RegionFileError(OSM_FILE_NAMES.join(' or '), `${reason} in ${directory}`);
}

/** Sorted, because the first feed's version of a shared stop is the one that is kept. */
export async function listFeedPaths(directory: string): Promise<string[]> {
  const feedDirectory = path.join(directory, 'gtfs');
  const fileNames = await readdir(feedDirectory).catch(() => []);
  const zipNames = fileNames.filter((fileName) => /^[^.].*\.zip$/i.test(fileName)).sort();
  if (zipNames.length === 0) throw new RegionFileError('gtfs', `no .zip feed found in ${feedDirectory}`);
  return zipNames.map((fileName) => path.join(feedDirectory, fileName));
}

/** Returns the CSV files that no reader opens. A misnamed spreadsheet would otherwise go unnoticed. */
export async function listUnreadSpreadsheets(directory: string): Promise<string[]> {
  const knownNames = ['naptan-stops', 'station-facilities', 'park-and-ride', 'car-club', 'contacts'].map(
    (name) => `${name}.csv`,
  );
  const fileNames = await readdir(directory);
  return fileNames.filter((fileName) => /\.(csv|xlsx?|ods)$/i.test(fileName) && !knownNames.includes(fileName));
}
