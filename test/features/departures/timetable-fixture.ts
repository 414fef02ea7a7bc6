import type { Departure, RouteTimetable, Timetables } from '@/features/departures';
import type { Stop } from '@/features/stops';
import { addDays, getLondonEpochMs, getWeekdayIndex, HOUR_MS } from '@/shared/time/london-time';

const FIRST_DATE = '2027-01-01';
const DATES = Array.from({ length: 365 }, (_, dayIndex) => addDays(FIRST_DATE, dayIndex));
const BANK_HOLIDAY = '2027-05-03';

const isWeekday = (date: string) => getWeekdayIndex(date) < 5 && date !== BANK_HOLIDAY;

const SERVICES = {
  daily: () => true,
  weekday: isWeekday,
  friday: (date: string) => getWeekdayIndex(date) === 4,
  saturday: (date: string) => getWeekdayIndex(date) === 5,
  sunday: (date: string) => getWeekdayIndex(date) === 6 || date === BANK_HOLIDAY,
  term: (date: string) => isWeekday(date) && (date < '2027-02-15' || date > '2027-02-19'),
  halfTerm: (date: string) => date >= '2027-02-15' && date <= '2027-02-19',
  autumn: (date: string) => isWeekday(date) && date >= '2027-09-01',
};

export interface FixtureTrip {
  /** Such as `A 08:00, B 08:10:30 noPickup, C 08:20 noDropOff`. */
  calls: string;
  service?: keyof typeof SERVICES;
  directionIndex?: number;
}

export function buildRoute(
  number: string,
  trips: FixtureTrip[],
  overrides: Partial<RouteTimetable> = {},
): RouteTimetable {
  const stopIds = [...'ABCDEF'];
  const patterns = trips.map(({ calls, service = 'daily', directionIndex = 0 }, tripIndex) => {
    const parts = calls.split(', ').map((call) => call.split(' '));
    const times = parts.map(([, time = '']) =>
      time.split(':').reduce((sum, part, index) => sum + Number(part) * 60 ** (2 - index), 0),
    );
    const listFlagged = (flag: string) => parts.flatMap((part, position) => (part.includes(flag) ? [position] : []));
    const startTime = Math.min(...times);
    const headsign = `Stop ${parts.at(-1)?.[0]}`;
    return {
      directionIndex,
      stopIndexes: parts.map(([stopId = '']) => stopIds.indexOf(stopId)),
      noPickupPositions: listFlagged('noPickup'),
      noDropOffPositions: listFlagged('noDropOff'),
      timings: [{ departureOffsets: times.map((time) => time - startTime) }],
      trips: [
        {
          id: `${number}-${tripIndex}`,
          headsign,
          startTime,
          timingIndex: 0,
          serviceIndex: Object.keys(SERVICES).indexOf(service),
        },
      ],
    };
  });
  return {
    id: `route-${number}`,
    number,
    name: '',
    operator: 'Borough Buses',
    mode: 'bus',
    directions: ['Outbound', 'Inbound'],
    stops: stopIds.map((id) => ({ id, name: `Stop ${id}` })),
    patterns,
    ...overrides,
  };
}

const CALENDAR = {
  firstDate: FIRST_DATE,
  origins: DATES.map((date) => (getLondonEpochMs(date, '12:00') - 12 * HOUR_MS) / 1000),
  services: Object.values(SERVICES).map((isRunning) => DATES.map((date) => Number(isRunning(date))).join('')),
};

export function buildTimetables(...routes: RouteTimetable[]): Timetables {
  return { calendar: CALENDAR, routes };
}

/** A stop `northM` metres north of the fake region's centre. */
export function buildStop(id: string, northM = 0, overrides: Partial<Stop> = {}): Stop {
  const position = { lat: 52 + northM / 111_195, lon: -1 };
  return {
    id,
    code: '',
    name: `Stop ${id}`,
    ...position,
    type: 'bus',
    routeIds: [],
    boardingStopIds: [id],
    ...overrides,
  };
}

/** `time` and `expectedTime` are on the tests' date, 2027-01-12. */
export function buildDeparture(time: string, expectedTime?: string, overrides: Partial<Departure> = {}): Departure {
  return {
    stopId: 'A',
    tripId: `trip-${time}`,
    serviceDate: '2027-01-12',
    routeId: 'route-73',
    routeNumber: '73',
    mode: 'bus',
    stopPosition: 0,
    destination: 'Chepstow',
    scheduled: `2027-01-12T${time}Z`,
    expected: expectedTime && `2027-01-12T${expectedTime}Z`,
    isLive: expectedTime !== undefined,
    isCancelled: false,
    ...overrides,
  };
}
