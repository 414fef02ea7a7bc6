import KDBush from 'kdbush';
import { computeBoundsAround, computeDistanceM, type Coordinate } from '../../geo/index.js';
import { findNearestSnap } from '../street/snapping.js';
import type { StreetGraph } from '../street/street-graph.js';
import { MAX_SNAP_DISTANCE_M } from '../street/street-path.js';
import { findWalkDistances, isTargetOnStreet, type WalkTargets } from '../street/walking.js';
import type { Footpaths, StopWalk } from './routing-rules.js';
import { listServedStops, NO_INDEX, type Timetable } from './timetable.js';

/** Where the street data ends, a walk is estimated from the straight line, up to this length. */
const MAX_STRAIGHT_WALK_M = 500;
const STRAIGHT_WALK_DETOUR_FACTOR = 1.3;

const MAX_CHANGE_WALK_M = 400;
/** People walk further to a train, and stations are often set back from the bus routes. */
const MAX_TRAIN_CHANGE_WALK_M = 800;

/** Returns the estimated length of a walk that the street data does not cover, unless it is too long to estimate. */
export function estimateWalkM(from: Coordinate, to: Coordinate): number | undefined {
  const straightM = computeDistanceM(from, to);
  return straightM <= MAX_STRAIGHT_WALK_M ? Math.round(straightM * STRAIGHT_WALK_DETOUR_FACTOR) : undefined;
}

/** Finds the walks between a point and the stops that have a service. Walks are the same in both directions. */
export class StopWalkFinder {
  private readonly servedStops: Set<number>;
  private readonly stopTree: KDBush;

  constructor(
    private readonly timetable: Timetable,
    private readonly graph: StreetGraph,
    private readonly targets: WalkTargets,
  ) {
    this.servedStops = listServedStops(timetable);
    this.stopTree = new KDBush(timetable.stops.length);
    for (const { lat, lon } of timetable.stops) this.stopTree.add(lon, lat);
    this.stopTree.finish();
  }

  hasStreetNearby(coordinate: Coordinate): boolean {
    const costTable = this.graph.costTables[this.targets.profile];
    return findNearestSnap(this.graph, costTable, coordinate, MAX_SNAP_DISTANCE_M) !== undefined;
  }

  /** `fromStopIndex` is the stop at `from`, if there is one. */
  findWalks(from: Coordinate, maxDistanceM: number, fromStopIndex?: number): StopWalk[] {
    const isOffStreetStop = fromStopIndex !== undefined && !isTargetOnStreet(this.targets, fromStopIndex);
    const streetWalks = isOffStreetStop ? undefined : findWalkDistances(this.graph, this.targets, from, maxDistanceM);
    const walks = (streetWalks ?? []).map(({ targetIndex, distanceM }) => ({
      stopIndex: targetIndex,
      distanceM: Math.round(distanceM),
    }));

    for (const stopIndex of this.listStopsAround(from)) {
      if (streetWalks && isTargetOnStreet(this.targets, stopIndex)) continue;
      const distanceM = estimateWalkM(from, this.timetable.stops[stopIndex]);
      if (distanceM !== undefined && distanceM <= maxDistanceM) walks.push({ stopIndex, distanceM });
    }
    return walks.filter(({ stopIndex }) => this.servedStops.has(stopIndex));
  }

  buildFootpaths(): Footpaths {
    const { stops } = this.timetable;
    const trainStops = listServedStops(this.timetable, 'train');
    return stops.map((stop, fromStopIndex) => {
      if (!this.servedStops.has(fromStopIndex)) return [];
      const walks = this.findWalks(stop, MAX_TRAIN_CHANGE_WALK_M, fromStopIndex).filter(
        ({ stopIndex, distanceM }) =>
          distanceM <= MAX_CHANGE_WALK_M || trainStops.has(fromStopIndex) || trainStops.has(stopIndex),
      );
      // Platforms of one station are joined inside it, where the street data may show no way.
      const platformWalks = this.listStopsAround(stop)
        .filter((stopIndex) => stop.parentIndex !== NO_INDEX && stops[stopIndex].parentIndex === stop.parentIndex)
        .map((stopIndex) => ({
          stopIndex,
          distanceM: estimateWalkM(stop, stops[stopIndex]) ?? MAX_TRAIN_CHANGE_WALK_M,
        }));
      return mergeWalks(walks, platformWalks).filter(({ stopIndex }) => stopIndex !== fromStopIndex);
    });
  }

  private listStopsAround(coordinate: Coordinate): number[] {
    return this.stopTree.range(...computeBoundsAround(coordinate, MAX_STRAIGHT_WALK_M));
  }
}

/** Returns `preferredWalks`, and those of `otherWalks` that lead to other stops. */
export function mergeWalks(preferredWalks: StopWalk[], otherWalks: StopWalk[]): StopWalk[] {
  const preferredStops = new Set(preferredWalks.map((walk) => walk.stopIndex));
  return [...preferredWalks, ...otherWalks.filter((walk) => !preferredStops.has(walk.stopIndex))];
}
