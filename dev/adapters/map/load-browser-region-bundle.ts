import axios from 'axios';

import {
  GLYPHS_DIRECTORY_NAME,
  MANIFEST_FILE_NAME,
  TILES_FILE_NAME,
  createRegionBundle,
  type RegionBundle,
  type RegionManifest,
} from '../../../src/shared/map/region-bundle';

/** `directoryUrl` serves the output of `build-map`, with support for HTTP Range requests. */
export async function loadBrowserRegionBundle(directoryUrl: string): Promise<RegionBundle> {
  const baseUrl = new URL(directoryUrl, window.location.href).href.replace(/\/$/, '');
  const { data: manifest } = await axios.get<RegionManifest>(`${baseUrl}/${MANIFEST_FILE_NAME}`);
  return createRegionBundle(manifest, `${baseUrl}/${TILES_FILE_NAME}`, `${baseUrl}/${GLYPHS_DIRECTORY_NAME}`);
}
