import type { Clock } from '../../clock.js';
import type { Database } from '../../database/connection.js';
import type { NotificationListener } from '../../database/notifications.js';
import type { Logger } from '../../logger.js';
import type { RegionStore } from '../../region/region-store.js';
import { NO_LIVE_UPDATES, type LiveUpdates } from '../../routing/transit/live-updates.js';
import type { Timetable } from '../../routing/transit/timetable.js';
import { createSerialTask } from '../../serial-task.js';
import { applyMessage, type AppliedMessage } from './apply-message.js';
import { readFeedMessage } from './feed-message.js';
import { mergeUpdates, type MergedUpdates } from './merge-updates.js';
import { listSourceRevisions, readSource, type SourceKey } from './repository.js';
import { DEPARTURE_RULES } from './rules.js';

export interface LiveSourceStatus extends SourceKey {
  generatedAt: Date;
  ageSeconds: number;
  isStale: boolean;
  matchedTripCount: number;
  unmatchedTripCount: number;
}

/** This replica's copy of the live data in PostgreSQL. */
export interface LiveStore {
  /** Unexpired updates, indexed against the current region's timetable. */
  getLiveUpdates(): LiveUpdates;
  listSources(): LiveSourceStatus[];
  /** Resolves when everything stored before the call has been applied. */
  reload(): Promise<void>;
}

interface LiveStoreOptions {
  database: Database;
  notifications: Pick<NotificationListener, 'subscribe'>;
  logger: Logger;
  clock: Clock;
  regionStore: RegionStore;
}

interface LoadedSource extends SourceKey, AppliedMessage {
  revision: string;
  generatedAt: Date;
}

export async function createLiveStore(options: LiveStoreOptions): Promise<LiveStore> {
  const { database, notifications, logger, clock, regionStore } = options;
  let loaded: { timetable?: Timetable; sources: LoadedSource[] } = { sources: [] };
  let merged: MergedUpdates | undefined;
  let isRematching = false;

  async function loadChangedSources(): Promise<void> {
    const revisions = await listSourceRevisions(database);
    const timetable = regionStore.findRegion()?.timetable;
    if (!timetable) return;
    const reusableSources = loaded.timetable === timetable ? loaded.sources : [];

    const sources: LoadedSource[] = [];
    for (const row of revisions) {
      const unchangedSource = reusableSources.find(({ revision }) => revision === row.revision);
      sources.push(unchangedSource ?? (await loadSource(database, timetable, row)));
    }
    const isUnchanged =
      loaded.timetable === timetable &&
      sources.length === reusableSources.length &&
      sources.every((source) => reusableSources.includes(source));
    if (isUnchanged) return;
    loaded = { timetable, sources };
    merged = undefined;
  }

  // One reload at a time, so that a slow one cannot overwrite a later one.
  const reload = createSerialTask(loadChangedSources);

  function startRematch(): void {
    if (isRematching) return;
    isRematching = true;
    reload()
      .catch((error: unknown) => logger.warn({ err: error }, 'matching live data to the new timetable failed'))
      .finally(() => (isRematching = false));
  }

  function getLiveUpdates(): LiveUpdates {
    if (loaded.timetable !== regionStore.getRegion().timetable) {
      // The loaded trip indexes refer to the previous import, if there was one.
      startRematch();
      return NO_LIVE_UPDATES;
    }
    const now = clock.now().getTime() / 1000;
    if (!merged || now > merged.validUntil) {
      merged = mergeUpdates(
        loaded.sources.flatMap((source) => source.matchedTrips),
        now,
      );
    }
    return merged.liveUpdates.size > 0 ? merged.liveUpdates : NO_LIVE_UPDATES;
  }

  notifications.subscribe('live', reload);
  await reload();
  return {
    getLiveUpdates,
    listSources: () => loaded.sources.map((source) => describeSource(source, clock.now())),
    reload,
  };
}

async function loadSource(database: Database, timetable: Timetable, key: SourceKey): Promise<LoadedSource> {
  const { message, ...source } = await readSource(database, key);
  const messageTime = source.generatedAt.getTime() / 1000;
  return {
    ...source,
    ...(await applyMessage(timetable, readFeedMessage(message), { feed: source.feed, messageTime })),
  };
}

function describeSource(source: LoadedSource, now: Date): LiveSourceStatus {
  const ageSeconds = Math.round((now.getTime() - source.generatedAt.getTime()) / 1000);
  return {
    apiKeyName: source.apiKeyName,
    feed: source.feed,
    generatedAt: source.generatedAt,
    ageSeconds,
    isStale: ageSeconds > DEPARTURE_RULES.maxLiveAgeSeconds,
    matchedTripCount: source.matchedTrips.length,
    unmatchedTripCount: source.unmatchedTrips.length,
  };
}
