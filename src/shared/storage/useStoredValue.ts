import { queryOptions, useQuery, useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';

import { showToast } from '../ui/toast';
import type { StoredValue } from './stored-value';

export function getStoredValueQuery<Value>(storedValue: Pick<StoredValue<Value>, 'key' | 'read'>) {
  return queryOptions({
    queryKey: ['stored-value', storedValue.key],
    queryFn: async () => (await storedValue.read()) ?? null,
    networkMode: 'always',
    staleTime: Infinity,
  });
}

/** A stored value shared by every component that uses it. Pass a `defaultValue` with a stable identity. */
export function useStoredValue<Value>(storedValue: StoredValue<Value>, defaultValue: Value) {
  const queryClient = useQueryClient();
  const query = useQuery(getStoredValueQuery(storedValue));

  const updateValue = useCallback(
    async (transform: (current: Value) => Value) => {
      try {
        const value = await storedValue.update((current) => transform(current ?? defaultValue));
        queryClient.setQueryData<Value | null>(getStoredValueQuery(storedValue).queryKey, () => value);
      } catch {
        showToast("We couldn't save that. Check that your phone has free space.");
      }
    },
    [queryClient, storedValue, defaultValue],
  );

  return { value: query.data ?? defaultValue, isLoaded: !query.isPending, updateValue };
}
