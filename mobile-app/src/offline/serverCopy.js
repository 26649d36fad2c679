// The last state heard from the server, kept in buckets so that no stored value grows large.

const FORMAT = 1;
// A character takes up to three bytes, which keeps a bucket under 256 kB.
const BUCKET_CHARACTERS = 80_000;
const UNSYNCED = { format: FORMAT, cursor: 0, syncedAt: null };

const sizeOf = (value) => JSON.stringify(value).length + 1;

export async function openServerCopy(kept) {
  let position = (await kept.read('position')) ?? UNSYNCED;
  if (position.format > FORMAT) throw new Error('These records were stored by a newer version of Pahiya');

  let tables = {};
  const lastBuckets = new Map();
  const homes = new Map();
  const unsaved = new Set();

  function addBucket(type, number) {
    const bucket = { type, number, ids: new Set(), size: undefined };
    lastBuckets.set(type, bucket);
    return bucket;
  }

  const contentsOf = ({ type, ids }) => [...ids].map((id) => tables[type].get(id));
  const measured = (bucket) => (bucket.size ??= sizeOf(contentsOf(bucket)));

  function take(id) {
    const home = homes.get(id);
    if (!home) return undefined;
    home.size = measured(home) - sizeOf(tables[home.type].get(id));
    home.ids.delete(id);
    homes.delete(id);
    unsaved.add(home);
    return home;
  }

  function put(bucket, record) {
    tables[bucket.type].set(record.id, record);
    bucket.ids.add(record.id);
    homes.set(record.id, bucket);
  }

  function place({ type, id, data }) {
    const home = take(id);
    if (!data) {
      tables[type].delete(id);
      return;
    }
    const record = { ...data, id };
    const size = sizeOf(record);
    const last = lastBuckets.get(type);
    const bucket =
      [home, last].find((one) => one && measured(one) + size <= BUCKET_CHARACTERS) ??
      addBucket(type, (last?.number ?? 0) + 1);
    bucket.size = measured(bucket) + size;
    put(bucket, record);
    unsaved.add(bucket);
  }

  // Buckets with no cursor are left from a pull or a restart that was cut short. They will be pulled again.
  if (position.cursor === 0) await kept.clear('records/');
  const stored = (await kept.entries('records/')).map(([name, records]) => [...name.split('/').slice(1), records]);
  for (const [type, number, records] of stored.sort((a, b) => a[1] - b[1])) {
    tables[type] ??= new Map();
    const bucket = addBucket(type, Number(number));
    for (const record of records) {
      // A kill while a record moved to a later bucket leaves it in both.
      take(record.id);
      put(bucket, record);
    }
  }

  return {
    tables: () => tables,
    position: () => position,

    /** Stores a reply: its records, then its cursor, so that a kill in between repeats work and loses none. */
    async store({ records, cursor }, syncedAt = position.syncedAt) {
      if (position.cursor === 0 && !homes.size) await kept.clear('records/');
      if (records.length) tables = { ...tables };
      for (const type of new Set(records.map((record) => record.type))) tables[type] = new Map(tables[type]);
      records.forEach(place);
      for (const bucket of unsaved) {
        await kept.write(`records/${bucket.type}/${bucket.number}`, contentsOf(bucket));
        unsaved.delete(bucket);
      }
      const reached = { format: FORMAT, cursor, syncedAt };
      await kept.write('position', reached);
      position = reached;
    },

    async startAgain() {
      await kept.write('position', UNSYNCED);
      position = UNSYNCED;
      tables = {};
      [lastBuckets, homes, unsaved].forEach((collection) => collection.clear());
    },
  };
}
