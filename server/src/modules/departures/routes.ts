import { z } from 'zod';
import { defineRoute, type Route } from '../../http/route.js';
import { departureListSchema, departureQuerySchema, tripDetailSchema } from './schemas.js';
import { getTripDetail, listDepartures } from './service.js';

export const departureRoutes: Route[] = [
  defineRoute({
    method: 'get',
    path: '/departures',
    operationId: 'listDepartures',
    summary: 'List the next departures from one or more stops',
    access: 'public',
    query: departureQuerySchema,
    response: departureListSchema,
    handler: ({ context, query }) => ({ departures: listDepartures(context, query) }),
  }),
  defineRoute({
    method: 'get',
    path: '/trips/:tripId',
    operationId: 'getTrip',
    summary: "Get one trip's stops with their scheduled and live times",
    access: 'public',
    params: z.object({ tripId: z.string() }),
    query: z.object({ serviceDate: z.iso.date() }),
    response: tripDetailSchema,
    handler: ({ context, params, query }) => getTripDetail(context, params.tripId, query.serviceDate),
  }),
];
