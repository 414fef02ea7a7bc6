import { computeNearestFraction } from '../../../src/geo/index.js';

/** Metres east and north of the Market Place. */
export type Point = readonly [x: number, y: number];

/** A position and a heading, in radians anticlockwise from east. */
export interface Pose {
  point: Point;
  heading: number;
}

export const RIGHT_ANGLE = Math.PI / 2;

export function convertToRadians(degrees: number): number {
  return (degrees * Math.PI) / 180;
}

export function measureDistance(a: Point, b: Point): number {
  return Math.sqrt((a[0] - b[0]) ** 2 + (a[1] - b[1]) ** 2);
}

export function measureHeading(from: Point, to: Point): number {
  return Math.atan2(to[1] - from[1], to[0] - from[0]);
}

/** Moves `point` by `forwardM` along `heading` and by `leftM` to its left. */
export function movePoint(point: Point, heading: number, forwardM: number, leftM = 0): Point {
  const cos = Math.cos(heading);
  const sin = Math.sin(heading);
  return [point[0] + cos * forwardM - sin * leftM, point[1] + sin * forwardM + cos * leftM];
}

export function interpolatePoint(a: Point, b: Point, fraction: number): Point {
  return [a[0] + (b[0] - a[0]) * fraction, a[1] + (b[1] - a[1]) * fraction];
}

export function projectOntoSegment(point: Point, a: Point, b: Point): Point {
  return interpolatePoint(a, b, computeNearestFraction(point[0] - a[0], point[1] - a[1], b[0] - a[0], b[1] - a[1]));
}

/** Returns the point where segment `a`-`b` crosses segment `c`-`d`. */
export function intersectSegments(a: Point, b: Point, c: Point, d: Point): Point | undefined {
  const determinant = (b[0] - a[0]) * (d[1] - c[1]) - (b[1] - a[1]) * (d[0] - c[0]);
  const first = ((c[0] - a[0]) * (d[1] - c[1]) - (c[1] - a[1]) * (d[0] - c[0])) / determinant;
  const second = ((c[0] - a[0]) * (b[1] - a[1]) - (c[1] - a[1]) * (b[0] - a[0])) / determinant;
  return first >= 0 && first <= 1 && second >= 0 && second <= 1 ? interpolatePoint(a, b, first) : undefined;
}

export function findNearestItem<Item extends { point: Point }>(items: readonly Item[], point: Point): Item {
  return items.reduce((nearest, item) =>
    measureDistance(item.point, point) < measureDistance(nearest.point, point) ? item : nearest,
  );
}

/** Displaces `point` by up to `amplitudeM` on each axis, smoothly over distances of about `wavelengthM`. */
export function warpPoint(point: Point, amplitudeM: number, wavelengthM: number): Point {
  const u = (point[0] / wavelengthM) * 2 * Math.PI;
  const v = (point[1] / wavelengthM) * 2 * Math.PI;
  return [
    point[0] + amplitudeM * (0.6 * Math.sin(v + 0.4 * u) + 0.4 * Math.sin(2.3 * v - 1.1 * u + 1)),
    point[1] + amplitudeM * (0.6 * Math.sin(0.9 * u - 0.3 * v + 2) + 0.4 * Math.sin(2.1 * u + 1.3 * v)),
  ];
}

/** Returns a value in [-1, 1] that varies smoothly over distances of about `wavelengthM`. */
export function sampleNoise(point: Point, wavelengthM: number): number {
  return warpPoint(point, 1, wavelengthM)[0] - point[0];
}
