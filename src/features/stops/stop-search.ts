import { createTextSearch } from './text-search';
import type { Stop } from './types';

const searchesByStops = new WeakMap<readonly Stop[], (query: string) => Stop[]>();

/** Searches names, codes and localities without a connection. */
export function searchStops(stops: readonly Stop[], query: string): Stop[] {
  const search =
    searchesByStops.get(stops) ??
    createTextSearch(
      [...stops].sort((a, b) => Number(a.name > b.name) - Number(a.name < b.name)),
      (stop) => ({
        title: stop.name,
        detail: `${stop.code} ${stop.locality ?? ''} ${stop.type === 'station' ? 'railway train station' : ''}`,
      }),
    );
  searchesByStops.set(stops, search);
  return search(query);
}
