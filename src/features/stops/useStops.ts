import { defineCachedResource } from '@/shared/api/cached-resource';
import { useCachedResource } from '@/shared/api/useCachedResource';
import { MINUTE_MS } from '@/shared/time/london-time';

import type { StopCatalogue, StopList } from './types';

/** Stops and timetables change only when the council imports new data. */
export const REGION_DATA_STALE_TIME_MS = 15 * MINUTE_MS;

const STOPS_RESOURCE = defineCachedResource<StopList>({ key: 'stops', version: 1, path: '/stops' });

const cataloguesByList = new WeakMap<StopList, StopCatalogue>();

/** Indexes each response once, however many components use it. */
function getCatalogue(stopList: StopList): StopCatalogue {
  const catalogue = cataloguesByList.get(stopList) ?? {
    ...stopList,
    stopsById: new Map(stopList.stops.map((stop) => [stop.id, stop])),
    routesById: new Map(stopList.routes.map((route) => [route.id, route])),
  };
  cataloguesByList.set(stopList, catalogue);
  return catalogue;
}

/** The region's stops and routes, kept on the phone. The result fits `QueryView`. */
export function useStops() {
  const resource = useCachedResource(STOPS_RESOURCE, { staleTimeMs: REGION_DATA_STALE_TIME_MS });
  return { ...resource, data: resource.data && getCatalogue(resource.data) };
}
