import type { LayerSpecification } from '@maplibre/maplibre-react-native';

import { PALETTE, type ColorScheme, type Colors } from '../../theme/palette';
import type { OverlaySourceId } from '../overlay-sources';
import { IS_DIMMED, interpolateByZoom, type Expression } from './expressions';
import { createOverlayLabelLayer } from './overlay-label-layer';
import { createPinLayers, createSelectedPinLayer } from './pin-layers';

/** Returns the layers of each overlay source, bottom first. */
export function createOverlayLayers(colorScheme: ColorScheme): Record<OverlaySourceId, LayerSpecification[]> {
  const colors = PALETTE[colorScheme];
  return {
    lines: createLineLayers(colors),
    pins: createPinLayers(colorScheme),
    markers: createMarkerLayers(colorScheme),
    position: createPositionLayers(colors),
    selection: [createSelectedPinLayer(colorScheme)],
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
    {
      ...createOverlayLabelLayer('stop-marker-label', 'markers', colorScheme, foreground, 0.9),
      filter: isStop,
      minzoom: 15,
    },
    { ...createOverlayLabelLayer('marker-label', 'markers', colorScheme, foreground, 1.1), filter: ['!', isStop] },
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
