import type { ReactNode } from 'react';

import { ListRow, type IconName } from '@/shared/ui';

import { getPlaceSubtitle, getPlaceTitle, type Place, type PlaceKind } from './saved-places';

export const PLACE_KIND_ICONS: Record<PlaceKind, IconName> = {
  home: 'home-outline',
  work: 'briefcase-outline',
  favourite: 'star-outline',
  recent: 'time-outline',
};

interface PlaceRowProps {
  place: Place;
  trailing?: ReactNode;
  actions?: ReactNode;
  onPress(): void;
}

export function PlaceRow({ place, ...rowProps }: PlaceRowProps) {
  return (
    <ListRow
      icon={PLACE_KIND_ICONS[place.kind]}
      title={getPlaceTitle(place)}
      subtitle={getPlaceSubtitle(place)}
      {...rowProps}
    />
  );
}
