import { DOMAIN_RULES } from '../../domain-rules.js';
import { beatsWalking } from '../../routing/transit/journey-comparison.js';
import { createPage, findPageJourneys, getFirstPageBoundary } from '../../routing/transit/journey-pages.js';
import type { JourneyPage, PageBoundary } from '../../routing/transit/journey-pages.js';
import { buildWalkingJourney, type Journey } from '../../routing/transit/journey.js';
import type { LiveUpdates } from '../../routing/transit/live-updates.js';
import { computeWalkSeconds } from '../../routing/transit/routing-rules.js';
import type { TransitQuery } from '../../routing/transit/transit-router.js';
import { getMobility, getWalkProfile } from './mobility.js';
import { decodeCursor, encodeCursor } from './page-cursor.js';
import type { JourneyRequest, JourneyResponse } from './schemas.js';
import { TransitOptionBuilder } from './transit-option-builder.js';
import { getTransitPlanner, type TransitRegion } from './transit-planner.js';

export interface TransitPlanInput {
  region: TransitRegion;
  liveUpdates: LiveUpdates;
  request: JourneyRequest;
  whenMs: number;
  nowMs: number;
}

const { maxOptionCount } = DOMAIN_RULES.journey;
/** A walk up to this long is sensible in itself. A longer one must be not much worse than the best ride. */
const SHORT_WALK_SECONDS = 20 * 60;
const MAX_WALK_TO_RIDE_RATIO = 1.75;
/** Paging goes back this far before now, or before the requested time if that is earlier. */
const MAX_LOOKBACK_SECONDS = 2 * 3600;

export function planTransitOptions({ region, liveUpdates, request, whenMs, nowMs }: TransitPlanInput): JourneyResponse {
  const planner = getTransitPlanner(region);
  const nowSeconds = Math.floor(nowMs / 1000);
  const cursor = request.cursor === undefined ? undefined : decodeCursor(request.cursor, nowSeconds);
  const profile = getWalkProfile(request);
  const query: TransitQuery = {
    accessWalks: planner.findStopWalks('from', request.from, profile),
    egressWalks: planner.findStopWalks('to', request.to, profile),
    direction: request.whenType === 'depart' ? 'forward' : 'backward',
    time: cursor?.requestedTime ?? Math.floor(whenMs / 1000),
    mobility: getMobility(request),
    liveUpdates,
  };
  const walkingDistanceM = planner.findDirectWalkM(request.from, request.to, profile);
  const boundary = cursor?.boundary ?? getFirstPageBoundary(query);
  const minTime = Math.min(nowSeconds, query.time) - MAX_LOOKBACK_SECONDS;
  const rides = canRideBeatWalking(query, walkingDistanceM)
    ? findPageJourneys(planner.router, query, { boundary, journeyCount: maxOptionCount, minTime, walkingDistanceM })
    : [];

  const page = cursor
    ? createPage(query, boundary, rides, maxOptionCount)
    : createFirstPage(query, rides, walkingDistanceM, nowSeconds);
  const builder = new TransitOptionBuilder(region, request, liveUpdates);
  const createCursor = (next: PageBoundary) =>
    rides.length > 0 ? encodeCursor({ boundary: next, requestedTime: query.time }) : undefined;
  return {
    options: page.journeys.map((journey) => builder.buildOption(journey)),
    earlierCursor: page.earlier.time >= minTime ? createCursor(page.earlier) : undefined,
    laterCursor: createCursor(page.later),
  };
}

/** Tests the best conceivable ride, which takes no time and joins the nearest stops, to spare a week's search in vain. */
function canRideBeatWalking(
  { accessWalks, egressWalks, mobility }: TransitQuery,
  walkingDistanceM = Infinity,
): boolean {
  const [accessM, egressM] = [accessWalks, egressWalks].map((walks) =>
    Math.min(...walks.map((walk) => walk.distanceM)),
  );
  return beatsWalking(
    { ...buildWalkingJourney(accessM + egressM, 0, mobility), rideCount: 1 },
    walkingDistanceM,
    mobility,
  );
}

/** The first page also has the walk, and leaves to the earlier page any arrive-by journeys that have already left. */
function createFirstPage(
  query: TransitQuery,
  rides: Journey[],
  walkingDistanceM: number | undefined,
  nowSeconds: number,
): JourneyPage {
  const walk = walkingDistanceM === undefined ? undefined : findSensibleWalk(query, rides, walkingDistanceM);
  const catchableCount =
    query.direction === 'backward' ? rides.findLastIndex((ride) => ride.departureTime >= nowSeconds) + 1 : 0;
  const rideCount = Math.min(catchableCount || maxOptionCount, walk ? maxOptionCount - 1 : maxOptionCount);
  const page = createPage(query, getFirstPageBoundary(query), rides, rideCount);
  if (!walk) return page;

  const isWalkBest = rides.every((ride) => computeTimeNeeded(query, walk) <= computeTimeNeeded(query, ride));
  return { ...page, journeys: isWalkBest ? [walk, ...page.journeys] : [...page.journeys, walk] };
}

function findSensibleWalk(query: TransitQuery, rides: Journey[], distanceM: number): Journey | undefined {
  const walkSeconds = computeWalkSeconds(distanceM, query.mobility);
  const bestRideSeconds = Math.min(...rides.map((ride) => computeTimeNeeded(query, ride)));
  if (walkSeconds > Math.max(SHORT_WALK_SECONDS, bestRideSeconds * MAX_WALK_TO_RIDE_RATIO)) return undefined;
  const walk = buildWalkingJourney(
    distanceM,
    query.direction === 'forward' ? query.time : query.time - walkSeconds,
    query.mobility,
  );
  // Every ride needs less walking, so a direct one within the walk's times is better in every way.
  const isBeaten = rides.some(
    (ride) => ride.rideCount === 1 && ride.departureTime >= walk.departureTime && ride.arrivalTime <= walk.arrivalTime,
  );
  return isBeaten ? undefined : walk;
}

/** Returns the journey's duration plus the wait between it and the requested time. */
function computeTimeNeeded({ direction, time }: TransitQuery, journey: Journey): number {
  return direction === 'forward' ? journey.arrivalTime - time : time - journey.departureTime;
}
