import { readdir } from 'node:fs/promises';

/** The default exports of a folder's modules, in name order. Its index and subfolders are left alone. */
export async function loadFolder(folder) {
  const names = (await readdir(folder)).filter((name) => name.endsWith('.js') && name !== 'index.js').sort();
  return Promise.all(names.map(async (name) => (await import(new URL(name, folder).href)).default));
}
