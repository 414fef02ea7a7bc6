import type { Coordinate } from '@/shared/geo/coordinate';
import type { PermissionStatus } from '@/shared/platform/platform';

export type PositionPreset = 'inside' | 'outside' | 'follow-route' | 'leave-route' | 'no-fix' | 'services-off';

/** The simulated phone. An `undetermined` permission is granted when the app asks for it. */
export interface DeviceSettings {
  position: PositionPreset | Coordinate;
  accuracyM: number;
  locationPermission: PermissionStatus;
  cameraPermission: PermissionStatus;
  libraryPermission: PermissionStatus;
  isOffline: boolean;
  hasLargeText: boolean;
}

/** Settings live in localStorage, so that they survive a reload and the frame's controls reach the app inside it. */
export const DEVICE_SETTINGS_KEY = 'preview:device-settings';

const DEFAULT_SETTINGS: DeviceSettings = {
  position: 'inside',
  accuracyM: 10,
  locationPermission: 'granted',
  cameraPermission: 'granted',
  libraryPermission: 'granted',
  isOffline: false,
  hasLargeText: false,
};

declare global {
  interface Window {
    /** For Playwright. */
    updateDeviceSettings: typeof updateDeviceSettings;
  }
}

export function getDeviceSettings(): DeviceSettings {
  return { ...DEFAULT_SETTINGS, ...JSON.parse(localStorage.getItem(DEVICE_SETTINGS_KEY) ?? '{}') };
}

export function updateDeviceSettings(changes: Partial<DeviceSettings>): void {
  localStorage.setItem(DEVICE_SETTINGS_KEY, JSON.stringify({ ...getDeviceSettings(), ...changes }));
  // The browser sends this event only to the other frames.
  window.dispatchEvent(new StorageEvent('storage', { key: DEVICE_SETTINGS_KEY }));
}

/** Calls `listener` with the current settings and on every change. */
export function subscribeToDeviceSettings(listener: (settings: DeviceSettings) => void): () => void {
  const handleStorage = (event: StorageEvent) => event.key === DEVICE_SETTINGS_KEY && listener(getDeviceSettings());
  window.addEventListener('storage', handleStorage);
  listener(getDeviceSettings());
  return () => window.removeEventListener('storage', handleStorage);
}

export function requestSimulatedPermission(
  name: Extract<keyof DeviceSettings, `${string}Permission`>,
): PermissionStatus {
  if (getDeviceSettings()[name] === 'undetermined') updateDeviceSettings({ [name]: 'granted' });
  return getDeviceSettings()[name];
}
