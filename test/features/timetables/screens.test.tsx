import { fireEvent, screen } from '@testing-library/react-native';

import type { RouteTimetable } from '@/features/departures';
import { RouteTimetableScreen, StopTimetableScreen, TimetablesScreen } from '@/features/timetables';
import { createFakePlatform } from '@test/fakes/fake-platform';
import { advanceTime } from '@test/support/clock';
import { getCurrentRoute, renderWithProviders } from '@test/support/render';
import { stubApi } from '@test/support/stub-api';

import { buildDeparture, buildRoute, buildStop, buildTimetables } from '../departures/timetable-fixture';

const ROUTE_5 = buildRoute('5', [
  { service: 'weekday', calls: 'A 08:20, B 08:30' },
  { service: 'weekday', calls: 'A 08:50, B 09:00' },
  { service: 'friday', calls: 'A 24:30, B 24:40' },
  { service: 'sunday', calls: 'A 10:00, B 10:10' },
  { service: 'weekday', calls: 'C 09:10, A 09:20', directionIndex: 1 },
]);
const SCHOOL_ROUTE = buildRoute('50', [{ service: 'autumn', calls: 'A 08:00, B 08:10' }]);

function stubRegion(routes: RouteTimetable[], posts: object[] = []) {
  return stubApi({
    'GET /timetables': buildTimetables(...routes),
    'GET /stops': { stops: [buildStop('A'), buildStop('B'), buildStop('C', 0, { name: 'Market Square' })], routes: [] },
    'GET /departures': { departures: [buildDeparture('08:50:00', '08:50:00')] },
    'GET /feed': { posts },
  });
}

const press = (name: string | RegExp, role = 'button') => fireEvent.press(screen.getByRole(role, { name }));
const listLabels = (name: RegExp) =>
  screen.queryAllByRole('button', { name }).map((button) => button.props.accessibilityLabel);

describe('Timetables tab', () => {
  async function search(text: string) {
    fireEvent.changeText(screen.getByLabelText('Route number or stop name'), text);
    await advanceTime(1);
  }

  test('routes with equal numbers show their operators', async () => {
    stubRegion([ROUTE_5, { ...ROUTE_5, id: 'other', operator: 'Valley Coaches' }]);
    await renderWithProviders(<TimetablesScreen />);
    expect(listLabels(/^Bus 5/)).toEqual(['Bus 5, Outbound, Borough Buses', 'Bus 5, Outbound, Valley Coaches']);
  });

  test('a route number finds that route first and no unrelated one', async () => {
    stubRegion([SCHOOL_ROUTE, buildRoute('15', []), ROUTE_5]);
    await renderWithProviders(<TimetablesScreen />);
    await search('5');
    expect(listLabels(/^Bus/)).toEqual(['Bus 5, Outbound, Borough Buses', 'Bus 50, Outbound, Borough Buses']);
  });

  test('a stop name is found after a restart with no connection', async () => {
    stubRegion([ROUTE_5]);
    (await renderWithProviders(<TimetablesScreen />)).unmount();
    await renderWithProviders(<TimetablesScreen />, { platform: createFakePlatform({ isOnline: false }) });

    await search('mark');
    press(/^Market Square/);

    expect(getCurrentRoute()).toMatchObject({ name: 'StopTimetable', params: { stopId: 'C' } });
  });

  test('offline before the first download, it says what to do', async () => {
    await renderWithProviders(<TimetablesScreen />, { platform: createFakePlatform({ isOnline: false }) });
    expect(screen.getByText(/Connect once to download/)).toBeOnTheScreen();
  });
});

