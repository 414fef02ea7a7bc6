import { useState, type ReactNode } from 'react';

import { useAppNavigation } from '@/navigation/routes';
import { Screen, ScreenHeader, StateCard, type IconName } from '@/shared/ui';

import { useSession } from './SessionProvider';

interface SignInGateProps {
  screenTitle: string;
  icon: IconName;
  title: string;
  message: string;
  /** Keeps a form mounted if the session ends while it is open, so that its input survives signing in again. */
  isForm?: boolean;
  children: ReactNode;
}

/** Shows its children to a signed-in traveller, and otherwise a screen that offers to sign in. */
export function SignInGate({ screenTitle, isForm = false, children, ...prompt }: SignInGateProps) {
  const navigation = useAppNavigation();
  const { session, isRestored } = useSession();
  const [hasHadSession, setHasHadSession] = useState(false);
  if (session && !hasHadSession) setHasHadSession(true);

  if (session || (isForm && hasHadSession)) return children;
  return (
    <Screen header={<ScreenHeader title={screenTitle} />}>
      {isRestored && (
        <StateCard {...prompt} action={{ label: 'Sign in', onPress: () => navigation.navigate('SignIn') }} />
      )}
    </Screen>
  );
}
