import { randomInt } from 'node:crypto';
import { pickLanguage } from '@pahiya/core/languages';
import { ApiError, invalid } from '../../errors.js';
import { translator } from '../../translate.js';
import { keyedHash } from '../keyedHash.js';
import { spend } from '../rateLimit.js';

const CODE_SECONDS = 600;
const MAX_TRIES = 5;

const message = 'Too many tries. Wait a little, then try again.';
const PER_ADDRESS = [
  { name: 'codesNow', uses: 5, seconds: 900, message },
  { name: 'codesToday', uses: 20, seconds: 86_400, message },
];
// Loose, because Indian carriers put thousands of phones behind one IP address.
const SENDS_PER_IP = { name: 'codesByIp', uses: 1000, seconds: 3600, message };
const TRIES_PER_IP = { name: 'triesByIp', uses: 3000, seconds: 3600, message };

const addressKey = (ctx, { email, phone }) => keyedHash(ctx, 'address', email ?? phone);

async function mailCode({ db, mail }, email, code, language) {
  const account = await db.user.findUnique({ where: { email }, select: { language: true } });
  const t = translator(pickLanguage(language, account?.language), 'mail');
  await mail.send({ to: email, subject: t('signIn.subject', { code }), text: t('signIn.text', { code }) });
}

export async function sendCode(ctx, { email, phone, language }, ip) {
  if (phone && !ctx.sms) throw invalid({ phone: 'This server signs in by email only' });
  const address = addressKey(ctx, { email, phone });
  await spend(ctx, SENDS_PER_IP, ip);
  for (const limit of PER_ADDRESS) await spend(ctx, limit, address);

  const code = String(randomInt(1_000_000)).padStart(6, '0');
  const fresh = {
    hash: keyedHash(ctx, 'code', address + code),
    tries: 0,
    expiresAt: new Date(ctx.clock.now().getTime() + CODE_SECONDS * 1000),
  };
  await ctx.db.signInCode.upsert({ where: { address }, create: { address, ...fresh }, update: fresh });
  try {
    await (email ? mailCode(ctx, email, code, language) : ctx.sms.sendCode({ phone, code }));
  } catch (err) {
    ctx.log.error({ err }, `A sign-in code could not be sent by ${email ? 'mail' : 'SMS'}`);
    throw new ApiError(503, 'notSent', 'The code could not be sent. Try again in a moment.');
  }
  return { expiresInSeconds: CODE_SECONDS };
}

/** Uses up a code, or refuses it. */
export async function checkCode(ctx, { code, ...contact }, ip) {
  const { signInCode } = ctx.db;
  const address = addressKey(ctx, contact);
  await spend(ctx, TRIES_PER_IP, ip);
  // The try is counted before the code is compared, so guesses sent at once get no extra tries.
  const counted = await signInCode.updateMany({
    where: { address, tries: { lt: MAX_TRIES }, expiresAt: { gt: ctx.clock.now() } },
    data: { tries: { increment: 1 } },
  });
  if (!counted.count) throw new ApiError(401, 'codeExpired', 'That code no longer works. Ask for a new one.');
  const used = await signInCode.deleteMany({ where: { address, hash: keyedHash(ctx, 'code', address + code) } });
  if (!used.count) throw new ApiError(401, 'wrongCode', 'That code is not right.');
}

/** Uses up a code and gives its account, which is made if it is new. */
export async function redeemCode(ctx, { email, phone, code }, ip) {
  await checkCode(ctx, { email, phone, code }, ip);
  const where = email ? { email } : { phone };
  return ctx.db.user.upsert({ where, create: { ...where, createdAt: ctx.clock.now() }, update: where });
}
