import { Asset } from 'expo-asset';
import { Directory, File, Paths } from 'expo-file-system';

import {
  GLYPHS_DIRECTORY_NAME,
  MANIFEST_FILE_NAME,
  TILES_FILE_NAME,
  createRegionBundle,
  type RegionBundle,
  type RegionManifest,
} from '../region-bundle';
import { getRegionAssets } from './region-assets';

/**
 * MapLibre Native reads tiles and glyphs from files, which it cannot find inside the app's package. Runs on every
 * launch, since the system may have purged the cache and an update may have changed the assets.
 */
export async function loadNativeRegionBundle(): Promise<RegionBundle> {
  const assets = getRegionAssets();
  if (!assets.keys().includes(`./${MANIFEST_FILE_NAME}`)) {
    throw new Error(`assets/region/${MANIFEST_FILE_NAME} is missing from the bundle; run build-map first`);
  }

  const glyphsDirectory = new Directory(Paths.cache, GLYPHS_DIRECTORY_NAME);
  const glyphsPrefix = `./${GLYPHS_DIRECTORY_NAME}/`;
  async function copyGlyphRange(path: string) {
    const destination = new File(glyphsDirectory, path.slice(glyphsPrefix.length));
    destination.parentDirectory.create({ intermediates: true, idempotent: true });
    await new File(await extractAsset(assets<number>(path))).copy(destination, { overwrite: true });
  }

  const [archiveUri] = await Promise.all([
    extractAsset(assets<number>(`./${TILES_FILE_NAME}`)),
    ...assets
      .keys()
      .filter((path) => path.startsWith(glyphsPrefix))
      .map(copyGlyphRange),
  ]);
  return createRegionBundle(assets<RegionManifest>(`./${MANIFEST_FILE_NAME}`), archiveUri, glyphsDirectory.uri);
}

async function extractAsset(moduleId: number): Promise<string> {
  const { localUri, name } = await Asset.fromModule(moduleId).downloadAsync();
  if (!localUri) throw new Error(`Asset "${name}" has no localUri after downloadAsync`);
  return localUri;
}
