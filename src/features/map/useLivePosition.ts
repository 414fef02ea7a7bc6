import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';

import { containsCoordinate } from '@/shared/geo/coverage';
import { usePositionWatch } from '@/shared/location/usePositionWatch';
import type { PositionFix } from '@/shared/platform/platform';
import { useRegion } from '@/shared/platform/PlatformProvider';

/** Follows a located traveller while the screen is focused. Undefined outside the coverage polygon. */
export function useLivePosition(position: PositionFix | undefined) {
  const { coverage } = useRegion();
  const isFocused = useIsFocused();
  const [watchedFix, setWatchedFix] = useState<PositionFix>();

  // If the watch cannot start, the position stays at its last fix.
  usePositionWatch(isFocused && position !== undefined, setWatchedFix);

  if (!position || !watchedFix || watchedFix.timestampMs < position.timestampMs) return position;
  return containsCoordinate(coverage, watchedFix) ? watchedFix : undefined;
}
