import { View } from 'react-native';

import { Button, Sheet, StatusPill, Text, type SheetProps } from '@/shared/ui';

import type { Vehicle } from './api';
import { useBookingPortal } from './useBookingPortal';
import { formatAvailability } from './vehicle-presentation';

interface VehicleSheetProps extends Pick<SheetProps, 'eyebrow' | 'onClose' | 'onHeightChange'> {
  vehicle: Vehicle;
  bookingUrl: string | undefined;
  onPlanTo(): void;
}

export function VehicleSheet({ vehicle, bookingUrl, onPlanTo, ...sheetProps }: VehicleSheetProps) {
  const openPortal = useBookingPortal(bookingUrl);
  return (
    <Sheet isOpen hasBackdrop={false} title={vehicle.model} subtitle={vehicle.bayName} {...sheetProps}>
      <View className="flex-row flex-wrap items-center gap-x-3 gap-y-1 pb-1">
        <StatusPill label={formatAvailability(vehicle)} tone={vehicle.available ? 'success' : 'neutral'} />
        <Text variant="supporting">Hired by the hour</Text>
      </View>
      <View className="flex-row flex-wrap gap-2">
        {openPortal && (
          <Button
            label={vehicle.available ? 'Book' : 'Book for later'}
            onPress={openPortal}
            className="grow basis-36"
          />
        )}
        <Button label="Plan to here" variant="secondary" onPress={onPlanTo} className="grow basis-36" />
      </View>
    </Sheet>
  );
}
