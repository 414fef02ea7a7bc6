import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { useForm } from 'react-hook-form';
import { Keyboard, View } from 'react-native';
import { z } from 'zod';

import { getErrorMessage } from '@/shared/api/api-error';
import { apiClient } from '@/shared/api/client';
import { DOMAIN_RULES } from '@/shared/api/generated/domain-rules';
import { usePlatform } from '@/shared/platform/PlatformProvider';
import { Banner, Button, FormTextField, Screen, ScreenHeader, Text } from '@/shared/ui';

import { requestSignInCode } from './api';
import { INVALID_EMAIL_MESSAGE, SIGN_IN_MESSAGES } from './sign-in-messages';

const formSchema = z.object({
  email: z
    .string()
    .trim()
    .toLowerCase()
    .max(DOMAIN_RULES.signIn.maxEmailLength, INVALID_EMAIL_MESSAGE)
    .pipe(z.email(INVALID_EMAIL_MESSAGE)),
});

export function EmailStep({ initialEmail, onCodeSent }: { initialEmail: string; onCodeSent(email: string): void }) {
  const { openInAppBrowser } = usePlatform();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { email: initialEmail },
  });
  const codeRequest = useMutation({ mutationFn: requestSignInCode, onSuccess: (_, email) => onCodeSent(email) });
  const submitForm = handleSubmit(({ email }) => {
    // The next step's KeyboardAvoidingView does not detect a keyboard that is already open when it mounts.
    Keyboard.dismiss();
    codeRequest.mutate(email);
  });

  return (
    <Screen
      header={<ScreenHeader title="Sign in" subtitle="No password needed" />}
      footer={
        <>
          {codeRequest.error && <Banner tone="error" message={getErrorMessage(codeRequest.error, SIGN_IN_MESSAGES)} />}
          <Button
            label={codeRequest.isError ? 'Try again' : 'E-mail me a code'}
            isLoading={codeRequest.isPending}
            onPress={submitForm}
          />
        </>
      }
    >
      <View className="gap-5 pt-1">
        <Text variant="subtitle">Book community transport, and follow the damage you report.</Text>
        <FormTextField
          control={control}
          name="email"
          label="E-mail address"
          hint="We'll send you a code. If you're new, this also creates your account."
          autoFocus
          autoCapitalize="none"
          autoComplete="email"
          autoCorrect={false}
          inputMode="email"
          returnKeyType="send"
          onSubmitEditing={() => submitForm()}
        />
      </View>
      <Button
        variant="link"
        label="How we use your details"
        className="self-start"
        onPress={() => openInAppBrowser(apiClient.getUri({ url: '/privacy' }))}
      />
    </Screen>
  );
}
