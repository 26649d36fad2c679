import { runSql } from '../../database.js';
import { sql } from '../sql.js';

/**
 * Tells a person of something, within the transaction that does it. No one is told of their own doing, or of what
 * others do on a post that they muted.
 * @param {import('../../database.js').Db} db
 * @param {object} item
 * @param {string} item.userId Who is told.
 * @param {string} item.kind The app words it from `kinds` in activity.json.
 * @param {Date} item.createdAt
 * @param {string} [item.actorId] Who did it. Moderators and staff are never named.
 * @param {string} [item.groupId] Items of a kind that share it are one, which each different actor makes new again.
 * @param {string} [item.postId]
 * @param {string} [item.commentId]
 * @param {string} [item.communityId]
 * @param {object} [item.details] Given to the app as it is, to fill in its words. A `reason` shows under them.
 */
export const addActivity = (
  db,
  { userId, kind, createdAt, actorId, groupId, postId, commentId, communityId, details },
) =>
  runSql(
    db,
    sql`
    INSERT INTO "Activity" AS a
      ("userId", "kind", "createdAt", "actorId", "groupId", "postId", "commentId", "communityId", "details")
    SELECT ${userId}::uuid, ${kind}::text, ${createdAt}::timestamptz, ${actorId}::uuid, ${groupId}::uuid, ${postId}::uuid,
      ${commentId}::uuid, ${communityId}::uuid, ${JSON.stringify(details ?? {})}::jsonb
    WHERE ${!actorId} OR (${actorId !== userId}
      AND NOT EXISTS (SELECT FROM "MutedPost" WHERE "postId" = ${postId} AND "userId" = ${userId}))
    ON CONFLICT ("groupId", "userId", "kind") WHERE "groupId" IS NOT NULL
    DO UPDATE SET "actorId" = EXCLUDED."actorId", "createdAt" = EXCLUDED."createdAt", "isSeen" = false
    WHERE a."actorId" IS DISTINCT FROM EXCLUDED."actorId"`,
  );
