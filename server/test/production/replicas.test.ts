import { expect, test, vi } from 'vitest';
import { importRegion } from '../../src/region/import-region.js';
import { signIn } from '../support/accounts.js';
import { REGION_INFO, writeRegionDirectory } from '../support/region-directory.js';
import { setUpTestServer } from '../support/server.js';

const server = setUpTestServer();

async function importRenamedRegion(name: string) {
  const directory = await writeRegionDirectory({ files: { 'region.json': JSON.stringify({ ...REGION_INFO, name }) } });
  await importRegion({ database: server.context.database, directory, clock: server.clock });
}

test('a session that ends on one replica is refused by another', async () => {
  const replica = await server.startReplica();
  const traveller = await signIn(server);
  const getAccountOnReplica = () => replica.api.get('/me').auth(traveller.token, { type: 'bearer' });
  await getAccountOnReplica().expect(200);

  await traveller.post('/auth/logout');

  expect((await getAccountOnReplica()).status).toBe(401);
});

test('every replica switches to a new import without a restart', async () => {
  const replica = await server.startReplica();

  await importRenamedRegion('Newbury');

  for (const { api } of [server, replica]) {
    await expect.poll(async () => (await api.get('/region')).body.name).toBe('Newbury');
  }
});

test('an import during traffic drops no request', async () => {
  const statuses = new Set<number>();
  const importTask = importRenamedRegion('Busybury');

  await vi.waitUntil(
    async () => {
      statuses.add((await server.api.get('/departures?stopId=A')).status);
      return server.context.regionStore.getRegion().info.name === 'Busybury';
    },
    { interval: 1, timeout: 20_000 },
  );
  await importTask;

  expect([...statuses]).toEqual([200]);
});
