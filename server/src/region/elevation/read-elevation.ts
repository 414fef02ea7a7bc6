import { existsSync } from 'node:fs';
import { readdir } from 'node:fs/promises';
import path from 'node:path';
import { text } from 'node:stream/consumers';

import { RegionFileError } from '../region-file-error.js';
import { MAX_TEXT_FILE_BYTES, readTextFile } from '../text-file.js';
import { readZipArchive } from '../zip-archive.js';
import { type AsciiGrid, parseAsciiGrid } from './ascii-grid.js';
import { createElevationModel, type ElevationModel } from './elevation-model.js';

const ZIP_LIMITS = { maxArchiveBytes: MAX_TEXT_FILE_BYTES, maxEntryCount: 1000, maxExpandedBytes: MAX_TEXT_FILE_BYTES };

/** Reads the OS Terrain 50 tiles in `directory`. Returns undefined if there are none. */
export async function readElevation(directory: string): Promise<ElevationModel | undefined> {
  if (!existsSync(directory)) return undefined;

  const grids: AsciiGrid[] = [];
  for (const fileName of (await readdir(directory)).sort()) {
    const displayName = `${path.basename(directory)}/${fileName}`;
    if (hasExtension(fileName, '.zip')) {
      grids.push(...(await readZippedGrids(path.join(directory, fileName), displayName)));
    } else if (hasExtension(fileName, '.asc')) {
      grids.push(parseAsciiGrid((await readTextFile(path.dirname(directory), displayName)) ?? '', displayName));
    }
  }
  return grids.length > 0 ? createElevationModel(grids) : undefined;
}

function hasExtension(fileName: string, extension: string): boolean {
  return path.extname(fileName).toLowerCase() === extension && !path.basename(fileName).startsWith('.');
}

function readZippedGrids(zipPath: string, displayName: string): Promise<AsciiGrid[]> {
  return readZipArchive(
    zipPath,
    displayName,
    async (entries) => {
      const grids = [];
      for (const entry of entries.filter(({ name }) => hasExtension(name, '.asc'))) {
        grids.push(parseAsciiGrid(await text(entry.readChunks()), `${displayName}/${entry.name}`));
      }
      if (grids.length === 0) {
        throw new RegionFileError(
          displayName,
          'holds no .asc file; expected an OS Terrain 50 tile in ASCII grid format',
        );
      }
      return grids;
    },
    ZIP_LIMITS,
  );
}
