import { DateTime } from 'luxon';
import { getToday } from '../../clock.js';
import type { AppContext } from '../../context.js';
import { addDays, countDaysBetween } from '../../routing/transit/calendar.js';
import { countUnansweredBookings } from './booking-queries.js';
import { countReports } from './report-queries.js';

export async function getOverview({ database, clock, regionStore, liveStore }: AppContext) {
  const region = regionStore.getRegion();
  const today = getToday(clock);
  const tomorrow = addDays(today, 1);
  const unansweredDays = await countUnansweredBookings(database, today);
  const base = DateTime.fromJSDate(clock.now());

  return {
    today,
    tomorrow,
    regionName: region.info.name,
    openReportCount: await countReports(database, { status: 'open' }),
    newReportCount: await countReports(database, { status: 'submitted' }),
    tomorrowBookingCount: unansweredDays.find(({ date }) => date === tomorrow)?.count ?? 0,
    unansweredBookingCount: unansweredDays.reduce((total, { count }) => total + count, 0),
    importedAt: region.importedAt,
    timetableEndDate: region.timetableEndDate,
    timetableDaysLeft: countDaysBetween(today, region.timetableEndDate),
    liveSources: liveStore.listSources().map((source) => ({
      ...source,
      age: DateTime.fromJSDate(source.generatedAt).toRelative({ base, locale: 'en-GB' }),
    })),
  };
}
