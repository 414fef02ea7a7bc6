import type { SymbolLayerSpecification } from '@maplibre/maplibre-react-native';

import { COVERAGE_OPACITY, FONTS, interpolateByZoom, matchClass, selectSourceLayer } from './expressions';
import type { StyleColors } from './style-colors';

interface LabelStyle {
  id: string;
  classes: string[];
  color: string;
  haloColor?: string;
  maxZoom?: number;
  layout: SymbolLayerSpecification['layout'];
}

/** Later layers win collisions. */
export function createLineLabelLayers(colors: StyleColors): SymbolLayerSpecification[] {
  const alongLine = { 'symbol-placement': 'line', 'text-max-angle': 32, 'text-letter-spacing': 0.02 } as const;
  const styles: LabelStyle[] = [
    {
      id: 'waterway-label',
      classes: ['river', 'stream'],
      color: colors.waterText,
      haloColor: colors.water,
      layout: {
        ...alongLine,
        'symbol-spacing': 380,
        'text-font': FONTS.italic,
        'text-size': interpolateByZoom({ 12: 11, 17: 14 }),
        'text-letter-spacing': 0.1,
      },
    },
    {
      id: 'minor-street-label',
      classes: ['minor', 'pedestrian', 'service', 'cycleway', 'path'],
      color: colors.streetText,
      haloColor: colors.minorRoad,
      layout: {
        ...alongLine,
        'text-size': interpolateByZoom({ 14: 9.5, 16: 11, 19: 15 }),
        'text-padding': interpolateByZoom({ 14: 14, 16: 2 }),
      },
    },
    {
      id: 'road-number-label',
      classes: ['number'],
      color: colors.roadNumberText,
      haloColor: colors.land,
      layout: {
        'symbol-placement': 'line',
        'symbol-spacing': 420,
        'text-font': FONTS.medium,
        'text-size': 10.5,
        'text-letter-spacing': 0.04,
        'text-padding': 30,
        'text-rotation-alignment': 'viewport',
      },
    },
    {
      id: 'major-street-label',
      classes: ['motorway', 'primary', 'secondary', 'tertiary'],
      color: colors.streetText,
      haloColor: colors.minorRoad,
      layout: {
        ...alongLine,
        'symbol-spacing': 320,
        'text-font': FONTS.medium,
        'text-size': interpolateByZoom({ 13: 10, 16: 12, 19: 16 }),
        'text-padding': 8,
      },
    },
  ];
  return styles.map((style) => createLabelLayer('line_label', style, colors));
}

/** Later layers win collisions. */
export function createPointLabelLayers(colors: StyleColors): SymbolLayerSpecification[] {
  const landmark = { 'text-size': interpolateByZoom({ 13: 11, 17: 12.5 }), 'text-max-width': 7, 'text-padding': 10 };
  const italicLandmark = { ...landmark, 'text-font': FONTS.italic };
  const district = { 'text-font': FONTS.medium, 'text-transform': 'uppercase', 'text-letter-spacing': 0.12 } as const;
  // Raised above its point, where a centred pin or position would cover it.
  const settlement: LabelStyle['layout'] = {
    'text-font': FONTS.serif,
    'text-anchor': 'bottom',
    'text-offset': [0, -0.5],
  };
  const styles: LabelStyle[] = [
    {
      id: 'site-label',
      classes: ['estate', 'worship', 'shopping', 'education'],
      color: colors.landmarkText,
      layout: landmark,
    },
    {
      id: 'water-label',
      classes: ['water', 'bay'],
      color: colors.waterText,
      haloColor: colors.water,
      layout: { ...italicLandmark, 'text-letter-spacing': 0.06 },
    },
    { id: 'park-label', classes: ['park', 'peak'], color: colors.parkText, layout: italicLandmark },
    {
      id: 'landmark-label',
      classes: ['civic', 'attraction'],
      color: colors.landmarkText,
      layout: { ...landmark, 'text-font': FONTS.medium },
    },
    {
      id: 'hospital-label',
      classes: ['hospital'],
      color: colors.hospitalText,
      layout: { ...landmark, 'text-font': FONTS.medium },
    },
    {
      id: 'hamlet-label',
      classes: ['hamlet', 'neighbourhood'],
      color: colors.districtText,
      maxZoom: 17,
      layout: { ...district, 'text-size': interpolateByZoom({ 13: 9.5, 16: 11.5 }), 'text-padding': 10 },
    },
    {
      id: 'suburb-label',
      classes: ['suburb'],
      color: colors.districtText,
      maxZoom: 16.5,
      layout: { ...district, 'text-size': interpolateByZoom({ 11: 9, 15: 12.5 }), 'text-padding': 10 },
    },
    {
      id: 'village-label',
      classes: ['village'],
      color: colors.placeText,
      maxZoom: 16.5,
      layout: { 'text-size': interpolateByZoom({ 10: 11, 15: 16 }), 'text-padding': 8 },
    },
    {
      id: 'town-label',
      classes: ['town'],
      color: colors.placeText,
      maxZoom: 14.5,
      layout: { ...settlement, 'text-size': interpolateByZoom({ 8: 14, 11: 17, 14: 22 }) },
    },
    {
      id: 'city-label',
      classes: ['city'],
      color: colors.placeText,
      maxZoom: 13.5,
      layout: { ...settlement, 'text-size': interpolateByZoom({ 8: 16, 13: 24 }) },
    },
  ];
  return styles.map((style) => createLabelLayer('point_label', style, colors));
}

function createLabelLayer(sourceLayer: string, style: LabelStyle, colors: StyleColors): SymbolLayerSpecification {
  return {
    id: style.id,
    type: 'symbol',
    ...selectSourceLayer(sourceLayer),
    maxzoom: style.maxZoom ?? 24,
    filter: ['all', matchClass(...style.classes), ['>=', ['zoom'], ['get', 'minZoom']]],
    layout: {
      'symbol-sort-key': ['get', 'minZoom'],
      'text-field': ['get', 'name'],
      'text-font': FONTS.regular,
      'text-line-height': 1.15,
      'text-max-width': 8,
      ...style.layout,
    },
    paint: {
      'text-color': style.color,
      'text-halo-color': style.haloColor ?? colors.land,
      'text-halo-width': 1.3,
      'text-halo-blur': 0.3,
      'text-opacity': COVERAGE_OPACITY,
    },
  };
}
