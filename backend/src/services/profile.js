import { userSchema } from '@pahiya/core/accounts';
import { photoPath } from '@pahiya/core/photos';
import { hasPremium } from '@pahiya/core/plans';
import { findCity } from '@pahiya/core/regions';
import { isUniqueViolation } from '../database.js';
import { conflict, suspended } from '../errors.js';
import { attachPhotos, unshareDetachedPhotos } from './media/sharing.js';
import { nameOf } from './sharing/memberships.js';
import { renameInVehicles } from './sharing/people.js';

export const avatarUrlOf = ({ avatarPhotoId }) => avatarPhotoId && photoPath(avatarPhotoId);

/** An account as its owner sees it. */
export const presentAccount = ({ clock }, user) => ({
  ...Object.fromEntries(Object.keys(userSchema.shape).map((field) => [field, user[field]])),
  avatarUrl: avatarUrlOf(user),
  isPremium: hasPremium(user, clock.now()),
});

const PUBLIC_FIELDS = ['handle', 'displayName', 'avatarPhotoId'];

function refuseTakenHandle(error) {
  if (!isUniqueViolation(error)) throw error;
  const message = 'Someone already has that handle.';
  throw conflict('handleTaken', message, { fields: { handle: message } });
}

export async function updateProfile(ctx, user, { acceptTerms, shareAvatar, ...data }) {
  if (user.suspended && PUBLIC_FIELDS.some((name) => data[name] && data[name] !== user[name])) throw suspended();
  if (data.city) data.city = findCity(data.city, data.state ?? user.state)?.name ?? data.city;
  if (acceptTerms) data.termsAcceptedAt = user.termsAcceptedAt ?? ctx.clock.now();

  const ids = data.avatarPhotoId ? [data.avatarPhotoId] : [];
  let updated;
  await attachPhotos(ctx, user.id, { ids, agreedIds: shareAvatar ? ids : [], field: 'avatarPhotoId' }, async (db) => {
    updated = await db.user.update({ where: { id: user.id }, data });
  }).catch(refuseTakenHandle);
  if ('avatarPhotoId' in data) await unshareDetachedPhotos(ctx, user.id);
  if (updated.hasShared && nameOf(updated) !== nameOf(user)) await renameInVehicles(ctx, user.id);
  return presentAccount(ctx, updated);
}
