import { useEffect, useEffectEvent } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { AppState, type AppStateStatus } from 'react-native';

import { useSession } from '@/features/account';
import { usePlatform } from '@/shared/platform/PlatformProvider';
import { HOUR_MS } from '@/shared/time/london-time';
import { showToast } from '@/shared/ui';

import { getInterruptedForm } from '../queue/interrupted-form';
import { preparePhotos } from './prepare-photos';
import type { ReportFormInput } from './report-form';

/** The photos are temporary files, which the system may purge later. */
const MAX_AGE_MS = HOUR_MS;

interface FormRecoveryOptions extends Pick<UseFormReturn<ReportFormInput>, 'getValues' | 'reset'> {
  isEnabled: boolean;
  /** The stop that the form was opened for. Input about another stop is not restored. */
  stopId: string | undefined;
}

/** Android may end the app to make room for the camera. The input, and the new photo, return when the form next opens. */
export function useFormRecovery({ isEnabled, stopId, getValues, reset }: FormRecoveryOptions): void {
  const { photos } = usePlatform();
  const userId = useSession().session?.userId;

  const restoreInput = useEffectEvent(async (ownerId: string) => {
    const storage = getInterruptedForm(ownerId);
    const stored = await storage.read();
    if (!stored || (stopId && stopId !== stored.values.stopId)) return;
    await storage.remove();
    if (Date.now() - stored.savedAtMs > MAX_AGE_MS) return;

    const newPhotos = await preparePhotos(photos, await photos.recoverPhotos().catch(() => []));
    const values = { ...stored.values, photos: [...stored.values.photos, ...newPhotos] };
    if (!values.category && !values.description && values.photos.length === 0) return;

    // Against the empty defaults, the restored input counts as unsaved.
    reset(values, { keepDefaultValues: true });
    showToast('Here is the report you started');
  });

  const storeInput = useEffectEvent(async (ownerId: string, appState: AppStateStatus) => {
    const storage = getInterruptedForm(ownerId);
    if (appState === 'active') await storage.remove();
    else await storage.write({ savedAtMs: Date.now(), values: getValues() });
  });

  useEffect(() => {
    if (!isEnabled || !userId) return undefined;
    // A storage failure costs only the recovery.
    restoreInput(userId).catch(() => undefined);
    const subscription = AppState.addEventListener('change', (appState) => {
      storeInput(userId, appState).catch(() => undefined);
    });
    return () => subscription.remove();
  }, [isEnabled, userId]);
}
