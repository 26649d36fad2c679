import { ApiFailure } from '../api/request';
import { openDrafts } from './drafts';
import { createExchange, isSetAside } from './exchange';
import { openLedger } from './ledger';
import { kindOf } from './problems';
import { createRetrier } from './retrier';
import { accountStorage } from './scopedStorage';
import { createSyncLink } from './syncLink';

export const UNDO_MS = 6000;
export const UPLOAD_KINDS = ['tracks', 'photos', 'copies'];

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
 * @typedef {object} AccountState
 * @property {Object<string, Map<string, object>>} tables The server's records with the outbox laid over them.
 * @property {string | 0} seen The cursor of the last whole pull that `tables` show.
 * @property {object[]} changes The outbox, each change with its `status`.
 * @property {number} damagedChanges Unsent changes that could not be read.
 * @property {Object<string, number>} uploads Unsent files, for each of the `UPLOAD_KINDS` whose queue has counted them.
 * @property {?string} syncedAt Null while the device lacks a whole copy of the server's records.
 * @property {{ me: string, fuelPrices: string }} [stamps] From the last sync. Each changes with what it names.
 * @property {boolean} isSyncing
 * @property {?{ left: number, total: number }} progress In entries, while a sync needs more than one request.
 * @property {?string} failure The kind of error that ended the last sync: see `kindOf`.
 *
 * @typedef {Awaited<ReturnType<typeof openAccount>>} Account
 */

/**
 * Opens one account's records on this device, and keeps them in step with the server.
 * @param {object} options
 * @param {string} options.userId
 * @param {object} options.storage The device's storage service.
 * @param {import('../api/request').Api} options.api The API as this account.
 * @param {() => string} options.newId
 * @param {string} [options.release] The app's release, such as 1.2.0.
 * @param {() => Date} [options.now]
 * @param {(sync: Function) => void} [options.afterSave] Chooses the moment at which a save starts its sync.
 */
export async function openAccount({
  userId,
  storage: deviceStorage,
  api,
  newId,
  release,
  now = () => new Date(),
  afterSave = (sync) => sync(),
}) {
  const storage = accountStorage(deviceStorage, userId);
  const [ledger, drafts] = await Promise.all([openLedger({ userId, storage, newId, now }), openDrafts(storage)]);
  const { state } = ledger;
  const undoTimers = new Map();
  const synced = createListeners();
  const cleared = createListeners();
  const link = createSyncLink({ api, release });

  function onProgress({ done, left }) {
    syncer.resetBackoff();
    const { progress, failure } = state.getState();
    if (!left && !progress && !failure) return;
    const total = Math.max(progress?.total ?? 0, done + left);
    state.setState({ failure: null, progress: left ? { left, total } : null });
  }

  const exchange = createExchange({ ledger, link, storage, onProgress, isUndoable: ({ id }) => undoTimers.has(id) });

  const syncer = createRetrier('sync', async () => {
    state.setState({ isSyncing: true });
    try {
      await exchange.run().finally(ledger.catchUp);
      state.setState({ isSyncing: false, failure: null, progress: null });
    } catch (error) {
      state.setState({ isSyncing: false, failure: kindOf(error) });
      throw error;
    }
    synced.tell();
    // All else has gone up. Failing now has the retrier come back for these.
    if (state.getState().changes.some(isSetAside)) throw new ApiFailure({ code: 'serverFault' });
  });

  const thenSync =
    (work) =>
    async (...input) => {
      const result = await work(...input);
      afterSave(syncer.run);
      return result;
    };

  function holdForUndo({ id }) {
    const send = () => undoTimers.delete(id) && syncer.run();
    undoTimers.set(id, setTimeout(send, UNDO_MS));
  }

  function close() {
    syncer.stop();
    undoTimers.forEach(clearTimeout);
    return Promise.all([drafts.close(), ledger.close()]);
  }

  state.setState({ isSyncing: false, failure: null, progress: null, uploads: {} });
  return {
    id: userId,
    /** @type {import('zustand').StoreApi<AccountState>} */
    state,
    api,
    drafts,
    storage,
    newId,
    close,
    sync: syncer.run,

    /** For an owner who asks: gives up a request that may be hanging, and checks the device's copy as well. */
    syncNow() {
      link.interrupt();
      exchange.askForCheck();
      return syncer.run();
    },

    dismissDamagedChanges: ledger.dismissDamagedChanges,
    preview: ledger.preview,
    lostWith: ledger.lostWith,
    usedIds: ledger.usedIds,
    retry: thenSync(ledger.retry),
    discard: thenSync(ledger.discard),
    insist: thenSync(ledger.insist),
    lastKnown: ledger.lastKnown,

    /** Stores one user action as one change. An `undoable` one is not sent until its undo has run out. */
    save: thenSync((ops, { undoable, ...options } = {}) =>
      ledger.add(ops, { ...options, beforeStoring: undoable ? holdForUndo : undefined }),
    ),

    /** Stores more than one change holds. `groups` are lists of ops that must stay together. */
    saveMany: thenSync(ledger.addMany),

    /** Takes an undoable change back. Gives false if it is too late. */
    undo: thenSync(async ({ id }) => {
      if (!undoTimers.has(id)) return false;
      clearTimeout(undoTimers.get(id));
      await ledger.discard(id).finally(() => undoTimers.delete(id));
      return true;
    }),

    /** For the queues that follow records up: when to try, what is unsent, and when to wipe. */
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
