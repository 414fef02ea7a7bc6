import * as Location from 'expo-location';
import { Platform } from 'react-native';

import type { LocationAdapter, PositionFix } from '../platform';
import { convertPermission } from './permission-status';

const MAX_CACHED_FIX_AGE_MS = 15_000;
const MAX_CACHED_FIX_ACCURACY_M = 50;

// With network location off, Android would show its "improve accuracy" dialog. Closing that returns the app to the
// foreground, which reads the position again, and so on without end. Satellite fixes still arrive.
const SILENT_OPTIONS = { mayShowUserSettingsDialog: false };

function convertFix({ coords, timestamp }: Location.LocationObject): PositionFix {
  return {
    lat: coords.latitude,
    lon: coords.longitude,
    accuracyM: coords.accuracy ?? Infinity,
    timestampMs: timestamp,
  };
}

export const nativeLocation: LocationAdapter = {
  getPermission: async () => convertPermission(await Location.getForegroundPermissionsAsync()),
  requestPermission: async () => convertPermission(await Location.requestForegroundPermissionsAsync()),
  hasServicesEnabled: () => Location.hasServicesEnabledAsync(),

  async getPosition() {
    const cachedFix = await Location.getLastKnownPositionAsync({
      maxAge: MAX_CACHED_FIX_AGE_MS,
      requiredAccuracy: MAX_CACHED_FIX_ACCURACY_M,
    });
    if (cachedFix) return convertFix(cachedFix);

    // iOS withholds a single fix until it meets the accuracy, which indoors means until its own timeout.
    const accuracy = Platform.OS === 'ios' ? Location.Accuracy.Balanced : Location.Accuracy.High;
    return convertFix(await Location.getCurrentPositionAsync({ ...SILENT_OPTIONS, accuracy }));
  },

  async watchPosition(listener) {
    const subscription = await Location.watchPositionAsync(
      { ...SILENT_OPTIONS, accuracy: Location.Accuracy.High, timeInterval: 1000, distanceInterval: 3 },
      (location) => listener(convertFix(location)),
    );
    return () => subscription.remove();
  },
};
