import { keepPreviousData, useQuery } from '@tanstack/react-query';

import type { Coordinate } from '@/shared/geo/coordinate';
import { useDebouncedValue } from '@/shared/time/useDebouncedValue';

import { searchPlaces } from './api';

const DEBOUNCE_MS = 150;

/** About 100 m: enough to rank nearer places first, without sending an exact position. */
function roundCoordinate({ lat, lon }: Coordinate): Coordinate {
  return { lat: Number(lat.toFixed(3)), lon: Number(lon.toFixed(3)) };
}

/** Each text has its own query key, so a slow response can never replace the results of newer text. */
export function usePlaceSearch(text: string, position: Coordinate | undefined) {
  const params = { q: useDebouncedValue(text, DEBOUNCE_MS), ...(position && roundCoordinate(position)) };
  return useQuery({
    queryKey: ['place-search', params],
    queryFn: ({ signal }) => searchPlaces(params, signal),
    enabled: params.q !== '',
    placeholderData: keepPreviousData,
  });
}
