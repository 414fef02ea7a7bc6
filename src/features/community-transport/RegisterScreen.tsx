import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useForm } from 'react-hook-form';
import { View } from 'react-native';

import { SignInGate, updateAccountResource, useRequireSession } from '@/features/account';
import { useAppNavigation, type ScreenProps } from '@/navigation/routes';
import { getErrorMessage } from '@/shared/api/api-error';
import type { Schema } from '@/shared/api/types';
import {
  Banner,
  Button,
  FormTextField,
  playSuccessHaptic,
  Screen,
  ScreenHeader,
  showToast,
  useDiscardConfirmation,
} from '@/shared/ui';

import { saveRegistration } from './api';
import { ProfileView } from './ProfileView';
import { createRegistrationDefaults, registrationFormSchema } from './registration-form';

export function RegisterScreen({ route }: ScreenProps<'Register'>) {
  return (
    <SignInGate
      isForm
      screenTitle="Register"
      icon="person-outline"
      title="Sign in to register"
      message="We only need your e-mail address to start."
    >
      <ProfileView screenTitle="Register">
        {(profile) => <RegistrationForm profile={profile} nextScreen={route.params?.next} />}
      </ProfileView>
    </SignInGate>
  );
}

function RegistrationForm({ profile, nextScreen }: { profile: Schema<'UserProfile'>; nextScreen?: 'NewBooking' }) {
  const navigation = useAppNavigation();
  const queryClient = useQueryClient();
  const requireSession = useRequireSession();
  const [isEditing] = useState(profile.ctRegistered);
  const { control, handleSubmit, formState, setFocus } = useForm({
    resolver: zodResolver(registrationFormSchema),
    // The cached profile is shown first; a newer one from the server replaces the fields that are not edited.
    values: createRegistrationDefaults(profile),
    resetOptions: { keepDirtyValues: true },
    mode: 'onTouched',
  });

  const { mutate, error, isPending, isSuccess } = useMutation({
    mutationFn: saveRegistration,
    async onSuccess(savedProfile) {
      await updateAccountResource(queryClient, savedProfile.userId, 'profile', () => savedProfile);
      playSuccessHaptic();
      showToast(isEditing ? 'Your details are saved' : "You're registered", { icon: 'checkmark-circle-outline' });
    },
  });

  useDiscardConfirmation(formState.isDirty && !isSuccess);
  // Leaves after the render that lifts the discard confirmation.
  useEffect(() => {
    if (!isSuccess) return;
    if (nextScreen) navigation.replace(nextScreen);
    else navigation.goBack();
  }, [isSuccess, navigation, nextScreen]);

  const submitForm = handleSubmit(async (registration) => {
    // If the session has expired and another account signs in, the form shows that account's details instead.
    if ((await requireSession())?.userId === profile.userId) mutate(registration);
  });

  return (
    <Screen
      header={
        <ScreenHeader
          title={isEditing ? 'Your details' : 'Register'}
          subtitle={nextScreen && !isEditing ? 'Just once, then you can book your trip' : 'For community transport'}
        />
      }
      footer={
        <>
          {error && <Banner tone="error" message={getErrorMessage(error)} />}
          <Button label={isEditing ? 'Save changes' : 'Register'} isLoading={isPending} onPress={submitForm} />
        </>
      }
    >
      <View className="gap-4">
        <FormTextField
          control={control}
          name="name"
          label="Full name"
          autoComplete="name"
          autoCapitalize="words"
          returnKeyType="next"
          onSubmitEditing={() => setFocus('phone')}
        />
        <FormTextField
          control={control}
          name="phone"
          label="Phone number"
          hint="So that we can reach you about a trip"
          autoComplete="tel"
          inputMode="tel"
        />
        <FormTextField
          control={control}
          name="homeAddress"
          label="Home address"
          autoComplete="street-address"
          autoCapitalize="words"
          returnKeyType="next"
          onSubmitEditing={() => setFocus('workAddress')}
        />
        <FormTextField
          control={control}
          name="workAddress"
          label="Workplace address"
          autoCapitalize="words"
          returnKeyType="next"
          onSubmitEditing={() => setFocus('mobilityNeeds')}
        />
        <FormTextField
          control={control}
          name="mobilityNeeds"
          label="Mobility needs"
          note="Optional"
          hint="Such as a wheelchair, an assistance dog or help getting in"
          multiline
        />
      </View>
    </Screen>
  );
}
