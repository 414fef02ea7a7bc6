import { computeBearing, computeDistanceM, interpolateCoordinate, type Coordinate } from '../../geo/index.js';
import { getWayRuns, type OsmData, type OsmNode } from './osm-data.js';
import type { WayAttributes } from './way-attributes.js';

/** A stretch of one way with no junction, barrier or traffic signal between its ends. */
export interface StreetEdge {
  way: WayAttributes;
  startNode: OsmNode;
  endNode: OsmNode;
  points: Coordinate[];
  /** The distance of each point from the first; strictly increasing. */
  offsetsM: number[];
  lengthM: number;
  /** The bearing away from `startNode` along the edge, and likewise away from `endNode`. */
  startBearing: number;
  endBearing: number;
}

/** Longer segments get extra points, so that no cell of the elevation grid is stepped over. */
const MAX_SEGMENT_LENGTH_M = 50;
/** A segment this long has a misplaced node; its extra points are limited. */
const MAX_PARTS_PER_SEGMENT = 200;
/** Keeps offsets increasing where two nodes share a position. */
const MIN_SEGMENT_LENGTH_M = 0.01;
const BEARING_DISTANCE_M = 10;

export function hasTrafficSignals({ tags }: OsmNode): boolean {
  return tags.highway === 'traffic_signals' || tags.crossing === 'traffic_signals';
}

export function splitIntoEdges(osm: OsmData, ways: WayAttributes[]): StreetEdge[] {
  const runs = ways.flatMap((way) => getWayRuns(osm, way.osmWay).map((nodes) => ({ way, nodes })));
  const useCounts = new Map<OsmNode, number>();
  for (const { nodes } of runs) {
    for (const node of nodes) useCounts.set(node, (useCounts.get(node) ?? 0) + 1);
  }
  const isEdgeEnd = (node: OsmNode) =>
    useCounts.get(node) !== 1 || node.tags.barrier !== undefined || hasTrafficSignals(node);

  const edges: StreetEdge[] = [];
  for (const { way, nodes } of runs) {
    let startIndex = 0;
    for (let index = 1; index < nodes.length; index++) {
      if (index < nodes.length - 1 && !isEdgeEnd(nodes[index])) continue;
      edges.push(createEdge(way, nodes.slice(startIndex, index + 1)));
      startIndex = index;
    }
  }
  return edges;
}

function createEdge(way: WayAttributes, nodes: OsmNode[]): StreetEdge {
  const points: Coordinate[] = [nodes[0]];
  const offsetsM = [0];
  let lengthM = 0;
  for (let index = 1; index < nodes.length; index++) {
    const from = nodes[index - 1];
    const to = nodes[index];
    const segmentM = Math.max(computeDistanceM(from, to), MIN_SEGMENT_LENGTH_M);
    const partCount = Math.min(Math.ceil(segmentM / MAX_SEGMENT_LENGTH_M), MAX_PARTS_PER_SEGMENT);
    for (let part = 1; part <= partCount; part++) {
      const ratio = part / partCount;
      points.push(interpolateCoordinate(from, to, ratio));
      offsetsM.push(lengthM + ratio * segmentM);
    }
    lengthM += segmentM;
  }

  const startNode = nodes[0];
  const endNode = nodes[nodes.length - 1];
  const afterStart = points.find((_, index) => offsetsM[index] >= BEARING_DISTANCE_M) ?? endNode;
  const beforeEnd = points.findLast((_, index) => lengthM - offsetsM[index] >= BEARING_DISTANCE_M) ?? startNode;
  return {
    way,
    startNode,
    endNode,
    points,
    offsetsM,
    lengthM,
    startBearing: computeBearing(startNode, afterStart),
    endBearing: computeBearing(endNode, beforeEnd),
  };
}
