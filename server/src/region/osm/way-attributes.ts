import type { StreetWay, TrafficLevel, WayKind } from '../../routing/street/street-graph.js';
import {
  canUseWay,
  getOnewayDirection,
  isRoundabout,
  isStepFreeWay,
  listCyclewayValues,
  mustPushBicycle,
} from './access-rules.js';
import { getHighway, type Highway, type RidingClass } from './highways.js';
import type { OsmData, OsmTags, OsmWay } from './osm-data.js';

interface Directions {
  forward: boolean;
  backward: boolean;
}

/** Everything that the profiles need from a way's tags, read once. */
export interface WayAttributes {
  osmWay: OsmWay;
  highway: Highway;
  street: StreetWay;
  isWalkable: boolean;
  isStepFree: boolean;
  /** Ridden or pushed. */
  bicycle: Directions;
  bus: Directions;
  ridingClass: RidingClass;
  hasCycleLane: boolean;
  isSignedCycleRoute: boolean;
  /** The speed limit is 50 mph or more on a classified road. */
  isFastRoad: boolean;
  /** A bridge or tunnel, which does not follow the ground. */
  isStructure: boolean;
}

const BUSY_CLASSES = new Set<RidingClass>(['tertiary', 'secondary', 'primary', 'trunk']);
const TRAFFIC_FREE_CLASSES = new Set<RidingClass>(['cyclePath', 'sharedPath', 'track']);
const KILOMETRES_PER_MILE = 1.609;

/** The ways that at least one mode can use. */
export function readWayAttributes(osm: OsmData): WayAttributes[] {
  const cycleRoutesByWayId = groupCycleRoutes(osm);
  return [...osm.ways.values()]
    .flatMap((way) => {
      const highway = getHighway(way.tags);
      return highway ? [describeWay(way, highway, cycleRoutesByWayId.get(way.id))] : [];
    })
    .filter(({ isWalkable, bicycle, bus }) => isWalkable || isOpen(bicycle) || isOpen(bus));
}

/** The tags of a signed cycle route that uses each way; a national route in preference to others. */
function groupCycleRoutes(osm: OsmData): Map<number, OsmTags> {
  const routesByWayId = new Map<number, OsmTags>();
  for (const { tags, members } of osm.relations.values()) {
    if (tags.route !== 'bicycle' || tags.state === 'proposed') continue;
    for (const { type, ref } of members) {
      if (type === 'way' && routesByWayId.get(ref)?.network !== 'ncn') routesByWayId.set(ref, tags);
    }
  }
  return routesByWayId;
}

function getCycleRouteName({ network, ref = '' }: OsmTags): string | undefined {
  return network === 'ncn' && /^\d+$/.test(ref) ? `National Cycle Route ${ref}` : undefined;
}

function isOpen({ forward, backward }: Directions): boolean {
  return forward || backward;
}

function describeWay(osmWay: OsmWay, highway: Highway, cycleRoute: OsmTags | undefined): WayAttributes {
  const { tags } = osmWay;
  const isPushed = mustPushBicycle(tags);
  const ridingClass = getRidingClass(tags, highway);
  return {
    osmWay,
    highway,
    street: {
      name: tags.name ?? (highway.kind === 'road' ? tags.ref : undefined),
      cycleRouteName: cycleRoute && getCycleRouteName(cycleRoute),
      kind: getWayKind(tags, highway, ridingClass),
      traffic: getTrafficLevel(ridingClass),
      isRoundabout: isRoundabout(tags) && highway.kind === 'road',
      isPushed,
    },
    isWalkable: canUseWay(tags, 'foot'),
    isStepFree: isStepFreeWay(tags),
    bicycle: isPushed ? { forward: true, backward: true } : getDirections(tags, 'bicycle'),
    bus: getDirections(tags, 'bus'),
    ridingClass,
    hasCycleLane: listCyclewayValues(tags).some((value) => value === 'lane' || value === 'share_busway'),
    isSignedCycleRoute: cycleRoute !== undefined || [tags.ncn, tags.rcn, tags.lcn].includes('yes'),
    isFastRoad: BUSY_CLASSES.has(ridingClass) && getSpeedLimitMph(tags) >= 50,
    isStructure: (tags.bridge ?? 'no') !== 'no' || (tags.tunnel ?? 'no') !== 'no',
  };
}

function getDirections(tags: OsmTags, mode: 'bicycle' | 'bus'): Directions {
  const isAllowed = canUseWay(tags, mode);
  const onewayDirection = getOnewayDirection(tags, mode);
  return { forward: isAllowed && onewayDirection >= 0, backward: isAllowed && onewayDirection <= 0 };
}

function getRidingClass(tags: OsmTags, { ridingClass }: Highway): RidingClass {
  if (listCyclewayValues(tags).includes('track')) return 'cyclePath';
  if (ridingClass === 'sharedPath' && tags.bicycle === 'designated') return 'cyclePath';
  if (ridingClass === 'tertiary' && getSpeedLimitMph(tags) <= 20) return 'unclassified';
  return ridingClass;
}

function getWayKind(tags: OsmTags, { kind }: Highway, ridingClass: RidingClass): WayKind {
  if ([tags.footway, tags.cycleway, tags.path].includes('crossing')) return 'crossing';
  if (kind === 'path' && ridingClass === 'cyclePath') return 'cyclePath';
  return tags.footway === 'sidewalk' && kind === 'path' ? 'pavement' : kind;
}

function getTrafficLevel(ridingClass: RidingClass): TrafficLevel {
  if (BUSY_CLASSES.has(ridingClass)) return 'busy';
  return TRAFFIC_FREE_CLASSES.has(ridingClass) ? 'trafficFree' : 'quiet';
}

/** NaN if the limit is unknown. A number without a unit is in km/h. */
function getSpeedLimitMph({ maxspeed = '' }: OsmTags): number {
  if (/national|nsl/.test(maxspeed)) return 60;
  return parseFloat(maxspeed) / (maxspeed.endsWith('mph') ? 1 : KILOMETRES_PER_MILE);
}
