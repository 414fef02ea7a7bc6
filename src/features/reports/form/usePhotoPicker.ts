import { useMutation, useQuery } from '@tanstack/react-query';

import { DOMAIN_RULES } from '@/shared/api/generated/domain-rules';
import type { Photo, PhotoAdapter, PhotoSource } from '@/shared/platform/platform';
import { usePlatform } from '@/shared/platform/PlatformProvider';

import type { DraftPhoto } from '../queue/report-queue';

const { maxPhotoEdgePixels, maxPhotoBytes } = DOMAIN_RULES.report;
const SOURCES: PhotoSource[] = ['camera', 'library'];
/** Tried in order until the file is small enough. */
const JPEG_QUALITIES = [0.8, 0.5];

async function listAllowedSources(photos: PhotoAdapter): Promise<PhotoSource[]> {
  const permissions = await Promise.all(SOURCES.map((source) => photos.getPermission(source)));
  return SOURCES.filter((_, index) => permissions[index] !== 'denied');
}

async function preparePhoto(photos: PhotoAdapter, photo: Photo): Promise<DraftPhoto> {
  for (const quality of JPEG_QUALITIES) {
    const { uri, byteCount } = await photos.resizePhoto(photo, maxPhotoEdgePixels, quality);
    if (byteCount <= maxPhotoBytes) return { uri };
  }
  throw new Error(`The photo exceeds maxPhotoBytes (${maxPhotoBytes}) at every quality`);
}

/** Picks and resizes photos. `onPicked` receives those that are usable, even if others are not. */
export function usePhotoPicker(onPicked: (photos: DraftPhoto[]) => void) {
  const { photos } = usePlatform();
  // Read again on return to the app, since the traveller may have been to the system settings.
  const sources = useQuery({
    queryKey: ['photo-sources'],
    queryFn: () => listAllowedSources(photos),
    networkMode: 'always',
    staleTime: 0,
  });

  const picking = useMutation({
    async mutationFn({ source, maxCount }: { source: PhotoSource; maxCount: number }) {
      if ((await photos.requestPermission(source)) !== 'granted') {
        await sources.refetch();
        return;
      }
      const pickedPhotos = await photos.pickPhotos(source, maxCount);
      const preparedPhotos: DraftPhoto[] = [];
      // One at a time, because a decoded camera photo can take hundreds of megabytes.
      for (const photo of pickedPhotos) {
        const preparedPhoto = await preparePhoto(photos, photo).catch(() => undefined);
        if (preparedPhoto) preparedPhotos.push(preparedPhoto);
      }
      if (preparedPhotos.length > 0) onPicked(preparedPhotos);
      if (preparedPhotos.length < pickedPhotos.length) {
        throw new Error(`Prepared ${preparedPhotos.length} of ${pickedPhotos.length} photos`);
      }
    },
  });

  return {
    allowedSources: sources.data,
    pickPhotos: picking.mutate,
    isPicking: picking.isPending,
    hasFailed: picking.isError,
  };
}
