import { computeBearing } from '../../geo/coordinate.js';
import type { ArcSpan } from './arc-search.js';
import type { RouteLine } from './route-line.js';
import {
  computeTurnAngle,
  type CostTable,
  findTurn,
  getArcWay,
  getReverseArc,
  type StreetGraph,
  type StreetWay,
} from './street-graph.js';

export interface TracedRoute {
  graph: StreetGraph;
  table: CostTable;
  spans: ArcSpan[];
  line: RouteLine;
  isCycling: boolean;
}

/** A point of a route at which the traveller needs an instruction. */
export interface DecisionPoint {
  type: 'depart' | 'turn' | 'roundabout' | 'dismount' | 'remount';
  polylineIndex: number;
  /** The way to take. After a roundabout, the way that leaves it. */
  way: StreetWay;
  approachBearing: number;
  exitBearing: number;
  exitNumber?: number;
}

/** A change of direction below this is "straight on". */
export const STRAIGHT_ANGLE = 35;
/** Another branch is confusable with the route unless it turns this much more sharply. */
const FORK_MARGIN_ANGLE = 20;
/** Bearings are taken over this distance, so that kinks at a junction do not count. */
const BEARING_DISTANCE_M = 15;
/** Two turns closer than this are one manoeuvre, as at a staggered crossing. */
const MIN_STEP_LENGTH_M = 15;

export function findDecisionPoints(route: TracedRoute): DecisionPoint[] {
  const { graph, spans } = route;
  const points = [createPoint(route, 0, 'depart')];
  for (let spanIndex = 1; spanIndex < spans.length; spanIndex++) {
    const previousWay = getArcWay(graph, spans[spanIndex - 1].arc);
    const way = getArcWay(graph, spans[spanIndex].arc);
    if (route.isCycling && way.isPushed !== previousWay.isPushed) {
      points.push(createPoint(route, spanIndex, way.isPushed ? 'dismount' : 'remount'));
    } else if (way.isRoundabout && !previousWay.isRoundabout) {
      const { point, lastSpanIndex } = followRoundabout(route, spanIndex);
      points.push(point);
      spanIndex = lastSpanIndex;
    } else if (needsInstruction(route, spanIndex, points[points.length - 1].way)) {
      addTurn(route, points, createPoint(route, spanIndex, 'turn'));
    }
  }
  return points;
}

export function getPointAngle({ approachBearing, exitBearing }: DecisionPoint): number {
  return computeTurnAngle(approachBearing, exitBearing);
}

function createPoint(
  { graph, spans, line }: TracedRoute,
  spanIndex: number,
  type: DecisionPoint['type'],
): DecisionPoint {
  const polylineIndex = line.spanStarts[spanIndex];
  return {
    type,
    polylineIndex,
    way: getArcWay(graph, spans[spanIndex].arc),
    approachBearing: (measureBearing(line, polylineIndex, -1) + 180) % 360,
    exitBearing: measureBearing(line, polylineIndex, 1),
  };
}

/** The bearing from a point of the line, along it (`direction` 1) or back (-1). */
function measureBearing({ polyline, offsetsM, spanStarts }: RouteLine, index: number, direction: 1 | -1): number {
  const limitIndex = direction === 1 ? spanStarts[spanStarts.length - 1] : spanStarts[0];
  let farIndex = index;
  while (farIndex !== limitIndex && Math.abs(offsetsM[farIndex] - offsetsM[index]) < BEARING_DISTANCE_M) {
    farIndex += direction;
  }
  const [lat, lon] = polyline[index];
  const [farLat, farLon] = polyline[farIndex];
  return computeBearing({ lat, lon }, { lat: farLat, lon: farLon });
}

function isRoad({ kind }: StreetWay): boolean {
  return kind === 'road' || kind === 'serviceRoad';
}

