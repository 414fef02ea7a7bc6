import { LOCATION_FAILURE_MESSAGES, type LocationFailure } from '@/shared/location/locate-user';
import { usePlatform, useRegion } from '@/shared/platform/PlatformProvider';
import { StateCard } from '@/shared/ui';

interface LocationPromptProps {
  failure: LocationFailure;
  onPickPoint(): void;
  onRequestLocation(): void;
}

/** Asks for a point on the map when the traveller's own position cannot be used. */
export function LocationPrompt({ failure, onPickPoint, onRequestLocation }: LocationPromptProps) {
  const { openSettings } = usePlatform();
  const region = useRegion();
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
  const reason = LOCATION_FAILURE_MESSAGES[failure];
  return (
    <StateCard
      icon="location-outline"
      title="Where shall we look?"
      message={failure === 'outside' ? `${reason}, but you can see the buses anywhere in ${region.name}.` : reason}
      action={pickAction}
      secondaryAction={
        failure === 'denied'
          ? { label: 'Open Settings', onPress: openSettings }
          : { label: 'Try my location again', onPress: onRequestLocation }
      }
    />
  );
}
