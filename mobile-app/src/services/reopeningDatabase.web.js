import { openDB } from 'idb';

/**
 * Gives `withDatabase(work)`, which runs `work(db)` on an IndexedDB database. Safari drops a background tab's
 * connection without a word, so work that fails runs once more on a new one, and must be safe to repeat.
 */
export function reopeningDatabase(name, upgrade) {
  let opening;

  async function attempt(work) {
    const connection = (opening ??= openDB(name, 1, { upgrade }));
    try {
      return await work(await connection);
    } catch (error) {
      if (opening === connection) opening = undefined;
      connection.then((db) => db.close()).catch(() => {});
      throw error;
    }
  }

  return (work) => attempt(work).catch(() => attempt(work));
}
