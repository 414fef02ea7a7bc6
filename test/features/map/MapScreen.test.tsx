import { screen } from '@testing-library/react-native';
import { getMapProps } from '@test/fakes/FakeMapView';
import { advanceTime } from '@test/support/clock';
import { getCurrentRoute } from '@test/support/render';
import { replyWithProblem } from '@test/support/stub-api';

import { storedPlaces } from '@/features/places/useSavedPlaces';

import { STOP_LIST, pressControl, renderMap, stubMapApi } from './render-map';

const listPinKinds = () => [...new Set(getMapProps().pins.map(({ kind }) => kind))];

beforeEach(() => void stubMapApi());

describe('layers', () => {
  test('turning off bus stops leaves the other pins', async () => {
    await renderMap();

    await pressControl('Bus stops', 'checkbox');

    expect(listPinKinds()).toEqual(['station', 'parkride', 'car']);
  });

  test('a hidden layer is still hidden after a restart', async () => {
    const { unmount } = await renderMap();
    await pressControl('Car club', 'checkbox');
    unmount();

    await renderMap();

    expect(listPinKinds()).toEqual(['bus', 'station', 'parkride']);
  });

  test("a bus stop's pin points the way its buses go", async () => {
    await renderMap();

    expect(getMapProps().pins[0]).toMatchObject({ id: 'market', bearing: 225 });
  });

  test('selecting a stop or moving does not rebuild the pins', async () => {
    const { platform } = await renderMap();
    const { pins } = getMapProps();

    await pressControl('Pin: Mill Lane');
    platform.setPosition({ lat: 52.001, lon: -1 });

    expect(getMapProps().pins).toBe(pins);
  });

  test('the list opens the sheet of a pin', async () => {
    await renderMap();

    await pressControl('List what is on the map');
    await pressControl(/^Testford Central/);

    expect(screen.getByRole('heading', { name: 'Testford Central' })).toBeOnTheScreen();
  });
});

describe('failures', () => {
  test('stops that failed to load can be tried again', async () => {
    const api = stubMapApi({ 'GET /stops': replyWithProblem(503, 'unavailable') });
    await renderMap();
    await advanceTime(2000);

    api.stub({ 'GET /stops': STOP_LIST });
    await pressControl('Try again');

    expect(listPinKinds()).toContain('bus');
  });

  test('a car club failure is reported and leaves the stops', async () => {
    stubMapApi({ 'GET /carclub': replyWithProblem(503, 'unavailable') });
    await renderMap();
    await advanceTime(2000);

    expect(screen.getByText('Car locations unavailable')).toBeOnTheScreen();
    expect(listPinKinds()).toEqual(['bus', 'station', 'parkride']);
  });

  test('offline, the saved stops are shown with their stamp', async () => {
    (await renderMap()).unmount();

    await renderMap({ isOnline: false });

    expect(screen.getByText("You're offline · Updated 08:42")).toBeOnTheScreen();
    expect(listPinKinds()).toContain('bus');
  });
});

describe('shortcuts', () => {
  test('"Where to?" opens the place search', async () => {
    await renderMap();

    await pressControl('Where to?');

    expect(getCurrentRoute()).toMatchObject({ name: 'LocationSearch', params: { title: 'Where to?' } });
  });

  test('the Home shortcut plans a journey to the saved home', async () => {
    const home = { label: '4 Hill Road', lat: 52.03, lon: -1 };
    await storedPlaces.write([{ ...home, id: 'home', kind: 'home', createdAt: '2027-01-01T00:00:00.000Z' }]);
    const api = stubMapApi({ 'POST /journeys': { options: [] } });
    await renderMap();

    await pressControl('Plan a journey home');
    await advanceTime(100);

    expect(api.getRequests('POST /journeys')[0]?.body.to).toMatchObject({ lat: 52.03, lon: -1 });
  });

  test('the Home shortcut asks for a home when none is saved', async () => {
    await renderMap();

    await pressControl('Set home');

    expect(getCurrentRoute()).toMatchObject({
      name: 'LocationSearch',
      params: { title: 'Where is home?', hasCurrentLocation: false },
    });
  });
});
