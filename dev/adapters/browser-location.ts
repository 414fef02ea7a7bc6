import type { Coordinate } from '@/shared/geo/coordinate';
import type { RegionBundle } from '@/shared/map/region-bundle';
import type { LocationAdapter, PositionFix } from '@/shared/platform/platform';

import { getDeviceSettings, requestSimulatedPermission, subscribeToDeviceSettings } from '../preview/device-settings';
import type { RouteSimulator } from '../preview/route-simulator';

/** Reports the position that the preview's controls select. */
export function createBrowserLocation(
  loadRegion: () => Promise<RegionBundle>,
  simulator: RouteSimulator,
): LocationAdapter {
  function getCoordinate({ center, bounds }: RegionBundle): Coordinate | undefined {
    const { position } = getDeviceSettings();
    if (typeof position === 'object') return position;
    if (position === 'no-fix' || position === 'services-off') return undefined;
    if (position === 'outside') return { lat: bounds[3] + 0.1, lon: center.lon };
    return (position === 'leave-route' ? simulator.getPositionOffRoute() : simulator.getPositionOnRoute()) ?? center;
  }

  function createFix(region: RegionBundle): PositionFix | undefined {
    const coordinate = getCoordinate(region);
    return coordinate && { ...coordinate, accuracyM: getDeviceSettings().accuracyM, timestampMs: Date.now() };
  }

  return {
    getPermission: async () => getDeviceSettings().locationPermission,
    requestPermission: async () => requestSimulatedPermission('locationPermission'),
    hasServicesEnabled: async () => getDeviceSettings().position !== 'services-off',
    getPosition: async () => createFix(await loadRegion()) ?? new Promise<never>(() => undefined),

    async watchPosition(listener) {
      const region = await loadRegion();
      function reportFix() {
        const fix = createFix(region);
        if (fix) listener(fix);
      }

      // Like a real phone, a stationary one sends no further fixes.
      const timer = setInterval(() => {
        if (getDeviceSettings().position !== 'follow-route') return;
        simulator.advanceOneSecond();
        reportFix();
      }, 1000);
      const unsubscribe = subscribeToDeviceSettings(reportFix);
      return () => {
        clearInterval(timer);
        unsubscribe();
      };
    },
  };
}
