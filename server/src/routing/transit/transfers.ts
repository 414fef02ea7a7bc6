import { computeFirstIndexes } from '../../collections/first-indexes.js';
import { getOrInsert } from '../../collections/maps.js';
import { computeDistanceM } from '../../geo/index.js';
import { computeWalkSeconds } from './routing-rules.js';
import type { Footpaths, Mobility, RoutingRules, SearchDirection } from './routing-rules.js';
import { listRuleStops, type StopNode, type StopNodes } from './stop-nodes.js';
import { listServedStops, type Timetable, type TransferRule } from './timetable.js';

/**
 * Every permitted change, including those within one stop. The transfers from node `n` have the indexes from
 * `firstIndexes[n]` up to `firstIndexes[n + 1]`.
 */
export interface Transfers {
  firstIndexes: Int32Array;
  toNodes: Int32Array;
  /** Least time from alighting to boarding. */
  durations: Int32Array;
  distancesM: Int32Array;
}

/** Parallel arrays, in any order. */
type TransferList = Record<'fromNodes' | 'toNodes' | 'durations' | 'distancesM', number[]>;

export interface TransferInput {
  timetable: Timetable;
  stopNodes: StopNodes;
  footpaths: Footpaths;
  rules: RoutingRules;
  mobility: Mobility;
  direction: SearchDirection;
}

export function isStopUsable(timetable: Timetable, stopIndex: number, { isStepFree }: Mobility): boolean {
  return !isStepFree || timetable.stops[stopIndex].wheelchairAccess !== 'inaccessible';
}

export function buildTransfers({
  timetable,
  stopNodes,
  footpaths,
  rules,
  mobility,
  direction,
}: TransferInput): Transfers {
  const { nodes, nodeIndexesByStop } = stopNodes;
  const rulesByStopPair = groupRulesByStopPair(timetable);
  const trainStops = listServedStops(timetable, 'train');
  const list: TransferList = { fromNodes: [], toNodes: [], durations: [], distancesM: [] };

  function addTransfers(fromStop: number, toStop: number, distanceM: number): void {
    if (!isStopUsable(timetable, fromStop, mobility) || !isStopUsable(timetable, toStop, mobility)) return;
    const walkSeconds = computeWalkSeconds(distanceM, mobility);
    const marginSeconds =
      trainStops.has(fromStop) || trainStops.has(toStop) ? rules.trainChangeSeconds : rules.changeSeconds;
    const pairRules = rulesByStopPair[fromStop].get(toStop);
    for (const fromNode of nodeIndexesByStop[fromStop]) {
      for (const toNode of nodeIndexesByStop[toStop]) {
        const rule = pairRules?.find((candidate) => matchesNodes(candidate, nodes[fromNode], nodes[toNode]));
        if (rule?.type === 'forbidden') continue;
        list.fromNodes.push(direction === 'forward' ? fromNode : toNode);
        list.toNodes.push(direction === 'forward' ? toNode : fromNode);
        list.durations.push(rule ? Math.max(walkSeconds, rule.minimumSeconds) : walkSeconds + marginSeconds);
        list.distancesM.push(distanceM);
      }
    }
  }

  timetable.stops.forEach((stop, fromStop) => {
    addTransfers(fromStop, fromStop, 0);
    for (const { stopIndex, distanceM } of footpaths[fromStop]) addTransfers(fromStop, stopIndex, distanceM);
    // A rule for a pair of stops asserts that the change can be made, whether or not a footpath is known.
    for (const [toStop, pairRules] of rulesByStopPair[fromStop]) {
      const isKnown = toStop === fromStop || footpaths[fromStop].some(({ stopIndex }) => stopIndex === toStop);
      if (isKnown || pairRules.every((rule) => rule.type === 'forbidden')) continue;
      addTransfers(fromStop, toStop, Math.round(computeDistanceM(stop, timetable.stops[toStop])));
    }
  });
  return groupTransfers(list, nodes.length);
}

/** Returns the rules by origin stop and destination stop, the most specific first. */
function groupRulesByStopPair(timetable: Timetable): Map<number, TransferRule[]>[] {
  const ruleStops = listRuleStops(timetable);
  const rulesByStopPair = timetable.stops.map(() => new Map<number, TransferRule[]>());
  const countStopPairs = (rule: TransferRule) =>
    ruleStops[rule.fromStopIndex].length * ruleStops[rule.toStopIndex].length;
  const sortedRules = timetable.transferRules.toSorted(
    (a, b) => rankSpecificity(b) - rankSpecificity(a) || countStopPairs(a) - countStopPairs(b),
  );
  for (const rule of sortedRules) {
    for (const fromStop of ruleStops[rule.fromStopIndex]) {
      for (const toStop of ruleStops[rule.toStopIndex]) {
        getOrInsert(rulesByStopPair[fromStop], toStop, () => []).push(rule);
      }
    }
  }
  return rulesByStopPair;
}

/** Follows the GTFS reference, in which naming one trip outranks naming both routes. */
function rankSpecificity(rule: TransferRule): number {
  const rankSide = (routeIndex?: number, tripIndex?: number) =>
    tripIndex !== undefined ? 3 : routeIndex !== undefined ? 1 : 0;
  return rankSide(rule.fromRouteIndex, rule.fromTripIndex) + rankSide(rule.toRouteIndex, rule.toTripIndex);
}

function matchesNodes(rule: TransferRule, from: StopNode, to: StopNode): boolean {
  const matchesIndex = (ruleIndex?: number, nodeIndex?: number) => ruleIndex === undefined || ruleIndex === nodeIndex;
  return (
    matchesIndex(rule.fromRouteIndex, from.routeIndex) &&
    matchesIndex(rule.fromTripIndex, from.tripIndex) &&
    matchesIndex(rule.toRouteIndex, to.routeIndex) &&
    matchesIndex(rule.toTripIndex, to.tripIndex)
  );
}

function groupTransfers(list: TransferList, nodeCount: number): Transfers {
  const transferCounts = new Int32Array(nodeCount);
  for (const fromNode of list.fromNodes) transferCounts[fromNode]++;
  const firstIndexes = computeFirstIndexes(transferCounts);
  const [toNodes, durations, distancesM] = Array.from({ length: 3 }, () => new Int32Array(list.fromNodes.length));
  const nextIndexes = firstIndexes.slice();
  list.fromNodes.forEach((fromNode, listIndex) => {
    const index = nextIndexes[fromNode]++;
    toNodes[index] = list.toNodes[listIndex];
    durations[index] = list.durations[listIndex];
    distancesM[index] = list.distancesM[listIndex];
  });
  return { firstIndexes, toNodes, durations, distancesM };
}
