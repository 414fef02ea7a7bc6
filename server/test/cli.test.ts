import { afterAll, beforeAll, expect, onTestFinished, test } from 'vitest';
import { createTestDatabase } from './support/database.js';
import { runProgram } from './support/process.js';
import { writeRegionDirectory } from './support/region-directory.js';
import { startTestServer, type TestServer } from './support/server.js';

let server: TestServer;
beforeAll(async () => void (server = await startTestServer({ regionDirectory: await writeRegionDirectory() })));
afterAll(() => server.close());

const runCommand = (...commandArguments: string[]) =>
  runProgram('src/cli.ts', commandArguments, { DATABASE_URL: server.context.config.databaseUrl });

const postWithKey = (key: string) =>
  server.api.post('/ingest/feed-posts').auth(key, { type: 'bearer' }).send({ text: 'Roadworks' });

test('migrate applies the migrations to an empty database', async () => {
  const { databaseUrl, close } = await createTestDatabase({ isMigrated: false });
  onTestFinished(close);

  const { stdout } = await runProgram('src/cli.ts', ['migrate'], { DATABASE_URL: databaseUrl });

  expect(stdout).toMatch(/^Applied 0001-/);
});

test('an API key works from create-api-key until revoke-api-key', async () => {
  const key = (await runCommand('create-api-key', 'signs')).stdout.trim();
  expect((await postWithKey(key)).status).toBe(201);

  await runCommand('revoke-api-key', 'signs');

  expect((await postWithKey(key)).status).toBe(401);
});

test('create-api-key refuses a name that is in use', async () => {
  expect(await runCommand('create-api-key', 'test')).toMatchObject({ exitCode: 1, stdout: '' });
});

test('an API key is stored only as a hash', async () => {
  const rows = await server.context.database.selectFrom('apiKeys').selectAll().execute();

  expect(JSON.stringify(rows)).not.toContain(server.apiKey);
});

test('import-region prints one line, without a stack trace, for a bad file', async () => {
  const directory = await writeRegionDirectory({ files: { 'region.json': '{' } });

  const { exitCode, stderr } = await runCommand('import-region', directory);

  expect({ exitCode, stderr }).toEqual({ exitCode: 1, stderr: expect.stringMatching(/^region\.json.*\n$/) });
});
