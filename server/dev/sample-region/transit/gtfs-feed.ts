import { DateTime } from 'luxon';
import type { Point } from '../geometry/point.js';
import { convertToCoordinate } from '../geometry/projection.js';
import type { CsvRow } from '../output/file-formats.js';
import type { ServiceBand, ServiceId } from '../skeleton/bus-routes.js';

/** The rows of each file of a feed, by file name without ".txt". */
export type GtfsFeed = Record<string, CsvRow[]>;

const PAST_DAY_COUNT = 7;
const FUTURE_DAY_COUNT = 120;
const DAY_NAMES = ['monday', 'tuesday', 'wednesday', 'thursday', 'friday', 'saturday', 'sunday'];
const RUNNING_DAYS: Record<ServiceId, string[]> = {
  weekday: DAY_NAMES.slice(0, 5),
  school: DAY_NAMES.slice(0, 5),
  saturday: ['saturday'],
  sunday: ['sunday'],
  daily: DAY_NAMES,
};
/** Inclusive ranges of month and day. */
const SCHOOL_HOLIDAYS = [
  ['0101', '0104'],
  ['0215', '0221'],
  ['0401', '0414'],
  ['0526', '0601'],
  ['0722', '0902'],
  ['1025', '1031'],
  ['1220', '1231'],
];

function listCalendarDates(today: string): DateTime[] {
  const date = DateTime.fromFormat(today, 'yyyy-MM-dd', { zone: 'utc' });
  if (!date.isValid) throw new Error(`today "${today}" is not a date in YYYY-MM-DD format`);
  return Array.from({ length: PAST_DAY_COUNT + FUTURE_DAY_COUNT + 1 }, (_, index) =>
    date.plus({ days: index - PAST_DAY_COUNT }),
  );
}

export function createCalendarRows(serviceIds: ServiceId[], today: string): CsvRow[] {
  const dates = listCalendarDates(today).map((date) => date.toFormat('yyyyMMdd'));
  return serviceIds.map((serviceId) => ({
    service_id: serviceId,
    ...Object.fromEntries(DAY_NAMES.map((day) => [day, Number(RUNNING_DAYS[serviceId].includes(day))])),
    start_date: dates[0],
    end_date: dates[dates.length - 1],
  }));
}

/** Returns the calendar_dates.txt rows that remove the school service during the holidays. */
export function createSchoolHolidayRows(today: string): CsvRow[] {
  return listCalendarDates(today)
    .filter(
      (date) =>
        date.weekday <= 5 &&
        SCHOOL_HOLIDAYS.some(([first, last]) => date.toFormat('MMdd') >= first && date.toFormat('MMdd') <= last),
    )
    .map((date) => ({ service_id: 'school', date: date.toFormat('yyyyMMdd'), exception_type: 2 }));
}

export function createAgencyRow(id: string, name: string, domain: string): CsvRow {
  return {
    agency_id: id,
    agency_name: name,
    agency_url: `https://${domain}`,
    agency_timezone: 'Europe/London',
    agency_lang: 'en',
  };
}

export function createShapeRows(shapeId: string, points: readonly Point[]): CsvRow[] {
  return points.map(convertToCoordinate).map(({ lat, lon }, index) => ({
    shape_id: shapeId,
    shape_pt_lat: lat,
    shape_pt_lon: lon,
    shape_pt_sequence: index,
  }));
}

export function listDepartures(bands: ServiceBand[]): { serviceId: ServiceId; startMinutes: number }[] {
  return bands.flatMap(([serviceId, firstTime, lastTime, headwayMinutes]) => {
    const departureCount = Math.floor((parseMinutes(lastTime) - parseMinutes(firstTime)) / headwayMinutes) + 1;
    return Array.from({ length: departureCount }, (_, index) => ({
      serviceId,
      startMinutes: parseMinutes(firstTime) + index * headwayMinutes,
    }));
  });
}

function parseMinutes(time: string): number {
  const [hours, minutes] = time.split(':').map(Number);
  return hours * 60 + minutes;
}
