import { randomBytes, randomInt, scrypt, timingSafeEqual } from 'node:crypto';
import { promisify } from 'node:util';
import type { AppContext } from '../../context.js';
import { DOMAIN_RULES } from '../../domain-rules.js';
import { createRuleError, ProblemError } from '../../http/problem.js';
import { renderCodeMail } from './code-mail.js';
import { consumeRateLimit, getClientSubject, refundRateLimit } from './rate-limits.js';
import type { CodePurpose } from './tables.js';

export interface CodeRequest {
  /** Normalised by `emailSchema`. */
  email: string;
  purpose: CodePurpose;
  /** Express's `request.ip`. */
  clientAddress: string | undefined;
}

const MAX_ATTEMPT_COUNT = 5;
const { codeLength, codeLifetimeMinutes } = DOMAIN_RULES.signIn;

const deriveKey = promisify<string, Buffer, number, Buffer>(scrypt);

/** There are only a million codes, so the hash is salted and slow. */
function hashCode(code: string, salt: Buffer): Promise<Buffer> {
  return deriveKey(code, salt, 32);
}

function getEmailSubject({ purpose, email }: CodeRequest): string {
  return `${purpose}:${email}`;
}

/** Counts a request for a code against its client and its address. Throws a 429 problem above either limit. */
export async function countCodeRequest(context: AppContext, request: CodeRequest): Promise<void> {
  await consumeRateLimit(context, 'codesPerClient', getClientSubject(request.clientAddress));
  await consumeRateLimit(context, 'codesPerEmail', getEmailSubject(request));
}

/** E-mails a new code, which replaces any earlier one for the address and purpose. Throws a 429 or 503 problem. */
export async function sendCode(context: AppContext, request: CodeRequest): Promise<void> {
  await countCodeRequest(context, request);

  const { email, purpose } = request;
  const code = String(randomInt(10 ** codeLength)).padStart(codeLength, '0');
  const salt = randomBytes(16);
  const storedCode = {
    salt,
    codeHash: await hashCode(code, salt),
    attemptCount: 0,
    expiresAt: new Date(context.clock.now().getTime() + codeLifetimeMinutes * 60_000),
  };
  await context.database
    .insertInto('oneTimeCodes')
    .values({ email, purpose, ...storedCode })
    .onConflict((conflict) => conflict.columns(['email', 'purpose']).doUpdateSet(storedCode))
    .execute();

  try {
    await context.mailer.sendMail({ to: email, ...renderCodeMail(purpose, code) });
  } catch (error) {
    // Retries during an outage must not lock the address out afterwards.
    await refundRateLimit(context, 'codesPerEmail', getEmailSubject(request));
    throw new ProblemError(503, 'mail_unavailable', 'The SMTP server did not accept the message', { cause: error });
  }
}

/** Resolves if `code` is valid, and makes it unusable. Throws a 422 `invalid_code` or a 429 problem otherwise. */
export async function verifyCode(context: AppContext, request: CodeRequest & { code: string }): Promise<void> {
  await consumeRateLimit(context, 'guessesPerClient', getClientSubject(request.clientAddress));
  await consumeRateLimit(context, 'guessesPerEmail', getEmailSubject(request));
  if (!(await consumeCode(context, request))) {
    throw createRuleError('code', 'invalid_code', 'code is wrong, expired, already used or out of attempts');
  }
  await refundRateLimit(context, 'guessesPerEmail', getEmailSubject(request));
}

async function consumeCode(
  { database, clock }: AppContext,
  { email, purpose, code }: CodeRequest & { code: string },
): Promise<boolean> {
  // The attempt is counted in the statement that reads the hash, so concurrent guesses cannot share one.
  const storedCode = await database
    .updateTable('oneTimeCodes')
    .set((eb) => ({ attemptCount: eb('attemptCount', '+', 1) }))
    .where((eb) => eb.and({ email, purpose }))
    .where('attemptCount', '<', MAX_ATTEMPT_COUNT)
    .where('expiresAt', '>', clock.now())
    .returning(['salt', 'codeHash'])
    .executeTakeFirst();

  // Hashed even without a stored code, so that the response time does not show whether one was sent.
  const codeHash = await hashCode(code, storedCode?.salt ?? Buffer.alloc(16));
  if (!storedCode || !timingSafeEqual(codeHash, storedCode.codeHash)) return false;

  const { numDeletedRows } = await database
    .deleteFrom('oneTimeCodes')
    .where((eb) => eb.and({ email, purpose, codeHash }))
    .executeTakeFirstOrThrow();
  return numDeletedRows > 0;
}
