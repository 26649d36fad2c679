import { codeSchema, contactSchema, userSchema } from '@pahiya/core/accounts';
import { GRACE_DAYS } from '@pahiya/core/deletion';
import { id, moment, requiredText } from '@pahiya/core/fields';
import { z } from 'zod';
import { sendContactCode, setContact } from '../services/account/contacts.js';
import { cancelDeletion, requestDeletion } from '../services/account/deletion.js';
import { erasedAmong } from '../services/account/erasure.js';
import { redeemReceipt } from '../services/account/purchases.js';

export default [
  {
    method: 'post',
    path: '/me/contact/code',
    who: 'signedIn',
    summary: 'Send a code to an email or number that you want to sign in with',
    body: contactSchema(),
    reply: z.object({ expiresInSeconds: z.int() }),
    handle: ({ ctx, user, body, req }) => sendContactCode(ctx, user, body, req.ip),
  },
  {
    method: 'put',
    path: '/me/contact',
    who: 'signedIn',
    summary: 'Add or change your email or number, with that code. The ones that you had are told',
    body: contactSchema({ code: codeSchema }),
    reply: userSchema,
    handle: ({ ctx, user, body, req }) => setContact(ctx, user, body, req.ip),
  },
  {
    method: 'post',
    path: '/me/purchases',
    who: 'signedIn',
    summary: "Have a store's receipt checked, and get the premium that it paid for",
    body: z.object({
      receipt: requiredText(100_000),
      renewalOnly: z.boolean().default(false).describe('Accept only a purchase that already serves this account'),
    }),
    reply: userSchema,
    handle: ({ ctx, user, body }) => redeemReceipt(ctx, user, body),
  },
  {
    method: 'delete',
    path: '/me',
    who: 'anyAccount',
    summary: `Ask for deletion: the account is hidden and signed out now, and erased after ${GRACE_DAYS} days`,
    reply: z.object({ deletionRequestedAt: moment, purgeAt: moment }),
    handle: ({ ctx, user }) => requestDeletion(ctx, user.id),
  },
  {
    method: 'delete',
    path: '/me/deletion',
    who: 'anyAccount',
    summary: 'Cancel a deletion and keep the account',
    reply: userSchema,
    handle: ({ ctx, user }) => cancelDeletion(ctx, user),
  },
  {
    method: 'post',
    path: '/erased-accounts',
    who: 'anyone',
    summary: 'Which of these accounts were erased, so that a device that was signed out can clear its copy',
    body: z.object({ ids: z.array(id).max(100) }),
    reply: z.object({ ids: z.array(id) }),
    handle: async ({ ctx, body }) => ({ ids: await erasedAmong(ctx, body.ids) }),
  },
];
