import { useEffect } from 'react';
import { View } from 'react-native';

import { useStopPicker } from '@/features/map';
import {
  findNearestStops,
  formatStopLabel,
  STOP_TYPE_ICONS,
  STOP_TYPE_NAMES,
  type Stop,
  type StopCatalogue,
} from '@/features/stops';
import { formatDistance, formatSpokenDistance } from '@/shared/geo/format-distance';
import { LOCATION_FAILURE_MESSAGES } from '@/shared/location/locate-user';
import { useUserLocation } from '@/shared/location/useUserLocation';
import { joinParts, joinSpokenParts } from '@/shared/text/join-parts';
import { Button, Card, Divider, FieldError, ListRow, showToast } from '@/shared/ui';

interface StopFieldProps {
  catalogue: StopCatalogue;
  stop: Stop | undefined;
  error?: string;
  onChange(stopId: string): void;
  /** Called with the nearest stop while none is chosen. */
  onSuggest(stopId: string): void;
}

export function StopField({ catalogue, stop, error, onChange, onSuggest }: StopFieldProps) {
  const { requestStop } = useStopPicker();
  const { position, isRefreshing, requestLocation } = useUserLocation();
  const busStops = catalogue.stops.filter(({ type }) => type === 'bus');
  const [nearest] = position ? findNearestStops(busStops, position, { limit: 1 }) : [];
  // A suggestion is made once, so it waits for a current fix.
  const suggestedStopId = stop || isRefreshing ? undefined : nearest?.stop.id;

  useEffect(() => {
    if (suggestedStopId) onSuggest(suggestedStopId);
  }, [suggestedStopId, onSuggest]);

  async function pickStop() {
    const pickedStop = await requestStop(stop?.id);
    if (pickedStop) onChange(pickedStop.id);
  }

  async function locateTraveller() {
    const { status } = await requestLocation();
    if (status !== 'inside') showToast(LOCATION_FAILURE_MESSAGES[status], { icon: 'location-outline' });
  }

  if (stop) {
    const label = formatStopLabel(stop);
    const isNearest = nearest?.stop.id === stop.id;
    const kind = isNearest ? 'Nearest stop' : STOP_TYPE_NAMES[stop.type];
    return (
      <Card padding="rows">
        <ListRow
          icon={STOP_TYPE_ICONS[stop.type]}
          title={label}
          subtitle={joinParts(kind, isNearest ? formatDistance(nearest.distanceM) : stop.locality)}
          accessibilityLabel={joinSpokenParts(label, kind, isNearest && formatSpokenDistance(nearest.distanceM))}
          actions={<Button variant="link" label="Change" accessibilityLabel="Change stop" onPress={pickStop} />}
        />
      </Card>
    );
  }
  return (
    <View className="gap-1.5">
      <Card padding="rows">
        <ListRow icon="map-outline" title="Which stop?" subtitle="Pick it on the map" onPress={pickStop} />
        <Divider />
        <Button
          variant="link"
          icon="locate-outline"
          label="Use the nearest stop"
          isLoading={isRefreshing}
          onPress={locateTraveller}
        />
      </Card>
      {error ? <FieldError message={error} /> : null}
    </View>
  );
}
