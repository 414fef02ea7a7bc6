import { describe, expect, test } from 'vitest';
import {
  findLastActiveDate,
  findNextActiveDate,
  getLocalDate,
  getServiceDateOrigin,
  isServiceActive,
} from '../../../src/routing/transit/calendar.js';

const createSchoolService = () => ({
  id: 'school',
  period: { startDate: '2027-09-01', endDate: '2027-12-19', weekdays: [true, true, true, true, true, false, false] },
  addedDates: new Set<string>(),
  removedDates: new Set<string>(),
});

describe('getServiceDateOrigin', () => {
  test.each([
    ['2027-03-28', 8, '2027-03-28T07:00:00.000Z'],
    ['2027-10-31', 8, '2027-10-31T08:00:00.000Z'],
    ['2027-03-27', 25.5, '2027-03-28T01:30:00.000Z'],
  ])('counts from noon minus 12 hours: on %s, hour %d is %s', (serviceDate, hours, expectedInstant) => {
    const epochSeconds = getServiceDateOrigin(serviceDate, 'Europe/London') + hours * 3600;

    expect(new Date(epochSeconds * 1000).toISOString()).toBe(expectedInstant);
  });
});

test('getLocalDate gives the next date for 23:30Z in summer', () => {
  expect(getLocalDate(Date.parse('2027-07-01T23:30Z'), 'Europe/London')).toBe('2027-07-02');
});

describe('isServiceActive', () => {
  const service = {
    ...createSchoolService(),
    addedDates: new Set(['2027-09-04']),
    removedDates: new Set(['2027-09-03']),
  };

  test.each([
    ['a weekday of the period', '2027-09-01', true],
    ['a weekday before the period', '2027-08-31', false],
    ['a Sunday', '2027-09-05', false],
    ['an added Saturday', '2027-09-04', true],
    ['a removed weekday', '2027-09-03', false],
  ])('on %s, %s, is %s', (_, date, expectedResult) => {
    expect(isServiceActive(service, date)).toBe(expectedResult);
  });
});

describe('findNextActiveDate', () => {
  test('names the first day of term for a school service asked about in August', () => {
    expect(findNextActiveDate(createSchoolService(), '2027-08-10')).toBe('2027-09-01');
  });

  test('returns undefined after the service has ended', () => {
    expect(findNextActiveDate(createSchoolService(), '2027-12-18')).toBeUndefined();
  });
});

test('findLastActiveDate skips the days at the end of the period on which the service does not run', () => {
  expect(findLastActiveDate({ ...createSchoolService(), removedDates: new Set(['2027-12-17']) })).toBe('2027-12-16');
});
