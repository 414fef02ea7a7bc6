import { getOrInsert } from '../../collections/maps.js';
import type { Service } from '../../routing/transit/calendar.js';
import type { GtfsFeed } from './gtfs-feed.js';
import type { GtfsRow } from './gtfs-row.js';

const WEEKDAY_COLUMNS = ['monday', 'tuesday', 'wednesday', 'thursday', 'friday', 'saturday', 'sunday'];

/** Feeds write "no limit" as year 1 or 9999. Clamping bounds every loop over a period's dates. */
const MIN_DATE = '2000-01-01';
const MAX_DATE = '2099-12-31';

/** Returns the services of calendar.txt and calendar_dates.txt by `service_id`. */
export async function readServices(feed: GtfsFeed): Promise<Map<string, Service>> {
  const services = new Map<string, Service>();

  function getService(row: GtfsRow): Service {
    const gtfsId = row.getRequiredText('service_id');
    return getOrInsert(services, gtfsId, () => ({
      id: feed.qualifyId(gtfsId),
      addedDates: new Set(),
      removedDates: new Set(),
    }));
  }

  await feed.readRows('calendar.txt', ['service_id', ...WEEKDAY_COLUMNS, 'start_date', 'end_date'], (row) => {
    const service = getService(row);
    const period = parsePeriod(row);
    if (service.period && JSON.stringify(service.period) !== JSON.stringify(period)) {
      row.reject('service_id', 'is repeated with different dates');
    }
    service.period = period;
  });

  await feed.readRows('calendar_dates.txt', ['service_id', 'date', 'exception_type'], (row) => {
    const exceptionType = row.getRequiredText('exception_type');
    if (exceptionType !== '1' && exceptionType !== '2') row.reject('exception_type', 'is not 1 or 2');
    const service = getService(row);
    const date = row.getDate('date');
    if (date < MIN_DATE || date > MAX_DATE) row.reject('date', `is not from ${MIN_DATE} to ${MAX_DATE}`);
    (exceptionType === '1' ? service.addedDates : service.removedDates).add(date);
  });
  return services;
}

function parsePeriod(row: GtfsRow): Service['period'] {
  const startDate = row.getDate('start_date');
  const endDate = row.getDate('end_date');
  return {
    startDate: startDate < MIN_DATE ? MIN_DATE : startDate,
    endDate: endDate > MAX_DATE ? MAX_DATE : endDate,
    weekdays: WEEKDAY_COLUMNS.map((column) => row.getInteger(column, { max: 1 }) === 1),
  };
}
