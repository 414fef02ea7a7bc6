import { launchImageLibraryAsync } from 'expo-image-picker';

import { encodeJpeg } from '@/shared/platform/encode-jpeg';
import type { PhotoAdapter } from '@/shared/platform/platform';

import { getDeviceSettings, requestSimulatedPermission } from '../preview/device-settings';
import { fetchBlob } from './browser-files';

/** Both sources open the browser's file chooser. */
export const browserPhotos: PhotoAdapter = {
  getPermission: async (source) => getDeviceSettings()[`${source}Permission`],
  requestPermission: async (source) => requestSimulatedPermission(`${source}Permission`),
  async pickPhotos(source, maxCount) {
    const { assets } = await launchImageLibraryAsync({ allowsMultipleSelection: source === 'library' && maxCount > 1 });
    return (assets ?? []).slice(0, maxCount);
  },
  recoverPhotos: async () => [],
  async resizePhoto(photo, maxEdgePixels, quality) {
    const jpeg = await encodeJpeg(photo, maxEdgePixels, quality);
    return { ...jpeg, byteCount: (await fetchBlob(jpeg.uri)).size };
  },
};
