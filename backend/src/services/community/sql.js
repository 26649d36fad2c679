// Who may see what, as SQL. Every read of other people's data is built from these parts.
import { raw, sql } from '../sql.js';

export * from '../sql.js';

/** The person in `column` has not asked for their account to be deleted. */
export const isStaying = (column) =>
  raw(`NOT EXISTS (SELECT FROM "User" gone WHERE gone."id" = ${column} AND gone."deletionRequestedAt" IS NOT NULL)`);

/** The person in `column` is staying, and neither they nor the viewer has blocked the other. */
export const isShownTo = (viewer, column) => sql`${isStaying(column)} AND ${raw(column)} <> ALL (ARRAY(
  SELECT "blockedId" FROM "Block" WHERE "blockerId" = ${viewer.id}
  UNION ALL SELECT "blockerId" FROM "Block" WHERE "blockedId" = ${viewer.id}))`;

/** The post or comment `alias` is the viewer's own, or has not been hidden or removed. */
export const isOpenTo = (viewer, alias) =>
  sql`(${raw(alias)}."status" = 'visible' OR ${raw(alias)}."authorId" = ${viewer.id})`;

export const isReadableBy = (viewer, alias) =>
  sql`${isOpenTo(viewer, alias)} AND ${isShownTo(viewer, `${alias}."authorId"`)}`;

/** The photo in `column` while it is shared, or else null. */
export const sharedPhoto = (column) =>
  raw(`(SELECT shown."id" FROM "Photo" shown WHERE shown."id" = ${column} AND shown."isShared")`);

/** Those of the photos in `column` that are shared now, in their order. */
export const sharedPhotos = (column) =>
  raw(`to_json(ARRAY(SELECT shown."id" FROM "Photo" shown
    WHERE ${column} <> '{}' AND shown."id" = ANY (${column}) AND shown."isShared"
    ORDER BY array_position(${column}, shown."id")))`);

/** All that others see of the User `u`. */
export const PERSON = sql`u."id", u."handle", u."displayName", ${sharedPhoto('u."avatarPhotoId"')} AS "avatarPhotoId"`;

/** The one row of a query as an object, or null. */
export const objectOf = (query) => sql`(SELECT to_json(one) FROM (${query}) one)`;

export const personOf = (column) => objectOf(sql`SELECT ${PERSON} FROM "User" u WHERE u."id" = ${raw(column)}`);

export const communityOf = (column) =>
  objectOf(raw(`SELECT named."id", named."name" FROM "Community" named WHERE named."id" = ${column}`));
