// The last state heard from the server, kept in buckets so that no stored value grows large.

const FORMAT = 1;
// A character takes up to three bytes, which keeps a bucket under 256 kB.
const BUCKET_CHARACTERS = 80_000;
const UNSYNCED = { format: FORMAT, cursor: 0, syncedAt: null };

const sizeOf = (value) => JSON.stringify(value).length + 1;
const measured = (bucket) => (bucket.size ??= sizeOf(bucket.records));

export async function openServerCopy(storage) {
  let position = (await storage.read('position')) ?? UNSYNCED;
  if (position.format > FORMAT) throw new Error('These records were stored by a newer version of Pahiya');

  let tables = {};
  let buckets = {};
  const unsaved = new Set();

  function addBucket(type, number, records = []) {
    const bucket = { type, number, records, size: undefined };
    (buckets[type] ??= []).push(bucket);
    return bucket;
  }

  // Searching for a changed record's bucket costs far less than indexing every record at each launch.
  function take(type, id) {
    const record = tables[type].get(id);
    if (!record) return undefined;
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
    tables[type].set(id, record);
    unsaved.add(bucket);
  }

  // Buckets with no cursor are left from a pull or a restart that was cut short. They will be pulled again.
  if (position.cursor === 0) await storage.clear('records/');
  const stored = (await storage.entries('records/')).map(([name, records]) => [...name.split('/').slice(1), records]);
  for (const [type, number, records] of stored.sort((a, b) => a[1] - b[1])) {
    const table = (tables[type] ??= new Map());
    records.forEach((record) => {
      // A kill while a record moved to a later bucket leaves it in both.
      if (table.has(record.id)) take(type, record.id);
      table.set(record.id, record);
    });
    addBucket(type, Number(number), records);
  }

  return {
    tables: () => tables,
    position: () => position,

    /** Stores a reply: its records, then its cursor, so that a kill in between repeats work and loses none. */
    async store({ records, cursor }, syncedAt = position.syncedAt) {
      if (position.cursor === 0 && !Object.keys(buckets).length) await storage.clear('records/');
      if (records.length) tables = { ...tables };
      for (const type of new Set(records.map((record) => record.type))) tables[type] = new Map(tables[type]);
      records.forEach(place);
      // Later buckets go first, so that a record that moved is in its new one before it leaves the old.
      for (const bucket of [...unsaved].sort((a, b) => b.number - a.number)) {
        await storage.write(`records/${bucket.type}/${bucket.number}`, bucket.records);
        unsaved.delete(bucket);
      }
      const reached = { format: FORMAT, cursor, syncedAt };
      await storage.write('position', reached);
      position = reached;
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
