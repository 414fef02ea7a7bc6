import { zodResolver } from '@hookform/resolvers/zod';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import uuid from 'react-native-uuid';

import { SignInGate, useAccountResource, useRequireSession } from '@/features/account';
import { openInTab, useAppNavigation, type ScreenProps } from '@/navigation/routes';
import { getErrorMessage } from '@/shared/api/api-error';
import { formatTimeAndDay } from '@/shared/time/format-time';
import { getLondonDate } from '@/shared/time/london-time';
import { useNow } from '@/shared/time/useNow';
import {
  Banner,
  Button,
  Card,
  FormErrorSummary,
  ListRow,
  playSuccessHaptic,
  Screen,
  ScreenHeader,
  showToast,
  Text,
  useDiscardConfirmation,
} from '@/shared/ui';

import { createBooking } from './api';
import { bookingFormSchema, createBookingDefaults } from './booking-form';
import { BOOKING_MESSAGES } from './booking-presentation';
import { computeCancellationDeadlineMs } from './booking-schedule';
import { BookingFields } from './BookingFields';
import { ProfileView } from './ProfileView';
import { useBookingMutation } from './useBookingMutation';

const TITLE = 'New booking';

export function NewBookingScreen({ route }: ScreenProps<'NewBooking'>) {
  return (
    <SignInGate
      isForm
      screenTitle={TITLE}
      icon="calendar-outline"
      title="Sign in to book"
      message="We'll e-mail you when your trip is confirmed."
    >
      <ProfileView screenTitle={TITLE}>
        {(profile) =>
          profile.ctRegistered ? (
            <BookingForm templateBookingId={route.params?.templateBookingId} mobilityNeeds={profile.mobilityNeeds} />
          ) : (
            <RegistrationRedirect />
          )
        }
      </ProfileView>
    </SignInGate>
  );
}

function RegistrationRedirect() {
  const navigation = useAppNavigation();
  // Waits for Sign in to close, if it is above this screen.
  const isFocused = useIsFocused();
  useEffect(() => {
    if (isFocused) navigation.replace('Register', { next: 'NewBooking' });
  }, [isFocused, navigation]);
  return null;
}

function CancellationNotice({ date, nowMs }: { date: string; nowMs: number }) {
  if (date <= getLondonDate(nowMs)) return null;
  const deadlineMs = computeCancellationDeadlineMs(date);
  const deadline = formatTimeAndDay(deadlineMs, nowMs);
  return nowMs < deadlineMs ? (
    <Text variant="supporting" className="text-center">
      You can cancel until {deadline}
    </Text>
  ) : (
    <Banner isAnnounced message={`You won't be able to cancel this trip. Cancellations closed at ${deadline}.`} />
  );
}

interface BookingFormProps {
  templateBookingId: string | undefined;
  mobilityNeeds: string | undefined;
}

function BookingForm({ templateBookingId, mobilityNeeds }: BookingFormProps) {
  const navigation = useAppNavigation();
  const requireSession = useRequireSession();
  const nowMs = useNow();
  const template = useAccountResource('bookings').data?.bookings.find(({ id }) => id === templateBookingId);
  // One id for every attempt from this form, so that a retry or a double tap makes one booking.
  const [bookingId] = useState(() => uuid.v4());
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(bookingFormSchema),
    defaultValues: createBookingDefaults(template),
    mode: 'onChange',
  });
  const date = useWatch({ control, name: 'date' });
  const { mutate, error, isPending } = useBookingMutation(createBooking);
  useDiscardConfirmation(formState.isDirty);

  function showBookings() {
    playSuccessHaptic();
    showToast("Trip requested. We'll e-mail you to confirm.", { icon: 'checkmark-circle-outline' });
    openInTab(navigation, 'Services', 'CommunityTransport');
  }

  const submitForm = handleSubmit(async (values) => {
    if (!(await requireSession())) return;
    mutate({ ...values, id: bookingId, returnTime: values.returnTime || undefined }, { onSuccess: showBookings });
  });

  return (
    <Screen
      header={<ScreenHeader title={TITLE} subtitle="Community transport" />}
      footer={
        <>
          {error ? (
            <Banner tone="error" message={getErrorMessage(error, BOOKING_MESSAGES)} />
          ) : (
            <CancellationNotice date={date} nowMs={nowMs} />
          )}
          <FormErrorSummary formState={formState} />
          <Button label="Request trip" isLoading={isPending} onPress={submitForm} />
        </>
      }
    >
      <BookingFields control={control} nowMs={nowMs} />
      <Card padding="rows" className="mt-1">
        <ListRow
          icon="accessibility-outline"
          title="Mobility needs"
          subtitle={mobilityNeeds || 'Tell us if you need any help'}
          onPress={() => navigation.navigate('Register')}
        />
      </Card>
    </Screen>
  );
}
