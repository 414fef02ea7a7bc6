import type { Timetable } from './timetable.js';

/**
 * Where a vehicle calls, as the search sees it. A node is a stop, except that a route or trip that a transfer rule
 * names has its own node at that stop. Every rule is then a property of a pair of nodes, and the search needs no
 * special case for it.
 */
export interface StopNode {
  stopIndex: number;
  routeIndex?: number;
  tripIndex?: number;
}

export interface StopNodes {
  /** Starts with one node for each stop, in the order of `Timetable.stops`. */
  nodes: StopNode[];
  nodeIndexesByStop: number[][];
}

/** Returns, for each stop, itself and its child stops: the stops that a transfer rule naming it applies to. */
export function listRuleStops(timetable: Timetable): number[][] {
  const ruleStops = timetable.stops.map((_, stopIndex) => [stopIndex]);
  timetable.stops.forEach(({ parentIndex }, stopIndex) => ruleStops[parentIndex]?.push(stopIndex));
  return ruleStops;
}

export function buildStopNodes(timetable: Timetable): StopNodes {
  const nodes: StopNode[] = timetable.stops.map((_, stopIndex) => ({ stopIndex }));
  const nodeIndexesByStop = nodes.map((_, nodeIndex) => [nodeIndex]);
  const ruleStops = listRuleStops(timetable);

  function addNodes(ruleStopIndex: number, ruleRouteIndex?: number, tripIndex?: number): void {
    const routeIndex =
      tripIndex === undefined ? ruleRouteIndex : timetable.patterns[timetable.trips[tripIndex].patternIndex].routeIndex;
    for (const stopIndex of ruleStops[ruleStopIndex]) {
      const hasNode = nodeIndexesByStop[stopIndex].some(
        (nodeIndex) => nodes[nodeIndex].routeIndex === routeIndex && nodes[nodeIndex].tripIndex === tripIndex,
      );
      if (!hasNode) nodeIndexesByStop[stopIndex].push(nodes.push({ stopIndex, routeIndex, tripIndex }) - 1);
    }
  }

  for (const rule of timetable.transferRules) {
    addNodes(rule.fromStopIndex, rule.fromRouteIndex, rule.fromTripIndex);
    addNodes(rule.toStopIndex, rule.toRouteIndex, rule.toTripIndex);
  }
  return { nodes, nodeIndexesByStop };
}

/** Returns the most specific node of `stopIndex` for a route or one of its trips. */
export function findNodeIndex(
  { nodes, nodeIndexesByStop }: StopNodes,
  stopIndex: number,
  routeIndex: number,
  tripIndex?: number,
): number {
  const routeNodes = nodeIndexesByStop[stopIndex].filter((nodeIndex) => nodes[nodeIndex].routeIndex === routeIndex);
  return (
    routeNodes.find((nodeIndex) => nodes[nodeIndex].tripIndex === tripIndex) ??
    routeNodes.find((nodeIndex) => nodes[nodeIndex].tripIndex === undefined) ??
    stopIndex
  );
}
