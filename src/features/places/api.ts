import { apiClient } from '@/shared/api/client';
import type { QueryParameters, ResponseBody } from '@/shared/api/types';
import type { Coordinate } from '@/shared/geo/coordinate';

export async function searchPlaces(params: QueryParameters<'searchPlaces'>, signal: AbortSignal) {
  const response = await apiClient.get<ResponseBody<'searchPlaces'>>('/places/search', { params, signal });
  return response.data.places;
}

export async function fetchNearestPlace({ lat, lon }: Coordinate, signal: AbortSignal) {
  const response = await apiClient.get<ResponseBody<'reversePlace'>>('/places/reverse', {
    params: { lat, lon },
    signal,
  });
  return response.data.places[0] ?? null;
}
