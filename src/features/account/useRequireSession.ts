import { createResultChannel } from '@/navigation/result-channel';
import { useAppNavigation } from '@/navigation/routes';

import type { Session } from './session-storage';
import { useSession } from './SessionProvider';

export const signInChannel = createResultChannel<Session>();

/**
 * Returns a function that resolves to the session, opening Sign in over the current screen if there is none.
 * It resolves to undefined if the traveller goes back instead.
 */
export function useRequireSession(): () => Promise<Session | undefined> {
  const navigation = useAppNavigation();
  const { session } = useSession();
  return async () =>
    session ?? signInChannel.requestResult((requestId) => navigation.navigate('SignIn', { requestId }));
}
