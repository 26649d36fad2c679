import { Directory, File, Paths } from 'expo-file-system';
import { Image } from 'expo-image';
import { API_URL } from '../constants/addresses';
import { mimeTypeOf } from './mimeTypes';

const namesIn = (folder) => (folder.exists ? folder.list().map(({ name }) => name) : []);
const erase = (entry) => entry.exists && entry.delete();

function moveTo(folder, name, file) {
  folder.create({ intermediates: true, idempotent: true });
  return file.move(new File(folder, name), { overwrite: true });
}

/**
 * One account's 'photos' or 'papers' on this device, by name. A permanent file outlives a restart; a cached one stays
 * only while there is room. `find` and `fetch` give a source for expo-image.
 */
function folderOf(accountId, kind = 'photos') {
  const permanent = new Directory(Paths.document, kind, accountId);
  const cached = new Directory(Paths.cache, kind, accountId);
  const copiesOf = (name) => [new File(permanent, name), new File(cached, name)];
  const uriOf = (name) => copiesOf(name).find(({ exists }) => exists)?.uri;

  function cache(name, content) {
    const file = new File(cached, name);
    cached.create({ intermediates: true, idempotent: true });
    file.create({ overwrite: true });
    file.write(content);
    return file;
  }

  return {
    list: async () => ({ permanent: namesIn(permanent), cached: namesIn(cached) }),
    add: async (name, uri) => moveTo(permanent, name, new File(uri)),
    // By way of the cache, so that a kill or a full disk leaves no half of a file to be taken for the whole.
    async write(name, bytes) {
      const file = cache(name, bytes);
      // Android writes as many bytes as fit, and reports no error.
      if (file.size !== bytes.length) throw new Error('The file was cut short');
      await moveTo(permanent, name, file);
    },
    /** `{ uri }` for text that is about to be handed to another app. */
    temporary: async (name, text) => cache(name, text),
    moveToCache: async (name) => moveTo(cached, name, new File(permanent, name)),
    remove: async (name) => copiesOf(name).forEach(erase),
    formPart: async (name) => ({ uri: uriOf(name), name, type: mimeTypeOf(name) }),

    async find(name) {
      const uri = uriOf(name);
      return uri && { uri };
    },

    /** A picture from the API. expo-image downloads and caches it, so one that it has needs no sign-in or network. */
    async fetch(api, path, { cacheAs }) {
      const uri = API_URL + path;
      return cacheAs && (await Image.getCachePathAsync(uri)) ? { uri } : { uri, headers: await api.headers() };
    },

    async clear() {
      [permanent, cached].forEach(erase);
      await Promise.all([Image.clearDiskCache(), Image.clearMemoryCache()]);
    },
  };
}

export default { folderOf };
