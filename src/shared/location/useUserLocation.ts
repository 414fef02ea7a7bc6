import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useCallback, useState } from 'react';

import { usePlatform, useRegion } from '../platform/PlatformProvider';
import { locateUser } from './locate-user';

const QUERY_KEY = ['user-location'];

/**
 * The traveller's last known location, shared by all screens. It is read without a prompt on mount, on return to the
 * foreground and every `refreshIntervalMs`. `requestLocation` takes a new fix, and prompts if necessary.
 */
export function useUserLocation({ refreshIntervalMs }: { refreshIntervalMs?: number } = {}) {
  const { location } = usePlatform();
  const { coverage } = useRegion();
  const queryClient = useQueryClient();
  const [isRequesting, setIsRequesting] = useState(false);

  const {
    data: result,
    isPending,
    isFetching,
  } = useQuery({
    queryKey: QUERY_KEY,
    queryFn: () => locateUser(location, coverage, { shouldPrompt: false }),
    networkMode: 'always',
    staleTime: 15_000,
    refetchOnWindowFocus: 'always',
    refetchInterval: refreshIntervalMs,
  });

  const requestLocation = useCallback(async () => {
    setIsRequesting(true);
    try {
      const newResult = await locateUser(location, coverage, { shouldPrompt: true });
      await queryClient.cancelQueries({ queryKey: QUERY_KEY });
      queryClient.setQueryData(QUERY_KEY, newResult);
      return newResult;
    } finally {
      setIsRequesting(false);
    }
  }, [location, coverage, queryClient]);

  return {
    status: result?.status,
    position: result?.position,
    isLocating: isPending || isRequesting,
    /** True while `position` is an earlier fix that a new one is about to replace. */
    isRefreshing: isFetching || isRequesting,
    requestLocation,
  };
}
