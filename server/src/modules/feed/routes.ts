import { z } from 'zod';
import { EncodedJson } from '../../http/response-bodies.js';
import { defineRoute } from '../../http/route.js';
import { feedPostInputSchema, feedPostSchema, postIdSchema } from './schemas.js';
import { listPosts, savePost, withdrawPost } from './service.js';

const listPostsRoute = defineRoute({
  method: 'get',
  path: '/feed',
  operationId: 'listFeedPosts',
  summary: 'The latest 50 posts and every notice that has not ended, newest first',
  access: 'public',
  response: z.object({ posts: z.array(feedPostSchema) }),
  handler: async ({ context }) => new EncodedJson({ posts: await listPosts(context) }),
});

const savePostRoute = defineRoute({
  method: 'post',
  path: '/ingest/feed-posts',
  operationId: 'saveFeedPost',
  summary: 'Publishes a post, or replaces the post with the same id',
  access: 'api-key',
  body: feedPostInputSchema,
  status: 201,
  response: feedPostSchema,
  handler: ({ context, body }) => savePost(context, body),
});

const withdrawPostRoute = defineRoute({
  method: 'delete',
  path: '/ingest/feed-posts/:id',
  operationId: 'withdrawFeedPost',
  summary: 'Withdraws a post',
  access: 'api-key',
  params: z.object({ id: postIdSchema }),
  handler: ({ context, params }) => withdrawPost(context, params.id),
});

export const feedRoutes = [listPostsRoute, savePostRoute, withdrawPostRoute];
