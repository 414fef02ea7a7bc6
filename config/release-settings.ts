import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';

function readRegionName(filePath: string): string | undefined {
  if (!existsSync(filePath)) return undefined;
  // trim() also removes a byte-order mark, which JSON.parse rejects.
  return (JSON.parse(readFileSync(filePath, 'utf8').trim()) as { name?: string }).name?.trim();
}

/** Throws unless a release bundle would use HTTPS and contain the map of REGION_DIRECTORY. */
export function assertReleaseSettings(environment: Record<string, string | undefined>, mapDirectory: string): void {
  const { EXPO_PUBLIC_API_URL: apiUrl = '', REGION_DIRECTORY: regionDirectory } = environment;
  if (!apiUrl.startsWith('https://')) {
    throw new Error(`A release build requires EXPO_PUBLIC_API_URL to be an https:// address; it is "${apiUrl}"`);
  }

  const regionName = regionDirectory && readRegionName(path.join(regionDirectory, 'region.json'));
  if (!regionName) throw new Error('A release build requires REGION_DIRECTORY to name a directory with region.json');

  if (readRegionName(path.join(mapDirectory, 'manifest.json')) !== regionName) {
    throw new Error(
      `assets/region does not hold the map of ${regionName}. ` +
        'Run: npm --prefix server run cli -- build-map "$REGION_DIRECTORY" assets/region',
    );
  }
}
