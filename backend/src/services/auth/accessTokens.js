import { jwtVerify, SignJWT } from 'jose';
import { runSql } from '../../database.js';
import { unauthorized } from '../../errors.js';
import { createKeyedQueue } from '../../keyedQueue.js';
import { columnsOf, sql } from '../sql.js';

const ACCESS_SECONDS = 900;
const MOST_REMEMBERED = 10_000;
const ACCOUNTS_BY_SESSION = sql`SELECT ${columnsOf('User', 'u')} FROM "Session" s JOIN "User" u ON u."id" = s."userId"`;
const keys = new WeakMap();
const verified = new Map();
// A burst from one account would otherwise fill the pool here, before its requests are made to wait their turn.
const accountQueue = createKeyedQueue({ atOnce: 2 });

function keyOf({ settings }) {
  if (!keys.has(settings)) {
    const secret = Buffer.from(settings.JWT_SECRET);
    keys.set(
      settings,
      crypto.subtle.importKey('raw', secret, { name: 'HMAC', hash: 'SHA-256' }, false, ['sign', 'verify']),
    );
  }
  return keys.get(settings);
}

export async function issueAccessToken(ctx, session) {
  const issuedAt = Math.floor(ctx.clock.now() / 1000);
  return new SignJWT({ sid: session.id })
    .setProtectedHeader({ alg: 'HS256' })
    .setSubject(session.userId)
    .setIssuedAt(issuedAt)
    .setExpirationTime(issuedAt + ACCESS_SECONDS)
    .sign(await keyOf(ctx));
}

// Checking a signature costs as much as a small query, so one that was good is remembered until its token expires.
async function claimsOf(ctx, token) {
  const currentDate = ctx.clock.now();
  if (verified.get(token)?.exp > currentDate / 1000) return verified.get(token);
  const { payload } = await jwtVerify(token, await keyOf(ctx), { algorithms: ['HS256'], currentDate }).catch(() => {
    throw unauthorized();
  });
  if (verified.size >= MOST_REMEMBERED) verified.clear();
  verified.set(token, payload);
  return payload;
}

/** The caller's account, read afresh so that a sign-out, a suspension or a new role counts at once. */
export async function authenticate(ctx, header) {
  const token = /^Bearer (\S+)$/i.exec(header ?? '')?.[1];
  if (!token) throw unauthorized('Sign in first.');
  const { sid, sub } = await claimsOf(ctx, token);
  const [user] = await accountQueue(sub, () => runSql(ctx.db, sql`${ACCOUNTS_BY_SESSION} WHERE s."id" = ${sid}`));
  if (!user) throw unauthorized();
  return user;
}
