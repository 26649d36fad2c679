// Parts for the reads that are too hot, or too involved, for Prisma's own queries.
import { Prisma } from '../database.js';
import { queryRecords } from './records/queryRecords.js';

export const { sql, raw } = Prisma;

const LIMIT_STEP = 20;

export const select = (ctx, { text, values }) => queryRecords(ctx, text, values);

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
