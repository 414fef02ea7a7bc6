import { IndexSet } from '../../collections/index-set.js';
import type { Network } from './network.js';

/** Later than any network time, with room to add a duration without overflow. */
export const UNREACHED = 1_000_000_000;

/** For each key, the least value achieved with at most each number of rides. */
export class RoundLabels {
  /** By round, then by key. */
  readonly rounds: Int32Array[];
  /** Rounds that the search has not reached hold nothing yet, so that no time goes on keeping them up to date. */
  private openRoundCount = 0;

  constructor(keyCount: number, roundCount: number) {
    this.rounds = Array.from({ length: roundCount }, () => new Int32Array(keyCount));
  }

  reset(): void {
    this.rounds[0].fill(UNREACHED);
    this.openRoundCount = 1;
  }

  /** A round that is reached for the first time starts with the values of the one before. */
  openRound(round: number): void {
    if (round < this.openRoundCount) return;
    this.rounds[round].set(this.rounds[round - 1]);
    this.openRoundCount++;
  }

  /** A value achieved in one round also holds for the later ones. */
  lower(round: number, key: number, value: number): void {
    const { rounds, openRoundCount } = this;
    for (let index = round; index < openRoundCount && value < rounds[index][key]; index++) rounds[index][key] = value;
  }
}

/** The memory of a search on one network. A search is synchronous, so one instance serves each in turn. */
export interface Labels {
  maxRides: number;
  /** By node: the earliest that a vehicle gets there. */
  alightTimes: RoundLabels;
  /** By node: the earliest that a vehicle can be boarded there, after the walk and the margin of a change. */
  readyTimes: RoundLabels;
  /** By node: the index of the first departure that has been tried. */
  triedDepartures: RoundLabels;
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

export function createLabels({ nodeCount, lineIndexesByRunId }: Network, maxRides: number): Labels {
  return {
    maxRides,
    alightTimes: new RoundLabels(nodeCount, maxRides + 1),
    readyTimes: new RoundLabels(nodeCount, maxRides + 1),
    triedDepartures: new RoundLabels(nodeCount, maxRides + 1),
    boardedPositions: new RoundLabels(lineIndexesByRunId.length, maxRides + 1),
    arrivalLimits: new Int32Array(maxRides + 1),
    egressDurations: new Int32Array(nodeCount),
    alightedNodes: new IndexSet(nodeCount),
    alightSegments: new Int32Array(nodeCount),
    readyNodes: new IndexSet(nodeCount),
    readySegments: new Int32Array(nodeCount),
  };
}

export function openRound(labels: Labels, round: number): void {
  for (const roundLabels of listRoundLabels(labels)) roundLabels.openRound(round);
}

export function resetLabels(labels: Labels): void {
  for (const roundLabels of listRoundLabels(labels)) roundLabels.reset();
  labels.arrivalLimits.fill(UNREACHED);
  labels.egressDurations.fill(UNREACHED);
}

function listRoundLabels({ alightTimes, readyTimes, triedDepartures, boardedPositions }: Labels): RoundLabels[] {
  return [alightTimes, readyTimes, triedDepartures, boardedPositions];
}
