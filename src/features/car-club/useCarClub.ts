import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';

import { useIsOnline } from '@/shared/api/useIsOnline';
import { MINUTE_MS } from '@/shared/time/london-time';
import type { QueryState } from '@/shared/ui';

import { fetchCarClub, type CarClub } from './api';

/** Cars are hired and returned, so earlier data is withheld while offline and after a failed refresh. */
export function useCarClub({ isEnabled = true } = {}): QueryState<CarClub> {
  const isOnline = useIsOnline();
  const isFocused = useIsFocused();
  const { data, error, isFetching, refetch } = useQuery({
    queryKey: ['car-club'],
    queryFn: ({ signal }) => fetchCarClub(signal),
    enabled: isEnabled && isFocused,
    refetchInterval: MINUTE_MS,
  });
  return { data: isOnline && !error ? data : undefined, error, isPaused: !isOnline, isFetching, refetch };
}
