import { IndexSet } from './index-set.js';

/** Later than any network time, with room to add a duration without overflow. */
export const UNREACHED = 1_000_000_000;

/** The best known times with at most as many rides as the round's number, by node, and how each was achieved. */
export interface Round {
  alightTimes: Int32Array;
  rideLines: Int32Array;
  rideRuns: Int32Array;
  rideBoardingNodes: Int32Array;
  /** When a passenger can board, after the walk and the margin of a change. */
  readyTimes: Int32Array;
  transferFromNodes: Int32Array;
}

/** The memory of a search. A search is synchronous, so one instance serves each in turn. */
export interface Labels {
  rounds: Round[];
  /** Earliest arrival at the destination, by round. */
  destinationTimes: Int32Array;
  /** Walking time to the destination, by node. */
  egressDurations: Int32Array;
  /** Nodes whose ready time improved in the previous round. */
  readyNodes: IndexSet;
  /** For each of `readyNodes`, its ready time before that. Departures from then on have already been explored. */
  previousReadyTimes: Int32Array;
  /** Nodes whose alight time improved in this round. */
  alightedNodes: IndexSet;
}

export function createLabels(nodeCount: number, maxRides: number): Labels {
  return {
    rounds: Array.from({ length: maxRides + 1 }, () => ({
      alightTimes: new Int32Array(nodeCount),
      rideLines: new Int32Array(nodeCount),
      rideRuns: new Int32Array(nodeCount),
      rideBoardingNodes: new Int32Array(nodeCount),
      readyTimes: new Int32Array(nodeCount),
      transferFromNodes: new Int32Array(nodeCount),
    })),
    destinationTimes: new Int32Array(maxRides + 1),
    egressDurations: new Int32Array(nodeCount),
    readyNodes: new IndexSet(nodeCount),
    previousReadyTimes: new Int32Array(nodeCount),
    alightedNodes: new IndexSet(nodeCount),
  };
}

export function resetLabels({ rounds, destinationTimes, egressDurations }: Labels): void {
  for (const round of rounds) {
    round.alightTimes.fill(UNREACHED);
    round.readyTimes.fill(UNREACHED);
  }
  destinationTimes.fill(UNREACHED);
  egressDurations.fill(UNREACHED);
}

// A time achieved with some number of rides is also achieved with "at most" more, so each setter updates later rounds.

export function setAlightTime({ rounds, alightedNodes }: Labels, roundIndex: number, node: number, time: number): void {
  alightedNodes.add(node);
  for (let index = roundIndex; index < rounds.length && time < rounds[index].alightTimes[node]; index++) {
    rounds[index].alightTimes[node] = time;
  }
}

export function setReadyTime(labels: Labels, roundIndex: number, node: number, time: number): void {
  const { rounds, readyNodes, previousReadyTimes } = labels;
  if (!readyNodes.has(node)) previousReadyTimes[node] = rounds[roundIndex].readyTimes[node];
  readyNodes.add(node);
  for (let index = roundIndex; index < rounds.length && time < rounds[index].readyTimes[node]; index++) {
    rounds[index].readyTimes[node] = time;
  }
}

export function setDestinationTime({ destinationTimes }: Labels, roundIndex: number, time: number): void {
  for (let index = roundIndex; index < destinationTimes.length; index++) {
    destinationTimes[index] = Math.min(destinationTimes[index], time);
  }
}
