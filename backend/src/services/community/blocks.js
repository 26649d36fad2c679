import { runSql, transaction } from '../../database.js';
import { invalid } from '../../errors.js';
import { newestPaging } from '../newestPaging.js';
import { linked } from './linked.js';
import { isStaying, pageBy, sql } from './sql.js';

/** Hides two people from each other, and ends any following between them. */
export async function block(ctx, user, blockedId) {
  if (blockedId === user.id) throw invalid({ id: 'You cannot block yourself' });
  const both = { in: [user.id, blockedId] };
  async function write(db) {
    await db.block.createMany({
      data: { blockerId: user.id, blockedId, createdAt: ctx.clock.now() },
      skipDuplicates: true,
    });
    await db.follow.deleteMany({ where: { followerId: both, followeeId: both } });
  }
  await linked(transaction(ctx, write));
}

export const unblock = ({ db }, user, blockedId) => db.block.deleteMany({ where: { blockerId: user.id, blockedId } });

export async function listBlocked(ctx, user, query) {
  const rows = await runSql(
    ctx.db,
    sql`
    SELECT u."id", u."handle", u."displayName", NULL AS "avatarPhotoId", b."createdAt"
    FROM "Block" b JOIN "User" u ON u."id" = b."blockedId"
    WHERE b."blockerId" = ${user.id} AND ${isStaying('u."id"')}
    ${pageBy({ createdAt: 'b."createdAt"', id: 'u."id"' }, query)}`,
  );
  return newestPaging.page(rows, query);
}
