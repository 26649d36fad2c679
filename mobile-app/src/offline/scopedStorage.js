/** JSON values under one prefix of the storage service. */
export function scopedStorage(storage, prefix) {
  const keys = async (start = '') => (await storage.keys(prefix + start)).map((key) => key.slice(prefix.length));
  const readMany = async (names) =>
    (await storage.read(names.map((name) => prefix + name))).map((text) => JSON.parse(text));
  const remove = async (names) => names.length && storage.remove(names.map((name) => prefix + name));
  return {
    keys,
    remove,
    read: async (name) => (await readMany([name]))[0],
    write: (name, value) => storage.write(prefix + name, JSON.stringify(value)),

    /** Every `[name, value]` whose name begins with `start`. */
    async entries(start) {
      const names = await keys(start);
      return (await readMany(names)).map((value, index) => {
        if (value === null) throw new Error(`A stored value could not be read: ${names[index]}`);
        return [names[index], value];
      });
    },
    clear: async (start) => remove(await keys(start)),
  };
}

/** All that this device keeps for one account. Signing out clears it. */
export const accountStorage = (storage, userId) => scopedStorage(storage, `account/${userId}/`);
