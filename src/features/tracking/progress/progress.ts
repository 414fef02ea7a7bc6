import { isRide } from '@/features/planner';
import type { PositionFix } from '@/shared/platform/platform';

import { matchPosition, type RouteMatch } from './route-matching';
import { findCurrentLeg, hasFinishedLeg, type TrackedLeg, type TrackedRoute } from './tracked-route';

const OFF_ROUTE_DISTANCE_M = 75;
const OFF_ROUTE_DURATION_MS = 30_000;
const MAX_ACCURACY_M = 75;
/** A shorter move against the route is noise, and would make instructions flicker. */
const MIN_BACKWARD_MOVE_M = 30;
/** Limits how long one stray fix, far along the route, biases the matching. */
const MAX_REFERENCE_LEAD_M = 300;
/** Farther than this along a ride, the traveller is on the vehicle rather than near the stop. */
const BOARDING_DISTANCE_M = { bus: 60, train: 200 };
/** Reception is often lost this far before a train is boarded, on entering the station. */
const STATION_APPROACH_M = 150;

export interface Progress {
  /** Distance along the route. */
  offsetM: number;
  /** The farthest recent offset. Matching from here finds the return pass when the traveller turns back early. */
  referenceOffsetM: number;
  /** When `offsetM` was last confirmed by a fix. */
  matchedAtMs?: number;
  /** The latest fix, however inaccurate. */
  fix?: PositionFix;
  /** Present from the first accurate fix off the route until the next one on it. */
  deviation?: { startedAtMs: number; distanceM: number };
}

export type Phase = 'street' | 'waiting' | 'riding' | 'arrived';

export function createProgress(offsetM = 0): Progress {
  return { offsetM, referenceOffsetM: offsetM };
}

export function isAccurate(fix: PositionFix): boolean {
  return fix.accuracyM <= MAX_ACCURACY_M;
}

/** Depends on the clock rather than on a later fix, which a stationary phone does not send. */
export function isOffRoute({ deviation }: Progress, nowMs: number): boolean {
  return deviation !== undefined && nowMs - deviation.startedAtMs >= OFF_ROUTE_DURATION_MS;
}

export function getPhase(route: TrackedRoute, offsetM: number): Phase {
  const currentLeg = findCurrentLeg(route, offsetM);
  const { mode, staysAboard } = currentLeg.leg;
  if (hasFinishedLeg(currentLeg, offsetM)) return 'arrived';
  if (mode === 'walk' || mode === 'cycle') return 'street';
  return staysAboard || offsetM - currentLeg.startOffsetM > BOARDING_DISTANCE_M[mode] ? 'riding' : 'waiting';
}

function isStraightRide({ leg }: TrackedLeg): boolean {
  return isRide(leg) && leg.isStraightLine;
}

/** The real path of a ride drawn as straight lines is unknown, so a fix at any distance can be on it. */
function matchesStraightRide(route: TrackedRoute, offsetM: number, match: RouteMatch): boolean {
  const matchedLeg = findCurrentLeg(route, match.offsetM);
  const hasReachedRide =
    offsetM >= matchedLeg.startOffsetM - STATION_APPROACH_M && !hasFinishedLeg(matchedLeg, offsetM);
  return isStraightRide(matchedLeg) && hasReachedRide && getPhase(route, match.offsetM) === 'riding';
}

function moveToOffset(progress: Progress, matchedOffsetM: number, nowMs: number): Progress {
  const isNoise = matchedOffsetM < progress.offsetM && progress.offsetM - matchedOffsetM < MIN_BACKWARD_MOVE_M;
  const offsetM = isNoise ? progress.offsetM : matchedOffsetM;
  const referenceOffsetM = Math.min(Math.max(progress.referenceOffsetM, offsetM), offsetM + MAX_REFERENCE_LEAD_M);
  return { offsetM, referenceOffsetM, matchedAtMs: nowMs };
}

/** `nowMs` is when the fix was received. Its own timestamp can be old, or from a clock other than the phone's. */
export function applyFix(route: TrackedRoute, progress: Progress, fix: PositionFix, nowMs: number): Progress {
  if (getPhase(route, progress.offsetM) === 'arrived') return progress;
  if (!isAccurate(fix)) return { ...progress, fix };

  const match = matchPosition(route, fix, progress.referenceOffsetM);
  if (match.matchDistanceM <= OFF_ROUTE_DISTANCE_M || matchesStraightRide(route, progress.offsetM, match))
    return { ...moveToOffset(progress, match.offsetM, nowMs), fix };

  if (match.routeDistanceM <= OFF_ROUTE_DISTANCE_M || isStraightRide(findCurrentLeg(route, progress.offsetM)))
    return { ...progress, fix, deviation: undefined };

  const startedAtMs = progress.deviation?.startedAtMs ?? nowMs;
  return { ...progress, fix, deviation: { startedAtMs, distanceM: match.routeDistanceM } };
}
