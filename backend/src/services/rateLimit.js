import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import { ApiError } from '../errors.js';
import { keyedHash } from './keyedHash.js';

/** Counts one use by `subject` against a limit `{ name, uses, seconds, message }` that all servers share. */
export async function spend(ctx, { name, uses, seconds, message }, subject) {
  const limiter = new RateLimiterPostgres({
    storeClient: ctx.pool,
    storeType: 'pool',
    tableName: 'RateLimit',
    tableCreated: true,
    clearExpiredByTimeout: false,
    keyPrefix: name,
    points: uses,
    duration: seconds,
  });
  try {
    await limiter.consume(keyedHash(ctx, 'limit', subject));
  } catch (outcome) {
    if (!(outcome instanceof RateLimiterRes)) throw outcome;
    throw new ApiError(429, 'tooMany', message, { retryAfter: Math.max(1, Math.ceil(outcome.msBeforeNext / 1000)) });
  }
}
