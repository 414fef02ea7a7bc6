import { groupByKey } from '../../collections/maps.js';
import { computeDistanceM, roundCoordinate } from '../../geo/index.js';
import type { IndexedPlace } from '../../modules/places/place-index.js';
import type { Stop } from '../../modules/stops/schemas.js';
import type { OsmTags } from '../osm/osm-data.js';
import { findLocalityNames, formatDescription, type Locality } from './localities.js';
import { listNames, type OsmFeature } from './osm-features.js';

interface Category {
  label: string;
  importance: number;
}

/** The keys that say what a feature is, in order of precedence, with the label of an unlisted value. */
const CATEGORY_KEYS: Record<string, (value: string) => Category> = {
  amenity: (value) => ({ label: formatTagValue(value), importance: 0.4 }),
  tourism: (value) => ({ label: formatTagValue(value), importance: 0.45 }),
  leisure: (value) => ({ label: formatTagValue(value), importance: 0.45 }),
  shop: () => ({ label: 'Shop', importance: 0.35 }),
  healthcare: () => ({ label: 'Health service', importance: 0.4 }),
  historic: () => ({ label: 'Historic site', importance: 0.4 }),
  office: () => ({ label: 'Office', importance: 0.3 }),
  craft: () => ({ label: 'Workshop', importance: 0.25 }),
  natural: (value) => ({ label: formatTagValue(value), importance: 0.25 }),
  man_made: (value) => ({ label: formatTagValue(value), importance: 0.25 }),
  landuse: () => ({ label: 'Site', importance: 0.25 }),
  building: () => ({ label: 'Building', importance: 0.2 }),
};

/** Tags that are more important than their key, or whose value is not what people call them. */
const CATEGORIES = new Map<string, Category>(
  Object.entries({
    'railway=station': { label: 'Station', importance: 0.7 },
    'aeroway=aerodrome': { label: 'Airport', importance: 0.7 },
    'amenity=hospital': { label: 'Hospital', importance: 0.85 },
    'amenity=bus_station': { label: 'Bus station', importance: 0.85 },
    'amenity=ferry_terminal': { label: 'Ferry terminal', importance: 0.8 },
    'amenity=university': { label: 'University', importance: 0.8 },
    'amenity=college': { label: 'College', importance: 0.7 },
    'amenity=townhall': { label: 'Town hall', importance: 0.65 },
    'amenity=theatre': { label: 'Theatre', importance: 0.6 },
    'amenity=library': { label: 'Library', importance: 0.55 },
    'amenity=school': { label: 'School', importance: 0.55 },
    'amenity=doctors': { label: 'GP surgery', importance: 0.5 },
    'amenity=fast_food': { label: 'Takeaway', importance: 0.35 },
    'amenity=fuel': { label: 'Petrol station', importance: 0.25 },
    'amenity=parking': { label: 'Car park', importance: 0.3 },
    'leisure=stadium': { label: 'Stadium', importance: 0.75 },
    'leisure=sports_centre': { label: 'Sports centre', importance: 0.6 },
    'leisure=park': { label: 'Park', importance: 0.55 },
    'tourism=attraction': { label: 'Attraction', importance: 0.65 },
    'tourism=museum': { label: 'Museum', importance: 0.65 },
    'shop=mall': { label: 'Shopping centre', importance: 0.8 },
    'shop=supermarket': { label: 'Supermarket', importance: 0.6 },
    'natural=beach': { label: 'Beach', importance: 0.6 },
    'natural=peak': { label: 'Hill', importance: 0.3 },
    'landuse=retail': { label: 'Shopping area', importance: 0.65 },
    'landuse=commercial': { label: 'Business park', importance: 0.5 },
    'landuse=industrial': { label: 'Industrial site', importance: 0.5 },
    'landuse=cemetery': { label: 'Cemetery', importance: 0.45 },
    'landuse=residential': { label: 'Residential area', importance: 0.3 },
  }),
);

/** A feature with a Wikidata entry is better known than others of its category. */
const NOTABILITY_BONUS = 0.1;
/** A site and its buildings often carry one name. */
const MAX_DUPLICATE_DISTANCE_M = 250;
const MAX_STATION_DISTANCE_M = 400;

export function listPointsOfInterest(features: OsmFeature[], localities: Locality[], stations: Stop[]): IndexedPlace[] {
  const isTimetabledStation = (feature: OsmFeature) =>
    (feature.tags.railway === 'station' || feature.tags.building === 'train_station') &&
    stations.some((station) => computeDistanceM(station, feature) < MAX_STATION_DISTANCE_M);

  const places = features.flatMap((feature) => {
    const { name, highway, place } = feature.tags;
    if (name === undefined || highway !== undefined || place !== undefined || isTimetabledStation(feature)) return [];
    const category = findCategory(feature.tags);
    return category ? [createPlace(feature, name, category, localities)] : [];
  });
  return [...groupByKey(places, ({ result }) => result.label.toLowerCase()).values()].flatMap(removeDuplicates);
}

function findCategory(tags: OsmTags): Category | undefined {
  const key = ['railway', 'aeroway', ...Object.keys(CATEGORY_KEYS)].find(
    (candidate) => CATEGORIES.has(`${candidate}=${tags[candidate]}`) || (candidate in CATEGORY_KEYS && tags[candidate]),
  );
  if (key === undefined || tags.natural === 'coastline') return undefined;
  const value = tags[key] ?? '';
  return CATEGORIES.get(`${key}=${value}`) ?? CATEGORY_KEYS[key](value);
}

/** `place_of_worship` gives "Place of worship". */
function formatTagValue(value: string): string {
  const words = value === 'yes' ? 'place' : value.split(';')[0].replaceAll('_', ' ');
  return words.charAt(0).toUpperCase() + words.slice(1);
}

function createPlace(feature: OsmFeature, name: string, category: Category, localities: Locality[]): IndexedPlace {
  const { id, lat, lon, tags, nodes } = feature;
  const localityNames = findLocalityNames(localities, feature);
  const street = tags['addr:street'];
  const description = formatDescription(category.label, street, localityNames.at(0));
  return {
    result: {
      id,
      kind: 'pointOfInterest',
      label: name,
      description,
      lat,
      lon,
    },
    names: listNames(name, tags),
    keywords: [
      category.label,
      ...localityNames,
      ...[street, tags['addr:postcode'], tags.brand].flatMap((text) => text ?? []),
    ],
    importance: category.importance + (tags.wikidata ? NOTABILITY_BONUS : 0),
    outline: tags.building ? nodes.map(roundCoordinate) : undefined,
  };
}

function removeDuplicates(namesakes: IndexedPlace[]): IndexedPlace[] {
  const distinctPlaces: IndexedPlace[] = [];
  for (const place of namesakes.toSorted((first, second) => second.importance - first.importance)) {
    const isDuplicate = distinctPlaces.some(
      ({ result }) => computeDistanceM(result, place.result) < MAX_DUPLICATE_DISTANCE_M,
    );
    if (!isDuplicate) distinctPlaces.push(place);
  }
  return distinctPlaces;
}
