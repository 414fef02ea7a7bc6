import Flatbush from 'flatbush';

import { memoizeByObject } from '../../collections/maps.js';
import {
  computeBoundsAround,
  computeNearestFraction,
  getLonScale,
  METRES_PER_DEGREE,
  type Coordinate,
} from '../../geo/index.js';
import type { ArcPosition } from './arc-search.js';
import {
  type CostTable,
  getEdgeLengthM,
  getForwardArc,
  getReverseArc,
  type StreetGeometry,
  type StreetGraph,
} from './street-graph.js';

/** The point of an edge that is nearest to a coordinate. */
export interface Snap {
  edge: number;
  fraction: number;
  distanceM: number;
}

/** Most points are beside a street, so a small search usually spares the large one. */
const FIRST_SEARCH_RADIUS_M = 50;
const JUNCTION_TOLERANCE_M = 0.5;

const getSegmentTree = memoizeByObject((data: ArrayBufferLike) => Flatbush.from(data));

/** An R-tree of the straight segments between consecutive points of each edge. */
export function buildSegmentIndex({ pointEdges, pointLats, pointLons }: StreetGeometry): StreetGraph['segmentIndex'] {
  const startPoints = Uint32Array.from(pointEdges.keys()).filter(
    (point) => pointEdges[point] === pointEdges[point + 1],
  );
  if (startPoints.length === 0) return undefined;

  const tree = new Flatbush(startPoints.length);
  for (const point of startPoints) {
    const lons = [pointLons[point], pointLons[point + 1]];
    const lats = [pointLats[point], pointLats[point + 1]];
    tree.add(Math.min(...lons), Math.min(...lats), Math.max(...lons), Math.max(...lats));
  }
  tree.finish();
  return { data: tree.data, startPoints };
}

/** Snaps to the nearest segment of the network that `table` connects. */
export function findNearestSnap(
  graph: StreetGraph,
  table: CostTable,
  coordinate: Coordinate,
  maxDistanceM: number,
): Snap | undefined {
  return (
    findConnectedSnaps(graph, table, coordinate, Math.min(FIRST_SEARCH_RADIUS_M, maxDistanceM)).at(0) ??
    findConnectedSnaps(graph, table, coordinate, maxDistanceM).at(0)
  );
}

export function findConnectedSnaps(
  graph: StreetGraph,
  table: CostTable,
  coordinate: Coordinate,
  radiusM: number,
): Snap[] {
  return findSnaps(graph, coordinate, radiusM).filter(({ edge }) => table.connectedEdges[edge]);
}

/** One snap for each edge within `radiusM`, nearest first. */
export function findSnaps(graph: StreetGraph, coordinate: Coordinate, radiusM: number): Snap[] {
  if (!graph.segmentIndex) return [];
  const { data, startPoints } = graph.segmentIndex;
  const metresPerLonDegree = METRES_PER_DEGREE * getLonScale(coordinate.lat);

  const snapsByEdge = new Map<number, Snap>();
  for (const segment of getSegmentTree(data).search(...computeBoundsAround(coordinate, radiusM))) {
    const snap = projectOntoSegment(graph, startPoints[segment], coordinate, metresPerLonDegree);
    if (snap.distanceM <= (snapsByEdge.get(snap.edge)?.distanceM ?? radiusM)) snapsByEdge.set(snap.edge, snap);
  }
  return [...snapsByEdge.values()].sort((first, second) => first.distanceM - second.distanceM);
}

function projectOntoSegment(
  graph: StreetGraph,
  point: number,
  { lat, lon }: Coordinate,
  metresPerLonDegree: number,
): Snap {
  const { pointLats, pointLons, pointOffsetsM } = graph;
  const eastM = (lon - pointLons[point]) * metresPerLonDegree;
  const northM = (lat - pointLats[point]) * METRES_PER_DEGREE;
  const segmentEastM = (pointLons[point + 1] - pointLons[point]) * metresPerLonDegree;
  const segmentNorthM = (pointLats[point + 1] - pointLats[point]) * METRES_PER_DEGREE;
  const ratio = computeNearestFraction(eastM, northM, segmentEastM, segmentNorthM);

  const edge = graph.pointEdges[point];
  const offsetM = pointOffsetsM[point] + ratio * (pointOffsetsM[point + 1] - pointOffsetsM[point]);
  return {
    edge,
    fraction: offsetM / getEdgeLengthM(graph, edge),
    distanceM: Math.sqrt((eastM - ratio * segmentEastM) ** 2 + (northM - ratio * segmentNorthM) ** 2),
  };
}

/** The positions from which a route can leave `snap`, each with the given `cost`. */
export function listOrigins(graph: StreetGraph, table: CostTable, snap: Snap, cost: number): ArcPosition[] {
  return listOutwardPositions(graph, snap, cost).filter(({ arc }) => table.arcCosts[arc] < Infinity);
}

/** The positions at which a route can reach `snap`, each with the given `cost`. */
export function listDestinations(graph: StreetGraph, table: CostTable, snap: Snap, cost: number): ArcPosition[] {
  const outwardPositions = listOutwardPositions(graph, snap, cost);
  const inwardPositions = outwardPositions.map(({ arc, fraction }) => ({
    arc: getReverseArc(arc),
    fraction: 1 - fraction,
    cost,
  }));
  // A route that starts at the same junction is already there, on an outward arc.
  return [...inwardPositions, ...outwardPositions.filter(({ fraction }) => fraction === 0)].filter(
    ({ arc }) => table.arcCosts[arc] < Infinity,
  );
}

/** A snap at a junction is on all of its edges: the one that was chosen may be one-way. */
function listOutwardPositions(graph: StreetGraph, { edge, fraction }: Snap, cost: number): ArcPosition[] {
  const arc = getForwardArc(edge);
  const positions = [
    { arc, fraction, cost },
    { arc: getReverseArc(arc), fraction: 1 - fraction, cost },
  ];
  const lengthM = getEdgeLengthM(graph, edge);
  const inbound = positions.find((position) => (1 - position.fraction) * lengthM < JUNCTION_TOLERANCE_M);
  if (!inbound) return positions;

  const outwardArcs = graph.turnArcs.subarray(graph.firstTurns[inbound.arc], graph.firstTurns[inbound.arc + 1]);
  return Array.from(outwardArcs, (outwardArc) => ({ arc: outwardArc, fraction: 0, cost }));
}
