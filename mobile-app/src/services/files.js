import { Directory, File, Paths } from 'expo-file-system';
import { Image } from 'expo-image';
import { API_URL } from '../constants/addresses';

const namesIn = (folder) => (folder.exists ? folder.list().map(({ name }) => name) : []);
const erase = (entry) => entry.exists && entry.delete();

function moveTo(folder, name, file) {
  folder.create({ intermediates: true, idempotent: true });
  return file.move(new File(folder, name), { overwrite: true });
}

/**
 * One account's pictures on this device, by name. A kept one outlives a restart; one that was let go stays only
 * while there is room. `find` and `fetch` give a source for expo-image.
 */
function folderOf(accountId) {
  const [kept, spare] = [Paths.document, Paths.cache].map((root) => new Directory(root, 'photos', accountId));
  const copiesOf = (name) => [new File(kept, name), new File(spare, name)];
  const uriOf = (name) => copiesOf(name).find(({ exists }) => exists)?.uri;

  return {
    list: async () => ({ kept: namesIn(kept), spare: namesIn(spare) }),
    keep: async (name, uri) => moveTo(kept, name, new File(uri)),
    letGo: async (name) => moveTo(spare, name, new File(kept, name)),
    remove: async (name) => copiesOf(name).forEach(erase),
    formPart: async (name) => ({ uri: uriOf(name), name, type: 'image/jpeg' }),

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
      [kept, spare].forEach(erase);
      await Promise.all([Image.clearDiskCache(), Image.clearMemoryCache()]);
    },
  };
}

export default { folderOf };
