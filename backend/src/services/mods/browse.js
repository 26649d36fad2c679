import { id, moment } from '@pahiya/core/fields';
import { modSearchWords, vehicleFitKeys } from '@pahiya/core/mods';
import { z } from 'zod';
import { notFound } from '../../errors.js';
import { keyPaging } from '../paging.js';
import { andIf, ownColumns, pageBy, raw, select, sql } from '../sql.js';
import { MOD_COLUMNS } from './present.js';

const ORDERS = {
  newest: { column: 'createdAt', direction: 'DESC' },
  priceLow: { column: 'priceMinInr', direction: 'ASC' },
  priceHigh: { column: 'priceMaxInr', direction: 'DESC' },
};
const ISO_TIME = `to_char("createdAt", 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"') AS "createdAt"`;
const SHOWN = MOD_COLUMNS.map((column) => (column === 'createdAt' ? ISO_TIME : `"${column}"`));
const AS_JSON = raw(`SELECT row_to_json(shown)::text FROM (SELECT ${SHOWN}) AS shown`);

export const modPaging = keyPaging({ createdAt: moment, priceMinInr: z.number(), priceMaxInr: z.number(), id });

async function vehicleToFit(ctx, user, { vehicleId, vehicleType, make, model }) {
  if (!vehicleId) return vehicleType && { type: vehicleType, make, model };
  const [vehicle] = await select(
    ctx,
    sql`SELECT "type", "make", "model" FROM "Vehicle" WHERE "id" = ${vehicleId} AND "ownerId" = ${user.id}`,
  );
  if (!vehicle) throw notFound('That vehicle');
  return vehicle;
}

async function findMods(ctx, { category, budgetMin, budgetMax, q, sort, cursor, limit }, vehicle) {
  const { column, direction } = ORDERS[sort];
  const pageFrom = (after) => pageBy(ownColumns([column, 'id']), { cursor: after, limit }, direction);
  const keys = vehicle && sql`${vehicleFitKeys(vehicle)}::text[]`;
  const filtered = sql`
    ${andIf(category, sql`"category" = ${category}`)} ${andIf(budgetMin, sql`"priceMaxInr" >= ${budgetMin}`)}
    ${andIf(budgetMax !== undefined, sql`"priceMinInr" <= ${budgetMax}`)} ${pageFrom(cursor)}`;
  const asJson = (where) =>
    sql`SELECT (${AS_JSON}) AS "json" FROM (SELECT * FROM "Mod" WHERE ${where}) AS found ${pageFrom()}`;

  // A search is planned each time, since a rare word and a common one are best found by different indexes.
  const words = modSearchWords(q);
  if (words.length) {
    const matches = words.reduce((all, word) => sql`${all} AND "searchText" LIKE ${`%${word}%`}`, sql`"active"`);
    const { text, values } = asJson(sql`${matches} ${andIf(keys, sql`"fitKeys" && ${keys}`)} ${filtered}`);
    return (await ctx.pool.query(text, values)).rows;
  }

  // The page is chosen from an index alone, and only its rows are read.
  const sorted = raw(`"${column}", "id"`);
  const chosen = keys
    ? sql`SELECT DISTINCT ${sorted} FROM unnest(${keys}) AS wanted,
        LATERAL (SELECT ${sorted} FROM "ModFit" WHERE "fitKey" = wanted ${filtered}) AS fitting ${pageFrom()}`
    : sql`SELECT "id" FROM "Mod" WHERE "active" ${filtered}`;
  return select(ctx, asJson(sql`"id" = ANY (ARRAY(SELECT "id" FROM (${chosen}) AS chosen))`));
}

/** A page of mods as JSON text. PostgreSQL writes each one, so that this hot read parses only what the cursor needs. */
export async function browseMods(ctx, user, query) {
  const rows = await findMods(ctx, query, await vehicleToFit(ctx, user, query));
  const mods = rows.map(({ json }) => json);
  const { nextCursor } = modPaging.page(
    mods.slice(query.limit - 1, query.limit + 1).map((json) => JSON.parse(json)),
    { limit: 1 },
  );
  return `{"items":[${mods.slice(0, query.limit)}],"nextCursor":${JSON.stringify(nextCursor)}}`;
}
