import { buildLines, reverseLine, type Line } from './lines.js';
import type { SearchDirection } from './routing-rules.js';
import type { Run } from './runs.js';

/**
 * What runs during one period, arranged for the search. A "boarding" is a position of a line where it can be boarded;
 * those at node `n` have the indexes from `firstBoardingIndexes[n]` up to `firstBoardingIndexes[n + 1]`.
 */
export interface Network {
  direction: SearchDirection;
  /** The instant of network time 0, in epoch seconds. */
  origin: number;
  lines: Line[];
  firstBoardingIndexes: Int32Array;
  boardingLines: Int32Array;
  boardingPositions: Int32Array;
}

export function buildNetwork(runs: Run[], nodeCount: number, origin: number, direction: SearchDirection): Network {
  const forwardLines = buildLines(runs, origin);
  const lines = direction === 'forward' ? forwardLines : forwardLines.map(reverseLine);

  const firstBoardingIndexes = new Int32Array(nodeCount + 1);
  visitBoardings(lines, (node) => firstBoardingIndexes[node + 1]++);
  for (let node = 0; node < nodeCount; node++) firstBoardingIndexes[node + 1] += firstBoardingIndexes[node];

  const boardingLines = new Int32Array(firstBoardingIndexes[nodeCount]);
  const boardingPositions = new Int32Array(firstBoardingIndexes[nodeCount]);
  const nextIndexes = firstBoardingIndexes.slice();
  visitBoardings(lines, (node, lineIndex, position) => {
    boardingLines[nextIndexes[node]] = lineIndex;
    boardingPositions[nextIndexes[node]++] = position;
  });
  return { direction, origin, lines, firstBoardingIndexes, boardingLines, boardingPositions };
}

function visitBoardings(lines: Line[], visit: (node: number, lineIndex: number, position: number) => void): void {
  lines.forEach(({ nodes, canBoard }, lineIndex) => {
    for (let position = 0; position < nodes.length; position++) {
      if (canBoard[position]) visit(nodes[position], lineIndex, position);
    }
  });
}

export function toNetworkTime({ direction, origin }: Network, epochSeconds: number): number {
  return direction === 'forward' ? epochSeconds - origin : origin - epochSeconds;
}

export function toEpochSeconds({ direction, origin }: Network, networkTime: number): number {
  return direction === 'forward' ? origin + networkTime : origin - networkTime;
}
