import { MAX_RECORDS_PER_REPLY, tableOf } from '@pahiya/core/records';
import { runSql } from '../../database.js';
import { asSeenBy } from '../records/readers.js';
import { findRecords } from '../records/rows.js';
import { sql } from '../sql.js';
import { checksumsFor } from './checksums.js';
import { writeCursor } from './cursor.js';

/** A device is not sent its own account's id again with each record. */
function dataFor(reader, type, record) {
  const { ownerId, loggedBy, ...data } = asSeenBy(reader, type, record);
  if (ownerId !== reader.id) data.ownerId = ownerId;
  if (loggedBy !== reader.id || reader.hasShared) data.loggedBy = loggedBy;
  return data;
}

function forDevice(reader, versions, records) {
  const byId = tableOf(records);
  return versions.map(({ type, id, deleted, revoked }) =>
    deleted
      ? { type, id, deleted, ...(revoked && { revoked }) }
      : { type, id, data: dataFor(reader, type, byId.get(id)) },
  );
}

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
    sql`SELECT "id", "type", "counter", "deleted", "revoked" FROM "RecordVersion"
      WHERE "ownerId" = ${owner.id} AND "counter" > ${since}
      ORDER BY "counter" LIMIT ${Math.min(limit, MAX_RECORDS_PER_REPLY)}`,
  );
  const live = versions.filter(({ deleted }) => !deleted);
  const records = [];
  for (const type of new Set(live.map((version) => version.type))) {
    const ids = live.filter((version) => version.type === type).map(({ id }) => id);
    records.push(...(await findRecords(db, type, ids)));
  }
  const reached = versions.at(-1)?.counter ?? owner.syncCounter;
  const more = reached < owner.syncCounter;
  return {
    records: forDevice(owner, versions, records),
    cursor: writeCursor(reached, owner.syncEpoch),
    more,
    ...(more && { remaining: await countAfter(db, owner.id, reached) }),
    ...(!more && check && { checksums: await checksumsFor(db, owner.id) }),
  };
}

/** The page after a push. Mostly the device lacks only what it has just written, and that needs no reading. */
export function pageAfterPush({ db, owner, writes }, since, { limit = MAX_RECORDS_PER_REPLY, check }) {
  const versions = writes.flatMap((write) => write.versions);
  const isAllNews = since + versions.length === owner.syncCounter;
  if (check || !isAllNews || versions.length > Math.min(limit, MAX_RECORDS_PER_REPLY)) {
    return readPage(db, owner, since, { limit, check });
  }
  const records = writes.flatMap((write) => write.records);
  const cursor = writeCursor(owner.syncCounter, owner.syncEpoch);
  return { records: forDevice(owner, [...tableOf(versions).values()], records), cursor, more: false };
}
