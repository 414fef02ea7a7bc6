import { fireEvent, screen } from '@testing-library/react-native';
import { createFakePlatform } from '@test/fakes/fake-platform';
import { getMapProps } from '@test/fakes/FakeMapView';
import { advanceTime } from '@test/support/clock';
import { renderWithProviders } from '@test/support/render';
import { replyNever, replyWithProblem, stubApi } from '@test/support/stub-api';

import { CarClubCard, CarClubScreen } from '@/features/car-club';

import { BOOKING_URL, CENTRAL_CAR, NORTHERN_CAR, createCarClub } from './car-club-data';

async function renderCarClub(response: object, platform = createFakePlatform(), element = <CarClubScreen />) {
  const api = stubApi({ 'GET /carclub': response });
  await renderWithProviders(element, { platform });
  return { api, platform };
}

const listRowLabels = () => screen.getAllByRole('button', { name: /away$/ }).map((row) => row.props.accessibilityLabel);

describe('the Car club screen', () => {
  test('lists cars by distance from the traveller', async () => {
    await renderCarClub(createCarClub(), createFakePlatform({ position: { lat: 52.029, lon: -1 } }));

    expect(listRowLabels()).toEqual([
      'Nissan Leaf, Hill Road, Available now, 110 metres away',
      'Toyota Yaris, Corn Street, Available now, 3.0 kilometres away',
    ]);
  });

  test("measures from the region's centre without a position", async () => {
    await renderCarClub(createCarClub(), createFakePlatform({ locationPermission: 'denied' }));

    expect(screen.getByText('Nearest to the centre of Testford')).toBeOnTheScreen();
    expect(listRowLabels()[0]).toMatch(/^Toyota Yaris/);
  });

  test('moves a car chosen on the map to the top of the list', async () => {
    await renderCarClub(createCarClub());

    fireEvent.press(screen.getByRole('button', { name: 'Pin: Nissan Leaf' }));

    expect(listRowLabels()[0]).toMatch(/^Nissan Leaf/);
  });

  test('selects the pin of a pressed row', async () => {
    await renderCarClub(createCarClub());

    fireEvent.press(screen.getByRole('button', { name: /^Nissan Leaf/ }));

    expect(getMapProps().selectedPinId).toBe('car:2');
  });

  test('opens the portal in the in-app browser', async () => {
    const { platform } = await renderCarClub(createCarClub());

    fireEvent.press(screen.getByRole('button', { name: 'Book Toyota Yaris at Corn Street' }));

    expect(platform.openInAppBrowser).toHaveBeenCalledWith(BOOKING_URL);
  });

  test('offers no Book button for a car in use', async () => {
    await renderCarClub(createCarClub([CENTRAL_CAR, { ...NORTHERN_CAR, available: false }]));

    expect(screen.getAllByRole('button', { name: /^Book/ })).toHaveLength(1);
  });

  test('offers a later booking when every car is in use', async () => {
    await renderCarClub(createCarClub([{ ...CENTRAL_CAR, available: false }]));

    expect(screen.getByRole('button', { name: 'Book for later' })).toBeOnTheScreen();
  });

  test('shows a skeleton while loading', async () => {
    await renderCarClub(replyNever);

    expect(screen.getByRole('progressbar')).toBeOnTheScreen();
  });

  test('says so when the club has no cars', async () => {
    await renderCarClub(createCarClub([]));

    expect(screen.getByText('No cars here yet')).toBeOnTheScreen();
  });

  test('withdraws the cars when a refresh fails', async () => {
    const { api } = await renderCarClub(createCarClub());

    api.stub({ 'GET /carclub': replyWithProblem(503, 'unavailable') });
    await advanceTime(62_000);

    expect(screen.getByText('Car locations unavailable')).toBeOnTheScreen();
    expect(getMapProps().pins).toEqual([]);
  });

  test('withdraws the cars when the connection is lost', async () => {
    const { platform } = await renderCarClub(createCarClub());

    platform.setOnline(false);

    expect(screen.getByText("You're offline")).toBeOnTheScreen();
    expect(getMapProps().pins).toEqual([]);
  });
});

describe('the Car club card', () => {
  const card = <CarClubCard onPress={jest.fn()} />;

  test('gives the distance to the nearest available car', async () => {
    await renderCarClub(
      createCarClub([{ ...CENTRAL_CAR, available: false }, NORTHERN_CAR]),
      createFakePlatform(),
      card,
    );

    expect(screen.getByRole('button', { name: 'Car club, Nearest car is 3.3 kilometres away' })).toBeOnTheScreen();
  });

  test('counts the available cars without a position', async () => {
    await renderCarClub(createCarClub(), createFakePlatform({ locationPermission: 'denied' }), card);

    expect(screen.getByRole('button', { name: 'Car club, 2 cars available now' })).toBeOnTheScreen();
  });
});
