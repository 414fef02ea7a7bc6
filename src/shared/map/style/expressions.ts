import type { FilterSpecification } from '@maplibre/maplibre-react-native';

/** The library does not export its expression type, so it is taken from the operand of `!`. */
export type Expression = Exclude<Extract<FilterSpecification, ['!', unknown]>[1], boolean>;

export const BASE_SOURCE_ID = 'base';

/** Each stack has one font, because MapLibre Native requests a stack of several as one file. */
export const FONTS = {
  regular: ['jost-regular'],
  medium: ['jost-medium'],
  italic: ['jost-italic'],
  serif: ['cormorant-bold'],
};

/** The opacity left to whatever lies outside the coverage polygon. */
export const OUTSIDE_OPACITY = 0.42;
export const COVERAGE_OPACITY: Expression = ['case', ['has', 'isOutside'], OUTSIDE_OPACITY, 1];

export const IS_DIMMED: Expression = ['==', ['get', 'isDimmed'], true];

export function selectSourceLayer(name: string) {
  return { source: BASE_SOURCE_ID, 'source-layer': name };
}

export function matchClass(...classes: string[]): Expression {
  return ['match', ['get', 'class'], classes, true, false];
}

/** Interpolates between values keyed by zoom. A `base` above 1 suits widths, which double with each zoom level. */
export function interpolateByZoom(values: Record<number, number | string | Expression>, base = 1): Expression {
  const stops = Object.entries(values)
    .sort(([a], [b]) => Number(a) - Number(b))
    .flatMap(([zoom, value]) => [Number(zoom), value]);
  return ['interpolate', base === 1 ? ['linear'] : ['exponential', base], ['zoom'], ...stops] as Expression;
}
