import * as Location from 'expo-location';

import type { LocationAdapter, PositionFix } from '../platform';
import { convertPermission } from './permission-status';

const MAX_CACHED_FIX_AGE_MS = 15_000;
const MAX_CACHED_FIX_ACCURACY_M = 50;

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
    return convertFix(cachedFix ?? (await Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.High })));
  },

  async watchPosition(listener) {
    const subscription = await Location.watchPositionAsync(
      { accuracy: Location.Accuracy.High, timeInterval: 1000, distanceInterval: 3 },
      (location) => listener(convertFix(location)),
    );
    return () => subscription.remove();
  },
};
