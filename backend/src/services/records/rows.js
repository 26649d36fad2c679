import { RECORD_TYPES } from '@pahiya/core/records';
import { runSql } from '../../database.js';
import { columnsOf, insertInto, raw, sql } from '../sql.js';
import { readableBy } from './readers.js';

export const tableNameOf = (type) => `${type[0].toUpperCase()}${type.slice(1)}`;

const quotedTable = (type) => raw(`"${tableNameOf(type)}"`);

/** The start of a query for whole records of a type. */
export const selectRecords = (type) => sql`SELECT ${columnsOf(tableNameOf(type))} FROM ${quotedTable(type)}`;

export const findRecords = (db, type, ids) => runSql(db, sql`${selectRecords(type)} WHERE "id" = ANY (${ids})`);

export async function countAgainstLimit(db, type, ownerId) {
  const isCounted = raw(RECORD_TYPES[type].fields.soldOn ? '"soldOn" IS NULL' : 'true');
  const [{ count }] = await runSql(
    db,
    sql`SELECT count(*)::int FROM ${quotedTable(type)} WHERE "ownerId" = ${ownerId} AND ${isCounted}`,
  );
  return count;
}

/** The records that a reader sees whose link `field` names one of `ids`. */
export function findLinkedRecords(db, reader, { type, field, ids, limit = null }) {
  const { isList } = RECORD_TYPES[type].links.find((link) => link.field === field);
  const names = isList ? sql`&& ${ids}::uuid[]` : sql`= ANY (${ids})`;
  return runSql(
    db,
    sql`${selectRecords(type)} WHERE ${readableBy(reader, type)} AND ${raw(`"${field}"`)} ${names} LIMIT ${limit}`,
  );
}

/** A statement that inserts or replaces whole rows. It leaves unknown columns alone. */
export const upsertInto = (table, rows, key = '"id"') => sql`
  ${insertInto(table, rows)}
  ON CONFLICT (${raw(key)}) DO UPDATE SET (${columnsOf(table)}) = (${columnsOf(table, 'EXCLUDED')})`;

/** Stores records, and gives them as stored. It leaves out any whose id belongs to none of `ownerIds`. */
export function storeRecords(db, type, records, ownerIds) {
  const table = tableNameOf(type);
  return runSql(
    db,
    sql`${upsertInto(table, records)} WHERE ${quotedTable(type)}."ownerId" = ANY (${ownerIds}) RETURNING ${columnsOf(table)}`,
  );
}

export const deleteRecords = (db, type, ids) =>
  runSql(db, sql`DELETE FROM ${quotedTable(type)} WHERE "id" = ANY (${ids})`);
