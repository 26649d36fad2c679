import { runSql, transaction } from '../../database.js';
import { notFound } from '../../errors.js';
import { lockRow, sql } from './sql.js';

/** Runs `change(db, community)` under the community's lock, so that changes to it and its members take turns. */
export function changeCommunity(ctx, id, change) {
  async function lockAndChange(db) {
    const community = await lockRow(db, 'Community', id);
    if (!community) throw notFound('That community');
    return change(db, community);
  }
  return transaction(ctx, lockAndChange, { queue: id });
}

/**
 * Takes a person out of a community, within a transaction. An owner's place goes to the longest-standing moderator,
 * or else member, who is in good standing. A community with no one left closes, and its posts stay on their profiles.
 */
export async function removeMember(db, communityId, userId) {
  await lockRow(db, 'Community', communityId);
  await db.membership.deleteMany({ where: { communityId, userId } });
  if (await db.membership.count({ where: { communityId, role: 'owner' } })) return;

  const [heir] = await runSql(
    db,
    sql`
    SELECT m."userId" FROM "Membership" m JOIN "User" u ON u."id" = m."userId"
    WHERE m."communityId" = ${communityId}::uuid
    ORDER BY u."suspended" OR u."deletionRequestedAt" IS NOT NULL, m."role" <> 'moderator', m."joinedAt" LIMIT 1`,
  );
  if (heir) await db.membership.updateMany({ where: { communityId, ...heir }, data: { role: 'owner' } });
  else await db.community.deleteMany({ where: { id: communityId } });
}
