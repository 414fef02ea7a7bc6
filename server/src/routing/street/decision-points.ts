import { computeBearing } from '../../geo/index.js';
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
  /** Which side the route takes where another branch could be mistaken for it. */
  forkSide?: 'left' | 'right';
}

/** A change of direction below this is "straight on". */
export const STRAIGHT_ANGLE = 35;
/** Another branch is confusable with the route unless it turns this much more sharply. */
const FORK_MARGIN_ANGLE = 20;
/** Bearings are taken over this distance, so that kinks at a junction do not count. */
const BEARING_DISTANCE_M = 15;
/** Two turns closer than this are one manoeuvre, as at a staggered crossing. */
const MIN_STEP_LENGTH_M = 15;
/** Going straight on into a street for less than this is not worth announcing. */
const MIN_CONTINUATION_LENGTH_M = 50;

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
    } else {
      const turn = findTurnPoint(route, spanIndex, points[points.length - 1].way);
      if (turn) addTurn(route, points, turn);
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

/** The instruction for the junction at the start of a span, unless the way ahead is obvious. */
function findTurnPoint(route: TracedRoute, spanIndex: number, announcedWay: StreetWay): DecisionPoint | undefined {
  const { graph, spans } = route;
  const fromArc = spans[spanIndex - 1].arc;
  const toArc = spans[spanIndex].arc;
  const way = getArcWay(graph, toArc);
  const angle = graph.turnAngles[findTurn(graph, fromArc, toArc)];
  const isOnRoad = way.kind === 'road' && getArcWay(graph, fromArc).kind === 'road';

  const confusableTurn = listOtherTurns(route, spanIndex).find((turn) => {
    const branch = getArcWay(graph, graph.turnArcs[turn]);
    // Nobody following a road leaves it for a path or a driveway without being told to.
    if (isOnRoad && branch.kind !== 'road') return false;
    if (route.isCycling && branch.isPushed && !way.isPushed) return false;
    const extraAngle = Math.abs(graph.turnAngles[turn]) - Math.abs(angle);
    const isToldApartByName = way.name !== undefined && way.name !== branch.name;
    return isToldApartByName ? Math.abs(angle) > STRAIGHT_ANGLE && extraAngle < 0 : extraAngle < FORK_MARGIN_ANGLE;
  });
  if (confusableTurn !== undefined) {
    return {
      ...createPoint(route, spanIndex, 'turn'),
      forkSide: angle < graph.turnAngles[confusableTurn] ? 'left' : 'right',
    };
  }
  const isNeeded = toArc === getReverseArc(fromArc) || isDifferentStreet(way, announcedWay);
  return isNeeded ? createPoint(route, spanIndex, 'turn') : undefined;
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

/** Appends `turn`, unless it and the point just before it are better given as one. */
function addTurn({ line }: TracedRoute, points: DecisionPoint[], turn: DecisionPoint): void {
  const previous = points[points.length - 1];
  const gapM = line.offsetsM[turn.polylineIndex] - line.offsetsM[previous.polylineIndex];
  const canMerge = previous.type !== 'roundabout' && previous.way.kind !== 'steps';
  let point = turn;
  if (canMerge && gapM < MIN_STEP_LENGTH_M) {
    points.pop();
    point = { ...previous, way: turn.way, exitBearing: turn.exitBearing, forkSide: undefined };
  } else if (canMerge && gapM < MIN_CONTINUATION_LENGTH_M && isContinuation(previous)) points.pop();

  const isRedundant = isContinuation(point) && !isDifferentStreet(point.way, points[points.length - 1].way);
  if (!isRedundant) points.push(point);
}

function isContinuation(point: DecisionPoint): boolean {
  return point.type === 'turn' && !point.forkSide && Math.abs(getPointAngle(point)) < STRAIGHT_ANGLE;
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
