import type { Service } from '../../../src/routing/transit/calendar.js';
import { NO_INDEX, type Pattern, type Timetable } from '../../../src/routing/transit/timetable.js';

const WEEKDAY_FLAGS: Record<string, string> = {
  daily: '1111111',
  weekday: '1111100',
  friday: '0000100',
  saturday: '0000010',
  sunday: '0000001',
};

/**
 * Builds a timetable for 2027 from text:
 *
 *     route 5  A      B(no-pickup)  C
 *     daily    08:00  08:10         08:20  block=1 wheelchair=inaccessible
 *
 * A `route` or `train` line lists stops, and each line under it is a trip: its days, then its times. Trips are indexed
 * in the order written. Stops are 1 km apart and have no footpaths.
 */
export function buildTimetable(text: string): Timetable {
  const times: number[] = [];
  const timetable: Timetable = {
    timeZone: 'Europe/London',
    stops: [],
    routes: [],
    services: Object.entries(WEEKDAY_FLAGS).map(([id, flags]) => createService(id, flags)),
    patterns: [],
    trips: [],
    arrivalTimes: new Int32Array(),
    departureTimes: new Int32Array(),
    shapes: [],
    transferRules: [],
    inSeatTransferRules: [],
  };

  for (const line of text.split('\n')) {
    const [keyword, ...words] = line.trim().split(/\s+/);
    if (keyword === 'route' || keyword === 'train') addRoute(timetable, keyword, words);
    else if (keyword) addTrip(timetable, times, keyword, words);
  }
  return { ...timetable, arrivalTimes: new Int32Array(times), departureTimes: new Int32Array(times) };
}

export function getStopIndex({ stops }: Timetable, stopId: string): number {
  const stopIndex = stops.findIndex((stop) => stop.id === stopId);
  if (stopIndex < 0) throw new Error(`The timetable has no stop "${stopId}"`);
  return stopIndex;
}

export function getService({ services }: Timetable, serviceId: string): Service {
  return services.find((service) => service.id === serviceId)!;
}

export function addStop({ stops }: Timetable, id: string): number {
  if (!stops.some((stop) => stop.id === id)) {
    const lat = 52 + stops.length * 0.009;
    stops.push({ id, code: id, name: id, lat, lon: -1.5, parentIndex: NO_INDEX, wheelchairAccess: 'unknown' });
  }
  return stops.findIndex((stop) => stop.id === id);
}

function createService(id: string, flags: string): Service {
  const period = { startDate: '2027-01-01', endDate: '2027-12-31', weekdays: [...flags].map((flag) => flag === '1') };
  return { id, period, addedDates: new Set(), removedDates: new Set() };
}

function addRoute(timetable: Timetable, keyword: string, [number, ...calls]: string[]): void {
  const mode = keyword === 'train' ? 'train' : 'bus';
  const pattern: Pattern = {
    routeIndex: timetable.routes.push({ id: number, gtfsId: number, number, name: '', operator: 'Test', mode }) - 1,
    directionId: 0,
    shapeIndex: NO_INDEX,
    stopIndexes: calls.map((call) => addStop(timetable, call.split('(')[0])),
    stopSequences: calls.map((_, position) => position + 1),
    canBoard: calls.map((call) => !call.includes('no-pickup')),
    canAlight: calls.map((call) => !call.includes('no-drop-off')),
    tripIndexes: [],
  };
  timetable.patterns.push(pattern);
}

function addTrip({ trips, patterns, services }: Timetable, times: number[], serviceId: string, words: string[]): void {
  const attributes = Object.fromEntries(words.filter((word) => word.includes('=')).map((word) => word.split('=')));
  const id = `T${trips.length}`;
  patterns.at(-1)!.tripIndexes.push(trips.length);
  trips.push({
    id,
    gtfsId: id,
    patternIndex: patterns.length - 1,
    serviceIndex: services.findIndex((service) => service.id === serviceId),
    headsign: 'Terminus',
    blockId: attributes.block,
    wheelchairAccess: attributes.wheelchair ?? 'unknown',
    isPlannable: attributes.plannable !== 'false',
    firstStopTimeIndex: times.length,
  });
  for (const word of words.filter((word) => !word.includes('='))) {
    const [hours, minutes] = word.split(':').map(Number);
    times.push(hours * 3600 + minutes * 60);
  }
}
