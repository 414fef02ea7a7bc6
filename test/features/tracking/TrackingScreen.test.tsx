import { screen } from '@testing-library/react-native';
import * as Haptics from 'expo-haptics';
import { AccessibilityInfo } from 'react-native';

import { storedActiveJourney } from '@/features/tracking/active-journey';
import type { LocationAdapter } from '@/shared/platform/platform';
import { HOUR_MS, MINUTE_MS } from '@/shared/time/london-time';
import { createFakePlatform, type FakePlatform } from '@test/fakes/fake-platform';
import { getMapProps, panMap } from '@test/fakes/FakeMapView';
import { advanceTime, TEST_NOW_MS } from '@test/support/clock';
import { pressButton } from '@test/support/interactions';
import { getCurrentRoute } from '@test/support/render';
import { renderScreen } from '@test/support/render-screen';
import { stubApi } from '@test/support/stub-api';

import { createJourney, LATE_TRIP, toCoordinate, type Point } from './journey-fixture';

const OFF_ROUTE_MESSAGE = "You're off the route";

async function startTracking(deviceState: Parameters<typeof createFakePlatform>[0] = {}) {
  const view = await renderScreen('Tracking', createJourney(), { platform: createFakePlatform(deviceState) });
  await advanceTime(10);
  return view;
}

async function moveTo(platform: FakePlatform, point: Point, accuracyM?: number) {
  platform.setPosition(toCoordinate(point), accuracyM);
  await advanceTime(1);
}

afterEach(() => jest.clearAllMocks());

describe('following', () => {
  test('shows the next instruction, the distance to it and the arrival time', async () => {
    const { platform } = await startTracking();

    await moveTo(platform, [50, 0]);

    expect(screen.getByLabelText(/^Turn left onto Bridge Street, 150 metres/)).toBeOnTheScreen();
    expect(screen.getByText('Arrive 09:00')).toBeOnTheScreen();
  });

  test('highlights only the current leg', async () => {
    const { platform } = await startTracking();

    await moveTo(platform, [800, 100]);

    expect(getMapProps().lines.map(({ isDimmed }) => isDimmed)).toEqual([true, false, true]);
  });

  test('panning stops the map from following', async () => {
    const { platform } = await startTracking();
    const { cameraMove } = getMapProps();

    panMap(toCoordinate([0, 900]));
    await moveTo(platform, [150, 0]);

    expect(getMapProps().cameraMove).toBe(cameraMove);
  });

  test('Re-centre follows again', async () => {
    const { platform } = await startTracking();
    panMap(toCoordinate([0, 900]));

    await pressButton('Re-centre');
    await moveTo(platform, [150, 0]);

    expect(getMapProps().cameraMove.center.lon).toBeCloseTo(toCoordinate([150, 0]).lon, 5);
  });

  test('carries on with no network', async () => {
    const { platform } = await startTracking({ isOnline: false });

    await moveTo(platform, [1150, 100]);

    expect(screen.getByText(/^2 stops to go/)).toBeOnTheScreen();
  });

  test('lists only the stops that are still to come', async () => {
    const { platform } = await startTracking();
    await moveTo(platform, [1150, 100]);

    await pressButton('Steps still to come');

    expect(screen.getByLabelText('Cenotaph, in 250 metres')).toBeOnTheScreen();
    expect(screen.queryByText('Old Green')).toBeNull();
  });

  test('vibrates and speaks once before the stop to get off at', async () => {
    const vibrate = jest.spyOn(Haptics, 'notificationAsync');
    const { platform } = await startTracking();

    for (const eastM of [1300, 1500, 1600, 1700]) await moveTo(platform, [eastM, 100]);

    const announcements = jest.mocked(AccessibilityInfo.announceForAccessibility).mock.calls.flat();
    expect(announcements.filter((text) => text.startsWith('Your stop is next'))).toHaveLength(1);
    expect(vibrate).toHaveBeenCalledTimes(1);
  });
});

describe('live data', () => {
  const atStop = { position: toCoordinate([200, 100]) };

  test('shows the live departure while waiting', async () => {
    stubApi({ 'GET /trips/trip-73': LATE_TRIP });

    await startTracking(atStop);

    expect(screen.getByLabelText(/Bus 73 to Chepstow, in 10 minutes, live/)).toBeOnTheScreen();
  });

  test('says when the ride is cancelled', async () => {
    stubApi({ 'GET /trips/trip-73': { ...LATE_TRIP, isCancelled: true } });

    await startTracking(atStop);

    expect(screen.getByText('The 08:52 bus 73 from Market Square is cancelled.')).toBeOnTheScreen();
  });

  test('keeps a delay, no longer as live, when the server stops answering', async () => {
    stubApi({ 'GET /trips/trip-73': LATE_TRIP });
    await startTracking(atStop);

    stubApi({});
    await advanceTime(2 * MINUTE_MS);

    expect(screen.getByText('08:52')).toBeOnTheScreen();
    expect(screen.getByText('Last known')).toBeOnTheScreen();
  });
});

