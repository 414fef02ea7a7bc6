import type { ServiceDate } from './calendar.js';
import { getArrival, getDeparture } from './lines.js';
import { toEpochSeconds, type Network } from './network.js';
import { computeWalkSeconds, type Mobility } from './routing-rules.js';
import type { Path, Ride } from './stop-choice.js';
import type { Timetable } from './timetable.js';

/** Epoch seconds, with live data applied. */
interface TimeSpan {
  departureTime: number;
  arrivalTime: number;
}

export interface WalkLeg extends TimeSpan {
  kind: 'walk';
  /** Absent at the start of the journey. */
  fromStopIndex?: number;
  /** Absent at the end of the journey. */
  toStopIndex?: number;
  distanceM: number;
}

export interface RideLeg extends TimeSpan {
  kind: 'ride';
  fromStopIndex: number;
  toStopIndex: number;
  tripIndex: number;
  serviceDate: ServiceDate;
  /** Epoch seconds that the trip's times count from. */
  serviceDateOrigin: number;
  /** Positions in the trip's pattern. */
  boardingPosition: number;
  alightingPosition: number;
  /** The vehicle of the previous leg continues as this trip. */
  staysAboard: boolean;
}

export type JourneyLeg = WalkLeg | RideLeg;

export interface Journey extends TimeSpan {
  /** Number of vehicles boarded. */
  rideCount: number;
  walkM: number;
  legs: JourneyLeg[];
}

/** Converts a path found in either direction to a journey in the order that it is travelled. */
export function buildJourney(timetable: Timetable, network: Network, path: Path, mobility: Mobility): Journey {
  const isForward = network.direction === 'forward';
  const walksM = isForward ? path.walksM : path.walksM.toReversed();
  const rides = isForward ? path.rides : path.rides.toReversed();
  const legs: JourneyLeg[] = [];

  function addWalk(distanceM: number, departureTime: number, fromStopIndex?: number, toStopIndex?: number): void {
    if (distanceM === 0) return;
    const arrivalTime = departureTime + computeWalkSeconds(distanceM, mobility);
    legs.push({ kind: 'walk', fromStopIndex, toStopIndex, distanceM, departureTime, arrivalTime });
  }

  rides.forEach((ride, index) => {
    const rideLegs = splitRideByTrip(timetable, network, ride);
    const previous = legs.at(-1);
    const walkStartTime = previous?.arrivalTime ?? rideLegs[0].departureTime - computeWalkSeconds(walksM[0], mobility);
    addWalk(walksM[index], walkStartTime, previous?.toStopIndex, rideLegs[0].fromStopIndex);
    legs.push(...rideLegs);
  });
  const lastRide = legs[legs.length - 1];
  addWalk(walksM[rides.length], lastRide.arrivalTime, lastRide.toStopIndex);

  return {
    departureTime: legs[0].departureTime,
    arrivalTime: legs[legs.length - 1].arrivalTime,
    rideCount: rides.length,
    walkM: walksM.reduce((total, distanceM) => total + distanceM),
    legs,
  };
}

export function buildWalkingJourney(distanceM: number, departureTime: number, mobility: Mobility): Journey {
  const times = { departureTime, arrivalTime: departureTime + computeWalkSeconds(distanceM, mobility) };
  return { ...times, rideCount: 0, walkM: distanceM, legs: [{ kind: 'walk', distanceM, ...times }] };
}

/** Returns one leg for each trip of the run that the ride covers. */
function splitRideByTrip(timetable: Timetable, network: Network, ride: Ride): RideLeg[] {
  const { line, runIndex } = ride;
  const isForward = network.direction === 'forward';
  const lastPosition = line.nodes.length - 1;
  const firstCall = isForward ? ride.boardingPosition : lastPosition - ride.alightingPosition;
  const lastCall = isForward ? ride.alightingPosition : lastPosition - ride.boardingPosition;
  const getCallDeparture = (call: number) =>
    toEpochSeconds(
      network,
      isForward ? getDeparture(line, runIndex, call) : getArrival(line, runIndex, lastPosition - call),
    );
  const getCallArrival = (call: number) =>
    toEpochSeconds(
      network,
      isForward ? getArrival(line, runIndex, call) : getDeparture(line, runIndex, lastPosition - call),
    );

  const legs: RideLeg[] = [];
  let tripFirstCall = 0;
  for (const { tripIndex, serviceDate, origin } of line.runs[runIndex]) {
    if (tripFirstCall > lastCall) break;
    const { stopIndexes } = timetable.patterns[timetable.trips[tripIndex].patternIndex];
    const boardingPosition = Math.max(firstCall - tripFirstCall, 0);
    const alightingPosition = Math.min(lastCall - tripFirstCall, stopIndexes.length - 1);
    legs.push({
      kind: 'ride',
      fromStopIndex: stopIndexes[boardingPosition],
      toStopIndex: stopIndexes[alightingPosition],
      departureTime: getCallDeparture(tripFirstCall + boardingPosition),
      arrivalTime: getCallArrival(tripFirstCall + alightingPosition),
      tripIndex,
      serviceDate,
      serviceDateOrigin: origin,
      boardingPosition,
      alightingPosition,
      staysAboard: legs.length > 0,
    });
    tripFirstCall += stopIndexes.length;
  }
  return legs;
}
