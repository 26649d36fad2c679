import { createBlocker, MAX_OPS_PER_REQUEST } from '@pahiya/core/records';
import { isOlderRelease } from '@pahiya/core/sync';
import { ApiError, conflict } from '../../errors.js';
import { applyChange } from '../records/applyChange.js';
import { isKnownEpoch, readCursor, writeCursor } from './cursor.js';
import { pull } from './pull.js';

async function push(ctx, ownerId, changes) {
  const blocker = createBlocker();
  const results = [];
  for (const change of changes) {
    try {
      if (blocker.blocks(change)) throw conflict('waiting', 'An earlier change to the same records was refused.');
      await applyChange(ctx, ownerId, change);
      results.push({ id: change.id, status: 'applied' });
    } catch (error) {
      if (!(error instanceof ApiError) || error.status === 401 || error.status >= 500) throw error;
      blocker.add(change);
      results.push({ id: change.id, status: 'refused', error });
    }
  }
  return results;
}

export async function sync(ctx, user, { cursor, changes, release, limit, check }) {
  const oldest = ctx.settings.OLDEST_APP_RELEASE;
  if (release && oldest && isOlderRelease(release, oldest)) {
    throw new ApiError(426, 'updateRequired', `Update the app to release ${oldest} or later to back up.`);
  }
  if (changes.reduce((count, { ops }) => count + ops.length, 0) > MAX_OPS_PER_REQUEST) {
    throw new ApiError(413, 'tooLarge', `Send at most ${MAX_OPS_PER_REQUEST} ops at a time.`);
  }
  const { counter, epoch } = readCursor(cursor);
  if (!(await isKnownEpoch(ctx.db, user, epoch))) {
    return { results: [], restored: true, ...(await pull(ctx, user.id, 0, { limit })) };
  }
  if (!changes.length && !check && counter === user.syncCounter) {
    return { results: [], records: [], cursor: writeCursor(counter, user.syncEpoch), more: false };
  }
  return { results: await push(ctx, user.id, changes), ...(await pull(ctx, user.id, counter, { limit, check })) };
}
