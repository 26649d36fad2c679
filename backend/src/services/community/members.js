import { id, moment } from '@pahiya/core/fields';
import { z } from 'zod';
import { runSql, transaction } from '../../database.js';
import { conflict, forbidden, notFound } from '../../errors.js';
import { keyPaging } from '../paging.js';
import { getCommunity } from './communityViews.js';
import { requireHandle } from './people.js';
import { columnsOf, isShownTo, isStaying, pageBy, personOf, sql } from './sql.js';
import { lockCommunity, removeMember } from './succession.js';

export const memberPaging = keyPaging({ rank: z.int32(), joinedAt: moment, userId: id }, 'asc');

/** The owner, then moderators, then members, each by how long they have belonged. */
export async function listMembers(ctx, viewer, communityId, query) {
  const { myRole } = await getCommunity(ctx, viewer, communityId);
  // A moderator must not be able to keep the role by blocking the owner.
  const isAppointed = sql`${myRole === 'owner'} AND m."role" = 'moderator' AND ${isStaying('m."userId"')}`;
  const rows = await runSql(
    ctx.db,
    sql`
    SELECT ${columnsOf('Membership', 'm')}, m."rank", ${personOf(viewer, 'm."userId"')} AS "user"
    FROM (SELECT *, array_position('{owner,moderator,member}', "role") AS "rank" FROM "Membership") m
    WHERE m."communityId" = ${communityId} AND (${isShownTo(viewer, 'm."userId"')} OR ${isAppointed})
    ${pageBy({ rank: 'm."rank"', joinedAt: 'm."joinedAt"', userId: 'm."userId"' }, query, 'ASC')}`,
  );
  return memberPaging.page(rows, query);
}

const inTurn = (ctx, communityId, change) =>
  transaction(ctx, async (db) => {
    if (!(await lockCommunity(db, communityId))) throw notFound('That community');
    await change(db);
  });

export async function joinCommunity(ctx, user, communityId) {
  requireHandle(user);
  const data = { communityId, userId: user.id, role: 'member', joinedAt: ctx.clock.now() };
  await inTurn(ctx, communityId, (db) => db.membership.createMany({ data, skipDuplicates: true }));
  return getCommunity(ctx, user, communityId);
}

export const leaveCommunity = (ctx, user, communityId) =>
  transaction(ctx, (db) => removeMember(db, communityId, user.id));

/** An owner who makes someone else the owner stays on as a moderator. */
export const setRole = (ctx, user, communityId, userId, role) =>
  inTurn(ctx, communityId, async (db) => {
    const owner = { communityId, userId: user.id, role: 'owner' };
    if (!(await db.membership.count({ where: owner }))) throw forbidden('Only the owner may appoint people.');
    if (userId === user.id && role !== 'owner') throw conflict('lastOwner', 'Make someone else the owner first.');
    if (role === 'owner') await db.membership.updateMany({ where: owner, data: { role: 'moderator' } });
    const { count } = await db.membership.updateMany({ where: { communityId, userId }, data: { role } });
    if (!count) throw notFound('That member');
  });
