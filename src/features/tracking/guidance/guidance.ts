import { formatRideName, isRide, type Leg, type Step } from '@/features/planner';
import { getElement } from '@/shared/collections/get-element';
import { formatDistance, formatSpokenDistance } from '@/shared/geo/format-distance';
import { formatCount } from '@/shared/text/format-count';
import { joinParts, joinSpokenParts } from '@/shared/text/join-parts';
import { lowercaseInitial } from '@/shared/text/letter-case';
import { formatTime } from '@/shared/time/format-time';
import { getEpochMs, MINUTE_MS } from '@/shared/time/london-time';
import type { IconName } from '@/shared/ui';

import type { JourneyState } from '../progress/journey-state';
import { isOffRoute } from '../progress/progress';
import { getRideStatus } from '../progress/ride-status';
import type { TrackedLeg } from '../progress/tracked-route';
import { describeRideDeparture, type RideDeparture } from './ride-departure';

/** A step or a stop stays the next one until the traveller is this far past it. */
const PASSED_STEP_DISTANCE_M = 8;
const PASSED_STOP_DISTANCE_M = 20;
/** Nearer than this to a step, "Now" replaces the distance. */
export const IMMINENT_DISTANCE_M = 10;
/** About two minutes of travel. The last interval between stops can be much longer. */
const ALIGHTING_ALERT_DISTANCE_M = { bus: 800, train: 2500 };
const MIN_SPARE_TIME_MS = 3 * MINUTE_MS;

/** The content of the instruction card. */
export interface Guidance {
  label: string;
  symbol: { icon: IconName } | Pick<Step, 'maneuver'>;
  figure: string;
  spokenFigure?: string;
  instruction: string;
  /** Tells apart stops of one name: "Stand C". */
  stopLabel?: string;
  detail?: string;
  /** The ride that the traveller is walking to or waiting for. */
  departure?: RideDeparture;
  alert?: 'alighting' | 'offRoute';
}

function describeDistance(distanceM: number) {
  return distanceM < IMMINENT_DISTANCE_M
    ? { figure: 'Now' }
    : { figure: formatDistance(distanceM), spokenFigure: formatSpokenDistance(distanceM) };
}

/** "the 73", or "the train" for a route with no number. */
function formatShortRideName(leg: Leg): string {
  return `the ${(leg.mode === 'bus' && leg.routeNumber) || leg.mode}`;
}

function formatLabel({ route, forecast }: JourneyState, activity: string): string {
  const legCount = route.legs.length;
  return joinParts(activity, legCount > 1 && `Leg ${forecast.currentLeg.index + 1} of ${legCount}`);
}

export function listUpcomingSteps({ steps }: TrackedLeg, offsetM: number) {
  const upcomingSteps = steps.filter((step) => step.offsetM + PASSED_STEP_DISTANCE_M > offsetM);
  return upcomingSteps.length > 0 ? upcomingSteps : steps.slice(-1);
}

export function listUpcomingStops({ intermediateStops }: TrackedLeg, offsetM: number) {
  return intermediateStops.filter((stop) => stop.offsetM + PASSED_STOP_DISTANCE_M > offsetM);
}

/** "Leave by 08:45" for a traveller who has not set off and has time to spare. */
function formatLeavingTime(ride: TrackedLeg, { statuses, forecast, nowMs }: JourneyState): string | undefined {
  const { start, disruption } = getRideStatus(statuses, ride);
  const spareMs = getEpochMs(start) - forecast.currentLegEndMs;
  // The margin is for reaching the stop before the vehicle does.
  return spareMs >= MIN_SPARE_TIME_MS && !disruption
    ? `Leave by ${formatTime(nowMs + spareMs - MINUTE_MS)}`
    : undefined;
}

