import { mkdir, open, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';

export function createFolderStore(folder) {
  const fileOf = (key) => path.join(folder, key);
  return {
    async put(key, buffer) {
      await mkdir(path.dirname(fileOf(key)), { recursive: true });
      await writeFile(fileOf(key), buffer, { mode: 0o640, flush: true });
    },
    async get(key) {
      try {
        return (await open(fileOf(key))).createReadStream();
      } catch (error) {
        if (error.code === 'ENOENT') return null;
        throw error;
      }
    },
    remove: (keys) => Promise.all(keys.map((key) => rm(fileOf(key), { force: true }))),
  };
}
