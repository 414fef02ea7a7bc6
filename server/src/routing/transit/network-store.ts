import { LRUCache } from 'lru-cache';
import { getOrInsert } from '../../collections/maps.js';
import { SECONDS_PER_DAY } from './calendar.js';
import { buildCallSequences, type CallSequence } from './call-sequences.js';
import type { LiveUpdates } from './live-updates.js';
import { buildNetwork, type Network } from './network.js';
import type { Footpaths, Mobility, RoutingRules, SearchDirection } from './routing-rules.js';
import { listRuns } from './runs.js';
import { buildStopNodes, type StopNodes } from './stop-nodes.js';
import type { Timetable } from './timetable.js';
import { buildTransfers, type Transfers } from './transfers.js';

/** The parts of a query that decide which network it searches. */
export interface NetworkQuery {
  direction: SearchDirection;
  /** Epoch seconds: the earliest departure of a forward search, or the latest arrival of a backward one. */
  time: number;
  mobility: Mobility;
  liveUpdates: LiveUpdates;
}

export type FootpathsByProfile = Record<'walk' | 'stepFree', Footpaths>;

/** Both directions of today, today step-free and one other day. A network takes about 6 MB for 5,000 trips. */
const MAX_NETWORK_COUNT = 6;

/** Networks are built for UTC days, which all have the same length. */
export function getUtcDayStart(epochSeconds: number): number {
  return Math.floor(epochSeconds / SECONDS_PER_DAY) * SECONDS_PER_DAY;
}

/** Builds a timetable's networks and transfers when they are first needed, and keeps them. */
export class NetworkStore {
  readonly stopNodes: StopNodes;
  private readonly callSequences: CallSequence[];
  private readonly transfersByKey = new Map<string, Transfers>();
  private readonly networks = new LRUCache<string, { network: Network; liveUpdates: LiveUpdates }>({
    max: MAX_NETWORK_COUNT,
  });

  constructor(
    private readonly timetable: Timetable,
    private readonly footpaths: FootpathsByProfile,
    private readonly rules: RoutingRules,
  ) {
    this.stopNodes = buildStopNodes(timetable);
    this.callSequences = buildCallSequences(timetable, this.stopNodes);
  }

  /** Returns the network for searches that start during the UTC day of `time`. */
  getNetwork({ direction, time, mobility: { isStepFree }, liveUpdates }: NetworkQuery): Network {
    const origin = getUtcDayStart(time);
    const key = `${direction} ${origin} ${isStepFree}`;
    const stored = this.networks.get(key);
    if (stored?.liveUpdates === liveUpdates) return stored.network;

    const { timetable, callSequences } = this;
    const { maxDurationSeconds } = this.rules;
    const fromTime = direction === 'forward' ? origin : origin - maxDurationSeconds;
    const toTime = fromTime + SECONDS_PER_DAY + maxDurationSeconds;
    const runs = listRuns({ timetable, callSequences, liveUpdates, isStepFree, fromTime, toTime });
    const network = buildNetwork(runs, this.stopNodes.nodes.length, origin, direction);
    this.networks.set(key, { network, liveUpdates });
    return network;
  }

  getTransfers({ mobility, direction }: NetworkQuery): Transfers {
    const { timetable, stopNodes, rules } = this;
    const footpaths = this.footpaths[mobility.isStepFree ? 'stepFree' : 'walk'];
    const key = `${direction} ${mobility.walkingSpeedMps} ${mobility.isStepFree}`;
    return getOrInsert(this.transfersByKey, key, () =>
      buildTransfers({ timetable, stopNodes, footpaths, rules, mobility, direction }),
    );
  }
}
