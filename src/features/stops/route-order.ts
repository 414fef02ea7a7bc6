import type { RouteSummary, Stop, StopCatalogue } from './types';

type SortableRoute = Pick<RouteSummary, 'number' | 'name' | 'operator'>;

/** Pads numbers so that plain string order is natural order. */
function getSortKey({ number, name, operator }: SortableRoute): string {
  const paddedNumber = number.toUpperCase().replace(/\d+/g, (digits) => digits.padStart(8, '0'));
  return `${number ? 0 : 1}${paddedNumber} ${operator} ${name}`;
}

/** 2, 2A, 10, X1, then routes with no number. */
export function sortRoutes<Route extends SortableRoute>(routes: readonly Route[]): Route[] {
  return routes
    .map((route) => ({ route, key: getSortKey(route) }))
    .sort((a, b) => Number(a.key > b.key) - Number(a.key < b.key))
    .map(({ route }) => route);
}

export function listStopRoutes(catalogue: StopCatalogue, stop: Stop): RouteSummary[] {
  return sortRoutes(stop.routeIds.flatMap((routeId) => catalogue.routesById.get(routeId) ?? []));
}
