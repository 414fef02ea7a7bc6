import * as Location from 'expo-location';

import { nativeLocation } from '@/shared/platform/native/native-location';

jest.mock('expo-location', () => ({
  Accuracy: {},
  getCurrentPositionAsync: jest.fn(),
  getForegroundPermissionsAsync: jest.fn(),
  getLastKnownPositionAsync: jest.fn(),
  watchPositionAsync: jest.fn(),
}));

const getLastKnownPosition = Location.getLastKnownPositionAsync as jest.Mock;
const getCurrentPosition = Location.getCurrentPositionAsync as jest.Mock;
const watchPosition = Location.watchPositionAsync as jest.Mock;

function createLocation(latitude: number, accuracy: number | null = 10) {
  return { coords: { latitude, longitude: -1, accuracy }, timestamp: 5 };
}

beforeEach(() => {
  getLastKnownPosition.mockResolvedValue(null);
  getCurrentPosition.mockResolvedValue(createLocation(52));
});

test.each([
  [{ granted: true, canAskAgain: true }, 'granted'],
  [{ granted: false, canAskAgain: true }, 'undetermined'],
  [{ granted: false, canAskAgain: false }, 'denied'],
])('reads the permission %j as %s', async (response, expectedStatus) => {
  (Location.getForegroundPermissionsAsync as jest.Mock).mockResolvedValue(response);

  expect(await nativeLocation.getPermission()).toBe(expectedStatus);
});

test("prefers the system's recent fix", async () => {
  getLastKnownPosition.mockResolvedValue(createLocation(51));

  expect(await nativeLocation.getPosition()).toMatchObject({ lat: 51 });
});

test('takes a new fix when the system has no recent one', async () => {
  expect(await nativeLocation.getPosition()).toMatchObject({ lat: 52 });
});

test("takes a fix without Android's accuracy dialog", async () => {
  await nativeLocation.getPosition();

  expect(getCurrentPosition.mock.lastCall[0].mayShowUserSettingsDialog).toBe(false);
});

test("starts a watch without Android's accuracy dialog", async () => {
  await nativeLocation.watchPosition(jest.fn());

  expect(watchPosition.mock.lastCall[0].mayShowUserSettingsDialog).toBe(false);
});

test('treats a fix of unknown accuracy as inaccurate', async () => {
  const listener = jest.fn();
  await nativeLocation.watchPosition(listener);

  watchPosition.mock.lastCall[1](createLocation(52, null));

  expect(listener).toHaveBeenCalledWith({ lat: 52, lon: -1, accuracyM: Infinity, timestampMs: 5 });
});

test('releases the watch', async () => {
  const subscription = { remove: jest.fn() };
  watchPosition.mockResolvedValue(subscription);

  (await nativeLocation.watchPosition(jest.fn()))();

  expect(subscription.remove).toHaveBeenCalled();
});
