import uuid from 'react-native-uuid';
import { z } from 'zod';

import { defineStoredValue } from '@/shared/storage/stored-value';
import { useStoredValue } from '@/shared/storage/useStoredValue';

import type { PlaceChoice } from './place-choice';
import { addPlace, getPlaceChoice, groupPlaces, placeSchema, type Place, type PlaceKind } from './saved-places';

export const storedPlaces = defineStoredValue({ key: 'places', version: 1, schema: z.array(placeSchema) });

const NO_PLACES: Place[] = [];

export function useSavedPlaces() {
  const { value: places, isLoaded, updateValue } = useStoredValue(storedPlaces, NO_PLACES);
  const groups = groupPlaces(places);

  function setPlace(kind: PlaceKind, choice: PlaceChoice) {
    const place: Place = { ...getPlaceChoice(choice), id: uuid.v4(), kind, createdAt: new Date().toISOString() };
    return updateValue((current) => addPlace(current, place));
  }

  return {
    ...groups,
    /** Home, work, then favourites. */
    savedPlaces: [groups.home, groups.work, ...groups.favourites].filter((place) => place !== undefined),
    isLoaded,
    setPlace,
    /** An empty name restores the default. */
    renamePlace: (id: string, name: string) =>
      updateValue((current) =>
        current.map((place) => (place.id === id ? { ...place, name: name.trim() || undefined } : place)),
      ),
    removePlace: (id: string) => updateValue((current) => current.filter((place) => place.id !== id)),
    clearRecents: () => updateValue((current) => current.filter((place) => place.kind !== 'recent')),
  };
}
