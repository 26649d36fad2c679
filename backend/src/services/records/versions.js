// A record's version says when it was last written, by its owner's counter, and who knows of its edits.
import { deletionBy, editsAfter, RECORD_TYPES } from '@pahiya/core/records';
import { runSql } from '../../database.js';
import { columnsOf, sql } from '../sql.js';

export const findVersions = (db, ids) =>
  runSql(db, sql`SELECT ${columnsOf('RecordVersion')} FROM "RecordVersion" WHERE "id" = ANY (${ids})`);

/** By record id, the values that a change's author typed. One typed on half of a bill counts on the other half too. */
function typedByRecord(ops, tables) {
  const byRecord = new Map();
  const add = (id, values) => byRecord.set(id, { ...byRecord.get(id), ...values });
  for (const { type, id, typed } of ops) {
    const record = tables[type].get(id);
    if (!record) continue;
    // Whoever generates a record a second time knows that it exists, whenever the first was made.
    add(id, 'createdAt' in typed ? { ...typed, createdAt: record.createdAt } : typed);
    for (const { field, shares } of RECORD_TYPES[type].links.filter((link) => link.shares && record[link.field])) {
      const copied = Object.keys(shares).filter((own) => own in typed);
      add(record[field], Object.fromEntries(copied.map((own) => [shares[own], typed[own]])));
    }
  }
  return byRecord;
}

/** The versions of all that a change has written or deleted, numbered on from its owner's counter. */
export function versionsAfter({ ops, effects, after }, { tables, versions }, { owner, author }) {
  const typed = typedByRecord(ops, after);
  let counter = owner.syncCounter;
  function versionOf(type, id, record) {
    counter += 1;
    const before = tables[type].get(id);
    const write = { type, typed: typed.get(id) ?? {}, before };
    const edits = record
      ? editsAfter(before ? versions.get(id).edits : [], write, author, counter)
      : [deletionBy(author, counter)];
    return { id, ownerId: owner.id, type, counter, deleted: !record, edits };
  }
  // A page may end anywhere, so a record comes after those that it rests on, and goes before them.
  return [
    ...effects.flatMap(({ type, written }) => written.map((record) => versionOf(type, record.id, record))),
    ...effects.toReversed().flatMap(({ type, deleted }) => deleted.map((id) => versionOf(type, id))),
  ];
}
