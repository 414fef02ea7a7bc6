import { computeCentre, computeDistanceM, type Coordinate } from '../../geo/index.js';
import type { FacilityKind, StationFacility, Stop } from '../../modules/stops/schemas.js';
import { getRelationNodes, getWayNodes, type OsmData, type OsmTags } from '../osm/osm-data.js';
import type { ParkRideSite } from './park-ride-stops.js';

/** A station, or something that can be one of its facilities. */
export interface OsmAmenity extends Coordinate {
  id: string;
  tags: OsmTags;
}

const STATION_MATCH_RADIUS_M = 300;
const FACILITY_RADIUS_M = 120;
const DAY_NAMES = ['Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat', 'Sun'];

/** The key that says "yes" on the station itself, and the tag of a separately mapped facility. */
const FACILITY_TAGS: { kind: FacilityKind; stationKey: string; separateTag?: [string, string] }[] = [
  { kind: 'toilets', stationKey: 'toilets', separateTag: ['amenity', 'toilets'] },
  { kind: 'stepFree', stationKey: 'wheelchair' },
  { kind: 'parking', stationKey: 'parking', separateTag: ['amenity', 'parking'] },
  { kind: 'cycleStorage', stationKey: 'bicycle_parking', separateTag: ['amenity', 'bicycle_parking'] },
  { kind: 'ticketOffice', stationKey: 'ticket_office', separateTag: ['shop', 'ticket'] },
  { kind: 'waitingRoom', stationKey: 'waiting_room', separateTag: ['amenity', 'waiting_room'] },
];

export function extractAmenities(osm: OsmData): OsmAmenity[] {
  const amenities: OsmAmenity[] = [];
  function addAmenity(id: string, tags: OsmTags, points: Coordinate[]): void {
    if (points.length > 0) amenities.push({ id, tags, ...computeCentre(points) });
  }

  for (const node of osm.nodes.values()) {
    if (isAmenity(node.tags)) addAmenity(`osm-node-${node.id}`, node.tags, [node]);
  }
  for (const way of osm.ways.values()) {
    if (isAmenity(way.tags)) addAmenity(`osm-way-${way.id}`, way.tags, getWayNodes(osm, way));
  }
  for (const relation of osm.relations.values()) {
    const { id, tags } = relation;
    if (isAmenity(tags)) addAmenity(`osm-relation-${id}`, tags, getRelationNodes(osm, relation));
  }
  return amenities;
}

/** A separately mapped facility may not belong to the station, so its note says that it is nearby. */
export function findStationFacilities(station: Stop, amenities: OsmAmenity[]): StationFacility[] {
  const getDistanceM = (amenity: OsmAmenity) => computeDistanceM(station, amenity);
  const nearbyAmenities = amenities
    .filter((amenity) => getDistanceM(amenity) <= STATION_MATCH_RADIUS_M)
    .sort((first, second) => getDistanceM(first) - getDistanceM(second));
  const osmStation = nearbyAmenities.find(({ tags }) => isStation(tags));
  const neighbours = nearbyAmenities.filter(
    (amenity) => computeDistanceM(osmStation ?? station, amenity) <= FACILITY_RADIUS_M,
  );

  return FACILITY_TAGS.flatMap(({ kind, stationKey, separateTag }) => {
    if (osmStation?.tags[stationKey] === 'yes') return { stopId: station.id, kind };
    const isNearby = neighbours.some(({ tags }) => hasTag(tags, separateTag));
    return isNearby ? { stopId: station.id, kind, note: 'Nearby' } : [];
  });
}

export function listParkRideSites(amenities: OsmAmenity[]): ParkRideSite[] {
  return amenities
    .filter(({ tags }) => tags.amenity === 'parking' && (tags.park_ride ?? 'no') !== 'no')
    .map(({ id, lat, lon, tags }) => ({
      id,
      name: tags.name,
      lat,
      lon,
      spaces: /^\d{1,6}$/.test(tags.capacity ?? '') ? Number(tags.capacity) : undefined,
      hours: tags.opening_hours && formatOpeningHours(tags.opening_hours),
    }));
}

function isAmenity(tags: OsmTags): boolean {
  if (tags.access === 'private' || tags.access === 'no') return false;
  return isStation(tags) || FACILITY_TAGS.some(({ separateTag }) => hasTag(tags, separateTag));
}

function isStation(tags: OsmTags): boolean {
  return tags.railway === 'station' || tags.railway === 'halt';
}

function hasTag(tags: OsmTags, tag: [string, string] | undefined): boolean {
  return tag !== undefined && tags[tag[0]] === tag[1];
}

/** Rewrites the common `opening_hours` forms, such as "Mo-Sa 07:00-19:00; Su off", in travellers' words. */
function formatOpeningHours(openingHours: string): string {
  return openingHours
    .replace('24/7', 'Open 24 hours')
    .replace(/\b(Mo|Tu|We|Th|Fr|Sa|Su)\b/g, (day) => DAY_NAMES.find((name) => name.startsWith(day)) ?? day)
    .replace(/\bPH\b/g, 'Bank holidays')
    .replace(/\boff\b/g, 'closed')
    .replace(/\s*-\s*/g, ' to ');
}
