import { Icon, ListRow } from '@/shared/ui';

import { PLACE_KIND_ICONS } from './PlaceRow';
import { useSavedPlacePicker } from './useSavedPlacePicker';

const ROW_TEXT = {
  home: { title: 'Add home', subtitle: 'Get home in one tap' },
  work: { title: 'Add work', subtitle: 'Check your commute in one tap' },
};

/** Stands where home or work will be, and sets it. */
export function UnsetPlaceRow({ kind }: { kind: 'home' | 'work' }) {
  const choosePlace = useSavedPlacePicker();

  return (
    <ListRow
      icon={PLACE_KIND_ICONS[kind]}
      {...ROW_TEXT[kind]}
      trailing={<Icon name="add" color="accent" />}
      onPress={() => choosePlace(kind)}
    />
  );
}
