import { text } from '@pahiya/core/fields';
import { plainText } from '@pahiya/core/input';
import { z } from 'zod';
import { runSql } from '../../database.js';
import { keyPaging } from '../paging.js';
import { listedPerson } from './people.js';
import { isShownTo, pageBy, raw, sql } from './sql.js';

export const searchPaging = keyPaging({ rank: z.int32(), sortKey: text(200) }, 'asc');

// An index has exactly each of these expressions.
const HANDLE = 'u."handle" COLLATE "C"';
const NAME = `lower(u."displayName" || ' ' || u."handle") COLLATE "C"`;
const EITHER = `lower(coalesce(u."displayName", '') || ' ' || u."handle")`;

/** Matches in the middle come from their index in no order, so sorting them all would grow with the server. */
const MAX_MATCHES_IN_MIDDLE = 200;
/** The index of parts holds runs of three. */
const HAS_INDEXED_PART = /[\p{L}\p{M}\p{N}]{3}/u;

const startsWith = (column, wanted) => sql`(${raw(column)} BETWEEN ${wanted} AND ${`${wanted}\u{10ffff}`})`;

/** Whether the account `u` has these words anywhere in its name or handle. Its best plan depends on the words. */
export const hasInName = (words) => sql`${raw(EITHER)} LIKE lower(${`%${words.replace(/[\\%_]/g, '\\$&')}%`})`;

async function holdsInMiddle(db, wanted) {
  if (!HAS_INDEXED_PART.test(wanted)) return raw('false');
  const some = sql`SELECT u."id" FROM "User" u WHERE ${hasInName(wanted)} LIMIT ${MAX_MATCHES_IN_MIDDLE}`;
  const found = await runSql(db, some, { prepare: false });
  return sql`u."id" = ANY (${found.map(({ id }) => id)})`;
}

/** People whose handle begins with the words, then those whose name does, then those who have them anywhere in either. */
export async function searchPeople({ db }, viewer, { q, cursor, limit }) {
  const wanted = plainText(q).replace(/^@/, '').toLowerCase();
  if (!wanted) return { items: [], nextCursor: null };
  const byHandle = startsWith(HANDLE, wanted);
  const byName = startsWith(NAME, wanted);
  const ranks = [
    { sortKey: HANDLE, condition: () => byHandle },
    { sortKey: NAME, condition: () => sql`${byName} AND NOT ${byHandle}` },
    {
      sortKey: EITHER,
      condition: async () => sql`${await holdsInMiddle(db, wanted)} AND (${byHandle} OR ${byName}) IS NOT TRUE`,
    },
  ];

  const rows = [];
  for (const [rank, { sortKey, condition }] of ranks.entries()) {
    if (rank < cursor?.rank || rows.length > limit) continue;
    const matches = sql`
      SELECT ${listedPerson(viewer)}, ${raw(`${rank} AS "rank", ${sortKey} AS "sortKey"`)} FROM "User" u
      WHERE ${await condition()} AND ${isShownTo(viewer, 'u."id"')}
      ${pageBy({ sortKey }, { limit, cursor: rank === cursor?.rank && cursor }, 'ASC')}`;
    rows.push(...(await runSql(db, matches)));
  }
  return searchPaging.page(rows, { limit });
}
