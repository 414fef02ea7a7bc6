import bindings from 'gtfs-realtime-bindings';
import { applyMessage } from '../../../src/modules/live/apply-message.js';
import { readFeedMessage } from '../../../src/modules/live/feed-message.js';
import { mergeUpdates } from '../../../src/modules/live/merge-updates.js';
import type { Timetable } from '../../../src/routing/transit/timetable.js';

const { FeedMessage } = bindings.transit_realtime;

export function toEpochSeconds(instant: string) {
  return Date.parse(instant) / 1000;
}

/** `tripUpdates` are in protobuf's JSON form, with enum values as names. */
export function encodeMessage(generatedAt: string, tripUpdates: object[], header: object = {}) {
  const message = FeedMessage.fromObject({
    header: { gtfsRealtimeVersion: '2.0', timestamp: toEpochSeconds(generatedAt), ...header },
    entity: tripUpdates.map((tripUpdate, index) => ({ id: String(index), tripUpdate })),
  });
  return Buffer.from(FeedMessage.encode(message).finish());
}

export async function applyUpdates(timetable: Timetable, generatedAt: string, tripUpdates: object[], feed = '') {
  const messageTime = toEpochSeconds(generatedAt);
  const applied = await applyMessage(timetable, readFeedMessage(encodeMessage(generatedAt, tripUpdates)), {
    feed,
    messageTime,
  });
  return { ...applied, liveUpdates: mergeUpdates(applied.matchedTrips, messageTime).liveUpdates };
}
