// Who may see what, as SQL. Every read of other people's data is built from these parts.
import { isStaff } from '@pahiya/core/community';
import { raw, sql } from '../sql.js';

export * from '../sql.js';

/** The person in `column` has not asked for their account to be deleted. */
export const isStaying = (column) =>
  raw(`NOT EXISTS (SELECT FROM "User" gone WHERE gone."id" = ${column} AND gone."deletionRequestedAt" IS NOT NULL)`);

/** A query for everyone who has blocked `person` or is blocked by them. */
export const blocksOf = (person) => sql`
  SELECT "blockedId" FROM "Block" WHERE "blockerId" = ${person}
  UNION ALL SELECT "blockerId" FROM "Block" WHERE "blockedId" = ${person}`;

const isUnblocked = (viewer, column) => sql`${raw(column)} <> ALL (ARRAY(${blocksOf(viewer.id)}))`;

const isActiveStaff = (viewer) => raw(String(isStaff(viewer) && !viewer.suspended));

/** The viewer moderates the community in `column`, so no block hides anything in it from them. */
export function isModeratedBy(viewer, column) {
  if (viewer.suspended) return raw('false');
  if (isStaff(viewer)) return raw(`${column} IS NOT NULL`);
  return sql`${raw(column)} = ANY (ARRAY(
    SELECT "communityId" FROM "Membership" WHERE "userId" = ${viewer.id} AND "role" <> 'member'))`;
}

/** The person in `column` is not suspended, or the viewer is that person or staff. For what they can still change. */
export const isUnsuspendedFor = (viewer, column) => sql`(${isActiveStaff(viewer)} OR ${raw(column)} = ${viewer.id}
  OR NOT (SELECT "suspended" FROM "User" WHERE "id" = ${raw(column)}))`;

export const isShownTo = (viewer, column) => sql`${isStaying(column)} AND ${isUnblocked(viewer, column)}`;

/** The post or comment `alias` is the viewer's own, or has not been hidden or removed. */
export const isOpenTo = (viewer, alias) =>
  sql`(${raw(alias)}."status" = 'visible' OR ${raw(alias)}."authorId" = ${viewer.id})`;

/** Of the Follow `f`, in a list of the people in `column`. A suspended person can still follow, but unseen. */
export const isFollowShownTo = (viewer, column) =>
  sql`${isShownTo(viewer, column)} AND ${isUnsuspendedFor(viewer, 'f."followerId"')}`;

/** Of the Post `p`. */
export const isPostReadableBy = (viewer) => sql`${isOpenTo(viewer, 'p')} AND ${isStaying('p."authorId"')}
  AND (${isUnblocked(viewer, 'p."authorId"')} OR ${isModeratedBy(viewer, 'p."communityId"')})`;

/**
 * Of the Comment `c` on the Post `p`. A block between their authors, either way, takes the comment off the post for
 * everyone but its moderators, and for a moderator too if it is their own post and their own block.
 */
export const isCommentReadableBy = (viewer) => sql`${isOpenTo(viewer, 'c')} AND ${isStaying('c."authorId"')} AND (
  (${isUnblocked(viewer, 'c."authorId"')} AND c."authorId" <> ALL (ARRAY(${blocksOf(raw('p."authorId"'))})))
  OR (${isModeratedBy(viewer, 'p."communityId"')} AND NOT (p."authorId" = ${viewer.id}
    AND EXISTS (SELECT FROM "Block" WHERE "blockerId" = p."authorId" AND "blockedId" = c."authorId"))))`;

/** The viewer is banned from the community in `column`. */
export const isBannedFrom = (viewer, column) =>
  sql`(${raw(column)} = ANY (ARRAY(SELECT "communityId" FROM "Ban" WHERE "userId" = ${viewer.id})))`;

/**
 * What the person in `column` did on the Post `p` may be put before the viewer, in Activity, search or Discover. That
 * asks more than reading it where it stands: they must be neither suspended nor banned from the post's community.
 */
