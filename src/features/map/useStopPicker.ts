import { createResultChannel } from '@/navigation/result-channel';
import { useAppNavigation } from '@/navigation/routes';
import type { Schema } from '@/shared/api/types';

export const stopPickerChannel = createResultChannel<Schema<'Stop'>>();

export function useStopPicker() {
  const navigation = useAppNavigation();
  return {
    /** Opens the picker with `stopId` selected. Resolves to undefined if it is closed without a choice. */
    requestStop: (stopId?: string) =>
      stopPickerChannel.requestResult((requestId) => navigation.navigate('StopPicker', { requestId, stopId })),
  };
}
