/** The zone of every calendar date, cut-off and displayed time. */
export const LOCAL_TIME_ZONE = 'Europe/London';

export interface Clock {
  now(): Date;
}

export const systemClock: Clock = { now: () => new Date() };
