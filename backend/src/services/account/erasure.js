import { runSql } from '../../database.js';
import { eraseFromCommunity } from '../community/erasure.js';
import { eraseFromVehicles } from '../sharing/people.js';
import { sql } from '../sql.js';

const LONG_AGO = new Date(0);

/**
 * The part of an erasure that happens at once, in one transaction: no one can sign in to the account or cancel, its
 * email, number and handle are free, and its phones are told. The purge then removes its rows, which no one can see.
 */
export async function closeAccount(db, id) {
  await runSql(db, sql`SELECT list_for_restore('erasure', ARRAY[${id}::uuid], true)`);
  // Their files of the restore list are written again, without them.
  await db.restoreEntry.updateMany({ where: { ids: { has: id } }, data: { isSaved: false } });
  await eraseFromCommunity(db, id);
  await eraseFromVehicles(db, id);
  await db.session.deleteMany({ where: { userId: id } });
  const data = { email: null, phone: null, handle: null, displayName: null, deletionRequestedAt: LONG_AGO };
  await db.user.updateMany({ where: { id }, data });
}

/** An account that this server merely does not know, as after a restore, was not erased. */
export async function erasedAmong({ db }, ids) {
  const rows = await runSql(db, sql`SELECT id FROM unnest(${ids}::uuid[]) id WHERE names_erased_account(ARRAY[id])`);
  return rows.map(({ id }) => id);
}
