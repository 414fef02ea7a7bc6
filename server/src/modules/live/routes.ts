import express from 'express';
import { z } from 'zod';
import { defineRoute, type Route } from '../../http/route.js';
import { createTextSchema } from '../../http/schemas.js';
import { ingestSummarySchema } from './schemas.js';
import { ingestTripUpdates } from './service.js';

const MAX_MESSAGE_BYTES = 8 * 1024 * 1024;

export const liveRoutes: Route[] = [
  defineRoute({
    method: 'put',
    path: '/ingest/trip-updates',
    operationId: 'replaceTripUpdates',
    summary: "Replace one source's live times with a GTFS-Realtime TripUpdates message",
    access: 'api-key',
    query: z.object({
      feed: createTextSchema(1, 200)
        .optional()
        .describe('Name of the GTFS file, without .zip, whose ids the message uses. Each key and feed is one source.'),
    }),
    binaryBody: {
      mediaType: 'application/x-protobuf',
      schema: z.string().meta({ format: 'binary' }),
      // Publishers label GTFS-Realtime with several media types, so the body decides.
      parser: express.raw({ type: () => true, limit: MAX_MESSAGE_BYTES }),
    },
    response: ingestSummarySchema,
    handler: ({ context, caller, query, request }) =>
      ingestTripUpdates(
        context,
        { apiKeyName: caller.apiKeyName, feed: query.feed ?? '' },
        Buffer.isBuffer(request.body) ? request.body : Buffer.alloc(0),
      ),
  }),
];
