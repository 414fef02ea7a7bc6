import { memoizeByObject } from '../../collections/maps.js';
import { addDays, getServiceDateOrigin, isServiceActive, SECONDS_PER_DAY, type ServiceDate } from './calendar.js';
import type { Timetable } from './timetable.js';

/** Callers choose the dates, so the cache needs a bound. */
const MAX_CACHED_DAY_COUNT = 1000;

export interface ServiceDay {
  date: ServiceDate;
  /** Epoch seconds that the date's times count from. */
  origin: number;
  /** Indexed like `Timetable.services`. */
  activeServices: boolean[];
}

const getDayCache = memoizeByObject<Timetable, Map<number, ServiceDay>>(() => new Map());

/** `dayNumber` counts days from 1970-01-01. */
export function getServiceDay(timetable: Timetable, dayNumber: number): ServiceDay {
  const cache = getDayCache(timetable);
  const cachedDay = cache.get(dayNumber);
  if (cachedDay) return cachedDay;

  const date = addDays('1970-01-01', dayNumber);
  const serviceDay = {
    date,
    origin: getServiceDateOrigin(date, timetable.timeZone),
    activeServices: timetable.services.map((service) => isServiceActive(service, date)),
  };
  if (cache.size >= MAX_CACHED_DAY_COUNT) cache.clear();
  cache.set(dayNumber, serviceDay);
  return serviceDay;
}

/** Returns undefined unless `date` is a real ISO date. */
export function parseDayNumber(date: ServiceDate): number | undefined {
  const dayNumber = Date.parse(date) / 1000 / SECONDS_PER_DAY;
  return Number.isInteger(dayNumber) && addDays('1970-01-01', dayNumber) === date ? dayNumber : undefined;
}

/** Returns the number of the last service date whose origin is not after `time`, in epoch seconds. */
export function getTimetableDayNumber(timetable: Timetable, time: number): number {
  let dayNumber = Math.floor(time / SECONDS_PER_DAY) + 1;
  while (getServiceDay(timetable, dayNumber).origin > time) dayNumber--;
  return dayNumber;
}
