import { beforeEach, expect, test } from 'vitest';
import { deliverQueuedMail } from '../../../src/modules/mail/outbox.js';
import {
  changeReportStatus,
  removeReportDescription,
  removeReportPhoto,
} from '../../../src/modules/reports/moderation.js';
import { signIn, type Traveller } from '../../support/accounts.js';
import { listMail } from '../../support/mail.js';
import { buildOfficerChange } from '../../support/officer.js';
import { buildReportRequest, submitReport } from '../../support/reports.js';
import { setUpTestServer } from '../../support/server.js';

const server = setUpTestServer();
let traveller: Traveller;
let report: Awaited<ReturnType<typeof submitReport>>;

beforeEach(async () => {
  traveller = await signIn(server);
  report = await submitReport(server, traveller);
});

async function readReport() {
  return (await traveller.get('/reports')).body.reports[0];
}

test("the reporter sees a dated history with notes, and not the officer's address", async () => {
  server.clock.advanceMinutes(60);

  await changeReportStatus(server.context, report.id, buildOfficerChange('scheduled', 1, 'Next week'));

  expect((await readReport()).history).toEqual([
    { status: 'submitted', changedAt: '2027-01-12T08:00:00.000Z' },
    { status: 'scheduled', changedAt: '2027-01-12T09:00:00.000Z', note: 'Next week' },
  ]);
});

test('of two officers who change the same version, one is refused', async () => {
  const results = await Promise.allSettled([
    changeReportStatus(server.context, report.id, buildOfficerChange('resolved')),
    changeReportStatus(server.context, report.id, buildOfficerChange('rejected')),
  ]);

  expect(results.filter(({ status }) => status === 'rejected')).toMatchObject([{ reason: { code: 'stale_version' } }]);
});

test('a report cannot return to submitted', async () => {
  await changeReportStatus(server.context, report.id, buildOfficerChange('acknowledged'));

  await expect(changeReportStatus(server.context, report.id, buildOfficerChange('submitted', 2))).rejects.toMatchObject(
    { status: 422 },
  );
});

test('a report without photos does not exist for officers', async () => {
  const { body } = await traveller.post('/reports', buildReportRequest(server));

  await expect(changeReportStatus(server.context, body.id, buildOfficerChange('resolved'))).rejects.toMatchObject({
    status: 404,
  });
});

test.each([
  { status: 'resolved', expectedCount: 1 },
  { status: 'rejected', expectedCount: 1 },
  { status: 'scheduled', expectedCount: 0 },
] as const)('a change to $status sends $expectedCount e-mail with the note', async ({ status, expectedCount }) => {
  await changeReportStatus(server.context, report.id, buildOfficerChange(status, 1, 'We visited today.'));

  await deliverQueuedMail(server.context);

  expect(listMail(server, traveller.email).filter(({ text }) => text.includes('We visited today.'))).toHaveLength(
    expectedCount,
  );
});

test("a deleted account's report can still be resolved", async () => {
  await traveller.delete('/me');

  await expect(changeReportStatus(server.context, report.id, buildOfficerChange('resolved'))).resolves.toBeUndefined();
});

test('removing the only photo leaves the report submitted', async () => {
  await removeReportPhoto(server.context.database, report.id, report.photoUrls[0].split('/').at(-1)!);

  expect(await readReport()).toMatchObject({ photoUrls: [], pendingUpload: false });
});

test('a removed description is replaced by an explanation', async () => {
  await removeReportDescription(server.context.database, report.id);

  expect((await readReport()).description).toMatch(/^The council removed/);
});
