import { defineCachedResource } from '@/shared/api/cached-resource';
import type { ResponseBody, Schema } from '@/shared/api/types';

export type FeedPost = Schema<'FeedPost'>;

export const feedResource = defineCachedResource<ResponseBody<'listFeedPosts'>>({
  key: 'feed',
  version: 1,
  path: '/feed',
});
