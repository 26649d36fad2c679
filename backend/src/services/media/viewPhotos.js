import { isStaff } from '@pahiya/core/community';
import { notFound } from '../../errors.js';
import { isBlockedBetween } from '../community/blocks.js';
import { newestPaging } from '../newestPaging.js';
import { openPhotoFile } from './photoFiles.js';

async function seesSharedOf(ctx, user, ownerId) {
  const owner = await ctx.db.user.findUnique({ where: { id: ownerId, deletionRequestedAt: null } });
  if (!owner) return false;
  // Neither a block nor a suspension may hide a reported photo from review.
  if (isStaff(user) || user.id === ownerId) return true;
  return !owner.suspended && !(await isBlockedBetween(ctx, user.id, ownerId));
}

/** One size of a photo as a stream. A photo that this person may not see is refused just as a missing one is. */
export async function viewPhoto(ctx, user, id, size) {
  const photo = await ctx.db.photo.findUnique({ where: { id } });
  const maySee = photo?.ownerId === user.id || (photo?.isShared && (await seesSharedOf(ctx, user, photo.ownerId)));
  const stream = maySee && (await openPhotoFile(ctx, photo, size));
  if (!stream) throw notFound('That photo');
  return stream;
}

export async function listSharedPhotos(ctx, user, { userId, ...query }) {
  if (!(await seesSharedOf(ctx, user, userId))) return newestPaging.page([], query);
  const rows = await ctx.db.photo.findMany({
    ...newestPaging.args(query, { ownerId: userId, isShared: true, blobUrl: { not: null } }),
    select: { id: true, width: true, height: true, blobUrl: true, createdAt: true },
  });
  return newestPaging.page(rows, query);
}
