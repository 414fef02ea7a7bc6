import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';

import type { FakePlatform } from '@test/fakes/fake-platform';
import {
  completeSignIn,
  createSignedInPlatform,
  createSignInStubs,
  readAllStorage,
  UNREGISTERED_PROFILE,
} from '@test/support/accounts';
import { advanceTime } from '@test/support/clock';
import { pressButton, settleApp } from '@test/support/interactions';
import { replyNever, replyWith, replyWithProblem, type RecordedRequest } from '@test/support/stub-api';

import { openStoredQueue, queueReport, startApp, stubReportServer } from './report-fixtures';

let platform: FakePlatform;
let server: ReturnType<typeof stubReportServer>;

beforeEach(async () => {
  platform = await createSignedInPlatform();
  server = stubReportServer();
});

async function listQueuedIds() {
  return ((await openStoredQueue(platform).storage.read()) ?? []).map(({ id }) => id);
}

function listSubmittedIds() {
  return [...server.reports.values()].filter((report) => !report.pendingUpload).map(({ id }) => id);
}

/** Makes the next write of a key that starts with `keyPrefix` fail. */
function failNextWrite(keyPrefix: string) {
  const setItem = jest.mocked(AsyncStorage.setItem);
  const writeItem = setItem.getMockImplementation()!;
  setItem.mockImplementation(async (key, value) => {
    if (!key.startsWith(keyPrefix)) return writeItem(key, value);
    setItem.mockImplementation(writeItem);
    throw new Error('The process was terminated');
  });
}

/** The server handles the request, and its response never arrives. */
function loseResponse(handleRequest: (request: RecordedRequest) => unknown) {
  return (request: RecordedRequest) => {
    handleRequest(request);
    return replyNever();
  };
}

test.each<[string, () => void]>([
  ['after the report is queued', () => server.api.stub({ 'POST /reports': replyNever })],
  ['after the server stores the report', () => server.api.stub({ 'POST /reports': loseResponse(server.createReport) })],
  ['during the upload', () => server.api.stub({ 'POST /reports/:id/photos': replyNever })],
  [
    'after the server stores the photos',
    () => server.api.stub({ 'POST /reports/:id/photos': loseResponse(server.storePhotos) }),
  ],
  ['after the cached list is updated', () => platform.files.deleteFile.mockImplementationOnce(replyNever)],
  ['after the photo files are deleted', () => failNextWrite('report-queue:')],
])('an interruption %s ends, after a restart, in one report, one photo and an empty queue', async (_, interrupt) => {
  await queueReport(platform, 'first');
  interrupt();
  const { unmount } = await startApp(platform, 'More');
  unmount();
  expect(await listQueuedIds()).toEqual(['first']);

  server.restore();
  await startApp(platform, 'More');

  expect([...server.reports.values()]).toMatchObject([
    { id: 'first', pendingUpload: false, photoUrls: [expect.any(String)] },
  ]);
  expect([await listQueuedIds(), platform.savedFiles.size]).toEqual([[], 0]);
});

test.each<[string, () => void]>([
  ['its photo', () => platform.files.saveFile.mockRejectedValueOnce(new Error('No space'))],
  ['the queue', () => failNextWrite('report-queue:')],
])('a failure to store %s rejects the save and leaves nothing behind', async (_, interrupt) => {
  interrupt();

  await expect(queueReport(platform, 'first')).rejects.toThrow();

  expect([await listQueuedIds(), platform.savedFiles.size]).toEqual([[], 0]);
});

test('reports wait offline, and are sent oldest first on reconnection from any screen', async () => {
  platform.setOnline(false);
  await queueReport(platform, 'older');
  await advanceTime(1000);
  await queueReport(platform, 'newer');
  await startApp(platform, 'More');
  expect(server.api.getRequests('POST /reports')).toEqual([]);

  platform.setOnline(true);
  await settleApp();

  const postRoutes = server.api.requests.map(({ route }) => route).filter((route) => route.startsWith('POST'));
  expect(postRoutes).toEqual([
    'POST /reports',
    'POST /reports/older/photos',
    'POST /reports',
    'POST /reports/newer/photos',
  ]);
});

