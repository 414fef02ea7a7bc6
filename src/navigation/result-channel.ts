import { useEffect } from 'react';
import uuid from 'react-native-uuid';

import { useAppNavigation } from './routes';

/**
 * Returns a value from a picker screen to the screen that opened it. Navigation parameters must be serialisable, so
 * they carry only a request id, and the callback stays here.
 */
export function createResultChannel<Result>() {
  const resolvers = new Map<string, (result: Result | undefined) => void>();

  return {
    /** Resolves to undefined when the picker is closed without a choice. */
    requestResult(openPicker: (requestId: string) => void): Promise<Result | undefined> {
      const requestId = uuid.v4();
      return new Promise((resolve) => {
        resolvers.set(requestId, resolve);
        openPicker(requestId);
      });
    },

    /** Only the first call for a request counts. */
    resolveRequest(requestId: string, result: Result | undefined): void {
      resolvers.get(requestId)?.(result);
      resolvers.delete(requestId);
    },
  };
}

/** For a picker screen: returns the function that answers its request and closes it. Unmounting answers undefined. */
export function usePickerResponse<Result>(channel: ReturnType<typeof createResultChannel<Result>>, requestId: string) {
  const navigation = useAppNavigation();
  useEffect(() => () => channel.resolveRequest(requestId, undefined), [channel, requestId]);

  return (result: Result) => {
    // A second tap, or a result that arrives after the traveller has left, must not close another screen.
    if (!navigation.isFocused()) return;
    channel.resolveRequest(requestId, result);
    navigation.goBack();
  };
}
