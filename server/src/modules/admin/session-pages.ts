import { createHmac } from 'node:crypto';
import cookieParser from 'cookie-parser';
import express, { type CookieOptions, type Request, type Response, type Router } from 'express';
import type { AppContext } from '../../context.js';
import { hashToken } from '../../database/secrets.js';
import { createForgedRequestError } from '../../http/pages/page.js';
import { ProblemError } from '../../http/problem.js';
import { createCodePages } from '../auth/code-pages.js';
import { sendCode, verifyCode } from '../auth/one-time-codes.js';
import {
  createOfficerSession,
  findOfficerEmail,
  isOfficer,
  OFFICER_SESSION_LIFETIME_MS,
  revokeOfficerSession,
} from './officers.js';

const COOKIE_NAME = 'officer_session';
const LOOPBACK_HOSTNAMES = ['localhost', '127.0.0.1', '[::1]'];

function getCookieOptions(request: Request): CookieOptions {
  const secure = request.secure || !LOOPBACK_HOSTNAMES.includes(request.hostname);
  return { httpOnly: true, sameSite: 'lax', secure, path: '/admin' };
}

function getSessionToken(request: Request): string {
  const token: unknown = request.cookies[COOKIE_NAME];
  return typeof token === 'string' ? token : '';
}

/** Derived from the session token, which a page on another site cannot read. */
function computeCsrfToken(sessionToken: string): string {
  return createHmac('sha256', sessionToken).update('csrf').digest('base64url');
}

function assertCsrfToken(request: Request, expectedToken: string): void {
  const sentToken = (request.body as { csrfToken?: unknown } | undefined)?.csrfToken;
  // Hashes are compared so that the comparison's duration reveals nothing about the token.
  if (typeof sentToken !== 'string' || hashToken(sentToken) !== hashToken(expectedToken)) {
    throw createForgedRequestError('csrfToken does not match the session');
  }
}

export function getOfficerEmail(response: Response): string {
  return response.locals.officerEmail as string;
}

function createSignInPages(context: AppContext): Router {
  const purpose = 'officer-sign-in';
  return createCodePages({
    viewName: 'admin/sign-in',
    // Every address is sent a code, so that neither the answer, its timing nor an SMTP failure shows who is an officer.
    requestCode: (request) => sendCode(context, { ...request, purpose }),
    submitCode: async (request, response) => {
      await verifyCode(context, { ...request, purpose });
      if (!(await isOfficer(context.database, request.email))) {
        throw new ProblemError(403, 'not_an_officer', 'email has not been added with the "add-officer" command');
      }
      const token = await createOfficerSession(context, request.email);
      response.cookie(COOKIE_NAME, token, { ...getCookieOptions(response.req), maxAge: OFFICER_SESSION_LIFETIME_MS });
      response.redirect(303, '/admin');
    },
  });
}

/** Handles signing in and out, and passes on only an officer's requests. A POST must carry the CSRF token. */
export function createSessionPages(context: AppContext): Router {
  const router = express.Router();
  router.use('/sign-in', createSignInPages(context));

  router.use(cookieParser(), async (request, response, next) => {
    const sessionToken = getSessionToken(request);
    const officerEmail = await findOfficerEmail(context, sessionToken);
    if (!officerEmail) return response.redirect(303, '/admin/sign-in');

    const csrfToken = computeCsrfToken(sessionToken);
    Object.assign(response.locals, { officerEmail, csrfToken });
    if (request.method === 'POST') assertCsrfToken(request, csrfToken);
    next();
  });

  router.post('/sign-out', async (request, response) => {
    await revokeOfficerSession(context.database, getSessionToken(request));
    response.clearCookie(COOKIE_NAME, getCookieOptions(request)).redirect(303, '/admin/sign-in');
  });
  return router;
}
