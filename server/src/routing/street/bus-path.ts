import { type Coordinate, computeDistanceM } from '../../geo/index.js';
import { getArcSearch } from './arc-search.js';
import { getLineLengthM, type LatLon, traceRouteLine } from './route-line.js';
import { findSnaps, listDestinations, listOrigins, type Snap } from './snapping.js';
import type { StreetGraph } from './street-graph.js';

const MAX_STOP_DISTANCE_M = 60;
/**
 * The road nearest to a stop may be a side street or the opposite carriageway, so every road close
 * by is a candidate, at this cost for each metre between it and the stop.
 */
const SNAP_SECONDS_PER_METRE = 1.5;
const MAX_DETOUR_RATIO = 3;
const DETOUR_ALLOWANCE_M = 1200;
const MIN_SPEED_METRES_PER_SECOND = 4;

/** The likely path between consecutive stops, or undefined if the streets offer no plausible one. */
export function findBusPath(graph: StreetGraph, from: Coordinate, to: Coordinate): LatLon[] | undefined {
  const table = graph.costTables.bus;
  const getSnapCost = (snap: Snap) => snap.distanceM * SNAP_SECONDS_PER_METRE;
  const origins = findSnaps(graph, from, MAX_STOP_DISTANCE_M).flatMap((snap) =>
    listOrigins(graph, table, snap, getSnapCost(snap)),
  );
  const destinations = findSnaps(graph, to, MAX_STOP_DISTANCE_M).flatMap((snap) =>
    listDestinations(graph, table, snap, getSnapCost(snap)),
  );
  if (origins.length === 0 || destinations.length === 0) return undefined;

  const maxLengthM = computeDistanceM(from, to) * MAX_DETOUR_RATIO + DETOUR_ALLOWANCE_M;
  const maxCost = maxLengthM / MIN_SPEED_METRES_PER_SECOND;
  const route = getArcSearch(graph).findRoute({ costs: table, origins, destinations, maxCost });
  if (!route) return undefined;
  const line = traceRouteLine(graph, route.spans);
  return line.polyline.length >= 2 && getLineLengthM(line) <= maxLengthM ? line.polyline : undefined;
}