function describeStreetLeg(state: JourneyState): Guidance {
  const { route, progress, forecast } = state;
  const { currentLeg } = forecast;
  const steps = listUpcomingSteps(currentLeg, progress.offsetM);
  const [step, followingStep] = [getElement(steps, 0), steps[1]];
  const isDeparting = step.maneuver === 'depart';
  // The first step says which way to set off, so its distance is how far to go that way.
  const targetStep = (isDeparting && followingStep) || step;
  const ride = route.legs[currentLeg.index + 1];
  const leavingTime = ride && isDeparting && currentLeg.index === 0 ? formatLeavingTime(ride, state) : undefined;
  return {
    label: formatLabel(state, leavingTime ?? (currentLeg.leg.mode === 'cycle' ? 'Cycling' : 'Walking')),
    symbol: { maneuver: step.maneuver },
    ...describeDistance(targetStep.offsetM - progress.offsetM),
    instruction: step.instruction,
    ...(ride && isRide(ride.leg)
      ? { departure: describeRideDeparture(ride, state) }
      : { detail: followingStep && `Then ${lowercaseInitial(followingStep.instruction)}` }),
  };
}

function describeWait(state: JourneyState): Guidance {
  const { currentLeg } = state.forecast;
  const { leg } = currentLeg;
  const departure = describeRideDeparture(currentLeg, state);
  if (departure.status === 'cancelled') {
    return {
      label: formatLabel(state, 'Change of plan'),
      symbol: { icon: 'close-circle-outline' },
      figure: departure.timeText,
      instruction: `${formatRideName(leg)} isn't coming`,
      departure,
    };
  }
  return {
    label: formatLabel(state, `Waiting for ${formatShortRideName(leg)}`),
    symbol: { icon: 'time-outline' },
    figure: departure.timeText,
    instruction: `Wait at ${leg.fromName}`,
    stopLabel: leg.fromStopLabel,
    departure,
  };
}

function formatNextLeg(leg: Leg): string {
  if (!isRide(leg)) return `then walk ${formatDistance(leg.distanceM)}`;
  return `then ${leg.staysAboard ? 'it continues as' : 'change to'} ${formatShortRideName(leg)}`;
}

function describeRide(state: JourneyState): Guidance {
  const { route, progress, forecast } = state;
  const { leg, index, endOffsetM } = forecast.currentLeg;
  const mode = leg.mode === 'train' ? 'train' : 'bus';
  const nextLeg = route.legs[index + 1]?.leg;
  const remainingM = endOffsetM - progress.offsetM;
  const stopCount = listUpcomingStops(forecast.currentLeg, progress.offsetM).length + 1;
  const isAlighting = stopCount === 1 && !nextLeg?.staysAboard && remainingM <= ALIGHTING_ALERT_DISTANCE_M[mode];
  return {
    label: formatLabel(state, `On ${formatShortRideName(leg)}`),
    symbol: { icon: isAlighting ? 'notifications' : mode },
    ...describeDistance(remainingM),
    instruction: `${nextLeg?.staysAboard ? 'Stay on board' : 'Get off'} at ${leg.toName}`,
    detail: joinSpokenParts(
      isAlighting ? 'Your stop is next' : `${formatCount(stopCount, 'stop')} to go`,
      nextLeg && formatNextLeg(nextLeg),
    ),
    alert: isAlighting ? 'alighting' : undefined,
  };
}

function describeDeviation(state: JourneyState, distanceM: number): Guidance {
  return {
    label: formatLabel(state, 'Off route'),
    symbol: { icon: 'warning' },
    figure: `${formatDistance(distanceM)} away`,
    spokenFigure: `${formatSpokenDistance(distanceM)} away`,
    instruction: "You're off the route",
    detail: 'Head back, or plan again.',
    alert: 'offRoute',
  };
}

/** Undefined after arrival. */
export function describeGuidance(state: JourneyState): Guidance | undefined {
  const { progress, forecast, nowMs } = state;
  if (forecast.phase === 'arrived') return undefined;
  if (progress.deviation && isOffRoute(progress, nowMs)) return describeDeviation(state, progress.deviation.distanceM);
  if (forecast.phase === 'waiting') return describeWait(state);
  return forecast.phase === 'riding' ? describeRide(state) : describeStreetLeg(state);
}
