import type { AppContext } from '../../context.js';
import { createRuleError, ProblemError } from '../../http/problem.js';
import { applyMessage } from './apply-message.js';
import { readFeedMessage } from './feed-message.js';
import { getExpiryTime } from './merge-updates.js';
import { saveMessage, type SourceKey } from './repository.js';
import type { IngestSummary } from './schemas.js';

const MAX_LISTED_UNMATCHED_TRIPS = 100;

/** Replaces one source's live data. The whole message is decoded before it is stored, so a malformed one changes nothing. */
export async function ingestTripUpdates(
  context: AppContext,
  source: SourceKey,
  content: Buffer,
): Promise<IngestSummary> {
  const { timetable } = context.regionStore.getRegion();
  const { feed } = source;
  if (feed && !timetable.routes.some((route) => route.id.startsWith(`${feed}:`))) {
    throw createRuleError('feed', 'unknown_feed', `feed "${feed}" is not the name of an imported GTFS file`);
  }

  const message = readFeedMessage(content);
  const now = Math.floor(context.clock.now().getTime() / 1000);
  // A source whose clock runs fast must not extend the life of its data.
  const messageTime = Math.min(message.timestamp ?? now, now);
  const { matchedTrips, unmatchedTrips } = await applyMessage(timetable, message, { feed, messageTime });

  if (!(await saveMessage(context.database, source, content, new Date(messageTime * 1000)))) {
    throw new ProblemError(
      409,
      'outdated_feed',
      `header.timestamp ${messageTime} is older than this source's last message`,
    );
  }
  await context.liveStore.reload();

  return {
    matchedTripCount: matchedTrips.length,
    unmatchedTripCount: unmatchedTrips.length,
    staleTripCount: matchedTrips.filter((trip) => now > getExpiryTime(trip)).length,
    unmatchedTrips: unmatchedTrips.slice(0, MAX_LISTED_UNMATCHED_TRIPS),
  };
}
