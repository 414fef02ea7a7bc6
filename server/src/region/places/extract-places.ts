import { type Boundary, containsCoordinate } from '../../geo/index.js';
import type { IndexedPlace } from '../../modules/places/place-index.js';
import type { Stop } from '../../modules/stops/schemas.js';
import type { OsmData } from '../osm/osm-data.js';
import { listAddressPlaces, listPostcodePlaces } from './address-places.js';
import { createLocalityPlace, listLocalities, listStopLocalities } from './localities.js';
import { listFeatures } from './osm-features.js';
import { listPointsOfInterest } from './points-of-interest.js';
import { listStopPlaces } from './stop-places.js';
import { listStreetPlaces } from './street-places.js';

/** Everything inside `boundary` that a traveller can search for. `stops` are the region's own. */
export function extractPlaces(osm: OsmData, boundary: Boundary, stops: Stop[]): IndexedPlace[] {
  const features = listFeatures(osm);
  // A locality just outside the boundary can still describe a street inside it.
  const mappedLocalities = listLocalities(features);
  const localities = [...mappedLocalities, ...listStopLocalities(stops, mappedLocalities)];
  const insideFeatures = features.filter((feature) => containsCoordinate(boundary, feature));
  const stations = stops.filter(({ type }) => type === 'station');
  return [
    ...listStopPlaces(stops, localities),
    ...localities
      .filter((locality) => containsCoordinate(boundary, locality))
      .map((locality) => createLocalityPlace(localities, locality)),
    ...listStreetPlaces(features, localities, boundary),
    ...listPointsOfInterest(insideFeatures, localities, stations),
    ...listAddressPlaces(insideFeatures, localities),
    ...listPostcodePlaces(insideFeatures, localities),
  ];
}
