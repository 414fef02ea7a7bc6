import { getElement } from '@/shared/collections/get-element';
import { addDays, countDaysBetween } from '@/shared/time/london-time';

import type { TimetableCalendar } from '../types';

/** A day index counts days from the calendar's first date. */
export function getDayIndex(calendar: TimetableCalendar, date: string): number {
  return countDaysBetween(calendar.firstDate, date);
}

export function getServiceDate(calendar: TimetableCalendar, dayIndex: number): string {
  return addDays(calendar.firstDate, dayIndex);
}

export function isServiceRunning(calendar: TimetableCalendar, serviceIndex: number, dayIndex: number): boolean {
  return calendar.services[serviceIndex]?.[dayIndex] === '1';
}

/** Returns epoch milliseconds for a timetable time, which is in seconds from its service date's origin. */
export function toEpochMs(calendar: TimetableCalendar, dayIndex: number, time: number): number {
  return (getElement(calendar.origins, dayIndex) + time) * 1000;
}
