import { DateTime } from 'luxon';

/** An ISO date, such as `2027-01-15`. String order is date order. */
export type ServiceDate = string;

/** One `service_id` of `calendar.txt` and `calendar_dates.txt`. */
export interface Service {
  /** `service_id` qualified with its feed. */
  id: string;
  /** The `calendar.txt` row, if there is one. `weekdays` has seven flags and starts on Monday. */
  period?: { startDate: ServiceDate; endDate: ServiceDate; weekdays: boolean[] };
  addedDates: Set<ServiceDate>;
  removedDates: Set<ServiceDate>;
}

export const SECONDS_PER_DAY = 86_400;
const MS_PER_DAY = SECONDS_PER_DAY * 1000;

export function addDays(serviceDate: ServiceDate, dayCount: number): ServiceDate {
  return new Date(Date.parse(serviceDate) + dayCount * MS_PER_DAY).toISOString().slice(0, 10);
}

export function countDaysBetween(fromDate: ServiceDate, toDate: ServiceDate): number {
  return (Date.parse(toDate) - Date.parse(fromDate)) / MS_PER_DAY;
}

/** Returns 0 for Monday to 6 for Sunday. */
export function getWeekdayIndex(serviceDate: ServiceDate): number {
  return (new Date(serviceDate).getUTCDay() + 6) % 7;
}

/** Returns the calendar date in `timeZone` at the instant `epochMs`. */
export function getLocalDate(epochMs: number, timeZone: string): ServiceDate {
  return DateTime.fromMillis(epochMs, { zone: timeZone }).toFormat('yyyy-MM-dd');
}

/**
 * Returns the instant, in epoch seconds, that a service date's times count from. GTFS defines it as noon minus
 * 12 hours, which differs from midnight on the days when the clocks change.
 */
export function getServiceDateOrigin(serviceDate: ServiceDate, timeZone: string): number {
  return DateTime.fromISO(`${serviceDate}T12:00`, { zone: timeZone }).toSeconds() - SECONDS_PER_DAY / 2;
}

/** ISO 8601 in UTC, to the whole second. */
export function formatInstant(epochSeconds: number): string {
  // A response holds hundreds of instants, and this takes a fraction of the time of Date's toISOString.
  const date = new Date(epochSeconds * 1000);
  const day = `${date.getUTCFullYear()}-${padDigits(date.getUTCMonth() + 1)}-${padDigits(date.getUTCDate())}`;
  const time = `${padDigits(date.getUTCHours())}:${padDigits(date.getUTCMinutes())}:${padDigits(date.getUTCSeconds())}`;
  return `${day}T${time}.000Z`;
}

function padDigits(value: number): string {
  return value < 10 ? `0${value}` : `${value}`;
}

export function isServiceActive(service: Service, serviceDate: ServiceDate): boolean {
  if (service.addedDates.has(serviceDate)) return true;
  const { period } = service;
  if (!period || serviceDate < period.startDate || serviceDate > period.endDate) return false;
  return period.weekdays[getWeekdayIndex(serviceDate)] && !service.removedDates.has(serviceDate);
}

/** Returns the first date on or after `firstDate` on which `service` runs. */
export function findNextActiveDate(service: Service, firstDate: ServiceDate): ServiceDate | undefined {
  const lastDate = findLastActiveDate(service);
  if (!lastDate) return undefined;
  for (let date = firstDate; date <= lastDate; date = addDays(date, 1)) {
    if (isServiceActive(service, date)) return date;
  }
  return undefined;
}

/** Returns the last date on which `service` runs, or undefined if it never does. */
export function findLastActiveDate(service: Service): ServiceDate | undefined {
  const candidateDates = [...service.addedDates];
  const { period } = service;
  if (period?.weekdays.includes(true)) {
    let date = period.endDate;
    while (date >= period.startDate && !isServiceActive(service, date)) date = addDays(date, -1);
    if (date >= period.startDate) candidateDates.push(date);
  }
  return candidateDates.sort().at(-1);
}
