import { getOrInsert } from '../../collections/maps.js';
import {
  computeTurnAngle,
  getEdge,
  getReverseArc,
  isForwardArc,
  type TurnTable,
} from '../../routing/street/street-graph.js';
import { ACCESS_KEYS } from './access-rules.js';
import type { OsmData, OsmNode, OsmRelation } from './osm-data.js';
import type { StreetEdge } from './street-edges.js';
import type { WayAttributes } from './way-attributes.js';

export interface StreetTurn {
  node: OsmNode;
  from: WayAttributes;
  to: WayAttributes;
  toArc: number;
  /** Clockwise degrees in [-180, 180). */
  angle: number;
  isUTurn: boolean;
  /** Three or more edges meet at the node. */
  isJunction: boolean;
  /** One of the edges at the node is a busy road. */
  meetsBusyRoad: boolean;
  /** The turn restrictions whose `from` way and `via` node are this turn's. */
  restrictions: readonly OsmRelation[];
}

const NO_RESTRICTIONS: readonly OsmRelation[] = [];

export function listTurns(osm: OsmData, edges: StreetEdge[]): { table: TurnTable; turns: StreetTurn[] } {
  const arcCount = 2 * edges.length;
  const getWay = (arc: number) => edges[getEdge(arc)].way;
  const getStartNode = (arc: number) => edges[getEdge(arc)][isForwardArc(arc) ? 'startNode' : 'endNode'];
  const getStartBearing = (arc: number) => edges[getEdge(arc)][isForwardArc(arc) ? 'startBearing' : 'endBearing'];

  const arcsByStartNode = new Map<OsmNode, number[]>();
  for (let arc = 0; arc < arcCount; arc++) {
    getOrInsert(arcsByStartNode, getStartNode(arc), () => []).push(arc);
  }
  const restrictionsByApproach = groupRestrictions(osm);

  const firstTurns = new Uint32Array(arcCount + 1);
  const turns: StreetTurn[] = [];
  for (let arc = 0; arc < arcCount; arc++) {
    const reverseArc = getReverseArc(arc);
    const node = getStartNode(reverseArc);
    const from = getWay(arc);
    const toArcs = arcsByStartNode.get(node) ?? [];
    const meetsBusyRoad = toArcs.some((toArc) => getWay(toArc).street.traffic === 'busy');
    const restrictions = restrictionsByApproach.get(`${from.osmWay.id}/${node.id}`) ?? NO_RESTRICTIONS;
    for (const toArc of toArcs) {
      turns.push({
        node,
        from,
        to: getWay(toArc),
        toArc,
        angle: computeTurnAngle((getStartBearing(reverseArc) + 180) % 360, getStartBearing(toArc)),
        isUTurn: toArc === reverseArc,
        isJunction: toArcs.length > 2,
        meetsBusyRoad,
        restrictions,
      });
    }
    firstTurns[arc + 1] = turns.length;
  }
  return { table: { firstTurns, turnArcs: Uint32Array.from(turns, ({ toArc }) => toArc) }, turns };
}

function listMemberIds({ members }: OsmRelation, type: 'node' | 'way', role: string): number[] {
  return members.filter((member) => member.type === type && member.role === role).map(({ ref }) => ref);
}

/** Keyed by `<from way id>/<via node id>`. Restrictions via a way are not supported. */
function groupRestrictions(osm: OsmData): Map<string, OsmRelation[]> {
  const groups = new Map<string, OsmRelation[]>();
  for (const relation of osm.relations.values()) {
    const viaNodeId = listMemberIds(relation, 'node', 'via').at(0);
    const hasTarget = listMemberIds(relation, 'way', 'to').some((wayId) => osm.ways.has(wayId));
    if (!relation.tags.type?.startsWith('restriction') || viaNodeId === undefined || !hasTarget) continue;
    for (const wayId of listMemberIds(relation, 'way', 'from')) {
      getOrInsert(groups, `${wayId}/${viaNodeId}`, () => []).push(relation);
    }
  }
  return groups;
}

export function isTurnRestricted(turn: StreetTurn, mode: 'bicycle' | 'bus'): boolean {
  return turn.restrictions.some((relation) => {
    const restriction = getRestrictionValue(relation, mode);
    // Where `from` and `to` are one way, only the kind of restriction says which direction is meant.
    const isDirectionNamed = turn.from !== turn.to || turn.isUTurn === restriction.endsWith('u_turn');
    const isNamed = isDirectionNamed && listMemberIds(relation, 'way', 'to').includes(turn.to.osmWay.id);
    return restriction.startsWith('only_') ? !isNamed : restriction.startsWith('no_') && isNamed;
  });
}

/** Such as `no_right_turn`; empty if the restriction does not apply to `mode`. */
function getRestrictionValue({ tags }: OsmRelation, mode: 'bicycle' | 'bus'): string {
  const vehicles = ACCESS_KEYS[mode];
  if (tags.except?.split(';').some((vehicle) => vehicles.includes(vehicle.trim()))) return '';
  const specificValue = vehicles.map((vehicle) => tags[`restriction:${vehicle}`]).find(Boolean);
  const appliesToMode =
    tags.type === 'restriction' || vehicles.some((vehicle) => tags.type === `restriction:${vehicle}`);
  return specificValue ?? (appliesToMode ? (tags.restriction ?? '') : '');
}
