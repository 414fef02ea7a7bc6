import { useEffect, useState } from 'react';

import { useAppNavigation, type ScreenProps } from '@/navigation/routes';
import { playSuccessHaptic } from '@/shared/ui';

import { CodeStep } from './CodeStep';
import { EmailStep } from './EmailStep';
import type { Session } from './session-storage';
import { signInChannel } from './useRequireSession';

export function SignInScreen({ route }: ScreenProps<'SignIn'>) {
  const navigation = useAppNavigation();
  const requestId = route.params?.requestId ?? '';
  const [{ email, isCodeSent }, setProgress] = useState({ email: '', isCodeSent: false });

  useEffect(() => () => signInChannel.resolveRequest(requestId, undefined), [requestId]);

  function finishSignIn(session: Session) {
    playSuccessHaptic();
    signInChannel.resolveRequest(requestId, session);
    navigation.goBack();
  }

  return isCodeSent ? (
    <CodeStep email={email} onChangeEmail={() => setProgress({ email, isCodeSent: false })} onSignedIn={finishSignIn} />
  ) : (
    <EmailStep initialEmail={email} onCodeSent={(sentEmail) => setProgress({ email: sentEmail, isCodeSent: true })} />
  );
}
