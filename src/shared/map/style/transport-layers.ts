import type { LayerSpecification, LineLayerSpecification } from '@maplibre/maplibre-react-native';

import { COVERAGE_OPACITY, interpolateByZoom, matchClass, selectSourceLayer, type Expression } from './expressions';
import type { StyleColors } from './style-colors';

type Level = 'tunnel' | 'ground' | 'bridge';

const WIDTH_ZOOMS = [9, 12, 14, 16, 19];
/** The width of each road class at `WIDTH_ZOOMS`, least important first. */
const ROAD_WIDTHS = {
  service: [0, 0, 0.6, 2.8, 18],
  pedestrian: [0, 0, 1.4, 5.5, 30],
  minor: [0, 0.7, 2.4, 8, 42],
  tertiary: [0.3, 1.4, 3.8, 10.5, 50],
  secondary: [0.6, 2, 4.4, 11.5, 54],
  primary: [1.1, 2.6, 5, 12, 56],
  motorway: [1.6, 3.2, 5.6, 13, 60],
};
const CASING_WIDTHS = [0.4, 0.6, 0.75, 1, 1.5];
const SLIP_ROAD_SCALE = 0.6;
const TUNNEL_OPACITY = 0.4;

const ROAD_CLASSES = Object.keys(ROAD_WIDTHS);

/** Returns the paths, roads and railways of one level, so that a bridge is drawn over whatever it crosses. */
export function createTransportLayers(colors: StyleColors, level: Level): LayerSpecification[] {
  const isOnLevel: Expression = level === 'ground' ? ['!', ['has', 'structure']] : ['==', ['get', 'structure'], level];
  const createLayer = (
    id: string,
    classes: string[],
    paint: LineLayerSpecification['paint'],
    layout?: LineLayerSpecification['layout'],
  ): LayerSpecification => ({
    id: `${level}-${id}`,
    type: 'line',
    ...selectSourceLayer(classes.includes('rail') ? 'rail' : 'road'),
    filter: ['all', isOnLevel, matchClass(...classes)],
    layout: { 'line-join': 'round', ...layout },
    paint: { 'line-opacity': level === 'tunnel' ? TUNNEL_OPACITY : COVERAGE_OPACITY, ...paint },
  });

  const roadSortKey = mapRoadClasses((roadClass) => ROAD_CLASSES.indexOf(roadClass));
  const roadOrder: Expression = ['case', ['has', 'isMinor'], -1, roadSortKey];
  const casingColor: Expression = [
    'match',
    ['get', 'class'],
    'motorway',
    colors.motorwayCasing,
    'primary',
    colors.primaryCasing,
    colors.roadCasing,
  ];
  const roadColors: Record<string, string | undefined> = {
    motorway: colors.motorway,
    primary: colors.majorRoad,
    secondary: colors.secondaryRoad,
  };
  const scaleSiding = (width: number): Expression => ['case', ['has', 'isMinor'], width / 2.5, width];

  return [
    createLayer('path', ['path'], {
      'line-color': colors.path,
      'line-width': interpolateByZoom({ 14: 0.5, 16: 1, 19: 2.4 }),
      'line-dasharray': [2.5, 2],
    }),
    createLayer('cycleway', ['cycleway'], {
      'line-color': colors.cycleway,
      'line-width': interpolateByZoom({ 13: 0.7, 16: 1.5, 19: 3 }),
      'line-dasharray': [3, 1.5],
    }),
    createLayer(
      'road-casing',
      ROAD_CLASSES,
      {
        'line-color':
          level === 'bridge' ? interpolateByZoom({ 13: casingColor, 15: colors.bridgeCasing }) : casingColor,
        'line-width': createRoadWidth({ hasCasing: true }),
      },
      { 'line-cap': level === 'ground' ? 'round' : 'butt', 'line-sort-key': roadOrder },
    ),
    createLayer(
      'road',
      ROAD_CLASSES,
      {
        'line-color': mapRoadClasses((roadClass) => roadColors[roadClass] ?? colors.minorRoad),
        'line-width': createRoadWidth({ hasCasing: false }),
      },
      { 'line-cap': 'round', 'line-sort-key': roadOrder },
    ),
    createLayer('rail', ['rail'], {
      'line-color': interpolateByZoom({ 11: colors.distantRailway, 15: colors.railway }),
      'line-width': interpolateByZoom({
        9: scaleSiding(0.8),
        14: scaleSiding(1.1),
        16: scaleSiding(1.4),
        19: scaleSiding(3),
      }),
    }),
    {
      ...createLayer('rail-sleepers', ['rail'], {
        'line-color': colors.railway,
        'line-width': interpolateByZoom({ 15: 0, 16: scaleSiding(4.5), 19: scaleSiding(11) }),
        'line-dasharray': [0.2, 2.6],
      }),
      minzoom: 15,
    },
  ];
}

function mapRoadClasses(getValue: (roadClass: string) => number | string): Expression {
  const [firstClass = '', ...otherClasses] = ROAD_CLASSES;
  const otherCases = otherClasses.flatMap((roadClass) => [roadClass, getValue(roadClass)]);
  return ['match', ['get', 'class'], firstClass, getValue(firstClass), ...otherCases, getValue('minor')];
}

function createRoadWidth({ hasCasing }: { hasCasing: boolean }): Expression {
  const widthsByClass: Record<string, number[]> = ROAD_WIDTHS;
  const stops = WIDTH_ZOOMS.map((zoom, index): [number, Expression] => {
    const classWidth = mapRoadClasses((roadClass) => widthsByClass[roadClass]?.[index] ?? 0);
    const width: Expression = ['*', classWidth, ['case', ['has', 'isMinor'], SLIP_ROAD_SCALE, 1]];
    return [zoom, hasCasing ? ['+', width, 2 * (CASING_WIDTHS[index] ?? 0)] : width];
  });
  return interpolateByZoom(Object.fromEntries(stops), 1.5);
}
