import type { ComponentType, ReactNode } from 'react';
import type { RefreshControlProps, View } from 'react-native';

import type { Coordinate } from '../geo/coordinate';
import type { MapAdapter } from '../map/map-types';
import type { RegionBundle } from '../map/region-bundle';

/** `undetermined`: a request shows the system prompt. `denied`: only the system settings can grant it. */
export type PermissionStatus = 'granted' | 'undetermined' | 'denied';

export type Unsubscribe = () => void;

export interface PositionFix extends Coordinate {
  accuracyM: number;
  timestampMs: number;
}

export interface LocationAdapter {
  getPermission(): Promise<PermissionStatus>;
  /** Asks for the "while using" permission. */
  requestPermission(): Promise<PermissionStatus>;
  hasServicesEnabled(): Promise<boolean>;
  /** May never settle; `locateUser` adds the timeout. */
  getPosition(): Promise<PositionFix>;
  watchPosition(listener: (fix: PositionFix) => void): Promise<Unsubscribe>;
}

export type PhotoSource = 'camera' | 'library';

export interface Photo {
  /** A temporary file, which the system may purge. */
  uri: string;
  width: number;
  height: number;
}

export interface PhotoAdapter {
  getPermission(source: PhotoSource): Promise<PermissionStatus>;
  requestPermission(source: PhotoSource): Promise<PermissionStatus>;
  /** Resolves to an empty list when the traveller cancels. */
  pickPhotos(source: PhotoSource, maxCount: number): Promise<Photo[]>;
  /** Returns, once, the result of a pick during which Android ended the app to free memory. */
  recoverPhotos(): Promise<Photo[]>;
  /** Re-encodes as JPEG, scaled down so that the long edge is at most `maxEdgePixels`. */
  resizePhoto(photo: Photo, maxEdgePixels: number, quality: number): Promise<Photo & { byteCount: number }>;
}

/** Files that the system does not purge. Store names, not URIs: the directory's path changes when iOS updates an app. */
export interface FileAdapter {
  saveFile(sourceUri: string, fileName: string): Promise<void>;
  getFileUri(fileName: string): string;
  /** Does nothing when the file is absent. */
  deleteFile(fileName: string): Promise<void>;
  appendFilePart(formData: FormData, fieldName: string, fileName: string, mimeType: string): Promise<void>;
}

export interface SecureStoreAdapter {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  deleteItem(key: string): Promise<void>;
}

export interface Confirmation {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel: string;
  isDestructive?: boolean;
}

export interface DateTimePickerProps {
  mode: 'date' | 'time';
  label: string;
  /** `YYYY-MM-DD` or `HH:mm`. Wall-clock text keeps the phone's time zone out of the value. */
  value: string | undefined;
  /** Where the picker starts while `value` is undefined. */
  initialValue: string;
  /** The value as a screen reader says it. */
  spokenValue: string;
  minDate?: string;
  maxDate?: string;
  onChange(value: string): void;
  /** The visible field, which opens the picker when pressed. */
  children: ReactNode;
}

/** Everything that differs between a phone, the browser preview and tests. The entry point supplies it. */
export interface Platform {
  MapAdapter: MapAdapter;
  loadRegionBundle(): Promise<RegionBundle>;
  location: LocationAdapter;
  photos: PhotoAdapter;
  files: FileAdapter;
  secureStore: SecureStoreAdapter;
  /** Calls `listener` with the current state and on every change. */
  subscribeToConnection(listener: (isOnline: boolean) => void): Unsubscribe;
  /** Keeps the screen on until the returned function is called. */
  keepScreenAwake(): Unsubscribe;
  requestConfirmation(confirmation: Confirmation): Promise<boolean>;
  openInAppBrowser(url: string): Promise<void>;
  /** Hands a `tel:` or `mailto:` URL to another app. Rejects when no app handles it. */
  openUrl(url: string): Promise<void>;
  openSettings(): Promise<void>;
  moveAccessibilityFocus(view: View): void;
  DateTimePicker: ComponentType<DateTimePickerProps>;
  RefreshControl: ComponentType<RefreshControlProps>;
}
