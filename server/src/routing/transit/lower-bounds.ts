import { UNREACHED } from './labels.js';
import type { Line } from './lines.js';
import type { Network } from './network.js';
import type { Endpoint } from './raptor.js';
import type { Transfers } from './transfers.js';

/**
 * `bounds[r][node]` is a time that no journey beats from being ready to board at `node` to the destination, with at
 * most `r + 1` rides. The search drops whatever would be too late even then.
 */
export type LowerBounds = Int32Array[];

/** Bounds that exclude nothing, for a search too short to repay computing better ones. */
export function createZeroBounds(nodeCount: number): LowerBounds {
  return [new Int32Array(nodeCount)];
}

/** Works back from the destination one ride at a time, as if every line left at once and ran at its quickest. */
export function computeLowerBounds(
  network: Network,
  transfers: Transfers,
  destinations: Endpoint[],
  maxRides: number,
): LowerBounds {
  const nodeCount = transfers.firstIndexes.length - 1;
  const alightBounds = new Int32Array(nodeCount).fill(UNREACHED);
  for (const { node, durationSeconds } of destinations) alightBounds[node] = durationSeconds;

  const bounds: LowerBounds = [];
  while (bounds.length < maxRides) {
    if (bounds.length > 0) addTransfer(transfers, bounds[bounds.length - 1], alightBounds);
    const readyBounds = new Int32Array(nodeCount).fill(UNREACHED);
    for (const line of network.lines) addRide(line, alightBounds, readyBounds);
    bounds.push(readyBounds);
  }
  return bounds;
}

function addRide({ nodes, minHopDurations }: Line, alightBounds: Int32Array, readyBounds: Int32Array): void {
  let bound = UNREACHED;
  for (let position = nodes.length - 2; position >= 0; position--) {
    bound = Math.min(bound, alightBounds[nodes[position + 1]]) + minHopDurations[position];
    if (bound < readyBounds[nodes[position]]) readyBounds[nodes[position]] = bound;
  }
}

function addTransfer(
  { firstIndexes, toNodes, durations }: Transfers,
  readyBounds: Int32Array,
  alightBounds: Int32Array,
): void {
  for (let node = 0; node < alightBounds.length; node++) {
    for (let transfer = firstIndexes[node]; transfer < firstIndexes[node + 1]; transfer++) {
      const bound = durations[transfer] + readyBounds[toNodes[transfer]];
      if (bound < alightBounds[node]) alightBounds[node] = bound;
    }
  }
}
