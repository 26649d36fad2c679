/** The app's storage service, in memory. `values` is what it holds. */
export function memoryStorage(values = new Map()) {
  return {
    values,
    read: async (keys) => keys.map((key) => values.get(key) ?? null),
    write: async (key, value) => void values.set(key, value),
    remove: async (keys) => keys.forEach((key) => values.delete(key)),
    keys: async (prefix) => [...values.keys()].filter((key) => key.startsWith(prefix)),
    claim: async () => true,
  };
}
