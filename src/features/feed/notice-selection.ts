import type { FeedPost } from './feed-resource';

/** What a screen is showing: a stop and its routes, or a route and its stops. */
export interface NoticeScope {
  routeNumbers: readonly string[];
  stopIds: readonly string[];
}

function isInPeriod({ startsAt, endsAt }: FeedPost, timeMs: number): boolean {
  return (!startsAt || Date.parse(startsAt) <= timeMs) && (!endsAt || timeMs < Date.parse(endsAt));
}

/** An empty `noticeValues` does not restrict the notice. */
function matchesValues(noticeValues: string[], scopeValues: readonly string[]): boolean {
  return noticeValues.length === 0 || noticeValues.some((value) => scopeValues.includes(value));
}

export function isActiveNotice(post: FeedPost, timeMs: number): boolean {
  return post.routeNumbers.length + post.stopIds.length > 0 && isInPeriod(post, timeMs);
}

export function selectNotices(posts: FeedPost[], scope: NoticeScope, timeMs: number): FeedPost[] {
  return posts.filter(
    (post) =>
      isActiveNotice(post, timeMs) &&
      matchesValues(post.routeNumbers, scope.routeNumbers) &&
      matchesValues(post.stopIds, scope.stopIds),
  );
}

/** Names the affected routes when the scope also has routes that the notice does not concern. */
export function formatNotice(notice: FeedPost, scope: NoticeScope): string {
  const affectedNumbers = notice.routeNumbers.filter((number) => scope.routeNumbers.includes(number));
  const concernsEveryRoute = scope.routeNumbers.every((number) => affectedNumbers.includes(number));
  if (affectedNumbers.length === 0 || concernsEveryRoute) return notice.text;
  return `${formatRouteNumbers(affectedNumbers)}: ${notice.text}`;
}

export function formatRouteNumbers(routeNumbers: string[]): string {
  return `${routeNumbers.length === 1 ? 'Route' : 'Routes'} ${routeNumbers.join(', ')}`;
}
