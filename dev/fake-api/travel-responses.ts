import type { Schema } from '../../src/shared/api/types';
import { DAY_MS, getLondonDate, getLondonEpochMs, MINUTE_MS } from '../../src/shared/time/london-time';

/** Times are fixed offsets from the start of the process, since the app hides departures in the past. */
const startTimeMs = Date.now();
export const formatOffset = (minutes: number) => new Date(startTimeMs + minutes * MINUTE_MS).toISOString();
export const today = getLondonDate(startTimeMs);

export const route: Schema<'Route'> = {
  id: 'bus:1',
  number: '1',
  name: 'Market Place to Hospital',
  operator: 'Borough Buses',
  mode: 'bus',
  directions: ['Market Place to Hospital'],
};

function createStop(id: string, name: string, lat: number, lon: number): Schema<'Stop'> {
  return { id, code: id, name, lat, lon, type: 'bus', routeIds: [route.id], boardingStopIds: [id] };
}

export const firstStop = createStop('market', 'Market Place', 52.4, -1);
export const lastStop = createStop('hospital', 'Hospital', 52.412, -1.013);
export const stops = [firstStop, lastStop];

const tripFields = {
  tripId: 'bus:T1',
  serviceDate: today,
  routeId: route.id,
  routeNumber: route.number,
  mode: route.mode,
};
const departureFields = {
  ...tripFields,
  stopId: firstStop.id,
  stopPosition: 0,
  destination: lastStop.name,
  isCancelled: false,
};

export const departures: Schema<'Departure'>[] = [
  { ...departureFields, scheduled: formatOffset(10), expected: formatOffset(12), isLive: true },
  { ...departureFields, tripId: 'bus:T2', scheduled: formatOffset(40), isLive: false },
];

export const trip: Schema<'TripDetail'> = {
  ...tripFields,
  operator: route.operator,
  headsign: lastStop.name,
  isCancelled: false,
  stops: stops.map(({ id, name }, index) => ({
    stopId: id,
    name,
    scheduledArrival: formatOffset(10 + 10 * index),
    scheduledDeparture: formatOffset(10 + 10 * index),
    isLive: false,
    isSkipped: false,
    canBoard: index === 0,
    canAlight: index > 0,
  })),
};

const CALENDAR_DAY_COUNT = 7;
const HOUR_SECONDS = 3600;

/** One trip on the hour, every day for a week. */
export const timetables: Schema<'Timetables'> = {
  calendar: {
    firstDate: today,
    origins: Array.from(
      { length: CALENDAR_DAY_COUNT },
      (_, day) => (getLondonEpochMs(today, '00:00') + day * DAY_MS) / 1000,
    ),
    services: ['1'.repeat(CALENDAR_DAY_COUNT)],
  },
  routes: [
    {
      ...route,
      stops: stops.map(({ id, name }) => ({ id, name })),
      patterns: [
        {
          directionIndex: 0,
          stopIndexes: [0, 1],
          noPickupPositions: [],
          noDropOffPositions: [],
          timings: [{ departureOffsets: [0, 600] }],
          trips: Array.from({ length: 24 }, (_, hour) => ({
            id: `bus:H${hour}`,
            headsign: lastStop.name,
            startTime: hour * HOUR_SECONDS,
            timingIndex: 0,
            serviceIndex: 0,
          })),
        },
      ],
    },
  ],
};

export const places = stops.map(({ id, name, lat, lon }): Schema<'PlaceResult'> => ({
  id,
  kind: 'stop',
  label: name,
  description: 'Bus stop',
  lat,
  lon,
  stopId: id,
}));

const ride: Schema<'Leg'> = {
  ...tripFields,
  headsign: lastStop.name,
  fromName: firstStop.name,
  toName: lastStop.name,
  fromStopId: firstStop.id,
  toStopId: lastStop.id,
  start: formatOffset(10),
  end: formatOffset(20),
  distanceM: 1600,
  polyline: stops.map(({ lat, lon }) => [lat, lon]),
  isStraightLine: true,
  instructions: [],
  steps: [],
};

export const journeyOption: Schema<'JourneyOption'> = {
  id: 'direct',
  durationMin: 10,
  departAt: ride.start,
  arriveAt: ride.end,
  changes: 0,
  walkM: 0,
  legs: [ride],
};
