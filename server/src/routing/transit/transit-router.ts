import { getOrInsert } from '../../collections/maps.js';
import { SECONDS_PER_DAY } from './calendar.js';
import { buildJourney, type Journey } from './journey.js';
import { createLabels, type Labels } from './labels.js';
import { getUtcDayStart, NetworkStore, type FootpathsByProfile, type NetworkQuery } from './network-store.js';
import { toNetworkTime, type Network } from './network.js';
import { findRunSequences, type RaptorQuery, type RunSequence } from './raptor.js';
import { computeWalkSeconds, DEFAULT_ROUTING_RULES } from './routing-rules.js';
import type { Mobility, RoutingRules, StopWalk } from './routing-rules.js';
import { hasScheduledTrip } from './runs.js';
import type { Endpoint, SearchSpace } from './search-space.js';
import { chooseStops } from './stop-choice.js';
import type { Timetable } from './timetable.js';
import { isStopUsable } from './transfers.js';

export interface TransitQuery extends NetworkQuery {
  /** Walks from the start to stops, at most one for each stop. */
  accessWalks: StopWalk[];
  /** Walks from stops to the end, at most one for each stop. */
  egressWalks: StopWalk[];
  /** Lowers the limit in the router's rules. */
  maxDurationSeconds?: number;
}

/** Departure times of a forward search, or arrival times of a backward one, in epoch seconds and inclusive. */
export interface TimeWindow {
  fromTime: number;
  toTime: number;
}

/** A page only needs a window this long where journeys are scarce, and there may be none at all. */
const LONG_WINDOW_SECONDS = 3 * 3600;
/** Stops this much further away than the nearest one still count as near the door. */
const NEAR_STOP_MARGIN_M = 300;

/** Searches one timetable. It keeps the indexes that it builds for each day, and never a result. */
export class TransitRouter {
  private readonly store: NetworkStore;
  private readonly labelsByNetwork = new WeakMap<Network, Labels>();

  constructor(
    private readonly timetable: Timetable,
    footpaths: FootpathsByProfile,
    private readonly rules: RoutingRules = DEFAULT_ROUTING_RULES,
  ) {
    this.store = new NetworkStore(timetable, footpaths, rules);
  }

  /** Builds the indexes that such a query needs, unless they exist. */
  prepare(query: NetworkQuery): void {
    this.store.getNetwork(query);
    this.store.getTransfers(query);
  }

  /** Returns the earliest arrival, or the latest departure, for each number of changes that improves on fewer. */
  findJourneys(query: TransitQuery): Journey[] {
    const space = this.getSearchSpace(query);
    const startTime = toNetworkTime(space.network, query.time);
    const raptorQuery = { ...space, firstStartTime: startTime, lastStartTime: startTime };
    return this.search(raptorQuery).map((sequence) => this.completeJourney(query, space, sequence));
  }

  /** Returns the journeys in `window` that no other, in it or beyond it, beats on departure, arrival and changes. */
  findWindowJourneys(query: TransitQuery, window: TimeWindow): Journey[] {
    return splitAtUtcMidnight(window).flatMap(({ fromTime, toTime }) => {
      const isAnotherDay = getUtcDayStart(fromTime) !== getUtcDayStart(query.time);
      if (isAnotherDay && !this.areBothEndsServed(query, { fromTime, toTime })) return [];
      const space = this.getSearchSpace({ ...query, time: fromTime });
      const times = [fromTime, toTime].map((time) => toNetworkTime(space.network, time));
      // The search from just beyond the window only serves to rule out what later journeys beat.
      const startTimes = { firstStartTime: Math.min(...times), lastStartTime: Math.max(...times) + 1 };
      if (toTime - fromTime > LONG_WINDOW_SECONDS && !this.canArrive({ ...space, ...startTimes })) return [];
      return listEndpointVariants(space)
        .flatMap((endpoints) => this.search({ ...space, ...endpoints, ...startTimes }))
        .filter((sequence) => sequence.startTime < startTimes.lastStartTime)
        .map((sequence) => this.completeJourney(query, space, sequence));
    });
  }

