import { isStaff } from '@pahiya/core/community';
import { id, moment } from '@pahiya/core/fields';
import { runSql } from '../../database.js';
import {
  andIf,
  communityOf,
  isStaying,
  objectOf,
  pageBy,
  personColumns,
  personOf,
  raw,
  sharedPhotos,
  sql,
} from '../community/sql.js';
import { newestPaging } from '../newestPaging.js';
import { keyPaging } from '../paging.js';
import { scopeOf } from './scope.js';

export const queuePaging = keyPaging({ reportedAt: moment, targetId: id }, 'asc');

// Moderators see what was reported whatever its status, and whoever has blocked them.
const JOIN_TARGET = sql`
  LEFT JOIN LATERAL (
    SELECT "id" AS "postId", "authorId", "text", "photoIds", "status", "statusBy", "revision", "createdAt"
    FROM "Post" WHERE item."targetType" = 'post' AND "id" = item."targetId"
    UNION ALL SELECT "postId", "authorId", "text", '{}', "status", "statusBy", "revision", "createdAt"
    FROM "Comment" WHERE item."targetType" = 'comment' AND "id" = item."targetId"
  ) target ON ${isStaying('target."authorId"')}`;

const contentFor = (viewer) =>
  objectOf(sql`
  SELECT target."postId", target."text", ${sharedPhotos(viewer, 'target."photoIds"')} AS "photoIds", target."status",
    target."statusBy", target."revision", target."createdAt", ARRAY(
      SELECT DISTINCT r."reportedText" FROM "Report" r
      WHERE r."targetId" = item."targetId" AND r."targetType" = item."targetType" AND r."status" <> 'dismissed'
        AND r."reportedText" <> target."text") AS "reportedTexts", ARRAY(
      SELECT place."name" FROM "Post" p
      JOIN "TripStory" s ON s."ownerId" = p."authorId" AND s."sourceId" = COALESCE(p."tourId", p."tripId")
      JOIN "SavedPlace" place ON place."id" = ANY (s."placeIds" || p."tickedPlaceIds")
      WHERE item."targetType" = 'post' AND p."id" = target."postId") AS "placeNames"
  WHERE target."postId" IS NOT NULL`);

const authorOf = (viewer, column) =>
  objectOf(
    sql`SELECT ${personColumns(viewer)}, u."suspended" FROM "User" u WHERE u."id" = ${raw(column)} AND ${isStaying('u."id"')}`,
  );

/** Everything with open reports, the longest wait first. A removed post that has some waits for staff alone. */
export async function listQueue(ctx, user, { communityId, targetType, ...query }) {
  const scope = await scopeOf(ctx.db, user, communityId);
  const rows = await runSql(
    ctx.db,
    sql`
    WITH reasons AS (
      SELECT r."targetType", r."targetId", r."subjectId", p."communityId", r."reason", count(*), min(r."createdAt")
      FROM "Report" r LEFT JOIN "Post" p ON p."id" = r."postId"
      WHERE r."status" = 'open' AND ${isStaying('r."subjectId"')}
      ${andIf(scope, sql`p."communityId" = ANY (${scope})`)} ${andIf(targetType, sql`r."targetType" = ${targetType}`)}
      ${andIf(!isStaff(user), sql`NOT (r."targetType" = 'post' AND p."status" = 'removed')`)}
      GROUP BY 1, 2, 3, 4, 5
    ), item AS (
      SELECT "targetType", "targetId", "subjectId", "communityId", min("min") AS "reportedAt",
        sum("count")::int AS "reportCount",
        json_agg(json_build_object('reason', "reason", 'count', "count") ORDER BY "count" DESC, "reason") AS "reasons"
      FROM reasons GROUP BY 1, 2, 3, 4
    )
    SELECT item."targetType", item."targetId", item."reportedAt", item."reportCount", item."reasons",
      ${authorOf(user, 'item."subjectId"')} AS "author", ${communityOf('item."communityId"')} AS "community",
      ${contentFor(user)} AS "content"
    FROM item ${JOIN_TARGET}
    WHERE true ${pageBy({ reportedAt: 'item."reportedAt"', targetId: 'item."targetId"' }, query, 'ASC')}`,
  );
  return queuePaging.page(rows, query);
}

/** The log of what moderators did, newest first, with each target as it stands now. */
export async function listActions(ctx, user, { communityId, targetId, ...query }) {
  const scope = await scopeOf(ctx.db, user, communityId);
  const subject = `CASE item."targetType" WHEN 'user' THEN item."targetId" ELSE target."authorId" END`;
  const rows = await runSql(
    ctx.db,
    sql`
    SELECT item."id", item."action", item."targetType", item."targetId", item."reason", item."createdAt",
      ${personOf(user, 'item."actorId"')} AS "actor", ${authorOf(user, subject)} AS "author",
      ${communityOf('item."communityId"')} AS "community", ${contentFor(user)} AS "content"
    FROM "ModerationAction" item ${JOIN_TARGET}
    WHERE true ${andIf(scope, sql`item."communityId" = ANY (${scope})`)}
    ${andIf(targetId, sql`item."targetId" = ${targetId}`)}
    ${pageBy({ createdAt: 'item."createdAt"', id: 'item."id"' }, query)}`,
  );
  return newestPaging.page(rows, query);
}
