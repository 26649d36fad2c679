import { mkdir, open, rename, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';

export function createFolderStore(folder) {
  const fileOf = (key) => path.join(folder, key);
  const draftOf = (key) => `${fileOf(key)}.part`;
  return {
    async put(key, buffer) {
      await mkdir(path.dirname(fileOf(key)), { recursive: true });
      // A crash or a full disk must not damage the file that this replaces.
      await writeFile(draftOf(key), buffer, { mode: 0o640, flush: true });
      await rename(draftOf(key), fileOf(key));
    },
    async get(key) {
      try {
        return (await open(fileOf(key))).createReadStream();
      } catch (error) {
        if (error.code === 'ENOENT') return null;
        throw error;
      }
    },
    remove: (keys) => Promise.all([...keys.map(fileOf), ...keys.map(draftOf)].map((file) => rm(file, { force: true }))),
  };
}
