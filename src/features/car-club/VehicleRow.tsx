import { Pressable, View } from 'react-native';

import { formatDistance, formatSpokenDistance } from '@/shared/geo/format-distance';
import { joinSpokenParts } from '@/shared/text/join-parts';
import { Button, Icon, Text } from '@/shared/ui';

import { formatAvailability, type NearbyVehicle } from './vehicle-presentation';

interface VehicleRowProps extends NearbyVehicle {
  isSelected: boolean;
  onPress(): void;
  onBook: (() => void) | undefined;
}

export function VehicleRow({ vehicle, distanceM, isSelected, onPress, onBook }: VehicleRowProps) {
  const { model, bayName, available } = vehicle;
  const availability = formatAvailability(vehicle);
  const idleIconColor = available ? 'car-club' : 'foreground-secondary';
  return (
    <View className="flex-row flex-wrap items-center justify-end gap-x-3 py-3">
      <Pressable
        role="button"
        aria-label={joinSpokenParts(model, bayName, availability, `${formatSpokenDistance(distanceM)} away`)}
        accessibilityHint="Shows the car on the map"
        onPress={onPress}
        className="grow basis-44 flex-row items-center gap-3 active:opacity-60"
      >
        <View
          className={`h-11 w-11 items-center justify-center rounded-tile ${isSelected ? 'bg-car-club' : 'bg-surface-variant'}`}
        >
          <Icon name={isSelected ? 'car' : 'car-outline'} size={22} color={isSelected ? 'surface' : idleIconColor} />
        </View>
        <View className="flex-1">
          <Text variant="strong">{model}</Text>
          <Text variant="supporting">{bayName}</Text>
          <Text variant="supporting">
            <Text variant="supportingStrong" color={available ? 'success' : 'foreground-secondary'}>
              {availability}
            </Text>
            {` · ${formatDistance(distanceM)}`}
          </Text>
        </View>
      </Pressable>
      {available && onBook && (
        <Button
          label="Book"
          accessibilityLabel={`Book ${model} at ${bayName}`}
          variant={isSelected ? 'primary' : 'secondary'}
          onPress={onBook}
        />
      )}
    </View>
  );
}
