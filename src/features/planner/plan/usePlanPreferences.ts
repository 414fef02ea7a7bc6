import { z } from 'zod';

import { defineStoredValue } from '@/shared/storage/stored-value';
import { useStoredValue } from '@/shared/storage/useStoredValue';

const preferencesSchema = z.object({
  mode: z.enum(['transit', 'cycle']),
  cycleProfile: z.enum(['quickest', 'balanced', 'quietest']),
  stepFree: z.boolean(),
  walkingPace: z.enum(['normal', 'slow']),
});

export type PlanPreferences = z.infer<typeof preferencesSchema>;

const storedPreferences = defineStoredValue({ key: 'plan-preferences', version: 1, schema: preferencesSchema });

const DEFAULT_PREFERENCES: PlanPreferences = {
  mode: 'transit',
  cycleProfile: 'balanced',
  stepFree: false,
  walkingPace: 'normal',
};

export function usePlanPreferences() {
  const { value: preferences, isLoaded, updateValue } = useStoredValue(storedPreferences, DEFAULT_PREFERENCES);
  return {
    preferences,
    isLoaded,
    updatePreferences: (changes: Partial<PlanPreferences>) => updateValue((current) => ({ ...current, ...changes })),
  };
}
