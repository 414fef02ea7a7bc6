import { getOrInsert } from '../../../src/collections/maps.js';
import type { Tags } from '../feature.js';
import {
  interpolatePoint,
  intersectSegments,
  measureDistance,
  type Point,
  projectOntoSegment,
} from '../geometry/point.js';
import { samplePolyline } from '../geometry/polyline.js';

export interface StreetNode {
  point: Point;
  streets: Street[];
}

export interface Street {
  nodes: StreetNode[];
  tags: Tags;
}

export interface Segment {
  street: Street;
  start: StreetNode;
  end: StreetNode;
}

/** A point on a segment, and its distance from the origin of a query. */
export interface SegmentHit {
  segment: Segment;
  point: Point;
  distanceM: number;
}

const CELL_SIZE_M = 40;
/** Segments are indexed by midpoint, so a query looks half this length further than its radius. */
const MAX_SEGMENT_LENGTH_M = 26;
/** A junction closer than this to an existing node uses that node. */
const MERGE_DISTANCE_M = 3;

export function listPoints(street: Street): Point[] {
  return street.nodes.map((node) => node.point);
}

/** A planar graph of streets: wherever two touch or cross, they share a node. */
export class StreetNetwork {
  readonly streets: Street[] = [];
  private readonly segmentsByCell = new Map<number, Segment[]>();

  addStreet(points: readonly Point[], tags: Tags): Street {
    const vertices = subdivideLongSegments(points);
    const nodes: StreetNode[] = [];
    vertices.forEach((point, index) => {
      const crossings = index > 0 ? this.listCrossings(vertices[index - 1], point) : [];
      // Each insertion splits a segment, so every crossing is located again.
      for (const crossing of crossings) nodes.push(this.getOrCreateNode(crossing.point));
      nodes.push(this.getOrCreateNode(point));
    });
    const isClosed = measureDistance(points[0], points[points.length - 1]) === 0;
    if (isClosed) nodes.pop();
    const uniqueNodes = [...new Set(nodes)];
    const street = { nodes: isClosed ? [...uniqueNodes, nodes[0]] : uniqueNodes, tags };

    for (const node of uniqueNodes) node.streets.push(street);
    street.nodes.slice(1).forEach((end, index) => this.indexSegment({ street, start: street.nodes[index], end }));
    this.streets.push(street);
    return street;
  }

  /** Returns every segment within `radiusM` of `point`, and some further away. */
  listSegmentsNear(point: Point, radiusM: number): Segment[] {
    const reachM = radiusM + MAX_SEGMENT_LENGTH_M / 2;
    const segments: Segment[] = [];
    for (let column = getCellIndex(point[0] - reachM); column <= getCellIndex(point[0] + reachM); column++) {
      for (let row = getCellIndex(point[1] - reachM); row <= getCellIndex(point[1] + reachM); row++) {
        const cell = this.segmentsByCell.get(getCellKey(column, row));
        if (cell) for (const segment of cell) segments.push(segment);
      }
    }
    return segments;
  }

  findNearest(origin: Point, radiusM: number, isEligible?: (street: Street) => boolean): SegmentHit | undefined {
    let nearest: SegmentHit | undefined;
    for (const segment of this.listSegmentsNear(origin, radiusM)) {
      const point = projectOntoSegment(origin, segment.start.point, segment.end.point);
      const distanceM = measureDistance(origin, point);
      if (distanceM < (nearest?.distanceM ?? radiusM) && (isEligible?.(segment.street) ?? true)) {
        nearest = { segment, point, distanceM };
      }
    }
    return nearest;
  }

  /** Returns the crossings of the line `from`-`to`, nearest first, except one at `from` itself. */
  listCrossings(from: Point, to: Point): SegmentHit[] {
    const hits: SegmentHit[] = [];
    for (const segment of this.listSegmentsNear(interpolatePoint(from, to, 0.5), measureDistance(from, to) / 2)) {
      const point = intersectSegments(from, to, segment.start.point, segment.end.point);
      if (point) hits.push({ segment, point, distanceM: measureDistance(from, point) });
    }
    return hits.filter((hit) => hit.distanceM > 0.01).sort((a, b) => a.distanceM - b.distanceM);
  }

  private getOrCreateNode(point: Point): StreetNode {
    const hit = this.findNearest(point, 0.5);
    if (!hit) return { point, streets: [] };

    const { street, start, end } = hit.segment;
    const existingNode = [start, end].find((node) => measureDistance(node.point, point) < MERGE_DISTANCE_M);
    if (existingNode) return existingNode;

    const node = { point: hit.point, streets: [street] };
    street.nodes.splice(street.nodes.indexOf(start) + 1, 0, node);
    hit.segment.end = node;
    this.indexSegment({ street, start: node, end });
    return node;
  }

  private indexSegment(segment: Segment): void {
    const [x, y] = interpolatePoint(segment.start.point, segment.end.point, 0.5);
    const key = getCellKey(getCellIndex(x), getCellIndex(y));
    getOrInsert(this.segmentsByCell, key, () => []).push(segment);
  }
}

function getCellIndex(ordinateM: number): number {
  return Math.floor(ordinateM / CELL_SIZE_M);
}

function getCellKey(column: number, row: number): number {
  return column * 1024 + row;
}

function subdivideLongSegments(points: readonly Point[]): Point[] {
  const vertices = points
    .slice(1)
    .flatMap((end, index) => samplePolyline([points[index], end], MAX_SEGMENT_LENGTH_M).slice(1));
  return [points[0], ...vertices.map((pose) => pose.point)];
}
