import { useState } from 'react';

import { usePickerResponse } from '@/navigation/result-channel';
import type { ScreenProps } from '@/navigation/routes';
import { playSuccessHaptic } from '@/shared/ui';

import { CodeStep } from './CodeStep';
import { EmailStep } from './EmailStep';
import type { Session } from './session-storage';
import { signInChannel } from './useRequireSession';

export function SignInScreen({ route }: ScreenProps<'SignIn'>) {
  const sendResponse = usePickerResponse(signInChannel, route.params?.requestId ?? '');
  const [{ email, isCodeSent }, setProgress] = useState({ email: '', isCodeSent: false });

  function finishSignIn(session: Session) {
    playSuccessHaptic();
    sendResponse(session);
  }

  return isCodeSent ? (
    <CodeStep email={email} onChangeEmail={() => setProgress({ email, isCodeSent: false })} onSignedIn={finishSignIn} />
  ) : (
    <EmailStep initialEmail={email} onCodeSent={(sentEmail) => setProgress({ email: sentEmail, isCodeSent: true })} />
  );
}
