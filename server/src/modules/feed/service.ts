import { randomUUID } from 'node:crypto';
import type { AppContext } from '../../context.js';
import { createNotFoundError, createRuleError } from '../../http/problem.js';
import type { Region } from '../../region/region.js';
import { listVisiblePostRows, markPostWithdrawn, upsertPostRow } from './repository.js';
import type { FeedPost, FeedPostInput } from './schemas.js';
import type { FeedPostRow } from './tables.js';

export async function listPosts({ database, clock }: AppContext): Promise<FeedPost[]> {
  const rows = await listVisiblePostRows(database, clock.now());
  return rows.map(convertRowToPost);
}

export async function savePost({ database, clock, regionStore }: AppContext, input: FeedPostInput): Promise<FeedPost> {
  const startsAt = input.startsAt ? new Date(input.startsAt) : null;
  const endsAt = input.endsAt ? new Date(input.endsAt) : null;
  if (startsAt && endsAt && endsAt <= startsAt) {
    throw createRuleError(
      'endsAt',
      'period_reversed',
      `endsAt ${input.endsAt} is not after startsAt ${input.startsAt}`,
    );
  }

  const post = {
    id: input.id ?? randomUUID(),
    text: input.text,
    url: input.url ?? null,
    postedAt: input.postedAt ? new Date(input.postedAt) : undefined,
    routeNumbers: (input.routeNumbers ?? []).map((number) => resolveRouteNumber(regionStore.getRegion(), number)),
    stopIds: (input.stopIds ?? []).map((id) => resolveStopId(regionStore.getRegion(), id)),
    startsAt,
    endsAt,
  };
  return convertRowToPost(await upsertPostRow(database, post, clock.now()));
}

export async function withdrawPost({ database, clock }: AppContext, id: string): Promise<void> {
  if (!(await markPostWithdrawn(database, id, clock.now()))) throw createNotFoundError(`No post has id "${id}"`);
}

/** Returns the timetable's spelling of `number`. An unknown one is refused, since its notice would never appear. */
function resolveRouteNumber(region: Region, number: string): string {
  const route = region.routes.find((candidate) => candidate.number.toUpperCase() === number.toUpperCase());
  if (!route) throw createRuleError('routeNumbers', 'unknown_route', `No route has number "${number}"`);
  return route.number;
}

function resolveStopId(region: Region, id: string): string {
  if (!region.stopsById.has(id)) throw createRuleError('stopIds', 'unknown_stop', `No stop has id "${id}"`);
  return id;
}

function convertRowToPost(row: FeedPostRow): FeedPost {
  return {
    id: row.id,
    text: row.text,
    postedAt: row.postedAt.toISOString(),
    url: row.url ?? '',
    routeNumbers: row.routeNumbers,
    stopIds: row.stopIds,
    startsAt: row.startsAt?.toISOString(),
    endsAt: row.endsAt?.toISOString(),
  };
}
