import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useCallback, useState } from 'react';

import { usePlatform, useRegion } from '../platform/PlatformProvider';
import { locateUser } from './locate-user';

const QUERY_KEY = ['user-location'];

/**
 * The traveller's last known location, shared by all screens. It is read without a prompt on mount and on return to
 * the foreground. `requestLocation` takes a new fix and prompts for the permission if necessary.
 */
export function useUserLocation() {
  const { location } = usePlatform();
  const { coverage } = useRegion();
  const queryClient = useQueryClient();
  const [isRequesting, setIsRequesting] = useState(false);

  const { data: result, isPending } = useQuery({
    queryKey: QUERY_KEY,
    queryFn: () => locateUser(location, coverage, { shouldPrompt: false }),
    networkMode: 'always',
    staleTime: 15_000,
    refetchOnWindowFocus: 'always',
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

  return { status: result?.status, position: result?.position, isLocating: isPending || isRequesting, requestLocation };
}
