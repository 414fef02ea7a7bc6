import { act, fireEvent, screen } from '@testing-library/react-native';

import { createFakePlatform } from '@test/fakes/fake-platform';
import { createSignedInPlatform } from '@test/support/accounts';
import { advanceTime } from '@test/support/clock';
import { enterText, pressButton, settleApp } from '@test/support/interactions';
import { getCurrentRoute } from '@test/support/render';

import { startApp, stubReportServer } from './report-fixtures';

let server: ReturnType<typeof stubReportServer>;

beforeEach(() => {
  server = stubReportServer();
});

async function openForm(state: Parameters<typeof createFakePlatform>[0] = {}, stopId?: string) {
  const platform = await createSignedInPlatform(state);
  await startApp(platform, 'ReportDamage', { stopId });
  return platform;
}

async function fillForm() {
  fireEvent.press(screen.getByRole('radio', { name: 'Timetable case' }));
  await enterText('Describe it', 'The cover is cracked.');
  await pressButton(/^Camera/);
}

const listSources = () =>
  screen
    .queryAllByRole('button', { name: /^(Camera|Library)/ })
    .map((button) => button.props.accessibilityLabel.split(',')[0]);

test('sign-in is required', async () => {
  await startApp(createFakePlatform(), 'ReportDamage');

  expect(screen.getByText('Sign in to report damage')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Send report' })).toBeNull();
});

test('the nearest of two stops with one name is suggested, with its direction', async () => {
  await openForm();

  expect(screen.getByLabelText(/^High Street, towards Hospital, Nearest stop/)).toBeOnTheScreen();
});

test('a stop from the Stop sheet is kept even if another is nearer', async () => {
  await openForm({}, 'south');

  expect(screen.getByLabelText('High Street, towards Town, Bus stop')).toBeOnTheScreen();
});

test('a suggested stop does not count as unsaved input', async () => {
  const platform = await openForm();

  await pressButton('Back');

  expect(platform.requestConfirmation).not.toHaveBeenCalled();
});

test('an empty form names everything that is missing', async () => {
  await openForm({ locationPermission: 'denied' });

  await pressButton('Send report');

  for (const message of [
    'Choose the stop',
    "Choose what's wrong",
    'Describe it in at least 10 characters',
    'Add at least one photo',
    'Check the 4 marked answers',
  ]) {
    expect(screen.getByText(message)).toBeOnTheScreen();
  }
});

test('a complete report is sent and leads to My reports', async () => {
  await openForm();
  await fillForm();

  await pressButton('Send report');

  expect(getCurrentRoute()).toMatchObject({ name: 'MyReports' });
  expect([...server.reports.values()]).toMatchObject([
    { stopId: 'north', category: 'timetableCase', description: 'The cover is cracked.', pendingUpload: false },
  ]);
});

test.each([
  [9, 0],
  [10, 1],
  [500, 1],
  [501, 0],
])('a description of %i characters sends %i reports', async (characterCount, expectedCount) => {
  await openForm();
  await fillForm();
  await enterText('Describe it', 'x'.repeat(characterCount));

  await pressButton('Send report');

  expect(server.reports.size).toBe(expectedCount);
});

test('a double tap in the stop picker closes only the picker', async () => {
  await openForm();
  await pressButton('Change stop');
  const button = screen.getByRole('button', { name: 'Use this stop' });

  // Both taps arrive before the next render, as they do while the screen slides away.
  act(() => {
    fireEvent.press(button);
    fireEvent.press(button);
  });
  await settleApp();

  expect(getCurrentRoute()).toMatchObject({ name: 'ReportDamage' });
});

test('a failure to save is shown and keeps the input', async () => {
  const platform = await openForm();
  await fillForm();
  platform.files.saveFile.mockRejectedValueOnce(new Error('No space'));

  await pressButton('Send report');

  expect(screen.getByText(/couldn't save your report/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Describe it')).toHaveDisplayValue('The cover is cracked.');
});

test('an open report at the stop is mentioned', async () => {
  server.api.stub({
    'GET /reports/open': { reports: [{ category: 'lighting', status: 'scheduled', reportedOn: '2027-01-06' }] },
  });

  await openForm();

  expect(screen.getByText('Lighting was reported here on 6 January. Repair scheduled.')).toBeOnTheScreen();
});

describe('photos', () => {
  test.each([
    [{}, ['Camera', 'Library']],
    [{ cameraPermission: 'denied' }, ['Library']],
    [{ libraryPermission: 'denied' }, ['Camera']],
  ] as const)('with the permissions %j, the sources are %j', async (state, expectedSources) => {
    await openForm(state);

    expect(listSources()).toEqual(expectedSources);
  });

  test('with neither source allowed, the form links to settings', async () => {
    const platform = await openForm({ cameraPermission: 'denied', libraryPermission: 'denied' });

    await pressButton('Open settings');

    expect(platform.openSettings).toHaveBeenCalled();
  });

  test('a source that is refused at the prompt is no longer offered', async () => {
    const platform = await openForm({ cameraPermission: 'undetermined' });
    platform.state.cameraPermission = 'denied';

    await pressButton(/^Camera/);

    expect(listSources()).toEqual(['Library']);
  });

  test('a photo is resized to 2048 pixels', async () => {
    const platform = await openForm();

    await pressButton(/^Library/);

    expect(platform.photos.resizePhoto).toHaveBeenCalledWith(expect.anything(), 2048, expect.any(Number));
  });

  test('a photo that stays above 5 MB is refused', async () => {
    const platform = await openForm();
    platform.photos.resizePhoto.mockImplementation(async (photo) => ({ ...photo, byteCount: 5 * 1024 * 1024 + 1 }));

    await pressButton(/^Library/);

    expect(screen.getByText(/couldn't use that photo/)).toBeOnTheScreen();
    expect(screen.queryByLabelText('Photo 1')).toBeNull();
  });

  test('no source is offered while there are three', async () => {
    await openForm();

    for (let count = 0; count < 3; count++) await pressButton(/^Camera/);
    expect(listSources()).toEqual([]);

    await pressButton('Remove photo 2');
    expect(listSources()).toEqual(['Camera', 'Library']);
  });
});

test('the suggested stop is nearest to where the traveller is now, not to an earlier fix', async () => {
  stubReportServer();
  const platform = await createSignedInPlatform();
  await startApp(platform, 'Services');
  await advanceTime(20_000);
  platform.setPosition({ lat: 52.0005, lon: -1 });

  await pressButton(/^Report damage/);

  expect(screen.getByText('High Street, towards Town')).toBeOnTheScreen();
});
