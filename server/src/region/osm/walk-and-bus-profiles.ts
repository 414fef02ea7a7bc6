import { canPassNode, isStepFreeNode } from './access-rules.js';
import { computeSeconds, type CostModel } from './cost-model.js';
import { isTurnRestricted } from './street-turns.js';

const BUS_TURN_SECONDS = 6;
const BUS_U_TURN_SECONDS = 90;

/** Costs are metres. A U-turn is always allowed, so that a dead end stays connected. */
export const WALK_MODEL: CostModel = {
  computeArcCost: ({ edge }) => (edge.way.isWalkable ? edge.lengthM : Infinity),
  computeTurnCost: ({ node, isUTurn }) => (isUTurn || canPassNode(node.tags, 'foot') ? 0 : Infinity),
};

export const STEP_FREE_MODEL: CostModel = {
  computeArcCost: (arc) => (arc.edge.way.isStepFree ? WALK_MODEL.computeArcCost(arc) : Infinity),
  computeTurnCost: (turn) =>
    turn.isUTurn || isStepFreeNode(turn.node.tags) ? WALK_MODEL.computeTurnCost(turn) : Infinity,
};

/** Costs are seconds, so that a bus keeps to main roads. */
export const BUS_MODEL: CostModel = {
  computeArcCost: ({ edge: { way, lengthM }, direction }) =>
    way.bus[direction] ? computeSeconds(lengthM, way.highway.busKmh) : Infinity,
  computeTurnCost(turn) {
    if (isTurnRestricted(turn, 'bus')) return Infinity;
    if (turn.isUTurn) return BUS_U_TURN_SECONDS;
    if (!canPassNode(turn.node.tags, 'bus')) return Infinity;
    return turn.isJunction && Math.abs(turn.angle) > 45 ? BUS_TURN_SECONDS : 0;
  },
};
