import { useEffect, useMemo, useState } from 'react';

import { createVehiclePin, getVehiclePinId, useCarClub } from '@/features/car-club';
import { useStops } from '@/features/stops';
import { useAppNavigation } from '@/navigation/routes';
import { showToast } from '@/shared/ui';

import { createStopPin } from './pin-presentation';
import { useMapLayers } from './useMapLayers';

/** The Map tab's pins and selection. The selected stop is a route parameter, so a deep link or another screen can set it. */
export function useMapContent(stopId: string | undefined) {
  const navigation = useAppNavigation();
  const { hiddenKinds, toggleLayer } = useMapLayers();
  const { data: catalogue } = useStops();
  const { data: carClub } = useCarClub({ isEnabled: !hiddenKinds.includes('car') });
  const [vehiclePinId, setVehiclePinId] = useState<string>();

  const stops = catalogue?.stops;
  const vehicles = carClub?.vehicles;
  const allPins = useMemo(
    () => [...(stops ?? []).map(createStopPin), ...(vehicles ?? []).map(createVehiclePin)],
    [stops, vehicles],
  );
  const selectedStop = stopId === undefined ? undefined : catalogue?.stopsById.get(stopId);
  const selectedVehicle = selectedStop
    ? undefined
    : vehicles?.find((vehicle) => getVehiclePinId(vehicle) === vehiclePinId);
  const selectedPinId = selectedStop?.id ?? (selectedVehicle && vehiclePinId);
  const selectedPin = useMemo(() => allPins.find(({ id }) => id === selectedPinId), [allPins, selectedPinId]);

  // A linked stop is shown even if its layer is off.
  const hiddenSelectedPin = selectedPin && hiddenKinds.includes(selectedPin.kind) ? selectedPin : undefined;
  const pins = useMemo(
    () => allPins.filter((pin) => !hiddenKinds.includes(pin.kind) || pin === hiddenSelectedPin),
    [allPins, hiddenKinds, hiddenSelectedPin],
  );

  const isStopUnknown = stopId !== undefined && catalogue !== undefined && !selectedStop;
  useEffect(() => {
    if (isStopUnknown) showToast("We couldn't find that stop. It may have closed.");
  }, [isStopUnknown, stopId]);

  function selectPin(pinId: string | undefined) {
    const isStop = pinId !== undefined && catalogue?.stopsById.has(pinId);
    navigation.setParams({ stopId: isStop ? pinId : undefined });
    setVehiclePinId(isStop ? undefined : pinId);
  }

  return {
    pins,
    hiddenKinds,
    toggleLayer,
    selectedPin,
    selectedStop,
    selectedVehicle,
    bookingUrl: carClub?.bookingUrl,
    selectPin,
    clearSelection: () => selectPin(undefined),
  };
}
