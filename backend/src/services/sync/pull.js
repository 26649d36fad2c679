import { MAX_RECORDS_PER_REPLY } from '@pahiya/core/records';
import { runSql } from '../../database.js';
import { findRecords } from '../records/rows.js';
import { sql } from '../sql.js';
import { checksumsFor } from './checksums.js';
import { writeCursor } from './cursor.js';

async function countAfter(db, ownerId, counter) {
  const [{ count }] = await runSql(
    db,
    sql`SELECT count(*)::int FROM "RecordVersion" WHERE "ownerId" = ${ownerId} AND "counter" > ${counter}`,
  );
  return count;
}

/** One page of the records written since a counter value. `db` and `owner` must show one moment of the account. */
export async function readPage(db, owner, since, { limit = MAX_RECORDS_PER_REPLY, check }) {
  const versions = await runSql(
    db,
    sql`SELECT "id", "type", "counter", "deleted" FROM "RecordVersion"
      WHERE "ownerId" = ${owner.id} AND "counter" > ${since}
      ORDER BY "counter" LIMIT ${Math.min(limit, MAX_RECORDS_PER_REPLY)}`,
  );
  const live = versions.filter(({ deleted }) => !deleted);
  const found = new Map();
  for (const type of new Set(live.map((version) => version.type))) {
    const ids = live.filter((version) => version.type === type).map(({ id }) => id);
    for (const { ownerId: _, ...record } of await findRecords(db, type, ids)) found.set(record.id, record);
  }
  const reached = versions.at(-1)?.counter ?? owner.syncCounter;
  const more = reached < owner.syncCounter;
  return {
    records: versions.map(({ type, id, deleted }) =>
      deleted ? { type, id, deleted } : { type, id, data: found.get(id) },
    ),
    cursor: writeCursor(reached, owner.syncEpoch),
    more,
    ...(more && { remaining: await countAfter(db, owner.id, reached) }),
    ...(!more && check && { checksums: await checksumsFor(db, owner.id) }),
  };
}
