import { groupByKey } from '../../collections/maps.js';
import { computeCentre, computeDistanceM, type Coordinate } from '../../geo/index.js';
import type { IndexedPlace } from '../../modules/places/place-index.js';
import { splitWords } from '../../modules/places/search-words.js';
import type { Stop } from '../../modules/stops/schemas.js';
import { listNames, type OsmFeature } from './osm-features.js';

interface LocalityType {
  category: string;
  importance: number;
  /** How far the locality extends, relative to the other types. */
  radiusM: number;
}

const LOCALITY_TYPES = new Map<string | undefined, LocalityType>(
  Object.entries({
    city: { category: 'City', importance: 1, radiusM: 1500 },
    town: { category: 'Town', importance: 1, radiusM: 1800 },
    village: { category: 'Village', importance: 0.85, radiusM: 1200 },
    suburb: { category: 'Area', importance: 0.85, radiusM: 1200 },
    quarter: { category: 'Area', importance: 0.7, radiusM: 600 },
    neighbourhood: { category: 'Area', importance: 0.6, radiusM: 400 },
    hamlet: { category: 'Hamlet', importance: 0.6, radiusM: 500 },
  }),
);
const STOP_LOCALITY_TYPE: LocalityType = { category: 'Area', importance: 0.7, radiusM: 400 };
/** A point is in a locality up to this many times its radius away, if no other is nearer. */
const MAX_RADIUS_MULTIPLE = 4;
const MAX_DUPLICATE_DISTANCE_M = 2000;

export interface Locality extends OsmFeature, LocalityType {
  name: string;
}

/** A locality that is mapped as both a node and an area is listed once, at its node. */
export function listLocalities(features: OsmFeature[]): Locality[] {
  const localities: Locality[] = [];
  for (const feature of features) {
    const { name, place } = feature.tags;
    const type = LOCALITY_TYPES.get(place);
    if (!type || name === undefined) continue;
    const isDuplicate = localities.some(
      (other) => other.name === name && computeDistanceM(other, feature) < MAX_DUPLICATE_DISTANCE_M,
    );
    if (!isDuplicate) localities.push({ ...feature, ...type, name });
  }
  return localities;
}

/** The NaPTAN localities of `stops` that OpenStreetMap lacks, each at the centre of its stops. */
export function listStopLocalities(stops: Stop[], mappedLocalities: Locality[]): Locality[] {
  const getNameKey = (name: string) => splitWords(name).join('');
  const mappedKeys = new Set(mappedLocalities.flatMap(({ name, tags }) => listNames(name, tags).map(getNameKey)));
  return [...groupByKey(stops, ({ locality }) => locality)]
    .filter(([name]) => !mappedKeys.has(getNameKey(name)))
    .map(([name, nodes]) => ({
      id: `locality/${name}`,
      name,
      tags: {},
      nodes,
      ...computeCentre(nodes),
      ...STOP_LOCALITY_TYPE,
    }));
}

/** The name of the locality that holds `coordinate`, then that of the nearest town if it differs. */
export function findLocalityNames(localities: Locality[], coordinate: Coordinate): string[] {
  const nearby = localities
    .map((locality) => ({ locality, radiusMultiple: computeDistanceM(locality, coordinate) / locality.radiusM }))
    .filter(({ radiusMultiple }) => radiusMultiple <= MAX_RADIUS_MULTIPLE)
    .sort((first, second) => first.radiusMultiple - second.radiusMultiple)
    .map(({ locality }) => locality);
  return [...new Set([nearby.at(0), nearby.find(isTown)].flatMap((locality) => locality?.name ?? []))];
}

function isTown({ tags }: Locality): boolean {
  return tags.place === 'city' || tags.place === 'town';
}

/** Such as "Pub · Church Road, Maindee". */
export function formatDescription(category: string, ...areas: (string | undefined)[]): string {
  const area = [...new Set(areas)].filter(Boolean).join(', ');
  return area ? `${category} · ${area}` : category;
}

export function createLocalityPlace(localities: Locality[], locality: Locality): IndexedPlace {
  const { id, name, lat, lon, tags, category, importance } = locality;
  const townName = findLocalityNames(localities, locality).find((other) => other !== name);
  const description = formatDescription(category, category === 'Area' ? townName : townName && `near ${townName}`);
  return {
    result: { id, kind: 'locality', label: name, description, lat, lon },
    names: listNames(name, tags),
    keywords: isTown(locality) ? [category, 'centre'] : [townName ?? ''],
    importance,
  };
}
