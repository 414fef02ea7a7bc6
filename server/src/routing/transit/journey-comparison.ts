import type { Journey } from './journey.js';
import { computeWalkSeconds, WALK_RELUCTANCE, type Mobility } from './routing-rules.js';

/** A passenger takes one more vehicle only to save at least this much time. */
const BOARDING_COST_SECONDS = 300;
/** Leaving later or arriving earlier than needed is worth less than the reverse costs: the passenger may have no use for it. */
const TIME_GAIN_WEIGHT = 0.25;

/** The inconvenience of a journey apart from its duration, in seconds. */
function computeEffortSeconds({ rideCount, walkM }: Journey, mobility: Mobility): number {
  return rideCount * BOARDING_COST_SECONDS + (walkM / mobility.walkingSpeedMps) * WALK_RELUCTANCE;
}

/**
 * Returns by how many seconds someone offered `journey` would be better off with `alternative`. It is positive whenever
 * `alternative` is at least as good on departure, arrival, changes and walking, and better on one. Being positive is
 * transitive, so the journeys that it eliminates do not depend on the order of comparison.
 */
function computeAdvantageSeconds(alternative: Journey, journey: Journey, mobility: Mobility): number {
  const weighGain = (seconds: number) => (seconds > 0 ? seconds * TIME_GAIN_WEIGHT : seconds);
  return (
    weighGain(alternative.departureTime - journey.departureTime) +
    weighGain(journey.arrivalTime - alternative.arrivalTime) +
    (computeEffortSeconds(journey, mobility) - computeEffortSeconds(alternative, mobility))
  );
}

function computeCostSeconds(journey: Journey, mobility: Mobility): number {
  return journey.arrivalTime - journey.departureTime + computeEffortSeconds(journey, mobility);
}

/** Keeps the first of the journeys that `getKey` gives the same key. */
function removeDuplicates(journeys: Journey[], getKey: (journey: Journey) => string): Journey[] {
  const keys = journeys.map(getKey);
  return journeys.filter((_, index) => keys.indexOf(keys[index]) === index);
}

function formatTripKey({ legs }: Journey): string {
  return legs.map((leg) => (leg.kind === 'ride' ? `${leg.serviceDate} ${leg.tripIndex},` : '')).join('');
}

function formatOutcomeKey({ departureTime, arrivalTime, rideCount, walkM }: Journey): string {
  return [departureTime, arrivalTime, rideCount, walkM].join();
}

/**
 * Keeps one journey for each sequence of trips, and removes each that another is preferable to. A journey that
 * `meetsRequest` is only compared with others that do: a better bus that has already left is no alternative.
 */
export function selectUsefulJourneys(
  journeys: Journey[],
  mobility: Mobility,
  meetsRequest: (journey: Journey) => boolean,
): Journey[] {
  const bestFirst = journeys.toSorted(
    (a, b) =>
      Number(meetsRequest(b)) - Number(meetsRequest(a)) ||
      computeCostSeconds(a, mobility) - computeCostSeconds(b, mobility),
  );
  const distinct = removeDuplicates(removeDuplicates(bestFirst, formatTripKey), formatOutcomeKey);
  return distinct.filter((journey) =>
    distinct.every(
      (alternative) =>
        (meetsRequest(journey) && !meetsRequest(alternative)) ||
        computeAdvantageSeconds(alternative, journey, mobility) <= 0,
    ),
  );
}

/** Returns the duration plus the effort of walking all the way. */
export function computeWalkingCostSeconds(distanceM: number, mobility: Mobility): number {
  return Math.ceil(computeWalkSeconds(distanceM, mobility) * (1 + WALK_RELUCTANCE));
}

/** Walking can start at any time, so a journey must beat it on duration and effort alone. */
export function beatsWalking(journey: Journey, walkingDistanceM: number, mobility: Mobility): boolean {
  const costSeconds = computeCostSeconds(journey, mobility);
  return journey.walkM < walkingDistanceM && costSeconds < computeWalkingCostSeconds(walkingDistanceM, mobility);
}
