import { View } from 'react-native';

import { joinSpokenParts } from '@/shared/text/join-parts';
import { formatLongDate, formatShortDate, formatTimeAndDay } from '@/shared/time/format-time';
import { Card, StatusPill, Text } from '@/shared/ui';

import type { Booking } from './api';
import { BOOKING_STATUS_STYLES, formatPlaceName, formatTripTimes } from './booking-presentation';
import { canCancelBooking } from './booking-schedule';

export function BookingCard({ booking, nowMs, onPress }: { booking: Booking; nowMs: number; onPress(): void }) {
  const [weekday, day, month] = formatShortDate(booking.date).split(' ');
  const status = BOOKING_STATUS_STYLES[booking.status];
  const title = `To ${formatPlaceName(booking.dropoff)}`;
  const deadline = canCancelBooking(booking, nowMs) && `Cancel by ${formatTimeAndDay(booking.cancelBy, nowMs)}`;

  return (
    <Card
      className="flex-row items-center gap-3"
      accessibilityLabel={joinSpokenParts(
        formatLongDate(booking.date),
        title,
        status.label,
        formatTripTimes(booking),
        deadline,
      )}
      onPress={onPress}
    >
      <View className="min-w-14 items-center rounded-tile bg-surface-variant px-2 py-1">
        <Text variant="label" color="accent">
          {weekday}
        </Text>
        <Text variant="figure">{day}</Text>
        <Text variant="label">{month}</Text>
      </View>
      <View className="flex-1 gap-0.5">
        <View className="flex-row flex-wrap items-start gap-x-2">
          <Text variant="strong" className="grow basis-24">
            {title}
          </Text>
          <StatusPill {...status} />
        </View>
        <Text variant="supporting">{formatTripTimes(booking)}</Text>
        <Text variant="supporting">{deadline || `From ${formatPlaceName(booking.pickup)}`}</Text>
      </View>
    </Card>
  );
}
