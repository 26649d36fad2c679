// The last state heard from the server, stored in buckets so that no value grows large.
import { copyTable, RECORD_TYPES, tableOf } from '@pahiya/core/records';
import { withKnownValues } from '@pahiya/core/sync';

const FORMAT = 2;
// A character takes up to three bytes, which keeps a bucket under 256 kB.
const BUCKET_CHARACTERS = 80_000;

/**
 * @typedef {object} Position
 * @property {number} format
 * @property {0 | string} cursor
 * @property {0 | string} seen The cursor of the last pull that reached its end.
 * @property {?string} syncedAt When the copy last matched the server. Null until it is whole.
 * @property {number} [bucketCount] How many buckets had been stored, so that a lost one is noticed.
 * @property {true} [isDamaged] What is left of the copy is shown, but nothing is added to it until it is replaced.
 */
const UNSYNCED = { format: FORMAT, cursor: 0, seen: 0, syncedAt: null };
const DAMAGED = { ...UNSYNCED, isDamaged: true };

const isPosition = ({ format, cursor, syncedAt }) =>
  Number.isInteger(format) &&
  (cursor === 0 || typeof cursor === 'string') &&
  (syncedAt === null || Date.parse(syncedAt) > 0);
const isBucket = (records) => records.every(({ id }) => typeof id === 'string');

const sizeOf = (value) => JSON.stringify(value).length + 1;
const measured = (bucket) => (bucket.size ??= sizeOf(bucket.records));

// Written in this order, no kill leaves a deleted vehicle's entries on show, or a record that moved in neither bucket.
const TYPES = Object.keys(RECORD_TYPES);
const lastFirst = (a, b) => TYPES.indexOf(b.type) - TYPES.indexOf(a.type) || b.number - a.number;

export async function openServerCopy(storage) {
  let position = await storage.read('position', isPosition);
  if (position?.format > FORMAT) throw new Error('These records were stored by a newer version of Pahiya');

  let tables = {};
  let buckets = {};
  const unsaved = new Set();
  // For the few records that `tables` holds with 'other' in place of an unknown value: the record as it came.
  const originals = new WeakMap();

  function show(type, record) {
    const readable = withKnownValues(type, record);
    if (readable !== record) originals.set(readable, record);
    tables[type].set(record.id, readable);
  }

  function addBucket(type, number, records = []) {
    const bucket = { type, number, records, size: undefined };
    (buckets[type] ??= []).push(bucket);
    return bucket;
  }

  // Searching for a changed record's bucket costs far less than indexing every record at each launch.
  function take(type, id) {
    const readable = tables[type].get(id);
    if (!readable) return undefined;
    const record = originals.get(readable) ?? readable;
    const home = buckets[type].find(({ records }) => records.includes(record));
    home.size = measured(home) - sizeOf(record);
    home.records.splice(home.records.indexOf(record), 1);
    unsaved.add(home);
    return home;
  }

  function place({ type, id, data }) {
    const home = take(type, id);
    if (!data) {
      tables[type].delete(id);
      return;
    }
    const record = { ...data, id };
    const size = sizeOf(record);
    const last = buckets[type]?.at(-1);
    const bucket =
      [home, last].find((one) => one && measured(one) + size <= BUCKET_CHARACTERS) ??
      addBucket(type, (last?.number ?? 0) + 1);
    bucket.size = measured(bucket) + size;
    bucket.records.push(record);
    show(type, record);
    unsaved.add(bucket);
  }

  // Buckets with no cursor are left from a pull or a restart that was cut short. They will be pulled again.
  if (position?.cursor === 0 && !position.isDamaged) await storage.clear('records/');
  const [names, entries] = await Promise.all([storage.keys('records/'), storage.entries('records/', isBucket)]);
  const stored = entries.map(([name, records]) => [...name.split('/').slice(1), records]);
  position ??= names.length ? DAMAGED : UNSYNCED;
  // Format 1 has no `seen`.
  position = { seen: position.syncedAt ? position.cursor : 0, ...position };
  if (stored.length < Math.max(names.length, position.bucketCount ?? 0)) position = DAMAGED;

  for (const [type, number, records] of stored.sort((a, b) => a[1] - b[1])) {
    const table = (tables[type] ??= new Map());
    records.forEach((record) => {
      // A kill while a record moved to a later bucket leaves it in both.
      if (table.has(record.id)) take(type, record.id);
      show(type, record);
    });
    addBucket(type, Number(number), records);
  }

  return {
    tables: () => tables,
    position: () => position,

    /** The tables exactly as the server sent them. */
    storedTables: () =>
      Object.fromEntries(
        Object.entries(buckets).map(([type, own]) => [type, tableOf(own.flatMap(({ records }) => records))]),
      ),

    /** Stores a reply: its records, then its cursor, so that a kill in between repeats work and loses none. */
    async store({ records, cursor, more }, syncedAt = position.syncedAt) {
      if (position.cursor === 0 && !Object.keys(buckets).length) await storage.clear('records/');
      if (records.length) tables = { ...tables };
      for (const type of new Set(records.map((record) => record.type))) tables[type] = copyTable(tables[type]);
      records.forEach(place);
      for (const bucket of [...unsaved].sort(lastFirst)) {
        await storage.write(`records/${bucket.type}/${bucket.number}`, bucket.records);
        unsaved.delete(bucket);
      }
      const seen = more ? position.seen : cursor;
      const reached = { format: FORMAT, cursor, seen, syncedAt, bucketCount: Object.values(buckets).flat().length };
      await storage.write('position', reached);
      position = reached;
    },

    async markDamaged() {
      await storage.write('position', DAMAGED);
      position = DAMAGED;
    },

    async startAgain() {
      await storage.write('position', UNSYNCED);
      position = UNSYNCED;
      tables = {};
      buckets = {};
      unsaved.clear();
    },
  };
}
