import { getOrInsert } from '../../region/get-or-insert.js';
import { findFirstDeparture } from './network.js';
import type { Endpoint, SearchSpace } from './search-space.js';

/**
 * Returns the times from `fromTime` up to `toTime` at which setting off just catches a run, the latest first, each with
 * the origins where it does. A start between two of them catches nothing that the later one misses.
 */
export function listStartTimes(
  { network: { boardings }, origins }: SearchSpace,
  fromTime: number,
  toTime: number,
): [number, Endpoint[]][] {
  const originsByStartTime = new Map<number, Endpoint[]>();
  for (const origin of origins) {
    const { node, durationSeconds } = origin;
    for (let boarding = boardings.firstIndexes[node]; boarding < boardings.firstIndexes[node + 1]; boarding++) {
      const end = findFirstDeparture(boardings, boarding, toTime + durationSeconds);
      for (let index = findFirstDeparture(boardings, boarding, fromTime + durationSeconds); index < end; index++) {
        getOrInsert(originsByStartTime, boardings.departures[index] - durationSeconds, () => []).push(origin);
      }
    }
  }
  return [...originsByStartTime].sort((a, b) => b[0] - a[0]);
}
