import { languageTag, profileSchema, userSchema } from '@pahiya/core/accounts';
import { id } from '@pahiya/core/fields';
import { pickLanguage } from '@pahiya/core/languages';
import { z } from 'zod';
import { originOf } from '../middleware/originOf.js';
import { endAllSessions } from '../services/auth/sessions.js';
import { setEmailReminders } from '../services/emailReminders/subscription.js';
import { presentAccount, updateProfile } from '../services/profile.js';

export default [
  {
    method: 'get',
    path: '/me',
    who: 'anyAccount',
    summary: 'Your account',
    reply: userSchema,
    handle: ({ ctx, user }) => presentAccount(ctx, user),
  },
  {
    method: 'patch',
    path: '/me',
    who: 'signedIn',
    summary: 'Change your profile, or accept the terms and confirm that you are 18 or over',
    body: profileSchema
      .extend({
        avatarPhotoId: id.nullable(),
        shareAvatar: z.boolean().describe('Shares a private photo for as long as it is the avatar'),
        acceptTerms: z.literal(true),
        language: languageTag.transform((tag) => pickLanguage(tag)),
      })
      .partial(),
    reply: userSchema,
    handle: ({ ctx, user, body }) => updateProfile(ctx, user, body),
  },
  {
    method: 'put',
    path: '/me/email-reminders',
    who: 'signedIn',
    summary: 'Turn reminders by email on or off',
    body: z.object({ isOn: z.boolean() }),
    reply: userSchema,
    handle: ({ ctx, user, body, req }) => setEmailReminders(ctx, user, { ...body, origin: originOf(ctx, req) }),
  },
  {
    method: 'delete',
    path: '/me/sessions',
    who: 'anyAccount',
    summary: 'Sign out everywhere',
    handle: ({ ctx, user }) => endAllSessions(ctx, user.id),
  },
];
