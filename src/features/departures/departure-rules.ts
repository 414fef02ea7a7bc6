/** The same limits as the server's modules/live/rules.ts. */
export const DEPARTURE_RULES = { maxLiveAgeSeconds: 300, graceSeconds: 60, maxStopCount: 40 } as const;
