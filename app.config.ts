import 'tsx/cjs';

import type { ExpoConfig } from 'expo/config';

import { withAndroidSettings } from './config/android-plugins';
import { PALETTE } from './src/shared/theme/palette';

const APPLICATION_ID = process.env.APPLICATION_ID ?? 'uk.hereabouts.app';

const config: ExpoConfig = {
  name: 'Hereabouts',
  slug: 'hereabouts',
  scheme: 'hereabouts',
  version: '1.0.0',
  icon: './assets/icons/icon.png',
  userInterfaceStyle: 'automatic',
  backgroundColor: PALETTE.light.background,
  ios: { bundleIdentifier: APPLICATION_ID, config: { usesNonExemptEncryption: false } },
  android: {
    package: APPLICATION_ID,
    adaptiveIcon: {
      foregroundImage: './assets/icons/adaptive-icon.png',
      monochromeImage: './assets/icons/adaptive-icon.png',
      backgroundColor: PALETTE.light.accent,
    },
    // Added by the project template and by libraries, for features that the app does not use.
    blockedPermissions: [
      'android.permission.ACCESS_WIFI_STATE',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.USE_BIOMETRIC',
      'android.permission.USE_FINGERPRINT',
    ],
  },
  plugins: [
    '@maplibre/maplibre-react-native',
    '@react-native-community/datetimepicker',
    'expo-web-browser',
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-location',
      {
        locationWhenInUsePermission:
          'Hereabouts uses your location to show nearby stops, plan from where you are and guide you on a journey.',
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        // Never requested. expo-location links Core Motion, and the App Store refuses such a build without this text.
        motionUsagePermission: 'Hereabouts does not ask for, read or store your motion and fitness activity.',
      },
    ],
    [
      'expo-image-picker',
      {
        cameraPermission: 'Hereabouts uses the camera so that you can photograph damage at a stop.',
        photosPermission: 'Hereabouts uses the photos that you choose to show the council damage at a stop.',
        microphonePermission: false,
      },
    ],
    [
      'expo-splash-screen',
      {
        image: './assets/icons/splash.png',
        imageWidth: 112,
        backgroundColor: PALETTE.light.background,
        dark: { backgroundColor: PALETTE.dark.background },
      },
    ],
  ],
};

export default withAndroidSettings(config);
