import { z } from 'zod';

import { defineStoredValue, type StoredValue } from '../storage/stored-value';
import { apiClient } from './client';

export interface CacheEntry<Data> {
  data: Data;
  etag?: string;
  /** When the server last confirmed `data`. */
  updatedAtMs: number;
}

export type CacheStorage<Data> = Pick<StoredValue<CacheEntry<Data>>, 'key' | 'read' | 'write'>;

export interface CachedResource<Data> {
  path: string;
  /** The key of the network query. Invalidate it to revalidate. */
  queryKey: readonly string[];
  storage: CacheStorage<Data>;
}

interface CachedResourceOptions {
  /** Unique; include the account id for private data. */
  key: string;
  /** Increment when the response changes incompatibly. */
  version: number;
  path: string;
}

/** A GET response that is kept on the phone and revalidated by ETag. */
export function defineCachedResource<Data>({ key, version, path }: CachedResourceOptions) {
  const schema = z.object({
    // The server validated the body, and `version` guards its format.
    data: z.custom<Data>((data) => typeof data === 'object' && data !== null),
    etag: z.string().optional(),
    updatedAtMs: z.number(),
  });
  return {
    path,
    queryKey: ['cached-resource', key],
    storage: defineStoredValue<CacheEntry<Data>>({ key: `cache:${key}`, version, schema }),
  } satisfies CachedResource<Data>;
}

/** Fetches the resource unless the stored copy is still current, and stores the result. */
export async function revalidateResource<Data>(
  resource: CachedResource<Data>,
  signal?: AbortSignal,
): Promise<CacheEntry<Data>> {
  // Android can write a value above about 2 MB but not read it.
  const storedEntry = await resource.storage.read().catch(() => undefined);
  const response = await apiClient.get<Data>(resource.path, {
    signal,
    headers: { 'If-None-Match': storedEntry?.etag },
    validateStatus: (status) => status === 200 || status === 304,
  });

  const entry: CacheEntry<Data> =
    response.status === 304 && storedEntry
      ? { ...storedEntry, updatedAtMs: Date.now() }
      : { data: response.data, etag: response.headers.etag, updatedAtMs: Date.now() };
  // Full storage costs only the offline copy; the response is still usable.
  await resource.storage.write(entry).catch(() => undefined);
  return entry;
}
