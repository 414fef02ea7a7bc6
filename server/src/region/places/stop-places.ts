import { groupByKey } from '../../collections/maps.js';
import type { IndexedPlace } from '../../modules/places/place-index.js';
import type { Stop } from '../../modules/stops/schemas.js';
import { findLocalityNames, formatDescription, type Locality } from './localities.js';

const STOP_TYPES = {
  bus: { kind: 'stop', category: 'Bus stop', keywords: '', importance: 0.3 },
  station: { kind: 'station', category: 'Train station', keywords: 'railway rail', importance: 0.95 },
  parkride: { kind: 'parkride', category: 'Park & Ride', keywords: '', importance: 0.7 },
} as const;

/** Removing these from "Newport (S Wales) Rail Station" leaves what people type. */
const STATION_QUALIFIERS = /\(.*\)|\b(rail |railway )?station$/gi;

/** A stop gains importance with the routes that serve it, up to this many. */
const ROUTE_BONUS = { maxRouteCount: 10, importance: 0.15 };

export function listStopPlaces(stops: Stop[], localities: Locality[]): IndexedPlace[] {
  const stopsByName = groupByKey(stops, ({ type, name }) => `${type}|${name}`);
  return [...stopsByName.values()].flatMap((namesakes) =>
    namesakes.map((stop) => createStopPlace(stop, namesakes.length > 1, localities)),
  );
}

function createStopPlace(stop: Stop, hasNamesake: boolean, localities: Locality[]): IndexedPlace {
  const { id, name, code, lat, lon, directionLabel, indicator = '', street = '' } = stop;
  const { kind, category, keywords, importance } = STOP_TYPES[stop.type];
  const localityNames = [...(stop.locality ? [stop.locality] : []), ...findLocalityNames(localities, stop)];
  const routeShare = Math.min(1, stop.routeIds.length / ROUTE_BONUS.maxRouteCount);
  return {
    result: {
      id: `stop/${id}`,
      kind,
      label: hasNamesake && directionLabel ? `${name} (${directionLabel})` : name,
      description: formatDescription(category, localityNames.at(0)),
      lat,
      lon,
      stopId: id,
    },
    names: stop.type === 'station' ? [name, `${name.replace(STATION_QUALIFIERS, '')} station`] : [name],
    codes: [code, id],
    keywords: [category, keywords, indicator, street, directionLabel ?? '', ...localityNames],
    importance: importance + routeShare * ROUTE_BONUS.importance,
  };
}
