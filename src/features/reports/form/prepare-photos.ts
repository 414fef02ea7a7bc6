import { DOMAIN_RULES } from '@/shared/api/generated/domain-rules';
import type { Photo, PhotoAdapter } from '@/shared/platform/platform';

import type { DraftPhoto } from '../queue/report-queue';

const { maxPhotoEdgePixels, maxPhotoBytes } = DOMAIN_RULES.report;
/** Tried in order until the file is small enough. */
const JPEG_QUALITIES = [0.8, 0.5];

async function preparePhoto(photos: PhotoAdapter, photo: Photo): Promise<DraftPhoto> {
  for (const quality of JPEG_QUALITIES) {
    const { uri, byteCount } = await photos.resizePhoto(photo, maxPhotoEdgePixels, quality);
    if (byteCount <= maxPhotoBytes) return { uri };
  }
  throw new Error(`The photo exceeds maxPhotoBytes (${maxPhotoBytes}) at every quality`);
}

/** Resizes `pickedPhotos` for upload, and omits those that are unusable. */
export async function preparePhotos(photos: PhotoAdapter, pickedPhotos: Photo[]): Promise<DraftPhoto[]> {
  const preparedPhotos: DraftPhoto[] = [];
  // One at a time, because a decoded camera photo can take hundreds of megabytes.
  for (const photo of pickedPhotos) {
    const preparedPhoto = await preparePhoto(photos, photo).catch(() => undefined);
    if (preparedPhoto) preparedPhotos.push(preparedPhoto);
  }
  return preparedPhotos;
}
