import { GRACE_MS } from '@/features/departures';
import { isRide } from '@/features/planner';
import { getElement } from '@/shared/collections/get-element';
import { getEpochMs, MINUTE_MS } from '@/shared/time/london-time';

import { getPhase, type Phase, type Progress } from './progress';
import { getRideStatus, type RideStatus, type RideStatuses } from './ride-status';
import { findCurrentLeg, getCompletedFraction, type TrackedLeg, type TrackedRoute } from './tracked-route';

/** A traveller at the stop can see whether the vehicle has come, and it may be late with no live data to say so. */
const WAITING_GRACE_MS = 4 * MINUTE_MS;
/** A live time farther than this from the estimate by position is for a vehicle other than the traveller's. */
const MAX_LIVE_DIFFERENCE_MS = 8 * MINUTE_MS;

export interface Disruption {
  kind: NonNullable<RideStatus['disruption']> | 'missedConnection' | 'overdue';
  ride: TrackedLeg;
  departureMs: number;
}

/** Where the traveller is in the journey, and how the rest of it is expected to go. */
export interface Forecast {
  phase: Phase;
  currentLeg: TrackedLeg;
  currentLegEndMs: number;
  arrivalMs: number;
  /** The first reason why the journey cannot be completed as planned. */
  disruption?: Disruption;
}

function getDurationMs({ start, end }: Pick<RideStatus, 'start' | 'end'>): number {
  return getEpochMs(end) - getEpochMs(start);
}

/** The planned time from `offsetM` to the end of the leg, interpolated between its stops if it has any. */
function computeRemainingMs({ leg, startOffsetM, endOffsetM, intermediateStops }: TrackedLeg, offsetM: number): number {
  const timePoints = [
    { offsetM: startOffsetM, time: leg.start },
    ...intermediateStops,
    { offsetM: endOffsetM, time: leg.end },
  ];
  const nextIndex = timePoints.findIndex((point, index) => index > 0 && point.offsetM > offsetM);
  if (nextIndex === -1) return 0;
  const [previous, next] = [getElement(timePoints, nextIndex - 1), getElement(timePoints, nextIndex)];
  const fraction = getCompletedFraction({ startOffsetM: previous.offsetM, endOffsetM: next.offsetM }, offsetM);
  const intervalMs = getDurationMs({ start: previous.time, end: next.time });
  return getDurationMs({ start: previous.time, end: leg.end }) - fraction * intervalMs;
}

function estimateAlightingMs(ride: TrackedLeg, status: RideStatus, progress: Progress, nowMs: number): number {
  // Counted from the last fix, because the vehicle keeps moving in a tunnel.
  const estimateMs = (progress.matchedAtMs ?? nowMs) + computeRemainingMs(ride, progress.offsetM);
  const liveMs = getEpochMs(status.end);
  const isLiveUsable = status.isLive && Math.abs(liveMs - estimateMs) <= MAX_LIVE_DIFFERENCE_MS;
  return Math.max(nowMs, isLiveUsable ? liveMs : estimateMs);
}

interface LegForecast {
  endMs: number;
  disruption?: Disruption;
}

function forecastBoardedRide(ride: TrackedLeg, status: RideStatus, progress: Progress, nowMs: number): LegForecast {
  const endMs = estimateAlightingMs(ride, status, progress, nowMs);
  // A traveller who is under way on a cancelled trip has boarded another one.
  if (status.disruption !== 'alightingStopSkipped') return { endMs };
  return { endMs, disruption: { kind: status.disruption, ride, departureMs: getEpochMs(status.start) } };
}

/** `readyMs` is when the traveller is at the boarding stop. */
function forecastLaterRide(ride: TrackedLeg, status: RideStatus, readyMs: number, isAtStop: boolean): LegForecast {
  const departureMs = getEpochMs(status.start);
  const isMissed = !ride.leg.staysAboard && readyMs > departureMs + (isAtStop ? WAITING_GRACE_MS : GRACE_MS);
  const missedKind = isAtStop ? 'overdue' : 'missedConnection';
  const kind = status.disruption ?? (isMissed ? missedKind : undefined);
  return {
    endMs: Math.max(readyMs, departureMs) + getDurationMs(status),
    disruption: kind && { kind, ride, departureMs },
  };
}

export function computeForecast(
  route: TrackedRoute,
  progress: Progress,
  statuses: RideStatuses,
  nowMs: number,
): Forecast {
  const phase = getPhase(route, progress.offsetM);
  const currentLeg = findCurrentLeg(route, progress.offsetM);
  if (phase === 'arrived') {
    const arrivalMs = progress.matchedAtMs ?? nowMs;
    return { phase, currentLeg, currentLegEndMs: arrivalMs, arrivalMs };
  }

  function forecastLeg(trackedLeg: TrackedLeg, readyMs: number): LegForecast {
    if (!isRide(trackedLeg.leg)) return { endMs: readyMs + computeRemainingMs(trackedLeg, progress.offsetM) };
    const status = getRideStatus(statuses, trackedLeg);
    const isCurrent = trackedLeg === currentLeg;
    return isCurrent && phase === 'riding'
      ? forecastBoardedRide(trackedLeg, status, progress, nowMs)
      : forecastLaterRide(trackedLeg, status, readyMs, isCurrent);
  }

  let { endMs: arrivalMs, disruption } = forecastLeg(currentLeg, nowMs);
  const currentLegEndMs = arrivalMs;
  for (const laterLeg of route.legs.slice(currentLeg.index + 1)) {
    const legForecast = forecastLeg(laterLeg, arrivalMs);
    arrivalMs = legForecast.endMs;
    disruption ??= legForecast.disruption;
  }
  return { phase, currentLeg, currentLegEndMs, arrivalMs, disruption };
}
