import { useCachedResource } from '@/shared/api/useCachedResource';
import { formatDateTime } from '@/shared/time/format-time';
import { MINUTE_MS } from '@/shared/time/london-time';
import { useNow } from '@/shared/time/useNow';
import { Card, Text } from '@/shared/ui';

import { feedResource } from './feed-resource';

/** A preview of the newest post. Renders nothing until there is one. */
export function LatestPostCard({ onPress }: { onPress(): void }) {
  const nowMs = useNow(MINUTE_MS);
  const post = useCachedResource(feedResource).data?.posts[0];
  if (!post) return null;

  return (
    <Card className="gap-1.5" accessibilityLabel={`Latest travel news: ${post.text}`} onPress={onPress}>
      <Text variant="label" color="accent">
        Latest travel news
      </Text>
      <Text numberOfLines={3}>{post.text}</Text>
      <Text variant="supporting">{formatDateTime(post.postedAt, nowMs)}</Text>
    </Card>
  );
}
