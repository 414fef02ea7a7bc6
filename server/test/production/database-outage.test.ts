import { afterEach, expect, test } from 'vitest';
import { runAsAdministrator } from '../../dev/database-administration.js';
import { importRegion } from '../../src/region/import-region.js';
import { REGION_INFO, writeRegionDirectory } from '../support/region-directory.js';
import { setUpTestServer } from '../support/server.js';

const server = setUpTestServer();

/** Ends every connection to the test database and refuses new ones. */
function startOutage() {
  return runAsAdministrator(server.context.config.databaseUrl, async (client, databaseName) => {
    await client.query(`alter database ${databaseName} allow_connections false`);
    await client.query(
      'select pg_terminate_backend(pid, 5000) from pg_stat_activity where datname = $1 and usename = current_user',
      [databaseName],
    );
  });
}

function endOutage() {
  return runAsAdministrator(server.context.config.databaseUrl, (client, databaseName) =>
    client.query(`alter database ${databaseName} allow_connections true`),
  );
}

const waitForRecovery = () => expect.poll(async () => (await server.api.get('/feed')).status).toBe(200);

afterEach(endOutage);

test('keeps planning from memory during an outage', async () => {
  await startOutage();

  const { body } = await server.api.post('/journeys').send({
    mode: 'transit',
    from: { label: 'Market', lat: 52, lon: -1.5001, stopId: 'A' },
    to: { label: 'Hospital', lat: 52.02, lon: -1.5001, stopId: 'C' },
  });

  expect(body.options[0].legs).toMatchObject([{ mode: 'bus', routeNumber: '5' }]);
});

test('a route that needs the database answers 503 during an outage', async () => {
  await startOutage();

  expect((await server.api.get('/feed')).body).toMatchObject({ status: 503, code: 'database_unavailable' });
});

test('the readiness check reports an outage without failing', async () => {
  await startOutage();

  expect(await server.api.get('/health/ready')).toMatchObject({ status: 200, body: { isDatabaseReachable: false } });
});

test('queries succeed again after an outage', async () => {
  await startOutage();
  await endOutage();

  await waitForRecovery();
});

test('loads an import that follows an outage', async () => {
  const files = { 'region.json': JSON.stringify({ ...REGION_INFO, name: 'Newbury' }) };
  const directory = await writeRegionDirectory({ files });
  await startOutage();
  await endOutage();
  await waitForRecovery();

  await importRegion({ database: server.context.database, directory, clock: server.clock });

  await expect.poll(() => server.context.regionStore.getRegion().info.name).toBe('Newbury');
});
