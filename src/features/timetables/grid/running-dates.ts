import { getElement } from '@/shared/collections/get-element';
import { joinWithAnd } from '@/shared/text/join-parts';
import { uppercaseInitial } from '@/shared/text/letter-case';
import { formatDayAndMonth, formatWeekday } from '@/shared/time/format-time';
import { getWeekdayIndex, type LocalDate } from '@/shared/time/london-time';

function getEnds(items: string[]): [string, string] {
  return [getElement(items, 0), getElement(items, items.length - 1)];
}

/** Formats `dates`, joining three or more that are adjacent in `allDates` into a range. */
export function formatDateRanges(dates: LocalDate[], allDates: LocalDate[]): string {
  const ranges: LocalDate[][] = [];
  for (const date of dates) {
    const range = ranges.at(-1);
    if (range && range.at(-1) === allDates[allDates.indexOf(date) - 1]) range.push(date);
    else ranges.push([date]);
  }
  return joinWithAnd(
    ranges.flatMap((range) =>
      range.length > 2 ? getEnds(range).map(formatDayAndMonth).join(' to ') : range.map(formatDayAndMonth),
    ),
  );
}

/** "Mondays and Wednesdays" or "Mondays to Thursdays". */
function formatWeekdays(dates: LocalDate[]): string {
  const sortedDates = [...dates].sort((a, b) => getWeekdayIndex(a) - getWeekdayIndex(b));
  const names = [...new Set(sortedDates.map((date) => `${formatWeekday(date)}s`))];
  const [firstDate, lastDate] = getEnds(sortedDates);
  const isRange = names.length > 2 && getWeekdayIndex(lastDate) - getWeekdayIndex(firstDate) === names.length - 1;
  return isRange ? getEnds(names).join(' to ') : joinWithAnd(names);
}

/** Says on which of `allDates` something runs, such as "Fridays only". Undefined if it runs on all of them. */
export function describeRunningDates(runningDates: LocalDate[], allDates: LocalDate[]): string | undefined {
  if (runningDates.length === allDates.length) return undefined;
  if (runningDates.length <= 2) return `${formatDateRanges(runningDates, allDates)} only`;

  const [firstDate, lastDate] = getEnds(runningDates);
  const isInPeriod = (date: LocalDate) => date >= firstDate && date <= lastDate;
  const weekdays = new Set(runningDates.map(getWeekdayIndex));
  const isRunningWeekday = (date: LocalDate) => weekdays.has(getWeekdayIndex(date));
  const hasWeekdayPattern = !allDates.filter(isInPeriod).every(isRunningWeekday);
  const candidateDates = hasWeekdayPattern ? allDates.filter(isRunningWeekday) : allDates;
  const missingDates = candidateDates.filter((date) => isInPeriod(date) && !runningDates.includes(date));

  const description = [
    hasWeekdayPattern && `${formatWeekdays(runningDates)} only`,
    candidateDates.some((date) => date < firstDate) && `from ${formatDayAndMonth(firstDate)}`,
    candidateDates.some((date) => date > lastDate) && `until ${formatDayAndMonth(lastDate)}`,
    missingDates.length > 0 && `not ${formatDateRanges(missingDates, candidateDates)}`,
  ]
    .filter(Boolean)
    .join(', ');
  return uppercaseInitial(description);
}
