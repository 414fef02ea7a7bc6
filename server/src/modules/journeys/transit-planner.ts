import { memoizeByObject } from '../../collections/maps.js';
import { computeDistanceM } from '../../geo/index.js';
import { createRuleError } from '../../http/problem.js';
import type { Region } from '../../region/region.js';
import { findWalkPath, type WalkProfile } from '../../routing/street/walking.js';
import type { StopWalk } from '../../routing/transit/routing-rules.js';
import { estimateWalkM, mergeWalks, StopWalkFinder } from '../../routing/transit/stop-walks.js';
import { getStopIndexesById } from '../../routing/transit/timetable.js';
import { TransitRouter } from '../../routing/transit/transit-router.js';
import type { JourneyPoint } from './schemas.js';

export type TransitRegion = Pick<Region, 'timetable' | 'streetGraph' | 'transitLinks' | 'stopsById'>;

const ACCESS_RADIUS_M = 1000;
/** Where there are few stops, those nearest may have only a bus a day, so the walk may be longer. */
const RURAL_ACCESS_RADIUS_M = 2500;
const MIN_ACCESS_STOP_COUNT = 4;
const MAX_DIRECT_WALK_M = 3200;

export const getTransitPlanner = memoizeByObject((region: TransitRegion) => new TransitPlanner(region));

/** A region's router, and the walks that join a request's points to it. */
class TransitPlanner {
  readonly router: TransitRouter;
  private readonly walkFinders: Record<WalkProfile, StopWalkFinder>;

  constructor(private readonly region: TransitRegion) {
    const { timetable, streetGraph, transitLinks } = region;
    this.router = new TransitRouter(timetable, transitLinks.footpaths);
    this.walkFinders = {
      walk: new StopWalkFinder(timetable, streetGraph, transitLinks.walkTargets.walk),
      stepFree: new StopWalkFinder(timetable, streetGraph, transitLinks.walkTargets.stepFree),
    };
  }

  /** Returns the walks between `point` and the stops around it. Its own stop, or its station's platforms, are 0 m away. */
  findStopWalks(field: 'from' | 'to', point: JourneyPoint, profile: WalkProfile): StopWalk[] {
    const finder = this.walkFinders[profile];
    const ownWalks = this.listOwnStops(field, point).map((stopIndex) => ({ stopIndex, distanceM: 0 }));
    const findWalks = (radiusM: number) =>
      mergeWalks(ownWalks, finder.findWalks(point, radiusM, ownWalks[0]?.stopIndex));
    const nearWalks = findWalks(ACCESS_RADIUS_M);
    const walks =
      ownWalks.length > 0 || nearWalks.length >= MIN_ACCESS_STOP_COUNT ? nearWalks : findWalks(RURAL_ACCESS_RADIUS_M);
    if (walks.length > 0 || finder.hasStreetNearby(point)) return walks;
    throw createRuleError(field, 'no_street_nearby', `${field} has no street or stop near it`);
  }

  /** Returns the length of the walk all the way, unless it is too long to consider. */
  findDirectWalkM(from: JourneyPoint, to: JourneyPoint, profile: WalkProfile): number | undefined {
    if (computeDistanceM(from, to) > MAX_DIRECT_WALK_M) return undefined;
    const finder = this.walkFinders[profile];
    if (!finder.hasStreetNearby(from) || !finder.hasStreetNearby(to)) return estimateWalkM(from, to);
    return findWalkPath(this.region.streetGraph, profile, from, to, MAX_DIRECT_WALK_M)?.distanceM;
  }

  private listOwnStops(field: 'from' | 'to', { stopId }: JourneyPoint): number[] {
    if (stopId === undefined) return [];
    const stop = this.region.stopsById.get(stopId);
    // The stops that serve a Park & Ride site are a walk away from it, like any others.
    if (stop?.type === 'parkride') return [];
    const stopIndexesById = getStopIndexesById(this.region.timetable);
    const stopIndexes = (stop?.boardingStopIds ?? [stopId]).flatMap((id) => stopIndexesById.get(id) ?? []);
    if (!stop && stopIndexes.length === 0)
      throw createRuleError(`${field}.stopId`, 'unknown_stop', `${field}.stopId is not a known stop`);
    return stopIndexes;
  }
}
