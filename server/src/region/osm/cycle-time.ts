/** The time that an everyday rider needs. It is the cost of Quickest and the duration of every route. */
import { canPassNode } from './access-rules.js';
import { computeSeconds, type StreetArc } from './cost-model.js';
import { hasTrafficSignals } from './street-edges.js';
import { isTurnRestricted, type StreetTurn } from './street-turns.js';
import type { WayAttributes } from './way-attributes.js';

const PUSHING_KMH = 4;
const STEPS_KMH = 1;
/** Crossing the slip roads of a fast dual carriageway means waiting for gaps. */
const FAST_DUAL_CARRIAGEWAY_KMH = 13;
/** A path or track that is known to be sealed, or is a signed route, beats its usual speed. */
const GOOD_PATH_KMH = 15;
const MAX_ROUGH_KMH = 10;

const SEALED_SURFACES = new Set<string | undefined>(['asphalt', 'paved', 'concrete', 'paving_stones', 'grade1']);

/** Speeds by `surface`, or by `tracktype` where that is absent. */
const ROUGH_SURFACE_KMH = new Map<string | undefined, number>(
  Object.entries({
    compacted: 14,
    fine_gravel: 14,
    grade2: 12,
    gravel: 11,
    unpaved: 10,
    sett: 10,
    cobblestone: 9,
    pebblestone: 9,
    grade3: 9,
    ground: 7,
    dirt: 7,
    earth: 7,
    grade4: 7,
    grass: 6,
    grade5: 6,
    mud: 4,
    sand: 4,
  }),
);

/** A 5% climb takes 1.8 times as long as the level, and a 5% descent is 1.35 times as fast. */
const GRADIENT = { climbFactor: 16, descentFactor: 7, maxDescentSpeedRatio: 1.5, maxSlope: 0.2 };

const DELAY_SECONDS = {
  leftTurn: 2,
  rightTurn: 5,
  uTurn: 90,
  /** Joining or crossing a busy road from a minor one. */
  giveWay: 8,
  trafficSignals: 10,
  dismount: 30,
  steps: 45,
};

const BARRIER_SECONDS = new Map<string | undefined, number>(
  Object.entries({ gate: 15, cycle_barrier: 10, motorcycle_barrier: 10, kissing_gate: 60, stile: 90 }),
);

export function computeRidingSeconds(arc: StreetArc): number {
  const { way, lengthM } = arc.edge;
  if (!way.bicycle[arc.direction]) return Infinity;
  if (way.street.isPushed) return computeSeconds(lengthM, way.street.kind === 'steps' ? STEPS_KMH : PUSHING_KMH);
  // Nobody rides up a hill more slowly than they can push.
  return Math.min(computeSeconds(computeLevelEquivalentM(arc), getLevelKmh(way)), computeSeconds(lengthM, PUSHING_KMH));
}

/** Likely to be too muddy or stony for an everyday bicycle. A signed route is kept fit for one. */
export function isRoughWay(way: WayAttributes): boolean {
  return !way.isSignedCycleRoute && getLevelKmh(way) <= MAX_ROUGH_KMH;
}

function getLevelKmh({
  osmWay: { tags },
  highway,
  isFastRoad,
  isSignedCycleRoute,
  ridingClass,
}: WayAttributes): number {
  if (isFastRoad && tags.oneway === 'yes') return FAST_DUAL_CARRIAGEWAY_KMH;
  const surface = tags.surface ?? tags.tracktype;
  const isGoodPath = SEALED_SURFACES.has(surface) || isSignedCycleRoute || ridingClass === 'cyclePath';
  const isImprovable = tags.highway === 'path' || tags.highway === 'track' || tags.highway === 'bridleway';
  const usualKmh = isImprovable && isGoodPath ? GOOD_PATH_KMH : highway.cycleKmh;
  const surfaceKmh = ROUGH_SURFACE_KMH.get(surface);
  return isImprovable ? (surfaceKmh ?? usualKmh) : Math.min(surfaceKmh ?? usualKmh, usualKmh);
}

/** The level distance that takes as long as the arc with its gradients. */
function computeLevelEquivalentM({ edge: { offsetsM }, direction, elevationsM }: StreetArc): number {
  let totalM = 0;
  for (let index = 1; index < offsetsM.length; index++) {
    const segmentM = offsetsM[index] - offsetsM[index - 1];
    const riseM = (elevationsM[index] - elevationsM[index - 1]) * (direction === 'forward' ? 1 : -1);
    const slope = Number.isNaN(riseM) ? 0 : Math.min(riseM / segmentM, GRADIENT.maxSlope);
    totalM +=
      slope >= 0
        ? segmentM * (1 + GRADIENT.climbFactor * slope)
        : segmentM / Math.min(1 - GRADIENT.descentFactor * slope, GRADIENT.maxDescentSpeedRatio);
  }
  return totalM;
}

export function isChangeOfDirection({ isJunction, angle, to }: StreetTurn): boolean {
  return isJunction && Math.abs(angle) > 45 && !to.street.isRoundabout;
}

export function computeTurnSeconds(turn: StreetTurn): number {
  const { node, from, to } = turn;
  const isRiding = !from.street.isPushed && !to.street.isPushed;
  if (isRiding && isTurnRestricted(turn, 'bicycle')) return Infinity;
  if (turn.isUTurn) return DELAY_SECONDS.uTurn;
  if (!canPassNode(node.tags, 'bicycle')) return Infinity;

  let seconds = BARRIER_SECONDS.get(node.tags.barrier) ?? 0;
  if (isChangeOfDirection(turn)) seconds += turn.angle < 0 ? DELAY_SECONDS.leftTurn : DELAY_SECONDS.rightTurn;
  if (hasTrafficSignals(node)) seconds += DELAY_SECONDS.trafficSignals;
  else if (turn.meetsBusyRoad && from.street.traffic !== 'busy') seconds += DELAY_SECONDS.giveWay;
  if (to.street.isPushed && !from.street.isPushed) seconds += DELAY_SECONDS.dismount;
  if (to.street.kind === 'steps' && from.street.kind !== 'steps') seconds += DELAY_SECONDS.steps;
  return seconds;
}
