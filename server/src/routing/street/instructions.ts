import {
  type DecisionPoint,
  findDecisionPoints,
  getPointAngle,
  STRAIGHT_ANGLE,
  type TracedRoute,
} from './decision-points.js';
import { getLineLengthM } from './route-line.js';
import type { StreetWay, WayKind } from './street-graph.js';

const TURN_PHRASES = {
  straight: 'continue',
  slightLeft: 'bear left',
  left: 'turn left',
  sharpLeft: 'turn sharp left',
  slightRight: 'bear right',
  right: 'turn right',
  sharpRight: 'turn sharp right',
  uTurn: 'turn back',
};

type Turn = keyof typeof TURN_PHRASES;

export interface StreetStep {
  maneuver: Turn | Exclude<DecisionPoint['type'], 'turn'>;
  instruction: string;
  streetName?: string;
  lat: number;
  lon: number;
  polylineIndex: number;
  /** Distance to the next step, or to the end of the route. */
  distanceM: number;
}

const UNNAMED_WAY_LABELS: Record<WayKind, string> = {
  road: 'the road',
  serviceRoad: 'the access road',
  track: 'the track',
  cyclePath: 'the cycle path',
  path: 'the path',
  pavement: 'the pavement',
  crossing: 'the crossing',
  steps: 'the steps',
};
const COMPASS_POINTS = ['north', 'north-east', 'east', 'south-east', 'south', 'south-west', 'west', 'north-west'];
const ORDINALS = ['first', 'second', 'third', 'fourth', 'fifth', 'sixth', 'seventh', 'eighth'];

/** The first step is at the start of the polyline. There is no step for the arrival. */
export function buildSteps(route: TracedRoute): StreetStep[] {
  const { line } = route;
  const points = findDecisionPoints(route);
  const polylineIndexes = points.map((point) => (point.type === 'depart' ? 0 : point.polylineIndex));
  const offsetsM = [...polylineIndexes.map((index) => line.offsetsM[index]), getLineLengthM(line)].map(Math.round);

  return points.map((point, stepIndex) => {
    const polylineIndex = polylineIndexes[stepIndex];
    const [lat, lon] = line.polyline[polylineIndex];
    return {
      maneuver: point.type === 'turn' ? classifyTurn(point) : point.type,
      instruction: formatInstruction(point, points[stepIndex - 1], route.isCycling),
      streetName: point.way.name,
      lat,
      lon,
      polylineIndex,
      distanceM: offsetsM[stepIndex + 1] - offsetsM[stepIndex],
    };
  });
}

function classifyTurn(point: DecisionPoint): Turn {
  const angle = getPointAngle(point);
  const magnitude = Math.abs(angle);
  if (point.forkSide && magnitude < STRAIGHT_ANGLE) return point.forkSide === 'left' ? 'slightLeft' : 'slightRight';
  if (magnitude < 25) return 'straight';
  if (magnitude < 50) return angle < 0 ? 'slightLeft' : 'slightRight';
  if (magnitude < 135) return angle < 0 ? 'left' : 'right';
  if (magnitude < 170) return angle < 0 ? 'sharpLeft' : 'sharpRight';
  return 'uTurn';
}

function formatInstruction(point: DecisionPoint, previous: DecisionPoint | undefined, isCycling: boolean): string {
  switch (point.type) {
    case 'depart': {
      const heading = `Head ${COMPASS_POINTS[Math.round(point.exitBearing / 45) % 8]} on ${getWayLabel(point.way)}`;
      return isCycling && point.way.isPushed ? `${heading}, pushing your bike` : heading;
    }
    case 'turn': {
      const turn = formatTurn(point, previous !== undefined && getWayLabel(previous.way) === getWayLabel(point.way));
      return turn[0].toUpperCase() + turn.slice(1);
    }
    case 'dismount':
      return `Get off and push, then ${formatTurn(point)}`;
    case 'remount':
      return `Get back on and ${formatTurn(point)}`;
    case 'roundabout':
      return formatRoundabout(point);
  }
}

function formatTurn(point: DecisionPoint, isSameStreet = false): string {
  const turn = classifyTurn(point);
  const preposition = isSameStreet ? 'along' : 'onto';
  if (point.way.kind !== 'steps') return `${TURN_PHRASES[turn]} ${preposition} ${getWayLabel(point.way)}`;
  return turn === 'straight' ? 'take the steps' : `${TURN_PHRASES[turn]} and take the steps`;
}

function formatRoundabout({ way, exitNumber }: DecisionPoint): string {
  if (way.isRoundabout) return 'Join the roundabout';
  const ordinal = exitNumber === undefined ? undefined : ORDINALS.at(exitNumber - 1);
  if (ordinal === undefined) return `Go round the roundabout to ${getWayLabel(way)}`;
  return `At the roundabout, take the ${ordinal} exit${way.name === undefined ? '' : ` onto ${way.name}`}`;
}

function getWayLabel(way: StreetWay): string {
  if (way.name !== undefined) return way.name;
  if (way.isRoundabout) return 'the roundabout';
  return way.cycleRouteName ?? UNNAMED_WAY_LABELS[way.kind];
}
