import type { ReactNode } from 'react';
import { View } from 'react-native';

import { CARS_UNAVAILABLE_MESSAGE, useCarClub } from '@/features/car-club';
import { useStops } from '@/features/stops';
import { useIsOnline } from '@/shared/api/useIsOnline';
import { joinParts } from '@/shared/text/join-parts';
import { SHADOWS } from '@/shared/theme/metrics';
import { Banner, useUpdatedStamp } from '@/shared/ui';

/** Says why pins are missing or may be out of date. Shows only the most important reason. */
export function MapStatusBanner({ isCarLayerShown }: { isCarLayerShown: boolean }) {
  const isOnline = useIsOnline();
  const stops = useStops();
  const carClub = useCarClub({ isEnabled: isCarLayerShown });
  const updatedStamp = useUpdatedStamp(stops.updatedAtMs);
  const createRetryAction = (refetch: () => unknown) => ({ label: 'Try again', onPress: () => void refetch() });

  let banner: ReactNode;
  if (!isOnline) {
    banner = (
      <Banner tone="offline" message={joinParts("You're offline", updatedStamp ?? 'Stops need a signal to load')} />
    );
  } else if (!stops.data && stops.error) {
    banner = <Banner tone="error" message="We couldn't load the stops" action={createRetryAction(stops.refetch)} />;
  } else if (!stops.data) {
    banner = <Banner tone="neutral" icon="download-outline" message="Loading stops…" />;
  } else if (isCarLayerShown && carClub.error) {
    banner = <Banner message={CARS_UNAVAILABLE_MESSAGE} action={createRetryAction(carClub.refetch)} />;
  }

  if (!banner) return null;
  return (
    <View className="mx-4 rounded-tile bg-surface" style={{ boxShadow: SHADOWS.floating }}>
      {banner}
    </View>
  );
}
