import { screen } from '@testing-library/react-native';
import { getMapProps, pressMap } from '@test/fakes/FakeMapView';
import { getCurrentRoute } from '@test/support/render';
import { AccessibilityInfo } from 'react-native';

import { BOOKING_URL } from '../car-club/car-club-data';
import { pressControl, renderMap, stubMapApi } from './render-map';

beforeEach(() => void stubMapApi());

async function openSheet(pinLabel: string) {
  const view = await renderMap();
  await pressControl(`Pin: ${pinLabel}`);
  return view;
}

test("a stop's sheet has its code, distance, direction and routes", async () => {
  await openSheet('Market Square');

  expect(screen.getByText('Bus stop · tesabcd · 110 m')).toBeOnTheScreen();
  expect(screen.getByText('Stand C')).toBeOnTheScreen();
  expect(screen.getByLabelText('Routes: 8, 27')).toBeOnTheScreen();
});

test("a stop's sheet asks for its departures", async () => {
  const api = stubMapApi();

  await openSheet('Market Square');

  expect(api.getRequests('GET /departures')[0]?.params.stopId).toEqual(['market']);
});

test.each([
  ['Plan from here', { name: 'Plan', params: { from: { stopId: 'market', label: 'Market Square, Stand C' } } }],
  ['Plan to here', { name: 'Plan', params: { to: { stopId: 'market', label: 'Market Square, Stand C' } } }],
  ['Timetable', { name: 'StopTimetable', params: { stopId: 'market' } }],
  ['Report damage', { name: 'ReportDamage', params: { stopId: 'market' } }],
])('"%s" carries the stop to its screen', async (label, expectedRoute) => {
  await openSheet('Market Square');

  await pressControl(label);

  expect(getCurrentRoute()).toMatchObject(expectedRoute);
});

test("a station's sheet lists only the facilities that it has", async () => {
  await openSheet('Testford Central');

  expect(screen.getByLabelText('Step-free access, Lifts to all platforms')).toBeOnTheScreen();
  expect(screen.queryByText('Toilets')).toBeNull();
});

test('a Park & Ride sheet omits unknown opening hours', async () => {
  await openSheet('North Park & Ride');

  expect(screen.getByText('450 spaces')).toBeOnTheScreen();
  expect(screen.queryByText('Opening hours')).toBeNull();
});

test("a car's sheet opens the booking portal", async () => {
  const { platform } = await openSheet('Toyota Yaris');

  await pressControl('Book');

  expect(platform.openInAppBrowser).toHaveBeenCalledWith(BOOKING_URL);
});

test('closing a sheet brings its pin back to the middle of the map', async () => {
  await openSheet('Mill Lane');
  const latUnderSheet = getMapProps().cameraMove.center.lat;

  await pressControl('Close');

  expect(getMapProps().cameraMove.center.lat).toBeGreaterThan(latUnderSheet);
  expect(getMapProps().cameraMove.center.lat).toBeCloseTo(52.02, 2);
});

test('a press on the map closes the sheet', async () => {
  await openSheet('Market Square');

  pressMap({ lat: 52, lon: -1.01 });

  expect(screen.getByRole('button', { name: 'Where to?' })).toBeOnTheScreen();
  expect(getMapProps().selectedPinId).toBeUndefined();
});

test("a link shows a stop's pin even when its layer is off", async () => {
  const { unmount } = await renderMap();
  await pressControl('Bus stops', 'checkbox');
  unmount();

  await renderMap({}, 'mill');

  expect(screen.getByRole('heading', { name: 'Mill Lane' })).toBeOnTheScreen();
  expect(getMapProps().pins.filter(({ kind }) => kind === 'bus')).toMatchObject([{ id: 'mill' }]);
});

test('a link to an unknown stop says so', async () => {
  const announce = jest.spyOn(AccessibilityInfo, 'announceForAccessibility');

  await renderMap({}, 'closed');

  expect(announce).toHaveBeenCalledWith("We couldn't find that stop. It may have closed.");
});
