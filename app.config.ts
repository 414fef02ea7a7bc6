import 'tsx/cjs';

import type { ExpoConfig } from 'expo/config';

import { PALETTE } from './src/shared/theme/palette';

const APPLICATION_ID = 'uk.hereabouts.app';

const config: ExpoConfig = {
  name: 'Hereabouts',
  slug: 'hereabouts',
  scheme: 'hereabouts',
  version: '1.0.0',
  userInterfaceStyle: 'automatic',
  backgroundColor: PALETTE.light.background,
  ios: { bundleIdentifier: APPLICATION_ID, config: { usesNonExemptEncryption: false } },
  android: { package: APPLICATION_ID },
};

export default config;
