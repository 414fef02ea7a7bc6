import { createRuleError } from '../../http/problem.js';
import type { Region } from '../../region/region.js';
import { type CycleRoute, planCycleRoutes } from '../../routing/street/cycling.js';
import { CYCLE_PROFILES } from '../../routing/street/street-graph.js';
import { MAX_SNAP_DISTANCE_M } from '../../routing/street/street-path.js';
import type { JourneyOption, JourneyRequest, Step } from './schemas.js';

/** The requested profile comes first; the others follow for comparison unless they give the same route. */
export function planCycleJourneys(
  { streetGraph }: Pick<Region, 'streetGraph'>,
  request: JourneyRequest,
  whenMs: number,
): JourneyOption[] {
  const { from, to, cycleProfile } = request;
  const profiles = [cycleProfile, ...CYCLE_PROFILES.filter((profile) => profile !== cycleProfile)];
  const plan = planCycleRoutes(streetGraph, from, to, profiles);
  if ('routes' in plan) return plan.routes.map((route) => createOption(route, request, whenMs));

  if (plan.failure === 'notConnected') {
    throw createRuleError('to', 'no_route_found', 'No street that a bicycle may use connects from and to');
  }
  const field = plan.failure === 'fromOffStreet' ? 'from' : 'to';
  throw createRuleError(
    field,
    'no_street_nearby',
    `${field} is more than ${MAX_SNAP_DISTANCE_M} m from any street that a bicycle may use`,
  );
}

function createOption(route: CycleRoute, { from, to, whenType }: JourneyRequest, whenMs: number): JourneyOption {
  const { distanceM, polyline, profiles, durationSeconds } = route;
  const departureMs = whenType === 'depart' ? whenMs : whenMs - durationSeconds * 1000;
  const departAt = new Date(departureMs).toISOString();
  const arriveAt = new Date(departureMs + durationSeconds * 1000).toISOString();

  const polylineIndex = polyline.length - 1;
  const [lat, lon] = polyline[polylineIndex];
  const arrival: Step = {
    maneuver: 'arrive',
    instruction: `Arrive at ${to.label}`,
    lat,
    lon,
    polylineIndex,
    distanceM: 0,
  };
  const steps = [...route.steps, arrival];

  return {
    id: `cycle:${profiles[0]}`,
    durationMin: Math.ceil(durationSeconds / 60),
    departAt,
    arriveAt,
    changes: 0,
    walkM: route.pushingM,
    distanceM,
    ...route.elevation,
    cycleProfiles: profiles,
    roadMix: route.roadMix,
    legs: [
      {
        mode: 'cycle',
        fromName: from.label,
        toName: to.label,
        start: departAt,
        end: arriveAt,
        distanceM,
        polyline,
        isStraightLine: false,
        instructions: steps.map(({ instruction }) => instruction),
        steps,
      },
    ],
  };
}
