import { isUniqueViolation } from '../../database.js';
import { conflict } from '../../errors.js';
import { translator } from '../../translate.js';
import { checkCode, sendCode, smsAllowances } from '../auth/signInCodes.js';
import { presentAccount } from '../profile.js';
import { spendOn } from '../rateLimit.js';

const CODES = { name: 'contactCodes', uses: 10, isDaily: true, message: 'Too many tries. Try again tomorrow.' };

/** Enough of an email or number to know it by, and never the whole of it. */
export const maskEmail = (email) => email.replace(/^(.).*@(.).*(\.[^.]+)$/, '$1•••@$2•••$3');
export const maskPhone = (phone) => `+91 ••••• ••${phone.slice(-3)}`;

/** It answers alike whoever has the contact, so that it cannot be used to find out who has an account. */
export function sendContactCode(ctx, user, contact, ip) {
  const field = contact.email ? 'email' : 'phone';
  if (user[field] === contact[field]) throw conflict('contactUnchanged', 'Your account already has this.');
  const request = { ...contact, language: user.language, forUserId: user.id };
  return spendOn(ctx, [[CODES, user.id]], () => sendCode(ctx, request, ip));
}

// The change stands even if these fail: the old number may be the lost SIM that it is being made for.
async function tellOldContacts(ctx, user, contact, ip) {
  const t = translator(user.language, 'mail');
  const words = { contact: contact.email ? maskEmail(contact.email) : maskPhone(contact.phone) };
  const mail = { to: user.email, subject: t('contactChanged.subject'), text: t('contactChanged.text', words) };
  const notices = await Promise.allSettled([
    user.email && ctx.mail.send(mail),
    user.phone &&
      ctx.sms?.sendNotice &&
      spendOn(ctx, smsAllowances(ctx, ip), () => ctx.sms.sendNotice({ phone: user.phone })),
  ]);
  for (const { reason: err } of notices) if (err) ctx.log.error({ err }, 'A notice of a changed contact was not sent');
}

/** Gives the account an email or number, in place of any that it had, once its code is right. */
export async function setContact(ctx, user, { code, ...contact }, ip) {
  await checkCode(ctx, { ...contact, code, forUserId: user.id }, ip);
  const changed = await ctx.db.user.update({ where: { id: user.id }, data: contact }).catch((error) => {
    if (!isUniqueViolation(error)) throw error;
    throw conflict('contactTaken', 'That belongs to another account, and accounts cannot be merged.');
  });
  await tellOldContacts(ctx, user, contact, ip);
  return presentAccount(ctx, changed);
}
