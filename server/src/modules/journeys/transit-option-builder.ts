import { getOrInsert } from '../../collections/maps.js';
import type { StreetPath } from '../../routing/street/street-path.js';
import { findWalkPath } from '../../routing/street/walking.js';
import { formatInstant } from '../../routing/transit/calendar.js';
import type { Journey, JourneyLeg, WalkLeg } from '../../routing/transit/journey.js';
import type { LiveUpdates } from '../../routing/transit/live-updates.js';
import { buildLegEndFields, describeStop, formatLegEnd, type LegEnd } from './leg-ends.js';
import { getWalkProfile } from './mobility.js';
import { buildRideLeg } from './ride-leg.js';
import type { JourneyOption, JourneyPoint, JourneyRequest, Leg, Step } from './schemas.js';
import type { TransitRegion } from './transit-planner.js';

type WalkRoute = Pick<Leg, 'polyline' | 'isStraightLine' | 'instructions' | 'steps'>;

/** Allows for rounding when a walk of known length is routed again for its geometry. */
const WALK_LENGTH_TOLERANCE_M = 5;

/** Gives one request's journeys their names, geometry and instructions. */
export class TransitOptionBuilder {
  /** Options mostly share their walks, so each is routed once. */
  private readonly walkRoutesByStops = new Map<string, WalkRoute>();

  constructor(
    private readonly region: TransitRegion,
    private readonly request: JourneyRequest,
    private readonly liveUpdates: LiveUpdates,
  ) {}

  buildOption(journey: Journey): JourneyOption {
    const legs = journey.legs.map((leg, index) => this.buildLeg(leg, journey.legs.at(index + 1)));
    return {
      id: createOptionId(journey),
      // The app shows departures rounded down and arrivals rounded up, and the duration must agree with them.
      durationMin: Math.ceil(journey.arrivalTime / 60) - Math.floor(journey.departureTime / 60),
      departAt: formatInstant(journey.departureTime),
      arriveAt: formatInstant(journey.arrivalTime),
      changes: Math.max(0, journey.rideCount - 1),
      walkM: journey.walkM,
      distanceM: legs.reduce((total, leg) => total + leg.distanceM, 0),
      legs,
    };
  }

  private buildLeg(leg: JourneyLeg, nextLeg: JourneyLeg | undefined): Leg {
    if (leg.kind === 'walk') return this.buildWalkLeg(leg);
    const { region, liveUpdates, request } = this;
    const continuesAboard = nextLeg?.kind === 'ride' && nextLeg.staysAboard;
    return buildRideLeg({ region, liveUpdates, ride: leg, isStepFree: request.stepFree, continuesAboard });
  }

  private buildWalkLeg(walk: WalkLeg): Leg {
    const from = this.describeEnd(walk.fromStopIndex, this.request.from);
    const to = this.describeEnd(walk.toStopIndex, this.request.to);
    const key = `${walk.fromStopIndex} ${walk.toStopIndex}`;
    const route = getOrInsert(this.walkRoutesByStops, key, () => this.findWalkRoute(from, to, walk.distanceM));
    return { mode: 'walk', ...buildLegEndFields(from, to, walk), distanceM: walk.distanceM, ...route };
  }

  private describeEnd(stopIndex: number | undefined, { label, lat, lon, stopId }: JourneyPoint): LegEnd {
    return stopIndex === undefined ? { name: label, lat, lon, stopId } : describeStop(this.region, stopIndex);
  }

  private findWalkRoute(from: LegEnd, to: LegEnd, distanceM: number): WalkRoute {
    const profile = getWalkProfile(this.request);
    const streetPath = findWalkPath(this.region.streetGraph, profile, from, to, distanceM + WALK_LENGTH_TOLERANCE_M);
    const path = streetPath ?? createStraightPath(from, to, distanceM);
    const arrival: Step = {
      maneuver: 'arrive',
      instruction: `Arrive at ${formatLegEnd(to)}`,
      lat: to.lat,
      lon: to.lon,
      polylineIndex: path.polyline.length - 1,
      distanceM: 0,
    };
    const steps = [...path.steps, arrival];
    return {
      polyline: path.polyline,
      isStraightLine: !streetPath,
      instructions: steps.map((step) => step.instruction),
      steps,
    };
  }
}

function createStraightPath(from: LegEnd, to: LegEnd, distanceM: number): StreetPath {
  return {
    distanceM,
    polyline: [from, to].map(({ lat, lon }) => [lat, lon]),
    steps: [
      {
        maneuver: 'depart',
        instruction: `Walk to ${to.name}`,
        lat: from.lat,
        lon: from.lon,
        polylineIndex: 0,
        distanceM,
      },
    ],
  };
}

/** Built from the trips and stops rather than the times, which live data changes. */
function createOptionId({ legs }: Journey): string {
  const rideIds = legs.flatMap((leg) =>
    leg.kind === 'ride' ? `${leg.serviceDate}.${leg.tripIndex}.${leg.boardingPosition}.${leg.alightingPosition}` : [],
  );
  return rideIds.join('_') || 'walk';
}