describe('off the route', () => {
  async function leaveRoute(deviceState = {}) {
    const { platform } = await startTracking(deviceState);
    await moveTo(platform, [50, -100]);
    await advanceTime(35_000);
    return platform;
  }

  test('warns after 35 s', async () => {
    await leaveRoute();

    expect(screen.getByText(OFF_ROUTE_MESSAGE)).toBeOnTheScreen();
  });

  test('clears the warning on return', async () => {
    await moveTo(await leaveRoute(), [60, 0]);

    expect(screen.queryByText(OFF_ROUTE_MESSAGE)).toBeNull();
  });

  test('plans again from the current position', async () => {
    await leaveRoute();

    await pressButton('Plan again from here');

    expect(getCurrentRoute()).toMatchObject({
      name: 'Results',
      params: { request: { from: toCoordinate([50, -100]) } },
    });
  });

  test('offline, says that planning again needs a signal', async () => {
    await leaveRoute({ isOnline: false });

    expect(screen.getByText(/Planning again needs a signal/)).toBeOnTheScreen();
  });
});

describe('ending', () => {
  test('End releases the location watch and the screen', async () => {
    const { platform } = await startTracking();
    expect(platform.positionListeners.size).toBe(1);

    await pressButton('End');

    expect(platform.positionListeners.size).toBe(0);
    expect(platform.keepScreenAwake.mock.results[0]?.value).toHaveBeenCalled();
  });

  test('End leaves nothing to resume', async () => {
    await startTracking();

    await pressButton('End');

    expect(await storedActiveJourney.read()).toBeNull();
  });

  test('arrival has its own state', async () => {
    await moveTo((await startTracking()).platform, [2000, 245]);

    expect(screen.getByRole('heading', { name: "You've arrived" })).toBeOnTheScreen();
  });

  test('arrival releases the location watch and leaves nothing to resume', async () => {
    const { platform } = await startTracking();

    await moveTo(platform, [2000, 245]);

    expect(platform.positionListeners.size).toBe(0);
    expect(await storedActiveJourney.read()).toBeNull();
  });
});

describe('resuming', () => {
  const RESUME_LABEL = 'Resume journey to Maindee Library';

  test('after a restart, a bar leads back to the leg that was reached, before any accurate fix', async () => {
    const { platform, unmount } = await startTracking();
    await moveTo(platform, [1150, 100]);
    unmount();

    await renderScreen('More', undefined, { platform: createFakePlatform({ accuracyM: 500 }) });
    await pressButton(RESUME_LABEL);

    expect(screen.getByText(/^2 stops to go/)).toBeOnTheScreen();
  });

  test('a journey that should have ended hours ago is not offered', async () => {
    await storedActiveJourney.write({ ...createJourney(), offsetM: 0, savedAtMs: TEST_NOW_MS });
    jest.setSystemTime(TEST_NOW_MS + 3 * HOUR_MS);

    await renderScreen('More');

    expect(screen.queryByRole('button', { name: RESUME_LABEL })).toBeNull();
  });

  test('the bar can end the journey', async () => {
    await storedActiveJourney.write({ ...createJourney(), offsetM: 0, savedAtMs: TEST_NOW_MS });
    await renderScreen('More');

    await pressButton('End journey');

    expect(screen.queryByRole('button', { name: RESUME_LABEL })).toBeNull();
  });
});

describe('location access', () => {
  test('is asked for on Start', async () => {
    const { platform } = await startTracking({ locationPermission: 'undetermined' });

    expect(platform.location.requestPermission).toHaveBeenCalledTimes(1);
    expect(screen.getByText('Head east on High Street')).toBeOnTheScreen();
  });

  test('when refused once, is not asked for again until the traveller chooses', async () => {
    const platform = createFakePlatform({ locationPermission: 'undetermined' });
    jest.mocked<LocationAdapter>(platform.location).requestPermission.mockResolvedValue('undetermined');

    await renderScreen('Tracking', createJourney(), { platform });
    await advanceTime(10);

    expect(platform.location.requestPermission).toHaveBeenCalledTimes(1);
    expect(screen.getByRole('button', { name: 'Allow location' })).toBeOnTheScreen();
  });

  test('when denied, starts no watch and links to the settings', async () => {
    const { platform } = await startTracking({ locationPermission: 'denied' });

    await pressButton('Open Settings');

    expect(platform.location.watchPosition).not.toHaveBeenCalled();
    expect(platform.openSettings).toHaveBeenCalled();
  });

  test('tracking starts once location services are switched on', async () => {
    const { platform } = await startTracking({ hasLocationServices: false });
    platform.state.hasLocationServices = true;

    await pressButton('Try again');

    expect(screen.getByText('Head east on High Street')).toBeOnTheScreen();
  });

  test('a watch that failed to start can be tried again', async () => {
    const platform = createFakePlatform();
    platform.location.watchPosition.mockRejectedValueOnce(new Error('Location provider is unavailable'));
    await renderScreen('Tracking', createJourney(), { platform });
    await advanceTime(10);

    await pressButton('Try again');

    expect(platform.positionListeners.size).toBe(1);
  });
});
