import { getOrInsert } from '../../collections/maps.js';
import { findFirstDeparture } from './departure-index.js';
import type { Endpoint, SearchSpace } from './search-space.js';

/**
 * Returns the times from `fromTime` up to `toTime` at which setting off just catches a run, the latest first, each with
 * the origins where it does. A start between two of them catches nothing that the later one misses.
 */
export function listStartTimes(
  { network: { departures }, origins }: SearchSpace,
  fromTime: number,
  toTime: number,
): [number, Endpoint[]][] {
  const originsByStartTime = new Map<number, Endpoint[]>();
  for (const origin of origins) {
    const { node, durationSeconds } = origin;
    const end = findFirstDeparture(departures, node, toTime + durationSeconds);
    for (let index = findFirstDeparture(departures, node, fromTime + durationSeconds); index < end; index++) {
      getOrInsert(originsByStartTime, departures.times[index] - durationSeconds, () => []).push(origin);
    }
  }
  return [...originsByStartTime].sort((a, b) => b[0] - a[0]);
}
