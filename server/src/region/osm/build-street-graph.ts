import { findConnectedEdges } from '../../routing/street/connected-edges.js';
import { computeLandmarkPotentials } from '../../routing/street/landmarks.js';
import { buildSegmentIndex } from '../../routing/street/snapping.js';
import type { CostTable, StreetGeometry, StreetGraph, TurnTable } from '../../routing/street/street-graph.js';
import type { ElevationModel } from '../elevation/elevation-model.js';
import type { CostModel, StreetArc } from './cost-model.js';
import { createCycleModel } from './cycle-profiles.js';
import { computeEdgeElevations } from './edge-elevations.js';
import type { OsmData } from './osm-data.js';
import { splitIntoEdges, type StreetEdge } from './street-edges.js';
import { listTurns, type StreetTurn } from './street-turns.js';
import { BUS_MODEL, STEP_FREE_MODEL, WALK_MODEL } from './walk-and-bus-profiles.js';
import { readWayAttributes } from './way-attributes.js';

export function buildStreetGraph(osm: OsmData, elevation?: ElevationModel): StreetGraph {
  const ways = readWayAttributes(osm);
  const edges = splitIntoEdges(osm, ways);
  const edgeElevations = computeEdgeElevations(edges, elevation);
  const arcs = edges.flatMap((edge, edgeIndex): StreetArc[] => [
    { edge, direction: 'forward', elevationsM: edgeElevations[edgeIndex] },
    { edge, direction: 'backward', elevationsM: edgeElevations[edgeIndex] },
  ]);
  const { table: turnTable, turns } = listTurns(osm, edges);
  const network = { ...turnTable, ...buildGeometry(edges) };

  const buildGuidedTable = (model: CostModel) => {
    const table = buildCostTable(network, arcs, turns, model);
    return { ...table, landmarkPotentials: computeLandmarkPotentials(network, table) };
  };
  const wayIndexes = new Map(ways.map((way, wayIndex) => [way, wayIndex]));

  return {
    ...network,
    ways: ways.map(({ street }) => street),
    edgeWays: Uint32Array.from(edges, ({ way }) => wayIndexes.get(way) as number),
    turnAngles: Int16Array.from(turns, ({ angle }) => Math.round(angle)),
    pointElevationsM: Float32Array.from(edgeElevations.flat()),
    segmentIndex: buildSegmentIndex(network),
    costTables: {
      walk: buildGuidedTable(WALK_MODEL),
      stepFree: buildGuidedTable(STEP_FREE_MODEL),
      quickest: buildGuidedTable(createCycleModel('quickest')),
      balanced: buildGuidedTable(createCycleModel('balanced')),
      quietest: buildGuidedTable(createCycleModel('quietest')),
      // Bus paths are short and are found at import, so they need no landmarks.
      bus: buildCostTable(network, arcs, turns, BUS_MODEL),
    },
  };
}

function buildGeometry(edges: StreetEdge[]): StreetGeometry {
  const firstPoints = new Uint32Array(edges.length + 1);
  edges.forEach(({ points }, edge) => (firstPoints[edge + 1] = firstPoints[edge] + points.length));
  const points = edges.flatMap((edge) => edge.points);
  return {
    firstPoints,
    pointEdges: Uint32Array.from(edges.flatMap((edge, edgeIndex) => edge.points.map(() => edgeIndex))),
    pointLats: Float64Array.from(points, ({ lat }) => lat),
    pointLons: Float64Array.from(points, ({ lon }) => lon),
    pointOffsetsM: Float32Array.from(edges.flatMap(({ offsetsM }) => offsetsM)),
  };
}

function buildCostTable(
  network: TurnTable & StreetGeometry,
  arcs: StreetArc[],
  turns: StreetTurn[],
  { computeArcCost, computeTurnCost }: CostModel,
): CostTable {
  const arcCosts = new Float32Array(arcs.map(computeArcCost));
  // Forbidding the turns into a forbidden arc spares the search a second check.
  const turnCosts = new Float32Array(
    turns.map((turn) => (arcCosts[turn.toArc] < Infinity ? computeTurnCost(turn) : Infinity)),
  );
  return { arcCosts, turnCosts, connectedEdges: findConnectedEdges(network, { arcCosts, turnCosts }) };
}
