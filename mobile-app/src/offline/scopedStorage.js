import { noteProblem, orStorageFailure } from './problems';

/**
 * @typedef {object} Storage JSON values by name. A value is *damaged* if it does not parse, or if `isSound` throws or
 * gives false. A damaged value is logged and reads as absent, so that none can stop the app from opening.
 * @property {(name: string, isSound?: Function) => Promise<any>} read Null if absent.
 * @property {(start: string, isSound?: Function) => Promise<[string, any][]>} entries Those whose name begins so.
 * @property {(start?: string) => Promise<string[]>} keys Damaged values' names too.
 * @property {(name: string, value: any) => Promise<void>} write
 * @property {(names: string[]) => Promise<void>} remove
 * @property {(start?: string) => Promise<void>} clear
 * @property {(start: string) => Storage} within
 */

export const isObject = (value) => typeof value === 'object' && value !== null && !Array.isArray(value);

/** Whether a key holds a copy of the server's records, which can be fetched again. All else exists only here. */
export const isServerCopyKey = (key) => /^account\/[^/]+\/(position$|records\/|incoming\/)/.test(key);

function parse(name, text, isSound = (value) => value !== null) {
  try {
    const value = JSON.parse(text);
    if (isSound(value)) return value;
    throw new Error('Not what was stored');
  } catch {
    noteProblem(Object.assign(new Error(), { name: 'DamagedValue', stack: '' }), name.split('/')[0]);
    return null;
  }
}

/** @returns {Storage} The values under one prefix of the storage service. */
export function scopedStorage(service, prefix) {
  const call = (method, ...input) => orStorageFailure((async () => service[method](...input))());
  const keys = async (start = '') => (await call('keys', prefix + start)).map((key) => key.slice(prefix.length));
  const keysOf = (names) => names.map((name) => prefix + name);
  const readTexts = (names) => call('read', keysOf(names));
  const remove = async (names) => names.length && call('remove', keysOf(names));

  // A value that cannot be read beside others that can is damaged. If none can be, the fault is the store's.
  async function readSingly(names, failure) {
    const texts = await Promise.all(names.map((name) => readTexts([name]).catch(() => [null])));
    if (texts.flat().every((text) => text === null)) throw failure;
    return texts.flat();
  }

  return {
    keys,
    remove,
    write: async (name, value) => call('write', prefix + name, JSON.stringify(value)),
    clear: async (start) => remove(await keys(start)),
    within: (start) => scopedStorage(service, prefix + start),

    async read(name, isSound) {
      const [text] = await readTexts([name]);
      return text === null ? null : parse(name, text, isSound);
    },

    async entries(start, isSound) {
      const names = await keys(start);
      if (!names.length) return [];
      const texts = await readTexts(names).catch((failure) => readSingly(names, failure));
      return names
        .map((name, index) => [name, parse(name, texts[index], isSound)])
        .filter(([, value]) => value !== null);
    },
  };
}

/** All that this device stores for one account. Signing out clears it. */
export const accountStorage = (service, userId) => scopedStorage(service, `account/${userId}/`);

export async function storedAccountIds(service) {
  const names = await scopedStorage(service, 'account/').keys();
  return [...new Set(names.map((name) => name.split('/')[0]))];
}
