// On Android, AsyncStorage deletes its whole database when one attempt to open it fails. So every value that exists
// only on this phone also has a safety copy in a file of its own, and comes back from there.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { Directory, File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';
import { noteProblem, StorageFailure } from '../offline/problems';
import { isServerCopyKey } from '../offline/scopedStorage';

const folder = new Directory(Paths.document, 'safety-copies');

// iCloud backs up files but not AsyncStorage, so on an iPhone the copies would bring a stale outbox to a new phone.
const needsSafetyCopy = (key) => Platform.OS === 'android' && !isServerCopyKey(key);

// A file's name is part of its URI, where a % would be decoded again.
const fileOf = (key) => new File(folder, encodeURIComponent(key).replaceAll('_', '%5F').replaceAll('%', '_'));
const keyOf = ({ name }) => decodeURIComponent(name.replaceAll('_', '%'));
const eraseSafetyCopy = (key) => fileOf(key).exists && fileOf(key).delete();

function writeSafetyCopy(key, value) {
  try {
    folder.create({ idempotent: true });
    fileOf(key).write(value);
  } catch (error) {
    // The value itself is stored, so its save has not failed. The next launch makes the copy.
    noteProblem(new StorageFailure(error), 'safetyCopy');
    eraseSafetyCopy(key);
  }
}

let storedKeys;

async function fillEachFromTheOther() {
  const stored = new Set(await AsyncStorage.getAllKeys());
  // A write empties its file first, and a kill can leave it so.
  const copied = new Set((folder.exists ? folder.list() : []).filter(({ size }) => size > 0).map(keyOf));
  const lost = [...copied].filter((key) => !stored.has(key));
  if (lost.length) await AsyncStorage.multiSet(lost.map((key) => [key, fileOf(key).textSync()]));
  for (const key of stored) {
    if (!copied.has(key) && needsSafetyCopy(key)) writeSafetyCopy(key, await AsyncStorage.getItem(key).catch(() => ''));
  }
  storedKeys = new Set([...stored, ...lost]);
}

let opening;

const onceOpen =
  (work) =>
  async (...input) => {
    opening ??= fillEachFromTheOther().catch((error) => {
      opening = undefined;
      throw error;
    });
    await opening;
    return work(...input);
  };

/** Text by key. `read` gives null for a key that is absent, and rejects when it cannot tell. */
export default {
  read: onceOpen((keys) => Promise.all(keys.map((key) => AsyncStorage.getItem(key)))),
  keys: onceOpen(async (prefix) => (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix))),

  write: onceOpen(async (key, value) => {
    try {
      await AsyncStorage.setItem(key, value);
    } catch (error) {
      // iOS keeps a value that it could not write, and stores it with the next, so a failed save would come back.
      if (!storedKeys.has(key)) await AsyncStorage.removeItem(key).catch(() => {});
      throw error;
    }
    storedKeys.add(key);
    if (needsSafetyCopy(key)) writeSafetyCopy(key, value);
  }),

  // The copies go first, or a kill in between would bring the values back.
  remove: onceOpen(async (keys) => {
    keys.forEach(eraseSafetyCopy);
    await AsyncStorage.multiRemove(keys);
    keys.forEach((key) => storedKeys.delete(key));
  }),

  // A phone runs one copy of the app, so the store is always its own.
  claim: async () => true,
};
