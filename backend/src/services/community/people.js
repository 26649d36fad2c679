import { isOnboarded } from '@pahiya/core/accounts';
import { runSql } from '../../database.js';
import { forbidden, notFound } from '../../errors.js';
import { avatarUrlOf } from '../profile.js';
import { isFollowShownTo, isOpenTo, isShownTo, personColumns, sql } from './sql.js';

/** No one appears in a list of others before they have a handle to appear by. */
export function requireHandle(user) {
  if (!isOnboarded(user)) throw forbidden('Choose a handle and accept the terms first.');
}

/** The User `u` in a list of people. */
export const listedPerson = (viewer) => sql`${personColumns(viewer)},
  EXISTS (SELECT FROM "Follow" WHERE "followerId" = ${viewer.id} AND "followeeId" = u."id") AS "isFollowing"`;

/** Someone whom the viewer may see. Anyone else is not found. */
export async function getPerson(ctx, viewer, id, columns = personColumns(viewer)) {
  const [person] = await runSql(
    ctx.db,
    sql`SELECT ${columns} FROM "User" u WHERE u."id" = ${id} AND u."handle" IS NOT NULL AND ${isShownTo(viewer, 'u."id"')}`,
  );
  if (!person) throw notFound('That person');
  return person;
}

export async function getProfile(ctx, viewer, id) {
  const columns = sql`${listedPerson(viewer)}, u."createdAt",
    (SELECT count(*)::int FROM "Post" p WHERE p."authorId" = u."id" AND ${isOpenTo(viewer, 'p')}) AS "postCount",
    (SELECT count(*)::int FROM "Follow" f WHERE f."followeeId" = u."id" AND ${isFollowShownTo(viewer, 'f."followerId"')})
      AS "followerCount",
    (SELECT count(*)::int FROM "Follow" f WHERE f."followerId" = u."id" AND ${isFollowShownTo(viewer, 'f."followeeId"')})
      AS "followingCount"`;
  const profile = await getPerson(ctx, viewer, id, columns);
  return { ...profile, avatarUrl: avatarUrlOf(profile) };
}
