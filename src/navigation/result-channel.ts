import uuid from 'react-native-uuid';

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

    /** The picker calls this with the choice, and with undefined when it unmounts. Only the first call counts. */
    resolveRequest(requestId: string, result: Result | undefined): void {
      resolvers.get(requestId)?.(result);
      resolvers.delete(requestId);
    },
  };
}
