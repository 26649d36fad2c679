import { openServerCopy } from './serverCopy';

/**
 * Everything that the server has, deletions included, gathered page by page beside the copy that it will replace.
 * It is stored, so a pull that is cut short goes on from where it stopped.
 * @param {import('./scopedStorage').Storage} accountStorage
 */
export async function openFreshCopy(accountStorage) {
  const storage = accountStorage.within('incoming/');
  const copy = await openServerCopy(storage);
  if (copy.position().isDamaged) await copy.startAgain();

  return {
    cursor: () => copy.position().cursor,
    isWhole: () => Boolean(copy.position().syncedAt),

    /** All the pages as one reply. */
    asReply: () => ({ records: [...(copy.tables().entry?.values() ?? [])], cursor: copy.position().cursor }),

    async add({ records, cursor, more, restored }) {
      if (restored) await copy.startAgain();
      const entries = records.map((record) => ({ type: 'entry', id: record.id, data: record }));
      await copy.store({ records: entries, cursor, more }, more ? null : new Date().toISOString());
    },

    async clear() {
      await copy.startAgain();
      await storage.clear();
    },
  };
}
