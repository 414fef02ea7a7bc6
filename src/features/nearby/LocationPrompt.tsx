import { LOCATION_FAILURE_MESSAGES, type LocationFailure } from '@/shared/location/locate-user';
import { usePlatform } from '@/shared/platform/PlatformProvider';
import { StateCard } from '@/shared/ui';

interface LocationPromptProps {
  failure: LocationFailure;
  onPickPoint(): void;
  onRequestLocation(): void;
}

/** Asks for a point on the map when the traveller's own position cannot be used. */
export function LocationPrompt({ failure, onPickPoint, onRequestLocation }: LocationPromptProps) {
  const { openSettings } = usePlatform();
  const pickAction = { label: 'Pick a point on the map', onPress: onPickPoint };
  if (failure === 'notAsked') {
    return (
      <StateCard
        icon="navigate-outline"
        title="Find stops near you"
        message="Hereabouts uses your location only while you have it open."
        action={{ label: 'Use my location', onPress: onRequestLocation }}
        secondaryAction={pickAction}
      />
    );
  }
  return (
    <StateCard
      icon="location-outline"
      title="Where shall we look?"
      message={LOCATION_FAILURE_MESSAGES[failure]}
      action={pickAction}
      secondaryAction={
        failure === 'denied'
          ? { label: 'Open Settings', onPress: openSettings }
          : { label: 'Try my location again', onPress: onRequestLocation }
      }
    />
  );
}
