import type { LayerSpecification, SymbolLayerSpecification } from '@maplibre/maplibre-react-native';

import { PALETTE, type ColorScheme } from '../../theme/palette';
import type { PinKind } from '../map-types';
import { PIN_COLOR_TOKENS, PIN_IMAGE_SCALE } from '../pin-appearance';
import { IS_DIMMED, interpolateByZoom, type Expression } from './expressions';
import { createOverlayLabelLayer } from './overlay-label-layer';

// Bus stops and cars are dots below these zooms. Above them, each that has room is a pin.
const BUS_PIN_MIN_ZOOM = 14.2;
const CAR_PIN_MIN_ZOOM = 12.2;
/** From this zoom the two stops of a pair are far enough apart to draw both, with their directions and names. */
const BUS_DETAIL_MIN_ZOOM = 16.4;

/** Bottom first; a later layer wins a collision. */
export function createPinLayers(colorScheme: ColorScheme): LayerSpecification[] {
  const colors = PALETTE[colorScheme];
  const createDotLayer = (kind: PinKind, radii: Record<number, number>): LayerSpecification => ({
    id: `${kind}-dot`,
    type: 'circle',
    source: 'pins',
    filter: matchKind(kind),
    paint: {
      'circle-color': colors[PIN_COLOR_TOKENS[kind]],
      'circle-radius': interpolateByZoom(radii),
      'circle-stroke-color': colors.surface,
      'circle-stroke-width': interpolateByZoom({ 12: 0, 14: 1.2 }),
    },
  });
  const createPinLayer = (
    id: string,
    filter: Expression,
    minzoom: number,
    layout: SymbolLayerSpecification['layout'],
  ): SymbolLayerSpecification => ({
    id,
    type: 'symbol',
    source: 'pins',
    filter,
    minzoom,
    layout: {
      'icon-image': ['concat', ['get', 'kind'], ['case', IS_DIMMED, '-dimmed-', '-'], colorScheme],
      ...layout,
    },
  });
  const isBus = matchKind('bus');
  const isMajor = matchKind('station', 'parkride');
  const busIconSize = growIcon(BUS_PIN_MIN_ZOOM, 0.85, BUS_DETAIL_MIN_ZOOM);

  return [
    { ...createDotLayer('bus', { 11.5: 0.5, 13: 2.2, 14: 3 }), minzoom: 11.5, maxzoom: BUS_PIN_MIN_ZOOM },
    createDotLayer('car', { 9: 2, 13: 4.5 }),
    {
      ...createOverlayLabelLayer('bus-label', 'pins', colorScheme, colors.accent, 1.7),
      filter: isBus,
      minzoom: BUS_DETAIL_MIN_ZOOM,
    },
    {
      ...createOverlayLabelLayer('station-label', 'pins', colorScheme, colors.info, 1.7),
      filter: matchKind('station'),
      minzoom: 13.5,
    },
    {
      ...createPinLayer('bus-pin', isBus, BUS_PIN_MIN_ZOOM, {
        'icon-size': busIconSize,
      }),
      maxzoom: BUS_DETAIL_MIN_ZOOM,
    },
    createPinLayer('bus-bearing', ['has', 'bearing'], BUS_DETAIL_MIN_ZOOM, {
      'icon-image': ['concat', 'bearing-', colorScheme],
      'icon-size': busIconSize,
      'icon-rotate': ['get', 'bearing'],
      'icon-allow-overlap': true,
      'icon-ignore-placement': true,
    }),
    createPinLayer('bus-detail-pin', isBus, BUS_DETAIL_MIN_ZOOM, {
      'icon-size': busIconSize,
      'icon-allow-overlap': true,
    }),
    createPinLayer('car-pin', matchKind('car'), CAR_PIN_MIN_ZOOM, {
      'icon-size': growIcon(CAR_PIN_MIN_ZOOM, 0.8, 14.5),
    }),
    createPinLayer('major-pin', isMajor, 0, { 'icon-size': growIcon(9, 0.5, 14.5), 'icon-allow-overlap': true }),
  ];
}

export function createSelectedPinLayer(colorScheme: ColorScheme): LayerSpecification {
  return {
    id: 'selected-pin',
    type: 'symbol',
    source: 'selection',
    layout: {
      'icon-image': ['concat', ['get', 'kind'], `-selected-${colorScheme}`],
      'icon-size': 1 / PIN_IMAGE_SCALE,
      'icon-allow-overlap': true,
    },
  };
}

function matchKind(...kinds: PinKind[]): Expression {
  return ['match', ['get', 'kind'], kinds, true, false];
}

/** The icon is `fromScale` of its full size at `fromZoom`, and reaches its full size at `toZoom`. */
function growIcon(fromZoom: number, fromScale: number, toZoom: number): Expression {
  return interpolateByZoom({ [fromZoom]: fromScale / PIN_IMAGE_SCALE, [toZoom]: 1 / PIN_IMAGE_SCALE });
}
