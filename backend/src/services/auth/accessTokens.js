import { jwtVerify, SignJWT } from 'jose';
import { unauthorized } from '../../errors.js';

const ACCESS_SECONDS = 900;
const keys = new WeakMap();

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

/** The caller's account, read afresh so that a sign-out, a suspension or a new role counts at once. */
export async function authenticate(ctx, header) {
  const token = /^Bearer (\S+)$/i.exec(header ?? '')?.[1];
  if (!token) throw unauthorized('Sign in first.');
  const options = { algorithms: ['HS256'], currentDate: ctx.clock.now() };
  const { payload } = await jwtVerify(token, await keyOf(ctx), options).catch(() => {
    throw unauthorized();
  });
  const { rows } = await ctx.pool.query({
    name: 'authenticate',
    text: 'SELECT to_json(u) AS user FROM "Session" s JOIN "User" u ON u."id" = s."userId" WHERE s."id" = $1',
    values: [payload.sid],
  });
  if (!rows.length) throw unauthorized();
  const [{ user }] = rows;
  for (const field of ['premiumUntil', 'termsAcceptedAt', 'deletionRequestedAt', 'createdAt']) {
    user[field] &&= new Date(user[field]);
  }
  return user;
}
