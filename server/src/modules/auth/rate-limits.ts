import ipaddr from 'ipaddr.js';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import type { AppContext } from '../../context.js';
import { hashToken } from '../../database/secrets.js';
import { ProblemError } from '../../http/problem.js';

const HOUR_SECONDS = 60 * 60;
const DAY_SECONDS = 24 * HOUR_SECONDS;

/** Per-client limits are high because a mobile carrier puts many phones behind one address. */
export const RATE_LIMITS = {
  codesPerEmail: { points: 10, duration: HOUR_SECONDS },
  codesPerClient: { points: 300, duration: HOUR_SECONDS },
  guessesPerEmail: { points: 20, duration: DAY_SECONDS },
  guessesPerClient: { points: 600, duration: HOUR_SECONDS },
  bookingsPerUser: { points: 100, duration: DAY_SECONDS },
  reportsPerUser: { points: 100, duration: DAY_SECONDS },
  photoUploadsPerUser: { points: 100, duration: DAY_SECONDS },
} as const;

type RateLimitName = keyof typeof RATE_LIMITS;

function createLimiter(context: AppContext, name: RateLimitName): RateLimiterPostgres {
  return new RateLimiterPostgres({
    ...RATE_LIMITS[name],
    keyPrefix: name,
    storeClient: context.pool,
    storeType: 'pool',
    tableName: 'rate_limits',
    tableCreated: true,
    clearExpiredByTimeout: false,
  });
}

/** Counts one request by `subject`, which is stored hashed. Throws a 429 problem above the limit. */
export async function consumeRateLimit(context: AppContext, name: RateLimitName, subject: string): Promise<void> {
  try {
    await createLimiter(context, name).consume(hashToken(subject));
  } catch (rejection) {
    if (!(rejection instanceof RateLimiterRes)) throw rejection;
    const { points, duration } = RATE_LIMITS[name];
    throw new ProblemError(429, 'rate_limited', `Exceeded ${name}: ${points} requests in ${duration} s`, {
      retryAfterSeconds: Math.ceil(rejection.msBeforeNext / 1000),
    });
  }
}

/** Reverses one `consumeRateLimit`. */
export async function refundRateLimit(context: AppContext, name: RateLimitName, subject: string): Promise<void> {
  await createLimiter(context, name).reward(hashToken(subject));
}

/** The rate-limit subject of a client. An IPv6 subscriber controls a whole /64, so that prefix is one client. */
export function getClientSubject(clientAddress = ''): string {
  if (!ipaddr.isValid(clientAddress)) return clientAddress;
  const address = ipaddr.process(clientAddress);
  return address instanceof ipaddr.IPv6 ? address.parts.slice(0, 4).join(':') : address.toString();
}
