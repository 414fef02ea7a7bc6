import { RefreshControl } from 'react-native';

import type { RegionBundle } from '@/shared/map/region-bundle';
import type { Confirmation, Platform } from '@/shared/platform/platform';

import { subscribeToDeviceSettings } from '../preview/device-settings';
import { REGION_URL } from '../preview/preview-urls';
import type { RouteSimulator } from '../preview/route-simulator';
import { createBrowserFiles } from './browser-files';
import { createBrowserLocation } from './browser-location';
import { browserPhotos } from './browser-photos';
import { BrowserDateTimePicker } from './BrowserDateTimePicker';
import { BrowserMapAdapter } from './map/BrowserMapAdapter';
import { loadBrowserRegionBundle } from './map/load-browser-region-bundle';
import { showSystemDialog } from './system-dialog';

async function requestConfirmation({ title, message, confirmLabel, cancelLabel, isDestructive }: Confirmation) {
  const buttons = [{ label: confirmLabel, className: isDestructive ? 'destructive' : '' }, { label: cancelLabel }];
  return (await showSystemDialog({ role: 'alertdialog', title, message, buttons })) === confirmLabel;
}

/** Names what a phone would open, so that the preview contacts no outside host. */
async function showHandOff(title: string, message: string): Promise<void> {
  await showSystemDialog({ role: 'dialog', title, message, buttons: [{ label: 'Done' }] });
}

export async function createBrowserPlatform(simulator: RouteSimulator): Promise<Platform> {
  let region: RegionBundle | undefined;
  const loadRegionBundle = async () => (region ??= await loadBrowserRegionBundle(REGION_URL));

  return {
    MapAdapter: BrowserMapAdapter,
    loadRegionBundle,
    location: createBrowserLocation(loadRegionBundle, simulator),
    photos: browserPhotos,
    files: await createBrowserFiles(),
    secureStore: {
      getItem: async (key) => localStorage.getItem(`secure:${key}`),
      setItem: async (key, value) => localStorage.setItem(`secure:${key}`, value),
      deleteItem: async (key) => localStorage.removeItem(`secure:${key}`),
    },
    subscribeToConnection: (listener) => subscribeToDeviceSettings(({ isOffline }) => listener(!isOffline)),
    keepScreenAwake: () => () => undefined,
    requestConfirmation,
    openInAppBrowser: (url) => showHandOff('In-app browser', url),
    openUrl: (url) => showHandOff('Another app', url),
    openSettings: () => showHandOff('Settings', 'Change permissions with the controls beside the phone frame.'),
    moveAccessibilityFocus: (view) => view instanceof HTMLElement && view.focus({ preventScroll: true }),
    DateTimePicker: BrowserDateTimePicker,
    // A plain view in the browser; every screen with pull-to-refresh also has a refresh button.
    RefreshControl,
  };
}
