import type { Coordinate } from '../geo/coordinate';
import { LOCATION_FAILURE_MESSAGES } from '../location/locate-user';
import { useUserLocation } from '../location/useUserLocation';
import { usePlatform } from '../platform/PlatformProvider';
import { showToast } from '../ui/toast';
import { MapButton } from './MapButton';
import { useState } from 'react';

/** A map control that asks for the traveller's position, and says why when there is none inside the region. */
export function LocateButton({ onLocate }: { onLocate(position: Coordinate): void }) {
  const { requestConfirmation, openSettings } = usePlatform();
  const { status, requestLocation } = useUserLocation();
  const [isBusy, setIsBusy] = useState(false);

  async function locate() {
    const wasDenied = status === 'denied';
    setIsBusy(true);
    const result = await requestLocation().finally(() => setIsBusy(false));
    if (result.status === 'inside') return onLocate(result.position);
    // Someone who has just refused the system's prompt is not asked again at once.
    if (result.status === 'denied' && wasDenied) return offerSettings();
    showToast(LOCATION_FAILURE_MESSAGES[result.status], { icon: 'location-outline' });
  }

  async function offerSettings() {
    const isConfirmed = await requestConfirmation({
      title: 'Show where you are?',
      message: LOCATION_FAILURE_MESSAGES.denied,
      confirmLabel: 'Open Settings',
      cancelLabel: 'Not now',
    });
    if (isConfirmed) await openSettings();
  }

  return <MapButton icon="locate" label="Locate me" isBusy={isBusy} onPress={() => void locate()} />;
}
