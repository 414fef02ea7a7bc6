import {
  findLastActiveDate,
  findNextActiveDate,
  type Service,
  type ServiceDate,
} from '../../routing/transit/calendar.js';

export interface TimetablePeriod {
  startDate: ServiceDate;
  endDate: ServiceDate;
}

/** Returns the first and last dates on which any of `services` runs. At least one must run. */
export function computeTimetablePeriod(services: Service[]): TimetablePeriod {
  const dates = services
    .flatMap((service) => {
      const [earliestDate] = [service.period?.startDate ?? [], ...service.addedDates].flat().sort();
      return [findNextActiveDate(service, earliestDate) ?? [], findLastActiveDate(service) ?? []].flat();
    })
    .sort();
  return { startDate: dates[0], endDate: dates[dates.length - 1] };
}
