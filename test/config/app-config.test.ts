import { execFileSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';

import { PALETTE } from '@/shared/theme/palette';

import { dependencies } from '../../package.json';

const ANDROID_PERMISSION_REASONS = {
  ACCESS_COARSE_LOCATION: 'Locate, Nearby and Tracking, when the traveller allows only an approximate location',
  ACCESS_FINE_LOCATION: 'Locate, Nearby and Tracking',
  ACCESS_NETWORK_STATE: 'The offline state, and sending queued reports',
  CAMERA: 'Photos of damage',
  INTERNET: 'The API',
  VIBRATE: 'Haptics',
  WRITE_EXTERNAL_STORAGE: 'The camera, up to Android 9',
};

const IOS_USAGE_DESCRIPTIONS = {
  NSCameraUsageDescription: /photograph damage/,
  // expo-dev-client's own text; its build phase removes the key from a release build.
  NSLocalNetworkUsageDescription: /^Expo Dev Launcher/,
  NSLocationWhenInUseUsageDescription: /nearby stops/,
  NSMotionUsageDescription: /does not ask for/,
  NSPhotoLibraryUsageDescription: /photos that you choose/,
};

interface XmlElement {
  $: Record<string, string>;
  _?: string;
}

/** The native files as the config plugins would write them. Needs neither Xcode nor the Android SDK. */
function resolveNativeFiles() {
  const output = execFileSync(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'],
    { encoding: 'utf8', env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' } },
  );
  return JSON.parse(output)._internal.modResults;
}

/** Gradle merges each library's manifest into the app's. Those of Maven dependencies are not visible here. */
function listLibraryPermissions(): string[] {
  return Object.keys(dependencies)
    .map((name) => `node_modules/${name}/android/src/main/AndroidManifest.xml`)
    .filter((filePath) => existsSync(filePath))
    .flatMap((filePath) => [...readFileSync(filePath, 'utf8').matchAll(/<uses-permission[^>]*name="([^"]+)"/g)])
    .map((match) => match[1] ?? '');
}

const { android, ios } = resolveNativeFiles();
const appPermissions = (android.manifest.manifest['uses-permission'] as XmlElement[]).map(({ $ }) => $);

test('Android is asked only for permissions that have a reason', () => {
  const permissions = new Set([...listLibraryPermissions(), ...appPermissions.map((entry) => entry['android:name'])]);
  for (const entry of appPermissions) if (entry['tools:node'] === 'remove') permissions.delete(entry['android:name']);

  expect([...permissions].sort()).toEqual(
    Object.keys(ANDROID_PERMISSION_REASONS).map((name) => `android.permission.${name}`),
  );
});

test('the storage permission ends at Android 9', () => {
  const entries = appPermissions.filter((entry) => entry['android:name']?.endsWith('WRITE_EXTERNAL_STORAGE'));

  expect(entries.map((entry) => entry['android:maxSdkVersion'])).toEqual(['28']);
});

test('iOS has only the expected usage descriptions, each with its reason', () => {
  const descriptions = Object.entries(ios.infoPlist).filter(([key]) => key.endsWith('UsageDescription'));

  expect(Object.fromEntries(descriptions)).toEqual(
    Object.fromEntries(
      Object.entries(IOS_USAGE_DESCRIPTIONS).map(([key, pattern]) => [key, expect.stringMatching(pattern)]),
    ),
  );
});

test('iOS is asked for no background mode', () => {
  expect(ios.infoPlist).not.toHaveProperty('UIBackgroundModes');
});

test.each([
  ['colors', PALETTE.light.accent],
  ['colorsNight', PALETTE.dark.accent],
])("Android's %s give system dialogs the accent %s", (fileKey, expectedColor) => {
  expect(android[fileKey].resources.color).toContainEqual({ $: { name: 'colorAccent' }, _: expectedColor });
});

test("Android's AsyncStorage is larger than its default", () => {
  expect(android.gradleProperties).toContainEqual({ type: 'property', key: 'AsyncStorage_db_size_in_MB', value: '50' });
});
