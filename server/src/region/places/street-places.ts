import { groupByKey } from '../../collections/maps.js';
import {
  computeDistanceM,
  containsCoordinate,
  interpolateCoordinate,
  roundCoordinate,
  type Boundary,
  type Coordinate,
} from '../../geo/index.js';
import type { IndexedPlace } from '../../modules/places/place-index.js';
import { splitWords } from '../../modules/places/search-words.js';
import { getHighway } from '../osm/highways.js';
import { findLocalityNames, formatDescription, type Locality } from './localities.js';
import { findMiddlePoint, listNames, type OsmFeature } from './osm-features.js';

interface StreetPart {
  feature: OsmFeature;
  points: Coordinate[];
}

const POINT_SPACING_M = 25;
const MAX_POINTS_PER_SEGMENT = 400;
/** Parts of one name are one street if their ends are this close, as across a roundabout. */
const MAX_GAP_M = 300;
const IMPORTANCE = { shortest: 0.4, longest: 0.6, longestPointCount: 100 };

/** One place for each street, however many ways it is drawn with. */
export function listStreetPlaces(features: OsmFeature[], localities: Locality[], boundary: Boundary): IndexedPlace[] {
  const parts = features
    .filter(({ tags }) => tags.name !== undefined && tags.highway !== 'platform' && getHighway(tags))
    .filter(({ nodes }) => nodes.length > 1)
    .map((feature) => ({
      feature,
      points: samplePoints(feature.nodes).filter((point) => containsCoordinate(boundary, point)),
    }))
    .filter(({ points }) => points.length > 0);

  const getLocalityName = (street: StreetPart[]) =>
    findLocalityNames(localities, findMiddlePoint(street.flatMap(({ points }) => points))).at(0);
  return [...groupByKey(parts, ({ feature }) => splitWords(feature.tags.name ?? '').join('')).values()]
    .flatMap((namesakes) => [
      ...groupByKey(joinAdjacentParts(namesakes), (street) => getLocalityName(street) ?? street[0].feature.id).values(),
    ])
    .map((streets) => createStreetPlace(streets.flat(), localities));
}

function samplePoints(nodes: Coordinate[]): Coordinate[] {
  const points = [roundCoordinate(nodes[0])];
  nodes.slice(1).forEach((to, index) => {
    const from = nodes[index];
    const count = Math.min(Math.ceil(computeDistanceM(from, to) / POINT_SPACING_M), MAX_POINTS_PER_SEGMENT);
    for (let step = 1; step <= count; step++) {
      points.push(roundCoordinate(interpolateCoordinate(from, to, step / count)));
    }
  });
  return points;
}

function joinAdjacentParts(parts: StreetPart[]): StreetPart[][] {
  let streets: StreetPart[][] = [];
  for (const part of parts) {
    const adjacentStreets = streets.filter((street) => street.some((other) => areAdjacent(part, other)));
    streets = [...streets.filter((street) => !adjacentStreets.includes(street)), [...adjacentStreets.flat(), part]];
  }
  return streets;
}

function areAdjacent(first: StreetPart, second: StreetPart): boolean {
  const hasEndNear = ({ points }: StreetPart, other: StreetPart) =>
    [points[0], points[points.length - 1]].some((end) =>
      other.points.some((point) => computeDistanceM(end, point) <= MAX_GAP_M),
    );
  return hasEndNear(first, second) || hasEndNear(second, first);
}

function createStreetPlace(parts: StreetPart[], localities: Locality[]): IndexedPlace {
  const { id, tags } = parts[0].feature;
  const name = tags.name ?? '';
  const outline = parts.flatMap(({ points }) => points);
  const position = findMiddlePoint(outline);
  const isPath = parts.every(
    ({ feature }) =>
      !['road', 'serviceRoad'].includes(getHighway(feature.tags)?.kind ?? '') && feature.tags.highway !== 'pedestrian',
  );
  const description = formatDescription(isPath ? 'Path' : 'Street', findLocalityNames(localities, position).at(0));
  const lengthShare = Math.min(1, outline.length / IMPORTANCE.longestPointCount);
  return {
    result: { id: `street/${id}`, kind: 'street', label: name, description, ...position },
    names: [...new Set(parts.flatMap(({ feature }) => listNames(name, feature.tags)))],
    keywords: parts.flatMap(({ feature }) => [...findLocalityNames(localities, feature), feature.tags.ref ?? '']),
    importance: IMPORTANCE.shortest + lengthShare * (IMPORTANCE.longest - IMPORTANCE.shortest),
    outline,
  };
}
