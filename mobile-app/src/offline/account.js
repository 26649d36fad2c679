import { packChanges } from './batches';
import { createExchange } from './exchange';
import { openLedger } from './ledger';
import { kindOf } from './problems';
import { createRetrier } from './retrier';
import { accountStorage } from './scopedStorage';

export const UNDO_MS = 6000;

function createListeners() {
  const listeners = new Set();
  return {
    add(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    tell: () => Promise.all([...listeners].map((listener) => listener())),
  };
}

/**
 * Opens one account's records on this device, and keeps them in step with the server.
 * `state` holds `tables`, the outbox's `changes`, `syncedAt`, `isSyncing`, the last `failure` and unsent `uploads`.
 */
export async function openAccount({ userId, storage: deviceStorage, api, newId, now = () => new Date() }) {
  const storage = accountStorage(deviceStorage, userId);
  const ledger = await openLedger({ storage, newId, now });
  const { state } = ledger;
  const undoTimers = new Map();
  const [synced, cleared] = [createListeners(), createListeners()];
  const exchange = createExchange({ ledger, api, isUndoable: ({ id }) => undoTimers.has(id) });

  const syncer = createRetrier('sync', async () => {
    state.setState({ isSyncing: true });
    try {
      await exchange().finally(ledger.catchUp);
      state.setState({ isSyncing: false, failure: null });
    } catch (error) {
      state.setState({ isSyncing: false, failure: kindOf(error) });
      throw error;
    }
    synced.tell();
  });

  const thenSync =
    (work) =>
    async (...input) => {
      const result = await work(...input);
      syncer.run();
      return result;
    };

  function holdForUndo({ id }) {
    const release = () => undoTimers.delete(id) && syncer.run();
    undoTimers.set(id, setTimeout(release, UNDO_MS));
  }

  function close() {
    syncer.stop();
    undoTimers.forEach(clearTimeout);
    return ledger.close();
  }

  state.setState({ isSyncing: false, failure: null, uploads: {} });
  return {
    id: userId,
    state,
    api,
    storage,
    newId,
    close,
    sync: syncer.run,
    preview: ledger.preview,
    lostWith: ledger.lostWith,
    usedIds: ledger.usedIds,
    retry: thenSync(ledger.retry),
    discard: thenSync(ledger.discard),
    moveToVehicle: thenSync(ledger.moveToVehicle),

    /** Stores one user action as one change. An `undoable` one is not sent until its undo has run out. */
    save: thenSync((ops, { undoable } = {}) => ledger.add(ops, undoable ? holdForUndo : undefined)),

    /** Stores more than one change holds. `groups` are lists of ops that must stay together. */
    saveMany: thenSync(async (groups, onProgress) => {
      const changes = packChanges(groups);
      for (const [index, ops] of changes.entries()) {
        await ledger.add(ops);
        onProgress?.((index + 1) / changes.length);
      }
    }),

    /** Takes an undoable change back. Gives false if it is too late. */
    undo: thenSync(async ({ id }) => {
      if (!undoTimers.has(id)) return false;
      clearTimeout(undoTimers.get(id));
      await ledger.discard(id).finally(() => undoTimers.delete(id));
      return true;
    }),

    /** For the queues that follow records up ('tracks', 'photos'): when to try, what is unsent, and when to wipe. */
    onSynced: synced.add,
    onClear: cleared.add,
    countUploads: (kind, count) => state.setState(({ uploads }) => ({ uploads: { ...uploads, [kind]: count } })),

    /** Wipes the account from this device. The cursor goes first, so that a kill leaves no part taken for the whole. */
    async clear() {
      await cleared.tell();
      await close();
      await storage.remove(['position']);
      await storage.clear();
    },
  };
}
