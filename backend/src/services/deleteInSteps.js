import { runSql, transaction } from '../database.js';
import { raw, sql } from './sql.js';

const STEP_ROWS = 1000;

const CASCADES = sql`
  SELECT confrelid::regclass::text AS "parent", conrelid::regclass::text AS "child",
    quote_ident(referenced.attname) AS "key", quote_ident(referring.attname) AS "link"
  FROM pg_constraint
  JOIN pg_attribute referenced ON referenced.attrelid = confrelid AND ARRAY[referenced.attnum] = confkey
  JOIN pg_attribute referring ON referring.attrelid = conrelid AND ARRAY[referring.attnum] = conkey
  WHERE confdeltype = 'c' AND conrelid <> confrelid`;

/**
 * Deletes a row and all that cascades from it, children first, in transactions so short that no one waits on their
 * locks. It is not whole or nothing, so the row must be out of everyone's sight already. A second run finishes a first.
 */
export async function deleteInSteps(ctx, table, id) {
  const cascades = await runSql(ctx.db, CASCADES);

  async function deleteWhere(name, condition) {
    const rows = sql`FROM ${raw(name)} WHERE ${condition}`;
    for (const { child, key, link } of cascades.filter(({ parent }) => parent === name)) {
      await deleteWhere(child, sql`${raw(link)} = ANY (ARRAY(SELECT ${raw(key)} ${rows}))`);
    }
    const step = sql`
      DELETE FROM ${raw(name)} WHERE ctid = ANY (ARRAY(SELECT ctid ${rows} LIMIT ${STEP_ROWS})) RETURNING true`;
    let deleted;
    do deleted = await transaction(ctx, (db) => runSql(db, step, { prepare: false }));
    while (deleted.length === STEP_ROWS);
  }

  await deleteWhere(`"${table}"`, sql`"id" = ${id}`);
}
