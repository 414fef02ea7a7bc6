import type { CycleProfile } from '../../routing/street/street-graph.js';
import type { CostModel } from './cost-model.js';
import { computeRidingSeconds, computeTurnSeconds, isChangeOfDirection, isRoughWay } from './cycle-time.js';
import type { RidingClass } from './highways.js';
import type { WayAttributes } from './way-attributes.js';

type ProfileValues = Record<CycleProfile, number>;

/** How many seconds of cycle path a rider would accept to avoid one second on such a way. */
// prettier-ignore
const CLASS_FACTORS: Record<RidingClass | 'pushing', ProfileValues> = {
  cyclePath:    { quickest: 1, balanced: 1,    quietest: 1 },
  sharedPath:   { quickest: 1, balanced: 1.1,  quietest: 1.15 },
  track:        { quickest: 1, balanced: 1.25, quietest: 1.35 },
  residential:  { quickest: 1, balanced: 1.1,  quietest: 1.25 },
  service:      { quickest: 1, balanced: 1.25, quietest: 1.4 },
  unclassified: { quickest: 1, balanced: 1.15, quietest: 1.4 },
  tertiary:     { quickest: 1, balanced: 1.35, quietest: 2.6 },
  secondary:    { quickest: 1, balanced: 1.6,  quietest: 4 },
  primary:      { quickest: 1, balanced: 1.9,  quietest: 5 },
  trunk:        { quickest: 1, balanced: 2.4,  quietest: 6.5 },
  pushing:      { quickest: 1, balanced: 1.3,  quietest: 2.2 },
};

/** Further factors for a ridden way that has the attribute. */
// prettier-ignore
const ATTRIBUTE_FACTORS = {
  isSignedCycleRoute: { quickest: 1, balanced: 0.9, quietest: 0.8 },
  hasCycleLane:       { quickest: 1, balanced: 0.9, quietest: 0.85 },
  isFastRoad:         { quickest: 1, balanced: 1.3, quietest: 1.5 },
  isRough:            { quickest: 1, balanced: 1.1, quietest: 1.7 },
};

/** Added to each turn, so that a route does not zigzag through side streets to save a few metres. */
const TURN_PENALTY_SECONDS: ProfileValues = { quickest: 0, balanced: 8, quietest: 10 };
const DISMOUNT_PENALTY_SECONDS: ProfileValues = { quickest: 0, balanced: 20, quietest: 45 };

export function createCycleModel(profile: CycleProfile): CostModel {
  return {
    computeArcCost: (arc) => computeRidingSeconds(arc) * getWayFactor(arc.edge.way, profile),
    computeTurnCost: (turn) =>
      computeTurnSeconds(turn) +
      (isChangeOfDirection(turn) ? TURN_PENALTY_SECONDS[profile] : 0) +
      (turn.to.street.isPushed && !turn.from.street.isPushed ? DISMOUNT_PENALTY_SECONDS[profile] : 0),
  };
}

function getWayFactor(way: WayAttributes, profile: CycleProfile): number {
  if (way.street.isPushed) return CLASS_FACTORS.pushing[profile];
  let factor = CLASS_FACTORS[way.ridingClass][profile];
  if (way.isSignedCycleRoute) factor *= ATTRIBUTE_FACTORS.isSignedCycleRoute[profile];
  if (way.hasCycleLane) factor *= ATTRIBUTE_FACTORS.hasCycleLane[profile];
  if (way.isFastRoad) factor *= ATTRIBUTE_FACTORS.isFastRoad[profile];
  if (isRoughWay(way)) factor *= ATTRIBUTE_FACTORS.isRough[profile];
  return factor;
}
