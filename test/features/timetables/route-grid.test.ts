import fc from 'fast-check';

import { getDayIndex } from '@/features/departures';
import { formatCellTime } from '@/features/timetables/grid/column-display';
import { listRouteDays, type DayType } from '@/features/timetables/grid/day-types';
import { mergeStopOrder } from '@/features/timetables/grid/merge-stop-order';
import { buildRouteGrid } from '@/features/timetables/grid/route-grid';
import { describeRunningDates } from '@/features/timetables/grid/running-dates';
import { addDays } from '@/shared/time/london-time';

import { buildRoute, buildTimetables, type FixtureTrip } from '../departures/timetable-fixture';

function buildGrid(trips: FixtureTrip[], { dayType = 'weekday' as DayType, today = '2027-01-12' } = {}) {
  const route = buildRoute('5', trips);
  const { calendar } = buildTimetables(route);
  return buildRouteGrid(route, 0, dayType, listRouteDays(calendar, route, getDayIndex(calendar, today), 61));
}

function formatRows({ rows, columns }: ReturnType<typeof buildGrid>) {
  return rows.map(({ stopId }, rowIndex) =>
    [stopId, ...columns.map(({ cells }) => (cells[rowIndex] ? formatCellTime(cells[rowIndex]) : '-'))].join(' '),
  );
}

describe('rows and columns', () => {
  test('each branch is contiguous', () => {
    const grid = buildGrid([
      { calls: 'A 08:00, B 08:05, C 08:10, F 08:15' },
      { calls: 'A 09:00, D 09:05, E 09:10, F 09:15' },
    ]);
    expect(formatRows(grid)).toEqual([
      'A 08:00 09:00',
      'B 08:05 -',
      'C 08:10 -',
      'D - 09:05',
      'E - 09:10',
      'F 08:15 09:15',
    ]);
  });

  test('a stop visited twice has two rows', () => {
    expect(formatRows(buildGrid([{ calls: 'A 08:00, B 08:05, A 08:10' }]))).toEqual(['A 08:00', 'B 08:05', 'A 08:10']);
  });

  test('any stop sequences merge so that each reads downwards through its own stops', () => {
    const sequence = fc.array(fc.constantFrom(...'ABCDEF'), { minLength: 2, maxLength: 8 });
    const property = fc.property(fc.array(sequence, { minLength: 1, maxLength: 5 }), (sequences) => {
      const { rowKeys, rowIndexes } = mergeStopOrder(sequences);
      expect(rowIndexes.map((indexes) => rowKeys.filter((_, rowIndex) => indexes.includes(rowIndex)))).toEqual(
        sequences,
      );
      expect(rowIndexes).toEqual(rowIndexes.map((indexes) => [...indexes].sort((a, b) => a - b)));
    });
    fc.assert(property, { seed: 1, numRuns: 300 });
  });

  test('a short working adds no rows', () => {
    expect(mergeStopOrder([[...'BD'], [...'ABCDE']]).rowKeys).toEqual([...'ABCDE']);
  });

  test('a trip that starts later but is first at a shared stop has the first column', () => {
    const grid = buildGrid([{ calls: 'A 08:00, B 08:30, C 08:40' }, { calls: 'B 08:10, C 08:20' }]);
    expect(formatRows(grid)).toEqual(['A - 08:00', 'B 08:10 08:30', 'C 08:20 08:40']);
  });

  test('a trip after midnight has the last column', () => {
    expect(formatRows(buildGrid([{ calls: 'A 24:30, B 24:40' }, { calls: 'A 06:00, B 06:10' }]))[0]).toBe(
      'A 06:00 00:30',
    );
  });

  test('two adjacent stops at the same minute keep their order', () => {
    expect(formatRows(buildGrid([{ calls: 'C 07:05, A 07:05, B 07:10' }]))).toEqual(['C 07:05', 'A 07:05', 'B 07:10']);
  });

  test('departures round down and the arrival rounds up', () => {
    expect(formatRows(buildGrid([{ calls: 'A 08:00:50, B 08:10:10' }]))).toEqual(['A 08:00', 'B 08:11']);
  });

  test('rounding never makes a column run backwards', () => {
    const grid = buildGrid([{ calls: 'A 08:00, B 08:05:10 noPickup, C 08:05:50, D 08:10' }]);
    expect(formatRows(grid)).toEqual(['A 08:00', 'B 08:05', 'C 08:05', 'D 08:10']);
  });

  test('cells with no pick-up or no drop-off are marked', () => {
    const { columns } = buildGrid([
      { calls: 'A 08:00 noDropOff, B 08:05 noPickup, C 08:10 noDropOff, D 08:15 noPickup' },
    ]);
    expect(columns[0]?.cells.map((cell) => cell?.restriction)).toEqual([
      undefined,
      'setDownOnly',
      'pickUpOnly',
      undefined,
    ]);
  });
});

describe('day types and footnotes', () => {
  const WEEKDAY_TRIP: FixtureTrip = { service: 'weekday', calls: 'A 08:00, B 08:10' };

  test('a day type lists only its own trips', () => {
    const grid = buildGrid([WEEKDAY_TRIP, { service: 'saturday', calls: 'A 09:00, B 09:10' }], { dayType: 'saturday' });
    expect(formatRows(grid)[0]).toBe('A 09:00');
  });

  test('only trips that miss some weekdays get footnotes', () => {
    const { columns } = buildGrid([
      WEEKDAY_TRIP,
      { service: 'term', calls: 'A 15:00, B 15:10' },
      { service: 'friday', calls: 'A 23:00, B 23:10' },
    ]);
    expect(columns.map((column) => column.footnote)).toEqual([
      undefined,
      { symbol: 'A', text: 'Not 15 February to 19 February' },
      { symbol: 'B', text: 'Fridays only' },
    ]);
  });

  test('equal trips whose dates add up to every weekday share a column with no footnote', () => {
    const grid = buildGrid([
      { ...WEEKDAY_TRIP, service: 'term' },
      { ...WEEKDAY_TRIP, service: 'halfTerm' },
    ]);
    expect([grid.columns.length, grid.footnotes]).toEqual([1, []]);
  });

  test('dates on which the whole route rests are one note', () => {
    const grid = buildGrid([{ ...WEEKDAY_TRIP, service: 'term' }]);
    expect([grid.notes, grid.footnotes]).toEqual([['Not 15 February to 19 February'], []]);
  });

  test("a bank holiday's Sunday trips are a note in the weekday grid, not columns", () => {
    const grid = buildGrid([WEEKDAY_TRIP, { service: 'sunday', calls: 'A 10:00, B 10:10' }], { today: '2027-04-20' });
    expect([formatRows(grid)[0], grid.notes]).toEqual(['A 08:00', ['Sunday times apply on 3 May']]);
  });

  const dates = Array.from({ length: 14 }, (_, dayIndex) => addDays('2027-03-01', dayIndex));
  test.each([
    [dates.slice(0, 3), 'Until 3 March'],
    [dates.filter((_, index) => index % 7 < 4), 'Mondays to Thursdays only'],
    [dates.slice(9), 'From 10 March'],
    [dates.slice(4, 5), '5 March only'],
    [dates.filter((_, index) => index % 7 === 0 || index % 7 === 2), 'Mondays and Wednesdays only'],
    [dates.filter((_, index) => index !== 3 && index !== 8), 'Not 4 March and 9 March'],
  ])('running dates %# read as expected', (runningDates, expectedText) => {
    expect(describeRunningDates(runningDates, dates)).toBe(expectedText);
  });
});
