import { useAppNavigation } from '@/navigation/routes';
import { usePlatform } from '@/shared/platform/PlatformProvider';
import { Screen, ScreenHeader, StateCard } from '@/shared/ui';

import type { LocationAccess } from './useLocationAccess';

type Reason = Exclude<LocationAccess, 'granted'> | 'watchFailed';

const TEXTS: Record<Reason, { message: string; actionLabel: string }> = {
  undetermined: {
    message: 'To guide you, Hereabouts needs your location while you use the app.',
    actionLabel: 'Allow location',
  },
  denied: {
    message: 'Location access is off for Hereabouts. In Settings, allow it while using the app.',
    actionLabel: 'Open Settings',
  },
  servicesOff: {
    message: "Your phone's location is switched off. Switch it on, and we'll guide you along the way.",
    actionLabel: 'Try again',
  },
  watchFailed: { message: "Your phone isn't telling us where you are.", actionLabel: 'Try again' },
};

interface TrackingUnavailableProps {
  reason: Reason;
  destination: string;
  onRetry(): void;
}

export function TrackingUnavailable({ reason, destination, onRetry }: TrackingUnavailableProps) {
  const navigation = useAppNavigation();
  const { openSettings } = usePlatform();
  const { message, actionLabel } = TEXTS[reason];
  return (
    <Screen header={<ScreenHeader title="Your journey" subtitle={`To ${destination}`} />}>
      <StateCard
        icon="location-outline"
        title="Tracking needs your location"
        message={message}
        action={{ label: actionLabel, onPress: reason === 'denied' ? () => void openSettings() : onRetry }}
        secondaryAction={{ label: 'Not now', onPress: () => navigation.goBack() }}
      />
    </Screen>
  );
}
