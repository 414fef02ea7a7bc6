import { randomUUID } from 'node:crypto';
import { beforeEach, expect, test } from 'vitest';
import { signIn, type Traveller } from '../../support/accounts.js';
import { signInOfficer } from '../../support/officer.js';
import { buildReportRequest, submitReport } from '../../support/reports.js';
import { setUpTestServer } from '../../support/server.js';

const server = setUpTestServer();
let officer: Awaited<ReturnType<typeof signInOfficer>>;
let traveller: Traveller;

beforeEach(async () => {
  await server.context.database.deleteFrom('reports').execute();
  [officer, traveller] = [await signInOfficer(server), await signIn(server)];
});

const getTravellerReport = async () => (await traveller.get('/reports')).body.reports[0];

async function listQueuedIds(query = '') {
  const { text } = await officer.get(`/admin/reports${query}`);
  return [...text.matchAll(/href="\/admin\/reports\/([\w-]+)"/g)].map((match) => match[1]);
}

test('the queue lists open reports, oldest first', async () => {
  const older = await submitReport(server, traveller);
  server.clock.advanceMinutes(1);
  const newer = await submitReport(server, traveller);
  const resolved = await submitReport(server, traveller);
  await officer.post(`/admin/reports/${resolved.id}/status`, { status: 'resolved', expectedVersion: 1 });

  expect(await listQueuedIds()).toEqual([older.id, newer.id]);
});

test('the queue omits a report whose photos have not arrived', async () => {
  await traveller.post('/reports', buildReportRequest(server)).expect(201);

  expect(await listQueuedIds('?status=all')).toEqual([]);
});

test('the queue filters by category', async () => {
  await submitReport(server, traveller, { category: 'shelter' });
  const lighting = await submitReport(server, traveller, { category: 'lighting' });

  expect(await listQueuedIds('?category=lighting')).toEqual([lighting.id]);
});

test('the 51st report is on the second page', async () => {
  const { database } = server.context;
  await submitReport(server, traveller);
  const row = await database.selectFrom('reports').selectAll().executeTakeFirstOrThrow();
  await database
    .insertInto('reports')
    .values(Array.from({ length: 50 }, () => ({ ...row, id: randomUUID() })))
    .execute();

  expect([(await listQueuedIds()).length, (await listQueuedIds('?page=2')).length]).toEqual([50, 1]);
});

test("a traveller's text is shown as text", async () => {
  const report = await submitReport(server, traveller, { description: '<b>Broken</b> panel' });

  expect((await officer.get(`/admin/reports/${report.id}`)).text).toContain('&lt;b&gt;Broken&lt;/b&gt; panel');
});

test("a report links to the stop's other open reports", async () => {
  const [report, other] = [await submitReport(server, traveller), await submitReport(server, traveller)];

  expect((await officer.get(`/admin/reports/${report.id}`)).text).toContain(`href="/admin/reports/${other.id}"`);
});

test('the reporter sees a new status and its note', async () => {
  const { id } = await submitReport(server, traveller);

  await officer.post(`/admin/reports/${id}/status`, { status: 'scheduled', expectedVersion: 1, note: 'On Friday' });

  expect(await getTravellerReport()).toMatchObject({ status: 'scheduled', history: [{}, { note: 'On Friday' }] });
});

test('the history names the officer who changed the status', async () => {
  const { id } = await submitReport(server, traveller);

  await officer.post(`/admin/reports/${id}/status`, { status: 'scheduled', expectedVersion: 1 });

  expect((await officer.get(`/admin/reports/${id}`)).text).toContain(`12 Jan 2027, 08:00, by ${officer.email}`);
});

test('a change from an out-of-date page is explained, and keeps the typed note', async () => {
  const { id } = await submitReport(server, traveller);
  await officer.post(`/admin/reports/${id}/status`, { status: 'scheduled', expectedVersion: 1 });

  const response = await officer.post(`/admin/reports/${id}/status`, {
    status: 'rejected',
    expectedVersion: 1,
    note: 'Duplicate',
  });

  expect(response).toMatchObject({
    status: 409,
    text: expect.stringMatching(/updated after you opened.*Duplicate<\/textarea>/s),
  });
});

test('a removed photo is gone for the reporter too', async () => {
  const { photoUrls } = await submitReport(server, traveller);
  await officer.get(`/admin${photoUrls[0]}`).expect('Content-Type', 'image/jpeg');

  await officer.post(`/admin${photoUrls[0]}/removal`);

  expect((await traveller.get(photoUrls[0])).status).toBe(404);
});

test('a removed description is gone for the reporter too', async () => {
  const { id } = await submitReport(server, traveller, { description: 'Jo Bloggs broke it' });

  await officer.post(`/admin/reports/${id}/description/removal`);

  expect((await getTravellerReport()).description).not.toContain('Bloggs');
});
