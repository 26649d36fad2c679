import { isPastGrace } from '@pahiya/core/deletion';
import { runSql, transaction } from '../../database.js';
import { eraseFromCommunity } from '../community/erasure.js';
import { sweepMedia } from '../media/photoFiles.js';
import { sql } from '../sql.js';

const erase = (ctx, id) =>
  transaction(ctx, async (db) => {
    // Read again under the lock, in case the owner cancelled at the last moment.
    const [user] = await runSql(db, sql`SELECT "deletionRequestedAt" FROM "User" WHERE "id" = ${id}::uuid FOR UPDATE`);
    if (!user || !isPastGrace(user, ctx.clock.now())) return;
    await eraseFromCommunity(db, id);
    // Every other row of theirs goes with this one, and their photos' files are queued for the sweep.
    await db.user.delete({ where: { id } });
  });

/** Erases every account whose time to cancel has run out. One that fails holds up no other, and is thrown last. */
export async function purgeAccounts(ctx) {
  const leaving = await ctx.db.user.findMany({
    where: { deletionRequestedAt: { not: null } },
    select: { id: true, deletionRequestedAt: true },
  });
  const failures = [];
  for (const { id } of leaving.filter((user) => isPastGrace(user, ctx.clock.now()))) {
    await erase(ctx, id).catch((error) => failures.push(error));
  }
  await sweepMedia(ctx);
  if (failures.length) throw failures[0];
}
