import { View } from 'react-native';

import { useAccountResource } from '@/features/account';
import { formatCount } from '@/shared/text/format-count';
import { joinParts } from '@/shared/text/join-parts';
import { formatRelativeDate } from '@/shared/time/format-time';
import { useNow } from '@/shared/time/useNow';
import { Button, DarkCard, StatusPill, Text } from '@/shared/ui';

import { BOOKING_STATUS_STYLES, formatPlaceName, formatTripTimes } from './booking-presentation';
import { findNextBooking } from './booking-schedule';

interface NextBookingCardProps {
  onBook(): void;
  /** Opens Community transport, which shows the bookings or explains the service. */
  onOpen(): void;
}

/** The next trip, or an invitation to book one. */
export function NextBookingCard({ onBook, onOpen }: NextBookingCardProps) {
  const nowMs = useNow();
  const isRegistered = useAccountResource('profile').data?.ctRegistered;
  const booking = findNextBooking(useAccountResource('bookings').data?.bookings ?? [], nowMs);

  return (
    <DarkCard className="gap-1">
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <Text variant="label" color="accent" role="heading" aria-level={2}>
          Community transport
        </Text>
        {booking && <StatusPill {...BOOKING_STATUS_STYLES[booking.status]} />}
      </View>
      <Text variant="title">
        {booking
          ? `${formatRelativeDate(booking.date, nowMs)}, to ${formatPlaceName(booking.dropoff)}`
          : 'To work and back'}
      </Text>
      <Text variant="supporting">
        {booking
          ? joinParts(formatTripTimes(booking), formatCount(booking.passengers, 'passenger'))
          : 'A shared ride on a flexible route, booked ahead'}
      </Text>
      <View className="flex-row flex-wrap gap-2 pt-3">
        <Button label="Book a trip" className="grow" onPress={onBook} />
        <Button
          variant="secondary"
          label={isRegistered ? 'My bookings' : 'How it works'}
          className="grow"
          onPress={onOpen}
        />
      </View>
    </DarkCard>
  );
}
