import { randomBytes } from 'node:crypto';
import { DAY_MS, MINUTE_MS } from '@pahiya/core/dates';
import { runSql, transaction } from '../../database.js';
import { unauthorized } from '../../errors.js';
import { keyedHash } from '../keyedHash.js';
import { presentAccount } from '../profile.js';
import { sql } from '../sql.js';
import { issueAccessToken } from './accessTokens.js';

/** How long a device stays signed in without being used. */
export const SESSION_MS = 180 * DAY_MS;

const hashOf = (ctx, token) => keyedHash(ctx, 'refresh', token);
const expiryFrom = (now) => new Date(now.getTime() + SESSION_MS);

const signedIn = async (ctx, { session, user, refreshToken }) => ({
  accessToken: await issueAccessToken(ctx, session),
  refreshToken,
  user: presentAccount(ctx, user),
});

export async function startSession(ctx, user) {
  const refreshToken = randomBytes(32).toString('base64url');
  const session = await ctx.db.session.create({ data: { userId: user.id, expiresAt: expiryFrom(ctx.clock.now()) } });
  await ctx.db.refreshToken.create({ data: { hash: hashOf(ctx, refreshToken), sessionId: session.id } });
  return signedIn(ctx, { session, user, refreshToken });
}

async function rotate(ctx, db, token) {
  const now = ctx.clock.now();
  const hash = hashOf(ctx, token);
  const [session] = await runSql(
    db,
    sql`
    SELECT s."id", s."userId" FROM "Session" s JOIN "RefreshToken" t ON t."sessionId" = s."id"
    WHERE t."hash" = ${hash} AND s."expiresAt" > ${now} FOR UPDATE OF s`,
  );
  if (!session) return null;

  // The successor follows from the token, so a device whose reply was lost gets the same one again.
  const refreshToken = keyedHash(ctx, 'successor', token);
  const next = { hash: hashOf(ctx, refreshToken), sessionId: session.id };
  const successor = await db.refreshToken.upsert({ where: { hash: next.hash }, create: next, update: {} });
  if (successor.usedAt) {
    if (now - successor.usedAt >= MINUTE_MS) await db.session.delete({ where: { id: session.id } });
    return null;
  }
  await db.refreshToken.updateMany({ where: { hash, usedAt: null }, data: { usedAt: now } });
  await db.session.update({ where: { id: session.id }, data: { expiresAt: expiryFrom(now) } });
  return { session, refreshToken, user: await db.user.findUnique({ where: { id: session.userId } }) };
}

export async function refreshSession(ctx, token) {
  const rotated = await transaction(ctx, (db) => rotate(ctx, db, token), { queue: token });
  if (!rotated) throw unauthorized();
  return signedIn(ctx, rotated);
}

export async function endSession(ctx, token) {
  const stored = await ctx.db.refreshToken.findUnique({ where: { hash: hashOf(ctx, token) } });
  if (stored) await ctx.db.session.deleteMany({ where: { id: stored.sessionId } });
}

export const endAllSessions = ({ db }, userId) => db.session.deleteMany({ where: { userId } });
