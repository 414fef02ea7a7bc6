import { roundDegrees } from '../../geo/index.js';
import type { LatLon } from '../../routing/street/route-line.js';
import { formatInstant } from '../../routing/transit/calendar.js';
import type { RideLeg } from '../../routing/transit/journey.js';
import { getLiveTrip, type LiveUpdates } from '../../routing/transit/live-updates.js';
import type { PatternGeometry } from '../../routing/transit/pattern-geometry.js';
import { getArrivalTime, getDepartureTime, getHeadsign, type TimetableRoute } from '../../routing/transit/timetable.js';
import { buildLegEndFields, describeStop, formatLegEnd, type LegEnd } from './leg-ends.js';
import type { Leg, Step } from './schemas.js';
import type { TransitRegion } from './transit-planner.js';

interface RideLegInput {
  region: TransitRegion;
  liveUpdates: LiveUpdates;
  ride: RideLeg;
  isStepFree: boolean;
  /** The passenger stays aboard for the next leg. */
  continuesAboard: boolean;
}

export function buildRideLeg(input: RideLegInput): Leg {
  const { region, ride } = input;
  const { timetable } = region;
  const { boardingPosition, alightingPosition, serviceDateOrigin } = ride;
  const trip = timetable.trips[ride.tripIndex];
  const route = timetable.routes[timetable.patterns[trip.patternIndex].routeIndex];
  const geometry = region.transitLinks.patternGeometries[trip.patternIndex];
  const liveTrip = getLiveTrip(input.liveUpdates, ride.serviceDate, ride.tripIndex);
  const from = describeStop(region, ride.fromStopIndex);
  const to = describeStop(region, ride.toStopIndex);
  const headsign = getHeadsign(timetable, trip, boardingPosition);
  const polyline = slicePolyline(geometry, boardingPosition, alightingPosition);
  const distanceM = geometry.stopDistancesM[alightingPosition] - geometry.stopDistancesM[boardingPosition];

  const steps = [{ ...buildBoardingStep(ride, route, headsign, from), polylineIndex: 0, distanceM }];
  if (!input.continuesAboard) {
    const instruction = `Get off at ${to.name}`;
    steps.push({
      maneuver: 'alight',
      instruction,
      lat: to.lat,
      lon: to.lon,
      polylineIndex: polyline.length - 1,
      distanceM: 0,
    });
  }
  const accessibilityParts = [trip, timetable.stops[ride.fromStopIndex], timetable.stops[ride.toStopIndex]];

  return {
    mode: route.mode,
    routeNumber: route.number || undefined,
    ...buildLegEndFields(from, to, ride),
    distanceM,
    polyline,
    isStraightLine: geometry.isHopStraight.slice(boardingPosition, alightingPosition).includes(true),
    instructions: steps.map((step) => step.instruction),
    steps,
    routeId: route.id,
    routeColor: route.color,
    operator: route.operator,
    tripId: trip.id,
    serviceDate: ride.serviceDate,
    headsign,
    scheduledStart: formatInstant(serviceDateOrigin + getDepartureTime(timetable, trip, boardingPosition)),
    scheduledEnd: formatInstant(serviceDateOrigin + getArrivalTime(timetable, trip, alightingPosition)),
    isLive: [boardingPosition, alightingPosition].some((position) => liveTrip?.stopStatuses[position] === 'live'),
    staysAboard: ride.staysAboard,
    isAccessibilityUnconfirmed:
      input.isStepFree && accessibilityParts.some((part) => part.wheelchairAccess === 'unknown'),
    intermediateStops: listIntermediateStops(input, geometry),
  };
}

function buildBoardingStep(
  ride: RideLeg,
  route: TimetableRoute,
  headsign: string,
  from: LegEnd,
): Omit<Step, 'polylineIndex' | 'distanceM'> {
  const { lat, lon } = from;
  const vehicle = route.mode === 'bus' && route.number ? `bus ${route.number}` : `the ${route.mode}`;
  return ride.staysAboard
    ? {
        maneuver: 'stayAboard',
        instruction: `Stay on board at ${from.name}: it continues as ${vehicle} to ${headsign}`,
        lat,
        lon,
      }
    : { maneuver: 'board', instruction: `Take ${vehicle} to ${headsign} from ${formatLegEnd(from)}`, lat, lon };
}

function slicePolyline(
  { points, stopPointIndexes }: PatternGeometry,
  fromPosition: number,
  toPosition: number,
): LatLon[] {
  const polyline: LatLon[] = [];
  for (let index = stopPointIndexes[fromPosition]; index <= stopPointIndexes[toPosition]; index++) {
    polyline.push([roundDegrees(points[2 * index]), roundDegrees(points[2 * index + 1])]);
  }
  // Two stops at one position give a single point, and a line needs two.
  return polyline.length > 1 ? polyline : [polyline[0], polyline[0]];
}

/** Leaves out the points where the vehicle passes without stopping, which rail timetables list. */
function listIntermediateStops(
  { region, liveUpdates, ride }: RideLegInput,
  { stopPointIndexes }: PatternGeometry,
): Leg['intermediateStops'] {
  const { timetable } = region;
  const trip = timetable.trips[ride.tripIndex];
  const { stopIndexes, canBoard, canAlight } = timetable.patterns[trip.patternIndex];
  const liveTrip = getLiveTrip(liveUpdates, ride.serviceDate, ride.tripIndex);
  const stops: Leg['intermediateStops'] = [];
  for (let position = ride.boardingPosition + 1; position < ride.alightingPosition; position++) {
    if (liveTrip?.stopStatuses[position] === 'skipped' || !(canBoard[position] || canAlight[position])) continue;
    const { stopId, name, lat, lon } = describeStop(region, stopIndexes[position]);
    const departureTime = liveTrip?.departureTimes[position] ?? getDepartureTime(timetable, trip, position);
    const polylineIndex = stopPointIndexes[position] - stopPointIndexes[ride.boardingPosition];
    stops.push({
      stopId,
      name,
      lat,
      lon,
      polylineIndex,
      time: formatInstant(ride.serviceDateOrigin + departureTime),
    });
  }
  return stops;
}
