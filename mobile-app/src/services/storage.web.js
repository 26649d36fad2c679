import { openDB } from 'idb';

const STORE = 'values';
const HANDOVER_MS = 1500;

let opening;
let isOwner = false;

function database() {
  opening ??= openDB('pahiya', 1, {
    upgrade: (db) => db.createObjectStore(STORE),
    terminated: () => (opening = undefined),
  }).catch((error) => {
    opening = undefined;
    throw error;
  });
  return opening;
}

async function change(work) {
  const db = await database();
  if (!isOwner) throw new Error('Another tab owns the store');
  const { store, done } = db.transaction(STORE, 'readwrite', { durability: 'strict' });
  await Promise.all([done, ...work(store)]);
}

export default {
  async read(keys) {
    const { store } = (await database()).transaction(STORE);
    return Promise.all(keys.map(async (key) => (await store.get(key)) ?? null));
  },
  write: (key, value) => change((store) => [store.put(value, key)]),
  remove: (keys) => change((store) => keys.map((key) => store.delete(key))),
  keys: async (prefix) => (await database()).getAllKeys(STORE, IDBKeyRange.bound(prefix, `${prefix}\uffff`)),

  /** One tab owns the store. Gives false if another has it, unless told to `takeOver`; that tab then hears `onLost`. */
  claim: ({ takeOver, onLost }) =>
    new Promise((resolve) => {
      if (isOwner) return resolve(true);
      // A page that is being reloaded can hold the lock for a moment longer.
      const options = takeOver ? { steal: true } : { signal: AbortSignal.timeout(HANDOVER_MS) };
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
