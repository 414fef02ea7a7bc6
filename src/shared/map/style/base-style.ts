import type { LayerSpecification, StyleSpecification } from '@maplibre/maplibre-react-native';

import type { ColorScheme } from '../../theme/palette';
import type { OverlaySourceId } from '../overlay-sources';
import type { RegionBundle } from '../region-bundle';
import { BASE_SOURCE_ID } from './expressions';
import { createCoastLayers, createGroundLayers } from './ground-layers';
import { createLineLabelLayers, createPointLabelLayers } from './label-layers';
import { getStyleColors } from './style-colors';
import { createTransportLayers } from './transport-layers';

export function createBaseStyle(region: RegionBundle, colorScheme: ColorScheme): StyleSpecification {
  const colors = getStyleColors(colorScheme);
  return {
    version: 8,
    glyphs: region.glyphsUrl,
    sources: { [BASE_SOURCE_ID]: { type: 'vector', url: region.tilesUrl } },
    layers: [
      ...createGroundLayers(colors),
      ...createTransportLayers(colors, 'tunnel'),
      ...createTransportLayers(colors, 'ground'),
      ...createCoastLayers(colors),
      ...createTransportLayers(colors, 'bridge'),
      createAnchorLayer('dots'),
      ...createLineLabelLayers(colors),
      ...createPointLabelLayers(colors),
      createAnchorLayer('lines'),
      createAnchorLayer('pins'),
      createAnchorLayer('markers'),
      createAnchorLayer('position'),
      createAnchorLayer('selection'),
    ],
  };
}

/**
 * The layers of an overlay source are inserted before its anchor. That fixes the drawing order, whichever order the
 * native view adds its sources in.
 */
export function getAnchorLayerId(sourceId: OverlaySourceId, layer: LayerSpecification): string {
  // Dots take no part in label collisions, so they lie under the labels.
  return sourceId === 'pins' && layer.type === 'circle' ? 'dots-anchor' : `${sourceId}-anchor`;
}

function createAnchorLayer(name: OverlaySourceId | 'dots'): LayerSpecification {
  return { id: `${name}-anchor`, type: 'background', layout: { visibility: 'none' } };
}
