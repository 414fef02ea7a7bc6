import { useQuery, type QueryClient } from '@tanstack/react-query';

import { getStoredValueQuery } from '../storage/useStoredValue';
import { revalidateResource, type CachedResource } from './cached-resource';

interface Options {
  enabled?: boolean;
  staleTimeMs?: number;
}

/** Returns the stored copy at once and revalidates it in the background. The result fits `QueryView`. */
export function useCachedResource<Data>(
  resource: CachedResource<Data>,
  { enabled = true, staleTimeMs = 60_000 }: Options = {},
) {
  const storedQuery = useQuery({ ...getStoredValueQuery(resource.storage), enabled });
  const networkQuery = useQuery({
    queryKey: resource.queryKey,
    queryFn: ({ signal }) => revalidateResource(resource, signal),
    staleTime: staleTimeMs,
    enabled,
  });

  const entry = networkQuery.data ?? storedQuery.data;
  // Until storage has been read, "offline" or "failed" could be replaced by content a moment later.
  const isStorageRead = !storedQuery.isPending;
  return {
    data: entry?.data,
    updatedAtMs: entry?.updatedAtMs,
    error: isStorageRead ? networkQuery.error : null,
    isPaused: isStorageRead && networkQuery.isPaused,
    isFetching: networkQuery.isFetching,
    refetch: networkQuery.refetch,
  };
}

/** Erases the resource from memory and from the phone. */
export async function clearCachedResource<Data>(
  queryClient: QueryClient,
  resource: CachedResource<Data> & { storage: { remove(): Promise<void> } },
): Promise<void> {
  queryClient.removeQueries({ queryKey: resource.queryKey });
  await resource.storage.remove();
  queryClient.removeQueries({ queryKey: getStoredValueQuery(resource.storage).queryKey });
}
