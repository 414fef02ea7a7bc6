import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import { containsCoordinate } from '@/shared/geo/coverage';
import type { PositionFix } from '@/shared/platform/platform';
import { usePlatform, useRegion } from '@/shared/platform/PlatformProvider';

/** Follows a located traveller while the screen is focused. Undefined outside the coverage polygon. */
export function useLivePosition(position: PositionFix | undefined) {
  const { location } = usePlatform();
  const { coverage } = useRegion();
  const isFocused = useIsFocused();
  const [watchedFix, setWatchedFix] = useState<PositionFix>();
  const isWatching = isFocused && position !== undefined;

  useEffect(() => {
    if (!isWatching) return;
    // If the watch cannot start, the position stays at its last fix.
    const subscription = location.watchPosition(setWatchedFix).catch(() => undefined);
    return () => void subscription.then((unsubscribe) => unsubscribe?.());
  }, [isWatching, location]);

  if (!position || !watchedFix || watchedFix.timestampMs < position.timestampMs) return position;
  return containsCoordinate(coverage, watchedFix) ? watchedFix : undefined;
}
