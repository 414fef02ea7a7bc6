import type { Point } from './geometry/point.js';

export type Tags = Record<string, string>;

/** An OpenStreetMap element that shares no node with the street network. */
export interface Feature {
  geometry: 'point' | 'line' | 'area';
  points: readonly Point[];
  tags: Tags;
}

export function createPointFeature(point: Point, tags: Tags): Feature {
  return { geometry: 'point', points: [point], tags };
}

export function createLineFeature(points: readonly Point[], tags: Tags): Feature {
  return { geometry: 'line', points, tags };
}

export function createAreaFeature(points: readonly Point[], tags: Tags): Feature {
  return { geometry: 'area', points, tags };
}
