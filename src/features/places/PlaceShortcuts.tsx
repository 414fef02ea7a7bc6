import { DividedList, Section } from '@/shared/ui';

import type { PlaceChoice } from './place-choice';
import { PlaceRow } from './PlaceRow';
import { getPlaceTitle, type Place } from './saved-places';
import { UnsetPlaceRow } from './UnsetPlaceRow';
import { useSavedPlaces } from './useSavedPlaces';

const RECENT_COUNT = 4;

/** Home, work, favourites and the latest recent places, each one tap from a journey. */
export function PlaceShortcuts({ onChoose }: { onChoose(choice: PlaceChoice): void }) {
  const { home, work, favourites, recents, isLoaded } = useSavedPlaces();
  if (!isLoaded) return null;

  const renderRow = (place: Place) => (
    <PlaceRow key={place.id} place={place} onPress={() => onChoose({ ...place, label: getPlaceTitle(place) })} />
  );
  return (
    <Section title="Saved and recent">
      <DividedList>
        {home ? renderRow(home) : <UnsetPlaceRow kind="home" />}
        {work ? renderRow(work) : <UnsetPlaceRow kind="work" />}
        {[...favourites, ...recents.slice(0, RECENT_COUNT)].map(renderRow)}
      </DividedList>
    </Section>
  );
}
