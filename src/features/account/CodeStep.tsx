import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { View } from 'react-native';

import { getErrorMessage, getProblemCode } from '@/shared/api/api-error';
import { DOMAIN_RULES } from '@/shared/api/generated/domain-rules';
import { Banner, Button, Screen, ScreenHeader, showToast, Text } from '@/shared/ui';

import { requestSignInCode, verifySignInCode } from './api';
import { CodeField } from './CodeField';
import type { Session } from './session-storage';
import { useSession } from './SessionProvider';
import { SIGN_IN_MESSAGES } from './sign-in-messages';

const { codeLength, codeLifetimeMinutes } = DOMAIN_RULES.signIn;

interface CodeStepProps {
  email: string;
  onChangeEmail(): void;
  onSignedIn(session: Session): void;
}

export function CodeStep({ email, onChangeEmail, onSignedIn }: CodeStepProps) {
  const { startSession } = useSession();
  const [code, setCode] = useState('');
  const verification = useMutation({
    mutationFn: async (enteredCode: string) => startSession(await verifySignInCode({ email, code: enteredCode })),
  });
  const codeRequest = useMutation({
    mutationFn: () => requestSignInCode(email),
    onSuccess() {
      changeCode('');
      showToast("We've sent you a new code", { icon: 'mail-outline' });
    },
  });

  function submitCode(enteredCode: string) {
    codeRequest.reset();
    // Passed to mutate so that it is not called if the traveller has already left the screen.
    verification.mutate(enteredCode, { onSuccess: onSignedIn });
  }

  function changeCode(newCode: string) {
    if (verification.isPending || newCode === code) return;
    setCode(newCode);
    verification.reset();
    if (newCode.length === codeLength) submitCode(newCode);
  }

  const isRefused = getProblemCode(verification.error) === 'invalid_code';
  const canRetry = verification.isError && !isRefused;
  const failure = canRetry ? verification.error : codeRequest.error;

  return (
    <Screen
      header={<ScreenHeader title="Enter your code" subtitle={`It lasts ${codeLifetimeMinutes} minutes`} />}
      footer={
        <>
          {failure && <Banner tone="error" message={getErrorMessage(failure, SIGN_IN_MESSAGES)} />}
          <Button
            label={canRetry ? 'Try again' : 'Sign in'}
            isDisabled={code.length < codeLength}
            isLoading={verification.isPending}
            onPress={() => submitCode(code)}
          />
        </>
      }
    >
      <View className="gap-5 pt-1">
        <Text color="foreground-secondary">
          We sent a code to <Text variant="strong">{email}</Text>. If it hasn’t arrived, look in your junk folder.
        </Text>
        <CodeField value={code} error={isRefused ? SIGN_IN_MESSAGES.invalid_code : undefined} onChange={changeCode} />
      </View>
      <View className="flex-row flex-wrap justify-between gap-x-4">
        <Button
          variant="link"
          label="Send a new code"
          isLoading={codeRequest.isPending}
          onPress={() => codeRequest.mutate()}
        />
        <Button variant="link" label="Change address" onPress={onChangeEmail} />
      </View>
    </Screen>
  );
}
