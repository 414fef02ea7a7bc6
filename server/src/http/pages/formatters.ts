import { parsePhoneNumberFromString } from 'libphonenumber-js';
import { DateTime } from 'luxon';
import { LOCAL_TIME_ZONE } from '../../clock.js';

const DATE_OPTIONS = { zone: LOCAL_TIME_ZONE, locale: 'en-GB' };

/** Available to every template as `it.format`. */
export const formatters = {
  date: (isoDate: string) => DateTime.fromISO(isoDate, DATE_OPTIONS).toFormat('cccc d LLLL yyyy'),
  dateTime: (instant: Date) => DateTime.fromJSDate(instant, DATE_OPTIONS).toFormat('d LLL yyyy, HH:mm'),
  phone: (e164: string) => parsePhoneNumberFromString(e164)?.formatNational() ?? e164,
  label: (value: string) => value.charAt(0).toUpperCase() + value.slice(1),
  count: (count: number, noun: string) => `${count.toLocaleString('en-GB')} ${noun}${count === 1 ? '' : 's'}`,
};
