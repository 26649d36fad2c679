import { randomInt } from 'node:crypto';
import { pickLanguage } from '@pahiya/core/languages';
import { transaction } from '../../database.js';
import { ApiError, invalid } from '../../errors.js';
import { translator } from '../../translate.js';
import { paidAllowances } from '../ceilings.js';
import { keyedHash } from '../keyedHash.js';
import { networkOf, spend, spendOn } from '../rateLimit.js';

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
// Failed sends are free, so the sends alone do not bound the guesses at one address.
const TRIES_PER_ADDRESS = { name: 'triesToday', uses: 100, seconds: 86_400, message };

/**
 * @typedef {object} CodeRequest It has either `email` or `phone`.
 * @property {string} [email]
 * @property {string} [phone]
 * @property {string} [language] Of the mail.
 * @property {string} [forUserId] The code adds the contact to this account, and is good for nothing else.
 */

const addressKey = (ctx, { email, phone, forUserId = '' }) => keyedHash(ctx, 'address', forUserId + (email ?? phone));
const liveCodes = ({ clock }, address) => ({ address, tries: { lt: MAX_TRIES }, expiresAt: { gt: clock.now() } });

export const smsAllowances = (ctx, ip) =>
  paidAllowances(ctx, 'sms', networkOf(ip), 'No more SMS can be sent today. Use email.');

async function mailCode({ db, mail }, { email, language, forUserId }, code) {
  const account = await db.user.findUnique({ where: { email }, select: { language: true } });
  const t = translator(pickLanguage(language, account?.language), 'mail');
  const purpose = forUserId ? 'newContact' : 'signIn';
  await mail.send({ to: email, subject: t(`${purpose}.subject`, { code }), text: t(`${purpose}.text`, { code }) });
}

/** Earlier codes stay good, since an SMS can arrive late, and the new one joins their count of tries. */
const storeCode = (ctx, address, hash) =>
  transaction(ctx, async ({ signInCode }) => {
    const { _max: most } = await signInCode.aggregate({ where: liveCodes(ctx, address), _max: { tries: true } });
    const expiresAt = new Date(ctx.clock.now().getTime() + CODE_SECONDS * 1000);
    await signInCode.createMany({ data: { address, hash, expiresAt, tries: most.tries ?? 0 }, skipDuplicates: true });
  });

/** A send that timed out may still arrive, so the last failed code stays good. More would each be a free guess. */
const markUnsent = (ctx, address, hash) =>
  transaction(
    ctx,
    async ({ signInCode }) => {
      await signInCode.deleteMany({ where: { address, isSent: false } });
      await signInCode.updateMany({ where: { address, hash }, data: { isSent: false } });
    },
    { queue: address },
  );

/** @param {CodeRequest} request */
export async function sendCode(ctx, request, ip) {
  const { email, phone } = request;
  if (phone && !ctx.sms) throw invalid({ phone: 'This server signs in by email only' });
  const address = addressKey(ctx, request);
  const code = String(randomInt(1_000_000)).padStart(6, '0');
  const hash = keyedHash(ctx, 'code', address + code);
  const allowances = [
    [SENDS_PER_IP, networkOf(ip)],
    ...PER_ADDRESS.map((limit) => [limit, addressKey(ctx, { email, phone })]),
    ...(phone ? smsAllowances(ctx, ip) : []),
  ];
  try {
    await spendOn(ctx, allowances, async () => {
      await storeCode(ctx, address, hash);
      await (email ? mailCode(ctx, request, code) : ctx.sms.sendCode({ phone, code }));
    });
  } catch (err) {
    if (err instanceof ApiError) throw err;
    ctx.log.error({ err }, `A sign-in code could not be sent by ${email ? 'mail' : 'SMS'}`);
    await markUnsent(ctx, address, hash);
    throw new ApiError(503, 'notSent', 'The code could not be sent. Try again in a moment.');
  }
  return { expiresInSeconds: CODE_SECONDS };
}

/** Uses up a code, and with it the address's others, or refuses it. */
export async function checkCode(ctx, { code, ...request }, ip) {
  const { signInCode } = ctx.db;
  const address = addressKey(ctx, request);
  await spend(ctx, TRIES_PER_IP, networkOf(ip));
  // The try is counted before the code is compared, so guesses sent at once get no extra tries.
  const live = await signInCode.updateManyAndReturn({
    where: liveCodes(ctx, address),
    data: { tries: { increment: 1 } },
  });
  if (!live.length) throw new ApiError(401, 'codeExpired', 'That code no longer works. Ask for a new one.');
  await spend(ctx, TRIES_PER_ADDRESS, address);
  const hash = keyedHash(ctx, 'code', address + code);
  const isUsed =
    live.some((one) => one.hash === hash) && (await signInCode.deleteMany({ where: { address } })).count > 0;
  if (!isUsed) throw new ApiError(401, 'wrongCode', 'That code is not right.');
}

/** Uses up a code and gives its account, which is made if it is new. */
export async function redeemCode(ctx, { email, phone, code }, ip) {
  await checkCode(ctx, { email, phone, code }, ip);
  const where = email ? { email } : { phone };
  return ctx.db.user.upsert({ where, create: { ...where, createdAt: ctx.clock.now() }, update: where });
}
