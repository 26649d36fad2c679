// Each account that reads a record has a version of it: when it was last written, by that account's counter, and who
// knows of its edits.
import { randomUUID } from 'node:crypto';
import { editsAfter, RECORD_TYPES, wholeEditBy } from '@pahiya/core/records';
import { runSql } from '../../database.js';
import { columnsOf, sql } from '../sql.js';
import { epochOf } from '../sync/cursor.js';
import { readerIdsOf } from './readers.js';
import { upsertInto } from './rows.js';

/** Every account's versions of some records. */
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

/**
 * The `versions` of all that a change has written or deleted, for each account that reads it or did, and the `counters`
 * that those accounts reach.
 */
export function versionsAfter({ ops, effects, after }, working, { circle, author }) {
  const { tables, versions: authors, othersVersions } = working;
  const typed = typedByRecord(ops, after);
  const counters = new Map([[circle.reader.id, circle.reader.syncCounter]]);
  const versions = [];

  function add(ownerId, version, editsAt = (counter) => [wholeEditBy(author, counter)]) {
    const counter = (counters.get(ownerId) ?? circle.accounts.get(ownerId).syncCounter) + 1;
    counters.set(ownerId, counter);
    versions.push({ deleted: false, revoked: false, ...version, ownerId, counter, edits: editsAt(counter) });
  }

  function addWritten(type, record) {
    const { id } = record;
    const before = tables[type].get(id);
    const readerIds = readerIdsOf(after, type, record);
    const formerIds = before ? readerIdsOf(tables, type, before) : [];
    const stored = before ? [authors.get(id), ...(othersVersions.get(id) ?? [])] : [];
    const write = { type, typed: typed.get(id) ?? {}, before, authorsEdits: stored[0]?.edits ?? [] };
    for (const readerId of readerIds) {
      const edits = stored.find(({ ownerId }) => ownerId === readerId)?.edits ?? [];
      if (before && !formerIds.includes(readerId)) add(readerId, { type, id });
      else add(readerId, { type, id }, (counter) => editsAfter(edits, write, author, counter));
    }
    for (const readerId of formerIds) {
      if (!readerIds.includes(readerId)) add(readerId, { type, id, deleted: true, revoked: true });
    }
  }

  function addDeleted(type, id) {
    const before = tables[type].get(id);
    const readerIds = before ? readerIdsOf(tables, type, before) : [circle.reader.id];
    for (const readerId of readerIds) add(readerId, { type, id, deleted: true });
  }

  // A page may end anywhere, so a record goes before whatever took it away, and comes after those that it rests on.
  for (const { type, deleted } of effects.toReversed()) deleted.forEach((id) => addDeleted(type, id));
  for (const { type, written } of effects) written.forEach((record) => addWritten(type, record));
  return { versions, counters };
}

/**
 * Stores a change's versions, and gives the accounts that it moved, each with its `syncCounter` and `syncEpoch`. Every
 * one of them gets an epoch, since each one's devices must notice a restore.
 */
export async function storeVersions(db, change, { versions, counters }) {
  const { authorId, appliedAt } = change;
  const moved = [...counters].map(([id, syncCounter]) => {
    const changeId = id === authorId ? change.id : randomUUID();
    return { id, changeId, syncCounter, syncEpoch: epochOf({ id: changeId, appliedAt }) };
  });
  await runSql(
    db,
    sql`WITH
      moved AS (
        SELECT * FROM json_to_recordset(${JSON.stringify(moved)}::json)
          AS ("id" uuid, "changeId" uuid, "syncCounter" integer, "syncEpoch" text)
      ),
      applied AS (
        INSERT INTO "AppliedChange" ("ownerId", "id", "appliedAt")
        SELECT "id", "changeId", ${appliedAt}::timestamptz FROM moved
      ),
      counted AS (
        UPDATE "User" u SET ("syncCounter", "syncEpoch") = (SELECT "syncCounter", "syncEpoch" FROM moved WHERE "id" = u."id")
        WHERE "id" = ANY (ARRAY(SELECT "id" FROM moved))
      )
      ${upsertInto('RecordVersion', versions, '"id", "ownerId"')}`,
  );
  return moved;
}
