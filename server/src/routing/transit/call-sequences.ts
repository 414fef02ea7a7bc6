import { getOrInsert } from '../../collections/maps.js';
import type { LiveTrip } from './live-updates.js';
import { findNodeIndex, type StopNodes } from './stop-nodes.js';
import type { Timetable } from './timetable.js';

/** The nodes that a trip calls at and what is allowed at each. Sequences with equal keys are equal. */
export interface CallSequence {
  key: string;
  nodes: number[];
  canBoard: boolean[];
  canAlight: boolean[];
}

/** Returns the scheduled call sequence of each trip. Trips of different routes may share one. */
export function buildCallSequences(timetable: Timetable, stopNodes: StopNodes): CallSequence[] {
  const sequencesByContent = new Map<string, CallSequence>();

  function internSequence(patternIndex: number, tripIndex?: number): CallSequence {
    const pattern = timetable.patterns[patternIndex];
    const nodes = pattern.stopIndexes.map((stopIndex) =>
      findNodeIndex(stopNodes, stopIndex, pattern.routeIndex, tripIndex),
    );
    const canBoard = pattern.canBoard.with(-1, false);
    const canAlight = pattern.canAlight.with(0, false);
    const content = [nodes, canBoard, canAlight].join();
    const key = `${sequencesByContent.size}`;
    return getOrInsert(sequencesByContent, content, () => ({ key, nodes, canBoard, canAlight }));
  }

  const patternSequences = timetable.patterns.map((_, patternIndex) => internSequence(patternIndex));
  const tripsWithOwnNode = new Set(stopNodes.nodes.map((node) => node.tripIndex));
  return timetable.trips.map(({ patternIndex }, tripIndex) =>
    tripsWithOwnNode.has(tripIndex) ? internSequence(patternIndex, tripIndex) : patternSequences[patternIndex],
  );
}

export function applySkippedStops(sequence: CallSequence, { stopStatuses }: LiveTrip): CallSequence {
  if (!stopStatuses.includes('skipped')) return sequence;
  const isServed = stopStatuses.map((status) => status !== 'skipped');
  return {
    key: `${sequence.key}:${isServed.map(Number).join('')}`,
    nodes: sequence.nodes,
    canBoard: sequence.canBoard.map((isAllowed, position) => isAllowed && isServed[position]),
    canAlight: sequence.canAlight.map((isAllowed, position) => isAllowed && isServed[position]),
  };
}
