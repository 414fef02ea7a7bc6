import supertest from 'supertest';
import { afterAll, beforeAll, beforeEach } from 'vitest';
import { startMailCatcher } from '../../dev/mail-catcher.js';
import { createApp } from '../../src/app.js';
import { parseConfig } from '../../src/config.js';
import { createContext } from '../../src/context.js';
import { createApiKey } from '../../src/modules/api-keys/service.js';
import { importRegion } from '../../src/region/import-region.js';
import { createTestClock, START_TIME } from './clock.js';
import { createTestDatabase } from './database.js';
import { writeRegionDirectory } from './region-directory.js';

interface TestServerOptions {
  now?: string;
  /** Imported before the server starts. */
  regionDirectory?: string;
  environment?: Record<string, string>;
}

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;

/** The real app on its own PostgreSQL database, with a real SMTP server on loopback and a settable clock. */
export async function startTestServer({ now, regionDirectory, environment }: TestServerOptions = {}) {
  const clock = createTestClock(now);
  const testDatabase = await createTestDatabase();
  const mailCatcher = await startMailCatcher({ smtpPort: 0, httpPort: 0 });
  if (regionDirectory) await importRegion({ database: testDatabase.database, directory: regionDirectory, clock });

  const config = parseConfig({
    DATABASE_URL: testDatabase.databaseUrl,
    SMTP_URL: mailCatcher.smtpUrl,
    MAIL_FROM: 'Hereabouts <travel@council.example>',
    LOG_LEVEL: 'silent',
    ...environment,
  });
  const cleanupTasks = [testDatabase.close, () => mailCatcher.close()];

  /** Starts another app on the same database. */
  async function startReplica() {
    const { context, close } = await createContext(config, clock);
    cleanupTasks.unshift(close);
    return { context, api: supertest(createApp(context)) };
  }

  async function close() {
    for (const task of cleanupTasks) await task();
  }

  const apiKey = (await createApiKey(testDatabase.database, 'test'))!;
  return { ...(await startReplica()), clock, mailCatcher, apiKey, startReplica, close };
}

/** Registers hooks that run one server, with a small region, for the file. Each test starts at START_TIME. */
export function setUpTestServer(environment?: Record<string, string>): TestServer {
  const server = {} as TestServer;
  beforeAll(async () => {
    Object.assign(server, await startTestServer({ regionDirectory: await writeRegionDirectory(), environment }));
  });
  beforeEach(() => server.clock.setTime(START_TIME));
  afterAll(() => server.close());
  return server;
}
