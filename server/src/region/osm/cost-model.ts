import type { StreetEdge } from './street-edges.js';
import type { StreetTurn } from './street-turns.js';

/** An edge in one direction. */
export interface StreetArc {
  edge: StreetEdge;
  direction: 'forward' | 'backward';
  /** By point of the edge, in the edge's order. NaN where unknown. */
  elevationsM: number[];
}

/** How one profile prices the network. `Infinity` forbids an arc or turn. */
export interface CostModel {
  computeArcCost(this: void, arc: StreetArc): number;
  computeTurnCost(this: void, turn: StreetTurn): number;
}

export function computeSeconds(distanceM: number, speedKmh: number): number {
  return (distanceM * 3.6) / speedKmh;
}
