import { computeFirstIndexes } from '../../collections/first-indexes.js';
import { buildDepartureIndex, type DepartureIndex } from './departure-index.js';
import { buildLines, reverseLine, type Line } from './lines.js';
import type { SearchDirection } from './routing-rules.js';
import type { Run } from './runs.js';

/** What runs during one period, arranged for the search. */
export interface Network {
  direction: SearchDirection;
  /** The instant of network time 0, in epoch seconds. */
  origin: number;
  nodeCount: number;
  lines: Line[];
  /** Run `r` of line `l` has the id `firstRunIds[l] + r`. The last entry is the number of runs. */
  firstRunIds: Int32Array;
  lineIndexesByRunId: Int32Array;
  departures: DepartureIndex;
}

export function buildNetwork(runs: Run[], nodeCount: number, origin: number, direction: SearchDirection): Network {
  const forwardLines = buildLines(runs, origin);
  const lines = direction === 'forward' ? forwardLines : forwardLines.map(reverseLine);
  const firstRunIds = computeFirstIndexes(lines.map((line) => line.runs.length));
  const lineIndexesByRunId = new Int32Array(runs.length);
  lines.forEach((_, lineIndex) =>
    lineIndexesByRunId.fill(lineIndex, firstRunIds[lineIndex], firstRunIds[lineIndex + 1]),
  );
  return {
    direction,
    origin,
    nodeCount,
    lines,
    firstRunIds,
    lineIndexesByRunId,
    departures: buildDepartureIndex(lines, firstRunIds, nodeCount),
  };
}

export function toNetworkTime({ direction, origin }: Network, epochSeconds: number): number {
  return direction === 'forward' ? epochSeconds - origin : origin - epochSeconds;
}

export function toEpochSeconds({ direction, origin }: Network, networkTime: number): number {
  return direction === 'forward' ? origin + networkTime : origin - networkTime;
}
