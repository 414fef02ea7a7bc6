import type { Database } from '../../database/connection.js';
import type { FeedPostRow } from './tables.js';

const LATEST_POST_COUNT = 50;

/** The latest posts, and every older notice that has not ended, newest first. */
export function listVisiblePostRows(database: Database, now: Date): Promise<FeedPostRow[]> {
  const publishedPosts = database.selectFrom('feedPosts').where('withdrawnAt', 'is', null).where('postedAt', '<=', now);
  const latestPostIds = publishedPosts.select('id').orderBy('postedAt', 'desc').limit(LATEST_POST_COUNT);

  return publishedPosts
    .selectAll()
    .where((eb) => {
      const isNotice = eb.or([
        eb(eb.fn('cardinality', ['routeNumbers']), '>', 0),
        eb(eb.fn('cardinality', ['stopIds']), '>', 0),
      ]);
      const hasNotEnded = eb.or([eb('endsAt', 'is', null), eb('endsAt', '>', now)]);
      return eb.or([eb('id', 'in', latestPostIds), eb.and([isNotice, hasNotEnded])]);
    })
    .orderBy('postedAt', 'desc')
    .orderBy('id')
    .execute();
}

/** Inserts or replaces a post. A replaced post keeps its withdrawal, and its time unless `postedAt` is given. */
export function upsertPostRow(
  database: Database,
  post: Omit<FeedPostRow, 'postedAt' | 'withdrawnAt'> & { postedAt: Date | undefined },
  now: Date,
): Promise<FeedPostRow> {
  return database
    .insertInto('feedPosts')
    .values({ ...post, postedAt: post.postedAt ?? now })
    .onConflict((conflict) => conflict.column('id').doUpdateSet(post))
    .returningAll()
    .executeTakeFirstOrThrow();
}

/** Returns whether the post exists. */
export async function markPostWithdrawn(database: Database, id: string, now: Date): Promise<boolean> {
  const { numUpdatedRows } = await database
    .updateTable('feedPosts')
    .set({ withdrawnAt: now })
    .where('id', '=', id)
    .executeTakeFirstOrThrow();
  return numUpdatedRows > 0;
}

/** Every post, withdrawn or not, newest first. */
export function listPostRows(database: Database, range: { offset: number; limit: number }): Promise<FeedPostRow[]> {
  return database
    .selectFrom('feedPosts')
    .selectAll()
    .orderBy('postedAt', 'desc')
    .orderBy('id')
    .offset(range.offset)
    .limit(range.limit)
    .execute();
}

export function findPostRow(database: Database, id: string): Promise<FeedPostRow | undefined> {
  return database.selectFrom('feedPosts').selectAll().where('id', '=', id).executeTakeFirst();
}
