import { Banner, DividedList, StateCard, Text } from '@/shared/ui';

import type { Vehicle } from './api';
import { useBookingPortal } from './useBookingPortal';
import type { NearbyVehicle } from './vehicle-presentation';
import { VehicleRow } from './VehicleRow';

interface VehicleListProps {
  nearbyVehicles: NearbyVehicle[];
  selectedVehicleId: string | undefined;
  bookingUrl: string | undefined;
  onSelect(vehicle: Vehicle): void;
  onRefresh(): void;
}

export function VehicleList({ nearbyVehicles, selectedVehicleId, bookingUrl, onSelect, onRefresh }: VehicleListProps) {
  const openPortal = useBookingPortal(bookingUrl);
  if (nearbyVehicles.length === 0) {
    return (
      <StateCard
        isPlain
        icon="car-outline"
        title="No cars here yet"
        message="The car club has no cars in this area at the moment."
        action={{ label: 'Check again', variant: 'secondary', onPress: onRefresh }}
      />
    );
  }
  return (
    <>
      {nearbyVehicles.every(({ vehicle }) => !vehicle.available) && (
        <Banner
          message="Every car is in use just now."
          action={openPortal && { label: 'Book for later', onPress: openPortal }}
        />
      )}
      <DividedList>
        {nearbyVehicles.map(({ vehicle, distanceM }) => (
          <VehicleRow
            key={vehicle.id}
            vehicle={vehicle}
            distanceM={distanceM}
            isSelected={vehicle.id === selectedVehicleId}
            onPress={() => onSelect(vehicle)}
            onBook={openPortal}
          />
        ))}
      </DividedList>
      <Text variant="supporting">{"Cars are hired by the hour. You book and pay on the car club's own website."}</Text>
    </>
  );
}
