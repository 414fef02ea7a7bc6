import path from 'node:path';
import type { Timetable } from '../../routing/transit/timetable.js';
import { Findings } from '../findings.js';
import { RegionFileError } from '../region-file-error.js';
import { readZipArchive } from '../zip-archive.js';
import { GtfsFeed } from './gtfs-feed.js';
import { readRoutes } from './read-routes.js';
import { StopTimeTable } from './read-stop-times.js';
import { readStops } from './read-stops.js';
import { readTransfers } from './read-transfers.js';
import { readTrips } from './read-trips.js';
import { TimetableBuilder } from './timetable-builder.js';
import { computeTimetablePeriod, type TimetablePeriod } from './timetable-period.js';

export interface FeedSummary extends TimetablePeriod {
  archiveName: string;
  tripCount: number;
}

/** Merges GTFS archives into one timetable, and adds what it repairs or skips to `findings`. */
export async function readTimetable(
  zipPaths: string[],
  findings = new Findings(),
): Promise<{ timetable: Timetable; feeds: FeedSummary[]; findings: Findings }> {
  const builder = new TimetableBuilder();
  const { trips, services } = builder.timetable;
  const feeds: FeedSummary[] = [];

  for (const zipPath of zipPaths) {
    const archiveName = path.basename(zipPath);
    const firstTripIndex = trips.length;
    await readZipArchive(zipPath, archiveName, (entries) =>
      addFeed(new GtfsFeed(archiveName, entries, findings), builder),
    );

    const feedTrips = trips.slice(firstTripIndex);
    const feedServices = [...new Set(feedTrips.map((trip) => services[trip.serviceIndex]))];
    if (feedTrips.length === 0) throw new RegionFileError(archiveName, describeEmptyFeed(archiveName, findings));
    feeds.push({ archiveName, tripCount: feedTrips.length, ...computeTimetablePeriod(feedServices) });
  }
  return { timetable: builder.build(), feeds, findings };
}

function describeEmptyFeed(archiveName: string, findings: Findings): string {
  const skips = findings
    .toArray()
    .filter(({ kind, fileName }) => kind === 'skipped' && fileName.startsWith(archiveName));
  return ['has no usable trip', ...skips.map(({ count, description }) => `skipped ${count} ${description}`)].join('; ');
}

async function addFeed(feed: GtfsFeed, builder: TimetableBuilder): Promise<void> {
  const { timetable } = builder;
  const routeIndexes = await readRoutes(feed, timetable);
  const stopIndexes = await readStops(feed, timetable.stops);
  const trips = await readTrips(feed, routeIndexes);
  const stopTimeTable = new StopTimeTable();
  await stopTimeTable.read(feed, trips, stopIndexes);

  const tripIndexes = new Map<string, number>();
  for (const trip of trips.values()) {
    const addedIndexes = builder.addTrip(feed, trip, stopTimeTable.listStopTimes(trip));
    // A transfer rule cannot say which run of a frequency-based trip it means.
    if (addedIndexes.length === 1) tripIndexes.set(trip.gtfsId, addedIndexes[0]);
  }
  await readTransfers(feed, { stop: stopIndexes, route: routeIndexes, trip: tripIndexes }, timetable);
}
