import type { Clock } from '../../clock.js';
import type { Database } from '../../database/connection.js';
import type { NotificationListener } from '../../database/notifications.js';
import type { Logger } from '../../logger.js';
import type { RegionStore } from '../../region/region-store.js';
import { NO_LIVE_UPDATES, type LiveUpdates } from '../../routing/transit/live-updates.js';
import type { Timetable } from '../../routing/transit/timetable.js';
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
  revision: number;
  generatedAt: Date;
}

export async function createLiveStore(options: LiveStoreOptions): Promise<LiveStore> {
  const { database, notifications, logger, clock, regionStore } = options;
  let loaded: { timetable?: Timetable; sources: LoadedSource[] } = { sources: [] };
  let merged: MergedUpdates | undefined;
  let lastReload: Promise<unknown> = Promise.resolve();
  let isRematching = false;

  async function loadChangedSources(): Promise<void> {
    const revisions = await listSourceRevisions(database);
    // A message is only accepted after an import, so there is a region whenever there is a source.
    if (revisions.length === 0) return;
    const { timetable } = regionStore.getRegion();
    const reusableSources = loaded.timetable === timetable ? loaded.sources : [];

    const sources: LoadedSource[] = [];
    for (const row of revisions) {
      const unchangedSource = reusableSources.find(
        ({ apiKeyName, feed, revision }) =>
          apiKeyName === row.apiKeyName && feed === row.feed && revision === row.revision,
      );
      sources.push(unchangedSource ?? (await loadSource(database, timetable, row)));
    }
    if (sources.every((source) => reusableSources.includes(source))) return;
    loaded = { timetable, sources };
    merged = undefined;
  }

  /** Reloads run one at a time, so that a slow one cannot overwrite a later one. */
  function reload(): Promise<void> {
    const currentReload = lastReload.then(loadChangedSources);
    lastReload = currentReload.catch(() => undefined);
    return currentReload;
  }

  function startRematch(): void {
    if (isRematching) return;
    isRematching = true;
    reload()
      .catch((error: unknown) => logger.warn({ err: error }, 'matching live data to the new timetable failed'))
      .finally(() => (isRematching = false));
  }

  function getLiveUpdates(): LiveUpdates {
    if (!loaded.timetable) return NO_LIVE_UPDATES;
    if (loaded.timetable !== regionStore.getRegion().timetable) {
      // The loaded trip indexes refer to the previous import.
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
    return merged.liveUpdates;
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
