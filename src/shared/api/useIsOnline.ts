import { onlineManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

/** False only when the phone reports no connection. An unreachable server is a failure, not "offline". */
export function useIsOnline(): boolean {
  return useSyncExternalStore(onlineManager.subscribe, () => onlineManager.isOnline());
}
