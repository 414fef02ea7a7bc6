import type { Feature, Geometry } from 'geojson';

/** The source layers that the app's map style reads. */
export type LayerName =
  | 'landuse'
  | 'water'
  | 'waterway'
  | 'sea'
  | 'building'
  | 'deck'
  | 'road'
  | 'rail'
  | 'ferry'
  | 'outside'
  | 'boundary'
  | 'line_label'
  | 'point_label';

export interface MapProperties {
  /** The lowest zoom at which the feature is shown. */
  minZoom: number;
  class?: string;
  name?: string;
  structure?: 'bridge' | 'tunnel';
  /** A slip road, or a railway siding. */
  isMinor?: true;
  /** Set on the features that the style draws above its mask, when they lie outside the coverage polygon. */
  isOutside?: boolean;
}

export interface MapFeature extends Feature<Geometry, MapProperties> {
  layer: LayerName;
}

/** What a set of tags becomes on the map. */
export interface Classification extends MapProperties {
  layer: LayerName;
}

export function createFeature({ layer, ...properties }: Classification, geometry: Geometry): MapFeature {
  return { type: 'Feature', layer, properties, geometry };
}
