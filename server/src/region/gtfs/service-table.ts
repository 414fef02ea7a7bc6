import { getOrInsert } from '../../collections/maps.js';
import {
  addDays,
  findLastActiveDate,
  isServiceActive,
  type Service,
  type ServiceDate,
} from '../../routing/transit/calendar.js';
import { NO_INDEX } from '../../routing/transit/timetable.js';

/** Fills `services` with one entry for each distinct calendar; some feeds declare a service for every trip. */
export class ServiceTable {
  private readonly indexesByCalendar = new Map<string, number>();
  private readonly indexesByService = new Map<Service, number>();
  private readonly differenceIndexes = new Map<string, number>();

  constructor(private readonly services: Service[]) {}

  /** Returns the index of the service's calendar, or `NO_INDEX` if it has no running date. */
  add(service: Service): number {
    return getOrInsert(this.indexesByService, service, () => {
      const key = JSON.stringify([service.period, [...service.addedDates].sort(), [...service.removedDates].sort()]);
      return getOrInsert(this.indexesByCalendar, key, () =>
        findLastActiveDate(service) ? this.services.push(service) - 1 : NO_INDEX,
      );
    });
  }

  /** Returns the index of a service with the dates of `serviceIndex` that `otherIndex` lacks, or `NO_INDEX`. */
  subtract(serviceIndex: number, otherIndex: number): number {
    if (serviceIndex === otherIndex) return NO_INDEX;
    return getOrInsert(this.differenceIndexes, `${serviceIndex} ${otherIndex}`, () => {
      const service = this.services[serviceIndex];
      const sharedDates = listSharedDates(service, this.services[otherIndex]);
      if (sharedDates.size === 0) return serviceIndex;
      return this.add({
        id: `${service.id}~${this.services.length}`,
        period: service.period,
        addedDates: new Set([...service.addedDates].filter((date) => !sharedDates.has(date))),
        removedDates: new Set([...service.removedDates, ...sharedDates]),
      });
    });
  }
}

function listSharedDates(first: Service, second: Service): Set<ServiceDate> {
  const candidateDates = [...first.addedDates, ...second.addedDates];
  const [firstPeriod, secondPeriod] = [first.period, second.period];
  if (firstPeriod && secondPeriod?.weekdays.some((isRunning, index) => isRunning && firstPeriod.weekdays[index])) {
    const [, startDate] = [firstPeriod.startDate, secondPeriod.startDate].sort();
    const [endDate] = [firstPeriod.endDate, secondPeriod.endDate].sort();
    for (let date = startDate; date <= endDate; date = addDays(date, 1)) candidateDates.push(date);
  }
  return new Set(candidateDates.filter((date) => isServiceActive(first, date) && isServiceActive(second, date)));
}
