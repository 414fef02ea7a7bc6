import type { ReactNode } from 'react';

import { useIsOnline } from '../api/useIsOnline';
import { Card } from './Card';
import { SkeletonRows } from './Skeleton';
import { FailedState, OfflineState, type StateCardProps } from './StateCard';

/** The part of a TanStack query or a cached resource that selects a state. */
export interface QueryState<Data> {
  data: Data | undefined;
  error: unknown;
  isPaused: boolean;
  isFetching: boolean;
  refetch(): unknown;
}

interface QueryViewProps<Data> {
  query: QueryState<Data>;
  skeleton?: ReactNode;
  failed?: Partial<StateCardProps>;
  offline?: Partial<StateCardProps>;
  /** Omits the cards around the states, for use inside a sheet or a card. */
  isPlain?: boolean;
  children(data: Data): ReactNode;
}

/** Shows the data whenever there is any, and otherwise the offline, failed or loading state. */
export function QueryView<Data>({ query, skeleton, failed, offline, isPlain, children }: QueryViewProps<Data>) {
  const isOnline = useIsOnline();
  if (query.data !== undefined) return children(query.data);
  if (!isOnline && (query.isPaused || query.error)) return <OfflineState isPlain={isPlain} {...offline} />;
  if (query.error && !query.isFetching) {
    return <FailedState error={query.error} onRetry={() => query.refetch()} isPlain={isPlain} {...failed} />;
  }
  if (skeleton) return skeleton;
  return isPlain ? (
    <SkeletonRows />
  ) : (
    <Card>
      <SkeletonRows />
    </Card>
  );
}
