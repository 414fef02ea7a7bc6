/** The development server: the production app, with a local inbox, test logins, simulated live data and the map. */
import { randomBytes } from 'node:crypto';
import { cp, rm } from 'node:fs/promises';
import { parseArgs } from 'node:util';
import cors from 'cors';
import express from 'express';
import { createApp } from '../src/app.js';
import { parseConfig } from '../src/config.js';
import { createContext } from '../src/context.js';
import { runEntryPoint } from '../src/entry-point.js';
import { addOfficer } from '../src/modules/admin/officers.js';
import { startServer, waitForShutdownSignal } from '../src/server.js';
import { dropDatabase, getDevelopmentDatabaseUrl, replaceDatabaseName } from './database-administration.js';
import { DEVELOPMENT_API_KEY } from './development-api-key.js';
import { startLiveSimulator } from './live-simulator.js';
import { startMailCatcher } from './mail-catcher.js';
import { prepareDatabase } from './prepare-database.js';
import { prepareMapDirectory, prepareRegionDirectory } from './prepare-region.js';
import { seedSamplePosts } from './sample-posts.js';
import { SAMPLE_OFFICER_EMAIL, seedTestLogins } from './test-logins.js';

const { values: options } = parseArgs({
  options: {
    'map-output-directory': { type: 'string' },
    'no-live-simulator': { type: 'boolean' },
    'temporary-database': { type: 'boolean' },
  },
});

/** Moves the server's clock ahead, so that screenshots show a weekday morning at any hour. */
const CLOCK_OFFSET_MS = Number(process.env.CLOCK_OFFSET_MS ?? 0);

/** Run in reverse order when the server stops or fails to start. */
const cleanupTasks: (() => unknown)[] = [];

async function startDevelopmentServer(): Promise<void> {
  let databaseUrl = getDevelopmentDatabaseUrl();
  if (options['temporary-database']) {
    databaseUrl = replaceDatabaseName(databaseUrl, `hereabouts_e2e_${randomBytes(6).toString('hex')}`);
    cleanupTasks.push(() => dropDatabase(databaseUrl));
  }

  const regionDirectory = await prepareRegionDirectory();
  await prepareDatabase(databaseUrl, regionDirectory);
  const mapDirectory = await prepareMapDirectory(regionDirectory);
  if (options['map-output-directory']) {
    await rm(options['map-output-directory'], { recursive: true, force: true });
    await cp(mapDirectory, options['map-output-directory'], { recursive: true });
  }

  const mailCatcher = await startMailCatcher({ smtpPort: 0, httpPort: Number(process.env.PORT ?? 4000) + 1 });
  cleanupTasks.push(() => mailCatcher.close());

  const { context, close } = await createContext(
    parseConfig({
      HOST: '127.0.0.1',
      LOG_LEVEL: 'warn',
      ...process.env,
      DATABASE_URL: databaseUrl,
      SMTP_URL: mailCatcher.smtpUrl,
      MAIL_FROM: 'Hereabouts <travel@council.example>',
    }),
    { now: () => new Date(Date.now() + CLOCK_OFFSET_MS) },
  );
  cleanupTasks.push(close);
  const testLogins = await seedTestLogins(context);
  await addOfficer(context.database, SAMPLE_OFFICER_EMAIL);
  await seedSamplePosts(context);

  const app = express()
    .use(cors({ origin: /^http:\/\/(localhost|127\.0\.0\.1):\d+$/, exposedHeaders: '*', maxAge: 600 }))
    .use('/dev/map', express.static(mapDirectory))
    .use(createApp(context));
  const server = await startServer(app, context);
  cleanupTasks.push(() => server.stop());

  const apiUrl = `http://127.0.0.1:${server.port}`;
  if (!options['no-live-simulator']) {
    const simulator = startLiveSimulator({ apiUrl, apiKey: DEVELOPMENT_API_KEY, context });
    cleanupTasks.push(() => simulator.stop());
  }

  console.log(`\nRegion       ${context.regionStore.getRegion().info.name}`);
  console.log(`API          ${apiUrl}`);
  console.log(`Back office  ${apiUrl}/admin (sign in as ${SAMPLE_OFFICER_EMAIL})`);
  console.log(`Mail inbox   ${mailCatcher.inboxUrl}`);
  console.log('Test logins (their codes arrive in the inbox)');
  for (const { email, description } of testLogins) console.log(`  ${email}  ${description}`);
  process.send?.('ready');
}

await runEntryPoint(async () => {
  try {
    await startDevelopmentServer();
    await waitForShutdownSignal();
  } finally {
    for (const task of cleanupTasks.reverse()) await task();
  }
});