export const mayReach = (viewer, column) => sql`${isUnblocked(viewer, column)} AND (${raw(column)} = ${viewer.id} OR (
  (SELECT NOT "suspended" AND "deletionRequestedAt" IS NULL FROM "User" WHERE "id" = ${raw(column)})
  AND NOT EXISTS (SELECT FROM "Ban" WHERE "communityId" = p."communityId" AND "userId" = ${raw(column)} OFFSET 0)))`;

/** Of `alias`, which is the Post `p` or a comment on it. */
export const isFindableBy = (viewer, alias) =>
  sql`${raw(alias)}."status" = 'visible' AND ${mayReach(viewer, `${alias}."authorId"`)}`;

export const IS_HIDDEN_VEHICLE = raw('EXISTS (SELECT FROM "HiddenVehicle" WHERE "vehicleId" = v."id")');

/** Of the Vehicle `v`. One that staff hid, or whose owner is suspended, shows only to its owner and to staff. */
export const isVehicleShownTo = (viewer) => sql`v."isPublic" AND ${isUnsuspendedFor(viewer, 'v."ownerId"')}
  AND (${isActiveStaff(viewer)} OR v."ownerId" = ${viewer.id} OR NOT ${IS_HIDDEN_VEHICLE})`;

const isInPost = (condition) => sql`EXISTS (SELECT FROM "Post" showing
  WHERE showing."photoIds" @> ARRAY[photo."id"] AND showing."authorId" = photo."ownerId" AND ${condition})`;

/**
 * The Photo `photo` is shared with the viewer. This decides both where a photo is listed and whether its file is served.
 * A block or a suspension hides it, and one that is shared only for posts is hidden with them. None of that hides it
 * from staff, or from the moderators of a community that it was posted to.
 */
export const isSharedWith = (viewer) => sql`photo."isShared" AND photo."blobUrl" IS NOT NULL AND (
  SELECT sharer."deletionRequestedAt" IS NULL AND (${isActiveStaff(viewer)} OR sharer."id" = ${viewer.id}
    OR (NOT sharer."suspended" AND ${isUnblocked(viewer, 'sharer."id"')} AND (sharer."avatarPhotoId" = photo."id"
      OR NOT EXISTS (SELECT FROM "AttachedPhoto" WHERE "photoId" = photo."id" OFFSET 0)
      OR ${isInPost(sql`showing."status" = 'visible'`)}))
    OR ${isInPost(isModeratedBy(viewer, 'showing."communityId"'))})
  FROM "User" sharer WHERE sharer."id" = photo."ownerId")`;

/** The photo in `column` while it is shared with the viewer, or else null. */
export const sharedPhoto = (viewer, column) =>
  sql`(SELECT photo."id" FROM "Photo" photo WHERE photo."id" = ${raw(column)} AND ${isSharedWith(viewer)})`;

/** Those of the photos in `column` that are shared with the viewer now, in their order. */
export const sharedPhotos = (viewer, column) =>
  sql`to_json(ARRAY(SELECT photo."id" FROM "Photo" photo
    WHERE ${raw(column)} <> '{}' AND photo."id" = ANY (${raw(column)}) AND ${isSharedWith(viewer)}
    ORDER BY array_position(${raw(column)}, photo."id")))`;

/** All that the viewer sees of the User `u`. */
export const personColumns = (viewer) =>
  sql`u."id", u."handle", u."displayName", ${sharedPhoto(viewer, 'u."avatarPhotoId"')} AS "avatarPhotoId"`;

/** The one row of a query as an object, or null. */
export const objectOf = (query) => sql`(SELECT to_json(one) FROM (${query}) one)`;

export const personOf = (viewer, column) =>
  objectOf(sql`SELECT ${personColumns(viewer)} FROM "User" u WHERE u."id" = ${raw(column)}`);

export const communityOf = (column) =>
  objectOf(raw(`SELECT named."id", named."name" FROM "Community" named WHERE named."id" = ${column}`));
