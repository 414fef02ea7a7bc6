import { focusManager } from '@tanstack/react-query';
import { act, fireEvent, screen } from '@testing-library/react-native';

import { createFakePlatform, OUTSIDE_POSITION } from '@test/fakes/fake-platform';
import { advanceTime } from '@test/support/clock';
import { pressButton } from '@test/support/interactions';
import { getCurrentRoute } from '@test/support/render';
import { renderScreen } from '@test/support/render-screen';
import { stubApi } from '@test/support/stub-api';

import { buildDeparture, buildStop } from '../departures/timetable-fixture';

/** `distancesM` gives each stop's distance from the traveller by its id. */
async function renderNearby(distancesM: Record<string, number>, device: Parameters<typeof createFakePlatform>[0] = {}) {
  const stops = Object.entries(distancesM).map(([id, distanceM]) => buildStop(id, distanceM));
  const api = stubApi({
    'GET /stops': { stops, routes: [] },
    'GET /departures': { departures: [buildDeparture('09:30:00')] },
  });
  const { platform } = await renderScreen('Nearby', undefined, { platform: createFakePlatform(device) });
  await advanceTime(1);
  return { platform, getRequests: () => api.getRequests('GET /departures') };
}

const listStopLabels = () =>
  screen.queryAllByRole('button', { name: /away$/ }).map((button) => button.props.accessibilityLabel);

test('stops within 500 m are listed by distance', async () => {
  await renderNearby({ A: 480, B: 120, C: 520 });
  expect(listStopLabels()).toEqual(['Stop B, 120 metres away', 'Stop A, 480 metres away']);
});

test('all stops are fetched in one request', async () => {
  const { getRequests } = await renderNearby({ A: 480, B: 120 });
  expect(getRequests().map((request) => request.params.stopId)).toEqual([['A', 'B']]);
});

test('with no stop within 500 m the radius widens to 1 km', async () => {
  await renderNearby({ A: 900, B: 1100 });
  expect(listStopLabels()).toEqual(['Stop A, 900 metres away']);
  expect(screen.getByText('Within 1 km · now')).toBeOnTheScreen();
});

test('with no stop within 1 km it shows "No stops nearby"', async () => {
  await renderNearby({ A: 1100 });
  expect(screen.getByText('No stops nearby')).toBeOnTheScreen();
});

test('a starred stop moves to the top', async () => {
  await renderNearby({ A: 480, B: 120 });
  await pressButton('Star Stop A');
  expect(listStopLabels()).toEqual(['Stop A, 480 metres away', 'Stop B, 120 metres away']);
});

test('departures refresh every 60 s', async () => {
  const { getRequests } = await renderNearby({ A: 100 });
  await advanceTime(59_000);
  expect(getRequests()).toHaveLength(1);
  await advanceTime(2_000);
  expect(getRequests()).toHaveLength(2);
});

test('the stops follow a traveller who walks on', async () => {
  const { platform } = await renderNearby({ A: 100, B: 2000 });
  const { lat, lon } = buildStop('B', 2000);

  platform.setPosition({ lat, lon });
  await advanceTime(61_000);

  expect(listStopLabels()).toEqual(['Stop B, 0 metres away']);
});

test('the stops stay when a later fix fails', async () => {
  const { platform } = await renderNearby({ A: 100 });
  platform.location.getPosition.mockRejectedValue(new Error('No fix'));

  await advanceTime(61_000);

  expect(listStopLabels()).toEqual(['Stop A, 100 metres away']);
});

test('departures do not refresh while another screen covers Nearby', async () => {
  const { getRequests } = await renderNearby({ A: 100 });
  await pressButton(/^Bus 73/);
  await advanceTime(61_000);
  expect([getCurrentRoute(), getRequests().length]).toMatchObject([{ name: 'Trip' }, 1]);
});

test('departures do not refresh while the app is in the background', async () => {
  const { getRequests } = await renderNearby({ A: 100 });
  act(() => focusManager.setFocused(false));
  await advanceTime(61_000);
  expect(getRequests()).toHaveLength(1);
  await act(async () => focusManager.setFocused(undefined));
});

test('a chosen time is sent as London time', async () => {
  jest.setSystemTime(Date.parse('2027-06-30T12:00Z'));
  const { getRequests } = await renderNearby({ A: 100 });
  await pressButton(/change time/);
  await advanceTime(500);

  fireEvent.changeText(screen.getByLabelText('Date'), '2027-07-01');
  fireEvent.changeText(screen.getByLabelText('Time'), '23:00');
  await pressButton('Show departures');

  expect(getRequests().at(-1)?.params.startTime).toBe('2027-07-01T22:00:00.000Z');
  expect(screen.getByText('Within 500 m · Tomorrow, 23:00')).toBeOnTheScreen();
});

test.each([
  ['permission is denied', { locationPermission: 'denied' } as const],
  ['the traveller is outside the region', { position: OUTSIDE_POSITION }],
])('it asks for a point on the map when %s', async (_, device) => {
  await renderNearby({ A: 100 }, device);
  await pressButton('Pick a point on the map');
  expect(getCurrentRoute()).toMatchObject({ name: 'PointPicker' });
});

test('permission is requested only when the traveller asks', async () => {
  const { platform } = await renderNearby({ A: 100 }, { locationPermission: 'undetermined' });
  expect(platform.location.requestPermission).not.toHaveBeenCalled();
  await pressButton('Use my location');
  expect(listStopLabels()).toHaveLength(1);
});

test('offline it shows "You\'re offline", and recovers with the connection', async () => {
  const { platform } = await renderNearby({ A: 100 }, { isOnline: false });
  expect(screen.getByText("You're offline")).toBeOnTheScreen();

  platform.setOnline(true);
  await advanceTime(1);

  expect(listStopLabels()).toHaveLength(1);
});
