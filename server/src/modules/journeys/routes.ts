import { defineRoute } from '../../http/route.js';
import { journeyRequestSchema, journeyResponseSchema } from './schemas.js';
import { planJourneys } from './service.js';

const planJourneysRoute = defineRoute({
  method: 'post',
  path: '/journeys',
  operationId: 'planJourneys',
  summary: 'Plans a journey by public transport or by bicycle',
  access: 'public',
  body: journeyRequestSchema,
  response: journeyResponseSchema,
  handler: ({ context, body }) => planJourneys(context, body),
});

export const journeyRoutes = [planJourneysRoute];
