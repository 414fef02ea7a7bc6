import type { Coordinate } from '../../geo/index.js';
import type { ArcSpan } from './arc-search.js';
import { type ElevationSummary, summarizeElevation } from './elevation-profile.js';
import { getLineLengthM, getSpanLengthM, traceRouteLine } from './route-line.js';
import { findNearestSnap, findConnectedSnaps, type Snap } from './snapping.js';
import { type CycleProfile, findTurn, getArcWay, getForwardArc, type StreetGraph } from './street-graph.js';
import { buildStreetPath, findSnappedRoute, MAX_SNAP_DISTANCE_M, type StreetPath } from './street-path.js';

/** The three parts add up to the distance of the route. */
export interface RoadMix {
  trafficFreeM: number;
  quietM: number;
  busyM: number;
}

export interface CycleRoute extends StreetPath {
  profiles: CycleProfile[];
  durationSeconds: number;
  pushingM: number;
  roadMix: RoadMix;
  elevation: ElevationSummary | undefined;
}

export type CyclePlan = { routes: CycleRoute[] } | { failure: 'fromOffStreet' | 'toOffStreet' | 'notConnected' };

/** The pace between a point and the street nearest to it. */
const OFF_STREET_METRES_PER_SECOND = 1.2;

/** A ride starts on the road, not on the pavement beside it. */
const PAVEMENT_TO_ROAD_M = 15;

/** Plans a route for each of `profiles`, in that order, and merges those that are the same. */
export function planCycleRoutes(
  graph: StreetGraph,
  from: Coordinate,
  to: Coordinate,
  profiles: readonly CycleProfile[],
): CyclePlan {
  const origin = findCycleSnap(graph, from);
  if (!origin) return { failure: 'fromOffStreet' };
  const destination = findCycleSnap(graph, to);
  if (!destination) return { failure: 'toOffStreet' };

  const choices: RouteChoice[] = [];
  for (const profile of profiles) {
    const route = findSnappedRoute(graph, graph.costTables[profile], origin, destination);
    if (!route) return { failure: 'notConnected' };
    const sameChoice = choices.find(({ spans }) => hasSameArcs(spans, route.spans));
    if (sameChoice) sameChoice.profiles.push(profile);
    else choices.push({ profiles: [profile], spans: route.spans });
  }
  return { routes: choices.map((choice) => describeRoute(graph, choice, { from, to }, [origin, destination])) };
}

/** The profiles differ in their costs and not in what they permit, so one snap serves them all. */
function findCycleSnap(graph: StreetGraph, coordinate: Coordinate): Snap | undefined {
  const table = graph.costTables.quickest;
  const isRidden = ({ edge }: Snap) => !getArcWay(graph, getForwardArc(edge)).isPushed;
  const nearest = findNearestSnap(graph, table, coordinate, MAX_SNAP_DISTANCE_M);
  if (!nearest || isRidden(nearest)) return nearest;
  return findConnectedSnaps(graph, table, coordinate, nearest.distanceM + PAVEMENT_TO_ROAD_M).find(isRidden) ?? nearest;
}

interface RouteChoice {
  profiles: CycleProfile[];
  spans: ArcSpan[];
}

function hasSameArcs(first: ArcSpan[], second: ArcSpan[]): boolean {
  return first.length === second.length && first.every(({ arc }, index) => arc === second[index].arc);
}

function describeRoute(
  graph: StreetGraph,
  { profiles, spans }: RouteChoice,
  ends: { from: Coordinate; to: Coordinate },
  snaps: Snap[],
): CycleRoute {
  const line = traceRouteLine(graph, spans, ends);
  const offStreetM = snaps.reduce((total, snap) => total + snap.distanceM, 0);
  const lengthsM = { trafficFree: 0, quiet: 0, busy: 0, pushing: 0 };
  for (const span of spans) {
    const way = getArcWay(graph, span.arc);
    lengthsM[way.isPushed ? 'pushing' : way.traffic] += getSpanLengthM(graph, span);
  }
  const busyM = Math.floor(lengthsM.busy);
  const quietM = Math.floor(lengthsM.quiet);

  return {
    ...buildStreetPath({ graph, table: graph.costTables.quickest, spans, line, isCycling: true }),
    profiles,
    durationSeconds: Math.round(computeRidingSeconds(graph, spans) + offStreetM / OFF_STREET_METRES_PER_SECOND),
    pushingM: Math.round(lengthsM.pushing),
    roadMix: { trafficFreeM: Math.max(0, Math.round(getLineLengthM(line)) - quietM - busyM), quietM, busyM },
    elevation: summarizeElevation(line),
  };
}

/** The costs of Quickest are plain seconds, so they time a route of any profile. */
function computeRidingSeconds(graph: StreetGraph, spans: ArcSpan[]): number {
  const { arcCosts, turnCosts } = graph.costTables.quickest;
  return spans.reduce((seconds, { arc, startFraction, endFraction }, index) => {
    const turnSeconds = index === 0 ? 0 : turnCosts[findTurn(graph, spans[index - 1].arc, arc)];
    return seconds + turnSeconds + arcCosts[arc] * (endFraction - startFraction);
  }, 0);
}
