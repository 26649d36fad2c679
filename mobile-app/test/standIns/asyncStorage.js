// The native side of AsyncStorage: SQLite on Android, and on iOS a manifest in memory that is written out whole.
import { Buffer } from 'node:buffer';
import { disk } from './disk';
import { IS_ANDROID } from './platform';

const MOST_ROW_BYTES = IS_ANDROID ? 2 * 2 ** 20 : Infinity;
const FULL = { message: IS_ANDROID ? 'database or disk is full (code 13)' : 'Failed to write manifest file.' };

const values = new Map();

const callingBack =
  (work) =>
  (...input) =>
    void Promise.resolve().then(() => input.at(-1)(...work(input[0])));

export const asyncStorageModule = {
  getAllKeys: callingBack(() => [null, [...values.keys()]]),

  // Android stores a larger row, and then cannot read it.
  multiGet: callingBack((keys) =>
    keys.some((key) => Buffer.byteLength(values.get(key) ?? '') > MOST_ROW_BYTES)
      ? [{ message: 'Row too big to fit into CursorWindow' }]
      : [null, keys.map((key) => [key, values.get(key) ?? null])],
  ),

  multiSet: callingBack((pairs) => {
    const fits = Buffer.byteLength(pairs.join()) <= disk.freeBytes;
    if (fits || !IS_ANDROID) pairs.forEach(([key, value]) => values.set(key, value));
    return fits ? [] : [FULL];
  }),

  multiRemove: callingBack((keys) => {
    keys.forEach((key) => values.delete(key));
    return IS_ANDROID || disk.freeBytes ? [] : [FULL];
  }),

  clear: callingBack(() => {
    values.clear();
    return [];
  }),
};
