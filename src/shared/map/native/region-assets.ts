/// <reference types="expo/types/metro-require" />

export interface RegionAssets {
  /** Paths that start with `./`. */
  keys(): string[];
  <Module>(path: string): Module;
}

/** A context rather than imports, because `build-map` generates the directory and a fresh clone lacks it. */
export function getRegionAssets(): RegionAssets {
  return require.context('../../../../assets/region', true, /\.(json|pmtiles|pbf)$/);
}