describe('route view', () => {
  const renderRoute = (routeId: string, stopId?: string) =>
    renderWithProviders(
      <RouteTimetableScreen route={{ key: 'route', name: 'RouteTimetable', params: { routeId, stopId } }} />,
    );

  beforeEach(() => void stubRegion([ROUTE_5, SCHOOL_ROUTE]));

  test('the next trip is marked', async () => {
    await renderRoute('route-5');
    expect(listLabels(/next/)).toEqual(['08:50 from Stop A, arrives Stop B 09:00, next']);
  });

  test("at 00:10 on Saturday the next trip is Friday's 24:30", async () => {
    jest.setSystemTime(Date.parse('2027-01-16T00:10Z'));
    await renderRoute('route-5');
    expect(listLabels(/next/)).toEqual(['00:30 from Stop A, arrives Stop B 00:40, next, Fridays only']);
  });

  test('on a bank holiday it opens at Sunday times', async () => {
    jest.setSystemTime(Date.parse('2027-05-03T06:00Z'));
    await renderRoute('route-5');
    expect(screen.getByRole('radio', { name: 'Sunday' })).toBeChecked();
  });

  test('a school route opened in August names its next running date', async () => {
    jest.setSystemTime(Date.parse('2027-08-02T09:00Z'));
    await renderRoute('route-50');
    expect(screen.getByText('Next trip this way: Wed 1 Sep at 08:00')).toBeOnTheScreen();
  });

  test('opened from a stop, it shows the direction that leaves that stop', async () => {
    await renderRoute('route-5', 'C');
    expect(screen.getByText('Inbound')).toBeOnTheScreen();
  });

  test('opened from a stop along the way, it gives the next time at that stop', async () => {
    stubRegion([buildRoute('9', [{ calls: 'A 08:30, B 08:45, C 09:00' }])]);
    await renderRoute('route-9', 'B');
    expect(screen.getByText('Next from Stop B: today at 08:45')).toBeOnTheScreen();
  });

  test('the direction can be switched', async () => {
    await renderRoute('route-5');
    press('Switch direction');
    expect(listLabels(/ from /)).toEqual(['09:10 from Stop C, arrives Stop A 09:20, next']);
  });

  test('a day type with no trips says so', async () => {
    await renderRoute('route-5');
    press('Saturday', 'radio');
    expect(screen.getByText('No Saturday service')).toBeOnTheScreen();
  });

  test('a screen reader can step through one trip at a time', async () => {
    await renderRoute('route-5');
    press('Show one trip at a time');
    press('Earlier trip');
    expect(screen.getAllByRole('listitem').map((item) => item.props['aria-label'])).toEqual([
      'Stop A, 08:20',
      'Stop B, 08:30',
    ]);
  });

  test('a grid of 200 trips mounts only the columns near the next one', async () => {
    const trips = Array.from({ length: 200 }, (_, index) => ({ calls: `A 06:${index * 5}, B 06:${index * 5 + 4}` }));
    stubRegion([buildRoute('9', trips)]);
    await renderRoute('route-9');
    expect(listLabels(/ from /).length).toBeLessThan(40);
    expect(listLabels(/next/)).toEqual(['08:45 from Stop A, arrives Stop B 08:49, next']);
  });

  test('a notice for the route is shown, and one for another route is not', async () => {
    const post = { postedAt: '2027-01-12T07:00:00Z', url: '', stopIds: [] };
    stubRegion(
      [ROUTE_5],
      [
        { ...post, id: '1', text: 'Diversion', routeNumbers: ['5'] },
        { ...post, id: '2', text: 'Strike', routeNumbers: ['9'] },
      ],
    );
    await renderRoute('route-5');
    await advanceTime(1);
    expect(screen.getByText('Diversion')).toBeOnTheScreen();
    expect(screen.queryByText(/Strike/)).toBeNull();
  });

  test('a route that an import removed says so', async () => {
    await renderRoute('route-99');
    expect(screen.getByText('No current timetable')).toBeOnTheScreen();
  });
});

describe('stop view', () => {
  const listTimes = () => listLabels(/^\d\d:\d\d, /).map((label) => label.slice(0, 5));
  const chooseDate = (date: string) => fireEvent.changeText(screen.getByLabelText('Date'), date);

  function renderStop() {
    stubRegion([ROUTE_5, SCHOOL_ROUTE, buildRoute('9', [{ service: 'weekday', calls: 'A 07:15, B 07:25' }])]);
    return renderWithProviders(
      <StopTimetableScreen route={{ key: 'stop', name: 'StopTimetable', params: { stopId: 'A' } }} />,
    );
  }

  test("today's list starts at the next departure", async () => {
    await renderStop();
    expect(listTimes()).toEqual(['08:50']);
  });

  test("today's earlier departures can be shown", async () => {
    await renderStop();
    press('Earlier today');
    expect(listTimes()).toEqual(['07:15', '08:20', '08:50']);
  });

  test('a route filter hides the other routes', async () => {
    await renderStop();
    press('9', 'radio');
    expect(listTimes()).toEqual(['07:15']);
  });

  test.each([
    ['2027-01-15', ['07:15', '08:20', '08:50']],
    ['2027-01-16', ['00:30']],
    ['2027-05-03', ['10:00']],
  ])('%s lists the departures of that calendar day', async (date, expectedTimes) => {
    await renderStop();
    chooseDate(date);
    expect(listTimes()).toEqual(expectedTimes);
  });

  test('a day with no departures names the next running date', async () => {
    await renderStop();
    press('50', 'radio');
    expect(screen.getByText('The next ones are on Wednesday 1 September.')).toBeOnTheScreen();
  });

  test('a starred stop has its next departures on the Timetables tab after a restart', async () => {
    const { unmount } = await renderStop();
    press('Star Stop A');
    await advanceTime(1);
    unmount();

    await renderWithProviders(<TimetablesScreen />);
    await advanceTime(1);

    expect(screen.getByRole('button', { name: 'Bus 73 to Chepstow, in 7 minutes, live' })).toBeOnTheScreen();
  });
});
