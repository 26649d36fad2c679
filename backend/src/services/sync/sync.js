import { createBlocker, fromRelease1, isDerivedId, MAX_OPS_PER_REQUEST } from '@pahiya/core/records';
import { isOlderRelease } from '@pahiya/core/sync';
import { runSql, transaction } from '../../database.js';
import { ApiError, conflict, tooLarge, unauthorized } from '../../errors.js';
import { withOwnerLock } from '../records/applyChange.js';
import { movedBackToNow, yieldingToUnseen } from '../records/arrivingReadings.js';
import { forgettingErased } from '../sharing/resentEntries.js';
import { columnsOf, sql } from '../sql.js';
import { appliedAmong, isKnownEpoch, readCursor, writeCursor } from './cursor.js';
import { pageAfterPush, readPage } from './pull.js';

function applySent({ id, ops, device, seen = 0 }, apply, sentBy) {
  if (device) return apply({ id, ops }, { device, seen: readCursor(seen).counter });
  // Even in a plain write, a generated record that is made again must not blank the first with its defaults.
  return apply({ id, sentBy, ops: ops.map((op) => (isDerivedId(op.id) ? fromRelease1(op) : op)) });
}

async function push({ db, owner, apply }, changes, device) {
  const ids = changes.map(({ id }) => id);
  const applied = new Set((await appliedAmong(db, owner.id, ids)).map(({ id }) => id));
  // A plain write does not say which of its records are new.
  const blocker = createBlocker({ mayCreate: ({ set }) => set });
  // The device resends at once whatever it can of a change in conflict, and nothing may get ahead of that.
  let hasConflict = false;
  const results = [];
  for (const change of changes) {
    try {
      if (!applied.has(change.id)) {
        if (hasConflict || blocker.blocks(change)) throw conflict('waiting', 'An earlier change was refused.');
        await applySent(change, apply, device);
        applied.add(change.id);
      }
      results.push({ id: change.id, status: 'applied' });
    } catch (error) {
      if (!(error instanceof ApiError) || error.status >= 500) throw error;
      blocker.add(change);
      hasConflict ||= error.code === 'conflict';
      results.push({ id: change.id, status: 'refused', error });
    }
  }
  return results;
}

function pull(ctx, ownerId, since, options) {
  async function fromSnapshot(db) {
    const [owner] = await runSql(db, sql`SELECT ${columnsOf('User')} FROM "User" WHERE "id" = ${ownerId}`);
    if (!owner) throw unauthorized();
    return readPage(db, owner, since, options);
  }
  return transaction(ctx, fromSnapshot, { isolationLevel: 'RepeatableRead', sqlOnly: true });
}

export async function sync(ctx, user, { cursor, changes, device, release, limit, check }) {
  const oldest = ctx.settings.OLDEST_APP_RELEASE;
  if (release && oldest && isOlderRelease(release, oldest)) {
    throw new ApiError(426, 'updateRequired', `Update the app to release ${oldest} or later to back up.`);
  }
  if (changes.reduce((count, { ops }) => count + ops.length, 0) > MAX_OPS_PER_REQUEST) {
    throw tooLarge(`Send at most ${MAX_OPS_PER_REQUEST} ops at a time.`);
  }
  const { counter, epoch } = readCursor(cursor);
  if (!(await isKnownEpoch(ctx.db, user, epoch))) {
    return { results: [], restored: true, ...(await pull(ctx, user.id, 0, { limit })) };
  }
  if (!changes.length && !check && counter === user.syncCounter) {
    return { results: [], records: [], cursor: writeCursor(counter, user.syncEpoch), more: false };
  }
  if (!changes.length) return { results: [], ...(await pull(ctx, user.id, counter, { limit, check })) };
  const seenByAll = Math.min(...changes.map(({ seen = cursor }) => readCursor(seen).counter));
  const timed = await movedBackToNow(ctx, user.id, await yieldingToUnseen(ctx, user, seenByAll, changes));
  const arrived = await forgettingErased(ctx, user, timed);
  const pushAndPull = async (locked) => ({
    results: await push(locked, arrived, device),
    ...(await pageAfterPush(locked, counter, { limit, check })),
  });
  return withOwnerLock(ctx, user.id, pushAndPull, { sqlOnly: true });
}
