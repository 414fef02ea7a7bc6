import { expect, test } from 'vitest';
import { buildSimulatedMessages } from '../../../dev/live-simulator-messages.js';
import { applyMessage } from '../../../src/modules/live/apply-message.js';
import { readFeedMessage } from '../../../src/modules/live/feed-message.js';
import { readFeeds } from '../departures/gtfs-fixture.js';
import { toEpochSeconds } from './realtime-fixture.js';

test('the simulator produces a mix of live, cancelled and unreported trips that all match', async () => {
  const frequencies = 'trip_id,start_time,end_time,headway_secs\nT1,06:00:00,08:00:00,30';
  const timetable = await readFeeds(
    { bus: [{ id: 'T1', calls: 'A 06:00, B 09:00' }] },
    { 'frequencies.txt': frequencies },
  );
  const messageTime = toEpochSeconds('2027-01-12T08:00:00Z');

  const message = readFeedMessage(buildSimulatedMessages(timetable, messageTime).get('bus')!);
  const { matchedTrips, unmatchedTrips } = await applyMessage(timetable, message, { feed: 'bus', messageTime });

  expect(unmatchedTrips).toEqual([]);
  expect(matchedTrips.length).toBeLessThan(timetable.trips.length);
  expect(new Set(matchedTrips.map(({ liveTrip }) => liveTrip.isCancelled))).toEqual(new Set([true, false]));
});
