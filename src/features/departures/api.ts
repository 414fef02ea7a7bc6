import { apiClient } from '@/shared/api/client';
import type { QueryParameters, ResponseBody } from '@/shared/api/types';

import type { Departure, TripDetail, TripReference } from './types';

export async function fetchDepartures(
  params: QueryParameters<'listDepartures'>,
  signal: AbortSignal,
): Promise<Departure[]> {
  const response = await apiClient.get<ResponseBody<'listDepartures'>>('/departures', { params, signal });
  return response.data.departures;
}

export async function fetchTrip({ tripId, serviceDate }: TripReference, signal: AbortSignal): Promise<TripDetail> {
  const path = `/trips/${encodeURIComponent(tripId)}`;
  return (await apiClient.get<ResponseBody<'getTrip'>>(path, { params: { serviceDate }, signal })).data;
}
