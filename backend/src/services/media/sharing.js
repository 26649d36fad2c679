// An attached photo is one that is shared only for the sake of a post or an avatar.
import { runSql, transaction } from '../../database.js';
import { invalid, notFound } from '../../errors.js';
import { applyChange } from '../records/applyChange.js';
import { sql } from '../sql.js';

/** Shares or unshares some of an owner's photos once the transaction `work(db)` is done. */
export async function setSharedWith(ctx, ownerId, { ids, isShared }, work) {
  const ops = ids.map((id) => ({ type: 'photo', id, set: { isShared } }));
  await transaction(ctx, work);
  if (ops.length) await applyChange(ctx, ownerId, { ops });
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
export async function unshareDetachedPhotos(ctx, ownerId) {
  const detached = await runSql(
    ctx.db,
    sql`
    SELECT a."photoId" FROM "AttachedPhoto" a JOIN "User" u ON u."id" = a."ownerId"
    WHERE a."ownerId" = ${ownerId} AND u."avatarPhotoId" IS DISTINCT FROM a."photoId"
      AND NOT EXISTS (SELECT FROM "Post" WHERE "photoIds" @> ARRAY[a."photoId"] AND "authorId" = a."ownerId")`,
  );
  const ops = detached.map(({ photoId }) => ({ type: 'photo', id: photoId, set: { isShared: false } }));
  if (ops.length) await applyChange(ctx, ownerId, { ops });
}
