import { act, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { StopDepartures } from '@/features/departures';
import { createFakePlatform } from '@test/fakes/fake-platform';
import { advanceTime, TEST_NOW_MS } from '@test/support/clock';
import { renderWithProviders } from '@test/support/render';
import { replyNever, replyWith, replyWithProblem, stubApi } from '@test/support/stub-api';

import { buildDeparture, buildRoute, buildStop, buildTimetables } from './timetable-fixture';

const STOP = buildStop('A');
const TIMETABLES = buildTimetables(buildRoute('5', [{ calls: 'A 09:00, B 09:10' }]));
const SCHEDULED_LABEL = /^Bus 5 to Stop B, at 09:00, .*scheduled$/;
const LIVE_BOARD = { departures: [buildDeparture('08:47:00', '08:47:00'), buildDeparture('08:55:00')] };

function renderBoard(platform = createFakePlatform()) {
  return renderWithProviders(<StopDepartures stop={STOP} onDeparturePress={jest.fn()} />, { platform });
}

/** Moves the clock without running timers, as the system does for a suspended app. */
async function returnFromBackground(durationMs: number) {
  jest.setSystemTime(TEST_NOW_MS + durationMs);
  const listeners = jest.mocked(AppState.addEventListener).mock.calls.map(([, listener]) => listener);
  await act(async () => listeners.forEach((listener) => listener('active')));
}

test('a live time and a scheduled time are labelled as such', async () => {
  stubApi({ 'GET /departures': LIVE_BOARD });
  await renderBoard();
  expect(screen.getByRole('button', { name: /live$/ })).toHaveTextContent(/Live · on time.*5 min/);
  expect(screen.getByRole('button', { name: /scheduled$/ })).toHaveTextContent(/Scheduled08:55/);
});

test('at most five departures are shown', async () => {
  stubApi({
    'GET /departures': { departures: ['1', '2', '3', '4', '5', '6'].map((digit) => buildDeparture(`09:0${digit}:00`)) },
  });
  await renderBoard();
  expect(screen.getAllByRole('button')).toHaveLength(5);
});

test('"5 min" is "Due" at once after 4 minutes in the background, although the network hangs', async () => {
  const api = stubApi({ 'GET /departures': LIVE_BOARD });
  await renderBoard();
  api.stub({ 'GET /departures': replyNever });

  await returnFromBackground(4 * 60_000);

  expect(screen.getByText('Due')).toBeOnTheScreen();
});

test('a departure leaves the board over a minute after its time, although the network hangs', async () => {
  const api = stubApi({ 'GET /departures': { departures: [buildDeparture('08:43:00'), buildDeparture('08:55:00')] } });
  await renderBoard();
  api.stub({ 'GET /departures': replyNever });

  await returnFromBackground(2.5 * 60_000);

  expect(screen.getByRole('button')).toHaveTextContent(/08:55/);
});

test('a response over 5 minutes old gives way to the timetable', async () => {
  const api = stubApi({ 'GET /departures': LIVE_BOARD, 'GET /timetables': TIMETABLES });
  await renderBoard();
  api.stub({ 'GET /departures': replyNever });

  await returnFromBackground(5.5 * 60_000);

  expect(screen.queryByRole('button', { name: /live$/ })).toBeNull();
  expect(screen.getByRole('button', { name: SCHEDULED_LABEL })).toBeOnTheScreen();
});

test('a failed request falls back to the timetable and says so', async () => {
  stubApi({ 'GET /departures': replyWithProblem(503, 'unavailable'), 'GET /timetables': TIMETABLES });
  await renderBoard();
  expect(screen.getByRole('button', { name: SCHEDULED_LABEL })).toBeOnTheScreen();
  expect(screen.getByText(/Live times aren't available.*Updated 08:42/)).toBeOnTheScreen();
});

test('a slow request shows the timetable while it waits', async () => {
  stubApi({ 'GET /departures': replyNever, 'GET /timetables': TIMETABLES });
  await renderBoard();
  expect(screen.getByLabelText('Loading departures')).toBeOnTheScreen();

  await advanceTime(1500);

  expect(screen.getByRole('button', { name: SCHEDULED_LABEL })).toBeOnTheScreen();
});

test('live times return at the next refresh after a failure', async () => {
  const api = stubApi({ 'GET /departures': replyWithProblem(503, 'unavailable'), 'GET /timetables': TIMETABLES });
  await renderBoard();
  api.stub({ 'GET /departures': LIVE_BOARD });

  await advanceTime(60_010);

  expect(screen.getByRole('button', { name: /live$/ })).toBeOnTheScreen();
});

test('a failure with no cached timetable offers a retry', async () => {
  await renderBoard();
  expect(screen.getByRole('button', { name: 'Try again' })).toBeOnTheScreen();
});

test('after a restart with no connection, the stored timetable is shown with its date', async () => {
  stubApi({ 'GET /timetables': TIMETABLES });
  (await renderBoard()).unmount();
  stubApi({});
  jest.setSystemTime(TEST_NOW_MS + 86_400_000);

  await renderBoard(createFakePlatform({ isOnline: false }));

  expect(screen.getByRole('button', { name: SCHEDULED_LABEL })).toBeOnTheScreen();
  expect(screen.getByText(/You're offline.*Updated 08:42 yesterday/)).toBeOnTheScreen();
});

test('a stored timetable is revalidated by its ETag', async () => {
  stubApi({ 'GET /timetables': replyWith(200, TIMETABLES, { etag: 'v1' }) });
  (await renderBoard()).unmount();
  const api = stubApi({ 'GET /timetables': replyWith(304) });

  await renderBoard();

  expect(api.getRequests('GET /timetables')[0]?.headers['If-None-Match']).toBe('v1');
  expect(screen.getByRole('button', { name: SCHEDULED_LABEL })).toBeOnTheScreen();
});
