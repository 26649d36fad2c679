import { isStaff, outranks } from '@pahiya/core/community';
import { runSql } from '../../database.js';
import { ApiError, invalid, notFound } from '../../errors.js';
import { addActivity } from '../activity/addActivity.js';
import { linked } from '../community/linked.js';
import { isStaying, pageBy, personColumns, sql } from '../community/sql.js';
import { changeCommunity, removeMember } from '../community/succession.js';
import { newestPaging } from '../newestPaging.js';
import { logAction } from './actionLog.js';
import { scopeOf } from './scope.js';

/** `communityId` is null for a profile, from which no one is banned. */
export async function requireUnbanned(db, user, communityId) {
  if (communityId && (await db.ban.count({ where: { communityId, userId: user.id } }))) {
    throw new ApiError(403, 'banned', 'This community’s moderators have banned you.');
  }
}

/** Runs and logs `act(db, role)`, a moderator's action on a person whose `role` in the community must be lower. */
const actOnPerson = (ctx, user, action, { communityId, userId, reason }, act) =>
  changeCommunity(ctx, communityId, async (db) => {
    await scopeOf(db, user, communityId);
    if (userId === user.id) throw invalid({ userId: 'You cannot do this to yourself' });
    const roleOf = async (id) => (await db.membership.findFirst({ where: { communityId, userId: id } }))?.role;
    const role = await roleOf(userId);
    if (!isStaff(user) && !outranks(await roleOf(user.id), role)) {
      throw new ApiError(403, 'outranked', 'Only someone with a higher role may do that to them.');
    }
    await logAction(db, { actorId: user.id, action, targetType: 'user', targetId: userId, communityId, reason });
    // Only members are told, or anyone could put words before a stranger by naming a community and banning them.
    if (role) await addActivity(db, { userId, kind: action, communityId, createdAt: ctx.clock.now() });
    await act(db, role);
  });

export const expelMember = (ctx, user, { reason, ...member }) =>
  actOnPerson(ctx, user, 'removeMember', { ...member, reason }, (db, role) => {
    if (!role) throw notFound('That member');
    return removeMember(db, member.communityId, member.userId);
  });

/** Anyone may comment in a community, so anyone can be banned from it, member or not. */
export const ban = (ctx, user, { reason, ...person }) =>
  actOnPerson(ctx, user, 'ban', { ...person, reason }, async (db) => {
    await linked(db.ban.createMany({ data: { ...person, createdAt: ctx.clock.now() }, skipDuplicates: true }));
    await removeMember(db, person.communityId, person.userId);
  });

export const unban = (ctx, user, { reason, ...person }) =>
  actOnPerson(ctx, user, 'unban', { ...person, reason }, async (db) => {
    if (!(await db.ban.deleteMany({ where: person })).count) throw notFound('That ban');
  });

export async function listBans({ db }, user, communityId, query) {
  await scopeOf(db, user, communityId);
  const rows = await runSql(
    db,
    sql`
    SELECT ${personColumns(user)}, b."createdAt" FROM "Ban" b JOIN "User" u ON u."id" = b."userId"
    WHERE b."communityId" = ${communityId} AND ${isStaying('u."id"')}
    ${pageBy({ createdAt: 'b."createdAt"', id: 'u."id"' }, query)}`,
  );
  return newestPaging.page(rows, query);
}
