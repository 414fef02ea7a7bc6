import { createResultChannel } from '@/navigation/result-channel';
import { useAppNavigation } from '@/navigation/routes';
import type { Coordinate } from '@/shared/geo/coordinate';

import type { PlaceChoice } from './place-choice';

export const placeChannel = createResultChannel<PlaceChoice>();

/** Asks the traveller for a place. Each function resolves to undefined if they go back without choosing. */
export function usePlacePicker() {
  const navigation = useAppNavigation();
  return {
    requestPlace: ({ title, hasCurrentLocation = true }: { title: string; hasCurrentLocation?: boolean }) =>
      placeChannel.requestResult((requestId) =>
        navigation.navigate('LocationSearch', { requestId, title, hasCurrentLocation }),
      ),
    requestPoint: (options: { title: string; initialCenter?: Coordinate }) =>
      placeChannel.requestResult((requestId) => navigation.navigate('PointPicker', { requestId, ...options })),
  };
}
