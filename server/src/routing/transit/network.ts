import { buildLines, getDeparture, reverseLine, type Line } from './lines.js';
import type { SearchDirection } from './routing-rules.js';
import type { Run } from './runs.js';

/** What runs during one period, arranged for the search. */
export interface Network {
  direction: SearchDirection;
  /** The instant of network time 0, in epoch seconds. */
  origin: number;
  lines: Line[];
  /** Run `r` of line `l` has the id `firstRunIds[l] + r`. The last entry is the number of runs. */
  firstRunIds: Int32Array;
  boardings: Boardings;
}

/** Every position where a line can be boarded, grouped by node so that a node's departures are adjacent in memory. */
export interface Boardings {
  /** The boardings at node `n` are those from `firstIndexes[n]` up to `firstIndexes[n + 1]`. */
  firstIndexes: Int32Array;
  lineIndexes: Int32Array;
  positions: Int32Array;
  /** The departures of boarding `b`, one for each run, are from `firstDepartures[b]` up to `firstDepartures[b + 1]`. */
  firstDepartures: Int32Array;
  departures: Int32Array;
}

export function buildNetwork(runs: Run[], nodeCount: number, origin: number, direction: SearchDirection): Network {
  const forwardLines = buildLines(runs, origin);
  const lines = direction === 'forward' ? forwardLines : forwardLines.map(reverseLine);
  const firstRunIds = computeFirstIndexes(lines.map((line) => line.runs.length));
  return { direction, origin, lines, firstRunIds, boardings: buildBoardings(lines, nodeCount) };
}

function buildBoardings(lines: Line[], nodeCount: number): Boardings {
  const boardingCounts = new Int32Array(nodeCount);
  visitBoardings(lines, (node) => boardingCounts[node]++);
  const firstIndexes = computeFirstIndexes(boardingCounts);

  const lineIndexes = new Int32Array(firstIndexes[nodeCount]);
  const positions = new Int32Array(lineIndexes.length);
  const runCounts = new Int32Array(lineIndexes.length);
  const nextIndexes = firstIndexes.slice();
  visitBoardings(lines, (node, lineIndex, position) => {
    const boarding = nextIndexes[node]++;
    lineIndexes[boarding] = lineIndex;
    positions[boarding] = position;
    runCounts[boarding] = lines[lineIndex].runs.length;
  });

  const firstDepartures = computeFirstIndexes(runCounts);
  const departures = new Int32Array(firstDepartures[lineIndexes.length]);
  for (let boarding = 0; boarding < lineIndexes.length; boarding++) {
    const line = lines[lineIndexes[boarding]];
    for (let runIndex = 0; runIndex < runCounts[boarding]; runIndex++) {
      departures[firstDepartures[boarding] + runIndex] = getDeparture(line, runIndex, positions[boarding]);
    }
  }
  return { firstIndexes, lineIndexes, positions, firstDepartures, departures };
}

function visitBoardings(lines: Line[], visit: (node: number, lineIndex: number, position: number) => void): void {
  lines.forEach(({ nodes, canBoard }, lineIndex) => {
    for (let position = 0; position < nodes.length; position++) {
      if (canBoard[position]) visit(nodes[position], lineIndex, position);
    }
  });
}

/** Returns where each group starts when groups of these sizes are concatenated, followed by the total size. */
export function computeFirstIndexes(sizes: ArrayLike<number>): Int32Array {
  const firstIndexes = new Int32Array(sizes.length + 1);
  for (let index = 0; index < sizes.length; index++) firstIndexes[index + 1] = firstIndexes[index] + sizes[index];
  return firstIndexes;
}

/** Returns the index in `departures` of the boarding's first at or after `time`, or the index past its last. */
export function findFirstDeparture({ firstDepartures, departures }: Boardings, boarding: number, time: number): number {
  let low = firstDepartures[boarding];
  // A binary search without a branch on the comparison, which the processor would mispredict half of the time.
  for (let count = firstDepartures[boarding + 1] - low; count > 0; count >>= 1) {
    const isTooEarly = Number(departures[low + (count >> 1)] < time);
    low += isTooEarly * (count - (count >> 1));
  }
  return low;
}

export function toNetworkTime({ direction, origin }: Network, epochSeconds: number): number {
  return direction === 'forward' ? epochSeconds - origin : origin - epochSeconds;
}

export function toEpochSeconds({ direction, origin }: Network, networkTime: number): number {
  return direction === 'forward' ? origin + networkTime : origin - networkTime;
}
