import { reopeningDatabase } from './reopeningDatabase.web';

const STORE = 'values';
const HANDOVER_MS = 1500;

const withDatabase = reopeningDatabase('pahiya', (db) => db.createObjectStore(STORE));
let isOwner = false;

const change = (work) =>
  withDatabase(async (db) => {
    if (!isOwner) throw new Error('Another tab owns the store');
    const { store, done } = db.transaction(STORE, 'readwrite', { durability: 'strict' });
    await Promise.all([done, ...work(store)]);
  });

/** Keys that are read together are neighbours. One request for their range takes a third as long as one for each. */
async function readRange(store, keys) {
  const sorted = [...keys].sort();
  const range = IDBKeyRange.bound(sorted[0], sorted.at(-1));
  const [found, values] = await Promise.all([store.getAllKeys(range), store.getAll(range)]);
  const byKey = new Map(found.map((key, index) => [key, values[index]]));
  return keys.map((key) => byKey.get(key) ?? null);
}

/** Aborts after `ms`, unless the lock has been granted: a slow phone can run the timer before it hears of the grant. */
function signalIfStillWaiting(ms) {
  const controller = new AbortController();
  const abort = () => controller.abort();
  setTimeout(() => navigator.locks.query().then(({ pending }) => pending.length > 0 && abort(), abort), ms);
  return controller.signal;
}

export default {
  read: (keys) =>
    withDatabase((db) => {
      const { store } = db.transaction(STORE);
      if (keys.length > 1) return readRange(store, keys);
      return Promise.all(keys.map(async (key) => (await store.get(key)) ?? null));
    }),
  write: (key, value) => change((store) => [store.put(value, key)]),
  remove: (keys) => change((store) => keys.map((key) => store.delete(key))),
  keys: (prefix) => withDatabase((db) => db.getAllKeys(STORE, IDBKeyRange.bound(prefix, `${prefix}\uffff`))),

  /** One tab owns the store. Gives false if another has it, unless told to `takeOver`; that tab then hears `onLost`. */
  claim: ({ takeOver, onLost }) =>
    new Promise((resolve) => {
      if (isOwner) return resolve(true);
      // A page that is being reloaded can hold the lock for a moment longer.
      const options = takeOver ? { steal: true } : { signal: signalIfStillWaiting(HANDOVER_MS) };
      const hold = () => {
        isOwner = true;
        resolve(true);
        return new Promise(() => {});
      };
      return navigator.locks.request('pahiya-store', options, hold).catch(() => {
        if (!isOwner) return resolve(false);
        isOwner = false;
        return onLost();
      });
    }),
};
