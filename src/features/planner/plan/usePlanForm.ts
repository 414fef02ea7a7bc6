import { useState } from 'react';

import { createCurrentLocationChoice, toJourneyPoint, usePlacePicker, type PlaceChoice } from '@/features/places';
import { useAppNavigation } from '@/navigation/routes';
import type { LocationFailure } from '@/shared/location/locate-user';
import { useUserLocation } from '@/shared/location/useUserLocation';
import { useRegion } from '@/shared/platform/PlatformProvider';

import { buildJourneyRequest, findRequestError, type JourneyTime } from './plan-request';
import { usePlanPreferences } from './usePlanPreferences';

/** The current location has no coordinate until the form is submitted, so it is never out of date. */
export type Endpoint = PlaceChoice | 'currentLocation' | undefined;
export type Endpoints = Record<'from' | 'to', Endpoint>;

const PICKER_TITLES = { from: 'Where from?', to: 'Where to?' };

export function usePlanForm() {
  const navigation = useAppNavigation();
  const { coverage } = useRegion();
  const { requestPlace } = usePlacePicker();
  const { requestLocation } = useUserLocation();
  const { preferences, isLoaded, updatePreferences } = usePlanPreferences();
  const [endpoints, setEndpoints] = useState<Endpoints>({ from: 'currentLocation', to: undefined });
  const [time, setTime] = useState<JourneyTime>();
  const [problem, setProblem] = useState<{ message?: string; locationFailure?: LocationFailure }>({});
  const [isLocating, setIsLocating] = useState(false);

  function updateEndpoints(changes: Partial<Endpoints>) {
    setEndpoints((current) => ({ ...current, ...changes }));
    setProblem({});
  }

  function updateTime(newTime: JourneyTime) {
    setTime(newTime);
    setProblem({});
  }

  async function chooseEndpoint(name: keyof Endpoints) {
    const choice = await requestPlace({ title: PICKER_TITLES[name] });
    if (choice) updateEndpoints({ [name]: choice.isCurrentLocation ? 'currentLocation' : choice });
  }

  /** If the position is unusable, says why and empties the field, so that the traveller can choose a place instead. */
  async function resolveEndpoint(name: keyof Endpoints, endpoint: NonNullable<Endpoint>) {
    if (endpoint !== 'currentLocation') return toJourneyPoint(endpoint);
    setIsLocating(true);
    const result = await requestLocation().finally(() => setIsLocating(false));
    if (result.status === 'inside') return toJourneyPoint(createCurrentLocationChoice(result.position));
    updateEndpoints({ [name]: undefined });
    setProblem({ locationFailure: result.status });
    return undefined;
  }

  /** Applies `changes` to the endpoints, then opens the results if the form is valid. */
  async function submitForm(changes: Partial<Endpoints> = {}, journeyTime: { time: JourneyTime } = { time }) {
    updateEndpoints(changes);
    const submitted = { ...endpoints, ...changes };
    if (!submitted.from) return setProblem({ message: "Choose where you're starting from" });
    if (!submitted.to) return setProblem({ message: "Choose where you're going" });

    const from = await resolveEndpoint('from', submitted.from);
    const to = from && (await resolveEndpoint('to', submitted.to));
    if (!from || !to) return;

    const request = buildJourneyRequest({ from, to }, journeyTime.time, preferences);
    const message = findRequestError(request, coverage, Date.now());
    if (message) setProblem({ message });
    else navigation.navigate('Results', { request });
  }

  /** For a journey asked for on another screen, which leaves now whatever time the form last had. */
  function submitForNow(changes: Endpoints) {
    setTime(undefined);
    return submitForm(changes, { time: undefined });
  }

  return {
    endpoints,
    time,
    preferences,
    problem,
    isLoaded,
    isLocating,
    updateEndpoints,
    updateTime,
    updatePreferences,
    chooseEndpoint,
    submitForm,
    submitForNow,
  };
}
