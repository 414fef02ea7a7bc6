import { listPatternStops, type RouteStop, type RouteTimetable } from '@/features/departures';

import { DAY_TYPE_NAMES, type DayType, type RouteDay } from './day-types';
import { buildColumns, type GridColumn } from './grid-columns';
import { mergeStopOrder } from './merge-stop-order';
import { describeRunningDates, formatDateRanges } from './running-dates';

export interface GridRow {
  stopId: string;
  name: string;
}

export interface Footnote {
  symbol: string;
  text: string;
}

export type AnnotatedColumn = GridColumn & { footnote?: Footnote };

export interface RouteGrid {
  rows: GridRow[];
  columns: AnnotatedColumn[];
  footnotes: Footnote[];
  /** Statements about the whole grid. */
  notes: string[];
}

/** Upper case letters that cannot be mistaken for a digit or for a cell's marker. */
const FOOTNOTE_LETTERS = 'ABCDEFGHJKLMNQRTUVWXYZ';

/** Builds the stops-by-trips table of one direction for the `days` of one day type. */
export function buildRouteGrid(
  route: RouteTimetable,
  directionIndex: number,
  dayType: DayType,
  days: RouteDay[],
): RouteGrid {
  const gridDays = days.filter((day) => day.dayType === dayType);
  const listRunningDates = (trips: GridColumn['trips']) => {
    const serviceIndexes = new Set(trips.map((trip) => trip.serviceIndex));
    return gridDays
      .filter((day) => day.serviceIndexes.some((index) => serviceIndexes.has(index)))
      .map((day) => day.date);
  };

  const runningServices = new Set(gridDays.flatMap((day) => day.serviceIndexes));
  const patterns = route.patterns
    .filter((pattern) => pattern.directionIndex === directionIndex)
    .map((pattern) => ({ ...pattern, trips: pattern.trips.filter((trip) => runningServices.has(trip.serviceIndex)) }))
    .filter((pattern) => pattern.trips.length > 0);
  if (patterns.length === 0) return { rows: [], columns: [], footnotes: [], notes: [] };

  // A station is one row whichever platform a train uses.
  const getRowKey = (stop: RouteStop) => (route.mode === 'train' ? stop.name : stop.id);
  const stopsByRowKey = new Map(route.stops.map((stop) => [getRowKey(stop), stop]));
  const { rowKeys, rowIndexes } = mergeStopOrder(
    patterns.map((pattern) => listPatternStops(route, pattern).map(getRowKey)),
  );
  const rows = rowKeys.flatMap((key) => stopsByRowKey.get(key) ?? []).map(({ id, name }) => ({ stopId: id, name }));

  const gridDates = listRunningDates(patterns.flatMap((pattern) => pattern.trips));
  const footnotes: Footnote[] = [];
  const columns = buildColumns(patterns, rowIndexes, rows.length).map((column) => {
    const text = describeRunningDates(listRunningDates(column.trips), gridDates);
    return { ...column, footnote: text === undefined ? undefined : findOrAddFootnote(footnotes, text) };
  });

  const notes = [
    describeRunningDates(
      gridDates,
      gridDays.map((day) => day.date),
    ),
    ...describeBorrowedDays(dayType, days),
  ];
  return { rows, columns, footnotes, notes: notes.filter((note) => note !== undefined) };
}

function findOrAddFootnote(footnotes: Footnote[], text: string): Footnote {
  const existingFootnote = footnotes.find((footnote) => footnote.text === text);
  if (existingFootnote) return existingFootnote;

  const letter = FOOTNOTE_LETTERS.charAt(footnotes.length % FOOTNOTE_LETTERS.length);
  const cycle = Math.floor(footnotes.length / FOOTNOTE_LETTERS.length);
  const footnote = { symbol: cycle === 0 ? letter : `${letter}${cycle + 1}`, text };
  footnotes.push(footnote);
  return footnote;
}

function describeBorrowedDays(dayType: DayType, days: RouteDay[]): string[] {
  const allDates = days.map((day) => day.date);
  return (['saturday', 'sunday'] as const).flatMap((borrowedType) => {
    const dates = days
      .filter((day) => day.dayType === borrowedType && day.calendarDayType !== borrowedType)
      .filter((day) => day.calendarDayType === dayType || borrowedType === dayType)
      .map((day) => day.date);
    return dates.length > 0
      ? [`${DAY_TYPE_NAMES[borrowedType]} times apply on ${formatDateRanges(dates, allDates)}`]
      : [];
  });
}
