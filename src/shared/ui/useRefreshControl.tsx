import { useState } from 'react';

import { useIsOnline } from '../api/useIsOnline';
import { usePlatform } from '../platform/PlatformProvider';
import { useTheme } from '../theme/ThemeScope';
import { showToast } from './toast';

/** Pull-to-refresh for a scroll view's `refreshControl`, and `startRefresh` for its tap alternative. */
export function useRefreshControl(onRefresh: (() => unknown) | undefined) {
  const { RefreshControl } = usePlatform();
  const { colors } = useTheme();
  const isOnline = useIsOnline();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function startRefresh() {
    // Offline, a query pauses and its promise stays pending, so the spinner would never stop.
    if (!isOnline) return showToast("You're offline", { icon: 'cloud-offline-outline' });
    setIsRefreshing(true);
    try {
      await onRefresh?.();
    } finally {
      setIsRefreshing(false);
    }
  }

  const refreshControl = onRefresh && (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={startRefresh}
      tintColor={colors.accent}
      colors={[colors.accent]}
      progressBackgroundColor={colors.surface}
    />
  );
  return { refreshControl, isRefreshing, startRefresh };
}
