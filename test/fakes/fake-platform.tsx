import { act } from '@testing-library/react-native';
import { RefreshControl, TextInput, View } from 'react-native';

import type { Coordinate } from '@/shared/geo/coordinate';
import type {
  DateTimePickerProps,
  PermissionStatus,
  Photo,
  PhotoSource,
  Platform,
  PositionFix,
} from '@/shared/platform/platform';

import { fakeRegionBundle } from './fake-region-bundle';
import { FakeMapView } from './FakeMapView';

export const OUTSIDE_POSITION: Coordinate = { lat: 53, lon: -1 };

const DEFAULT_STATE = {
  isOnline: true,
  position: fakeRegionBundle.center,
  accuracyM: 10,
  hasLocationServices: true,
  /** An `undetermined` permission is granted when it is requested. */
  locationPermission: 'granted' as PermissionStatus,
  cameraPermission: 'granted' as PermissionStatus,
  libraryPermission: 'granted' as PermissionStatus,
};

/** Set its value with `fireEvent.changeText`. */
function FakeDateTimePicker({ label, value, onChange, children }: DateTimePickerProps) {
  return (
    <View>
      {children}
      <TextInput aria-label={label} value={value} onChangeText={onChange} />
    </View>
  );
}

export function createFakePlatform(initialState: Partial<typeof DEFAULT_STATE> = {}) {
  const state = { ...DEFAULT_STATE, ...initialState };
  const connectionListeners = new Set<(isOnline: boolean) => void>();
  const positionListeners = new Set<(fix: PositionFix) => void>();
  const secrets = new Map<string, string>();
  const savedFiles = new Map<string, string>();

  const createFix = () => ({ ...state.position, accuracyM: state.accuracyM, timestampMs: Date.now() });

  function requestPermission(name: `${PhotoSource | 'location'}Permission`) {
    if (state[name] === 'undetermined') state[name] = 'granted';
    return state[name];
  }

  const platform = {
    MapAdapter: FakeMapView,
    loadRegionBundle: async () => fakeRegionBundle,
    location: {
      getPermission: jest.fn(async () => state.locationPermission),
      requestPermission: jest.fn(async () => requestPermission('locationPermission')),
      hasServicesEnabled: jest.fn(async () => state.hasLocationServices),
      getPosition: jest.fn(async () => createFix()),
      watchPosition: jest.fn(async (listener: (fix: PositionFix) => void) => {
        positionListeners.add(listener);
        listener(createFix());
        return () => void positionListeners.delete(listener);
      }),
    },
    photos: {
      getPermission: jest.fn(async (source: PhotoSource) => state[`${source}Permission`]),
      requestPermission: jest.fn(async (source: PhotoSource) => requestPermission(`${source}Permission`)),
      pickPhotos: jest.fn(async (source: PhotoSource, _maxCount: number) => [
        { uri: `file:///cache/${source}.jpg`, width: 1600, height: 1200 },
      ]),
      recoverPhotos: jest.fn(async (): Promise<Photo[]> => []),
      resizePhoto: jest.fn(async (photo: Photo, _maxEdgePixels: number, _quality: number) => ({
        ...photo,
        byteCount: 400_000,
      })),
    },
    files: {
      saveFile: jest.fn(async (sourceUri: string, fileName: string) => void savedFiles.set(fileName, sourceUri)),
      getFileUri: (fileName: string) => `file:///documents/${fileName}`,
      deleteFile: jest.fn(async (fileName: string) => void savedFiles.delete(fileName)),
      appendFilePart: jest.fn(async (formData: FormData, fieldName: string, fileName: string) =>
        formData.append(fieldName, fileName),
      ),
    },
    secureStore: {
      getItem: async (key: string) => secrets.get(key) ?? null,
      setItem: async (key: string, value: string) => void secrets.set(key, value),
      deleteItem: async (key: string) => void secrets.delete(key),
    },
    subscribeToConnection(listener: (isOnline: boolean) => void) {
      connectionListeners.add(listener);
      listener(state.isOnline);
      return () => void connectionListeners.delete(listener);
    },
    keepScreenAwake: jest.fn(() => jest.fn()),
    requestConfirmation: jest.fn().mockResolvedValue(true),
    openInAppBrowser: jest.fn().mockResolvedValue(undefined),
    openUrl: jest.fn().mockResolvedValue(undefined),
    openSettings: jest.fn().mockResolvedValue(undefined),
    moveAccessibilityFocus: jest.fn(),
    DateTimePicker: FakeDateTimePicker,
    RefreshControl,
  } satisfies Platform;

  return {
    ...platform,
    state,
    secrets,
    savedFiles,
    positionListeners,
    setOnline(isOnline: boolean) {
      state.isOnline = isOnline;
      act(() => connectionListeners.forEach((listener) => listener(isOnline)));
    },
    setPosition(position: Coordinate, accuracyM = DEFAULT_STATE.accuracyM) {
      Object.assign(state, { position, accuracyM });
      act(() => positionListeners.forEach((listener) => listener(createFix())));
    },
  };
}

export type FakePlatform = ReturnType<typeof createFakePlatform>;
