import { createHold, MAX_OPS_PER_REQUEST } from '@pahiya/core/records';
import { ApiError, conflict } from '../../errors.js';
import { applyChange } from '../records/applyChange.js';
import { isKnownEpoch, readCursor, writeCursor } from './cursor.js';
import { pull } from './pull.js';

async function push(ctx, ownerId, changes) {
  const hold = createHold();
  const results = [];
  for (const change of changes) {
    try {
      if (hold.stops(change)) throw conflict('waiting', 'An earlier change to the same records was refused.');
      await applyChange(ctx, ownerId, change);
      results.push({ id: change.id, status: 'applied' });
    } catch (error) {
      if (!(error instanceof ApiError) || error.status === 401) throw error;
      hold.add(change);
      results.push({ id: change.id, status: 'refused', error });
    }
  }
  return results;
}

export async function sync(ctx, user, { cursor, changes }) {
  if (changes.reduce((count, { ops }) => count + ops.length, 0) > MAX_OPS_PER_REQUEST) {
    throw new ApiError(413, 'tooLarge', `Send at most ${MAX_OPS_PER_REQUEST} ops at a time.`);
  }
  const { counter, epoch } = readCursor(cursor);
  if (!(await isKnownEpoch(ctx.db, user, epoch))) {
    return { results: [], restored: true, ...(await pull(ctx, user.id, 0)) };
  }
  if (!changes.length && counter === user.syncCounter) {
    return { results: [], records: [], cursor: writeCursor(counter, user.syncEpoch), more: false };
  }
  return { results: await push(ctx, user.id, changes), ...(await pull(ctx, user.id, counter)) };
}
