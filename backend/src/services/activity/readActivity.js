import { runSql } from '../../database.js';
import { LIMITS } from '../community/limits.js';
import {
  communityOf,
  isCommentReadableBy,
  isPostReadableBy,
  mayReach,
  pageBy,
  personOf,
  raw,
  sql,
} from '../community/sql.js';
import { newestPaging } from '../newestPaging.js';
import { spend } from '../rateLimit.js';

/** Past this many, a post's own count stands in for those whom the viewer may see. */
const LIKERS_CHECKED = raw('20');

const likersFor = (viewer) => sql`
  SELECT l."userId" FROM "Like" l
  WHERE a."kind" = 'like' AND l."postId" = p."id" AND l."userId" <> a."userId" AND ${mayReach(viewer, 'l."userId"')}`;

/** What the viewer has been told of, newest first, less whatever has since been undone or gone from their sight. */
export async function listActivity(ctx, viewer, query) {
  await spend(ctx, LIMITS.refreshes, viewer.id);
  const rows = await runSql(
    ctx.db,
    sql`
    SELECT a."id", a."kind", a."postId", a."commentId", a."details", a."isSeen", a."createdAt", item."text",
      item."actorCount", ${personOf(viewer, 'item."actorId"')} AS "actor", ${communityOf('a."communityId"')} AS "community"
    FROM "Activity" a, LATERAL (
      SELECT coalesce(c."text", p."text") AS "text",
        coalesce((${likersFor(viewer)} AND l."userId" = a."actorId"), likers."ids"[1], a."actorId") AS "actorId",
        CASE cardinality(likers."ids") WHEN 0 THEN num_nonnulls(a."actorId") WHEN ${LIKERS_CHECKED} THEN p."likeCount"
          ELSE cardinality(likers."ids") END AS "actorCount"
      FROM (SELECT) anchor LEFT JOIN "Post" p ON p."id" = a."postId" LEFT JOIN "Comment" c ON c."id" = a."commentId",
        LATERAL (SELECT ARRAY(${likersFor(viewer)} LIMIT ${LIKERS_CHECKED}) AS "ids" OFFSET 0) likers
      WHERE (p."id" IS NULL OR (${isPostReadableBy(viewer)})) AND (c."id" IS NULL OR (${isCommentReadableBy(viewer)}))
        AND CASE a."kind" WHEN 'like' THEN likers."ids" <> '{}'
          ELSE a."actorId" IS NULL OR (${mayReach(viewer, 'a."actorId"')}) END
        AND (a."kind" <> 'follow'
          OR EXISTS (SELECT FROM "Follow" WHERE "followerId" = a."actorId" AND "followeeId" = a."userId" OFFSET 0))
      OFFSET 0
    ) item
    WHERE a."userId" = ${viewer.id} ${pageBy({ createdAt: 'a."createdAt"', id: 'a."id"' }, query)}`,
  );
  return newestPaging.page(rows, query);
}

/** What arrived after `through`, while the list was on its way to the screen, stays new. */
export async function markActivitySeen(ctx, user, through) {
  await spend(ctx, LIMITS.refreshes, user.id);
  const where = { userId: user.id, isSeen: false, createdAt: { lte: through } };
  await ctx.db.activity.updateMany({ where, data: { isSeen: true } });
}
