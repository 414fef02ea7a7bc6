import { View } from 'react-native';

import { usePlatform } from '@/shared/platform/PlatformProvider';
import { joinSpokenParts } from '@/shared/text/join-parts';
import { formatDateTime, formatTimeAndDay } from '@/shared/time/format-time';
import { Card, Icon, StatusPill, Text } from '@/shared/ui';

import type { FeedPost } from './feed-resource';
import { formatRouteNumbers, isActiveNotice } from './notice-selection';

function formatPeriod({ startsAt, endsAt }: FeedPost, nowMs: number): string | undefined {
  if (startsAt && Date.parse(startsAt) > nowMs) return `From ${formatTimeAndDay(startsAt, nowMs)}`;
  if (endsAt) return Date.parse(endsAt) > nowMs ? `Until ${formatTimeAndDay(endsAt, nowMs)}` : 'This has now ended';
  return undefined;
}

export function FeedPostCard({ post, nowMs }: { post: FeedPost; nowMs: number }) {
  const { openInAppBrowser } = usePlatform();
  const postedAt = formatDateTime(post.postedAt, nowMs);
  const period = formatPeriod(post, nowMs);
  const routes = post.routeNumbers.length > 0 ? formatRouteNumbers(post.routeNumbers) : undefined;
  const noticeLabel = isActiveNotice(post, nowMs) ? (routes ?? 'Stop notice') : undefined;
  const webUrl = /^https?:\/\//i.test(post.url) ? post.url : undefined;

  return (
    <Card
      className="gap-2"
      accessibilityLabel={joinSpokenParts(postedAt, noticeLabel, post.text, period, webUrl && 'Read more')}
      onPress={webUrl ? () => openInAppBrowser(webUrl) : undefined}
    >
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <Text variant="label">{postedAt}</Text>
        {noticeLabel ? <StatusPill label={noticeLabel} tone="warning" /> : null}
      </View>
      <Text>{post.text}</Text>
      {period ? <Text variant="supporting">{period}</Text> : null}
      {webUrl ? (
        <View className="flex-row items-center gap-1.5">
          <Text variant="supportingStrong" color="accent">
            Read more
          </Text>
          <Icon name="open-outline" size={15} color="accent" />
        </View>
      ) : null}
    </Card>
  );
}
