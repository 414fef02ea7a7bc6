import { isRide, type JourneyOption, type Leg } from '@/features/planner';
import { getElement } from '@/shared/collections/get-element';
import { computeDistanceM, convertPolyline, type Coordinate } from '@/shared/geo/coordinate';

/** A leg counts as finished this far before its end. A train is long, and a station is a single point. */
const LEG_END_TOLERANCES_M: Record<Leg['mode'], number> = { walk: 20, cycle: 20, bus: 25, train: 120 };

/** An offset is a distance along the route from its start. */
export interface RouteSegment {
  start: Coordinate;
  end: Coordinate;
  startOffsetM: number;
  lengthM: number;
}

interface OffsetRange {
  startOffsetM: number;
  endOffsetM: number;
}

export interface TrackedLeg extends OffsetRange {
  index: number;
  leg: Leg;
  steps: (Leg['steps'][number] & { offsetM: number })[];
  intermediateStops: (NonNullable<Leg['intermediateStops']>[number] & { offsetM: number })[];
}

export interface TrackedRoute {
  legs: TrackedLeg[];
  segments: RouteSegment[];
  lengthM: number;
}

/** Lays the legs end to end, and gives every step and stop its offset. */
export function buildTrackedRoute(option: Pick<JourneyOption, 'legs'>): TrackedRoute {
  const segments: RouteSegment[] = [];
  let lengthM = 0;

  const legs = option.legs.map((leg, index): TrackedLeg => {
    const points = convertPolyline(leg.polyline);
    const startOffsetM = lengthM;
    const pointOffsetsM = points.map((end, pointIndex) => {
      const start = points[pointIndex - 1];
      if (!start) return startOffsetM;
      const segment = { start, end, startOffsetM: lengthM, lengthM: computeDistanceM(start, end) };
      segments.push(segment);
      lengthM += segment.lengthM;
      return lengthM;
    });
    const addOffset = <Item extends { polylineIndex: number }>(item: Item) => ({
      ...item,
      offsetM: getElement(pointOffsetsM, item.polylineIndex),
    });
    const steps = leg.steps.map(addOffset);
    const intermediateStops = (leg.intermediateStops ?? []).map(addOffset);
    return { index, leg, startOffsetM, endOffsetM: lengthM, steps, intermediateStops };
  });
  return { legs, segments, lengthM };
}

export function hasFinishedLeg({ leg, endOffsetM }: TrackedLeg, offsetM: number): boolean {
  return offsetM >= endOffsetM - LEG_END_TOLERANCES_M[leg.mode];
}

/** The first unfinished leg, or the last leg at the end of the route. */
export function findCurrentLeg({ legs }: TrackedRoute, offsetM: number): TrackedLeg {
  return legs.find((leg) => !hasFinishedLeg(leg, offsetM)) ?? getElement(legs, legs.length - 1);
}

export function listRemainingRides(route: TrackedRoute, offsetM: number): TrackedLeg[] {
  return route.legs.filter((trackedLeg) => isRide(trackedLeg.leg) && !hasFinishedLeg(trackedLeg, offsetM));
}

/** From 0 before the range to 1 after it. */
export function getCompletedFraction({ startOffsetM, endOffsetM }: OffsetRange, offsetM: number): number {
  if (offsetM >= endOffsetM) return 1;
  return offsetM <= startOffsetM ? 0 : (offsetM - startOffsetM) / (endOffsetM - startOffsetM);
}
