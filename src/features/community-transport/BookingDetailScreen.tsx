import { View } from 'react-native';

import { SignInGate, useAccountResource } from '@/features/account';
import { useAppNavigation, type ScreenProps } from '@/navigation/routes';
import { getErrorMessage } from '@/shared/api/api-error';
import { usePlatform } from '@/shared/platform/PlatformProvider';
import { formatCount } from '@/shared/text/format-count';
import { formatLongDate, formatTimeAndDay } from '@/shared/time/format-time';
import { useNow } from '@/shared/time/useNow';
import {
  Banner,
  Button,
  Card,
  DarkCard,
  DividedList,
  ListRow,
  QueryView,
  RefreshButton,
  Screen,
  ScreenHeader,
  showToast,
  StateCard,
  StatusPill,
  Text,
} from '@/shared/ui';

import { cancelBooking, type Booking } from './api';
import { BOOKING_MESSAGES, BOOKING_STATUS_STYLES } from './booking-presentation';
import { canCancelBooking, isOpenBooking, isUpcomingBooking } from './booking-schedule';
import { useBookingMutation } from './useBookingMutation';

const TITLE = 'Your booking';

const STATUS_EXPLANATIONS: Record<Booking['status'], string> = {
  requested: "We'll e-mail you once the council has answered.",
  confirmed: 'Your seat is booked.',
  declined: "Sorry, the council can't run this trip.",
  cancelled: 'You cancelled this trip.',
  completed: 'Thank you for travelling with us.',
};

export function BookingDetailScreen({ route }: ScreenProps<'BookingDetail'>) {
  const query = useAccountResource('bookings');
  const booking = query.data?.bookings.find(({ id }) => id === route.params.bookingId);
  return (
    <SignInGate
      screenTitle={TITLE}
      icon="calendar-outline"
      title="Sign in to see this booking"
      message="Use the e-mail address you booked with."
    >
      <Screen
        header={
          <ScreenHeader
            title={TITLE}
            subtitle="Community transport"
            trailing={<RefreshButton onRefresh={query.refetch} />}
          />
        }
        onRefresh={query.refetch}
      >
        <QueryView query={query}>
          {() =>
            booking ? (
              <>
                <BookingSummary booking={booking} />
                <BookingActions booking={booking} onRefused={query.refetch} />
              </>
            ) : (
              <StateCard
                icon="calendar-outline"
                title="Booking not found"
                message="It isn't one of this account's bookings."
              />
            )
          }
        </QueryView>
      </Screen>
    </SignInGate>
  );
}

function BookingSummary({ booking }: { booking: Booking }) {
  return (
    <>
      <DarkCard className="gap-1">
        <View className="flex-row flex-wrap items-center justify-between gap-2">
          <Text variant="label" color="accent">
            {formatCount(booking.passengers, 'passenger')}
          </Text>
          <StatusPill {...BOOKING_STATUS_STYLES[booking.status]} />
        </View>
        <Text variant="title">{formatLongDate(booking.date)}</Text>
        <Text color="foreground-secondary">{STATUS_EXPLANATIONS[booking.status]}</Text>
      </DarkCard>
      {booking.note ? (
        <Banner tone="info" icon="chatbubble-outline" message={`From the council: ${booking.note}`} />
      ) : null}
      <Card padding="rows">
        <DividedList>
          <ListRow
            icon="radio-button-off"
            title={`Pick-up at ${booking.outboundTime}`}
            subtitle={booking.pickup.label}
          />
          <ListRow icon="location-outline" iconColor="accent" title="Drop-off" subtitle={booking.dropoff.label} />
          <ListRow
            icon="return-down-back"
            title={booking.returnTime ? `Return at ${booking.returnTime}` : 'One way'}
            subtitle={booking.returnTime ? 'From your drop-off, back to your pick-up' : 'No return trip'}
          />
        </DividedList>
      </Card>
    </>
  );
}

function BookingActions({ booking, onRefused }: { booking: Booking; onRefused(): unknown }) {
  const navigation = useAppNavigation();
  const { requestConfirmation } = usePlatform();
  const nowMs = useNow();
  const cancellation = useBookingMutation(cancelBooking);
  const deadline = formatTimeAndDay(booking.cancelBy, nowMs);
  const isCancellable = canCancelBooking(booking, nowMs);

  async function confirmCancellation() {
    const isConfirmed = await requestConfirmation({
      title: 'Cancel this booking?',
      message: `We won't pick you up on ${formatLongDate(booking.date)}.`,
      confirmLabel: 'Cancel booking',
      cancelLabel: 'Keep booking',
      isDestructive: true,
    });
    if (isConfirmed)
      cancellation.mutate(booking.id, { onSuccess: () => showToast('Booking cancelled'), onError: () => onRefused() });
  }

  return (
    <>
      {!isCancellable && isOpenBooking(booking) && isUpcomingBooking(booking, nowMs) && (
        <Banner
          tone="neutral"
          message={`Cancellations closed at ${deadline}. If you can't travel, tell the council.`}
          action={{ label: 'Contacts', onPress: () => navigation.navigate('Contacts') }}
        />
      )}
      {cancellation.error && <Banner tone="error" message={getErrorMessage(cancellation.error, BOOKING_MESSAGES)} />}
      <Button
        icon="repeat"
        label="Book again"
        onPress={() => navigation.navigate('NewBooking', { templateBookingId: booking.id })}
      />
      {isCancellable && (
        <>
          <Button
            variant="destructive"
            label="Cancel booking"
            isLoading={cancellation.isPending}
            onPress={confirmCancellation}
          />
          <Text variant="supporting" className="text-center">
            You can cancel until {deadline}
          </Text>
        </>
      )}
    </>
  );
}
