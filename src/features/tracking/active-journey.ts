import { useCallback } from 'react';
import { z } from 'zod';

import type { JourneyOption, JourneyRequest } from '@/features/planner';
import type { JourneyParams } from '@/navigation/routes';
import { defineStoredValue } from '@/shared/storage/stored-value';
import { useStoredValue } from '@/shared/storage/useStoredValue';
import { getEpochMs, HOUR_MS } from '@/shared/time/london-time';

/** After the planned arrival or the last progress, whichever is later. */
const EXPIRY_MS = 2 * HOUR_MS;

// Both values are stored as the API's types give them. Increment `version` when those change incompatibly.
const optionSchema = z.object({ id: z.string(), arriveAt: z.string(), legs: z.array(z.object({})).min(1) });
const requestSchema = z.object({ from: z.object({}), to: z.object({ label: z.string() }) });

const activeJourneySchema = z.object({
  option: z.custom<JourneyOption>((value) => optionSchema.safeParse(value).success),
  request: z.custom<JourneyRequest>((value) => requestSchema.safeParse(value).success),
  offsetM: z.number().nonnegative(),
  savedAtMs: z.number(),
});

export type ActiveJourney = z.infer<typeof activeJourneySchema>;

export const storedActiveJourney = defineStoredValue({
  key: 'active-journey',
  version: 1,
  schema: activeJourneySchema.nullable(),
});

export function hasExpired({ option, savedAtMs }: ActiveJourney, nowMs: number): boolean {
  return nowMs > Math.max(getEpochMs(option.arriveAt), savedAtMs) + EXPIRY_MS;
}

/** An option's id is unique only among the options between two points. */
export function isSameJourney(first: JourneyParams, second: JourneyParams): boolean {
  const getKey = ({ option, request: { from, to } }: JourneyParams) =>
    [option.id, from.lat, from.lon, to.lat, to.lon].join();
  return getKey(first) === getKey(second);
}

/** The one journey that has been started and has not ended. It survives a restart of the app. */
export function useActiveJourney() {
  const { value, isLoaded, updateValue } = useStoredValue(storedActiveJourney, null);
  const saveJourney = useCallback(
    ({ option, request }: JourneyParams, offsetM: number) =>
      void updateValue(() => ({ option, request, offsetM, savedAtMs: Date.now() })),
    [updateValue],
  );
  const clearJourney = useCallback(() => void updateValue(() => null), [updateValue]);
  return { activeJourney: value ?? undefined, isLoaded, saveJourney, clearJourney };
}
