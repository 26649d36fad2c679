// The database counts every like and comment of the Post `p`. Those that do not show are taken off as a count is read,
// so that asking for deletion, or blocking, need write nothing but its own row.
import { blocksOf, raw, sql } from './sql.js';

const LEAVING = sql`SELECT "id" FROM "User" WHERE "deletionRequestedAt" IS NOT NULL`;

const less = (stored, rows) =>
  sql`(CASE ${raw(stored)} WHEN 0 THEN 0 ELSE ${raw(stored)} - (SELECT count(*)::int FROM ${rows}) END)`;

export const LIKE_COUNT = less('p."likeCount"', sql`"Like" WHERE "postId" = p."id" AND "userId" IN (${LEAVING})`);

export const COMMENT_COUNT = less(
  'p."commentCount"',
  sql`"Comment" WHERE "postId" = p."id" AND "status" = 'visible'
    AND "authorId" IN (${LEAVING} UNION ALL ${blocksOf(raw('p."authorId"'))})`,
);
