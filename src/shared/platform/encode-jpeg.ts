import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

import type { Photo } from './platform';

/** Always re-encodes, which also converts HEIC and applies the EXIF orientation. */
export async function encodeJpeg(photo: Photo, maxEdgePixels: number, quality: number): Promise<Photo> {
  const context = ImageManipulator.manipulate(photo.uri);
  if (Math.max(photo.width, photo.height) > maxEdgePixels) {
    context.resize(photo.width >= photo.height ? { width: maxEdgePixels } : { height: maxEdgePixels });
  }
  const image = await context.renderAsync();
  try {
    const { uri, width, height } = await image.saveAsync({ format: SaveFormat.JPEG, compress: quality });
    return { uri, width, height };
  } finally {
    // Otherwise the bitmaps stay in native memory until the next garbage collection.
    image.release();
    context.release();
  }
}
