import { focusManager, onlineManager, QueryClientProvider, type QueryClient } from '@tanstack/react-query';
import { useLayoutEffect, type ReactNode } from 'react';
import { AppState } from 'react-native';

import type { RegionBundle } from '@/shared/map/region-bundle';
import type { Platform } from '@/shared/platform/platform';
import { PlatformProvider } from '@/shared/platform/PlatformProvider';
import { ToastHost } from '@/shared/ui/ToastHost';

interface SharedProvidersProps {
  platform: Platform;
  region: RegionBundle;
  queryClient: QueryClient;
  children: ReactNode;
}

export function SharedProviders({ platform, region, queryClient, children }: SharedProvidersProps) {
  // A layout effect runs before the first queries start, so that they see the real connection state.
  useLayoutEffect(() => {
    onlineManager.setEventListener(platform.subscribeToConnection);
    focusManager.setEventListener((setFocused) => {
      const subscription = AppState.addEventListener('change', (state) => setFocused(state === 'active'));
      return () => subscription.remove();
    });
  }, [platform]);

  return (
    <PlatformProvider platform={platform} region={region}>
      <QueryClientProvider client={queryClient}>
        {children}
        <ToastHost />
      </QueryClientProvider>
    </PlatformProvider>
  );
}
