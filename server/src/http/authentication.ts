import type { Request } from 'express';
import type { AppContext } from '../context.js';
import { findApiKeyName } from '../modules/api-keys/service.js';
import { findSessionUserId } from '../modules/auth/sessions.js';
import { ProblemError } from './problem.js';

interface CallersByAccess {
  public: undefined;
  traveller: { userId: string; token: string };
  'api-key': { apiKeyName: string };
}

export type Access = keyof CallersByAccess;
export type Caller<RouteAccess extends Access> = CallersByAccess[RouteAccess];

export async function authenticateCaller(
  access: Access,
  request: Request,
  context: AppContext,
): Promise<Caller<Access>> {
  if (access === 'public') return undefined;

  const token = /^Bearer (\S+)$/i.exec(request.get('Authorization') ?? '')?.[1];
  if (token && access === 'traveller') {
    const userId = await findSessionUserId(context, token);
    if (userId) return { userId, token };
  }
  if (token && access === 'api-key') {
    const apiKeyName = await findApiKeyName(context.database, token);
    if (apiKeyName) return { apiKeyName };
  }
  const credential = access === 'traveller' ? 'session token' : 'API key';
  throw new ProblemError(401, 'unauthenticated', `The Authorization header must be "Bearer" and a valid ${credential}`);
}
