import { useIsFocused } from '@react-navigation/native';
import { useInfiniteQuery, type InfiniteData } from '@tanstack/react-query';
import { useMemo } from 'react';

import { MAX_RESPONSE_AGE_MS, REFRESH_INTERVAL_MS } from '@/features/departures';
import { isClientError } from '@/shared/api/api-error';
import type { ResponseBody } from '@/shared/api/types';
import { MINUTE_MS } from '@/shared/time/london-time';
import { useNow } from '@/shared/time/useNow';

import { planJourneys } from './api';
import { clearLiveFlags } from './legs';
import type { JourneyOption, JourneyRequest } from './types';

/** A journey that live data has moved can be on two pages; it is listed once. */
function mergePages({ pages }: InfiniteData<ResponseBody<'planJourneys'>>): JourneyOption[] {
  return [...new Map(pages.flatMap((page) => page.options).map((option) => [option.id, option])).values()];
}

/** The options of every loaded page. The list, the map and Route detail share them, and live times refresh each minute. */
export function useJourneyOptions(request: JourneyRequest) {
  const isRefreshed = useIsFocused() && request.mode === 'transit';
  const nowMs = useNow();
  const query = useInfiniteQuery({
    queryKey: ['journeys', request],
    queryFn: ({ pageParam, signal }) => planJourneys({ ...request, cursor: pageParam }, signal),
    initialPageParam: undefined as string | undefined,
    getPreviousPageParam: (page) => page.earlierCursor,
    getNextPageParam: (page) => page.laterCursor,
    select: mergePages,
    gcTime: MINUTE_MS,
    refetchInterval: ({ state }) => isRefreshed && !isClientError(state.error) && REFRESH_INTERVAL_MS,
  });

  const options = query.data;
  const isOutdated = nowMs - query.dataUpdatedAt > MAX_RESPONSE_AGE_MS;
  const data = useMemo(() => (isOutdated ? options?.map(clearLiveFlags) : options), [isOutdated, options]);
  return { ...query, data };
}

export type JourneyOptionsQuery = ReturnType<typeof useJourneyOptions>;
