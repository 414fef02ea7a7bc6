import { useIsFocused } from '@react-navigation/native';
import { useQuery, useQueryClient, type QueryFunction, type SkipToken } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { DOMAIN_RULES } from '@/shared/api/generated/domain-rules';
import { useIsOnline } from '@/shared/api/useIsOnline';
import { useNow } from '@/shared/time/useNow';

const LIVE_QUERY_KEY = 'live';

export const REFRESH_INTERVAL_MS = 60_000;
const CLOCK_INTERVAL_MS = 5_000;
/** With poor reception, the timetable is shown after this long instead of a skeleton. */
const SLOW_RESPONSE_MS = 1_500;
/** An older response is not called live. */
export const MAX_RESPONSE_AGE_MS = DOMAIN_RULES.departures.maxLiveAgeSeconds * 1000;

/** Why the timetable stands in for live times. */
export type FallbackReason = 'offline' | 'failed' | 'waiting';

function useHasLasted(condition: boolean, durationMs: number): boolean {
  const [hasLasted, setHasLasted] = useState(false);
  useEffect(() => {
    if (!condition) return undefined;
    const timer = setTimeout(() => setHasLasted(true), durationMs);
    return () => {
      clearTimeout(timer);
      setHasLasted(false);
    };
  }, [condition, durationMs]);
  return condition && hasLasted;
}

/**
 * Polls live data while the screen is in view and the app is active. `data` is undefined once the last request has
 * failed or the response is too old to call live, and `fallbackReason` then says why.
 */
export function useLiveQuery<Data>(key: readonly unknown[], queryFn: QueryFunction<Data> | SkipToken) {
  const isFocused = useIsFocused();
  const isOnline = useIsOnline();
  const nowMs = useNow(CLOCK_INTERVAL_MS);
  const query = useQuery({
    queryKey: [LIVE_QUERY_KEY, ...key],
    queryFn,
    enabled: isFocused,
    refetchInterval: REFRESH_INTERVAL_MS,
    // The timetable is the better answer to a failure than a longer wait.
    retry: false,
  });

  const isUsable = !query.isError && nowMs - query.dataUpdatedAt <= MAX_RESPONSE_AGE_MS;
  const data = isUsable ? query.data : undefined;
  const isSlow = useHasLasted(data === undefined && query.isFetching, SLOW_RESPONSE_MS);

  function getFallbackReason(): FallbackReason | undefined {
    if (data !== undefined) return undefined;
    if (!isOnline) return 'offline';
    if (query.errorUpdatedAt > query.dataUpdatedAt) return 'failed';
    return isSlow || query.data !== undefined ? 'waiting' : undefined;
  }

  const { error, isPaused, isFetching, refetch } = query;
  return { data, nowMs, fallbackReason: getFallbackReason(), error, isPaused, isFetching, refetch };
}

/** Returns a function that refreshes every live query in view. */
export function useRefreshLiveData(): () => Promise<void> {
  const queryClient = useQueryClient();
  return () => queryClient.refetchQueries({ queryKey: [LIVE_QUERY_KEY], type: 'active' });
}
