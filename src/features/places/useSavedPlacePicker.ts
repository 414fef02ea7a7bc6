import { usePlacePicker } from './usePlacePicker';
import { useSavedPlaces } from './useSavedPlaces';

const PICKER_TITLES = { home: 'Where is home?', work: 'Where is work?', favourite: 'Add a favourite' };

/** Returns a function that asks for a place and saves it. It resolves to false if the traveller goes back instead. */
export function useSavedPlacePicker() {
  const { requestPlace } = usePlacePicker();
  const { setPlace } = useSavedPlaces();

  return async (kind: keyof typeof PICKER_TITLES) => {
    // A fixed point labelled "Current location" would be wrong as soon as the traveller moved.
    const choice = await requestPlace({ title: PICKER_TITLES[kind], hasCurrentLocation: false });
    if (choice) await setPlace(kind, choice);
    return choice !== undefined;
  };
}
