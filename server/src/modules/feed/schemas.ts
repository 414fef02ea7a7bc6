import { z } from 'zod';
import { createTextSchema, dateTimeSchema } from '../../http/schemas.js';

export const MAX_POST_LENGTH = 1000;

export const postIdSchema = createTextSchema(1, 200);

const periodFields = {
  startsAt: dateTimeSchema.optional().describe('When the notice starts to apply; absent means at once'),
  endsAt: dateTimeSchema.optional().describe('When the notice stops applying; absent means until it is withdrawn'),
};

export const feedPostSchema = z
  .object({
    id: z.string(),
    text: z.string(),
    postedAt: dateTimeSchema,
    url: z.string().describe('Empty when the post has no link'),
    routeNumbers: z.array(z.string()).describe('Routes are named by number because their ids change between imports'),
    stopIds: z.array(z.string()).describe('With routeNumbers, the notice applies only to those routes at these stops'),
    ...periodFields,
  })
  .meta({ id: 'FeedPost' });

export const feedPostInputSchema = z
  .object({
    id: postIdSchema.optional().describe("The sender's own id. Sending it again replaces the post."),
    text: createTextSchema(1, MAX_POST_LENGTH),
    postedAt: dateTimeSchema.optional().describe('Defaults to the time of receipt; a future post is held until then'),
    url: createTextSchema(1, 2000)
      .pipe(z.url({ protocol: /^https?$/, error: 'Must be an http or https URL' }))
      .optional(),
    routeNumbers: z.array(createTextSchema(1, 100)).max(100).optional(),
    stopIds: z.array(createTextSchema(1, 200)).max(200).optional(),
    ...periodFields,
  })
  .meta({ id: 'FeedPostInput' });

export type FeedPost = z.infer<typeof feedPostSchema>;
export type FeedPostInput = z.infer<typeof feedPostInputSchema>;
