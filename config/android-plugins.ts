import {
  AndroidConfig,
  withAndroidColors,
  withAndroidColorsNight,
  withAndroidManifest,
  withAndroidStyles,
  withGradleProperties,
  type ConfigPlugin,
} from 'expo/config-plugins';

import { PALETTE } from '../src/shared/theme/palette';

const ACCENT_COLOR_NAME = 'colorAccent';
const STORAGE_PERMISSION = 'android.permission.WRITE_EXTERNAL_STORAGE';
const ANDROID_9_API_LEVEL = '28';
const ASYNC_STORAGE_SIZE_MB = '50';

/** Colours the system's date and time pickers, dialog buttons, caret and text selection. */
const withAccentColor: ConfigPlugin = (config) => {
  const { Colors, Styles } = AndroidConfig;
  config = withAndroidColors(config, (mod) => {
    mod.modResults = Colors.assignColorValue(mod.modResults, { name: ACCENT_COLOR_NAME, value: PALETTE.light.accent });
    return mod;
  });
  config = withAndroidColorsNight(config, (mod) => {
    mod.modResults = Colors.assignColorValue(mod.modResults, { name: ACCENT_COLOR_NAME, value: PALETTE.dark.accent });
    return mod;
  });
  return withAndroidStyles(config, (mod) => {
    mod.modResults = Styles.assignStylesValue(mod.modResults, {
      add: true,
      parent: Styles.getAppThemeGroup(),
      name: ACCENT_COLOR_NAME,
      value: `@color/${ACCENT_COLOR_NAME}`,
    });
    return mod;
  });
};

/** Up to Android 9, expo-image-picker does not open the camera without the storage permission. Later versions omit it. */
const withLegacyCameraPermission: ConfigPlugin = (config) =>
  withAndroidManifest(config, (mod) => {
    const { manifest } = mod.modResults;
    const attributes = {
      'android:name': STORAGE_PERMISSION,
      'android:maxSdkVersion': ANDROID_9_API_LEVEL,
      'tools:replace': 'android:maxSdkVersion',
    };
    const otherPermissions = manifest['uses-permission']?.filter(({ $ }) => $['android:name'] !== STORAGE_PERMISSION);
    manifest['uses-permission'] = [...(otherPermissions ?? []), { $: attributes }];
    return mod;
  });

/** The default of 6 MB must otherwise hold two timetables during an update, and the report queue as well. */
const withAsyncStorageSize: ConfigPlugin = (config) =>
  withGradleProperties(config, (mod) => {
    AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      mod.modResults,
      'AsyncStorage_db_size_in_MB',
      ASYNC_STORAGE_SIZE_MB,
    );
    return mod;
  });

/** The Android settings that the app config has no field for. */
export const withAndroidSettings: ConfigPlugin = (config) =>
  withAccentColor(withLegacyCameraPermission(withAsyncStorageSize(config)));
