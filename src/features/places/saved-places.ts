import { z } from 'zod';

import { isSamePlace, placeChoiceSchema, type PlaceChoice } from './place-choice';

export const MAX_RECENT_COUNT = 8;
export const MAX_NAME_LENGTH = 60;

export const placeSchema = placeChoiceSchema.extend({
  id: z.string(),
  kind: z.enum(['home', 'work', 'favourite', 'recent']),
  /** The traveller's own name for it. `label` keeps saying where it is. */
  name: z.string().optional(),
  createdAt: z.string(),
});

export type Place = z.infer<typeof placeSchema>;
export type PlaceKind = Place['kind'];

const DEFAULT_NAMES: Partial<Record<PlaceKind, string>> = { home: 'Home', work: 'Work' };

/** Newest first. There is one home and one work, and no favourite or recent place is listed twice. */
export function addPlace(places: Place[], newPlace: Place): Place[] {
  const isSingleton = newPlace.kind === 'home' || newPlace.kind === 'work';
  const replacedPlace = places.find(
    (place) => place.kind === newPlace.kind && (isSingleton || isSamePlace(place, newPlace)),
  );
  const merged = [{ ...newPlace, name: replacedPlace?.name }, ...places.filter((place) => place !== replacedPlace)];
  const expiredRecents = merged.filter((place) => place.kind === 'recent').slice(MAX_RECENT_COUNT);
  return merged.filter((place) => !expiredRecents.includes(place));
}

export function groupPlaces(places: Place[]) {
  const savedPlaces = places.filter((place) => place.kind !== 'recent');
  return {
    home: places.find((place) => place.kind === 'home'),
    work: places.find((place) => place.kind === 'work'),
    favourites: places.filter((place) => place.kind === 'favourite'),
    recents: places.filter(
      (place) => place.kind === 'recent' && !savedPlaces.some((saved) => isSamePlace(saved, place)),
    ),
  };
}

export function getPlaceTitle(place: Place): string {
  return place.name ?? DEFAULT_NAMES[place.kind] ?? place.label;
}

export function getPlaceSubtitle(place: Place): string | undefined {
  return getPlaceTitle(place) === place.label ? place.description : place.label;
}

/** The saved place as a search result would give it. */
export function getPlaceChoice({ label, description, lat, lon, stopId }: PlaceChoice): PlaceChoice {
  return { label, description, lat, lon, stopId };
}
