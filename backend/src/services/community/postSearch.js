import { runSql } from '../../database.js';
import { newestPaging } from '../newestPaging.js';
import { spend } from '../rateLimit.js';
import { selectComments } from './comments.js';
import { LIMITS } from './limits.js';
import { postsById } from './postViews.js';
import { andIf, isCommentReadableBy, isFindableBy, pageBy, raw, sql } from './sql.js';

const NEWEST_ENTRIES = 4000;
const KEYS = { createdAt: 'e."createdAt"', id: 'e."postId"' };
const ENTRY = raw('e."createdAt", e."postId", e."commentId"');

/** Of the SearchEntry `e`. */
const isEntryFindableBy = (viewer) => sql`EXISTS (
  SELECT FROM "Post" p LEFT JOIN "Comment" c ON c."id" = e."commentId"
  WHERE p."id" = e."postId" AND ${isFindableBy(viewer, 'p')}
    AND (e."commentId" IS NULL OR (${isFindableBy(viewer, 'c')} AND ${isCommentReadableBy(viewer)})) OFFSET 0)`;

/**
 * The index of words gives its matches in no order, and a common word has too many to sort. But a common word fills a
 * page from the newest entries alone, so those are read first, and the index serves the words that are rare in them.
 */
async function findPostKeys(db, viewer, matches, { communityId, ...query }) {
  const inCommunity = andIf(communityId, sql`e."communityId" = ${communityId}`);
  const pageOf = (entries) =>
    runSql(
      db,
      sql`SELECT DISTINCT ON (e."createdAt", e."postId") e."createdAt", e."postId" AS "id"
      FROM (${entries} ORDER BY e."createdAt" DESC, e."postId" DESC OFFSET 0) e
      WHERE ${isEntryFindableBy(viewer)} ${pageBy(KEYS, query)}`,
      // A plan made for the average community would sort all of a large one.
      { prepare: !communityId },
    );
  const newest = await pageOf(sql`
    SELECT ${ENTRY} FROM (
      SELECT ${ENTRY}, e."words" FROM "SearchEntry" e
      WHERE true ${inCommunity} ${pageBy(KEYS, { ...query, limit: NEWEST_ENTRIES })}
    ) e WHERE ${matches}`);
  if (newest.length > query.limit) return newest;
  // The index of words has exactly this expression.
  const inIndex = andIf(communityId, sql`ARRAY[e."communityId"] @> ARRAY[${communityId}::uuid]`);
  return pageOf(
    sql`SELECT ${ENTRY} FROM (SELECT ${ENTRY} FROM "SearchEntry" e WHERE ${matches} ${inIndex} OFFSET 0) e`,
  );
}

/** The posts that have every word of `q` in their text or in one comment, newest first, each with the first such comment. */
export async function searchPosts(ctx, viewer, { q, ...query }) {
  await spend(ctx, LIMITS.searches, viewer.id);
  const matches = sql`e."words" @@ (SELECT plainto_tsquery('english', search_words(${q})))`;
  const { items, nextCursor } = newestPaging.page(await findPostKeys(ctx.db, viewer, matches, query), query);
  const ids = items.map(({ id }) => id);
  const comments = await selectComments(
    ctx,
    viewer,
    sql`AND c."id" = ANY (ARRAY(SELECT (
      SELECT e."commentId" FROM (
        SELECT e."postId", e."commentId" FROM (SELECT ${ENTRY}, e."words" FROM "SearchEntry" e WHERE e."postId" = found OFFSET 0) e
        JOIN "Comment" c ON c."id" = e."commentId" WHERE ${matches} ORDER BY c."createdAt", c."id" OFFSET 0
      ) e WHERE ${isEntryFindableBy(viewer)} LIMIT 1
    ) FROM unnest(${ids}::uuid[]) found))`,
  );
  const withComment = (post) => ({
    ...post,
    matchingComment: comments.find(({ postId }) => postId === post.id) ?? null,
  });
  return { items: (await postsById(ctx, viewer, ids)).map(withComment), nextCursor };
}
