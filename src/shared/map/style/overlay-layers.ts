import type { LayerSpecification, SymbolLayerSpecification } from '@maplibre/maplibre-react-native';

import { MAP_PALETTE, PALETTE, type ColorScheme, type Colors } from '../../theme/palette';
import type { OverlaySourceId } from '../overlay-sources';
import { PIN_COLOR_TOKENS, PIN_IMAGE_SCALE } from '../pin-appearance';
import { FONTS, interpolateByZoom, type Expression } from './expressions';

/** Below this zoom a bus stop is a dot. Above it, a stop is a dot only where its pin would overlap another. */
const BUS_PIN_MIN_ZOOM = 14.2;
/** From this zoom the two stops of a pair are far enough apart to draw both, with their directions and names. */
const BUS_DETAIL_MIN_ZOOM = 16.4;

const IS_BUS: Expression = ['==', ['get', 'kind'], 'bus'];
const IS_DIMMED: Expression = ['==', ['get', 'isDimmed'], true];

/** Returns the layers of each overlay source, bottom first. */
export function createOverlayLayers(colorScheme: ColorScheme): Record<OverlaySourceId, LayerSpecification[]> {
  const colors = PALETTE[colorScheme];
  return {
    lines: createLineLayers(colors),
    pins: createPinLayers(colorScheme),
    markers: createMarkerLayers(colorScheme),
    position: createPositionLayers(colors),
    selection: [
      {
        id: 'selected-pin',
        type: 'symbol',
        source: 'selection',
        layout: {
          'icon-image': ['concat', ['get', 'kind'], `-selected-${colorScheme}`],
          'icon-size': 1 / PIN_IMAGE_SCALE,
          'icon-allow-overlap': true,
        },
      },
    ],
  };
}

function createLineLayers(colors: Colors): LayerSpecification[] {
  const createLayers = (
    prefix: string,
    condition: Expression,
    opacity: number,
    width: number,
  ): LayerSpecification[] => {
    const createLayer = (name: string, pattern: string) =>
      ({
        id: `${prefix}-${name}`,
        type: 'line',
        source: 'lines',
        layout: { 'line-cap': 'round', 'line-join': 'round' },
        filter: ['all', condition, ['==', ['get', 'pattern'], pattern]],
      }) satisfies LayerSpecification;
    const getWidth = (extraWidth: number) =>
      interpolateByZoom({ 11: width + extraWidth, 17: 1.6 * width + extraWidth });
    const paint = {
      'line-color': ['get', 'color'] satisfies Expression,
      'line-opacity': opacity,
      'line-width': getWidth(0),
    };
    return [
      { ...createLayer('casing', 'solid'), paint: { 'line-color': colors.surface, 'line-width': getWidth(3.5) } },
      { ...createLayer('solid', 'solid'), paint },
      { ...createLayer('dotted', 'dotted'), paint: { ...paint, 'line-dasharray': [0.01, 1.7] } },
    ];
  };
  return [...createLayers('dimmed-line', IS_DIMMED, 0.38, 3.5), ...createLayers('line', ['!', IS_DIMMED], 1, 4.5)];
}

