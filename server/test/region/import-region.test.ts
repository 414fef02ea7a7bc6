import { sql } from 'kysely';
import { afterAll, beforeAll, beforeEach, describe, expect, test, vi } from 'vitest';
import { createLogger } from '../../src/logger.js';
import { buildRegionData } from '../../src/region/build-region.js';
import { importRegion } from '../../src/region/import-region.js';
import { createRegionStore } from '../../src/region/region-store.js';
import { createTestClock } from '../support/clock.js';
import { FEED_FILES, REGION_INFO, writeRegionDirectory, type Files } from '../support/region-directory.js';
import { startTestServer, type TestServer } from '../support/server.js';
import { addTrips } from './gtfs/feed-fixtures.js';

const WAIT_OPTIONS = { timeout: 15_000 };

let server: TestServer;

async function importNamedRegion(
  name: string,
  { feedFiles, now = '2027-06-01T12:00:00Z' }: { feedFiles?: Files; now?: string } = {},
) {
  const directory = await writeRegionDirectory({
    files: { 'region.json': JSON.stringify({ ...REGION_INFO, name }) },
    feedFiles,
  });
  const lines: string[] = [];
  await importRegion({
    database: server.context.database,
    directory,
    clock: createTestClock(now),
    reportProgress: (line) => lines.push(line),
  });
  return { directory, output: lines.join('\n') };
}

/** Loads the stored region as a server does at start. `reload` stands for a notification. */
async function loadStore() {
  const subscribe = vi.fn();
  const store = await createRegionStore({
    database: server.context.database,
    notifications: { subscribe },
    logger: createLogger('silent'),
  });
  return { ...store, reload: subscribe.mock.calls[0][1] as () => Promise<void> };
}

const getStoredName = async () => (await loadStore()).getRegion().info.name;
const waitForServedName = (name: string) =>
  vi.waitFor(async () => expect((await server.api.get('/region')).body.name).toBe(name), WAIT_OPTIONS);

beforeAll(async () => {
  server = await startTestServer();
});
beforeEach(async () => {
  await importNamedRegion('Original');
  await waitForServedName('Original');
});
afterAll(() => server.close());

test('a server loads exactly what the import built', async () => {
  const { directory } = await importNamedRegion('Testbury');

  expect((await loadStore()).getRegion()).toMatchObject((await buildRegionData(directory)).data);
});

describe('the summary', () => {
  test('counts what was imported', async () => {
    expect((await importNamedRegion('Testbury')).output).toContain('bus stops: 4, stations: 1, Park & Ride sites: 0');
  });

  test('counts and explains a repair', async () => {
    const feedFiles = addTrips({ id: 'X', calls: 'A 23:59, C 00:09' }, { id: 'Y', calls: 'A 23:58, C 00:08' });

    expect((await importNamedRegion('Testbury', { feedFiles })).output).toContain(
      'Repaired\n  bus.zip: trips whose times wrap at midnight, continued past 24:00 (2; first: trip_id "X")',
    );
  });

  test('warns of an expired timetable with its last date', async () => {
    const { output } = await importNamedRegion('Testbury', { now: '2028-01-01T00:00:00Z' });

    expect(output).toContain('Warning: bus.zip has expired; its last date is 2027-12-31');
  });

  test("does not warn on the timetable's last date", async () => {
    expect((await importNamedRegion('Testbury', { now: '2027-12-31T23:00:00Z' })).output).not.toContain('Warning');
  });
});

describe('an import changes nothing', () => {
  test('when a file is refused', async () => {
    const feedFiles = { 'stop_times.txt': `${FEED_FILES['stop_times.txt']}T1,soon,soon,C,4` };

    await expect(importNamedRegion('Refused', { feedFiles })).rejects.toThrow('stop_times.txt row 10');

    expect(await getStoredName()).toBe('Original');
  });

  test('when its connection is killed half-way through the transaction', async () => {
    const { database } = server.context;
    await database.transaction().execute(async (blocker) => {
      // The import deletes from region_imports, then waits for this lock.
      await sql`lock table region_parts in exclusive mode`.execute(blocker);
      const rejection = expect(importNamedRegion('Killed')).rejects.toThrow();
      await vi.waitFor(async () => {
        const { rows } = await sql`
          select pg_terminate_backend(pid) from pg_stat_activity
          where datname = current_database() and wait_event_type = 'Lock'`.execute(database);
        expect(rows).toHaveLength(1);
      }, WAIT_OPTIONS);
      await rejection;
    });

    expect(await getStoredName()).toBe('Original');
  });
});

test('two concurrent imports leave one complete region', async () => {
  await Promise.all([importNamedRegion('First'), importNamedRegion('Second')]);

  expect(['First', 'Second']).toContain(await getStoredName());
});

describe('a running server', () => {
  test('switches to a new import without failing a request', async () => {
    const statuses = new Set<number>();
    const importing = importNamedRegion('Next');

    await vi.waitFor(
      async () => {
        const { status, body } = await server.api.get('/region');
        statuses.add(status);
        expect(body.name).toBe('Next');
      },
      { ...WAIT_OPTIONS, interval: 1 },
    );
    await importing;

    expect([...statuses]).toEqual([200]);
  });

  test('catches up with an import that it missed while disconnected', async () => {
    const { database } = server.context;
    // A changed version with no notification is what a missed import looks like.
    const { version } = await database
      .updateTable('regionImports')
      .set({ version: sql`gen_random_uuid()` })
      .returning('version')
      .executeTakeFirstOrThrow();

    await sql`
      select pg_terminate_backend(pid) from pg_stat_activity
      where datname = current_database() and query ilike 'listen%'`.execute(database);

    await vi.waitFor(() => expect(server.context.regionStore.getRegion().version).toBe(version), WAIT_OPTIONS);
  });

  test('keeps its region when the next one cannot be loaded', async () => {
    const { database } = server.context;
    const store = await loadStore();
    await database
      .updateTable('regionParts')
      .set({ content: Buffer.from('corrupt') })
      .execute();
    await database
      .updateTable('regionImports')
      .set({ version: sql`gen_random_uuid()` })
      .execute();

    await expect(store.reload()).rejects.toThrow();

    expect(store.getRegion().info.name).toBe('Original');
  });
});

describe('a starting server says what to run', () => {
  test('when nothing has been imported', async () => {
    await server.context.database.deleteFrom('regionImports').execute();

    expect((await loadStore()).getRegion).toThrow('No region has been imported. Run the "import-region" command.');
  });

  test('when the stored format is not its own', async () => {
    await server.context.database.updateTable('regionImports').set({ formatVersion: 0 }).execute();

    expect((await loadStore()).getRegion).toThrow('The stored region has format 0');
  });
});
