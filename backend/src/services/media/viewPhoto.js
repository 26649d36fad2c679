import { notFound } from '../../errors.js';
import { isBlockedBetween } from '../community/blocks.js';
import { openPhotoFile } from './photoFiles.js';

async function maySee(ctx, user, { ownerId, isShared }) {
  if (ownerId === user.id) return true;
  if (!isShared || !(await ctx.db.user.count({ where: { id: ownerId, deletionRequestedAt: null } }))) return false;
  // Blocking a member of staff must not hide a reported photo from review.
  return user.role === 'platformModerator' || !(await isBlockedBetween(ctx, user.id, ownerId));
}

/** One size of a photo as a stream. A photo that this person may not see is refused just as a missing one is. */
export async function viewPhoto(ctx, user, id, size) {
  const photo = await ctx.db.photo.findUnique({ where: { id } });
  const stream = photo && (await maySee(ctx, user, photo)) && (await openPhotoFile(ctx, photo, size));
  if (!stream) throw notFound('That photo');
  return stream;
}
