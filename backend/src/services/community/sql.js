// Who may see what, as SQL. Every read of other people's data is built from these parts.
import { isStaff } from '@pahiya/core/community';
import { raw, sql } from '../sql.js';

export * from '../sql.js';

/** The person in `column` has not asked for their account to be deleted. */
export const isStaying = (column) =>
  raw(`NOT EXISTS (SELECT FROM "User" gone WHERE gone."id" = ${column} AND gone."deletionRequestedAt" IS NOT NULL)`);

/** Neither the person in `column` nor the viewer has blocked the other. */
const isUnblocked = (viewer, column) => sql`${raw(column)} <> ALL (ARRAY(
  SELECT "blockedId" FROM "Block" WHERE "blockerId" = ${viewer.id}
  UNION ALL SELECT "blockerId" FROM "Block" WHERE "blockedId" = ${viewer.id}))`;

export const isShownTo = (viewer, column) => sql`${isStaying(column)} AND ${isUnblocked(viewer, column)}`;

/** The post or comment `alias` is the viewer's own, or has not been hidden or removed. */
export const isOpenTo = (viewer, alias) =>
  sql`(${raw(alias)}."status" = 'visible' OR ${raw(alias)}."authorId" = ${viewer.id})`;

export const isReadableBy = (viewer, alias) =>
  sql`${isOpenTo(viewer, alias)} AND ${isShownTo(viewer, `${alias}."authorId"`)}`;

/** The photos of the reported posts that wait in the communities that the viewer moderates. */
const photosToReview = (viewer) => sql`ARRAY(
  SELECT unnest(reported."photoIds") FROM "Report" report JOIN "Post" reported ON reported."id" = report."targetId"
  JOIN "Membership" held USING ("communityId")
  WHERE report."status" = 'open' AND held."userId" = ${viewer.id} AND held."role" <> 'member')`;

/**
 * The Photo `shown` is shared with the viewer. This decides both where a photo is listed and whether its file is served.
 * A block or a suspension hides it, but neither may hide a reported photo from review.
 */
export const isSharedWith = (viewer) => sql`shown."isShared" AND shown."blobUrl" IS NOT NULL AND (
  SELECT sharer."deletionRequestedAt" IS NULL AND (${raw(`${isStaff(viewer)}`)} OR sharer."id" = ${viewer.id}
    OR (NOT sharer."suspended" AND ${isUnblocked(viewer, 'sharer."id"')}) OR shown."id" = ANY (${photosToReview(viewer)}))
  FROM "User" sharer WHERE sharer."id" = shown."ownerId")`;

/** The photo in `column` while it is shared with the viewer, or else null. */
export const sharedPhoto = (viewer, column) =>
  sql`(SELECT shown."id" FROM "Photo" shown WHERE shown."id" = ${raw(column)} AND ${isSharedWith(viewer)})`;

/** Those of the photos in `column` that are shared with the viewer now, in their order. */
export const sharedPhotos = (viewer, column) =>
  sql`to_json(ARRAY(SELECT shown."id" FROM "Photo" shown
    WHERE ${raw(column)} <> '{}' AND shown."id" = ANY (${raw(column)}) AND ${isSharedWith(viewer)}
    ORDER BY array_position(${raw(column)}, shown."id")))`;

/** All that the viewer sees of the User `u`. */
export const personColumns = (viewer) =>
  sql`u."id", u."handle", u."displayName", ${sharedPhoto(viewer, 'u."avatarPhotoId"')} AS "avatarPhotoId"`;

/** The one row of a query as an object, or null. */
export const objectOf = (query) => sql`(SELECT to_json(one) FROM (${query}) one)`;

export const personOf = (viewer, column) =>
  objectOf(sql`SELECT ${personColumns(viewer)} FROM "User" u WHERE u."id" = ${raw(column)}`);

export const communityOf = (column) =>
  objectOf(raw(`SELECT named."id", named."name" FROM "Community" named WHERE named."id" = ${column}`));
