import { useIsOnline } from '../api/useIsOnline';
import { Banner } from './Banner';
import type { QueryState } from './QueryView';

interface StaleBannerProps {
  query: Pick<QueryState<unknown>, 'error' | 'refetch'>;
  /** A plural noun for the content, such as "posts". */
  contentName: string;
}

/** Says why saved content is on screen. Renders nothing while the content is current. */
export function StaleBanner({ query, contentName }: StaleBannerProps) {
  const isOnline = useIsOnline();
  if (!isOnline) return <Banner tone="offline" message={`You're offline. Showing saved ${contentName}.`} />;
  if (!query.error) return null;
  return (
    <Banner
      message={`We couldn't refresh. Showing saved ${contentName}.`}
      action={{ label: 'Try again', onPress: () => query.refetch() }}
      isAnnounced
    />
  );
}
