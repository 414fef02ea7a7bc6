import type { LayerSpecification } from '@maplibre/maplibre-react-native';

import { OUTSIDE_OPACITY, interpolateByZoom, matchClass, selectSourceLayer } from './expressions';
import type { StyleColors } from './style-colors';

export function createGroundLayers(colors: StyleColors): LayerSpecification[] {
  return [
    { id: 'land', type: 'background', paint: { 'background-color': colors.land } },
    {
      id: 'landuse',
      type: 'fill',
      ...selectSourceLayer('landuse'),
      paint: {
        // prettier-ignore
        'fill-color': [
          'match', ['get', 'class'],
          'farmland', colors.farmland,
          'grass', colors.grass,
          'park', colors.greenSpace,
          'wood', colors.wood,
          'pitch', colors.pitch,
          'sand', colors.sand,
          'commercial', colors.commercial,
          'industrial', colors.industrial,
          'hospital', colors.hospital,
          'education', colors.education,
          'paved', colors.paved,
          colors.residential,
        ],
      },
    },
    {
      id: 'stream',
      type: 'line',
      ...selectSourceLayer('waterway'),
      filter: matchClass('stream'),
      paint: { 'line-color': colors.waterLine, 'line-width': interpolateByZoom({ 13: 0.4, 15: 1, 18: 4 }, 1.4) },
    },
    {
      id: 'river',
      type: 'line',
      ...selectSourceLayer('waterway'),
      filter: matchClass('river'),
      layout: { 'line-cap': 'round', 'line-join': 'round' },
      paint: { 'line-color': colors.water, 'line-width': interpolateByZoom({ 9: 0.7, 14: 3, 18: 16 }, 1.4) },
    },
    { id: 'water', type: 'fill', ...selectSourceLayer('water'), paint: { 'fill-color': colors.water } },
    {
      id: 'building',
      type: 'fill',
      ...selectSourceLayer('building'),
      paint: {
        'fill-color': colors.building,
        'fill-opacity': interpolateByZoom({ 13: 0, 14: 0.6, 15.5: 1 }),
        'fill-outline-color': interpolateByZoom({ 15: colors.building, 16.5: colors.buildingOutline }),
      },
    },
  ];
}

/** The sea is drawn above the mask, so that an island is not ringed by pale water. */
export function createCoastLayers(colors: StyleColors): LayerSpecification[] {
  return [
    {
      id: 'outside',
      type: 'fill',
      ...selectSourceLayer('outside'),
      paint: { 'fill-color': colors.mask, 'fill-opacity': 1 - OUTSIDE_OPACITY, 'fill-antialias': false },
    },
    {
      id: 'boundary',
      type: 'line',
      ...selectSourceLayer('boundary'),
      layout: { 'line-join': 'round' },
      paint: {
        'line-color': colors.boundary,
        'line-width': interpolateByZoom({ 9: 0.8, 15: 1.6 }),
        'line-dasharray': [3, 2],
      },
    },
    { id: 'sea', type: 'fill', ...selectSourceLayer('sea'), paint: { 'fill-color': colors.water } },
    {
      id: 'ferry',
      type: 'line',
      ...selectSourceLayer('ferry'),
      paint: {
        'line-color': colors.ferry,
        'line-width': interpolateByZoom({ 9: 0.6, 15: 1.2 }),
        'line-dasharray': [4, 4],
      },
    },
    {
      id: 'pier-area',
      type: 'fill',
      ...selectSourceLayer('deck'),
      filter: ['!', ['has', 'class']],
      paint: { 'fill-color': colors.pier },
    },
    {
      id: 'pier',
      type: 'line',
      ...selectSourceLayer('deck'),
      filter: matchClass('pier'),
      paint: { 'line-color': colors.pier, 'line-width': interpolateByZoom({ 13: 0.5, 18: 10 }, 1.6) },
    },
  ];
}
