import { createContext, useContext, useMemo, type ReactNode } from 'react';

import type { RegionBundle } from '../map/region-bundle';
import type { Platform } from './platform';

interface PlatformContextValue {
  platform: Platform;
  region: RegionBundle;
}

const PlatformContext = createContext<PlatformContextValue | undefined>(undefined);

export function PlatformProvider({ platform, region, children }: PlatformContextValue & { children: ReactNode }) {
  const value = useMemo(() => ({ platform, region }), [platform, region]);
  return <PlatformContext value={value}>{children}</PlatformContext>;
}

function usePlatformContext(): PlatformContextValue {
  const value = useContext(PlatformContext);
  if (!value) throw new Error('usePlatform and useRegion require a PlatformProvider ancestor');
  return value;
}

export function usePlatform(): Platform {
  return usePlatformContext().platform;
}

/** The region that is bundled with the app. */
export function useRegion(): RegionBundle {
  return usePlatformContext().region;
}
