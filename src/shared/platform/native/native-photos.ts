import { File } from 'expo-file-system';
import * as ImagePicker from 'expo-image-picker';

import { encodeJpeg } from '../encode-jpeg';
import type { PermissionStatus, Photo, PhotoAdapter } from '../platform';
import { convertPermission } from './permission-status';

// The system photo picker runs outside the app and returns only the chosen photos, so it needs no permission.
const LIBRARY_PERMISSION: PermissionStatus = 'granted';

function convertAsset({ uri, width, height }: ImagePicker.ImagePickerAsset): Photo {
  return { uri, width, height };
}

export const nativePhotos: PhotoAdapter = {
  getPermission: async (source) =>
    source === 'camera' ? convertPermission(await ImagePicker.getCameraPermissionsAsync()) : LIBRARY_PERMISSION,

  requestPermission: async (source) =>
    source === 'camera' ? convertPermission(await ImagePicker.requestCameraPermissionsAsync()) : LIBRARY_PERMISSION,

  async pickPhotos(source, maxCount) {
    const { assets } =
      source === 'camera'
        ? await ImagePicker.launchCameraAsync({ mediaTypes: 'images' })
        : await ImagePicker.launchImageLibraryAsync({
            mediaTypes: 'images',
            allowsMultipleSelection: maxCount > 1,
            selectionLimit: maxCount,
          });
    return (assets ?? []).slice(0, maxCount).map(convertAsset);
  },

  async recoverPhotos() {
    const result = await ImagePicker.getPendingResultAsync();
    return result && 'assets' in result ? (result.assets ?? []).map(convertAsset) : [];
  },

  async resizePhoto(photo, maxEdgePixels, quality) {
    const jpeg = await encodeJpeg(photo, maxEdgePixels, quality);
    return { ...jpeg, byteCount: new File(jpeg.uri).size };
  },
};
