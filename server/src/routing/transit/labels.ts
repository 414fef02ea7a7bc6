import { IndexSet } from './index-set.js';

/** Later than any network time, with room to add a duration without overflow. */
export const UNREACHED = 1_000_000_000;

/**
 * For each key, the least value achieved with at most each number of rides. A value achieved in one round also holds
 * for the later ones, so setting it lowers theirs too.
 */
export class RoundLabels {
  private readonly values: Int32Array;

  constructor(
    private readonly keyCount: number,
    roundCount: number,
  ) {
    this.values = new Int32Array(keyCount * roundCount);
  }

  get(round: number, key: number): number {
    return this.values[round * this.keyCount + key];
  }

  lower(round: number, key: number, value: number): void {
    const { values, keyCount } = this;
    for (let index = round * keyCount + key; index < values.length && value < values[index]; index += keyCount) {
      values[index] = value;
    }
  }

  reset(): void {
    this.values.fill(UNREACHED);
  }
}

/** The memory of a search. A search is synchronous, so one instance serves each in turn. */
export interface Labels {
  maxRides: number;
  /** The most runs that a network may have. */
  runCount: number;
  /** By node: the earliest that a vehicle gets there. */
  alightTimes: RoundLabels;
  /** By node: the earliest that a vehicle can be boarded there, after the walk and the margin of a change. */
  readyTimes: RoundLabels;
  /** By run id: the first position from which the run, or an earlier run of its line, has been ridden. */
  boardedPositions: RoundLabels;
  /** By round: an arrival at the destination is only of use before this time. */
  arrivalLimits: Int32Array;
  /** By node: the walking time to the destination. */
  egressDurations: Int32Array;
  /** The nodes whose alight or ready time has just improved, and by node, the segment that improved it. */
  alightedNodes: IndexSet;
  alightSegments: Int32Array;
  readyNodes: IndexSet;
  readySegments: Int32Array;
}

export function createLabels(nodeCount: number, runCount: number, maxRides: number): Labels {
  return {
    maxRides,
    runCount,
    alightTimes: new RoundLabels(nodeCount, maxRides + 1),
    readyTimes: new RoundLabels(nodeCount, maxRides + 1),
    boardedPositions: new RoundLabels(runCount, maxRides + 1),
    arrivalLimits: new Int32Array(maxRides + 1),
    egressDurations: new Int32Array(nodeCount),
    alightedNodes: new IndexSet(nodeCount),
    alightSegments: new Int32Array(nodeCount),
    readyNodes: new IndexSet(nodeCount),
    readySegments: new Int32Array(nodeCount),
  };
}

export function resetLabels(labels: Labels): void {
  labels.alightTimes.reset();
  labels.readyTimes.reset();
  labels.boardedPositions.reset();
  labels.arrivalLimits.fill(UNREACHED);
  labels.egressDurations.fill(UNREACHED);
}
