import type { Pool } from 'pg';
import { systemClock, type Clock } from './clock.js';
import type { Config } from './config.js';
import { connectDatabase, type Database } from './database/connection.js';
import { assertNoPendingMigrations } from './database/migrations.js';
import { NotificationListener } from './database/notifications.js';
import { createLogger, type Logger } from './logger.js';
import { createLiveStore, type LiveStore } from './modules/live/live-store.js';
import { createMailer, type Mailer } from './modules/mail/mailer.js';
import { createRegionStore, type RegionStore } from './region/region-store.js';

/** Below the app's request timeout, so that a silent database is reported as a 503. */
const DATABASE_RESPONSE_TIMEOUT_MS = 8_000;

/** Everything that routes, services and jobs depend on. */
export interface AppContext {
  config: Config;
  clock: Clock;
  logger: Logger;
  pool: Pool;
  database: Database;
  mailer: Mailer;
  regionStore: RegionStore;
  liveStore: LiveStore;
}

/** Connects to PostgreSQL and loads the region and live data. Call `close` to release the connections. */
export async function createContext(
  config: Config,
  clock: Clock = systemClock,
): Promise<{ context: AppContext; close: () => Promise<void> }> {
  const logger = createLogger(config.logLevel);
  const { pool, database } = await connectDatabase(config.databaseUrl, logger, DATABASE_RESPONSE_TIMEOUT_MS);
  const notifications = new NotificationListener(config.databaseUrl, logger);

  async function close(): Promise<void> {
    await notifications.close();
    await database.destroy();
  }

  try {
    await assertNoPendingMigrations(database);
    await notifications.connect();
    const regionStore = await createRegionStore({ database, notifications, logger });
    const liveStore = await createLiveStore({ database, notifications, logger, clock, regionStore });
    const mailer = createMailer(config);
    return { context: { config, clock, logger, pool, database, mailer, regionStore, liveStore }, close };
  } catch (error) {
    await close();
    throw error;
  }
}
