import { defineRoute } from '../../http/route.js';
import { getUserProfile } from '../account/service.js';
import { sendCode, verifyCode } from './one-time-codes.js';
import { codeRequestSchema, codeVerificationSchema, sessionSchema } from './schemas.js';
import { createSession, revokeSession } from './sessions.js';
import { upsertUser } from './users.js';

export const authRoutes = [
  defineRoute({
    method: 'post',
    path: '/auth/code',
    operationId: 'requestSignInCode',
    summary: 'E-mail a one-time sign-in code',
    access: 'public',
    body: codeRequestSchema,
    handler: ({ body, context, request }) =>
      sendCode(context, { ...body, purpose: 'sign-in', clientAddress: request.ip }),
  }),
  defineRoute({
    method: 'post',
    path: '/auth/verify',
    operationId: 'verifySignInCode',
    summary: 'Exchange a code for a session, creating the account on first use',
    access: 'public',
    body: codeVerificationSchema,
    response: sessionSchema,
    async handler({ body, context, request }) {
      await verifyCode(context, { ...body, purpose: 'sign-in', clientAddress: request.ip });
      const userId = await upsertUser(context, body.email);
      return { token: await createSession(context, userId), profile: await getUserProfile(context.database, userId) };
    },
  }),
  defineRoute({
    method: 'post',
    path: '/auth/logout',
    operationId: 'revokeSession',
    summary: "Revoke the caller's session",
    access: 'traveller',
    handler: ({ caller, context }) => revokeSession(context, caller.token),
  }),
];
