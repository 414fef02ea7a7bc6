import type { JourneyOption } from '@/features/planner';
import { matchPosition, METRES_PER_DEGREE } from '@/features/tracking/progress/route-matching';
import { buildTrackedRoute, getCompletedFraction, type TrackedRoute } from '@/features/tracking/progress/tracked-route';
import { convertToRadians, type Coordinate } from '@/shared/geo/coordinate';

/** Several times the real speeds, so that a journey takes a few minutes. */
const SPEEDS_M_PER_SECOND = { walk: 10, cycle: 20, bus: 35, train: 90 };
const CHANGE_DURATION_SECONDS = 6;
const OFF_ROUTE_DISTANCE_M = 100;

function getPositionAt({ segments }: TrackedRoute, offsetM: number): Coordinate | undefined {
  const segment = segments.findLast(({ startOffsetM }) => startOffsetM <= offsetM);
  if (!segment) return undefined;
  const { start, end, startOffsetM, lengthM } = segment;
  const fraction = getCompletedFraction({ startOffsetM, endOffsetM: startOffsetM + lengthM }, offsetM);
  return { lat: start.lat + (end.lat - start.lat) * fraction, lon: start.lon + (end.lon - start.lon) * fraction };
}

/** Searches widening circles around `origin` for a position that is OFF_ROUTE_DISTANCE_M from all of the route. */
function findPositionOffRoute(route: TrackedRoute, origin: Coordinate): Coordinate {
  for (let radiusM = OFF_ROUTE_DISTANCE_M; ; radiusM += 4) {
    for (let bearing = 0; bearing < 360; bearing += 15) {
      const northDegrees = (radiusM * Math.cos(convertToRadians(bearing))) / METRES_PER_DEGREE;
      const eastDegrees = (radiusM * Math.sin(convertToRadians(bearing))) / METRES_PER_DEGREE;
      const lon = origin.lon + eastDegrees / Math.cos(convertToRadians(origin.lat));
      const position = { lat: origin.lat + northDegrees, lon };
      if (matchPosition(route, position, 0).routeDistanceM >= OFF_ROUTE_DISTANCE_M) return position;
    }
  }
}

/** Moves a simulated traveller along the journey that is being tracked, with a short wait after each leg. */
export function createRouteSimulator() {
  let trackedOption: JourneyOption | undefined;
  let route = buildTrackedRoute({ legs: [] });
  let offsetM = 0;
  let waitSeconds = 0;

  return {
    getPositionOnRoute: () => getPositionAt(route, offsetM),
    getPositionOffRoute() {
      const origin = getPositionAt(route, offsetM);
      return origin && findPositionOffRoute(route, origin);
    },
    setJourney(option: JourneyOption | undefined) {
      if (option === trackedOption) return;
      trackedOption = option;
      route = buildTrackedRoute({ legs: option?.legs ?? [] });
      offsetM = 0;
      waitSeconds = 0;
    },
    advanceOneSecond() {
      const currentLeg = route.legs.find(({ endOffsetM }) => endOffsetM > offsetM);
      if (waitSeconds > 0) {
        waitSeconds -= 1;
      } else if (currentLeg) {
        offsetM = Math.min(currentLeg.endOffsetM, offsetM + SPEEDS_M_PER_SECOND[currentLeg.leg.mode]);
        if (offsetM === currentLeg.endOffsetM) waitSeconds = CHANGE_DURATION_SECONDS;
      }
    },
  };
}

export type RouteSimulator = ReturnType<typeof createRouteSimulator>;
