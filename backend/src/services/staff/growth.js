// Triggers keep "DayCount", so that nothing here reads the big tables themselves.
import { runSql } from '../../database.js';
import { sql } from '../sql.js';

// Staff see how many there are of these, and nothing of what is in them.
export const COUNTED_TABLES = { owners: 'User', vehicles: 'Vehicle', trips: 'Trip', posts: 'Post' };

/** A table's total, and how many of its rows were added on each of some days in India. */
export async function growthOf(ctx, table, days) {
  const groups = await runSql(
    ctx.db,
    sql`SELECT "day", sum("count")::int AS "count" FROM "DayCount" WHERE "table" = ${table} GROUP BY 1`,
  );
  const counts = new Map(groups.map(({ day, count }) => [day, count]));
  return { total: groups.reduce((sum, { count }) => sum + count, 0), added: days.map((day) => counts.get(day) ?? 0) };
}

/** Leaves one count for each table and day. No sum changes. */
export const mergeDayCounts = ({ db }) =>
  runSql(
    db,
    sql`
  WITH parts AS (DELETE FROM "DayCount" RETURNING *)
  INSERT INTO "DayCount" ("table", "day", "count")
  SELECT "table", "day", sum("count") FROM parts GROUP BY 1, 2 HAVING sum("count") <> 0`,
  );
