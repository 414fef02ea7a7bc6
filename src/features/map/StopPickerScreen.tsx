import { useMemo, useRef, useState } from 'react';
import { View } from 'react-native';

import { formatStopDirection, useStops } from '@/features/stops';
import { usePickerResponse } from '@/navigation/result-channel';
import type { ScreenProps } from '@/navigation/routes';
import { useUserLocation } from '@/shared/location/useUserLocation';
import { STREET_ZOOM } from '@/shared/map/camera';
import { LocateButton } from '@/shared/map/LocateButton';
import { MapView, type MapViewHandle } from '@/shared/map/MapView';
import { useRegion } from '@/shared/platform/PlatformProvider';
import { Button, ListRow, QueryView, Screen, ScreenHeader, SegmentedControl } from '@/shared/ui';

import { createStopPin } from './pin-presentation';
import { StopPickerList } from './StopPickerList';
import { stopPickerChannel } from './useStopPicker';

const VIEWS = [
  { value: 'map', label: 'Map', icon: 'map-outline' },
  { value: 'list', label: 'List', icon: 'list' },
] as const;

/** Picks a bus stop on the map or from a list, for `useStopPicker`. */
export function StopPickerScreen({ route: { params } }: ScreenProps<'StopPicker'>) {
  const chooseStop = usePickerResponse(stopPickerChannel, params.requestId);
  const region = useRegion();
  const { position } = useUserLocation();
  const stopsQuery = useStops();
  const catalogue = stopsQuery.data;
  const mapRef = useRef<MapViewHandle>(null);
  const [view, setView] = useState<(typeof VIEWS)[number]['value']>('map');
  const [stopId, setStopId] = useState(params.stopId);

  const busStops = useMemo(() => catalogue?.stops.filter(({ type }) => type === 'bus'), [catalogue]);
  const pins = useMemo(() => busStops?.map(createStopPin), [busStops]);
  const selectedStop = busStops?.find(({ id }) => id === stopId);
  const origin = position ?? region.center;

  const mapFooter = (
    <>
      <ListRow
        icon="bus"
        iconColor={selectedStop ? 'accent' : 'foreground-secondary'}
        title={selectedStop?.name ?? 'No stop chosen'}
        subtitle={selectedStop ? formatStopDirection(selectedStop) : 'Tap a stop on the map'}
      />
      <Button
        label="Use this stop"
        isDisabled={!selectedStop}
        onPress={() => selectedStop && chooseStop(selectedStop)}
      />
    </>
  );

  return (
    <Screen
      isScrollable={false}
      header={<ScreenHeader title="Choose a stop" />}
      footer={busStops && view === 'map' && mapFooter}
    >
      <View className="gap-3 px-5 pb-3">
        {busStops ? (
          <SegmentedControl label="Show stops as" options={VIEWS} value={view} onChange={(value) => setView(value)} />
        ) : (
          <QueryView query={stopsQuery}>{() => null}</QueryView>
        )}
      </View>
      {busStops && view === 'list' && (
        <StopPickerList stops={busStops} origin={origin} selectedStopId={stopId} onChoose={chooseStop} />
      )}
      {busStops && view === 'map' && (
        <MapView
          ref={mapRef}
          accessibilityLabel="Map of bus stops"
          pins={pins}
          selectedPinId={selectedStop?.id}
          userPosition={position}
          camera={
            selectedStop ? { center: selectedStop, minZoom: STREET_ZOOM } : { center: origin, zoom: STREET_ZOOM - 1 }
          }
          controls={<LocateButton onLocate={(center) => mapRef.current?.moveCamera({ center })} />}
          onPinPress={setStopId}
        />
      )}
    </Screen>
  );
}
