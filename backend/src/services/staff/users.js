import { addMonths, indiaDay } from '@pahiya/core/dates';
import { id, moment } from '@pahiya/core/fields';
import { readEmail, readPhone } from '@pahiya/core/input';
import { runSql, transaction } from '../../database.js';
import { notFound } from '../../errors.js';
import { maskEmail, maskPhone } from '../account/contacts.js';
import { hasInName } from '../community/peopleSearch.js';
import { logAction } from '../moderation/actionLog.js';
import { newestPaging } from '../newestPaging.js';
import { keyPaging } from '../paging.js';
import { presentAccount } from '../profile.js';
import { andIf, columnsOf, ownColumns, pageBy, sql } from '../sql.js';

export const deletionPaging = keyPaging({ deletionRequestedAt: moment, id }, 'asc');

export const USER_GROUPS = {
  suspended: () => sql`"suspended"`,
  premium: (now) => sql`"isPremium" AND ("premiumUntil" IS NULL OR "premiumUntil" > ${now})`,
  staff: () => sql`"role" = 'platformModerator'`,
};

const forStaff = (ctx, user) => ({
  ...presentAccount(ctx, user),
  email: user.email && maskEmail(user.email),
  phone: user.phone && maskPhone(user.phone),
});

/** A name or handle may be partial. An email or number must be whole, or searching would undo the mask. */
function matching(q) {
  const email = readEmail(q).value ?? null;
  const phone = readPhone(q).value ?? null;
  return sql`("email" = ${email} OR "phone" = ${phone} OR ${hasInName(q.replace(/^@/, ''))})`;
}

const pageOfUsers = (ctx, paging, query, rows) =>
  paging.page(
    rows.map((user) => forStaff(ctx, user)),
    query,
  );

export async function searchUsers(ctx, { q, group, ...query }) {
  const statement = sql`
    SELECT ${columnsOf('User')} FROM "User" u WHERE ${q ? matching(q) : sql`true`}
    ${andIf(group, USER_GROUPS[group]?.(ctx.clock.now()))} ${pageBy(ownColumns(newestPaging.columns), query)}`;
  return pageOfUsers(ctx, newestPaging, query, await runSql(ctx.db, statement, { prepare: false }));
}

export async function listDeletions(ctx, query) {
  const rows = await ctx.db.user.findMany(deletionPaging.args(query, { deletionRequestedAt: { not: null } }));
  return pageOfUsers(ctx, deletionPaging, query, rows);
}

export async function findUser(ctx, userId) {
  const user = await ctx.db.user.findUnique({ where: { id: userId } });
  if (!user) throw notFound('That person');
  return forStaff(ctx, user);
}

/** A grant lasts to the end of its last day in India, or with no `months`, until it is ended. */
export const setPremium = (ctx, staff, userId, { isPremium, months, reason }) =>
  transaction(ctx, async (db) => {
    const lastDay = isPremium && months && addMonths(indiaDay(ctx.clock.now()), months);
    const premiumUntil = lastDay ? new Date(`${lastDay}T23:59:59+05:30`) : null;
    const { count } = await db.user.updateMany({ where: { id: userId }, data: { isPremium, premiumUntil } });
    if (!count) throw notFound('That person');
    // The buyer's phone would otherwise send its receipt again, and have Premium back.
    if (!isPremium)
      await runSql(db, sql`UPDATE "Purchase" SET "endedThrough" = "expiresAt" WHERE "userId" = ${userId}`);
    const action = isPremium ? 'grantPremium' : 'endPremium';
    await logAction(db, { actorId: staff.id, action, targetType: 'user', targetId: userId, reason });
  });
