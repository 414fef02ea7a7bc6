import { useDeferredValue, useMemo } from 'react';

import type { RouteTimetable } from '@/features/departures';
import { createTextSearch, searchStops, sortRoutes, useStops, type Stop } from '@/features/stops';

import { formatRouteDescription } from './route-labels';

export type SearchItem =
  | { type: 'heading'; id: string }
  | { type: 'route'; id: string; route: RouteTimetable }
  | { type: 'stop'; id: string; stop: Stop };

function buildSection(title: string, items: SearchItem[]): SearchItem[] {
  return items.length > 0 ? [{ type: 'heading', id: title }, ...items] : [];
}

function listHeadsigns({ patterns }: RouteTimetable): Set<string> {
  return new Set(patterns.flatMap(({ trips }) => trips.map((trip) => trip.headsign)));
}

function buildRouteSections(routes: RouteTimetable[]): SearchItem[] {
  const toItems = (mode: RouteTimetable['mode']) =>
    routes.filter((route) => route.mode === mode).map((route): SearchItem => ({ type: 'route', id: route.id, route }));
  return [...buildSection('Bus routes', toItems('bus')), ...buildSection('Trains', toItems('train'))];
}

/** Every route when `query` is blank; otherwise the matching routes and stops. It needs no connection. */
export function useTimetableSearch(routes: RouteTimetable[] | undefined, query: string): SearchItem[] {
  const stops = useStops().data?.stops;
  const deferredQuery = useDeferredValue(query.replace(/^\s*(route|bus)\s+(?=\S*\d)/i, '').trim());
  const sortedRoutes = useMemo(() => sortRoutes(routes ?? []), [routes]);
  const isSearching = deferredQuery !== '';
  // The index is built for the first search, so that opening the tab does not wait for it.
  const searchRoutes = useMemo(
    () =>
      isSearching &&
      createTextSearch(sortedRoutes, (route) => ({
        title: route.number,
        detail: [formatRouteDescription(route), route.operator, ...listHeadsigns(route)].join(' '),
      })),
    [isSearching, sortedRoutes],
  );

  return useMemo(() => {
    if (!searchRoutes) return buildRouteSections(sortedRoutes);

    const matchingRoutes = searchRoutes(deferredQuery);
    const numberedRoutes = matchingRoutes.filter((route) =>
      route.number.toLowerCase().startsWith(deferredQuery.toLowerCase()),
    );
    const stopItems = searchStops(stops ?? [], deferredQuery).map((stop): SearchItem => ({
      type: 'stop',
      id: stop.id,
      stop,
    }));
    // A route number comes before stops with that number in their name; a place name finds its stops first.
    return numberedRoutes.length > 0
      ? [...buildRouteSections(numberedRoutes), ...buildSection('Stops', stopItems)]
      : [...buildSection('Stops', stopItems), ...buildRouteSections(matchingRoutes)];
  }, [deferredQuery, sortedRoutes, searchRoutes, stops]);
}
