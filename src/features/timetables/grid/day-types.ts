import { getServiceDate, isServiceRunning, type RouteTimetable, type TimetableCalendar } from '@/features/departures';
import { getWeekdayIndex } from '@/shared/time/london-time';

export const DAY_TYPE_NAMES = { weekday: 'Weekday', saturday: 'Saturday', sunday: 'Sunday' };
export type DayType = keyof typeof DAY_TYPE_NAMES;

export interface RouteDay {
  dayIndex: number;
  date: string;
  /** The day type of the date itself. */
  calendarDayType: DayType;
  /** The day type whose times the route keeps on this date: `sunday` on most bank holidays. */
  dayType: DayType;
  /** The route's services that run on this date. */
  serviceIndexes: number[];
}

export function getCalendarDayType(date: string): DayType {
  const weekdayIndex = getWeekdayIndex(date);
  if (weekdayIndex < 5) return 'weekday';
  return weekdayIndex === 5 ? 'saturday' : 'sunday';
}

/** Classifies the `dayCount` dates from `firstDayIndex` by the times that `route` keeps on them. */
export function listRouteDays(
  calendar: TimetableCalendar,
  route: RouteTimetable,
  firstDayIndex: number,
  dayCount: number,
): RouteDay[] {
  const routeServices = [...new Set(route.patterns.flatMap(({ trips }) => trips.map((trip) => trip.serviceIndex)))];
  const days = Array.from({ length: dayCount }, (_, offset): RouteDay => {
    const dayIndex = firstDayIndex + offset;
    const date = getServiceDate(calendar, dayIndex);
    const dayType = getCalendarDayType(date);
    const serviceIndexes = routeServices.filter((serviceIndex) => isServiceRunning(calendar, serviceIndex, dayIndex));
    return { dayIndex, date, calendarDayType: dayType, dayType, serviceIndexes };
  });
  return days.map((day) => ({ ...day, dayType: findBorrowedDayType(day, days) ?? day.dayType }));
}

/** A date borrows a weekend day's times when it runs exactly that day's services, and they are unusual for its own type. */
function findBorrowedDayType(day: RouteDay, days: RouteDay[]): DayType | undefined {
  const peerDays = days.filter((other) => other.dayType === day.dayType && other.serviceIndexes.length > 0);
  const runsUnusualService = day.serviceIndexes.some(
    (serviceIndex) =>
      peerDays.filter((peer) => peer.serviceIndexes.includes(serviceIndex)).length * 4 < peerDays.length,
  );
  if (!runsUnusualService || day.dayType === 'sunday') return undefined;

  const signature = day.serviceIndexes.join();
  return (['sunday', 'saturday'] as const).find((dayType) =>
    days.some((other) => other.dayType === dayType && other.serviceIndexes.join() === signature),
  );
}
