/** Changes to one community's members take turns. Gives false if the community is gone. */
export const lockCommunity = async (db, id) =>
  (await db.$executeRaw`SELECT FROM "Community" WHERE "id" = ${id}::uuid FOR NO KEY UPDATE`) > 0;

/**
 * Takes a person out of a community, within a transaction. An owner's place goes to the longest-standing moderator,
 * or else member, who is in good standing. A community with no one left closes, and its posts stay on their profiles.
 */
export async function removeMember(db, communityId, userId) {
  await lockCommunity(db, communityId);
  await db.membership.deleteMany({ where: { communityId, userId } });
  if (await db.membership.count({ where: { communityId, role: 'owner' } })) return;

  const [heir] = await db.$queryRaw`
    SELECT m."userId" FROM "Membership" m JOIN "User" u ON u."id" = m."userId"
    WHERE m."communityId" = ${communityId}::uuid
    ORDER BY u."suspended" OR u."deletionRequestedAt" IS NOT NULL, m."role" <> 'moderator', m."joinedAt" LIMIT 1`;
  if (heir) await db.membership.updateMany({ where: { communityId, ...heir }, data: { role: 'owner' } });
  else await db.community.deleteMany({ where: { id: communityId } });
}
