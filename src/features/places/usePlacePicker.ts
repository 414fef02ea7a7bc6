import { useEffect } from 'react';

import { createResultChannel } from '@/navigation/result-channel';
import { useAppNavigation } from '@/navigation/routes';
import type { Coordinate } from '@/shared/geo/coordinate';

import type { PlaceChoice } from './place-choice';

const placeChannel = createResultChannel<PlaceChoice>();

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

/** For the picker screens: returns the function that closes the screen and answers its request. */
export function usePlaceResponse(requestId: string) {
  const navigation = useAppNavigation();
  useEffect(() => () => placeChannel.resolveRequest(requestId, undefined), [requestId]);

  return (choice: PlaceChoice) => {
    // A position can arrive after the traveller has left the screen.
    if (!navigation.isFocused()) return;
    placeChannel.resolveRequest(requestId, choice);
    navigation.goBack();
  };
}
