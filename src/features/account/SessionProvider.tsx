import { useQueryClient } from '@tanstack/react-query';
import {
  createContext,
  useCallback,
  useContext,
  useEffect,
  useLayoutEffect,
  useMemo,
  useState,
  type ReactNode,
} from 'react';

import { setAccessToken, subscribeToUnauthorized } from '@/shared/api/client';
import type { Schema } from '@/shared/api/types';
import { usePlatform } from '@/shared/platform/PlatformProvider';
import { showToast } from '@/shared/ui';

import { clearAccountResources, updateAccountResource } from './account-resources';
import { deleteSession, readSession, writeSession, type Session } from './session-storage';

interface SessionState {
  session: Session | undefined;
  /** False until the secure store has been read. */
  isRestored: boolean;
}

interface SessionContextValue extends SessionState {
  startSession(response: Schema<'Session'>): Promise<Session>;
  /** Erases the session and its cached data from the phone. It does not contact the server. */
  endSession(): Promise<void>;
}

const SessionContext = createContext<SessionContextValue | undefined>(undefined);

export function SessionProvider({ children }: { children: ReactNode }) {
  const { secureStore } = usePlatform();
  const queryClient = useQueryClient();
  const [state, setState] = useState<SessionState>({ session: undefined, isRestored: false });
  const userId = state.session?.userId;

  const applySession = useCallback((session: Session | undefined) => {
    setAccessToken(session?.token);
    setState({ session, isRestored: true });
  }, []);

  const startSession = useCallback(
    async ({ token, profile }: Schema<'Session'>) => {
      const session = { token, userId: profile.userId, email: profile.email };
      await writeSession(secureStore, session);
      await updateAccountResource(queryClient, session.userId, 'profile', () => profile);
      applySession(session);
      return session;
    },
    [applySession, queryClient, secureStore],
  );

  const endSession = useCallback(async () => {
    applySession(undefined);
    await deleteSession(secureStore);
    if (userId) await clearAccountResources(queryClient, userId);
  }, [applySession, queryClient, secureStore, userId]);

  useEffect(() => {
    void readSession(secureStore).then(applySession);
    return () => setAccessToken(undefined);
  }, [applySession, secureStore]);

  // A layout effect subscribes before the children's effects send the session's first requests.
  useLayoutEffect(
    () =>
      subscribeToUnauthorized(() => {
        showToast("You've been signed out. Please sign in again.", { icon: 'log-out-outline' });
        void endSession();
      }),
    [endSession],
  );

  const value = useMemo(() => ({ ...state, startSession, endSession }), [state, startSession, endSession]);
  return <SessionContext value={value}>{children}</SessionContext>;
}

export function useSession(): SessionContextValue {
  const value = useContext(SessionContext);
  if (!value) throw new Error('useSession requires a SessionProvider ancestor');
  return value;
}
