import { runSql } from '../../database.js';
import { sql } from './sql.js';
import { removeMember } from './succession.js';

/** Hands a person's communities on and forgets what names them with no link. The rest goes with their User row. */
export async function eraseFromCommunity(db, userId) {
  const memberships = await db.membership.findMany({ where: { userId }, orderBy: { communityId: 'asc' } });
  for (const { communityId } of memberships) await removeMember(db, communityId, userId);
  await db.activity.deleteMany({ where: { kind: 'follow', groupId: userId } });
  await runSql(
    db,
    sql`
    DELETE FROM "ModerationAction" WHERE ("targetType", "targetId") IN (
      SELECT 'user', ${userId}::uuid
      UNION ALL SELECT 'post', "id" FROM "Post" WHERE "authorId" = ${userId}::uuid
      UNION ALL SELECT 'comment', "id" FROM "Comment" WHERE "authorId" = ${userId}::uuid)`,
  );
}
