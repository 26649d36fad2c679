import { mimeTypeOf } from './mimeTypes';
import { reopeningDatabase } from './reopeningDatabase.web';

const PERMANENT = 'kept';
const CACHE = 'spare';
const STORES = [PERMANENT, CACHE];
const MAX_CACHED_FILES = 1000;

// An address holds its file in memory until it is revoked, which is done once nothing holds its source.
const addresses = new FinalizationRegistry((uri) => URL.revokeObjectURL(uri));

const withDatabase = reopeningDatabase('pahiya-photos', (db) => {
  db.createObjectStore(PERMANENT);
  db.createObjectStore(CACHE).createIndex('savedAt', 'savedAt');
});

const blobOf = (bytes, type) => new Blob([bytes], { type });

function sourceOf(bytes, type) {
  const source = { uri: URL.createObjectURL(blobOf(bytes, type)) };
  addresses.register(source, source.uri);
  return source;
}

const putInCache = (key, bytes) =>
  withDatabase(async (db) => {
    await db.put(CACHE, { bytes, savedAt: Date.now() }, key);
    if ((await db.count(CACHE)) <= MAX_CACHED_FILES) return;
    const oldest = await db.getAllKeysFromIndex(CACHE, 'savedAt', null, MAX_CACHED_FILES / 10);
    await Promise.all(oldest.map((old) => db.delete(CACHE, old)));
  });

const inEachStore = (work) => withDatabase((db) => Promise.all(STORES.map(async (store) => work(db, store))));

// Files are stored as bytes, since Safari's private windows refuse to store a Blob.
function folderOf(accountId, kind = 'photos') {
  let isCleared = false;
  const folder = kind === 'photos' ? accountId : `${accountId}/${kind}`;
  const keyOf = (name) => [folder, name];
  const everything = IDBKeyRange.bound(keyOf(''), keyOf('\uffff'));
  const read = async (name) => (await inEachStore((db, store) => db.get(store, keyOf(name)))).find(Boolean)?.bytes;
  const write = (name, bytes) =>
    withDatabase((db) => {
      const { store, done } = db.transaction(PERMANENT, 'readwrite', { durability: 'strict' });
      return Promise.all([store.put({ bytes }, keyOf(name)), done]);
    });

  return {
    async list() {
      const keys = await inEachStore((db, store) => db.getAllKeys(store, everything));
      const [permanent, cached] = keys.map((list) => list.map(([, name]) => name));
      return { permanent, cached };
    },
    write,
    add: async (name, blob) => write(name, await blob.arrayBuffer()),
    temporary: async (name, text) => sourceOf(text, mimeTypeOf(name)),
    async moveToCache(name) {
      await putInCache(keyOf(name), await read(name));
      await withDatabase((db) => db.delete(PERMANENT, keyOf(name)));
    },
    remove: (name) => inEachStore((db, store) => db.delete(store, keyOf(name))),
    formPart: async (name) => blobOf(await read(name), mimeTypeOf(name)),

    async find(name) {
      const bytes = await read(name);
      return bytes && sourceOf(bytes, mimeTypeOf(name));
    },
    async fetch(api, path, { cacheAs, signal }) {
      const blob = await api.get(path, undefined, { responseType: 'blob', timeout: 120_000, signal });
      const bytes = await blob.arrayBuffer();
      // A picture that there is no room for is still shown.
      if (cacheAs && !isCleared) await putInCache(keyOf(cacheAs), bytes).catch(() => {});
      return sourceOf(bytes, 'image/jpeg');
    },
    clear() {
      isCleared = true;
      return inEachStore((db, store) => db.delete(store, everything));
    },
  };
}

export default { folderOf };
