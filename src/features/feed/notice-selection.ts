import type { Stop } from '@/features/stops';

import type { FeedPost } from './feed-resource';

/** What a screen is showing: a stop and its routes, or a route and its stops. */
export interface NoticeScope {
  routeNumbers: readonly string[];
  stopIds: readonly string[];
}

function overlapsPeriod({ startsAt, endsAt }: FeedPost, startMs: number, endMs: number): boolean {
  return (!startsAt || Date.parse(startsAt) <= endMs) && (!endsAt || startMs < Date.parse(endsAt));
}

/** An empty `noticeValues` does not restrict the notice. */
function matchesValues(noticeValues: string[], scopeValues: readonly string[]): boolean {
  return noticeValues.length === 0 || noticeValues.some((value) => scopeValues.includes(value));
}

/** True if the post is a notice at any time from `startMs` to `endMs` inclusive. */
export function isActiveNotice(post: FeedPost, startMs: number, endMs = startMs): boolean {
  return post.routeNumbers.length + post.stopIds.length > 0 && overlapsPeriod(post, startMs, endMs);
}

/** A notice names a station, but trips call at its platforms. Adds the stops that `stopIds` are boarding points of. */
export function addParentStopIds(stopIds: readonly string[], stops: readonly Stop[]): string[] {
  const boardingStopIds = new Set(stopIds);
  const parentStops = stops.filter((stop) => stop.boardingStopIds.some((id) => boardingStopIds.has(id)));
  return [...stopIds, ...parentStops.map((stop) => stop.id)];
}

export function selectNotices(posts: FeedPost[], scope: NoticeScope, startMs: number, endMs = startMs): FeedPost[] {
  return posts.filter(
    (post) =>
      isActiveNotice(post, startMs, endMs) &&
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
