import type { Database } from '../database/connection.js';
import type { NotificationListener } from '../database/notifications.js';
import { ProblemError } from '../http/problem.js';
import type { Logger } from '../logger.js';
import { createSerialTask } from '../serial-task.js';
import { findRegionImport, loadRegionData } from './region-repository.js';
import { createRegion, REGION_FORMAT_VERSION, type Region } from './region.js';

export interface RegionStore {
  /** Returns the latest import, without I/O. Call it once for a request, so that its indexes stay consistent. */
  getRegion(): Region;
  /** Returns undefined where `getRegion` throws a 503 problem: until an import of this server's format is loaded. */
  findRegion(): Region | undefined;
}

interface RegionStoreDependencies {
  database: Database;
  notifications: Pick<NotificationListener, 'subscribe'>;
  logger: Logger;
}

/** Loads the stored region, and each later import. A failed load leaves the previous region in service. */
export async function createRegionStore({
  database,
  notifications,
  logger,
}: RegionStoreDependencies): Promise<RegionStore> {
  let region: Region | undefined;
  let unavailableReason = 'No region has been imported. Run the "import-region" command.';

  async function loadLatestRegion(): Promise<void> {
    const regionImport = await findRegionImport(database);
    if (!regionImport || regionImport.version === region?.version) return;

    const { version, importedAt, formatVersion } = regionImport;
    if (formatVersion !== REGION_FORMAT_VERSION) {
      unavailableReason = `The stored region has format ${formatVersion}, and this server reads format ${REGION_FORMAT_VERSION}. Run the "import-region" command of this release.`;
      logger.error(unavailableReason);
      return;
    }
    // If a newer import has replaced this one meanwhile, its own notification follows.
    const data = await loadRegionData(database, version);
    if (!data) return;
    region = createRegion(data, { version, importedAt });
    logger.info({ version, importedAt }, 'region loaded');
  }

  // One load at a time, so that an older import never replaces a newer one.
  const queueLoad = createSerialTask(loadLatestRegion);
  notifications.subscribe('region', queueLoad);
  await queueLoad();

  return {
    findRegion: () => region,
    getRegion() {
      if (!region) throw new ProblemError(503, 'region_unavailable', unavailableReason);
      return region;
    },
  };
}
