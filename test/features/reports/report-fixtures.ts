import { QueryClient } from '@tanstack/react-query';

import { ReportQueue } from '@/features/reports/queue/report-queue';
import type { ScreenParams } from '@/navigation/routes';
import type { Schema } from '@/shared/api/types';
import type { FakePlatform } from '@test/fakes/fake-platform';
import { createSignInStubs, SESSION } from '@test/support/accounts';
import { settleApp } from '@test/support/interactions';
import { renderScreen } from '@test/support/render-screen';
import { stubApi, type RecordedRequest } from '@test/support/stub-api';

const STOP_FIELDS = { code: '', name: 'High Street', type: 'bus', routeIds: [], boardingStopIds: [], lon: -1 };
const STOPS = [
  { ...STOP_FIELDS, id: 'south', directionLabel: 'towards Town', lat: 52.0004 },
  { ...STOP_FIELDS, id: 'north', directionLabel: 'towards Hospital', lat: 52.0002 },
];

export function buildReport(overrides: Partial<Schema<'Report'>> = {}): Schema<'Report'> {
  return {
    id: 'report-1',
    userId: SESSION.userId,
    stopId: 'north',
    stopName: 'High Street, towards Hospital',
    lat: 52,
    lon: -1,
    category: 'shelter',
    description: 'The side panel is smashed.',
    photoUrls: [],
    status: 'submitted',
    history: [],
    pendingUpload: false,
    createdAt: '2027-01-06T09:00:00Z',
    ...overrides,
  };
}

/** Stubs the report routes with the server's idempotency rules. */
export function stubReportServer() {
  const reports = new Map<string, Schema<'Report'>>();

  function createReport({ body }: RecordedRequest) {
    if (reports.get(body.id)?.pendingUpload !== false)
      reports.set(body.id, buildReport({ ...body, pendingUpload: true }));
    return reports.get(body.id);
  }

  function storePhotos({ route, body }: RecordedRequest) {
    const report = reports.get(route.split('/')[2]!)!;
    const photoUrls = report.pendingUpload ? body.getAll('photos') : report.photoUrls;
    reports.set(report.id, { ...report, photoUrls, pendingUpload: false });
    return { photoUrls };
  }

  const stubs = {
    ...createSignInStubs(),
    'GET /stops': { stops: STOPS, routes: [] },
    'GET /reports': () => ({ reports: [...reports.values()].reverse() }),
    'GET /reports/open': { reports: [] },
    'POST /reports': createReport,
    'POST /reports/:id/photos': storePhotos,
  };
  const api = stubApi(stubs);
  return { api, reports, createReport, storePhotos, restore: () => api.stub(stubs) };
}

/** The queue as it is stored, independently of a running app. */
export function openStoredQueue(platform: FakePlatform) {
  return new ReportQueue(SESSION.userId, platform.files, new QueryClient());
}

export function queueReport(platform: FakePlatform, id: string) {
  const { stopId, stopName, category, description } = buildReport();
  return openStoredQueue(platform).saveReport({
    id,
    stopId,
    stopName,
    category,
    description,
    photos: [{ uri: 'file:///cache/photo.jpg' }],
  });
}

export async function startApp<Name extends keyof ScreenParams>(
  platform: FakePlatform,
  name: Name,
  params?: ScreenParams[Name],
) {
  const app = await renderScreen(name, params, { platform });
  await settleApp();
  return app;
}
