import { basename } from 'node:path';

import { getErrorMessage } from '../../errors.js';
import { RegionFileError } from '../region-file-error.js';
import type { OsmData } from './osm-data.js';
import { readOsmPbf } from './read-osm-pbf.js';
import { readOsmXml } from './read-osm-xml.js';

/** Reads an `.osm.pbf` or `.osm` file, whose elements may be in any order. */
export async function readOsmFile(path: string): Promise<OsmData> {
  try {
    const osm = await (path.endsWith('.pbf') ? readOsmPbf(path) : readOsmXml(path));
    if (osm.nodes.size === 0) throw new Error('the file has no nodes');
    return osm;
  } catch (error) {
    throw new RegionFileError(basename(path), getErrorMessage(error));
  }
}
