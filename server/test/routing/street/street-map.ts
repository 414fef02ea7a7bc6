import { METRES_PER_DEGREE, type Coordinate } from '../../../src/geo/index.js';
import { buildStreetGraph } from '../../../src/region/osm/build-street-graph.js';
import { createOsmData } from '../../../src/region/osm/osm-data.js';
import { planCycleRoutes } from '../../../src/routing/street/cycling.js';
import type { CycleProfile, WalkProfile } from '../../../src/routing/street/street-graph.js';
import { findWalkPath } from '../../../src/routing/street/walking.js';

const ORIGIN = { lat: 52, lon: -1.5 };
const METRES_PER_LON_DEGREE = METRES_PER_DEGREE * Math.cos((ORIGIN.lat * Math.PI) / 180);

/** Metres east and north of a fixed origin. */
export type Position = [eastM: number, northM: number];

export interface StreetMapSource {
  /** By one-letter name: a position and optional tags. */
  nodes: Record<string, [...Position, tags?: string]>;
  /** Tags by the letters of the way's nodes. */
  ways?: Record<string, string>;
  /** Members are a node's letter or a way's letters, by role. */
  relations?: { tags: string; members: Record<string, string> }[];
  getElevationM?: (eastM: number, northM: number) => number;
}

export function toCoordinate([eastM, northM]: Position): Coordinate {
  return { lat: ORIGIN.lat + northM / METRES_PER_DEGREE, lon: ORIGIN.lon + eastM / METRES_PER_LON_DEGREE };
}

export function toPosition({ lat, lon }: Coordinate): Position {
  return [(lon - ORIGIN.lon) * METRES_PER_LON_DEGREE, (lat - ORIGIN.lat) * METRES_PER_DEGREE];
}

/** Reads "highway=primary, name=High Street". */
function parseTags(text = '') {
  return Object.fromEntries(
    text
      .split(', ')
      .filter(Boolean)
      .map((tag) => tag.split('=')),
  );
}

export function buildOsm({ nodes, ways = {}, relations = [] }: StreetMapSource) {
  const osm = createOsmData();
  const getNodeId = (name: string) => name.charCodeAt(0);
  const getWayId = (names: string) => Object.keys(ways).indexOf(names) + 1;
  for (const [name, [eastM, northM, tags]] of Object.entries(nodes)) {
    osm.nodes.set(getNodeId(name), { id: getNodeId(name), ...toCoordinate([eastM, northM]), tags: parseTags(tags) });
  }
  for (const [names, tags] of Object.entries(ways)) {
    osm.ways.set(getWayId(names), { id: getWayId(names), nodeIds: [...names].map(getNodeId), tags: parseTags(tags) });
  }
  relations.forEach(({ tags, members }, id) => {
    osm.relations.set(id, {
      id,
      tags: parseTags(tags),
      members: Object.entries(members).map(([role, names]) =>
        names.length === 1
          ? { type: 'node', ref: getNodeId(names), role }
          : { type: 'way', ref: getWayId(names), role },
      ),
    });
  });
  return osm;
}

/** A street graph whose routes are asked for, and described by, the letters of its nodes. */
export function buildStreetMap(source: StreetMapSource) {
  const { nodes, getElevationM } = source;
  const graph = buildStreetGraph(
    buildOsm(source),
    getElevationM && { getElevationM: (coordinate) => getElevationM(...toPosition(coordinate)) },
  );
  const locate = (point: string | Position) =>
    toCoordinate(typeof point === 'string' ? [nodes[point][0], nodes[point][1]] : point);

  function formatPolyline(polyline: [number, number][]) {
    const findNodeName = ([eastM, northM]: Position) =>
      Object.keys(nodes).find((name) => Math.hypot(nodes[name][0] - eastM, nodes[name][1] - northM) < 0.5);
    return polyline.map(([lat, lon]) => findNodeName(toPosition({ lat, lon })) ?? '').join('');
  }

  function describePath<Path extends { polyline: [number, number][]; steps: { instruction: string }[] }>(path: Path) {
    return { ...path, nodes: formatPolyline(path.polyline), instructions: path.steps.map((step) => step.instruction) };
  }

  return {
    graph,
    locate,
    formatPolyline,
    walk(from: string | Position, to: string | Position, profile: WalkProfile = 'walk') {
      const path = findWalkPath(graph, profile, locate(from), locate(to));
      return path && describePath(path);
    },
    cycle(from: string | Position, to: string | Position, profile: CycleProfile = 'quickest') {
      const plan = planCycleRoutes(graph, locate(from), locate(to), [profile]);
      return 'routes' in plan ? describePath(plan.routes[0]) : undefined;
    },
  };
}

/**
 * From A to B there is a direct way through G, 400 m long, and a residential detour through C and D.
 *
 *     C ----------- D
 *     |             |
 *     A ---- G ---- B
 */
export function buildShortcut(wayTags: string, { nodeTags = '', detourM = 1000 } = {}) {
  const northM = (detourM - 400) / 2;
  return buildStreetMap({
    nodes: { A: [0, 0], G: [200, 0, nodeTags], B: [400, 0], C: [0, northM], D: [400, northM] },
    ways: { AGB: wayTags, ACDB: 'highway=residential' },
  });
}

/** The way from B to C is the only link between two residential streets. */
export function buildSingleLink(wayTags: string) {
  return buildStreetMap({
    nodes: { A: [0, 0], B: [500, 0], C: [1000, 0], D: [1450, 0] },
    ways: { AB: 'highway=residential', BC: wayTags, CD: 'highway=residential' },
  });
}
