import { z } from 'zod';
import { id, moment, requiredText, rule, typed } from '../fields/index.js';
import { plainText, readEmail, readPhone, readSignInCode } from '../input/index.js';
import { findState } from '../regions/index.js';

export function readHandle(text) {
  const handle = plainText(text).replace(/^@/, '').toLowerCase();
  return /^[a-z0-9_]{3,20}$/.test(handle) ? { value: handle } : { problem: 'handle' };
}

/** A handle from the owner's name, never from their email or number, since everyone sees it. */
export function suggestHandle(displayName, userId) {
  const stem = (displayName.toLowerCase().match(/[a-z0-9]+/g) ?? ['rider']).join('_').slice(0, 15);
  return `${stem}_${1000 + (parseInt(userId.slice(0, 8), 16) % 9000)}`;
}

function readState(text) {
  const state = findState(text);
  return state ? { value: state.name } : { problem: 'state' };
}

/** Either an `email` or a `phone`, beside other `fields`. */
export const contactSchema = (fields) =>
  z
    .object({
      email: typed(readEmail, 'Must be an email address').optional(),
      phone: typed(readPhone, 'Must be a ten-digit Indian mobile number').optional(),
      ...fields,
    })
    .refine(
      ({ email, phone }) => Boolean(email) !== Boolean(phone),
      rule('required', 'Give either email or phone', ['email']),
    );

export const codeSchema = typed(readSignInCode, 'Must be six digits');

export const profileSchema = z.object({
  handle: typed(readHandle, 'Use 3 to 20 letters, digits or underscores'),
  displayName: requiredText(50),
  city: requiredText(80),
  state: typed(readState, 'Must be an Indian state or union territory'),
});

/** Such as 'hi' or 'ta-IN'. Any is accepted, since an app may have a language that its server lacks. */
export const languageTag = z.string().max(35);

export const userSchema = z.object({
  id,
  email: z.string().nullable(),
  phone: z.string().nullable(),
  handle: z.string().nullable(),
  displayName: z.string().nullable(),
  city: z.string().nullable(),
  state: z.string().nullable(),
  language: z.string().describe('The language of mail to this account'),
  emailReminders: z.boolean(),
  avatarPhotoId: id.nullable(),
  avatarUrl: z.string().nullable(),
  role: z.enum(['user', 'platformModerator']),
  isPremium: z.boolean(),
  premiumUntil: moment.nullable(),
  suspended: z.boolean(),
  termsAcceptedAt: moment.nullable(),
  deletionRequestedAt: moment.nullable(),
  createdAt: moment,
});

export const isOnboarded = (user) => Boolean(user.handle && user.termsAcceptedAt);
