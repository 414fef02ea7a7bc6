import { SECONDS_PER_DAY } from './calendar.js';
import { beatsWalking, computeWalkingCostSeconds, selectUsefulJourneys } from './journey-comparison.js';
import type { Journey } from './journey.js';
import { MAX_SHIFT_SECONDS } from './stop-choice.js';
import type { TransitQuery, TransitRouter } from './transit-router.js';

/**
 * Journeys are paged by their "page time": the departure in a forward search and the arrival in a backward one. A
 * page has the useful journeys nearest to `time` on one side of it, `time` included.
 */
export interface PageBoundary {
  side: 'earlier' | 'later';
  time: number;
}

export interface PageRequest {
  boundary: PageBoundary;
  journeyCount: number;
  /** No page time before this is returned. */
  minTime: number;
  /** The length of the direct walk, where there is one. Journeys that are no better are left out. */
  walkingDistanceM?: number;
}

export interface JourneyPage {
  /** Ordered by page time. */
  journeys: Journey[];
  earlier: PageBoundary;
  later: PageBoundary;
}

const FIRST_WINDOW_SECONDS = 90 * 60;
const MIN_WINDOW_SECONDS = 30 * 60;
const MAX_WINDOW_SECONDS = 6 * 3600;
/** A page ends this long after its first journey, so that tonight's last bus is not listed with tomorrow's. */
const MAX_PAGE_SPAN_SECONDS = 5 * 3600;
const MAX_SEARCH_SECONDS = 7 * SECONDS_PER_DAY;

export function getFirstPageBoundary({ direction, time }: TransitQuery): PageBoundary {
  return { side: direction === 'forward' ? 'later' : 'earlier', time };
}

/**
 * Returns the useful journeys beyond the boundary, the nearest first: at least `journeyCount` if there are that many.
 * It searches one window of time after another until it has enough.
 */
export function findPageJourneys(router: TransitRouter, query: TransitQuery, request: PageRequest): Journey[] {
  const { boundary, journeyCount, walkingDistanceM = Infinity } = request;
  const sign = boundary.side === 'later' ? 1 : -1;
  const getOffset = (journey: Journey) => sign * (getPageTime(query, journey) - boundary.time);
  const meetsRequest = (journey: Journey) =>
    query.direction === 'forward' ? journey.departureTime >= query.time : journey.arrivalTime <= query.time;
  const boundedQuery = { ...query, maxDurationSeconds: computeWalkingCostSeconds(walkingDistanceM, query.mobility) };

  let maxOffset =
    boundary.side === 'later' ? MAX_SEARCH_SECONDS : Math.min(MAX_SEARCH_SECONDS, boundary.time - request.minTime);
  // The search overlaps the page by `MAX_SHIFT_SECONDS` at each end, since the choice of stops moves a journey that far.
  let searchedOffset = -MAX_SHIFT_SECONDS;
  let candidates: Journey[] = [];
  let journeys: Journey[] = [];
  while (journeys.length < journeyCount && searchedOffset - MAX_SHIFT_SECONDS < maxOffset) {
    const windowSeconds = estimateWindowSeconds(searchedOffset, journeys.length, journeyCount);
    const nextOffset = Math.min(searchedOffset + windowSeconds, maxOffset + MAX_SHIFT_SECONDS);
    const times = [searchedOffset, nextOffset].map((offset) => boundary.time + sign * offset);
    const found = router.findWindowJourneys(boundedQuery, { fromTime: Math.min(...times), toTime: Math.max(...times) });
    searchedOffset = nextOffset;

    candidates.push(...found.filter((journey) => beatsWalking(journey, walkingDistanceM, query.mobility)));
    candidates = selectUsefulJourneys(candidates, query.mobility, meetsRequest);
    journeys = candidates
      .filter((journey) => getOffset(journey) >= 0 && getOffset(journey) <= searchedOffset - MAX_SHIFT_SECONDS)
      .sort((a, b) => getOffset(a) - getOffset(b) || a.rideCount - b.rideCount);
    if (journeys.length > 0) maxOffset = Math.min(maxOffset, getOffset(journeys[0]) + MAX_PAGE_SPAN_SECONDS);
  }
  return journeys.filter((journey) => getOffset(journey) <= maxOffset);
}

/** Expects journeys to continue at the rate seen so far. While there are none, doubles the time searched. */
function estimateWindowSeconds(searchedSeconds: number, foundCount: number, journeyCount: number): number {
  const expectedSeconds =
    foundCount === 0
      ? Math.max(FIRST_WINDOW_SECONDS, searchedSeconds)
      : Math.ceil((searchedSeconds * (journeyCount - foundCount)) / foundCount);
  return Math.max(MIN_WINDOW_SECONDS, Math.min(expectedSeconds, MAX_WINDOW_SECONDS));
}

/** Makes a page of at most `journeyCount` of the result of `findPageJourneys`. */
export function createPage(
  query: TransitQuery,
  boundary: PageBoundary,
  journeys: Journey[],
  journeyCount: number,
): JourneyPage {
  // A boundary cannot fall between equal page times, so such journeys move to the next page together.
  const nextPageTime = journeys.length > journeyCount ? getPageTime(query, journeys[journeyCount]) : undefined;
  const pageJourneys = journeys
    .slice(0, journeyCount)
    .filter((journey, index) => index === 0 || getPageTime(query, journey) !== nextPageTime);
  const pageTimes = [boundary.time, ...pageJourneys.map((journey) => getPageTime(query, journey))];
  return {
    journeys: boundary.side === 'later' ? pageJourneys : pageJourneys.reverse(),
    earlier: { side: 'earlier', time: Math.min(...pageTimes) - 1 },
    later: { side: 'later', time: Math.max(...pageTimes) + 1 },
  };
}

function getPageTime({ direction }: TransitQuery, journey: Journey): number {
  return direction === 'forward' ? journey.departureTime : journey.arrivalTime;
}
