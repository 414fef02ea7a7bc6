import { z } from 'zod';
import { defineRoute, type Route } from '../../http/route.js';
import { routeTripsSchema, timetablesSchema } from './schemas.js';
import { getRouteTrips, getTimetables } from './service.js';

export const timetableRoutes: Route[] = [
  defineRoute({
    method: 'get',
    path: '/timetables',
    operationId: 'getTimetables',
    summary: "Get the whole region's timetable in compact form; supports If-None-Match",
    access: 'public',
    response: timetablesSchema,
    handler: async ({ context }) => (await getTimetables(context)).body,
  }),
  defineRoute({
    method: 'get',
    path: '/timetables/:routeId',
    operationId: 'getRouteTrips',
    summary: "Get one route's trips for the next 60 days, with a time at each stop",
    access: 'public',
    params: z.object({ routeId: z.string() }),
    response: routeTripsSchema,
    handler: ({ context, params }) => getRouteTrips(context, params.routeId),
  }),
];
