import { userSchema } from '@pahiya/core/accounts';
import { GRACE_DAYS } from '@pahiya/core/deletion';
import { moment, requiredText } from '@pahiya/core/fields';
import { z } from 'zod';
import { cancelDeletion, requestDeletion } from '../services/account/deletion.js';
import { redeemReceipt } from '../services/account/purchases.js';

export default [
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
];
