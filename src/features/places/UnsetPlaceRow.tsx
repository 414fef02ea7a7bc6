import { Icon, ListRow } from '@/shared/ui';

import { PLACE_KIND_ICONS } from './PlaceRow';
import { usePlacePicker } from './usePlacePicker';
import { useSavedPlaces } from './useSavedPlaces';

export const PICKER_TITLES = { home: 'Where is home?', work: 'Where is work?', favourite: 'Add a favourite' };

const ROW_TEXT = {
  home: { title: 'Add home', subtitle: 'Get home in one tap' },
  work: { title: 'Add work', subtitle: 'Check your commute in one tap' },
};

/** Stands where home or work will be, and sets it. */
export function UnsetPlaceRow({ kind }: { kind: 'home' | 'work' }) {
  const { requestPlace } = usePlacePicker();
  const { setPlace } = useSavedPlaces();

  async function choosePlace() {
    const choice = await requestPlace({ title: PICKER_TITLES[kind], hasCurrentLocation: false });
    if (choice) await setPlace(kind, choice);
  }

  return (
    <ListRow
      icon={PLACE_KIND_ICONS[kind]}
      {...ROW_TEXT[kind]}
      trailing={<Icon name="add" color="accent" />}
      onPress={choosePlace}
    />
  );
}
