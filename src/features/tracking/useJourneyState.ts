import { useMemo } from 'react';

import type { JourneyParams } from '@/navigation/routes';
import { useNow } from '@/shared/time/useNow';

import { computeForecast } from './progress/forecast';
import type { JourneyState } from './progress/journey-state';
import { buildTrackedRoute, listRemainingRides } from './progress/tracked-route';
import { useProgress } from './useProgress';
import { useRideStatuses } from './useRideStatuses';

const CLOCK_INTERVAL_MS = 1000;

export function useJourneyState(journey: JourneyParams) {
  const nowMs = useNow(CLOCK_INTERVAL_MS);
  const route = useMemo(() => buildTrackedRoute(journey.option), [journey.option]);
  const { progress, ...controls } = useProgress(journey, route);
  const statuses = useRideStatuses(listRemainingRides(route, progress.offsetM));
  const forecast = computeForecast(route, progress, statuses, nowMs);
  const state: JourneyState = { route, progress, statuses, forecast, nowMs };
  return { state, ...controls };
}
