import { type ArcRoute, getArcSearch } from './arc-search.js';
import type { TracedRoute } from './decision-points.js';
import { buildSteps, type StreetStep } from './instructions.js';
import { createCostEstimator } from './landmarks.js';
import { getLineLengthM, type LatLon } from './route-line.js';
import { listDestinations, listOrigins, type Snap } from './snapping.js';
import type { CostTable, StreetGraph } from './street-graph.js';

export type { StreetStep };

export interface StreetPath {
  distanceM: number;
  polyline: LatLon[];
  steps: StreetStep[];
}

/** The farthest that the start or end of a journey may be from a street. */
export const MAX_SNAP_DISTANCE_M = 400;

export function findSnappedRoute(
  graph: StreetGraph,
  table: CostTable,
  from: Snap,
  to: Snap,
  maxCost = Infinity,
): ArcRoute | undefined {
  const destinations = listDestinations(graph, table, to, 0);
  return getArcSearch(graph).findRoute({
    costs: table,
    origins: listOrigins(graph, table, from, 0),
    destinations,
    maxCost,
    estimateCost: createCostEstimator(table, destinations),
  });
}

export function buildStreetPath(route: TracedRoute): StreetPath {
  return {
    distanceM: Math.round(getLineLengthM(route.line)),
    polyline: route.line.polyline,
    steps: buildSteps(route),
  };
}
