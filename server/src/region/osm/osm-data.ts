import type { Coordinate } from '../../geo/index.js';

export type OsmTags = Readonly<Record<string, string | undefined>>;

export interface OsmNode extends Coordinate {
  id: number;
  tags: OsmTags;
}

export interface OsmWay {
  id: number;
  /** May name nodes that are absent from `OsmData.nodes`: an extract cuts ways at its edge. */
  nodeIds: number[];
  tags: OsmTags;
}

export interface OsmMember {
  type: 'node' | 'way' | 'relation';
  ref: number;
  role: string;
}

export interface OsmRelation {
  id: number;
  members: OsmMember[];
  tags: OsmTags;
}

/** The elements of one OpenStreetMap extract, by id. */
export interface OsmData {
  nodes: Map<number, OsmNode>;
  ways: Map<number, OsmWay>;
  relations: Map<number, OsmRelation>;
}

/** Shared by all untagged elements, which are most of an extract. */
export const NO_TAGS: OsmTags = Object.freeze({});

export function createOsmData(): OsmData {
  return { nodes: new Map(), ways: new Map(), relations: new Map() };
}

/** Returns the nodes of `way` that the extract holds, in order. */
export function getWayNodes(osm: OsmData, way: OsmWay): OsmNode[] {
  return way.nodeIds.flatMap((nodeId) => osm.nodes.get(nodeId) ?? []);
}

/** Returns the nodes of the member ways of `relation` that the extract holds. */
export function getRelationNodes(osm: OsmData, { members }: OsmRelation): OsmNode[] {
  const ways = members.flatMap(({ type, ref }) => (type === 'way' ? (osm.ways.get(ref) ?? []) : []));
  return ways.flatMap((way) => getWayNodes(osm, way));
}

/** Splits `way` at missing nodes into runs of two or more nodes, so that no gap becomes a line. */
export function getWayRuns(osm: OsmData, way: OsmWay): OsmNode[][] {
  const runs: OsmNode[][] = [[]];
  for (const nodeId of way.nodeIds) {
    const node = osm.nodes.get(nodeId);
    const run = runs[runs.length - 1];
    if (!node) runs.push([]);
    else if (node !== run.at(-1)) run.push(node);
  }
  return runs.filter((run) => run.length >= 2);
}
