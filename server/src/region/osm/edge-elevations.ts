import { getOrInsert } from '../../collections/maps.js';
import type { Coordinate } from '../../geo/index.js';
import type { ElevationModel } from '../elevation/elevation-model.js';
import type { OsmNode } from './osm-data.js';
import type { StreetEdge } from './street-edges.js';

const RELAXATION_ROUNDS = 1000;

/**
 * The elevation of each point of each edge; NaN where it is unknown. A bridge or tunnel runs evenly
 * between the nodes at which it meets the ground.
 */
export function computeEdgeElevations(edges: StreetEdge[], model: ElevationModel | undefined): number[][] {
  const getGroundM = (coordinate: Coordinate) => model?.getElevationM(coordinate) ?? NaN;
  const structureNodeElevations = computeStructureNodeElevations(edges, getGroundM);
  return edges.map(({ way, points, offsetsM, lengthM, startNode, endNode }) => {
    if (!way.isStructure) return points.map(getGroundM);
    const startM = structureNodeElevations.get(startNode)?.elevationM ?? NaN;
    const endM = structureNodeElevations.get(endNode)?.elevationM ?? NaN;
    return offsetsM.map((offsetM) => startM + ((endM - startM) * offsetM) / lengthM);
  });
}

interface StructureNode {
  elevationM: number;
  links: { neighbour: StructureNode; weight: number }[];
}

/** A node inside a structure repeatedly takes the distance-weighted mean of its neighbours. */
function computeStructureNodeElevations(
  edges: StreetEdge[],
  getGroundM: (coordinate: Coordinate) => number,
): Map<OsmNode, StructureNode> {
  const nodes = new Map<OsmNode, StructureNode>();
  const getNode = (osmNode: OsmNode) =>
    getOrInsert(nodes, osmNode, () => ({ elevationM: getGroundM(osmNode), links: [] }));
  const groundNodes = new Set<OsmNode>();
  for (const { way, startNode, endNode, lengthM } of edges) {
    if (way.isStructure) {
      getNode(startNode).links.push({ neighbour: getNode(endNode), weight: 1 / lengthM });
      getNode(endNode).links.push({ neighbour: getNode(startNode), weight: 1 / lengthM });
    } else groundNodes.add(startNode).add(endNode);
  }

  const innerNodes = [...nodes]
    .filter(([osmNode, { links }]) => !groundNodes.has(osmNode) && links.length > 1)
    .map(([, node]) => node);
  for (let round = 0; round < RELAXATION_ROUNDS; round++) {
    for (const node of innerNodes) {
      const totalWeight = node.links.reduce((total, { weight }) => total + weight, 0);
      node.elevationM =
        node.links.reduce((total, link) => total + link.neighbour.elevationM * link.weight, 0) / totalWeight;
    }
  }
  return nodes;
}
