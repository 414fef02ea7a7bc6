/**
 * Lower bounds for A* from the triangle inequality (Goldberg and Harrelson's ALT). Each landmark L
 * gives every arc two potentials, cost(L, arc) and -cost(arc, L). For either of them,
 * potential(b) - potential(a) is at most cost(a, b).
 */
import { type ArcPosition, getArcSearch } from './arc-search.js';
import {
  type Costs,
  type CostTable,
  findTurn,
  getArcCount,
  getEdge,
  getReverseArc,
  reverseCosts,
  type TurnTable,
} from './street-graph.js';

const LANDMARK_COUNT = 12;
const POTENTIAL_COUNT = 2 * LANDMARK_COUNT;

/** Chooses each landmark as the arc that is farthest from the earlier ones. */
export function computeLandmarkPotentials(turns: TurnTable, table: CostTable): Float32Array {
  const arcCount = getArcCount(turns);
  const potentials = new Float32Array(arcCount * POTENTIAL_COUNT);
  const candidateArcs = [...table.arcCosts.keys()].filter(
    (arc) => table.connectedEdges[getEdge(arc)] && table.arcCosts[arc] < Infinity,
  );
  if (candidateArcs.length === 0) return potentials;

  const costs = removeUTurnCosts(turns, table);
  const reversedCosts = reverseCosts(turns, costs);
  let separations = computeEntryCosts(turns, costs, candidateArcs[0]);
  for (let landmarkIndex = 0; landmarkIndex < LANDMARK_COUNT; landmarkIndex++) {
    const landmarkArc = findFarthestArc(candidateArcs, separations);
    const costsFrom = computeEntryCosts(turns, costs, landmarkArc);
    const costsTo = computeEntryCosts(turns, reversedCosts, getReverseArc(landmarkArc));
    for (let arc = 0; arc < arcCount; arc++) {
      const offset = arc * POTENTIAL_COUNT + 2 * landmarkIndex;
      potentials[offset] = costsFrom[arc];
      // The reversed search enters an arc at its end, and potentials are measured at its start.
      potentials[offset + 1] = -(costsTo[getReverseArc(arc)] + table.arcCosts[arc]);
    }
    separations = landmarkIndex === 0 ? costsFrom : separations.map((cost, arc) => Math.min(cost, costsFrom[arc]));
  }
  return potentials;
}

/**
 * A destination may be reached from either direction, and an estimate must suit the worse one. Free
 * U-turns keep the two close, and bounds from lower costs are still lower bounds.
 */
function removeUTurnCosts(turns: TurnTable, { arcCosts, turnCosts }: Costs): Costs {
  const freeTurnCosts = turnCosts.slice();
  for (let arc = 0; arc < arcCosts.length; arc++) {
    const reverseArc = getReverseArc(arc);
    if (arcCosts[reverseArc] < Infinity) freeTurnCosts[findTurn(turns, arc, reverseArc)] = 0;
  }
  return { arcCosts, turnCosts: freeTurnCosts };
}

function computeEntryCosts(turns: TurnTable, costs: Costs, landmarkArc: number): Float32Array {
  const search = getArcSearch(turns);
  search.run({ costs, origins: [{ arc: landmarkArc, fraction: 1, cost: 0 }] });
  return costs.arcCosts.map((_, arc) => search.getEntryCost(arc));
}

function findFarthestArc(arcs: number[], separations: Float32Array): number {
  return arcs.reduce((farthest, arc) => (separations[arc] > separations[farthest] ? arc : farthest));
}

/** Returns the `estimateCost` of a search for `destinations`, if `costs` has landmarks. */
export function createCostEstimator(costs: Costs, destinations: ArcPosition[]): ((arc: number) => number) | undefined {
  const potentials = costs.landmarkPotentials;
  if (!potentials) return undefined;

  const targetPotentials = new Float64Array(POTENTIAL_COUNT).fill(Infinity);
  for (const { arc, fraction, cost } of destinations) {
    const remainingCost = costs.arcCosts[arc] * fraction + cost;
    for (let index = 0; index < POTENTIAL_COUNT; index++) {
      const potential = potentials[arc * POTENTIAL_COUNT + index] + remainingCost;
      targetPotentials[index] = Math.min(targetPotentials[index], potential);
    }
  }

  return (arc) => {
    let estimate = 0;
    for (let index = 0; index < POTENTIAL_COUNT; index++) {
      // NaN, from a landmark that is connected to neither end, fails the comparison.
      const bound = targetPotentials[index] - potentials[arc * POTENTIAL_COUNT + index];
      if (bound > estimate) estimate = bound;
    }
    return estimate;
  };
}
