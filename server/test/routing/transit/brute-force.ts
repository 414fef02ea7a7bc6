import { getServiceDateOrigin } from '../../../src/routing/transit/calendar.js';
import { DEFAULT_ROUTING_RULES, type Footpaths } from '../../../src/routing/transit/routing-rules.js';
import { getDepartureTime, type Timetable } from '../../../src/routing/transit/timetable.js';
import type { TransitQuery } from '../../../src/routing/transit/transit-router.js';
import { DEFAULT_DATE } from './text-journeys.js';

export interface Outcome {
  departureTime: number;
  arrivalTime: number;
  rideCount: number;
}

interface State {
  stopIndex: number;
  readyTime: number;
  /** Unknown until the first trip is boarded. */
  departureTime?: number;
  accessSeconds: number;
}

/**
 * Lists what every possible journey on `DEFAULT_DATE` achieves, by trying each boarding and alighting of each trip. It
 * shares no code with the router, and assumes a walking speed of 1 m/s.
 */
export function listAllOutcomes(timetable: Timetable, footpaths: Footpaths, query: TransitQuery): Outcome[] {
  const origin = getServiceDateOrigin(DEFAULT_DATE, timetable.timeZone);
  const outcomes: Outcome[] = [];
  let states: State[] = query.accessWalks.map(({ stopIndex, distanceM }) => ({
    stopIndex,
    readyTime: -Infinity,
    accessSeconds: distanceM,
  }));

  for (let rideCount = 1; rideCount <= DEFAULT_ROUTING_RULES.maxChanges + 1; rideCount++) {
    const nextStates = new Map<string, State>();
    for (const state of states) {
      for (const { boardingTime, stopIndex, alightTime } of listRides(timetable, origin, state)) {
        const departureTime = state.departureTime ?? boardingTime - state.accessSeconds;
        const egress = query.egressWalks.find((walk) => walk.stopIndex === stopIndex);
        if (egress) outcomes.push({ departureTime, arrivalTime: alightTime + egress.distanceM, rideCount });

        for (const walk of [{ stopIndex, distanceM: 0 }, ...footpaths[stopIndex]]) {
          const readyTime = alightTime + getChangeSeconds(timetable, stopIndex, walk.stopIndex, walk.distanceM);
          const next = { stopIndex: walk.stopIndex, readyTime, departureTime, accessSeconds: 0 };
          nextStates.set(`${walk.stopIndex} ${readyTime} ${departureTime}`, next);
        }
      }
    }
    states = [...nextStates.values()];
  }
  return outcomes;
}

function getChangeSeconds({ transferRules }: Timetable, from: number, to: number, walkSeconds: number): number {
  const rule = transferRules.find(({ fromStopIndex, toStopIndex }) => fromStopIndex === from && toStopIndex === to);
  if (!rule) return walkSeconds + DEFAULT_ROUTING_RULES.changeSeconds;
  return rule.type === 'forbidden' ? Infinity : Math.max(walkSeconds, rule.minimumSeconds);
}

function* listRides(timetable: Timetable, origin: number, state: State) {
  for (const trip of timetable.trips) {
    const { stopIndexes, canBoard, canAlight } = timetable.patterns[trip.patternIndex];
    const getTime = (position: number) => origin + getDepartureTime(timetable, trip, position);
    for (let from = 0; from < stopIndexes.length; from++) {
      if (stopIndexes[from] !== state.stopIndex || !canBoard[from] || getTime(from) < state.readyTime) continue;
      for (let to = from + 1; to < stopIndexes.length; to++) {
        if (canAlight[to]) yield { boardingTime: getTime(from), stopIndex: stopIndexes[to], alightTime: getTime(to) };
      }
    }
  }
}
