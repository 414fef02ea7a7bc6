import NetInfo from '@react-native-community/netinfo';
import { ImageManipulator } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import * as Location from 'expo-location';
import * as SecureStore from 'expo-secure-store';
import { Alert } from 'react-native';

import { createNativePlatform } from '@/shared/platform/native/native-platform';

const mockDocuments = new Set<string>();

jest.mock('@/shared/map/native/NativeMapAdapter', () => ({}));
jest.mock('@/shared/map/native/load-native-region-bundle', () => ({}));
jest.mock('@react-native-community/netinfo', () => ({ configure: jest.fn(), addEventListener: jest.fn() }));
jest.mock('expo-secure-store', () => ({ setItemAsync: jest.fn() }));
jest.mock('expo-image-picker', () => ({ launchImageLibraryAsync: jest.fn() }));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));
jest.mock('expo-location', () => ({
  Accuracy: {},
  getForegroundPermissionsAsync: jest.fn(),
  watchPositionAsync: jest.fn(),
}));
jest.mock('expo-file-system', () => ({
  Paths: { document: 'file:///documents' },
  File: jest.fn((...parts: string[]) => {
    const uri = parts.join('/');
    return {
      uri,
      size: 1234,
      exists: mockDocuments.has(uri),
      copy: async (destination: { uri: string }) => mockDocuments.add(destination.uri),
      delete() {
        if (!mockDocuments.delete(uri)) throw new Error(`${uri} does not exist`);
      },
    };
  }),
}));

const platform = createNativePlatform();

describe('connection', () => {
  test('never runs the reachability check', () => {
    expect(jest.mocked(NetInfo.configure).mock.lastCall?.[0].reachabilityShouldRun?.()).toBe(false);
  });

  test.each([
    [true, true],
    [null, true],
    [false, false],
  ])('reports isConnected %s as online %s', (isConnected, isOnline) => {
    const listener = jest.fn();
    platform.subscribeToConnection(listener);

    (NetInfo.addEventListener as jest.Mock).mock.lastCall[0]({ isConnected });

    expect(listener).toHaveBeenCalledWith(isOnline);
  });
});

describe('location', () => {
  test.each([
    [{ granted: true, canAskAgain: true }, 'granted'],
    [{ granted: false, canAskAgain: true }, 'undetermined'],
    [{ granted: false, canAskAgain: false }, 'denied'],
  ])('reads the permission %j as %s', async (response, expectedStatus) => {
    (Location.getForegroundPermissionsAsync as jest.Mock).mockResolvedValue(response);

    expect(await platform.location.getPermission()).toBe(expectedStatus);
  });

  test('treats a fix of unknown accuracy as inaccurate', async () => {
    const listener = jest.fn();
    await platform.location.watchPosition(listener);

    (Location.watchPositionAsync as jest.Mock).mock.lastCall[1]({
      coords: { latitude: 52, longitude: -1, accuracy: null },
      timestamp: 5,
    });

    expect(listener).toHaveBeenCalledWith({ lat: 52, lon: -1, accuracyM: Infinity, timestampMs: 5 });
  });

  test('releases the watch', async () => {
    const subscription = { remove: jest.fn() };
    jest.mocked(Location.watchPositionAsync).mockResolvedValue(subscription);

    (await platform.location.watchPosition(jest.fn()))();

    expect(subscription.remove).toHaveBeenCalled();
  });
});

describe('photos', () => {
  test('returns no photos when the picker is cancelled', async () => {
    jest.mocked(ImagePicker.launchImageLibraryAsync).mockResolvedValue({ canceled: true, assets: null });

    expect(await platform.photos.pickPhotos('library', 3)).toEqual([]);
  });

  test.each([
    [4000, 3000, [[{ width: 2048 }]]],
    [3000, 4000, [[{ height: 2048 }]]],
    [800, 600, []],
  ])('limits the long edge of a %i by %i photo', async (width, height, expectedResizeCalls) => {
    const context = {
      resize: jest.fn(),
      renderAsync: async () => ({ saveAsync: async () => ({ uri: 'file:///cache/out.jpg' }) }),
    };
    (ImageManipulator.manipulate as jest.Mock).mockReturnValue(context);

    await platform.photos.resizePhoto({ uri: 'file:///cache/in.heic', width, height }, 2048, 0.8);

    expect(context.resize.mock.calls).toEqual(expectedResizeCalls);
  });
});

describe('files', () => {
  test('saves into the document directory', async () => {
    await platform.files.saveFile('file:///cache/out.jpg', 'photo.jpg');

    expect(mockDocuments).toContain('file:///documents/photo.jpg');
  });

  test('deletes an absent file without an error', async () => {
    await expect(platform.files.deleteFile('absent.jpg')).resolves.toBeUndefined();
  });

  test("appends a file part in React Native's format", async () => {
    const formData = new FormData();
    const append = jest.spyOn(formData, 'append').mockImplementation();

    await platform.files.appendFilePart(formData, 'photos', 'photo.jpg', 'image/jpeg');

    expect(append).toHaveBeenCalledWith('photos', {
      uri: 'file:///documents/photo.jpg',
      name: 'photo.jpg',
      type: 'image/jpeg',
    });
  });
});

test('keeps secrets in the secure store', async () => {
  await platform.secureStore.setItem('session', 'token');

  expect(SecureStore.setItemAsync).toHaveBeenCalledWith('session', 'token');
});

test('treats a dismissed confirmation as a refusal', async () => {
  jest.spyOn(Alert, 'alert').mockImplementation((_title, _message, _buttons, options) => options?.onDismiss?.());

  expect(await platform.requestConfirmation({ title: 'Delete?', confirmLabel: 'Delete', cancelLabel: 'Keep' })).toBe(
    false,
  );
});
