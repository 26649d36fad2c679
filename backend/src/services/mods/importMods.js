import { isDeepStrictEqual } from 'node:util';
import { modNameKey } from '@pahiya/core/mods';
import { runSql } from '../../database.js';
import { sql } from '../sql.js';
import { readInWorker } from '../staff/readInWorker.js';
import { withKeys } from './curate.js';

const UNSTATED = { description: '', sellerLinks: [], active: true };
// Other requests wait while a batch's search keys are worked out.
const BATCH = 250;

function changeTo(stored, mod) {
  if (!stored) return 'added';
  return Object.keys(mod).every((field) => isDeepStrictEqual(stored[field], mod[field])) ? 'unchanged' : 'updated';
}

/** What a file would do to the catalogue. A row updates the mod of the same name, or else adds one. */
export async function planModImport({ db }, csv) {
  const { rows, errors } = await readInWorker('mods', csv);
  const keys = rows.map(({ mod }) => modNameKey(mod.name));
  const found = await runSql(
    db,
    sql`SELECT "nameKey", "name", "category", "description", "priceMinInr", "priceMaxInr", "fits", "sellerLinks", "active"
     FROM "Mod" WHERE "nameKey" = ANY (${keys})`,
  );
  const storedByKey = new Map(found.map(({ nameKey, ...stored }) => [nameKey, stored]));
  const planned = rows.map(({ line, mod }, index) => {
    const stored = storedByKey.get(keys[index]);
    return { line, change: changeTo(stored, mod), ...UNSTATED, ...stored, ...mod };
  });
  return { rows: planned, errors };
}

export async function writeMods(db, mods, { clock }) {
  for (let from = 0; from < mods.length; from += BATCH) {
    await runSql(
      db,
      sql`
      INSERT INTO "Mod" ("name", "category", "description", "priceMinInr", "priceMaxInr", "fits", "sellerLinks",
        "active", "nameKey", "fitKeys", "searchText", "createdAt")
      SELECT "name", "category", "description", "priceMinInr", "priceMaxInr", "fits", "sellerLinks",
        "active", "nameKey", "fitKeys", "searchText", ${clock.now()}::timestamptz
      FROM jsonb_populate_recordset(NULL::"Mod", ${JSON.stringify(mods.slice(from, from + BATCH).map(withKeys))}::jsonb)
      ON CONFLICT ("nameKey") DO UPDATE SET
        ("name", "category", "description", "priceMinInr", "priceMaxInr", "fits", "sellerLinks",
          "active", "fitKeys", "searchText") =
        (EXCLUDED."name", EXCLUDED."category", EXCLUDED."description", EXCLUDED."priceMinInr", EXCLUDED."priceMaxInr",
          EXCLUDED."fits", EXCLUDED."sellerLinks", EXCLUDED."active", EXCLUDED."fitKeys", EXCLUDED."searchText")`,
    );
  }
}
