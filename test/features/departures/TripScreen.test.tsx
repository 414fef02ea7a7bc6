import { fireEvent, screen } from '@testing-library/react-native';

import { TripScreen } from '@/features/departures';
import { findScheduledTrip } from '@/features/departures/timetable/scheduled-trip';
import { renderWithProviders } from '@test/support/render';
import { stubApi } from '@test/support/stub-api';

import { buildRoute, buildTimetables } from './timetable-fixture';

const TIMETABLES = buildTimetables(buildRoute('5', [{ calls: 'A 08:50, B 09:00:40, C 09:05 noPickup, D 09:10:10' }]));
const PARAMS = { tripId: '5-0', serviceDate: '2027-01-12', routeId: 'route-5', stopPosition: 1 };
const TRIP = findScheduledTrip(TIMETABLES, PARAMS)!;

function renderTrip() {
  return renderWithProviders(<TripScreen route={{ key: 'Trip', name: 'Trip', params: PARAMS }} />);
}

const listStopLabels = () => screen.getAllByRole('listitem').map((item) => item.props['aria-label']);

function stubSelectedStop(changes: object) {
  stubApi({
    'GET /trips/:id': {
      ...TRIP,
      stops: TRIP.stops.map((stop, position) => (position === 1 ? { ...stop, ...changes } : stop)),
    },
  });
}

test('without the server, the remaining stops come from the timetable, with the arrival rounded up', async () => {
  stubApi({ 'GET /timetables': TIMETABLES });
  await renderTrip();
  expect(listStopLabels()).toEqual([
    'Stop B, 09:00, scheduled',
    'Stop C, 09:05, scheduled, Sets down only',
    'Stop D, 09:11, scheduled',
  ]);
});

test('earlier stops can be unfolded', async () => {
  stubApi({ 'GET /trips/:id': TRIP });
  await renderTrip();
  fireEvent.press(screen.getByRole('button', { name: '1 earlier stop' }));
  expect(listStopLabels()[0]).toBe('Stop A, 08:50, scheduled');
});

test('a late trip shows its delay and expected time', async () => {
  stubSelectedStop({ isLive: true, expectedDeparture: '2027-01-12T09:04:00Z' });
  await renderTrip();
  expect(screen.getByText('Live · 4 min late')).toBeOnTheScreen();
  expect(listStopLabels()[0]).toBe('Stop B, 09:04, live, timetabled for 09:00');
});

test('a skipped stop is marked', async () => {
  stubSelectedStop({ isSkipped: true });
  await renderTrip();
  expect(screen.getByText('Not stopping here')).toBeOnTheScreen();
});

test('a cancelled trip says so', async () => {
  stubApi({ 'GET /trips/:id': { ...TRIP, isCancelled: true } });
  await renderTrip();
  expect(screen.getByText('This bus is cancelled.')).toBeOnTheScreen();
});
