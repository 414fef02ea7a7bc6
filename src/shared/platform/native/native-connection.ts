import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';

import type { Unsubscribe } from '../platform';

/** The check would contact a third party; `isConnected` needs no request. Call this first: it removes all listeners. */
export function disableReachabilityCheck(): void {
  NetInfo.configure({ reachabilityShouldRun: () => false });
}

export function subscribeToConnection(listener: (isOnline: boolean) => void): Unsubscribe {
  // `isConnected` is null while the state is unknown, which must not block requests.
  const unsubscribe = NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false));

  // iOS does not report a change that happened while the app was in the background.
  const appStateSubscription = AppState.addEventListener('change', (state) => {
    if (state === 'active') void NetInfo.refresh();
  });

  return () => {
    unsubscribe();
    appStateSubscription.remove();
  };
}
