import { linksSetBy, ownFields, RECORD_TYPES, recordsOf } from '@pahiya/core/records';

const differing = (fields, other) =>
  Object.fromEntries(
    Object.entries(fields).filter(([name, value]) => JSON.stringify(value) !== JSON.stringify(other[name])),
  );

/**
 * The ops that give a server restored from a backup what this device had heard since that backup.
 * `known` is the device's tables, and `restored` is every record and tombstone that the server has now.
 */
export function opsLostInRestore(known, restored) {
  const onServer = new Map(restored.map((record) => [record.id, record]));
  const creations = [];
  const edits = [];
  let heardUntil = '';

  for (const [type, { defaults }] of Object.entries(RECORD_TYPES)) {
    for (const record of recordsOf(known[type])) {
      if (record.updatedAt > heardUntil) heardUntil = record.updatedAt;
      const { id } = record;
      const fields = ownFields(type, record);
      let theirs = onServer.get(id)?.data;
      if (!onServer.has(id)) {
        // An optional link may name a record that comes later, so it is set once all of them exist.
        const optional = linksSetBy({ type, set: fields }).filter(({ cascade }) => !cascade);
        theirs = { ...fields, ...Object.fromEntries(optional.map(({ field }) => [field, defaults[field]])) };
        creations.push({ type, id, set: theirs, create: true });
      }
      const set = theirs && !(theirs.updatedAt >= record.updatedAt) ? differing(fields, theirs) : {};
      if (Object.keys(set).length) edits.push({ type, id, set });
    }
  }

  // A record that the device must have heard of, yet lacks, was deleted after the backup.
  const deletions = restored
    .filter(({ type, id, data }) => type in RECORD_TYPES && data?.updatedAt < heardUntil && !known[type]?.has(id))
    .map(({ type, id }) => ({ type, id, delete: true }));
  return [...creations, ...edits, ...deletions];
}
