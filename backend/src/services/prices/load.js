import { indiaDay } from '@pahiya/core/dates';
import { PRICED_FUELS, priceKey } from '@pahiya/core/prices';
import { readPriceSheet } from '@pahiya/core/priceSheets';
import { runSql } from '../../database.js';
import { insertInto, sql } from '../sql.js';

/** When a day's prices were set: at 06:00 in India. */
export const morningOf = (date, now) => new Date(Math.min(now, Date.parse(`${date}T06:00:00+05:30`)));

/** Gives each price its `change` against the table, and whether the table has a newer one (`isOld`). */
export async function againstTable(db, prices) {
  const stored = await db.fuelPrice.findMany({
    where: { state: { in: [...new Set(prices.map(({ state }) => state))] } },
  });
  const byKey = new Map(stored.map((row) => [priceKey(row), row]));
  // A town that we do not list keeps one spelling, the table's if it has one.
  const spellings = new Map([...prices, ...stored].map(({ state, city }) => [priceKey({ state, city }), city]));
  return prices.map((price) => {
    const { state, city, pricePerUnit, fetchedAt } = price;
    const before = byKey.get(priceKey(price));
    const isSame = before?.pricePerUnit === pricePerUnit && indiaDay(before.fetchedAt) >= indiaDay(fetchedAt);
    return {
      ...price,
      city: spellings.get(priceKey({ state, city })),
      previous: before?.pricePerUnit ?? null,
      change: !before ? 'added' : isSame ? 'unchanged' : 'updated',
      isOld: !isSame && before?.fetchedAt > fetchedAt,
    };
  });
}

/** Stores prices in one statement. None replaces a newer one. */
export const writePrices = (db, prices) =>
  runSql(
    db,
    sql`
  ${insertInto('FuelPrice', prices)}
  ORDER BY "state", "city", "fuelType"
  ON CONFLICT ("state", "city", "fuelType")
  DO UPDATE SET "pricePerUnit" = EXCLUDED."pricePerUnit", "fetchedAt" = EXCLUDED."fetchedAt"
  WHERE EXCLUDED."fetchedAt" >= "FuelPrice"."fetchedAt"`,
  );

/** What a file from staff would do. Its prices for today count from now, so they correct anything loaded earlier today. */
export async function planPriceImport({ db, clock }, csv, { columns } = {}) {
  const now = clock.now();
  const today = indiaDay(now);
  const { rows, errors } = readPriceSheet(csv, { today, columns });
  const planned = await againstTable(
    db,
    rows.map((row) => ({ ...row, fetchedAt: row.date === today ? now : morningOf(row.date, now) })),
  );
  const tooOld = planned
    .filter(({ isOld }) => isOld)
    .map(({ line, state, city, fuelType }) => ({
      line,
      message: `${PRICED_FUELS[fuelType].name} in ${city || state} already has a newer price.`,
    }));
  return {
    rows: planned.flatMap(({ isOld, date, ...row }) => (isOld ? [] : row)),
    errors: errors.concat(tooOld).sort((a, b) => a.line - b.line),
  };
}
