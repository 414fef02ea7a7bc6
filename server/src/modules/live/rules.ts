export const DEPARTURE_RULES = {
  /** Live data older than this is ignored. */
  maxLiveAgeSeconds: 300,
  /** A departure stays listed for this long after its time. */
  graceSeconds: 60,
  /** How far ahead a board looks for a stop's next departures. */
  lookaheadDays: 90,
  maxStopCount: 40,
  maxLimit: 50,
} as const;
