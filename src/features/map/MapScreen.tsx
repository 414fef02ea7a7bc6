import { useRef, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { VehicleSheet } from '@/features/car-club';
import { toTripParams } from '@/features/departures';
import { toJourneyPoint } from '@/features/places';
import { openTab, useAppNavigation, type ScreenProps } from '@/navigation/routes';
import type { Coordinate } from '@/shared/geo/coordinate';
import { useUserLocation } from '@/shared/location/useUserLocation';
import { LocateButton } from '@/shared/map/LocateButton';
import { MapButton } from '@/shared/map/MapButton';
import { MapView, type MapViewHandle } from '@/shared/map/MapView';
import { useRegion } from '@/shared/platform/PlatformProvider';
import { Button, overlayStyles } from '@/shared/ui';

import { DestinationBar } from './DestinationBar';
import { LayerChips } from './LayerChips';
import { MapStatusBanner } from './MapStatusBanner';
import { formatEyebrow } from './pin-presentation';
import { PinListSheet } from './PinListSheet';
import { StopSheet } from './StopSheet';
import { useLivePosition } from './useLivePosition';
import { useMapContent } from './useMapContent';
import { LOCATED_ZOOM, useMapTabCamera } from './useMapTabCamera';

/** The search field and the layer chips. */
const HEADER_HEIGHT = 116;

export function MapScreen({ route }: ScreenProps<'Map'>) {
  const navigation = useAppNavigation();
  const region = useRegion();
  const insets = useSafeAreaInsets();
  const window = useWindowDimensions();
  const content = useMapContent(route.params?.stopId);
  const { selectedStop, selectedVehicle, selectedPin } = content;
  const { position: firstPosition } = useUserLocation();
  const position = useLivePosition(firstPosition);
  const { camera, releaseCamera } = useMapTabCamera(firstPosition, selectedPin);

  const mapRef = useRef<MapViewHandle>(null);
  const centerRef = useRef(region.center);
  const [listCenter, setListCenter] = useState<Coordinate>();
  const [sheetHeight, setSheetHeight] = useState(0.7 * window.height);
  const [screenHeight, setScreenHeight] = useState(window.height);
  // A sheet also covers the tab bar, which is below this screen.
  const coveredHeight = sheetHeight - (window.height - screenHeight);

  function centerOnPosition(center: Coordinate) {
    releaseCamera();
    mapRef.current?.moveCamera({ center, minZoom: LOCATED_ZOOM });
  }

  function selectListedPin(pinId: string) {
    setListCenter(undefined);
    content.selectPin(pinId);
  }

  const sheetProps = { onClose: content.clearSelection, onHeightChange: setSheetHeight };
  return (
    <View
      className="flex-1"
      onLayout={({ nativeEvent: { layout } }) => layout.height > 0 && setScreenHeight(layout.height)}
    >
      <MapView
        ref={mapRef}
        accessibilityLabel={`Map of ${region.name}`}
        pins={content.pins}
        selectedPinId={selectedPin?.id}
        userPosition={position}
        camera={camera}
        padding={selectedPin ? { top: insets.top, bottom: coveredHeight } : { top: insets.top + HEADER_HEIGHT }}
        controls={
          !selectedPin && (
            <>
              <MapButton icon="list" label="List what is on the map" onPress={() => setListCenter(centerRef.current)} />
              <LocateButton onLocate={centerOnPosition} />
            </>
          )
        }
        primaryControl={
          !selectedPin && (
            <Button
              label="Nearby buses"
              icon="time-outline"
              isFloating
              className="max-w-full"
              onPress={() => navigation.navigate('Nearby')}
            />
          )
        }
        onPinPress={content.selectPin}
        onPress={content.clearSelection}
        onUserPan={releaseCamera}
        onCenterChange={(center) => (centerRef.current = center)}
      />
      {!selectedPin && (
        <View className="absolute inset-x-0 gap-1" style={[overlayStyles.passThrough, { top: insets.top + 12 }]}>
          <DestinationBar
            onPlanTo={(place) => openTab(navigation, 'Plan', { to: toJourneyPoint(place), shouldSubmit: true })}
          />
          <LayerChips hiddenKinds={content.hiddenKinds} onToggle={content.toggleLayer} />
          <MapStatusBanner isCarLayerShown={!content.hiddenKinds.includes('car')} />
        </View>
      )}

      {selectedStop && (
        <StopSheet
          stop={selectedStop}
          onDeparturePress={(departure) => navigation.navigate('Trip', toTripParams(departure))}
          onPlan={(endpoints) => openTab(navigation, 'Plan', endpoints)}
          onTimetablePress={() => navigation.navigate('StopTimetable', { stopId: selectedStop.id })}
          onReportPress={() => navigation.navigate('ReportDamage', { stopId: selectedStop.id })}
          eyebrow={formatEyebrow(selectedStop.type, selectedStop, position)}
          {...sheetProps}
        />
      )}
      {selectedVehicle && (
        <VehicleSheet
          vehicle={selectedVehicle}
          bookingUrl={content.bookingUrl}
          eyebrow={formatEyebrow('car', selectedVehicle, position)}
          onPlanTo={() =>
            openTab(navigation, 'Plan', {
              to: { label: selectedVehicle.bayName, lat: selectedVehicle.lat, lon: selectedVehicle.lon },
            })
          }
          {...sheetProps}
        />
      )}
      {listCenter && (
        <PinListSheet
          pins={content.pins}
          center={listCenter}
          onSelect={selectListedPin}
          onClose={() => setListCenter(undefined)}
        />
      )}
    </View>
  );
}
