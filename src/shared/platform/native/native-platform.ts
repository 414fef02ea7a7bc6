import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import * as Linking from 'expo-linking';
import * as WebBrowser from 'expo-web-browser';
import { AccessibilityInfo, Alert, RefreshControl } from 'react-native';

import { loadNativeRegionBundle } from '../../map/native/load-native-region-bundle';
import { NativeMapAdapter } from '../../map/native/NativeMapAdapter';
import type { Confirmation, Platform } from '../platform';
import { disableReachabilityCheck, subscribeToConnection } from './native-connection';
import { nativeFiles } from './native-files';
import { nativeLocation } from './native-location';
import { nativePhotos } from './native-photos';
import { nativeSecureStore } from './native-secure-store';
import { NativeDateTimePicker } from './NativeDateTimePicker';

function requestConfirmation({ title, message, confirmLabel, cancelLabel, isDestructive }: Confirmation) {
  return new Promise<boolean>((resolve) => {
    Alert.alert(
      title,
      message,
      [
        { text: cancelLabel, style: 'cancel', onPress: () => resolve(false) },
        { text: confirmLabel, style: isDestructive ? 'destructive' : 'default', onPress: () => resolve(true) },
      ],
      { cancelable: true, onDismiss: () => resolve(false) },
    );
  });
}

export function createNativePlatform(): Platform {
  disableReachabilityCheck();

  return {
    MapAdapter: NativeMapAdapter,
    loadRegionBundle: loadNativeRegionBundle,
    location: nativeLocation,
    photos: nativePhotos,
    files: nativeFiles,
    secureStore: nativeSecureStore,
    subscribeToConnection,
    keepScreenAwake() {
      void activateKeepAwakeAsync();
      return () => void deactivateKeepAwake();
    },
    requestConfirmation,
    async openInAppBrowser(url) {
      await WebBrowser.openBrowserAsync(url);
    },
    async openUrl(url) {
      await Linking.openURL(url);
    },
    openSettings: () => Linking.openSettings(),
    moveAccessibilityFocus: (view) => AccessibilityInfo.sendAccessibilityEvent(view, 'focus'),
    DateTimePicker: NativeDateTimePicker,
    RefreshControl,
  };
}
