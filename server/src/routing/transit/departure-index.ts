import { computeFirstIndexes } from '../../collections/first-indexes.js';
import { getDeparture, type Line } from './lines.js';

/** Every departure that can be boarded, by node and then by time. The last three arrays are parallel. */
export interface DepartureIndex {
  /** The departures from node `n` are those from `firstIndexes[n]` up to `firstIndexes[n + 1]`. */
  firstIndexes: Int32Array;
  times: Int32Array;
  runIds: Int32Array;
  positions: Uint16Array;
}

/** Returns the index of the first departure from `node` at or after `time`, or the index past its last. */
export function findFirstDeparture({ firstIndexes, times }: DepartureIndex, node: number, time: number): number {
  let low = firstIndexes[node];
  // A binary search without a branch on the comparison, which the processor would mispredict half of the time.
  for (let count = firstIndexes[node + 1] - low; count > 0; count >>= 1) {
    const isTooEarly = Number(times[low + (count >> 1)] < time);
    low += isTooEarly * (count - (count >> 1));
  }
  return low;
}

export function buildDepartureIndex(lines: Line[], firstRunIds: Int32Array, nodeCount: number): DepartureIndex {
  const departureCounts = new Int32Array(nodeCount);
  for (const { nodes, canBoard, runs } of lines) {
    for (let position = 0; position < nodes.length; position++)
      departureCounts[nodes[position]] += canBoard[position] ? runs.length : 0;
  }
  const firstIndexes = computeFirstIndexes(departureCounts);
  const count = firstIndexes[nodeCount];
  const index = {
    firstIndexes,
    times: new Int32Array(count),
    runIds: new Int32Array(count),
    positions: new Uint16Array(count),
  };

  // Taken in order of their start, runs reach each node nearly in order, so that insertion moves little.
  const runs = lines
    .flatMap((line, lineIndex) =>
      line.runs.map((_, runIndex) => ({
        line,
        runIndex,
        runId: firstRunIds[lineIndex] + runIndex,
        startTime: getDeparture(line, runIndex, 0),
      })),
    )
    .sort((a, b) => a.startTime - b.startTime);
  const endIndexes = firstIndexes.slice();
  for (const { line, runIndex, runId } of runs) insertRun(index, endIndexes, line, runIndex, runId);
  return index;
}

/** `endIndexes` has, for each node, the end of the departures inserted so far. */
function insertRun(index: DepartureIndex, endIndexes: Int32Array, line: Line, runIndex: number, runId: number): void {
  const { firstIndexes, times, runIds, positions } = index;
  for (let position = 0; position < line.nodes.length; position++) {
    if (!line.canBoard[position]) continue;
    const node = line.nodes[position];
    const time = getDeparture(line, runIndex, position);
    let slot = endIndexes[node]++;
    for (; slot > firstIndexes[node] && times[slot - 1] > time; slot--) {
      times[slot] = times[slot - 1];
      runIds[slot] = runIds[slot - 1];
      positions[slot] = positions[slot - 1];
    }
    times[slot] = time;
    runIds[slot] = runId;
    positions[slot] = position;
  }
}
