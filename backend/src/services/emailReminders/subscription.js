import { timingSafeEqual } from 'node:crypto';
import { transaction } from '../../database.js';
import { conflict, notFound } from '../../errors.js';
import { keyedHash } from '../keyedHash.js';
import { presentAccount } from '../profile.js';

const tokenOf = (ctx, userId) => `${userId}.${keyedHash(ctx, 'unsubscribe', userId)}`;

/** A link that can do nothing but unsubscribe, so it never expires. */
export const unsubscribeUrl = (ctx, { id, language, origin }) =>
  new URL(`/unsubscribe/${tokenOf(ctx, id)}?lang=${language}`, ctx.settings.PUBLIC_URL ?? origin).href;

/** `origin` is where the owner reached this server. Their mail links there unless PUBLIC_URL is set. */
export async function setEmailReminders(ctx, { id: userId, email }, { isOn, origin }) {
  if (isOn && !email) throw conflict('noEmail', 'Add an email to your account first.');
  const user = await transaction(ctx, async (db) => {
    await db.reminderMail.upsert({ where: { userId }, create: { userId, origin }, update: { origin } });
    return db.user.update({ where: { id: userId }, data: { emailReminders: isOn } });
  });
  return presentAccount(ctx, user);
}

/** The account that a link's token is for. */
export function subscriberOf(ctx, token) {
  const [userId] = token.split('.');
  const given = Buffer.from(token);
  const genuine = Buffer.from(tokenOf(ctx, userId));
  if (given.length !== genuine.length || !timingSafeEqual(given, genuine)) throw notFound('That link');
  return userId;
}

export const unsubscribe = (ctx, token) =>
  ctx.db.user.updateMany({ where: { id: subscriberOf(ctx, token) }, data: { emailReminders: false } });
