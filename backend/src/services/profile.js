import { userSchema } from '@pahiya/core/accounts';
import { photoPath } from '@pahiya/core/photos';
import { hasPremium } from '@pahiya/core/plans';
import { findCity } from '@pahiya/core/regions';
import { isUniqueViolation } from '../database.js';
import { conflict, invalid, notFound } from '../errors.js';

export const avatarUrlOf = ({ avatarPhotoId }) => avatarPhotoId && photoPath(avatarPhotoId);

/** An account as its owner sees it. */
export const presentAccount = ({ clock }, user) => ({
  ...Object.fromEntries(Object.keys(userSchema.shape).map((field) => [field, user[field]])),
  avatarUrl: avatarUrlOf(user),
  isPremium: hasPremium(user, clock.now()),
});

async function checkAvatar({ db }, user, id) {
  const photo = await db.photo.findFirst({ where: { id, ownerId: user.id } });
  if (!photo) throw notFound('That photo');
  if (!photo.isShared) throw invalid({ avatarPhotoId: 'Share the photo first' });
}

export async function updateProfile(ctx, user, { acceptTerms, ...data }) {
  if (data.avatarPhotoId) await checkAvatar(ctx, user, data.avatarPhotoId);
  if (data.city) data.city = findCity(data.city, data.state ?? user.state)?.name ?? data.city;
  if (acceptTerms) data.termsAcceptedAt = user.termsAcceptedAt ?? ctx.clock.now();
  try {
    return presentAccount(ctx, await ctx.db.user.update({ where: { id: user.id }, data }));
  } catch (error) {
    if (!isUniqueViolation(error)) throw error;
    const message = 'Someone already has that handle.';
    throw conflict('handleTaken', message, { fields: { handle: message } });
  }
}
