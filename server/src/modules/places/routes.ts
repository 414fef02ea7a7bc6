import { containsCoordinate } from '../../geo/index.js';
import { defineRoute, type Route } from '../../http/route.js';
import { findNearestPlace } from './nearest-place.js';
import { searchPlaces } from './place-search.js';
import { placeListSchema, placeSearchQuerySchema, reversePlaceQuerySchema } from './schemas.js';

const DEFAULT_RESULT_COUNT = 10;

export const placeRoutes: Route[] = [
  defineRoute({
    method: 'get',
    path: '/places/search',
    operationId: 'searchPlaces',
    summary: 'Search the stops, stations, streets, named places, addresses and postcodes of the region',
    access: 'public',
    query: placeSearchQuerySchema,
    response: placeListSchema,
    handler({ query: { q: text, lat, lon, limit = DEFAULT_RESULT_COUNT }, context }) {
      const { placeIndex, info } = context.regionStore.getRegion();
      const near = lat === undefined || lon === undefined ? info.center : { lat, lon };
      return { places: searchPlaces(placeIndex, { text, near, limit }) };
    },
  }),
  defineRoute({
    method: 'get',
    path: '/places/reverse',
    operationId: 'reversePlace',
    summary: 'The one place that best names a point; none if the point is outside the region or far from any',
    access: 'public',
    query: reversePlaceQuerySchema,
    response: placeListSchema,
    handler({ query, context }) {
      const { placeIndex, boundary } = context.regionStore.getRegion();
      const place = containsCoordinate(boundary, query) ? findNearestPlace(placeIndex, query) : undefined;
      return { places: place ? [place] : [] };
    },
  }),
];
