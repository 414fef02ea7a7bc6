import { z } from 'zod';

const unmatchedReasonSchema = z
  .enum(['added_trip', 'unknown_trip', 'not_running', 'ambiguous_trip', 'unknown_stop', 'implausible_time'])
  .meta({ id: 'UnmatchedReason' });

export const ingestSummarySchema = z
  .object({
    matchedTripCount: z.int(),
    unmatchedTripCount: z.int(),
    staleTripCount: z.int().describe('Matched trips that are ignored because their update is over 5 minutes old.'),
    unmatchedTrips: z
      .array(z.object({ entityId: z.string(), tripId: z.string().optional(), reason: unmatchedReasonSchema }))
      .describe('The first 100.'),
  })
  .meta({ id: 'IngestSummary' });

export type UnmatchedReason = z.infer<typeof unmatchedReasonSchema>;
export type IngestSummary = z.infer<typeof ingestSummarySchema>;
export type UnmatchedTrip = IngestSummary['unmatchedTrips'][number];
