import { useIsFocused } from '@react-navigation/native';
import { useMemo } from 'react';

import { useCachedResource } from '@/shared/api/useCachedResource';

import { getAccountResource, type AccountResourceName } from './account-resources';
import { useSession } from './SessionProvider';

/** The signed-in traveller's profile, bookings or reports. There is no data while signed out. */
export function useAccountResource<Name extends AccountResourceName>(name: Name) {
  const userId = useSession().session?.userId;
  const isFocused = useIsFocused();
  const resource = useMemo(() => getAccountResource(userId ?? 'signed-out', name), [userId, name]);
  // The council changes statuses at any time, so a screen revalidates whenever it comes into view.
  return useCachedResource(resource, { enabled: userId !== undefined && isFocused, staleTimeMs: 0 });
}
