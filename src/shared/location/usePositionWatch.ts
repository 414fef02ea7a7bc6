import { useEffect, useEffectEvent } from 'react';

import type { PositionFix } from '../platform/platform';
import { usePlatform } from '../platform/PlatformProvider';

/** Reports each fix while `isEnabled`. `onFailure` is called if the watch cannot start. */
export function usePositionWatch(isEnabled: boolean, onFix: (fix: PositionFix) => void, onFailure?: () => void): void {
  const { location } = usePlatform();
  const reportFix = useEffectEvent(onFix);
  const reportFailure = useEffectEvent(() => onFailure?.());

  useEffect(() => {
    if (!isEnabled) return undefined;
    const subscription = location.watchPosition((fix) => reportFix(fix)).catch(() => reportFailure());
    return () => void subscription.then((unsubscribe) => unsubscribe?.());
  }, [isEnabled, location]);
}
