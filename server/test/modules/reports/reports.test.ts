import { beforeEach, expect, test, vi } from 'vitest';
import { consumeRateLimit, RATE_LIMITS } from '../../../src/modules/auth/rate-limits.js';
import { deleteReportsWithoutPhotos } from '../../../src/modules/reports/jobs.js';
import { changeReportStatus } from '../../../src/modules/reports/moderation.js';
import { signIn, type Traveller } from '../../support/accounts.js';
import { buildOfficerChange } from '../../support/officer.js';
import { buildReportRequest, submitReport } from '../../support/reports.js';
import { setUpTestServer } from '../../support/server.js';

const server = setUpTestServer();
let traveller: Traveller;

beforeEach(async () => {
  await server.context.database.deleteFrom('reports').execute();
  traveller = await signIn(server);
});

async function listReports() {
  return (await traveller.get('/reports')).body.reports;
}

async function listOpenReports() {
  const { stopId } = buildReportRequest(server);
  return (await (await signIn(server)).get('/reports/open').query({ stopId })).body.reports;
}

test('a report is pending until it has photos', async () => {
  const { body } = await traveller.post('/reports', buildReportRequest(server));

  expect(body).toMatchObject({ pendingUpload: true, photoUrls: [], history: [] });
});

test('a report with photos is submitted', async () => {
  const report = await submitReport(server, traveller);

  expect(await listReports()).toMatchObject([{ ...report, status: 'submitted', pendingUpload: false }]);
});

test("a report's position is its stop's, whatever the request says", async () => {
  const { lat, lon } = server.context.regionStore.getRegion().stops[0];

  const { body } = await traveller.post('/reports', buildReportRequest(server, { lat: 1, lon: 2 }));

  expect(body).toMatchObject({ lat, lon });
});

test.each([
  { length: 9, expectedStatus: 422 },
  { length: 10, expectedStatus: 201 },
  { length: 500, expectedStatus: 201 },
  { length: 501, expectedStatus: 422 },
])('a description of $length characters gets $expectedStatus', async ({ length, expectedStatus }) => {
  await traveller
    .post('/reports', buildReportRequest(server, { description: ` ${'x'.repeat(length)} ` }))
    .expect(expectedStatus);
});

test.each(['stopId', 'category'])('an unknown %s is refused', async (field) => {
  const { body } = await traveller.post('/reports', buildReportRequest(server, { [field]: 'unknown' }));

  expect(body).toMatchObject({ status: 422, errors: [{ field }] });
});

test('a category can be given by its label', async () => {
  const { body } = await traveller.post('/reports', buildReportRequest(server, { category: 'Timetable case' }));

  expect(body.category).toBe('timetableCase');
});

test('the daily limit refuses a new report but not a repeated one', async () => {
  const request = buildReportRequest(server);
  await traveller.post('/reports', request);
  for (let count = 1; count < RATE_LIMITS.reportsPerUser.points; count++) {
    await consumeRateLimit(server.context, 'reportsPerUser', traveller.userId);
  }

  await traveller.post('/reports', buildReportRequest(server)).expect(429);
  await traveller.post('/reports', request).expect(201);
});

test('concurrent copies of a request make one report', async () => {
  const request = buildReportRequest(server);

  await Promise.all(Array.from({ length: 4 }, () => traveller.post('/reports', request).expect(201)));

  expect(await listReports()).toHaveLength(1);
});

test('a report can be corrected until its photos are stored', async () => {
  const request = buildReportRequest(server);
  await traveller.post('/reports', request);

  await traveller.post('/reports', { ...request, category: 'sign' });

  expect(await listReports()).toMatchObject([{ category: 'sign' }]);
});

test('a submitted report cannot be changed by sending it again', async () => {
  const report = await submitReport(server, traveller);

  await traveller.post('/reports', { ...report, category: 'sign' }).expect(201);

  expect(await listReports()).toMatchObject([{ category: 'shelter' }]);
});

test('a submitted report can be sent again after its stop is withdrawn', async () => {
  const report = await submitReport(server, traveller);
  const region = server.context.regionStore.getRegion();
  const getRegion = vi
    .spyOn(server.context.regionStore, 'getRegion')
    .mockReturnValue({ ...region, stopsById: new Map() });

  const { body } = await traveller.post('/reports', report);
  getRegion.mockRestore();

  expect(body.stopName).toContain(region.stops[0].name);
});

test('others see only the category, status and date of an open report', async () => {
  await submitReport(server, traveller);

  expect(await listOpenReports()).toEqual([{ category: 'shelter', status: 'submitted', reportedOn: '2027-01-12' }]);
});

test('resolved reports, reports without photos and reports at other stops are not open at a stop', async () => {
  const resolvedReport = await submitReport(server, traveller);
  await changeReportStatus(server.context, resolvedReport.id, buildOfficerChange('resolved'));
  await traveller.post('/reports', buildReportRequest(server));
  await submitReport(server, traveller, { stopId: server.context.regionStore.getRegion().stops[1].id });

  expect(await listOpenReports()).toEqual([]);
});

test('the clean-up deletes only reports that have had no photo for a day', async () => {
  await traveller.post('/reports', buildReportRequest(server, { category: 'sign' }));
  await submitReport(server, traveller, { category: 'shelter' });
  server.clock.advanceMinutes(24 * 60 + 1);
  await traveller.post('/reports', buildReportRequest(server, { category: 'other' }));

  await deleteReportsWithoutPhotos(server.context);

  expect(await listReports()).toMatchObject([{ category: 'other' }, { category: 'shelter' }]);
});
