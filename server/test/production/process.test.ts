import { once } from 'node:events';
import { request } from 'node:http';
import { createInterface } from 'node:readline';
import { expect, onTestFinished, test, vi } from 'vitest';
import { replaceDatabaseName } from '../../dev/database-administration.js';
import { createTestDatabase } from '../support/database.js';
import { runProgram, spawnProgram } from '../support/process.js';
import { setUpTestServer } from '../support/server.js';

const server = setUpTestServer();

function buildEnvironment(databaseUrl = server.context.config.databaseUrl) {
  const { smtpUrl, mailFrom } = server.context.config;
  return { DATABASE_URL: databaseUrl, SMTP_URL: smtpUrl, MAIL_FROM: mailFrom, HOST: '127.0.0.1', PORT: '0' };
}

test('refuses to start without configuration', async () => {
  expect(await runProgram('src/main.ts', [], {})).toMatchObject({
    exitCode: 1,
    stderr: expect.stringContaining('DATABASE_URL is not set'),
  });
});

test('refuses to start with pending migrations, and names them', async () => {
  const { databaseUrl, close } = await createTestDatabase({ isMigrated: false });
  onTestFinished(close);

  expect(await runProgram('src/main.ts', [], buildEnvironment(databaseUrl))).toMatchObject({
    exitCode: 1,
    stderr: expect.stringMatching(/^Pending migrations: 0001-/),
  });
});

test('says in one line what to set when PostgreSQL refuses the login', async () => {
  const databaseUrl = replaceDatabaseName(server.context.config.databaseUrl, 'hereabouts_missing');

  const { stderr } = await runProgram('src/main.ts', [], buildEnvironment(databaseUrl));

  expect(stderr).toMatch(/^PostgreSQL at .* refused the login .* Set DATABASE_URL .*\n$/);
});

test('finishes a request in flight after SIGTERM, then exits', async () => {
  const child = spawnProgram('src/main.ts', buildEnvironment());
  onTestFinished(() => void child.kill('SIGKILL'));
  const exit = once(child, 'exit');
  const logEntries: { msg: string; port?: number }[] = [];
  createInterface(child.stdout).on('line', (line) => logEntries.push(JSON.parse(line)));
  const waitForLogEntry = (message: string) =>
    vi.waitUntil(() => logEntries.find(({ msg }) => msg === message), 25_000);
  const { port } = await waitForLogEntry('server started');

  // "100 Continue" shows that the server has accepted the request, whose body is sent only after the signal.
  const headers = {
    'Content-Type': 'application/json',
    Authorization: `Bearer ${server.apiKey}`,
    Expect: '100-continue',
  };
  const pendingRequest = request({ host: '127.0.0.1', port, method: 'POST', path: '/ingest/feed-posts', headers });
  await once(pendingRequest, 'continue');
  child.kill('SIGTERM');
  await waitForLogEntry('server stopping');
  const [response] = await once(pendingRequest.end('{"text":"Roadworks"}'), 'response');
  response.resume();

  expect(response.statusCode).toBe(201);
  expect(await exit).toEqual([0, null]);
});
