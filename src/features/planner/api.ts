import { apiClient } from '@/shared/api/client';
import type { ResponseBody } from '@/shared/api/types';

import type { JourneyRequest } from './types';

export async function planJourneys(request: JourneyRequest, signal: AbortSignal) {
  const response = await apiClient.post<ResponseBody<'planJourneys'>>('/journeys', request, { signal });
  return response.data;
}
