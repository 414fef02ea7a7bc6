// Generated from server/openapi.json by `npm run generate`. Do not edit.

export const DOMAIN_RULES = {
  "journey": {
    "minSeparationM": 50,
    "maxPastMinutes": 60,
    "maxFutureDays": 60,
    "maxOptionCount": 6
  },
  "departures": {
    "maxLiveAgeSeconds": 300,
    "graceSeconds": 60,
    "lookaheadDays": 90,
    "maxStopCount": 40,
    "maxLimit": 50
  },
  "search": {
    "maxQueryLength": 100
  },
  "signIn": {
    "codeLength": 6,
    "codeLifetimeMinutes": 10,
    "maxEmailLength": 254
  },
  "profile": {
    "maxNameLength": 100,
    "maxAddressLength": 200,
    "maxMobilityNeedsLength": 500
  },
  "booking": {
    "minDaysAhead": 1,
    "maxDaysAhead": 28,
    "minPassengers": 1,
    "maxPassengers": 4,
    "cancellationTime": "17:00"
  },
  "report": {
    "minDescriptionLength": 10,
    "maxDescriptionLength": 500,
    "minPhotoCount": 1,
    "maxPhotoCount": 3,
    "maxPhotoBytes": 5242880,
    "maxPhotoEdgePixels": 2048
  }
} as const;