function needsInstruction(route: TracedRoute, spanIndex: number, announcedWay: StreetWay): boolean {
  const { graph, spans } = route;
  const fromArc = spans[spanIndex - 1].arc;
  const toArc = spans[spanIndex].arc;
  const way = getArcWay(graph, toArc);
  if (toArc === getReverseArc(fromArc) || isDifferentStreet(way, announcedWay)) return true;

  const angle = Math.abs(graph.turnAngles[findTurn(graph, fromArc, toArc)]);
  const isOnRoad = way.kind === 'road' && getArcWay(graph, fromArc).kind === 'road';
  return listOtherTurns(route, spanIndex).some((turn) => {
    const branch = getArcWay(graph, graph.turnArcs[turn]);
    // Nobody following a road leaves it for a path or a driveway without being told to.
    if (isOnRoad && branch.kind !== 'road') return false;
    if (route.isCycling && branch.isPushed && !way.isPushed) return false;
    const isStreetClear = way.name !== undefined && way.name !== branch.name;
    const branchAngle = Math.abs(graph.turnAngles[turn]);
    if (isStreetClear) return angle > STRAIGHT_ANGLE && branchAngle < angle;
    return branchAngle < angle + FORK_MARGIN_ANGLE;
  });
}

/** An unnamed piece of a road or path, such as a bridge, continues the one announced before it. */
function isDifferentStreet(way: StreetWay, announcedWay: StreetWay): boolean {
  if (way.kind === 'steps' || announcedWay.kind === 'steps') return way.kind !== announcedWay.kind;
  if (way.name !== undefined) return way.name !== announcedWay.name;
  return isRoad(way) !== isRoad(announcedWay);
}

/** The permitted turns, other than the route's and the U-turn, at the start of a span. */
function listOtherTurns({ graph, table, spans }: TracedRoute, spanIndex: number): number[] {
  const fromArc = spans[spanIndex - 1].arc;
  const turns = [];
  for (let turn = graph.firstTurns[fromArc]; turn < graph.firstTurns[fromArc + 1]; turn++) {
    const arc = graph.turnArcs[turn];
    const isOther = arc !== spans[spanIndex].arc && arc !== getReverseArc(fromArc);
    if (isOther && table.turnCosts[turn] < Infinity) turns.push(turn);
  }
  return turns;
}

/** Appends `turn`, or folds it into a turn or departure just before it. */
function addTurn({ line }: TracedRoute, points: DecisionPoint[], turn: DecisionPoint): void {
  const previous = points[points.length - 1];
  const isClose = line.offsetsM[turn.polylineIndex] - line.offsetsM[previous.polylineIndex] < MIN_STEP_LENGTH_M;
  if (!isClose || previous.type === 'roundabout' || previous.way.kind === 'steps') {
    points.push(turn);
    return;
  }
  previous.way = turn.way;
  previous.exitBearing = turn.exitBearing;
  const isStraightOn = previous.type === 'turn' && Math.abs(getPointAngle(previous)) < STRAIGHT_ANGLE;
  if (isStraightOn && !isDifferentStreet(previous.way, points[points.length - 2].way)) points.pop();
}

/** `lastSpanIndex` is the last span that the instruction covers. */
function followRoundabout(route: TracedRoute, entryIndex: number): { point: DecisionPoint; lastSpanIndex: number } {
  const { graph, spans, isCycling } = route;
  const isExit = (turn: number) => {
    const branch = getArcWay(graph, graph.turnArcs[turn]);
    return isRoad(branch) && !branch.isRoundabout;
  };
  const point = createPoint(route, entryIndex, 'roundabout');
  let exitNumber = 1;
  let spanIndex = entryIndex + 1;
  for (; spanIndex < spans.length && getArcWay(graph, spans[spanIndex].arc).isRoundabout; spanIndex++) {
    if (listOtherTurns(route, spanIndex).some(isExit)) exitNumber++;
  }

  const exitWay = spanIndex < spans.length ? getArcWay(graph, spans[spanIndex].arc) : undefined;
  if (!exitWay || (isCycling && exitWay.isPushed)) return { point, lastSpanIndex: spanIndex - 1 };
  // Exits are counted clockwise, and a walker may go either way round.
  const isCounted = isCycling && isRoad(exitWay);
  return {
    point: { ...point, way: exitWay, exitNumber: isCounted ? exitNumber : undefined },
    lastSpanIndex: spanIndex,
  };
}
