import { runSql } from '../../database.js';
import { notFound } from '../../errors.js';
import { isSharedWith, ownColumns, pageBy, sql } from '../community/sql.js';
import { newestPaging } from '../newestPaging.js';
import { photoFiles } from './mediaFiles.js';

/** One size of a photo as a stream. A photo that this person may not see is refused just as a missing one is. */
export async function viewPhoto(ctx, user, id, size) {
  const [photo] = await runSql(
    ctx.db,
    sql`SELECT "id" FROM "Photo" photo WHERE "id" = ${id} AND ("ownerId" = ${user.id} OR ${isSharedWith(user)})`,
  );
  const stream = photo && (await photoFiles.open(ctx, photo.id, size));
  if (!stream) throw notFound('That photo');
  return stream;
}

export async function listSharedPhotos(ctx, user, { userId, ...query }) {
  const rows = await runSql(
    ctx.db,
    sql`
    SELECT "id", "width", "height", "blobUrl", "createdAt" FROM "Photo" photo
    WHERE "ownerId" = ${userId} AND ${isSharedWith(user)} ${pageBy(ownColumns(newestPaging.columns), query)}`,
  );
  return newestPaging.page(rows, query);
}
