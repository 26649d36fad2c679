import { newestPaging } from '../newestPaging.js';
import { selectPosts } from './postViews.js';
import { isOpenTo, isPostReadableBy, isShownTo, pageBy, sql } from './sql.js';

/**
 * The viewer's own posts with those of the people and communities that they follow. Each source gives at most one
 * page of keys from its index, so the work does not grow with the number of posts.
 */
export async function listFeed(ctx, viewer, query) {
  const page = pageBy({ createdAt: 'p."createdAt"', id: 'p."id"' }, query);
  const rest = sql`
    FROM (
      SELECT DISTINCT p."createdAt", p."id" FROM (
        SELECT p.* FROM (
          SELECT "followeeId" FROM "Follow" f WHERE "followerId" = ${viewer.id} AND ${isShownTo(viewer, 'f."followeeId"')}
          UNION ALL SELECT ${viewer.id}::uuid
        ) f, LATERAL (
          SELECT p."createdAt", p."id" FROM "Post" p
          WHERE p."authorId" = f."followeeId" AND ${isOpenTo(viewer, 'p')} ${page}
        ) p
        UNION ALL
        SELECT p.* FROM "Membership" m, LATERAL (
          SELECT p."createdAt", p."id" FROM "Post" p
          WHERE p."communityId" = m."communityId" AND ${isPostReadableBy(viewer)} ${page}
        ) p WHERE m."userId" = ${viewer.id}
      ) p WHERE true ${page}
    ) chosen JOIN "Post" p ON p."id" = chosen."id"
    ORDER BY chosen."createdAt" DESC, chosen."id" DESC`;
  return newestPaging.page(await selectPosts(ctx, viewer, rest), query);
}
