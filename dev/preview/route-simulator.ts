import type { Schema } from '@/shared/api/types';
import { computeDistanceM, convertPolyline, type Coordinate } from '@/shared/geo/coordinate';

const SPEED_M_PER_SECOND = 20;
const OFF_ROUTE_DISTANCE_M = 150;
const METRES_PER_DEGREE = 111_195;

/** Moves a simulated traveller along the journey that is being tracked. */
export function createRouteSimulator() {
  let optionId: string | undefined;
  let path: Coordinate[] = [];
  let travelledM = 0;

  function getPositionOnRoute(): Coordinate | undefined {
    let remainingM = travelledM;
    for (const [index, start] of path.entries()) {
      const end = path[index + 1] ?? start;
      const lengthM = computeDistanceM(start, end);
      if (remainingM < lengthM) {
        const fraction = remainingM / lengthM;
        return { lat: start.lat + (end.lat - start.lat) * fraction, lon: start.lon + (end.lon - start.lon) * fraction };
      }
      remainingM -= lengthM;
    }
    return path.at(-1);
  }

  /** Of eight points around the current position, the one farthest from the route. */
  function getPositionOffRoute(): Coordinate | undefined {
    const origin = getPositionOnRoute();
    if (!origin) return undefined;
    const offsetDegrees = OFF_ROUTE_DISTANCE_M / METRES_PER_DEGREE;
    const candidates = Array.from({ length: 8 }, (_, index) => ({
      lat: origin.lat + offsetDegrees * Math.cos((index * Math.PI) / 4),
      lon: origin.lon + (offsetDegrees * Math.sin((index * Math.PI) / 4)) / Math.cos((origin.lat * Math.PI) / 180),
    }));
    const computeClearanceM = (candidate: Coordinate) =>
      Math.min(...path.map((point) => computeDistanceM(point, candidate)));
    return candidates.sort((first, second) => computeClearanceM(second) - computeClearanceM(first))[0];
  }

  return {
    getPositionOnRoute,
    getPositionOffRoute,
    setJourney(option: Schema<'JourneyOption'> | undefined) {
      if (option?.id === optionId) return;
      optionId = option?.id;
      path = option?.legs.flatMap((leg) => convertPolyline(leg.polyline)) ?? [];
      travelledM = 0;
    },
    advanceOneSecond() {
      travelledM += SPEED_M_PER_SECOND;
    },
  };
}

export type RouteSimulator = ReturnType<typeof createRouteSimulator>;