  private search(query: RaptorQuery): RunSequence[] {
    const labels = getOrInsert(this.labelsByNetwork, query.network, () =>
      createLabels(query.network, this.rules.maxChanges + 1),
    );
    return findRunSequences(query, labels);
  }

  /** Spares building a network for each day of the week on the way to a place that has one bus a week, or none. */
  private areBothEndsServed({ accessWalks, egressWalks }: TransitQuery, { fromTime, toTime }: TimeWindow): boolean {
    const margin = this.rules.maxDurationSeconds;
    const period = { timetable: this.timetable, fromTime: fromTime - margin, toTime: toTime + margin };
    return [accessWalks, egressWalks].every((walks) =>
      hasScheduledTrip(period, new Set(walks.map((walk) => walk.stopIndex))),
    );
  }

  /** One search from the start of the window, free to wait until its end, is far cheaper than one for each start time. */
  private canArrive(query: RaptorQuery): boolean {
    const maxDurationSeconds = query.maxDurationSeconds + query.lastStartTime - query.firstStartTime;
    return this.search({ ...query, lastStartTime: query.firstStartTime, maxDurationSeconds }).length > 0;
  }

  private completeJourney({ time, mobility }: TransitQuery, space: SearchSpace, sequence: RunSequence): Journey {
    const requestedTime = toNetworkTime(space.network, time);
    // Choosing a nearer stop must not make a journey that meets the requested time miss it.
    const minStartTime = sequence.startTime >= requestedTime ? requestedTime : -Infinity;
    return buildJourney(this.timetable, space.network, chooseStops(space, sequence, mobility, minStartTime), mobility);
  }

  private getSearchSpace(query: TransitQuery): SearchSpace {
    const endpoints = [query.accessWalks, query.egressWalks].map((walks) => this.listEndpoints(walks, query.mobility));
    const [origins, destinations] = query.direction === 'forward' ? endpoints : endpoints.reverse();
    return {
      network: this.store.getNetwork(query),
      transfers: this.store.getTransfers(query),
      origins,
      destinations,
      maxDurationSeconds: Math.min(this.rules.maxDurationSeconds, query.maxDurationSeconds ?? Infinity),
    };
  }

  private listEndpoints(walks: StopWalk[], mobility: Mobility): Endpoint[] {
    return walks
      .filter(({ stopIndex }) => isStopUsable(this.timetable, stopIndex, mobility))
      .flatMap(({ stopIndex, distanceM }) => {
        const durationSeconds = computeWalkSeconds(distanceM, mobility);
        return this.store.stopNodes.nodeIndexesByStop[stopIndex].map((node) => ({ node, distanceM, durationSeconds }));
      });
  }
}

/** The search minimises time, so a slower bus that passes the door is only found once the distant stops are left out. */
function listEndpointVariants({ origins, destinations }: SearchSpace): Pick<SearchSpace, 'origins' | 'destinations'>[] {
  const near = { origins: selectNearEndpoints(origins), destinations: selectNearEndpoints(destinations) };
  const hasDistantStops = near.origins.length < origins.length || near.destinations.length < destinations.length;
  return hasDistantStops ? [{ origins, destinations }, near] : [near];
}

function selectNearEndpoints(endpoints: Endpoint[]): Endpoint[] {
  const shortestM = Math.min(...endpoints.map((endpoint) => endpoint.distanceM));
  return endpoints.filter((endpoint) => endpoint.distanceM <= shortestM + NEAR_STOP_MARGIN_M);
}

function splitAtUtcMidnight({ fromTime, toTime }: TimeWindow): TimeWindow[] {
  const midnight = getUtcDayStart(fromTime) + SECONDS_PER_DAY;
  if (toTime < midnight) return [{ fromTime, toTime }];
  return [{ fromTime, toTime: midnight - 1 }, ...splitAtUtcMidnight({ fromTime: midnight, toTime })];
}
