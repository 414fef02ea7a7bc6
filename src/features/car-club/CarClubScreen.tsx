import { useMemo, useState } from 'react';
import { View } from 'react-native';

import { usePlacePicker } from '@/features/places';
import type { Coordinate } from '@/shared/geo/coordinate';
import { useUserLocation } from '@/shared/location/useUserLocation';
import { DISTRICT_ZOOM } from '@/shared/map/camera';
import { LocateButton } from '@/shared/map/LocateButton';
import type { MapCamera } from '@/shared/map/map-types';
import { MapView } from '@/shared/map/MapView';
import { useRegion } from '@/shared/platform/PlatformProvider';
import { Button, MapPanelLayout, QueryView, Text } from '@/shared/ui';

import { useCarClub } from './useCarClub';
import { CARS_UNAVAILABLE_MESSAGE, createVehiclePin, getVehiclePinId, sortByDistance } from './vehicle-presentation';
import { VehicleList } from './VehicleList';

const FRAMED_VEHICLE_COUNT = 3;

export function CarClubScreen() {
  const region = useRegion();
  const query = useCarClub();
  const { position } = useUserLocation();
  const { requestPlace } = usePlacePicker();
  const [pickedPlace, setPickedPlace] = useState<Coordinate & { label: string }>();
  const [selection, setSelection] = useState<{ pinId: string; isFromMap: boolean }>();

  const origin = pickedPlace ?? position ?? region.center;
  const originName = pickedPlace?.label ?? (position ? 'you' : `the centre of ${region.name}`);
  const vehicles = query.data?.vehicles;
  const pins = useMemo(() => vehicles?.map(createVehiclePin), [vehicles]);
  const nearbyVehicles = sortByDistance(vehicles ?? [], origin);
  const selectedItem = nearbyVehicles.find(({ vehicle }) => getVehiclePinId(vehicle) === selection?.pinId);
  // A car chosen on the map moves to the top, since its row may be far down the list.
  const listedVehicles =
    selectedItem && selection?.isFromMap
      ? [selectedItem, ...nearbyVehicles.filter((item) => item !== selectedItem)]
      : nearbyVehicles;
  const framedVehicles = nearbyVehicles.slice(0, FRAMED_VEHICLE_COUNT).map(({ vehicle }) => vehicle);
  let camera: MapCamera = { center: origin, zoom: DISTRICT_ZOOM };
  if (selectedItem) camera = { center: selectedItem.vehicle, minZoom: DISTRICT_ZOOM };
  else if (framedVehicles.length > 0) camera = { fit: [origin, ...framedVehicles] };

  function changeOrigin(place: typeof pickedPlace) {
    setPickedPlace(place);
    setSelection(undefined);
  }

  async function pickPlace() {
    const place = await requestPlace({ title: 'Find cars near', hasCurrentLocation: true });
    if (place) changeOrigin(place.isCurrentLocation ? undefined : place);
  }

  return (
    <MapPanelLayout
      renderMap={(padding) => (
        <MapView
          accessibilityLabel="Map of car club cars"
          padding={padding}
          camera={camera}
          pins={pins}
          selectedPinId={selection?.pinId}
          markers={pickedPlace && [{ kind: 'start', lat: pickedPlace.lat, lon: pickedPlace.lon }]}
          userPosition={position}
          controls={<LocateButton onLocate={() => changeOrigin(undefined)} />}
          onPinPress={(pinId) => setSelection({ pinId, isFromMap: true })}
          onPress={() => setSelection(undefined)}
        />
      )}
    >
      <View className="flex-row items-center gap-3">
        <View className="flex-1">
          <Text variant="title" role="heading">
            Car club
          </Text>
          <Text variant="supporting">Nearest to {originName}</Text>
        </View>
        <Button
          variant="link"
          label="Change"
          accessibilityLabel="Change where to look"
          onPress={() => void pickPlace()}
        />
      </View>
      <QueryView
        query={query}
        isPlain
        failed={{ title: CARS_UNAVAILABLE_MESSAGE }}
        offline={{ message: 'Cars will appear as soon as you have a signal.' }}
      >
        {({ bookingUrl }) => (
          <VehicleList
            nearbyVehicles={listedVehicles}
            selectedVehicleId={selectedItem?.vehicle.id}
            bookingUrl={bookingUrl}
            onSelect={(vehicle) => setSelection({ pinId: getVehiclePinId(vehicle), isFromMap: false })}
            onRefresh={query.refetch}
          />
        )}
      </QueryView>
    </MapPanelLayout>
  );
}
