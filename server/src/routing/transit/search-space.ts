import type { Network } from './network.js';
import type { Transfers } from './transfers.js';

/** A node where a journey can start or end, with the walk between it and the door. */
export interface Endpoint {
  node: number;
  distanceM: number;
  durationSeconds: number;
}

/** One query's view of one network. In a backward search, the origins are at the end of the journey. */
export interface SearchSpace {
  network: Network;
  transfers: Transfers;
  origins: Endpoint[];
  destinations: Endpoint[];
  maxDurationSeconds: number;
}
