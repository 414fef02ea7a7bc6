import fc from 'fast-check';
import { expect, test } from 'vitest';
import { findNearestSnap, listDestinations, listOrigins, type Snap } from '../../../src/routing/street/snapping.js';
import { type CostTable, findTurn, type StreetGraph } from '../../../src/routing/street/street-graph.js';
import { findSnappedRoute } from '../../../src/routing/street/street-path.js';
import { buildWalkTargets, findWalkDistances } from '../../../src/routing/street/walking.js';
import { buildStreetMap, type Position, type StreetMapSource, toCoordinate } from './street-map.js';

const PROPERTY_OPTIONS = { seed: 20270110, numRuns: 150 };
const NODE_NAMES = [...'ABCDEFGHIJKLMN'];

const positionArbitrary = fc.tuple(fc.integer({ min: 0, max: 1000 }), fc.integer({ min: 0, max: 1000 }));
const wayArbitrary = fc.tuple(
  fc.shuffledSubarray(NODE_NAMES, { minLength: 2, maxLength: 4 }).map((names) => names.join('')),
  fc
    .tuple(
      fc.constantFrom('primary', 'residential', 'cycleway', 'footway', 'steps', 'track', 'motorway'),
      fc.constantFrom('', '', 'oneway=yes', 'oneway=-1', 'bicycle=no', 'bridge=yes', 'junction=roundabout'),
    )
    .map(([highway, tags]) => `highway=${highway}, ${tags}`),
);
const mapArbitrary = fc
  .record({
    nodes: fc.array(
      fc.tuple(positionArbitrary, fc.constantFrom('', '', '', 'highway=traffic_signals', 'barrier=gate, bicycle=no')),
      { minLength: NODE_NAMES.length, maxLength: NODE_NAMES.length },
    ),
    ways: fc.array(wayArbitrary, { minLength: 6, maxLength: 18 }),
    restriction: fc.constantFrom('no_left_turn', 'only_straight_on'),
  })
  .map(({ nodes, ways, restriction }): StreetMapSource => {
    const wayNames = ways.map(([names]) => names);
    return {
      nodes: Object.fromEntries(nodes.map(([position, tags], index) => [NODE_NAMES[index], [...position, tags]])),
      ways: Object.fromEntries(ways),
      relations: wayNames.slice(0, 4).map((from) => ({
        tags: `type=restriction, restriction=${restriction}`,
        members: { from, via: from[0], to: wayNames.findLast((names) => names.includes(from[0]))! },
      })),
      getElevationM: (eastM, northM) => 30 * Math.sin(eastM / 200) * Math.cos(northM / 300),
    };
  });

/** Textbook Dijkstra, with no heap, estimate or early exit. */
function computeDijkstraCost(graph: StreetGraph, table: CostTable, from: Snap, to: Snap) {
  const { arcCosts, turnCosts } = table;
  const origins = listOrigins(graph, table, from, 0);
  const entryCosts = Array.from(arcCosts, () => Infinity);
  const leaveArc = (arc: number, cost: number) => {
    for (let turn = graph.firstTurns[arc]; turn < graph.firstTurns[arc + 1]; turn++) {
      entryCosts[graph.turnArcs[turn]] = Math.min(entryCosts[graph.turnArcs[turn]], cost + turnCosts[turn]);
    }
  };

  for (const { arc, fraction } of origins) leaveArc(arc, arcCosts[arc] * (1 - fraction));
  const unsettledArcs = new Set(arcCosts.keys());
  while (unsettledArcs.size > 0) {
    const arc = [...unsettledArcs].reduce((best, other) => (entryCosts[other] < entryCosts[best] ? other : best));
    unsettledArcs.delete(arc);
    leaveArc(arc, entryCosts[arc] + arcCosts[arc]);
  }

  return Math.min(
    ...listDestinations(graph, table, to, 0).flatMap(({ arc, fraction }) => [
      entryCosts[arc] + arcCosts[arc] * fraction,
      ...origins
        .filter((origin) => origin.arc === arc && origin.fraction <= fraction)
        .map((origin) => arcCosts[arc] * (fraction - origin.fraction)),
    ]),
  );
}

const queryArbitrary = fc
  .tuple(
    mapArbitrary,
    fc.constantFrom('walk', 'bus', 'quickest', 'balanced', 'quietest'),
    positionArbitrary,
    positionArbitrary,
  )
  .map(([source, profile, from, to]) => ({ source, profile, from, to }));

function runQuery(query: {
  source: StreetMapSource;
  profile: keyof StreetGraph['costTables'];
  from: Position;
  to: Position;
}) {
  const { graph } = buildStreetMap(query.source);
  const table = graph.costTables[query.profile];
  const [from, to] = [query.from, query.to].map((position) =>
    findNearestSnap(graph, table, toCoordinate(position), 2000),
  );
  fc.pre(from !== undefined && to !== undefined);
  return { graph, table, from, to, route: findSnappedRoute(graph, table, from, to) };
}

test("the search's cost equals plain Dijkstra's", () => {
  fc.assert(
    fc.property(queryArbitrary, (query) => {
      const { graph, table, from, to, route } = runQuery(query);

      expect(route?.cost ?? Infinity).toBeCloseTo(computeDijkstraCost(graph, table, from, to), 2);
    }),
    PROPERTY_OPTIONS,
  );
});

test('the arcs and turns of a route add up to its cost', () => {
  fc.assert(
    fc.property(queryArbitrary, (query) => {
      const { graph, table, route } = runQuery(query);
      fc.pre(route !== undefined);

      const costs = route.spans.map(
        ({ arc, startFraction, endFraction }, index) =>
          table.arcCosts[arc] * (endFraction - startFraction) +
          (index === 0 ? 0 : table.turnCosts[findTurn(graph, route.spans[index - 1].arc, arc)]),
      );

      expect(costs.reduce((total, cost) => total + cost)).toBeCloseTo(route.cost, 2);
    }),
    PROPERTY_OPTIONS,
  );
});

test('Quickest is never slower than another profile', () => {
  fc.assert(
    fc.property(mapArbitrary, positionArbitrary, positionArbitrary, (source, from, to) => {
      const map = buildStreetMap(source);
      const [quickest, ...others] = (['quickest', 'balanced', 'quietest'] as const).map(
        (profile) => map.cycle(from, to, profile)?.durationSeconds ?? Infinity,
      );

      expect(quickest).toBeLessThanOrEqual(Math.min(...others));
    }),
    PROPERTY_OPTIONS,
  );
});

test('the distance to a target is the length of the walking path to it', () => {
  fc.assert(
    fc.property(mapArbitrary, positionArbitrary, positionArbitrary, (source, from, to) => {
      const map = buildStreetMap(source);
      const targets = buildWalkTargets(map.graph, 'walk', [toCoordinate(to)]);
      const distance = findWalkDistances(map.graph, targets, toCoordinate(from), 1500)?.at(0);
      fc.pre(distance !== undefined);

      expect(Math.abs(map.walk(from, to)!.distanceM - distance.distanceM)).toBeLessThanOrEqual(2);
    }),
    PROPERTY_OPTIONS,
  );
});
