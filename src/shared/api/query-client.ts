import { QueryClient } from '@tanstack/react-query';

import { getErrorStatus } from './api-error';

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: {
        staleTime: 30_000,
        // Only a 5xx is retried, once. A 4xx would fail again, and a timeout has already taken 10 s.
        retry: (failureCount, error) => failureCount < 1 && (getErrorStatus(error) ?? 0) >= 500,
      },
      // Offline, a mutation fails at once instead of being sent later without the traveller's knowledge.
      mutations: { networkMode: 'always' },
    },
  });
}
