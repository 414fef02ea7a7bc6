import { COMMON_PROBLEM_MESSAGES } from '@/shared/api/api-error';
import { DOMAIN_RULES } from '@/shared/api/generated/domain-rules';
import { computeDistanceM } from '@/shared/geo/coordinate';
import { containsCoordinate } from '@/shared/geo/coverage';
import type { RegionBundle } from '@/shared/map/region-bundle';
import { DAY_MS, getEpochMs, MINUTE_MS } from '@/shared/time/london-time';

import type { JourneyRequest } from '../types';
import type { PlanPreferences } from './usePlanPreferences';

const { minSeparationM, maxPastMinutes, maxFutureDays } = DOMAIN_RULES.journey;

/** Undefined stands for "leave now". */
export type JourneyTime = Required<Pick<JourneyRequest, 'when' | 'whenType'>> | undefined;

export function buildJourneyRequest(
  points: Pick<JourneyRequest, 'from' | 'to'>,
  time: JourneyTime,
  preferences: PlanPreferences,
): JourneyRequest {
  const { mode, cycleProfile, stepFree, walkingPace } = preferences;
  return mode === 'cycle' ? { mode, ...points, cycleProfile } : { mode, ...points, ...time, stepFree, walkingPace };
}

export function findTimeError(when: string, nowMs: number): string | undefined {
  const offsetMs = getEpochMs(when) - nowMs;
  const isInRange = offsetMs >= -maxPastMinutes * MINUTE_MS && offsetMs <= maxFutureDays * DAY_MS;
  return isInRange ? undefined : COMMON_PROBLEM_MESSAGES.time_out_of_range;
}

/** Applies the server's rules on the phone, so that the traveller can correct the form without leaving it. */
export function findRequestError(
  { from, to, when }: JourneyRequest,
  coverage: RegionBundle['coverage'],
  nowMs: number,
): string | undefined {
  // The bundled polygon is simplified, so the server decides for a stop on the boundary.
  if (![from, to].every((point) => point.stopId || containsCoordinate(coverage, point)))
    return COMMON_PROBLEM_MESSAGES.outside_region;
  if (computeDistanceM(from, to) < minSeparationM) return COMMON_PROBLEM_MESSAGES.points_too_close;
  return when && findTimeError(when, nowMs);
}
