import type { Coordinate } from '../../geo/index.js';

export const CYCLE_PROFILES = ['quickest', 'balanced', 'quietest'] as const;

export type CycleProfile = (typeof CYCLE_PROFILES)[number];
export type WalkProfile = 'walk' | 'stepFree';
export type StreetProfile = WalkProfile | CycleProfile | 'bus';

export type WayKind = 'road' | 'serviceRoad' | 'track' | 'cyclePath' | 'path' | 'pavement' | 'crossing' | 'steps';
export type TrafficLevel = 'trafficFree' | 'quiet' | 'busy';

/** What instructions and route summaries need to know about an OSM way. */
export interface StreetWay {
  name: string | undefined;
  /** Most cycle paths have no name, but the signs on them show this. */
  cycleRouteName: string | undefined;
  kind: WayKind;
  traffic: TrafficLevel;
  isRoundabout: boolean;
  /** A bicycle may be pushed here but not ridden. */
  isPushed: boolean;
}

/**
 * An edge is a stretch of one way between two junctions. An arc is an edge in one direction: arc
 * `2 * edge` follows the edge's points and arc `2 * edge + 1` opposes them. A turn leads from an
 * arc to an arc that starts where it ends; every such pair is listed, including U-turns.
 */
export interface TurnTable {
  /** The turns out of `arc` are `firstTurns[arc]` up to `firstTurns[arc + 1]`. */
  firstTurns: Uint32Array;
  turnArcs: Uint32Array;
}

/** Costs are metres on foot and weighted seconds otherwise. `Infinity` forbids an arc or turn. */
export interface Costs {
  arcCosts: Float32Array;
  turnCosts: Float32Array;
  /** See landmarks.ts. */
  landmarkPotentials?: Float32Array;
}

export interface CostTable extends Costs {
  /** 1 for each edge of a network large enough to start or end a route on. */
  connectedEdges: Uint8Array;
}

export interface StreetGeometry {
  /** The points of `edge` are `firstPoints[edge]` up to `firstPoints[edge + 1]`. */
  firstPoints: Uint32Array;
  pointEdges: Uint32Array;
  pointLats: Float64Array;
  pointLons: Float64Array;
  /** Distance from the first point of the edge. */
  pointOffsetsM: Float32Array;
}

/** Plain data, so that it survives `v8.serialize`. */
export interface StreetGraph extends TurnTable, StreetGeometry {
  ways: StreetWay[];
  edgeWays: Uint32Array;
  /** Clockwise degrees in [-180, 180], by turn. */
  turnAngles: Int16Array;
  /** NaN where no elevation tile covers the point. */
  pointElevationsM: Float32Array;
  /** See snapping.ts. Undefined for a graph with no edges. */
  segmentIndex: { data: ArrayBufferLike; startPoints: Uint32Array } | undefined;
  costTables: Record<StreetProfile, CostTable>;
}

export function getEdge(arc: number): number {
  return arc >> 1;
}

export function getForwardArc(edge: number): number {
  return edge << 1;
}

export function getReverseArc(arc: number): number {
  return arc ^ 1;
}

export function isForwardArc(arc: number): boolean {
  return (arc & 1) === 0;
}

export function getArcCount(turns: TurnTable): number {
  return turns.firstTurns.length - 1;
}

export function getArcWay(graph: StreetGraph, arc: number): StreetWay {
  return graph.ways[graph.edgeWays[getEdge(arc)]];
}

export function getEdgeLengthM(geometry: StreetGeometry, edge: number): number {
  return geometry.pointOffsetsM[geometry.firstPoints[edge + 1] - 1];
}

export function getPointCoordinate(geometry: StreetGeometry, point: number): Coordinate {
  return { lat: geometry.pointLats[point], lon: geometry.pointLons[point] };
}

/** `toArc` must start where `fromArc` ends. */
export function findTurn(turns: TurnTable, fromArc: number, toArc: number): number {
  return turns.turnArcs.indexOf(toArc, turns.firstTurns[fromArc]);
}

/** The change of direction from one bearing to another, in clockwise degrees in [-180, 180). */
export function computeTurnAngle(fromBearing: number, toBearing: number): number {
  return ((toBearing - fromBearing + 540) % 360) - 180;
}

/** The same network with every arc and turn reversed, for searches towards a point. */
export function reverseCosts(turns: TurnTable, { arcCosts, turnCosts }: Costs): Costs {
  const reversedTurnCosts = new Float32Array(turnCosts.length);
  for (let arc = 0; arc < arcCosts.length; arc++) {
    for (let turn = turns.firstTurns[arc]; turn < turns.firstTurns[arc + 1]; turn++) {
      const reversedTurn = findTurn(turns, getReverseArc(turns.turnArcs[turn]), getReverseArc(arc));
      reversedTurnCosts[reversedTurn] = turnCosts[turn];
    }
  }
  return {
    arcCosts: arcCosts.map((_, arc) => arcCosts[getReverseArc(arc)]),
    turnCosts: reversedTurnCosts,
  };
}
