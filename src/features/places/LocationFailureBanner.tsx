import { LOCATION_FAILURE_MESSAGES, type LocationFailure } from '@/shared/location/locate-user';
import { usePlatform } from '@/shared/platform/PlatformProvider';
import { Banner } from '@/shared/ui';

/** Says why "Current location" cannot be used. */
export function LocationFailureBanner({ failure }: { failure: LocationFailure }) {
  const { openSettings } = usePlatform();
  return (
    <Banner
      isAnnounced
      icon="locate-outline"
      message={LOCATION_FAILURE_MESSAGES[failure]}
      action={failure === 'denied' ? { label: 'Settings', onPress: openSettings } : undefined}
    />
  );
}
