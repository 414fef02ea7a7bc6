import { LRUCache } from 'lru-cache';
import { getOrInsert } from '../../region/get-or-insert.js';
import { SECONDS_PER_DAY } from './calendar.js';
import { buildCallSequences, type CallSequence } from './call-sequences.js';
import { buildJourney, type Journey } from './journey.js';
import { createLabels, type Labels } from './labels.js';
import type { LiveUpdates } from './live-updates.js';
import { buildNetwork, toNetworkTime, type Network } from './network.js';
import { findRunSequences, type RunSequence } from './raptor.js';
import { computeWalkSeconds, DEFAULT_ROUTING_RULES } from './routing-rules.js';
import type { Footpaths, Mobility, RoutingRules, SearchDirection, StopWalk } from './routing-rules.js';
import { listRuns } from './runs.js';
import type { Endpoint, SearchSpace } from './search-space.js';
import { chooseStops } from './stop-choice.js';
import { buildStopNodes, type StopNodes } from './stop-nodes.js';
import type { Timetable } from './timetable.js';
import { buildTransfers, isStopUsable, type Transfers } from './transfers.js';

export interface TransitQuery {
  /** Walks from the start to stops, at most one for each stop. */
  accessWalks: StopWalk[];
  /** Walks from stops to the end, at most one for each stop. */
  egressWalks: StopWalk[];
  direction: SearchDirection;
  /** Epoch seconds: the earliest departure of a forward search, or the latest arrival of a backward one. */
  time: number;
  mobility: Mobility;
  liveUpdates: LiveUpdates;
}

/** Departure times of a forward search, or arrival times of a backward one, in epoch seconds and inclusive. */
export interface TimeWindow {
  fromTime: number;
  toTime: number;
}

/** A week's search for the next journey fits, beside today's networks in each direction. */
const MAX_CACHED_NETWORKS = 16;
/** Stops this much further away than the nearest one still count as near the door. */
const NEAR_STOP_MARGIN_M = 300;

/** Searches one timetable. It keeps the indexes that it builds for each day, and never a result. */
export class TransitRouter {
  private readonly stopNodes: StopNodes;
  private readonly callSequences: CallSequence[];
  private labels: Labels;
  private readonly transfersByKey = new Map<string, Transfers>();
  private readonly networks = new LRUCache<string, { network: Network; liveUpdates: LiveUpdates }>({
    max: MAX_CACHED_NETWORKS,
  });

  constructor(
    private readonly timetable: Timetable,
    private readonly footpaths: { walk: Footpaths; stepFree: Footpaths },
    private readonly rules: RoutingRules = DEFAULT_ROUTING_RULES,
  ) {
    this.stopNodes = buildStopNodes(timetable);
    this.callSequences = buildCallSequences(timetable, this.stopNodes);
    this.labels = createLabels(this.stopNodes.nodes.length, 0, rules.maxChanges + 1);
  }

  /** Returns the earliest arrival, or the latest departure, for each number of changes that improves on fewer. */
  findJourneys(query: TransitQuery): Journey[] {
    const space = this.getSearchSpace(query, getUtcDayStart(query.time));
    const startTime = toNetworkTime(space.network, query.time);
    const raptorQuery = { ...space, firstStartTime: startTime, lastStartTime: startTime };
    return findRunSequences(raptorQuery, this.labels).map((sequence) => this.completeJourney(query, space, sequence));
  }

  /**
   * Returns the journeys in `window` that are best on departure, arrival and changes, and the best ones just beyond it
   * in the direction of the search.
   */
  findWindowJourneys(query: TransitQuery, window: TimeWindow): Journey[] {
    return splitAtUtcMidnight(window).flatMap(({ fromTime, toTime }) => {
      const space = this.getSearchSpace(query, getUtcDayStart(fromTime));
      const times = [fromTime, toTime].map((time) => toNetworkTime(space.network, time));
      const startTimes = { firstStartTime: Math.min(...times), lastStartTime: Math.max(...times) };
      return listEndpointVariants(space)
        .flatMap((endpoints) => findRunSequences({ ...space, ...endpoints, ...startTimes }, this.labels))
        .map((sequence) => this.completeJourney(query, space, sequence));
    });
  }