function createPinLayers(colorScheme: ColorScheme): LayerSpecification[] {
  const colors = PALETTE[colorScheme];
  const createPinLayer = (
    id: string,
    filter: Expression,
    layout: SymbolLayerSpecification['layout'],
  ): SymbolLayerSpecification => ({
    id,
    type: 'symbol',
    source: 'pins',
    filter,
    layout: { 'icon-image': ['concat', ['get', 'kind'], `-${colorScheme}`], 'icon-padding': 0, ...layout },
    paint: { 'icon-opacity': ['case', IS_DIMMED, 0.5, 1] },
  });
  const scaleIcon = (fromZoom: number, fromScale: number, toZoom: number) =>
    interpolateByZoom({ [fromZoom]: fromScale / PIN_IMAGE_SCALE, [toZoom]: 1 / PIN_IMAGE_SCALE });
  const busIconSize = scaleIcon(BUS_PIN_MIN_ZOOM, 0.8, BUS_DETAIL_MIN_ZOOM);

  return [
    {
      id: 'bus-dot',
      type: 'circle',
      source: 'pins',
      filter: IS_BUS,
      minzoom: 11.5,
      maxzoom: BUS_DETAIL_MIN_ZOOM,
      paint: {
        'circle-color': colors[PIN_COLOR_TOKENS.bus],
        'circle-radius': interpolateByZoom({ 11.5: 1, 13: 2.2, 15: 3.4 }),
        'circle-stroke-color': colors.surface,
        'circle-stroke-width': interpolateByZoom({ 11.5: 0.3, 14: 1.2 }),
      },
    },
    {
      ...createLabelLayer('bus-label', 'pins', colorScheme, colors.accent, 1.6),
      filter: IS_BUS,
      minzoom: BUS_DETAIL_MIN_ZOOM,
    },
    {
      ...createPinLayer('bus-pin', IS_BUS, {
        'icon-size': busIconSize,
        'icon-padding': interpolateByZoom({ 14: 14, 16: 0 }),
      }),
      minzoom: BUS_PIN_MIN_ZOOM,
      maxzoom: BUS_DETAIL_MIN_ZOOM,
    },
    {
      ...createPinLayer('bus-bearing', ['has', 'bearing'], {
        'icon-image': ['concat', 'bearing-', colorScheme],
        'icon-size': busIconSize,
        'icon-rotate': ['get', 'bearing'],
        'icon-allow-overlap': true,
        'icon-ignore-placement': true,
      }),
      minzoom: BUS_DETAIL_MIN_ZOOM,
    },
    {
      ...createPinLayer('bus-detail-pin', IS_BUS, { 'icon-size': busIconSize, 'icon-allow-overlap': true }),
      minzoom: BUS_DETAIL_MIN_ZOOM,
    },
    {
      ...createLabelLayer('major-label', 'pins', colorScheme, colors.foreground, 1.7),
      filter: ['match', ['get', 'kind'], ['station', 'parkride'], true, false],
      minzoom: 13.5,
    },
    createPinLayer('major-pin', ['!', IS_BUS], { 'icon-size': scaleIcon(9, 0.5, 14.5), 'icon-allow-overlap': true }),
  ];
}

function createMarkerLayers(colorScheme: ColorScheme): LayerSpecification[] {
  const { foreground, surface } = PALETTE[colorScheme];
  const color: Expression = ['to-color', ['coalesce', ['get', 'color'], foreground]];
  const isStop: Expression = ['==', ['get', 'kind'], 'stop'];
  const isEnd: Expression = ['==', ['get', 'kind'], 'end'];
  return [
    {
      id: 'stop-marker',
      type: 'circle',
      source: 'markers',
      filter: isStop,
      minzoom: 12,
      paint: {
        'circle-color': surface,
        'circle-radius': interpolateByZoom({ 12: 1.4, 17: 3.6 }),
        'circle-stroke-color': color,
        'circle-stroke-width': interpolateByZoom({ 12: 1, 17: 2 }),
      },
    },
    {
      id: 'marker',
      type: 'circle',
      source: 'markers',
      filter: ['!', isStop],
      paint: {
        'circle-color': ['case', isEnd, color, ['to-color', surface]],
        'circle-radius': ['match', ['get', 'kind'], 'end', 7, 'start', 5, 4],
        'circle-stroke-color': ['case', isEnd, ['to-color', surface], color],
        'circle-stroke-width': 3,
      },
    },
    { ...createLabelLayer('stop-marker-label', 'markers', colorScheme, foreground, 0.9), filter: isStop, minzoom: 15 },
    { ...createLabelLayer('marker-label', 'markers', colorScheme, foreground, 1.1), filter: ['!', isStop] },
  ];
}

function createPositionLayers(colors: Colors): LayerSpecification[] {
  return [
    {
      id: 'position-halo',
      type: 'circle',
      source: 'position',
      paint: { 'circle-color': colors.position, 'circle-opacity': 0.2, 'circle-radius': 22 },
    },
    {
      id: 'position',
      type: 'circle',
      source: 'position',
      paint: {
        'circle-color': colors.position,
        'circle-radius': 6.5,
        'circle-stroke-color': PALETTE.light.surface,
        'circle-stroke-width': 3,
      },
    },
  ];
}

function createLabelLayer(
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
