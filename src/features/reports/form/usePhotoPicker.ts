import { useMutation, useQuery } from '@tanstack/react-query';

import type { PhotoAdapter, PhotoSource } from '@/shared/platform/platform';
import { usePlatform } from '@/shared/platform/PlatformProvider';

import type { DraftPhoto } from '../queue/report-queue';
import { preparePhotos } from './prepare-photos';

const SOURCES: PhotoSource[] = ['camera', 'library'];

async function listAllowedSources(photos: PhotoAdapter): Promise<PhotoSource[]> {
  const permissions = await Promise.all(SOURCES.map((source) => photos.getPermission(source)));
  return SOURCES.filter((_, index) => permissions[index] !== 'denied');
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
      const preparedPhotos = await preparePhotos(photos, pickedPhotos);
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
