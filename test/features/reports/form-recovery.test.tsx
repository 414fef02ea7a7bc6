import { act, screen } from '@testing-library/react-native';
import { AppState, type AppStateStatus } from 'react-native';

import { getInterruptedForm } from '@/features/reports/queue/interrupted-form';
import { HOUR_MS } from '@/shared/time/london-time';
import type { FakePlatform } from '@test/fakes/fake-platform';
import { createSignedInPlatform, SESSION } from '@test/support/accounts';
import { enterText, pressButton } from '@test/support/interactions';

import { openStoredQueue, startApp, stubReportServer } from './report-fixtures';

const DESCRIPTION = 'The cover is cracked.';
const appStateListeners = new Set<(state: AppStateStatus) => void>();

let platform: FakePlatform;

beforeEach(async () => {
  jest.mocked(AppState.addEventListener).mockImplementation((_event, listener) => {
    appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  });
  stubReportServer();
  platform = await createSignedInPlatform();
});

/** Types a description, takes the app through `appStates`, and then ends it. */
async function interruptForm(appStates: AppStateStatus[] = ['background']) {
  await startApp(platform, 'ReportDamage');
  await enterText('Describe it', DESCRIPTION);
  for (const appState of appStates) await act(async () => appStateListeners.forEach((listener) => listener(appState)));
  screen.unmount();
}

const getDescription = () => screen.getByLabelText('Describe it').props.value;

test('input survives the end of the app in the background', async () => {
  await interruptForm();

  await startApp(platform, 'ReportDamage');

  expect(getDescription()).toBe(DESCRIPTION);
});

test('the photo that was being taken joins the restored form', async () => {
  await interruptForm();
  platform.photos.recoverPhotos.mockResolvedValue([{ uri: 'file:///cache/camera.jpg', width: 800, height: 600 }]);

  await startApp(platform, 'ReportDamage');

  expect(screen.getByRole('button', { name: 'Remove photo 1' })).toBeOnTheScreen();
});

test('restored input counts as unsaved', async () => {
  await interruptForm();
  await startApp(platform, 'ReportDamage');

  await pressButton('Back');

  expect(platform.requestConfirmation).toHaveBeenCalled();
});

test('nothing is kept once the app has returned to the foreground', async () => {
  await interruptForm(['background', 'active']);

  await startApp(platform, 'ReportDamage');

  expect(getDescription()).toBe('');
});

test('input older than an hour is not restored', async () => {
  await interruptForm();
  jest.setSystemTime(Date.now() + HOUR_MS + 1);

  await startApp(platform, 'ReportDamage');

  expect(getDescription()).toBe('');
});

test('a form opened for another stop starts empty', async () => {
  await interruptForm();

  await startApp(platform, 'ReportDamage', { stopId: 'south' });

  expect(getDescription()).toBe('');
});

test("the input is erased with the account's reports", async () => {
  await interruptForm();

  await openStoredQueue(platform).eraseReports();

  expect(await getInterruptedForm(SESSION.userId).read()).toBeUndefined();
});
