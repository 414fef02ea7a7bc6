import {
  type Costs,
  getArcCount,
  getEdge,
  getEdgeLengthM,
  getReverseArc,
  reverseCosts,
  type StreetGeometry,
  type TurnTable,
} from './street-graph.js';

/** Smaller networks are mapping gaps or gated estates; larger ones may be real islands. */
const MIN_NETWORK_LENGTH_M = 10_000;

/** Marks the edges of the longest strongly connected component, and of any other long enough. */
export function findConnectedEdges(graph: TurnTable & StreetGeometry, costs: Costs): Uint8Array {
  const networks = findStrongComponents(graph, costs).map((arcs) => {
    const edges = [...new Set(arcs.map(getEdge))];
    return { edges, lengthM: edges.reduce((total, edge) => total + getEdgeLengthM(graph, edge), 0) };
  });
  const longestM = networks.reduce((longest, { lengthM }) => Math.max(longest, lengthM), 0);

  const connectedEdges = new Uint8Array(getArcCount(graph) / 2);
  for (const { edges, lengthM } of networks) {
    if (lengthM < Math.min(longestM, MIN_NETWORK_LENGTH_M)) continue;
    for (const edge of edges) connectedEdges[edge] = 1;
  }
  return connectedEdges;
}

/** Kosaraju's algorithm over the passable arcs. The second pass lists each arc as its reverse. */
function findStrongComponents(turns: TurnTable, costs: Costs): number[][] {
  const visitedArcs = new Uint8Array(getArcCount(turns));
  const finishOrder = [...costs.arcCosts.keys()].flatMap((arc) => listPostOrder(turns, costs, arc, visitedArcs));

  const reversedCosts = reverseCosts(turns, costs);
  visitedArcs.fill(0);
  return finishOrder
    .reverse()
    .map((arc) => listPostOrder(turns, reversedCosts, getReverseArc(arc), visitedArcs))
    .filter((arcs) => arcs.length > 0);
}

/** Depth-first search with an explicit stack, since street networks overflow the call stack. */
function listPostOrder(turns: TurnTable, costs: Costs, startArc: number, visitedArcs: Uint8Array): number[] {
  const order: number[] = [];
  const stack: { arc: number; nextTurn: number }[] = [];
  const visitArc = (arc: number) => {
    if (visitedArcs[arc] || costs.arcCosts[arc] === Infinity) return;
    visitedArcs[arc] = 1;
    stack.push({ arc, nextTurn: turns.firstTurns[arc] });
  };

  visitArc(startArc);
  for (let frame = stack.at(-1); frame; frame = stack.at(-1)) {
    const turn = frame.nextTurn++;
    if (turn === turns.firstTurns[frame.arc + 1]) {
      order.push(frame.arc);
      stack.pop();
    } else if (costs.turnCosts[turn] < Infinity) visitArc(turns.turnArcs[turn]);
  }
  return order;
}
