// A cursor is the last counter value that a device has, and the epoch at which it read it.
// The epoch names the owner's newest change and the moment when it was applied. A restored backup lacks that change,
// so a device that is ahead of the backup is noticed with no step for the operator to forget.
import { z } from 'zod';
import { runSql } from '../../database.js';
import { sql } from '../sql.js';

const CURSOR = /^(\d{1,9})(?:~([\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12}~\d{1,14})?)?$/;

export const cursorSchema = z.union([z.literal(0), z.string().regex(CURSOR)], {
  error: 'Must be 0 or the cursor of an earlier reply',
});

export const epochOf = ({ id, appliedAt }) => `${id}~${Date.parse(appliedAt)}`;

export const writeCursor = (counter, epoch) => `${counter}~${epoch}`;

export function readCursor(cursor) {
  const [, counter, epoch] = CURSOR.exec(cursor);
  return { counter: Number(counter), epoch };
}

/** Those of an owner's changes, by id, that have been applied. */
export const appliedAmong = (db, ownerId, ids) =>
  runSql(db, sql`SELECT "id", "appliedAt" FROM "AppliedChange" WHERE "ownerId" = ${ownerId} AND "id" = ANY (${ids})`);

export async function isKnownEpoch(db, owner, epoch) {
  if (!epoch || epoch === owner.syncEpoch) return true;
  const [change] = await appliedAmong(db, owner.id, [epoch.split('~')[0]]);
  return Boolean(change) && epochOf(change) === epoch;
}
