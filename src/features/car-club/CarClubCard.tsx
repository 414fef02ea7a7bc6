import { useMemo } from 'react';
import { View } from 'react-native';

import { formatDistance, formatSpokenDistance } from '@/shared/geo/format-distance';
import { useUserLocation } from '@/shared/location/useUserLocation';
import { MapView } from '@/shared/map/MapView';
import { useRegion } from '@/shared/platform/PlatformProvider';
import { formatCount } from '@/shared/text/format-count';
import { joinSpokenParts } from '@/shared/text/join-parts';
import { Card, Icon, IconTile, Text, type QueryState } from '@/shared/ui';

import type { CarClub } from './api';
import { useCarClub } from './useCarClub';
import { CARS_UNAVAILABLE_MESSAGE, createVehiclePin, sortByDistance } from './vehicle-presentation';

/** The traveller and the nearest car, or else the two cars nearest the region's centre. */
const FRAMED_POINT_COUNT = 2;

/** The car club's entry on the Services hub. */
export function CarClubCard({ onPress }: { onPress(): void }) {
  const { center } = useRegion();
  const { position } = useUserLocation();
  const query = useCarClub();
  const vehicles = query.data?.vehicles;
  const pins = useMemo(() => vehicles?.map(createVehiclePin), [vehicles]);
  const availableVehicles = sortByDistance(vehicles ?? [], position ?? center).filter(
    ({ vehicle }) => vehicle.available,
  );
  const points = [...(position ? [position] : []), ...availableVehicles.map(({ vehicle }) => vehicle)];
  const nearestDistanceM = position && availableVehicles[0]?.distanceM;
  const formatSummary = (formatLength: typeof formatDistance) =>
    nearestDistanceM === undefined
      ? formatStatus(query, availableVehicles.length)
      : `Nearest car is ${formatLength(nearestDistanceM)} away`;

  return (
    <Card
      padding="none"
      accessibilityLabel={joinSpokenParts('Car club', formatSummary(formatSpokenDistance))}
      onPress={onPress}
    >
      <View aria-hidden className="h-36">
        <MapView
          accessibilityLabel="Map of car club cars"
          isInteractive={false}
          pins={pins}
          userPosition={position}
          camera={{ fit: points.slice(0, FRAMED_POINT_COUNT) }}
          padding={{ bottom: 12 }}
        />
      </View>
      <View className="flex-row items-center gap-3 px-4 py-3">
        <IconTile name="car-outline" />
        <View className="flex-1">
          <Text variant="strong">Car club</Text>
          <Text variant="supporting">{formatSummary(formatDistance)}</Text>
        </View>
        <Icon name="chevron-forward" size={16} color="foreground-secondary" />
      </View>
    </Card>
  );
}

function formatStatus({ data, error, isPaused }: QueryState<CarClub>, availableCount: number): string {
  if (isPaused) return "You're offline";
  if (error) return CARS_UNAVAILABLE_MESSAGE;
  if (!data) return 'Hire a car by the hour';
  if (data.vehicles.length === 0) return 'No cars here yet';
  return availableCount === 0 ? 'Every car is in use just now' : `${formatCount(availableCount, 'car')} available now`;
}
