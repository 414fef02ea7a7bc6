import { interpolatePoint, measureDistance, measureHeading, movePoint, type Point, type Pose } from './point.js';

export function measureLength(points: readonly Point[]): number {
  return points.slice(1).reduce((lengthM, point, index) => lengthM + measureDistance(points[index], point), 0);
}

/** Returns evenly spaced poses along `points`, both ends included, at most `intervalM` apart. */
export function samplePolyline(points: readonly Point[], intervalM: number): Pose[] {
  const lengthM = measureLength(points);
  const intervalCount = Math.max(1, Math.ceil(lengthM / intervalM));
  const poses: Pose[] = [];
  let index = 0;
  let segmentStartM = 0;
  for (let sampleIndex = 0; sampleIndex <= intervalCount; sampleIndex++) {
    const distanceM = (lengthM * sampleIndex) / intervalCount;
    while (index < points.length - 2 && segmentStartM + measureDistance(points[index], points[index + 1]) < distanceM) {
      segmentStartM += measureDistance(points[index], points[index + 1]);
      index++;
    }
    const heading = measureHeading(points[index], points[index + 1]);
    poses.push({ point: movePoint(points[index], heading, distanceM - segmentStartM), heading });
  }
  return poses;
}

/**
 * Returns a smooth curve through `controlPoints`, with vertices at most `intervalM` apart.
 * A small `maxHandleM` gives straights joined by bends instead of a continuous sweep.
 */
export function createSpline(controlPoints: readonly Point[], intervalM: number, maxHandleM = Infinity): Point[] {
  const subdivisionCount = 16;
  const curve = controlPoints.slice(1).flatMap((end, index) => {
    const start = controlPoints[index];
    const handleM = Math.min(maxHandleM, measureDistance(start, end) / 3);
    const startHandle = movePoint(start, measureHeading(controlPoints[index - 1] ?? start, end), handleM);
    const endHandle = movePoint(end, measureHeading(start, controlPoints[index + 2] ?? end), -handleM);
    return Array.from({ length: subdivisionCount }, (_, step) =>
      evaluateBezier([start, startHandle, endHandle, end], step / subdivisionCount),
    );
  });
  return samplePolyline([...curve, ...controlPoints.slice(-1)], intervalM).map((pose) => pose.point);
}

export function evaluateBezier(points: Point[], fraction: number): Point {
  if (points.length === 1) return points[0];
  const reduced = points.slice(1).map((point, index) => interpolatePoint(points[index], point, fraction));
  return evaluateBezier(reduced, fraction);
}

/** Returns the heading of `points` at the vertex `index`. */
export function measureVertexHeading(points: readonly Point[], index: number): number {
  return measureHeading(points[index - 1] ?? points[index], points[index + 1] ?? points[index]);
}

type VertexOffset = (point: Point, index: number) => number;

export function offsetPolyline(points: readonly Point[], leftM: number | VertexOffset): Point[] {
  return points.map((point, index) =>
    movePoint(point, measureVertexHeading(points, index), 0, typeof leftM === 'number' ? leftM : leftM(point, index)),
  );
}

/** Returns the polygon that extends to each side of `points`. */
export function bufferPolyline(points: readonly Point[], getHalfWidthM: VertexOffset): Point[] {
  return [...offsetPolyline(points, getHalfWidthM), ...offsetPolyline(points.toReversed(), getHalfWidthM)];
}

export function findNearestIndex(points: readonly Point[], target: Point): number {
  const distancesM = points.map((point) => measureDistance(point, target));
  return distancesM.indexOf(Math.min(...distancesM));
}
