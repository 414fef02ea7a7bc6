import type { Coordinate } from '../../geo/index.js';
import { getArcSearch } from './arc-search.js';
import { traceRouteLine } from './route-line.js';
import { findNearestSnap, listOrigins, type Snap } from './snapping.js';
import { getForwardArc, getReverseArc, type StreetGraph, type WalkProfile } from './street-graph.js';
import { buildStreetPath, findSnappedRoute, MAX_SNAP_DISTANCE_M, type StreetPath } from './street-path.js';

export type { WalkProfile };

/** Points, such as stops, that are snapped once for many searches. */
export interface WalkTargets {
  profile: WalkProfile;
  snaps: (Snap | undefined)[];
}

export interface WalkDistance {
  targetIndex: number;
  distanceM: number;
}

/** A stop is on a street, so a greater distance means that its street is not in the extract. */
const MAX_TARGET_SNAP_DISTANCE_M = 150;

export function buildWalkTargets(graph: StreetGraph, profile: WalkProfile, coordinates: Coordinate[]): WalkTargets {
  const table = graph.costTables[profile];
  const snaps = coordinates.map((coordinate) => findNearestSnap(graph, table, coordinate, MAX_TARGET_SNAP_DISTANCE_M));
  return { profile, snaps };
}

export function isTargetOnStreet(targets: WalkTargets, targetIndex: number): boolean {
  return targets.snaps[targetIndex] !== undefined;
}

/**
 * The targets within `maxDistanceM` on foot, or undefined if no street is near `from`. Walking
 * costs are symmetric, so these are also the distances from the targets.
 */
export function findWalkDistances(
  graph: StreetGraph,
  targets: WalkTargets,
  from: Coordinate,
  maxDistanceM: number,
): WalkDistance[] | undefined {
  const table = graph.costTables[targets.profile];
  const origin = findNearestSnap(graph, table, from, MAX_SNAP_DISTANCE_M);
  if (!origin) return undefined;

  const search = getArcSearch(graph);
  search.run({ costs: table, origins: listOrigins(graph, table, origin, origin.distanceM), maxCost: maxDistanceM });

  const distances: WalkDistance[] = [];
  targets.snaps.forEach((snap, targetIndex) => {
    if (!snap) return;
    const arc = getForwardArc(snap.edge);
    const streetDistanceM = Math.min(
      search.getCost(arc, snap.fraction),
      search.getCost(getReverseArc(arc), 1 - snap.fraction),
    );
    const distanceM = streetDistanceM + snap.distanceM;
    if (distanceM <= maxDistanceM && distanceM < Infinity)
      distances.push({ targetIndex, distanceM: Math.round(distanceM) });
  });
  return distances;
}

export function findWalkPath(
  graph: StreetGraph,
  profile: WalkProfile,
  from: Coordinate,
  to: Coordinate,
  maxDistanceM = Infinity,
): StreetPath | undefined {
  const table = graph.costTables[profile];
  const origin = findNearestSnap(graph, table, from, MAX_SNAP_DISTANCE_M);
  const destination = findNearestSnap(graph, table, to, MAX_SNAP_DISTANCE_M);
  if (!origin || !destination) return undefined;

  const route = findSnappedRoute(
    graph,
    table,
    origin,
    destination,
    maxDistanceM - origin.distanceM - destination.distanceM,
  );
  if (!route) return undefined;
  const line = traceRouteLine(graph, route.spans, { from, to });
  return buildStreetPath({ graph, table, spans: route.spans, line, isCycling: false });
}
