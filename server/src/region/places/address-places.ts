import { groupByKey } from '../../collections/maps.js';
import type { IndexedPlace } from '../../modules/places/place-index.js';
import { findLocalityNames, formatDescription, type Locality } from './localities.js';
import { findMiddlePoint, type OsmFeature } from './osm-features.js';

const ADDRESS_IMPORTANCE = 0.1;
const POSTCODE_IMPORTANCE = 0.6;
const POSTCODE_PATTERN = /^([A-Z]{1,2}\d[A-Z\d]?)(\d[A-Z]{2})$/;

/** The feature's postcode in its standard form, such as "NP20 1AA". */
function readPostcode({ tags }: OsmFeature): string | undefined {
  const match = POSTCODE_PATTERN.exec(
    (tags['addr:postcode'] ?? tags.postal_code ?? '').replace(/\s/g, '').toUpperCase(),
  );
  return match ? `${match[1]} ${match[2]}` : undefined;
}

function formatAddress({ tags }: OsmFeature): string | undefined {
  const street = tags['addr:street'] ?? tags['addr:place'];
  const { 'addr:housenumber': houseNumber, 'addr:housename': houseName } = tags;
  if (street === undefined) return undefined;
  if (houseNumber !== undefined) return `${houseNumber} ${street}`;
  return houseName === undefined || houseName === tags.name ? undefined : `${houseName}, ${street}`;
}

/** An address that several features share, such as a building and its shop, is listed once. */
export function listAddressPlaces(features: OsmFeature[], localities: Locality[]): IndexedPlace[] {
  const places = features.flatMap((feature): IndexedPlace[] => {
    const label = formatAddress(feature);
    if (label === undefined) return [];
    const { id, lat, lon, tags } = feature;
    const localityNames = findLocalityNames(localities, feature);
    const description = formatDescription('Address', localityNames.at(0));
    return [
      {
        result: { id: `address/${id}`, kind: 'address', label, description, lat, lon },
        names: [label, tags['addr:housename'] ?? ''],
        keywords: [...localityNames, readPostcode(feature) ?? ''],
        importance: ADDRESS_IMPORTANCE,
      },
    ];
  });
  return [...groupByKey(places, ({ result }) => `${result.label}|${result.description}`).values()].map(
    ([place]) => place,
  );
}

export function listPostcodePlaces(features: OsmFeature[], localities: Locality[]): IndexedPlace[] {
  return [...groupByKey(features, readPostcode)].map(([postcode, members]) => {
    const position = findMiddlePoint(members);
    const street = members.map(({ tags }) => tags['addr:street']).find(Boolean);

    return {
      result: {
        id: `postcode/${postcode}`,
        kind: 'postcode',
        label: postcode,
        description: formatDescription('Postcode', street, findLocalityNames(localities, position).at(0)),
        ...position,
      },
      names: [postcode],
      keywords: [],
      importance: POSTCODE_IMPORTANCE,
    };
  });
}
