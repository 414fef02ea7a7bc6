import { useIsFocused } from '@react-navigation/native';
import { useInfiniteQuery, type InfiniteData } from '@tanstack/react-query';

import { isClientError } from '@/shared/api/api-error';
import type { ResponseBody } from '@/shared/api/types';
import { MINUTE_MS } from '@/shared/time/london-time';

import { planJourneys } from './api';
import type { JourneyOption, JourneyRequest } from './types';

/** A journey that live data has moved can be on two pages; it is listed once. */
function mergePages({ pages }: InfiniteData<ResponseBody<'planJourneys'>>): JourneyOption[] {
  return [...new Map(pages.flatMap((page) => page.options).map((option) => [option.id, option])).values()];
}

/** The options of every loaded page. The list, the map and Route detail share them, and live times refresh each minute. */
export function useJourneyOptions(request: JourneyRequest) {
  const isRefreshed = useIsFocused() && request.mode === 'transit';
  return useInfiniteQuery({
    queryKey: ['journeys', request],
    queryFn: ({ pageParam, signal }) => planJourneys({ ...request, cursor: pageParam }, signal),
    initialPageParam: undefined as string | undefined,
    getPreviousPageParam: (page) => page.earlierCursor,
    getNextPageParam: (page) => page.laterCursor,
    select: mergePages,
    gcTime: MINUTE_MS,
    refetchInterval: (query) => isRefreshed && !isClientError(query.state.error) && MINUTE_MS,
  });
}

export type JourneyOptionsQuery = ReturnType<typeof useJourneyOptions>;
