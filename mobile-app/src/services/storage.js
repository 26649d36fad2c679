import AsyncStorage from '@react-native-async-storage/async-storage';

/** Text by key. `read` gives null for a key that is absent, and rejects when it cannot tell. */
export default {
  read: (keys) => Promise.all(keys.map((key) => AsyncStorage.getItem(key))),
  write: (key, value) => AsyncStorage.setItem(key, value),
  remove: (keys) => AsyncStorage.multiRemove(keys),
  keys: async (prefix) => (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix)),
  // A phone runs one copy of the app, so the store is always its own.
  claim: async () => true,
};
