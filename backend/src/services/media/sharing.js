// An attached photo is one that is shared only for the sake of a post or an avatar.
import { runSql, transaction } from '../../database.js';
import { invalid, notFound } from '../../errors.js';
import { withOwnerLock } from '../records/applyChange.js';
import { sql } from '../sql.js';

const sharingOps = (ids, isShared) => ids.map((id) => ({ type: 'photo', id, set: { isShared } }));

/** Runs `work(db)`, and then in the same transaction shares or unshares some of an owner's photos. */
export function setSharedWith(ctx, ownerId, { ids, isShared }, work) {
  if (!ids.length) return transaction(ctx, work);
  return withOwnerLock(ctx, ownerId, async ({ db, apply }) => {
    await work(db);
    // A post goes on naming a photo that was deleted.
    const photos = await db.photo.findMany({ where: { id: { in: ids }, ownerId } });
    if (photos.length)
      await apply({
        ops: sharingOps(
          photos.map(({ id }) => id),
          isShared,
        ),
      });
  });
}

/**
 * Runs `write(db)`, which shows the photos `ids` to others, and with it shares those that are private. The owner must
 * have agreed to that for each one; a refusal names the request's `field`.
 */
export function attachPhotos(ctx, ownerId, { ids, agreedIds, field }, write) {
  const sharing = { ids: ids.filter((id) => agreedIds.includes(id)), isShared: true };
  return setSharedWith(ctx, ownerId, sharing, async (db) => {
    const photos = await db.photo.findMany({ where: { id: { in: ids }, ownerId } });
    if (photos.length < ids.length) throw notFound('That photo');
    const privateIds = photos.filter(({ isShared }) => !isShared).map(({ id }) => id);
    if (privateIds.some((id) => !agreedIds.includes(id))) throw invalid({ [field]: 'Share the photo first' });
    if (privateIds.length)
      await db.attachedPhoto.createMany({ data: privateIds.map((photoId) => ({ photoId, ownerId })) });
    await write(db);
  });
}

/** Makes private the attached photos that nothing shows any more. Others lost sight of them as their last use went. */
export const unshareDetachedPhotos = (ctx, ownerId) =>
  withOwnerLock(ctx, ownerId, async ({ db, owner, apply }) => {
    const unposted = await runSql(
      db,
      sql`
      SELECT a."photoId" FROM "AttachedPhoto" a WHERE a."ownerId" = ${ownerId}
        AND NOT EXISTS (SELECT FROM "Post" WHERE "photoIds" @> ARRAY[a."photoId"] AND "authorId" = a."ownerId")`,
    );
    const ids = unposted.map(({ photoId }) => photoId).filter((id) => id !== owner.avatarPhotoId);
    if (ids.length) await apply({ ops: sharingOps(ids, false) });
  });
