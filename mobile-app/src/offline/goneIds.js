// The server's copy keeps no tombstones. These are the two kinds that a device must remember.
import { isDerivedId, isOwnedBy } from '@pahiya/core/records';

const IDS_PER_VALUE = 2000;

/** Stores the ids that a reply's `records` take from the `copy`: generated ones as 'spent', and moved ones as 'revoked'. */
export async function storeGoneIds(storage, records, copy, userId) {
  const wasAnothers = ({ type, id }) => copy[type]?.has(id) && !isOwnedBy(copy[type].get(id), userId);
  const kinds = {
    spent: records.filter(({ id, deleted, revoked }) => deleted && !revoked && isDerivedId(id)),
    revoked: records.filter((record) => record.revoked && !wasAnothers(record)),
  };
  for (const [kind, gone] of Object.entries(kinds)) {
    for (let from = 0; from < gone.length; from += IDS_PER_VALUE) {
      const ids = gone.slice(from, from + IDS_PER_VALUE).map(({ id }) => id);
      await storage.write(`${kind}/${ids[0]}`, ids);
    }
  }
}

/** @param {'spent' | 'revoked'} kind */
export const readGoneIds = async (storage, kind) =>
  (await storage.entries(`${kind}/`, Array.isArray)).flatMap(([, ids]) => ids);
