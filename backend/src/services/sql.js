// Parts to build the statements that `runSql` runs.
import { Prisma, runSql } from '../database.js';

export const { sql, raw } = Prisma;

const LIMIT_STEP = 20;

const columnLists = {};

function listColumns(table, prefix) {
  const names = Object.keys(Prisma[`${table}ScalarFieldEnum`]);
  return raw(names.map((name) => `${prefix}"${name}"`).join());
}

/** In place of `*`: the columns that this release knows of a table such as 'User', under an `alias` if it has one. */
export const columnsOf = (table, alias) =>
  (columnLists[`${table} ${alias}`] ??= listColumns(table, alias ? `${alias}.` : ''));

/** The start of an INSERT of whole rows. Any number of them make one statement, about ten times as fast as Prisma's. */
export const insertInto = (table, rows) => sql`
  INSERT INTO ${raw(`"${table}"`)} (${columnsOf(table)}) SELECT ${columnsOf(table)}
  FROM json_populate_recordset(${raw(`NULL::"${table}"`)}, ${JSON.stringify(rows)}::json)`;

/** Locks a row until its transaction ends, and gives it, or undefined if it is gone. Rows may still link to it. */
export async function lockRow(db, table, id) {
  const [row] = await runSql(
    db,
    sql`SELECT ${columnsOf(table)} FROM ${raw(`"${table}"`)} WHERE "id" = ${id} FOR NO KEY UPDATE`,
  );
  return row;
}

/** `AND condition` when `wanted` holds, and otherwise nothing. */
export const andIf = (wanted, condition) => (wanted ? sql`AND ${condition}` : Prisma.empty);

/**
 * The end of a query that is paged by key: its bound, order and limit. `columns` maps each key of the cursor to its
 * column. The limit is written out, since PostgreSQL would otherwise plan the statement afresh on every run, and
 * rounded up, so that there are only a few statements to keep.
 */
export function pageBy(columns, { cursor, limit }, direction = 'DESC') {
  const names = Object.values(columns);
  const bound =
    cursor &&
    sql`(${raw(names.join())}) ${raw(direction === 'DESC' ? '<' : '>')}
      (${Prisma.join(Object.keys(columns).map((key) => cursor[key]))})`;
  const order = names.map((name) => `${name} ${direction}`).join();
  return sql`${andIf(cursor, bound)} ${raw(`ORDER BY ${order} LIMIT ${Math.ceil(limit / LIMIT_STEP) * LIMIT_STEP + 1}`)}`;
}

/** The `columns` of `pageBy` when each key is a column of that name. */
export const ownColumns = (keys) => Object.fromEntries(keys.map((key) => [key, `"${key}"`]));
