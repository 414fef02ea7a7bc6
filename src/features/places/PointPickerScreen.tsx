import { useQuery } from '@tanstack/react-query';
import { useRef, useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { usePickerResponse } from '@/navigation/result-channel';
import type { ScreenProps } from '@/navigation/routes';
import type { Coordinate } from '@/shared/geo/coordinate';
import { containsCoordinate } from '@/shared/geo/coverage';
import { useUserLocation } from '@/shared/location/useUserLocation';
import { LocateButton } from '@/shared/map/LocateButton';
import { MapCenterPin } from '@/shared/map/MapCenterPin';
import { MapView, type MapViewHandle } from '@/shared/map/MapView';
import { useRegion } from '@/shared/platform/PlatformProvider';
import { RADII, SHADOWS } from '@/shared/theme/metrics';
import { Button, FloatingHeader, Text, useAnnouncement } from '@/shared/ui';

import { fetchNearestPlace } from './api';
import { placeChannel } from './usePlacePicker';

const INITIAL_ZOOM = 15;
const UNNAMED_POINT_LABEL = 'Point on the map';

export function PointPickerScreen({ route }: ScreenProps<'PointPicker'>) {
  const { requestId, title, initialCenter } = route.params;
  const region = useRegion();
  const insets = useSafeAreaInsets();
  const sendResponse = usePickerResponse(placeChannel, requestId);
  const { position } = useUserLocation();
  const mapRef = useRef<MapViewHandle>(null);
  const [initialCamera] = useState({ center: initialCenter ?? position ?? region.center, zoom: INITIAL_ZOOM });
  const [{ lat, lon }, setCenter] = useState<Coordinate>(initialCamera.center);
  // MapView applies its camera again when it is resized, which would undo the traveller's choice.
  const [hasMoved, setHasMoved] = useState(false);

  function movePin(center: Coordinate) {
    setHasMoved(true);
    mapRef.current?.moveCamera({ center });
  }

  const isInside = containsCoordinate(region.coverage, { lat, lon });
  const { data: nearestPlace, isLoading } = useQuery({
    queryKey: ['nearest-place', lat, lon],
    queryFn: ({ signal }) => fetchNearestPlace({ lat, lon }, signal),
    enabled: isInside,
  });
  // The point stays usable without a name, so that picking works offline.
  const label = nearestPlace?.label ?? UNNAMED_POINT_LABEL;
  const heading = isInside ? label : 'Outside the covered area';
  useAnnouncement(isLoading ? undefined : heading);

  return (
    <View className="flex-1 bg-surface">
      <MapView
        ref={mapRef}
        accessibilityLabel="Map with a pin at its centre"
        camera={hasMoved ? undefined : initialCamera}
        padding={{ bottom: RADII.sheet }}
        userPosition={position}
        controls={<LocateButton onLocate={movePin} />}
        onCenterChange={setCenter}
        onPress={movePin}
        onUserPan={() => setHasMoved(true)}
      >
        <MapCenterPin />
      </MapView>
      <FloatingHeader />
      <View
        className="rounded-t-sheet bg-surface px-5 pt-5"
        style={{ marginTop: -RADII.sheet, paddingBottom: insets.bottom + 12, boxShadow: SHADOWS.sheet }}
      >
        <Text variant="label">{title}</Text>
        {/* A single line keeps the panel's height, and so the map's centre, from changing with the name. */}
        <Text
          variant="title"
          role="heading"
          numberOfLines={1}
          color={isLoading ? 'foreground-secondary' : 'foreground'}
        >
          {isLoading ? 'Finding this place' : heading}
        </Text>
        <Text variant="supporting">
          {isInside ? 'Drag or tap the map to move the pin' : 'Move the pin back inside the area'}
        </Text>
        <Button
          label="Use this point"
          className="mt-4"
          isDisabled={!isInside}
          onPress={() => sendResponse({ label, description: nearestPlace ? UNNAMED_POINT_LABEL : undefined, lat, lon })}
        />
      </View>
    </View>
  );
}