test.each([503, 429, 408])('after a %i the report stays pending, and is sent a minute later', async (status) => {
  await queueReport(platform, 'first');
  server.api.stub({ 'POST /reports/:id/photos': replyWithProblem(status, 'failure') });
  await startApp(platform, 'MyReports');
  expect(screen.getByRole('button', { name: /^Shelter, Pending/ })).toBeOnTheScreen();

  server.restore();
  await advanceTime(60_000);
  await settleApp();

  expect(screen.getByRole('button', { name: /^Shelter, Submitted/ })).toBeOnTheScreen();
});

test("a proxy's page with status 200 does not count as delivery", async () => {
  await queueReport(platform, 'first');
  server.api.stub({ 'POST /reports': replyWith(200, '<html>Back soon</html>') });

  await startApp(platform, 'More');

  expect([await listQueuedIds(), platform.savedFiles.size]).toEqual([['first'], 1]);
});

test('"Try now" sends a pending report at once', async () => {
  await queueReport(platform, 'first');
  server.api.stub({ 'POST /reports': replyWithProblem(503, 'failure') });
  await startApp(platform, 'MyReports');
  server.restore();

  await pressButton('Try now');

  expect(listSubmittedIds()).toEqual(['first']);
});

test('a refused report keeps its message, is not retried and does not block later ones', async () => {
  await queueReport(platform, 'refused');
  await queueReport(platform, 'later');
  server.api.stub({ 'POST /reports/refused/photos': replyWithProblem(422, 'invalid_photo') });

  await startApp(platform, 'MyReports');
  await advanceTime(120_000);

  expect(screen.getByRole('button', { name: /^Shelter, Not sent.*photo couldn't be read/ })).toBeOnTheScreen();
  expect(server.api.getRequests('POST /reports/refused/photos')).toHaveLength(1);
  expect(listSubmittedIds()).toEqual(['later']);
});

test('a report whose photo file is lost does not block later ones', async () => {
  await queueReport(platform, 'damaged');
  await queueReport(platform, 'later');
  platform.files.appendFilePart.mockRejectedValueOnce(new Error('No such file'));

  await startApp(platform, 'More');

  expect([await listQueuedIds(), listSubmittedIds()]).toEqual([['damaged'], ['later']]);
});

describe('after a 401', () => {
  beforeEach(async () => {
    await queueReport(platform, 'first');
    server.api.stub({ 'POST /reports': replyWithProblem(401, 'unauthenticated') });
    await startApp(platform, 'MyReports');
    server.restore();
    await pressButton('Sign in');
  });

  test('the queue resumes when the same account signs in', async () => {
    await completeSignIn();
    await settleApp();

    expect(listSubmittedIds()).toEqual(['first']);
  });

  test('another account neither sees nor sends the queue', async () => {
    server.api.stub(createSignInStubs({ ...UNREGISTERED_PROFILE, userId: 'owen-id' }));

    await completeSignIn();

    expect(screen.getByText('No reports yet')).toBeOnTheScreen();
    expect(await listQueuedIds()).toEqual(['first']);
  });
});

describe('a pending report', () => {
  beforeEach(async () => {
    await queueReport(platform, 'first');
    server.api.stub({ 'POST /reports': replyNever, 'DELETE /me': {} });
    await startApp(platform, 'Account');
  });

  test('survives sign-out', async () => {
    await pressButton('Sign out');

    expect([await listQueuedIds(), platform.savedFiles.size]).toEqual([['first'], 1]);
  });

  test('is erased with the account', async () => {
    await pressButton('Delete account');

    expect(await readAllStorage()).not.toContain('megan');
    expect(platform.savedFiles.size).toBe(0);
  });
});
