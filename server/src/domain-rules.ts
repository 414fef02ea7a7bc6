import { DEPARTURE_RULES } from './modules/live/rules.js';

/**
 * Limits that the server enforces and the app's forms repeat. `npm run generate` publishes them in openapi.json and
 * writes them into the app, so each value is declared only here.
 */
export const DOMAIN_RULES = {
  journey: { minSeparationM: 50, maxPastMinutes: 60, maxFutureDays: 60, maxOptionCount: 6 },
  departures: DEPARTURE_RULES,
  search: { maxQueryLength: 100 },
  signIn: { codeLength: 6, codeLifetimeMinutes: 10, maxEmailLength: 254 },
  profile: { maxNameLength: 100, maxAddressLength: 200, maxMobilityNeedsLength: 500 },
  booking: { minDaysAhead: 1, maxDaysAhead: 28, minPassengers: 1, maxPassengers: 4, cancellationTime: '17:00' },
  report: {
    minDescriptionLength: 10,
    maxDescriptionLength: 500,
    minPhotoCount: 1,
    maxPhotoCount: 3,
    maxPhotoBytes: 5 * 1024 * 1024,
    maxPhotoEdgePixels: 2048,
  },
} as const;
