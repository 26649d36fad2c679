import { isOnboarded } from '@pahiya/core/accounts';
import { text } from '@pahiya/core/fields';
import { plainText } from '@pahiya/core/input';
import { z } from 'zod';
import { runSql } from '../../database.js';
import { forbidden, notFound } from '../../errors.js';
import { keyPaging } from '../paging.js';
import { avatarUrlOf } from '../profile.js';
import { isOpenTo, isShownTo, pageBy, personColumns, sql } from './sql.js';

export const searchPaging = keyPaging({ rank: z.int32(), handle: text(20) }, 'asc');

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
    (SELECT count(*)::int FROM "Follow" f WHERE f."followeeId" = u."id" AND ${isShownTo(viewer, 'f."followerId"')})
      AS "followerCount",
    (SELECT count(*)::int FROM "Follow" f WHERE f."followerId" = u."id" AND ${isShownTo(viewer, 'f."followeeId"')})
      AS "followingCount"`;
  const profile = await getPerson(ctx, viewer, id, columns);
  return { ...profile, avatarUrl: avatarUrlOf(profile) };
}

/** People whose handle or name holds the words, with handles that begin with them first. */
export async function searchPeople(ctx, viewer, { q, ...query }) {
  const wanted = plainText(q).replace(/^@/, '').toLowerCase();
  if (!wanted) return { items: [], nextCursor: null };
  const rows = await runSql(
    ctx.db,
    sql`
    SELECT ${listedPerson(viewer)}, u."rank"
    FROM (SELECT *, (NOT starts_with("handle", ${wanted}))::int AS "rank" FROM "User" WHERE "handle" IS NOT NULL) u
    WHERE (strpos(u."handle", ${wanted}) > 0 OR strpos(lower(u."displayName"), ${wanted}) > 0)
      AND ${isShownTo(viewer, 'u."id"')}
    ${pageBy({ rank: 'u."rank"', handle: 'u."handle"' }, query, 'ASC')}`,
  );
  return searchPaging.page(rows, query);
}
