import { isStaff, moderates } from '@pahiya/core/community';
import { id, moment } from '@pahiya/core/fields';
import { z } from 'zod';
import { runSql, transaction } from '../../database.js';
import { conflict, forbidden, notFound } from '../../errors.js';
import { keyPaging } from '../paging.js';
import { requireUnbanned } from '../moderation/bans.js';
import { getCommunity } from './communityViews.js';
import { requireHandle } from './people.js';
import { isShownTo, isStaying, isUnsuspendedFor, pageBy, personOf, raw, sql } from './sql.js';
import { changeCommunity, removeMember } from './succession.js';

// An index has exactly this expression.
const RANK = `array_position('{owner,moderator,member}', m."role")`;

export const memberPaging = keyPaging({ rank: z.int32(), joinedAt: moment, userId: id }, 'asc');

/** The owner, then moderators, then members, each by how long they have belonged. */
export async function listMembers(ctx, viewer, communityId, query) {
  const { myRole } = await getCommunity(ctx, viewer, communityId);
  const seesAll = !viewer.suspended && (moderates(myRole) || isStaff(viewer));
  const member = 'm."userId"';
  const isListed = seesAll
    ? isStaying(member)
    : sql`${isShownTo(viewer, member)} AND ${isUnsuspendedFor(viewer, member)}`;
  const rows = await runSql(
    ctx.db,
    sql`
    SELECT m."communityId", m."userId", m."role", m."joinedAt", ${raw(RANK)} AS "rank",
      ${personOf(viewer, 'm."userId"')} AS "user"
    FROM "Membership" m
    WHERE m."communityId" = ${communityId} AND ${isListed}
    ${pageBy({ rank: RANK, joinedAt: 'm."joinedAt"', userId: 'm."userId"' }, query, 'ASC')}`,
  );
  return memberPaging.page(rows, query);
}

export async function joinCommunity(ctx, user, communityId) {
  requireHandle(user);
  const data = { communityId, userId: user.id, role: 'member', joinedAt: ctx.clock.now() };
  await changeCommunity(ctx, communityId, async (db) => {
    await requireUnbanned(db, user, communityId);
    await db.membership.createMany({ data, skipDuplicates: true });
  });
  return getCommunity(ctx, user, communityId);
}

export const leaveCommunity = (ctx, user, communityId) =>
  transaction(ctx, (db) => removeMember(db, communityId, user.id));

/** An owner who makes someone else the owner stays on as a moderator. */
export const setRole = (ctx, user, communityId, userId, role) =>
  changeCommunity(ctx, communityId, async (db) => {
    const owner = { communityId, userId: user.id, role: 'owner' };
    if (!(await db.membership.count({ where: owner }))) throw forbidden('Only the owner may appoint people.');
    if (userId === user.id && role !== 'owner') throw conflict('lastOwner', 'Make someone else the owner first.');
    if (role === 'owner') await db.membership.updateMany({ where: owner, data: { role: 'moderator' } });
    const { count } = await db.membership.updateMany({ where: { communityId, userId }, data: { role } });
    if (!count) throw notFound('That member');
  });
