import { addDays, indiaDay } from '@pahiya/core/dates';
import ipaddr from 'ipaddr.js';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import { ApiError } from '../errors.js';
import { keyedHash } from './keyedHash.js';

/**
 * @typedef {object} Limit An allowance that all servers share.
 * @property {string} name
 * @property {number} uses
 * @property {number} [seconds] How long the allowance lasts, from its first use.
 * @property {boolean} [isDaily] In place of `seconds`: it lasts until midnight in India.
 * @property {string} message
 * @property {string} [code] Of the refusal, if not 'tooMany'.
 * @property {boolean} [isBilled] It counts what a provider charges for, which may include a call that timed out.
 */

function counterOf(ctx, { name, uses, seconds, isDaily }, subject) {
  const now = ctx.clock.now();
  const today = indiaDay(now);
  const limiter = new RateLimiterPostgres({
    storeClient: ctx.pool,
    storeType: 'pool',
    tableName: 'RateLimit',
    tableCreated: true,
    clearExpiredByTimeout: false,
    keyPrefix: name,
    points: uses,
    duration: isDaily ? Math.ceil((Date.parse(`${addDays(today, 1)}T00:00+05:30`) - now) / 1000) : seconds,
  });
  return { limiter, key: keyedHash(ctx, 'limit', isDaily ? `${subject}/${today}` : subject) };
}

/** Counts one use of a {@link Limit} by `subject`, or refuses it. Gives a function that gives the use back. */
export async function spend(ctx, limit, subject) {
  const { limiter, key } = counterOf(ctx, limit, subject);
  const refund = () => limiter.reward(key);
  try {
    await limiter.consume(key);
    return refund;
  } catch (outcome) {
    if (!(outcome instanceof RateLimiterRes)) throw outcome;
    // The limiter counts a refused use too, which would swallow the next refund.
    await refund();
    const retryAfter = Math.max(1, Math.ceil(outcome.msBeforeNext / 1000));
    throw new ApiError(429, limit.code ?? 'tooMany', limit.message, { retryAfter });
  }
}

/** Makes a call to a provider within several allowances, each `[limit, subject]`. One that fails costs none of them. */
export async function spendOn(ctx, allowances, call) {
  const spent = [];
  try {
    for (const [limit, subject] of allowances) spent.push({ limit, refund: await spend(ctx, limit, subject) });
    return await call();
  } catch (error) {
    for (const { limit, refund } of spent) if (!(limit.isBilled && error.name === 'TimeoutError')) await refund();
    throw error;
  }
}

export async function usesOf(ctx, limit, subject) {
  const { limiter, key } = counterOf(ctx, limit, subject);
  return (await limiter.get(key))?.consumedPoints ?? 0;
}

/** The subject that an IP address counts as. One IPv6 customer has a whole /64 to pick addresses from. */
export function networkOf(ip) {
  if (!ipaddr.isValid(ip ?? '')) return 'unknown';
  const address = ipaddr.process(ip);
  return address.kind() === 'ipv6' ? address.parts.slice(0, 4).join(':') : address.toString();
}
