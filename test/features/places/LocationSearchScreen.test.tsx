import { fireEvent, screen } from '@testing-library/react-native';

import { createFakePlatform, OUTSIDE_POSITION } from '@test/fakes/fake-platform';
import { getMapProps, panMap } from '@test/fakes/FakeMapView';
import { advanceTime } from '@test/support/clock';
import { pressButton } from '@test/support/interactions';
import { renderScreen } from '@test/support/render-screen';
import { stubApi } from '@test/support/stub-api';

const STATION_ROAD = { id: '1', kind: 'street', label: 'Station Road', description: 'Street', lat: 52.01, lon: -1 };
const STOW_HILL = { ...STATION_ROAD, id: '2', label: 'Stow Hill' };

async function openSearch(platform = createFakePlatform()) {
  await renderScreen('Plan', undefined, { platform });
  await pressButton(/^To, /);
  return platform;
}

async function typeText(text: string) {
  fireEvent.changeText(screen.getByLabelText('Place, street, stop or postcode'), text);
  await advanceTime(200);
}

test('returns the chosen result to the field that asked', async () => {
  stubApi({ 'GET /places/search': { places: [STATION_ROAD] } });
  await openSearch();

  await typeText('sta');
  await pressButton(/^Station Road/);

  expect(await screen.findByRole('button', { name: 'To, Station Road' })).toBeOnTheScreen();
});

test('never replaces newer results with a slower, older response', async () => {
  const slowResponse = () => new Promise((resolve) => setTimeout(() => resolve({ places: [STOW_HILL] }), 3000));
  stubApi({ 'GET /places/search': ({ params }) => (params.q === 'st' ? slowResponse() : { places: [STATION_ROAD] }) });
  await openSearch();

  await typeText('st');
  await typeText('sta');
  await advanceTime(5000);

  expect(screen.getByText('Station Road')).toBeOnTheScreen();
  expect(screen.queryByText('Stow Hill')).toBeNull();
});

test('sends only an approximate position with a search', async () => {
  const api = stubApi({ 'GET /places/search': { places: [] } });
  await openSearch(createFakePlatform({ position: { lat: 52.001234, lon: -1.005678 } }));

  await typeText('sta');

  expect(api.getRequests('GET /places/search')[0]?.params).toEqual({ q: 'sta', lat: 52.001, lon: -1.006 });
});

test('offers an earlier choice as a recent place until the list is cleared', async () => {
  stubApi({ 'GET /places/search': { places: [STATION_ROAD] } });
  await openSearch();
  await typeText('sta');
  await pressButton(/^Station Road/);
  await pressButton(/^From, /);
  expect(screen.getByText('Station Road')).toBeOnTheScreen();

  await pressButton('Clear recent places');

  expect(screen.queryByText('Station Road')).toBeNull();
});

test("does not show the previous text's results while offline", async () => {
  stubApi({ 'GET /places/search': { places: [STATION_ROAD] } });
  const platform = await openSearch();
  await typeText('sta');
  await screen.findByText('Station Road');

  platform.setOnline(false);
  await typeText('library');

  expect(await screen.findByText("You're offline")).toBeOnTheScreen();
});

test('links to Settings when the location permission is refused', async () => {
  const platform = await openSearch(createFakePlatform({ locationPermission: 'denied' }));

  await pressButton('Current location');
  await pressButton('Settings');

  expect(platform.openSettings).toHaveBeenCalled();
});

describe('on the map', () => {
  test('names the point after the nearest place', async () => {
    stubApi({ 'GET /places/reverse': { places: [STATION_ROAD] } });
    await openSearch();
    await pressButton('Choose on the map');
    await screen.findByRole('heading', { name: 'Station Road' });

    await pressButton('Use this point');

    expect(await screen.findByRole('button', { name: 'To, Station Road' })).toBeOnTheScreen();
  });

  test('accepts a point offline, without a name', async () => {
    await openSearch(createFakePlatform({ isOnline: false }));
    await pressButton('Choose on the map');

    await pressButton('Use this point');

    expect(await screen.findByRole('button', { name: 'To, Point on the map' })).toBeOnTheScreen();
  });

  test('refuses a point outside the region', async () => {
    await openSearch();
    await pressButton('Choose on the map');

    panMap(OUTSIDE_POSITION);

    expect(screen.getByRole('button', { name: 'Use this point' })).toBeDisabled();
  });

  test('a resized map keeps the pin where it was moved to', async () => {
    stubApi({ 'GET /places/reverse': { places: [] } });
    await openSearch();
    await pressButton('Choose on the map');
    panMap(STATION_ROAD);
    const { cameraMove } = getMapProps();

    fireEvent(screen.getByLabelText('Map with a pin at its centre'), 'layout', {
      nativeEvent: { layout: { width: 844, height: 200 } },
    });
    await advanceTime(0);

    expect(getMapProps().cameraMove).toBe(cameraMove);
  });
});
