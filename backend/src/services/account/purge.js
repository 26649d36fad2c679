import { isPastGrace } from '@pahiya/core/deletion';
import { transaction } from '../../database.js';
import { deleteInSteps } from '../deleteInSteps.js';
import { sweepMedia } from '../media/mediaFiles.js';
import { saveRestoreList } from '../restore/restoreList.js';
import { lockRow } from '../sql.js';
import { closeAccount } from './erasure.js';

async function erase(ctx, id) {
  const isClosed = await transaction(ctx, async (db) => {
    // Read again under the lock, in case the owner cancelled at the last moment.
    const user = await lockRow(db, 'User', id);
    if (!user || !isPastGrace(user, ctx.clock.now())) return false;
    await closeAccount(db, id);
    return true;
  });
  if (isClosed) await deleteInSteps(ctx, 'User', id);
}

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
  await saveRestoreList(ctx);
  if (failures.length) throw failures[0];
}
