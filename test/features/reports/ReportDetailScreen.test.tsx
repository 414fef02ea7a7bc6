import { screen } from '@testing-library/react-native';

import { mergeReports, summariseReports } from '@/features/reports/list/report-items';
import type { FakePlatform } from '@test/fakes/fake-platform';
import { createSignedInPlatform } from '@test/support/accounts';
import { pressButton } from '@test/support/interactions';

import { buildReport, openStoredQueue, queueReport, startApp, stubReportServer } from './report-fixtures';

let platform: FakePlatform;
let server: ReturnType<typeof stubReportServer>;

beforeEach(async () => {
  platform = await createSignedInPlatform();
  server = stubReportServer();
});

test("a report shows its dated history with the council's notes", async () => {
  const history = [{ status: 'scheduled' as const, changedAt: '2027-01-07T10:30:00Z', note: 'Next week' }];
  server.reports.set('report-1', buildReport({ status: 'scheduled', history }));

  await startApp(platform, 'ReportDetail', { reportId: 'report-1' });

  expect(screen.getByLabelText('Scheduled, Thu 7 Jan, 10:30, Next week')).toBeOnTheScreen();
});

test('a report whose photos never arrived is not listed as submitted', () => {
  expect(mergeReports([], [buildReport({ pendingUpload: true })], platform.files, 'token')).toEqual([]);
});

test('the summary counts unsent reports and scheduled repairs', async () => {
  await queueReport(platform, 'queued');
  const queuedReports = (await openStoredQueue(platform).storage.read())!;

  const items = mergeReports(queuedReports, [buildReport({ status: 'scheduled' })], platform.files, 'token');

  expect(summariseReports(items)).toBe('1 waiting to send · 1 repair scheduled');
});

describe('a refused report', () => {
  beforeEach(async () => {
    await queueReport(platform, 'refused');
    await openStoredQueue(platform).setRefusal('refused', 'Please replace the photo.');
    await startApp(platform, 'ReportDetail', { reportId: 'refused' });
  });

  test('can be sent again', async () => {
    await pressButton('Send again');

    expect(server.reports.get('refused')?.pendingUpload).toBe(false);
  });

  test('can be discarded, with its photo', async () => {
    await pressButton('Discard report');

    expect([await openStoredQueue(platform).storage.read(), platform.savedFiles.size]).toEqual([[], 0]);
  });

  test('can be edited, and is then sent under the same id with only its new photo', async () => {
    const [previousFileName] = platform.savedFiles.keys();
    await pressButton('Edit report');
    await pressButton('Remove photo 1');
    await pressButton(/^Camera/);

    await pressButton('Send report');

    expect([...server.reports.values()]).toMatchObject([
      { id: 'refused', photoUrls: [expect.not.stringContaining(previousFileName!)] },
    ]);
    expect(platform.savedFiles.size).toBe(0);
  });
});
