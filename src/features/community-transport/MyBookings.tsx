import { View } from 'react-native';

import { useAccountResource } from '@/features/account';
import { useAppNavigation } from '@/navigation/routes';
import { useNow } from '@/shared/time/useNow';
import {
  Button,
  Card,
  ListRow,
  QueryView,
  RefreshButton,
  Screen,
  ScreenHeader,
  Section,
  StaleBanner,
  StateCard,
  useUpdatedStamp,
} from '@/shared/ui';

import type { Booking } from './api';
import { groupBookings } from './booking-schedule';
import { BookingCard } from './BookingCard';

/** Bookings accumulate daily for a commuter, and only recent ones are worth repeating. */
const MAX_PAST_BOOKING_COUNT = 30;

export function MyBookings() {
  const navigation = useAppNavigation();
  const query = useAccountResource('bookings');
  const nowMs = useNow();
  const updatedStamp = useUpdatedStamp(query.updatedAtMs);
  const { upcoming, past } = groupBookings(query.data?.bookings ?? [], nowMs);

  function renderSection(title: string, bookings: Booking[]) {
    if (bookings.length === 0) return null;
    return (
      <Section title={title}>
        <View className="gap-3">
          {bookings.map((booking) => (
            <BookingCard
              key={booking.id}
              booking={booking}
              nowMs={nowMs}
              onPress={() => navigation.navigate('BookingDetail', { bookingId: booking.id })}
            />
          ))}
        </View>
      </Section>
    );
  }

  return (
    <Screen
      header={
        <ScreenHeader
          title="My bookings"
          subtitle={updatedStamp}
          trailing={<RefreshButton onRefresh={query.refetch} />}
        />
      }
      footer={<Button icon="add" label="New booking" onPress={() => navigation.navigate('NewBooking')} />}
      onRefresh={query.refetch}
    >
      <QueryView query={query} failed={{ title: "Your bookings didn't load" }}>
        {() => (
          <>
            <StaleBanner query={query} contentName="bookings" />
            {upcoming.length === 0 && (
              <StateCard
                icon="calendar-outline"
                title="No trips coming up"
                message="Book by the day before, and we'll e-mail you to confirm."
              />
            )}
            {renderSection('Upcoming', upcoming)}
            {renderSection('Past and cancelled', past.slice(0, MAX_PAST_BOOKING_COUNT))}
          </>
        )}
      </QueryView>
      <Card padding="rows">
        <ListRow
          icon="person-outline"
          title="Your details"
          subtitle="Phone, addresses and mobility needs"
          onPress={() => navigation.navigate('Register')}
        />
      </Card>
    </Screen>
  );
}
