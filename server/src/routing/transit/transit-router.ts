import { LRUCache } from 'lru-cache';
import { SECONDS_PER_DAY } from './calendar.js';
import { buildCallSequences, type CallSequence } from './call-sequences.js';
import { buildJourney, type Journey } from './journey.js';
import { createLabels, type Labels } from './labels.js';
import type { LiveUpdates } from './live-updates.js';
import { buildNetwork, toNetworkTime, type Network } from './network.js';
import { findRunSequences, type Endpoint, type RaptorQuery } from './raptor.js';
import { computeWalkSeconds, DEFAULT_ROUTING_RULES } from './routing-rules.js';
import type { Footpaths, Mobility, RoutingRules, SearchDirection, StopWalk } from './routing-rules.js';
import { listRuns } from './runs.js';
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

/** Searches one timetable. It keeps the indexes that it builds for each day, and never a result. */
export class TransitRouter {
  private readonly stopNodes: StopNodes;
  private readonly callSequences: CallSequence[];
  private readonly labels: Labels;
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
    this.labels = createLabels(this.stopNodes.nodes.length, rules.maxChanges + 1);
  }

  /**
   * Returns the journeys in `window` that are best on departure, arrival and changes, and the best ones just beyond it
   * in the direction of the search. The default window is the instant `query.time`: the result is then the earliest
   * arrival, or latest departure, for each number of changes. `window` must lie within one UTC day.
   */
  findJourneys(query: TransitQuery, window: TimeWindow = { fromTime: query.time, toTime: query.time }): Journey[] {
    const { mobility } = query;
    const network = this.getNetwork(query, Math.floor(window.fromTime / SECONDS_PER_DAY) * SECONDS_PER_DAY);
    const walks = [query.accessWalks, query.egressWalks];
    const [origins, destinations] = query.direction === 'forward' ? walks : walks.toReversed();
    const windowTimes = [window.fromTime, window.toTime].map((time) => toNetworkTime(network, time));
    const raptorQuery: RaptorQuery = {
      network,
      transfers: this.getTransfers(query),
      origins: this.listEndpoints(origins, mobility),
      destinations: this.listEndpoints(destinations, mobility),
      firstStartTime: Math.min(...windowTimes),
      lastStartTime: Math.max(...windowTimes),
      maxDurationSeconds: this.rules.maxDurationSeconds,
    };

    const requestedTime = toNetworkTime(network, query.time);
    return findRunSequences(raptorQuery, this.labels).map((sequence) => {
      // Choosing a nearer stop must not make a journey that meets the requested time miss it.
      const minStartTime = sequence.startTime >= requestedTime ? requestedTime : -Infinity;
      return buildJourney(
        this.timetable,
        network,
        chooseStops(raptorQuery, sequence, mobility, minStartTime),
        mobility,
      );
    });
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
    const transfers =
      this.transfersByKey.get(key) ?? buildTransfers({ timetable, stopNodes, footpaths, rules, mobility, direction });
    this.transfersByKey.set(key, transfers);
    return transfers;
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
    this.networks.set(key, { network, liveUpdates });
    return network;
  }
}
