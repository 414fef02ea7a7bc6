import { computeCentre, computeDistanceM, roundCoordinate, type Coordinate } from '../../geo/index.js';
import { getRelationNodes, getWayNodes, NO_TAGS, type OsmData, type OsmTags } from '../osm/osm-data.js';

/** A tagged node, way or multipolygon. */
export interface OsmFeature extends Coordinate {
  id: string;
  tags: OsmTags;
  nodes: Coordinate[];
}

const OTHER_NAME_KEYS = ['name:en', 'name:cy', 'name:gd', 'alt_name', 'short_name', 'official_name', 'loc_name'];

/** The features with a name or an address, each positioned at the centre of its nodes. */
export function listFeatures(osm: OsmData): OsmFeature[] {
  const features: OsmFeature[] = [];
  const addFeature = (id: string, tags: OsmTags, getNodes: () => Coordinate[]) => {
    if (!Object.keys(tags).some((key) => key === 'name' || key.startsWith('addr:'))) return;
    const nodes = getNodes();
    if (nodes.length > 0) features.push({ id, tags, nodes, ...computeCentre(nodes) });
  };

  for (const node of osm.nodes.values()) {
    if (node.tags !== NO_TAGS) addFeature(`node/${node.id}`, node.tags, () => [node]);
  }
  for (const way of osm.ways.values()) addFeature(`way/${way.id}`, way.tags, () => getWayNodes(osm, way));
  for (const relation of osm.relations.values()) {
    const { id, tags } = relation;
    if (tags.type === 'multipolygon') addFeature(`relation/${id}`, tags, () => getRelationNodes(osm, relation));
  }
  return features;
}

export function listNames(name: string, tags: OsmTags): string[] {
  return [...new Set([name, ...OTHER_NAME_KEYS.flatMap((key) => tags[key]?.split(';') ?? [])])];
}

/** The one of `points` that is nearest to their centre. Unlike the centre, it is on the street. */
export function findMiddlePoint(points: Coordinate[]): Coordinate {
  const centre = computeCentre(points);
  return roundCoordinate(
    points.reduce((middle, point) =>
      computeDistanceM(point, centre) < computeDistanceM(middle, centre) ? point : middle,
    ),
  );
}
