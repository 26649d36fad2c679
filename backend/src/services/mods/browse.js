import { id, moment } from '@pahiya/core/fields';
import { modSearchWords, vehicleFitKeys } from '@pahiya/core/mods';
import { z } from 'zod';
import { runSql } from '../../database.js';
import { keyPaging } from '../paging.js';
import { readableRecord } from '../records/read.js';
import { andIf, ownColumns, pageBy, raw, sql } from '../sql.js';
import { MOD_COLUMNS } from './present.js';

const ORDERS = {
  newest: { column: 'createdAt', direction: 'DESC' },
  priceLow: { column: 'priceMinInr', direction: 'ASC' },
  priceHigh: { column: 'priceMaxInr', direction: 'DESC' },
};
const COLUMNS = raw(MOD_COLUMNS.map((column) => `"${column}"`).join());

export const modPaging = keyPaging({
  createdAt: moment,
  priceMinInr: z.number(),
  priceMaxInr: z.number(),
  isEnginePart: z.boolean().optional(),
  id,
});

async function vehicleToFit(ctx, user, { vehicleId, vehicleType, make, model, fuelType }) {
  if (!vehicleId) return vehicleType && { type: vehicleType, make, model, fuelType };
  return readableRecord(ctx.db, user, 'vehicle', vehicleId);
}

async function findMods(ctx, { category, budgetMin, budgetMax, isEnginePart, q, sort, cursor, limit }, vehicle) {
  const { column, direction } = ORDERS[sort];
  const pageFrom = (after) => pageBy(ownColumns([column, 'id']), { cursor: after, limit }, direction);
  const keys = vehicle && sql`${vehicleFitKeys(vehicle)}::text[]`;
  const filtered = sql`
    ${andIf(isEnginePart !== undefined, sql`"isEnginePart" = ${isEnginePart}`)}
    ${andIf(category, sql`"category" = ${category}`)} ${andIf(budgetMin, sql`"priceMaxInr" >= ${budgetMin}`)}
    ${andIf(budgetMax !== undefined, sql`"priceMinInr" <= ${budgetMax}`)} ${pageFrom(cursor)}`;
  const modsWhere = (condition) => sql`SELECT ${COLUMNS} FROM "Mod" WHERE ${condition}`;

  // A search is planned each time, since a rare word and a common one are best found by different indexes.
  const words = modSearchWords(q);
  if (words.length) {
    const matches = words.reduce((all, word) => sql`${all} AND "searchText" LIKE ${`%${word}%`}`, sql`"active"`);
    const search = modsWhere(sql`${matches} ${andIf(keys, sql`"fitKeys" && ${keys}`)} ${filtered}`);
    return runSql(ctx.db, search, { prepare: false });
  }

  // The page is chosen from an index alone, and only its rows are read.
  const sorted = raw(`"${column}", "id"`);
  const chosen = keys
    ? sql`SELECT DISTINCT ${sorted} FROM unnest(${keys}) AS wanted,
        LATERAL (SELECT ${sorted} FROM "ModFit" WHERE "fitKey" = wanted ${filtered}) AS fitting ${pageFrom()}`
    : sql`SELECT "id" FROM "Mod" WHERE "active" ${filtered}`;
  return runSql(ctx.db, modsWhere(sql`"id" = ANY (ARRAY(SELECT "id" FROM (${chosen}) AS chosen)) ${pageFrom()}`));
}

/** Two lists, one after the other. The cursor says which of them it is in. */
async function findWithEnginePartsLast(ctx, filters, vehicle) {
  const find = (isEnginePart, cursor) => findMods(ctx, { ...filters, isEnginePart, cursor }, vehicle);
  if (filters.cursor?.isEnginePart) return find(true, filters.cursor);
  const others = await find(false, filters.cursor);
  return others.length > filters.limit ? others : [...others, ...(await find(true))];
}

export async function browseMods(ctx, user, filters) {
  const vehicle = await vehicleToFit(ctx, user, filters);
  const find = vehicle?.fuelType === 'electric' ? findWithEnginePartsLast : findMods;
  return modPaging.page(await find(ctx, filters, vehicle), filters);
}
