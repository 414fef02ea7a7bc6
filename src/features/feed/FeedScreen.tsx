import { useCachedResource } from '@/shared/api/useCachedResource';
import { MINUTE_MS } from '@/shared/time/london-time';
import { useNow } from '@/shared/time/useNow';
import {
  Card,
  QueryView,
  RefreshButton,
  Screen,
  ScreenHeader,
  Skeleton,
  SkeletonBlock,
  StaleBanner,
  StateCard,
  useUpdatedStamp,
} from '@/shared/ui';

import { feedResource } from './feed-resource';
import { FeedPostCard } from './FeedPostCard';

export function FeedScreen() {
  const feed = useCachedResource(feedResource);
  const stamp = useUpdatedStamp(feed.updatedAtMs);
  const nowMs = useNow(MINUTE_MS);

  return (
    <Screen
      header={
        <ScreenHeader
          title="Feed"
          subtitle={stamp ?? 'Travel news from the council'}
          trailing={<RefreshButton onRefresh={feed.refetch} />}
        />
      }
      onRefresh={feed.refetch}
    >
      {feed.data && <StaleBanner query={feed} contentName="posts" />}
      <QueryView query={feed} skeleton={<FeedSkeleton />} failed={{ title: "The feed didn't load" }}>
        {({ posts }) =>
          posts.length > 0 ? (
            posts.map((post) => <FeedPostCard key={post.id} post={post} nowMs={nowMs} />)
          ) : (
            <StateCard
              icon="newspaper-outline"
              title="Nothing to report"
              message="Roadworks, diversions and other travel news will appear here."
              action={{ label: 'Check again', variant: 'secondary', onPress: feed.refetch }}
            />
          )
        }
      </QueryView>
    </Screen>
  );
}

function FeedSkeleton() {
  return (
    <Skeleton label="Loading posts">
      {[0, 1, 2].map((index) => (
        <Card key={index} className="mb-3 gap-3">
          <SkeletonBlock className="h-2.5 w-1/3 rounded-full" />
          <SkeletonBlock className="h-3.5 w-full rounded-full" />
          <SkeletonBlock className="h-3.5 w-3/4 rounded-full" />
        </Card>
      ))}
    </Skeleton>
  );
}