  private completeJourney({ time, mobility }: TransitQuery, space: SearchSpace, sequence: RunSequence): Journey {
    const requestedTime = toNetworkTime(space.network, time);
    // Choosing a nearer stop must not make a journey that meets the requested time miss it.
    const minStartTime = sequence.startTime >= requestedTime ? requestedTime : -Infinity;
    return buildJourney(this.timetable, space.network, chooseStops(space, sequence, mobility, minStartTime), mobility);
  }

  private getSearchSpace(query: TransitQuery, dayStart: number): SearchSpace {
    const endpoints = [query.accessWalks, query.egressWalks].map((walks) => this.listEndpoints(walks, query.mobility));
    const [origins, destinations] = query.direction === 'forward' ? endpoints : endpoints.reverse();
    return {
      network: this.getNetwork(query, dayStart),
      transfers: this.getTransfers(query),
      origins,
      destinations,
      rules: this.rules,
    };
  }

  private listEndpoints(walks: StopWalk[], mobility: Mobility): Endpoint[] {
    return walks
      .filter(({ stopIndex }) => isStopUsable(this.timetable, stopIndex, mobility))
      .flatMap(({ stopIndex, distanceM }) => {
        const durationSeconds = computeWalkSeconds(distanceM, mobility);
        return this.stopNodes.nodeIndexesByStop[stopIndex].map((node) => ({ node, distanceM, durationSeconds }));
      });
  }

  private getTransfers({ mobility, direction }: TransitQuery): Transfers {
    const key = `${direction} ${mobility.walkingSpeedMps} ${mobility.isStepFree}`;
    const { timetable, stopNodes, rules } = this;
    const footpaths = mobility.isStepFree ? this.footpaths.stepFree : this.footpaths.walk;
    return getOrInsert(this.transfersByKey, key, () =>
      buildTransfers({ timetable, stopNodes, footpaths, rules, mobility, direction }),
    );
  }

  /** Returns the network for searches that start during the UTC day that begins at `origin`. */
  private getNetwork({ direction, mobility: { isStepFree }, liveUpdates }: TransitQuery, origin: number): Network {
    const key = `${direction} ${origin} ${isStepFree}`;
    const cached = this.networks.get(key);
    if (cached?.liveUpdates === liveUpdates) return cached.network;

    const { timetable, callSequences } = this;
    const { maxDurationSeconds } = this.rules;
    const fromTime = direction === 'forward' ? origin : origin - maxDurationSeconds;
    const toTime = fromTime + SECONDS_PER_DAY + maxDurationSeconds;
    const runs = listRuns({ timetable, callSequences, liveUpdates, isStepFree, fromTime, toTime });
    const network = buildNetwork(runs, this.stopNodes.nodes.length, origin, direction);
    if (runs.length > this.labels.runCount)
      this.labels = createLabels(this.stopNodes.nodes.length, runs.length, this.labels.maxRides);
    this.networks.set(key, { network, liveUpdates });
    return network;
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

/** Networks are built for UTC days, which all have the same length. */
function getUtcDayStart(epochSeconds: number): number {
  return Math.floor(epochSeconds / SECONDS_PER_DAY) * SECONDS_PER_DAY;
}

function splitAtUtcMidnight({ fromTime, toTime }: TimeWindow): TimeWindow[] {
  const midnight = getUtcDayStart(fromTime) + SECONDS_PER_DAY;
  if (toTime < midnight) return [{ fromTime, toTime }];
  return [{ fromTime, toTime: midnight - 1 }, ...splitAtUtcMidnight({ fromTime: midnight, toTime })];
}
