import { LOCATION_FAILURE_MESSAGES, type LocationFailure } from '@/shared/location/locate-user';
import { usePlatform, useRegion } from '@/shared/platform/PlatformProvider';
import { Banner } from '@/shared/ui';

/** Says why "Current location" cannot be used. */
export function LocationFailureBanner({ failure }: { failure: LocationFailure }) {
  const { openSettings } = usePlatform();
  const region = useRegion();
  const reason = LOCATION_FAILURE_MESSAGES[failure];
  return (
    <Banner
      isAnnounced
      icon="locate-outline"
      message={failure === 'outside' ? `${reason}. Choose a place in ${region.name} instead.` : reason}
      action={failure === 'denied' ? { label: 'Settings', onPress: openSettings } : undefined}
    />
  );
}
