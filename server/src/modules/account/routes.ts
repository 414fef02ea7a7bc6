import { defineRoute } from '../../http/route.js';
import { userProfileSchema } from './schemas.js';
import { deleteAccount, getUserProfile } from './service.js';

export const accountRoutes = [
  defineRoute({
    method: 'get',
    path: '/me',
    operationId: 'getProfile',
    summary: "Get the caller's profile",
    access: 'traveller',
    response: userProfileSchema,
    handler: ({ caller, context }) => getUserProfile(context.database, caller.userId),
  }),
  defineRoute({
    method: 'delete',
    path: '/me',
    operationId: 'deleteAccount',
    summary: 'Delete the account, cancel its open bookings and anonymise its reports',
    access: 'traveller',
    handler: ({ caller, context }) => deleteAccount(context, caller.userId),
  }),
];
