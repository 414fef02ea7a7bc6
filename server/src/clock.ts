import { getLocalDate } from './routing/transit/calendar.js';

/** The zone of every calendar date, cut-off and displayed time. */
export const LOCAL_TIME_ZONE = 'Europe/London';

export interface Clock {
  now(): Date;
}

export const systemClock: Clock = { now: () => new Date() };

/** Today in LOCAL_TIME_ZONE, as YYYY-MM-DD. */
export function getToday(clock: Clock): string {
  return getLocalDate(clock.now().getTime(), LOCAL_TIME_ZONE);
}
