/** `forward` answers depart-at. `backward` answers arrive-by, by the same search on a time-reversed network. */
export type SearchDirection = 'forward' | 'backward';

export interface RoutingRules {
  maxChanges: number;
  maxDurationSeconds: number;
  /** Margin at a change, on top of the walk, unless `transfers.txt` gives a time. */
  changeSeconds: number;
  /** Replaces `changeSeconds` when a train calls at either stop: platforms take time to reach. */
  trainChangeSeconds: number;
}

export const DEFAULT_ROUTING_RULES: RoutingRules = {
  maxChanges: 5,
  maxDurationSeconds: 5 * 3600,
  changeSeconds: 120,
  trainChangeSeconds: 240,
};

export interface Mobility {
  walkingSpeedMps: number;
  isStepFree: boolean;
}

/** A walk to or from a stop. */
export interface StopWalk {
  stopIndex: number;
  distanceM: number;
}

/** The walks from each stop to others near it, indexed like `Timetable.stops`. */
export type Footpaths = StopWalk[][];

/** A second of walking costs this much on top of the second that it takes. */
export const WALK_RELUCTANCE = 0.75;

export function computeWalkSeconds(distanceM: number, { walkingSpeedMps }: Mobility): number {
  return Math.ceil(distanceM / walkingSpeedMps);
}
