import { existsSync } from 'node:fs';
import path from 'node:path';
import { getToday, systemClock } from '../src/clock.js';
import { resolveArgumentPath } from '../src/entry-point.js';
import { OperatorError } from '../src/errors.js';
import { buildMap } from '../src/region/map/build-map.js';
import { buildCachedDirectory, computeFingerprint } from './build-cache.js';
import { generateSampleRegion } from './sample-region/index.js';

const resolveSourcePath = (relativePath: string) => path.join(import.meta.dirname, '..', relativePath);

/** REGION_DIRECTORY, or the sample region generated for today. */
export async function prepareRegionDirectory(): Promise<string> {
  if (process.env.REGION_DIRECTORY) {
    const directory = resolveArgumentPath(process.env.REGION_DIRECTORY);
    if (!existsSync(directory)) throw new OperatorError(`REGION_DIRECTORY "${directory}" does not exist`);
    return directory;
  }

  const today = getToday(systemClock);
  const fingerprint = await computeFingerprint([resolveSourcePath('dev/sample-region')]);
  return buildCachedDirectory(`sample-region-${today}-${fingerprint}`, (directory) => {
    console.log('Generating the sample region');
    return generateSampleRegion(directory, today);
  });
}

export async function prepareMapDirectory(regionDirectory: string): Promise<string> {
  const fingerprint = await computeFingerprint([
    regionDirectory,
    ...['src/region/map', 'src/region/osm'].map(resolveSourcePath),
  ]);
  return buildCachedDirectory(`map-${fingerprint}`, (directory) => {
    console.log('Building the map');
    return buildMap(regionDirectory, directory);
  });
}

/** Changes when the region's files or the code that imports them changes. */
export function computeImportFingerprint(regionDirectory: string): Promise<string> {
  return computeFingerprint([
    regionDirectory,
    ...['src/geo', 'src/modules/places', 'src/region', 'src/routing'].map(resolveSourcePath),
  ]);
}
