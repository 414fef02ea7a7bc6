import { getOrInsert } from '../../../src/collections/maps.js';
import type { Tags } from '../feature.js';
import type { Point } from '../geometry/point.js';
import { closeRing } from '../geometry/polygon.js';
import { convertToCoordinate } from '../geometry/projection.js';
import { RIVERSIDE_PATH_NAME } from '../town/main-roads.js';
import type { StreetNode } from '../town/street-network.js';
import type { Town } from '../town/town.js';
import { getNodeTags, splitIntoWays } from './street-ways.js';

const CYCLE_ROUTES: { wayName: string; tags: Tags }[] = [
  { wayName: RIVERSIDE_PATH_NAME, tags: { network: 'ncn', ref: '699' } },
  { wayName: 'Tramway Path', tags: { network: 'lcn', ref: '1' } },
  { wayName: 'College Greenway', tags: { network: 'lcn', ref: '2' } },
];

/** Serialises `town` as an OpenStreetMap XML document. */
export function formatOsmXml({ network, features }: Town): string {
  const nodeLines: string[] = [];
  const wayLines: string[] = [];

  // An element's id is its line count so far, which `push` returns.
  function addNode(point: Point, tags: Tags = {}): number {
    const { lat, lon } = convertToCoordinate(point);
    return nodeLines.push(
      formatElement('node', `id="${nodeLines.length + 1}" lat="${lat}" lon="${lon}"`, formatTags(tags)),
    );
  }
  function addWay(nodeIds: number[], tags: Tags): number {
    const references = nodeIds.map((id) => `<nd ref="${id}"/>`).join('');
    return wayLines.push(formatElement('way', `id="${wayLines.length + 1}"`, references + formatTags(tags)));
  }

  const streetNodeIds = new Map<StreetNode, number>();
  function getStreetNodeId(node: StreetNode): number {
    return getOrInsert(streetNodeIds, node, () => addNode(node.point, getNodeTags(node)));
  }
  const streetWays = splitIntoWays(network.streets).map(({ nodes, tags }) => ({
    id: addWay(nodes.map(getStreetNodeId), tags),
    tags,
  }));

  for (const { geometry, points, tags } of features) {
    const nodeIds = points.map((point) => addNode(point, geometry === 'point' ? tags : {}));
    if (geometry !== 'point') addWay(geometry === 'area' ? closeRing(nodeIds) : nodeIds, tags);
  }

  const relationLines = CYCLE_ROUTES.map(({ wayName, tags }, index) => {
    const members = streetWays
      .filter((way) => way.tags.name === wayName)
      .map(({ id }) => `<member type="way" ref="${id}" role=""/>`);
    return formatElement(
      'relation',
      `id="${index + 1}"`,
      members.join('') + formatTags({ type: 'route', route: 'bicycle', name: wayName, ...tags }),
    );
  });

  const body = [nodeLines, wayLines, relationLines].flat().join('\n');
  return `<?xml version="1.0" encoding="UTF-8"?>\n<osm version="0.6" generator="hereabouts">\n${body}\n</osm>\n`;
}

function formatElement(name: string, attributes: string, content: string): string {
  return content ? `<${name} ${attributes}>${content}</${name}>` : `<${name} ${attributes}/>`;
}

function formatTags(tags: Tags): string {
  return Object.entries(tags)
    .map(([key, value]) => `<tag k="${key}" v="${value.replaceAll('&', '&amp;')}"/>`)
    .join('');
}
