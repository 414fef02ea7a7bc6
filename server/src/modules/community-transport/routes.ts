import { z } from 'zod';
import { defineRoute } from '../../http/route.js';
import { userProfileSchema } from '../account/schemas.js';
import { listBookings } from './repository.js';
import { bookingListSchema, bookingRequestSchema, bookingSchema, registrationSchema } from './schemas.js';
import { createBooking, saveRegistration } from './service.js';
import { cancelBooking } from './status-changes.js';

export const communityTransportRoutes = [
  defineRoute({
    method: 'post',
    path: '/ct/register',
    operationId: 'saveRegistration',
    summary: 'Register for community transport, or replace the registration',
    access: 'traveller',
    body: registrationSchema,
    response: userProfileSchema,
    handler: ({ body, caller, context }) => saveRegistration(context, caller.userId, body),
  }),
  defineRoute({
    method: 'get',
    path: '/ct/bookings',
    operationId: 'listBookings',
    summary: "List the caller's bookings, latest trip first",
    access: 'traveller',
    response: bookingListSchema,
    handler: async ({ caller, context }) => ({ bookings: await listBookings(context.database, caller.userId) }),
  }),
  defineRoute({
    method: 'post',
    path: '/ct/bookings',
    operationId: 'createBooking',
    summary: 'Request a trip',
    access: 'traveller',
    body: bookingRequestSchema,
    response: bookingSchema,
    status: 201,
    handler: ({ body, caller, context }) => createBooking(context, caller.userId, body),
  }),
  defineRoute({
    method: 'post',
    path: '/ct/bookings/:id/cancel',
    operationId: 'cancelBooking',
    summary: 'Cancel a requested or confirmed booking',
    access: 'traveller',
    params: z.object({ id: z.uuid() }),
    response: bookingSchema,
    handler: ({ params, caller, context }) => cancelBooking(context, caller.userId, params.id),
  }),
];
