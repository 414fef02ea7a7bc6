import type { SymbolLayerSpecification } from '@maplibre/maplibre-react-native';

import { MAP_PALETTE, type ColorScheme } from '../../theme/palette';
import type { OverlaySourceId } from '../overlay-sources';
import { FONTS } from './expressions';

/** Draws each feature's `label` on whichever side of it has room. */
export function createOverlayLabelLayer(
  id: string,
  source: OverlaySourceId,
  colorScheme: ColorScheme,
  color: string,
  offsetEm: number,
): SymbolLayerSpecification {
  return {
    id,
    type: 'symbol',
    source,
    layout: {
      'text-field': ['get', 'label'],
      // Without `literal`, the native bridge cannot tell an array of strings from an expression.
      'text-font': ['literal', FONTS.medium],
      'text-size': 12,
      'text-line-height': 1.1,
      'text-max-width': 8,
      'text-variable-anchor': ['literal', ['top', 'bottom', 'left', 'right']],
      'text-radial-offset': offsetEm,
      'text-justify': 'auto',
    },
    paint: { 'text-color': color, 'text-halo-color': MAP_PALETTE[colorScheme].land, 'text-halo-width': 1.6 },
  };
}
