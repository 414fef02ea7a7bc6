import type { Random } from '../random.js';
import { interpolatePoint, measureHeading, movePoint, type Point, type Pose } from './point.js';

/** A ring of vertices; the first is not repeated at the end. */
export type Polygon = readonly Point[];

export function closeRing<Vertex>(vertices: readonly Vertex[]): Vertex[] {
  return [...vertices, vertices[0]];
}

/** Places `offsets` (metres forward and left) at `pose`. */
export function placePolygon({ point, heading }: Pose, offsets: Polygon): Point[] {
  return offsets.map((offset) => movePoint(point, heading, offset[0], offset[1]));
}

export function createRectangle(pose: Pose, lengthM: number, widthM: number): Point[] {
  const x = lengthM / 2;
  const y = widthM / 2;
  return placePolygon(pose, [
    [-x, -y],
    [x, -y],
    [x, y],
    [-x, y],
  ]);
}

/** Returns a clockwise circle, the direction of traffic on a UK roundabout. */
export function createCircle(center: Point, radiusM: number, vertexCount: number): Point[] {
  return Array.from({ length: vertexCount }, (_, index) =>
    movePoint(center, (-2 * Math.PI * index) / vertexCount, radiusM),
  );
}

/** Returns an irregular polygon that roughly fills a `lengthM` by `widthM` rectangle at `pose`. */
export function createParcel(pose: Pose, lengthM: number, widthM: number, random: Random): Point[] {
  const corners = createRectangle(pose, lengthM, widthM).map((corner) =>
    interpolatePoint(corner, pose.point, random.getNumber(0, 0.28)),
  );
  return corners.flatMap((corner, index) => {
    const edgePoints = [random.getNumber(0.2, 0.45), random.getNumber(0.55, 0.8)].map((fraction) =>
      interpolatePoint(corner, corners[(index + 1) % corners.length], fraction),
    );
    return [corner, ...edgePoints.map((point) => interpolatePoint(point, pose.point, random.getNumber(-0.2, 0.12)))];
  });
}

export function computeCentroid(polygon: Polygon): Point {
  const [x, y] = polygon.reduce((sum, point) => [sum[0] + point[0], sum[1] + point[1]]);
  return [x / polygon.length, y / polygon.length];
}

export function measureArea(polygon: Polygon): number {
  const ring = closeRing(polygon);
  return Math.abs(polygon.reduce((sum, [x, y], index) => sum + x * ring[index + 1][1] - y * ring[index + 1][0], 0)) / 2;
}

/** Returns the part of the convex `polygon` that lies more than `marginM` to the left of the line `from`-`to`. */
export function clipPolygon(polygon: Polygon, from: Point, to: Point, marginM: number): Point[] {
  const heading = measureHeading(from, to);
  const offsetsM = polygon.map(
    ([x, y]) => (y - from[1]) * Math.cos(heading) - (x - from[0]) * Math.sin(heading) - marginM,
  );
  return polygon.flatMap((point, index) => {
    const nextIndex = (index + 1) % polygon.length;
    const vertices = offsetsM[index] > 0 ? [point] : [];
    if (offsetsM[index] > 0 !== offsetsM[nextIndex] > 0) {
      vertices.push(
        interpolatePoint(point, polygon[nextIndex], offsetsM[index] / (offsetsM[index] - offsetsM[nextIndex])),
      );
    }
    return vertices;
  });
}
