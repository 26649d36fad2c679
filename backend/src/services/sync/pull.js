import { MAX_RECORDS_PER_REPLY } from '@pahiya/core/records';
import { findRecords } from '../records/rows.js';
import { checksumsFor } from './checksums.js';
import { writeCursor } from './cursor.js';

async function readPage(db, ownerId, since, { limit, check }) {
  const owner = await db.user.findUniqueOrThrow({ where: { id: ownerId } });
  const versions = await db.recordVersion.findMany({
    where: { ownerId, counter: { gt: since } },
    orderBy: { counter: 'asc' },
    take: Math.min(limit ?? Infinity, MAX_RECORDS_PER_REPLY),
  });
  const live = versions.filter(({ deleted }) => !deleted);
  const found = new Map();
  for (const type of new Set(live.map((version) => version.type))) {
    const ids = live.filter((version) => version.type === type).map(({ id }) => id);
    for (const record of await findRecords(db, type, { where: { id: { in: ids } }, omit: { ownerId: true } })) {
      found.set(record.id, record);
    }
  }
  const reached = versions.at(-1)?.counter ?? owner.syncCounter;
  const more = reached < owner.syncCounter;
  return {
    records: versions.map(({ type, id, deleted }) =>
      deleted ? { type, id, deleted } : { type, id, data: found.get(id) },
    ),
    cursor: writeCursor(reached, owner.syncEpoch),
    more,
    ...(more && { remaining: await db.recordVersion.count({ where: { ownerId, counter: { gt: reached } } }) }),
    ...(!more && check && { checksums: await checksumsFor(db, ownerId) }),
  };
}

/** One page of the records written since a counter value, all from one snapshot. */
export const pull = ({ db }, ownerId, since, options = {}) =>
  db.$transaction((snapshot) => readPage(snapshot, ownerId, since, options), { isolationLevel: 'RepeatableRead' });
