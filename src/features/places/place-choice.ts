import { z } from 'zod';

import type { Schema } from '@/shared/api/types';
import { computeDistanceM, type Coordinate } from '@/shared/geo/coordinate';

export const placeChoiceSchema = z.object({
  label: z.string(),
  description: z.string().optional(),
  lat: z.number(),
  lon: z.number(),
  stopId: z.string().optional(),
});

/** A place that the traveller chose by search, on the map or from their saved places. */
export type PlaceChoice = z.infer<typeof placeChoiceSchema> & { isCurrentLocation?: boolean };

export const CURRENT_LOCATION_LABEL = 'Current location';

const SAME_PLACE_DISTANCE_M = 5;

export function createCurrentLocationChoice({ lat, lon }: Coordinate): PlaceChoice {
  return { label: CURRENT_LOCATION_LABEL, lat, lon, isCurrentLocation: true };
}

export function toJourneyPoint({ label, lat, lon, stopId }: PlaceChoice): Schema<'JourneyPoint'> {
  return { label, lat, lon, stopId };
}

export function isSamePlace(first: PlaceChoice, second: PlaceChoice): boolean {
  return first.stopId === second.stopId && computeDistanceM(first, second) < SAME_PLACE_DISTANCE_M;
}
