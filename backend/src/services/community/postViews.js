import { isStaff } from '@pahiya/core/community';
import { runSql } from '../../database.js';
import { notFound } from '../../errors.js';
import { newestPaging } from '../newestPaging.js';
import { COMMENT_COUNT, LIKE_COUNT } from './counts.js';
import {
  andIf,
  communityOf,
  isFindableBy,
  isModeratedBy,
  isPostReadableBy,
  isUnsuspendedFor,
  isVehicleShownTo,
  objectOf,
  pageBy,
  personOf,
  raw,
  sharedPhotos,
  sql,
} from './sql.js';

const vehicleFor = (viewer) =>
  objectOf(sql`
  SELECT v."id", v."type", v."make", v."model" FROM "Vehicle" v
  WHERE v."id" = p."vehicleId" AND ${isVehicleShownTo(viewer)}`);

const storyFor = (viewer) =>
  objectOf(sql`
  SELECT s."distanceKm", s."movingSeconds", s."route", ARRAY(SELECT to_json(place) FROM (
    SELECT "id", "category", "name", "lat", "lng" FROM "SavedPlace"
    WHERE "id" = ANY (s."placeIds" || p."tickedPlaceIds") AND s."route" IS NOT NULL
      AND ${isUnsuspendedFor(viewer, 'p."authorId"')}
    ORDER BY "createdAt", "id") place) AS "places"
  FROM "TripStory" s WHERE s."ownerId" = p."authorId" AND s."sourceId" = COALESCE(p."tourId", p."tripId")`);

const pinnedIn = (communityId) =>
  sql`(SELECT pin."postId" FROM "PinnedPost" pin WHERE pin."communityId" = ${communityId})`;

/** Posts as the viewer may see them. `rest` is the query from its FROM on, and calls the post `p`. */
export async function selectPosts(ctx, viewer, rest) {
  const rows = await runSql(
    ctx.db,
    sql`
    SELECT p."id", p."authorId", p."communityId", p."kind", p."text", p."vehicleId", p."tripId", p."tourId", p."status",
      p."statusBy", p."statusReason", p."revision", p."createdAt", p."editedAt",
      ${LIKE_COUNT} AS "likeCount", ${COMMENT_COUNT} AS "commentCount",
      ${sharedPhotos(viewer, 'p."photoIds"')} AS "photoIds", ${personOf(viewer, 'p."authorId"')} AS "author",
      ${communityOf('p."communityId"')} AS "community", ${vehicleFor(viewer)} AS "vehicle",
      ${storyFor(viewer)} AS "story",
      EXISTS (SELECT FROM "Like" WHERE "postId" = p."id" AND "userId" = ${viewer.id} OFFSET 0) AS "isLiked",
      EXISTS (SELECT FROM "MutedPost" WHERE "postId" = p."id" AND "userId" = ${viewer.id} OFFSET 0) AS "isMuted",
      (p."id" = ${pinnedIn(raw('p."communityId"'))}) IS TRUE AS "isPinned",
      ${isModeratedBy(viewer, 'p."communityId"')} AS "canModerate"
    ${rest}`,
  );
  for (const post of rows) {
    post.canModerate = !viewer.suspended && (post.canModerate || isStaff(viewer));
    if (!post.vehicle && post.authorId !== viewer.id) post.vehicleId = null;
  }
  return rows;
}

/** Posts that have been chosen as ones that the viewer may read, in the order given. */
export const postsById = (ctx, viewer, ids) =>
  selectPosts(
    ctx,
    viewer,
    sql`FROM "Post" p WHERE p."id" = ANY (${ids}) ORDER BY array_position(${ids}::uuid[], p."id")`,
  );

const oneReadable = (viewer, postId) => sql`FROM "Post" p WHERE p."id" = ${postId} AND ${isPostReadableBy(viewer)}`;

export async function getPost(ctx, viewer, postId) {
  const [post] = await selectPosts(ctx, viewer, oneReadable(viewer, postId));
  if (!post) throw notFound('That post');
  return post;
}

export async function listPosts(ctx, viewer, { authorId, communityId, pinned, ...query }) {
  const rest = sql`
    FROM "Post" p WHERE ${isPostReadableBy(viewer)}
    ${andIf(communityId, sql`p."communityId" = ${communityId}`)}
    ${andIf(pinned, sql`p."id" = ${pinnedIn(communityId)} AND ${isFindableBy(viewer, 'p')}`)}
    ${andIf(authorId || !communityId, sql`p."authorId" = ${authorId ?? viewer.id}`)}
    ${pageBy({ createdAt: 'p."createdAt"', id: 'p."id"' }, query)}`;
  return newestPaging.page(await selectPosts(ctx, viewer, rest), query);
}
