import { useQuery } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useState } from 'react';

import type { LocationAdapter } from '@/shared/platform/platform';
import { usePlatform } from '@/shared/platform/PlatformProvider';

export type LocationAccess = 'granted' | 'undetermined' | 'denied' | 'servicesOff';

async function getLocationAccess(location: LocationAdapter): Promise<LocationAccess> {
  return (await location.hasServicesEnabled()) ? location.getPermission() : 'servicesOff';
}

/**
 * Prompts once on mount if the system allows it, and checks again on return from the system settings. Unlike
 * `useUserLocation` it waits for no fix and ignores the coverage polygon, which a train may leave.
 */
export function useLocationAccess() {
  const { location } = usePlatform();
  const [hasPrompted, setHasPrompted] = useState(false);
  const { data: access, refetch } = useQuery({
    queryKey: ['location-access'],
    queryFn: () => getLocationAccess(location),
    networkMode: 'always',
    gcTime: 0,
    refetchOnWindowFocus: 'always',
  });

  async function requestAccess() {
    if (access === 'undetermined') await location.requestPermission();
    await refetch();
  }

  const isPromptDue = access === 'undetermined' && !hasPrompted;
  const promptOnce = useEffectEvent(() => void requestAccess().finally(() => setHasPrompted(true)));
  useEffect(() => {
    if (isPromptDue) promptOnce();
  }, [isPromptDue]);

  return { access: isPromptDue ? undefined : access, requestAccess };
}
