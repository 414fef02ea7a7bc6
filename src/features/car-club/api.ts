import { apiClient } from '@/shared/api/client';
import type { Schema } from '@/shared/api/types';

export type CarClub = Schema<'CarClub'>;
export type Vehicle = Schema<'CarClubVehicle'>;

export async function fetchCarClub(signal: AbortSignal): Promise<CarClub> {
  return (await apiClient.get<CarClub>('/carclub', { signal })).data;
}
