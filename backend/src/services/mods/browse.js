import { hash } from 'node:crypto';
import { id, moment } from '@pahiya/core/fields';
import { modSearchWords, vehicleFitKeys } from '@pahiya/core/mods';
import { z } from 'zod';
import { notFound } from '../../errors.js';
import { keyPaging } from '../paging.js';
import { MOD_COLUMNS } from './present.js';

const ORDERS = {
  newest: { column: 'createdAt', direction: 'DESC', beyond: '<' },
  priceLow: { column: 'priceMinInr', direction: 'ASC', beyond: '>' },
  priceHigh: { column: 'priceMaxInr', direction: 'DESC', beyond: '<' },
};
const ISO_TIME = `to_char("createdAt", 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"') AS "createdAt"`;
const SHOWN = MOD_COLUMNS.map((column) => (column === 'createdAt' ? ISO_TIME : `"${column}"`));
const AS_JSON = `SELECT row_to_json(shown)::text FROM (SELECT ${SHOWN}) AS shown`;

// PostgreSQL reuses a plan only if its LIMIT is a constant. Two sizes keep the prepared statements few.
const rowsToRead = (limit) => (limit <= 20 ? 21 : 101);

export const modPaging = keyPaging({ createdAt: moment, priceMinInr: z.number(), priceMaxInr: z.number(), id });

async function vehicleToFit({ pool }, user, { vehicleId, vehicleType, make, model }) {
  if (!vehicleId) return vehicleType && { type: vehicleType, make, model };
  const { rows } = await pool.query({
    name: 'vehicleToFit',
    text: 'SELECT "type", "make", "model" FROM "Vehicle" WHERE "id" = $1 AND "ownerId" = $2',
    values: [vehicleId, user.id],
  });
  if (!rows.length) throw notFound('That vehicle');
  return rows[0];
}

function statementFor({ category, budgetMin, budgetMax, q, sort, cursor, limit }, vehicle) {
  const { column, direction, beyond } = ORDERS[sort];
  const values = [];
  const bind = (value) => `$${values.push(value)}`;
  const keys = vehicle && `${bind(vehicleFitKeys(vehicle))}::text[]`;
  const words = modSearchWords(q).map((word) => `"searchText" LIKE ${bind(`%${word}%`)}`);
  const filters = [
    category && `"category" = ${bind(category)}`,
    budgetMin !== undefined && `"priceMaxInr" >= ${bind(budgetMin)}`,
    budgetMax !== undefined && `"priceMinInr" <= ${bind(budgetMax)}`,
    cursor && `("${column}", "id") ${beyond} (${bind(cursor[column])}, ${bind(cursor.id)})`,
  ];
  const where = (...conditions) => [...conditions, ...filters].filter(Boolean).join(' AND ');
  const page = `ORDER BY "${column}" ${direction}, "id" ${direction} LIMIT ${rowsToRead(limit)}`;
  const select = (conditions) =>
    `SELECT (${AS_JSON}) AS "json" FROM (SELECT * FROM "Mod" WHERE ${conditions} ${page}) AS found ${page}`;

  // A search is planned each time, since a rare word and a common one are best found by different indexes.
  if (words.length) {
    const conditions = where('"active"', keys && `"fitKeys" && ${keys}`, ...words);
    return { text: select(conditions), values };
  }

  // The page is chosen from an index alone, and only its rows are read.
  const chosen = keys
    ? `SELECT DISTINCT "${column}", "id" FROM unnest(${keys}) AS wanted,
       LATERAL (SELECT "${column}", "id" FROM "ModFit" WHERE ${where('"fitKey" = wanted')} ${page}) AS fitting ${page}`
    : `SELECT "id" FROM "Mod" WHERE ${where('"active"')} ${page}`;
  const text = select(`"id" = ANY (ARRAY(SELECT "id" FROM (${chosen}) AS chosen))`);
  return { name: hash('sha1', text), text, values };
}

/** A page of mods as JSON text. PostgreSQL writes each one, so that this hot read parses only what the cursor needs. */
export async function browseMods(ctx, user, query) {
  const { rows } = await ctx.pool.query(statementFor(query, await vehicleToFit(ctx, user, query)));
  const mods = rows.map(({ json }) => json);
  const { nextCursor } = modPaging.page(
    mods.slice(query.limit - 1, query.limit + 1).map((json) => JSON.parse(json)),
    { limit: 1 },
  );
  return `{"items":[${mods.slice(0, query.limit)}],"nextCursor":${JSON.stringify(nextCursor)}}`;
}
