import { z } from 'zod';
import { DOMAIN_RULES } from '../../domain-rules.js';
import { userProfileSchema } from '../account/schemas.js';

export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .max(DOMAIN_RULES.signIn.maxEmailLength)
  .check(z.email())
  .describe('Case and surrounding spaces are ignored');

/** Any short text is accepted, so that a malformed code is refused like a wrong one. */
const codeSchema = z.string().trim().max(32);

export const codeRequestSchema = z.object({ email: emailSchema }).meta({ id: 'CodeRequest' });

export const codeVerificationSchema = z
  .object({ email: emailSchema, code: codeSchema })
  .meta({ id: 'CodeVerification' });

export const sessionSchema = z
  .object({ token: z.string().describe('Opaque bearer token'), profile: userProfileSchema })
  .meta({ id: 'Session' });
