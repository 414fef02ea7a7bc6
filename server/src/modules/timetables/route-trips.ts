import { addDays, getWeekdayIndex, type ServiceDate } from '../../routing/transit/calendar.js';
import type { RouteTimetable, RouteTrips, Timetables, TimetableTrip } from './schemas.js';

const DAY_TYPES = ['weekday', 'saturday', 'sunday'] as const;

function getDayType(date: ServiceDate): TimetableTrip['dayType'] {
  return DAY_TYPES[Math.max(getWeekdayIndex(date) - 4, 0)];
}

function formatTime(seconds: number): string {
  return new Date(seconds * 1000).toISOString().slice(11, 16);
}

/** Expands a compact route into one entry per trip and day type, for the calendar's dates from `fromDate` to `toDate`. */
export function expandRouteTrips(
  calendar: Timetables['calendar'],
  { stops, patterns, ...route }: RouteTimetable,
  { fromDate, toDate }: { fromDate: ServiceDate; toDate: ServiceDate },
): RouteTrips {
  const days = calendar.origins
    .map((_, dayIndex) => ({ dayIndex, date: addDays(calendar.firstDate, dayIndex) }))
    .filter(({ date }) => date >= fromDate && date <= toDate)
    .map((day) => ({ ...day, dayType: getDayType(day.date) }));

  const trips = patterns
    .flatMap((pattern) => pattern.trips.map((trip) => ({ pattern, trip })))
    .sort((a, b) => a.trip.startTime - b.trip.startTime)
    .flatMap(({ pattern, trip }) => {
      const runningDays = days.filter(({ dayIndex }) => calendar.services[trip.serviceIndex][dayIndex] === '1');
      const times = pattern.timings[trip.timingIndex].departureOffsets.map((offset, position) => ({
        stopId: stops[pattern.stopIndexes[position]].id,
        time: formatTime(trip.startTime + offset),
      }));
      return DAY_TYPES.map((dayType) => ({
        routeId: route.id,
        direction: route.directions[pattern.directionIndex],
        dayType,
        dates: runningDays.filter((day) => day.dayType === dayType).map((day) => day.date),
        times,
      }));
    });
  return { route, trips: trips.filter((trip) => trip.dates.length > 0) };
}
