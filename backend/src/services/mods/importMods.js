import { isDeepStrictEqual } from 'node:util';
import { modFieldsSchema, modNameKey } from '@pahiya/core/mods';
import { completeMod, readModSheet } from '@pahiya/core/modSheets';
import { runSql } from '../../database.js';
import { raw, sql } from '../sql.js';
import { withKeys } from './curate.js';

const UNSTATED = { description: '', sellerLinks: [], active: true };
const BATCH = 250;

const STATED_COLUMNS = [...Object.keys(modFieldsSchema.shape), 'active'];
const listOf = (columns, prefix = '') => raw(columns.map((column) => `${prefix}"${column}"`).join());
const writtenColumns = (prefix) =>
  listOf([...STATED_COLUMNS, 'nameKey', 'fitKeys', 'searchText', 'isEnginePart'], prefix);

function changeTo(stored, mod) {
  if (!stored) return 'added';
  return Object.keys(mod).every((field) => isDeepStrictEqual(stored[field], mod[field])) ? 'unchanged' : 'updated';
}

async function storedMods(db, names) {
  const found = await runSql(
    db,
    sql`SELECT "nameKey", ${listOf(STATED_COLUMNS)} FROM "Mod" WHERE "nameKey" = ANY (${names.map(modNameKey)})`,
  );
  const byKey = new Map(found.map(({ nameKey, ...stored }) => [nameKey, stored]));
  return ({ name }) => byKey.get(modNameKey(name));
}

/** Staff are asked about an unlisted make once: from then on the catalogue has it. */
async function readMods(db, csv, answers) {
  const readWith = (catalogueMakes) => readModSheet(csv, { ...answers, catalogueMakes });
  const sheet = readWith([]);
  if (!sheet.errors.some(({ question }) => question)) return sheet;
  const inUse = await runSql(
    db,
    sql`SELECT DISTINCT fit ->> 'make' AS "make" FROM "Mod", jsonb_array_elements("fits") fit`,
  );
  return readWith(inUse.flatMap(({ make }) => make ?? []));
}

/** What a file would do to the catalogue. A row updates the mod of the same name, or else adds one. */
export async function planModImport({ db }, csv, answers) {
  const { rows, errors, partial = [] } = await readMods(db, csv, answers);
  const storedAs = await storedMods(db, [
    ...rows.map(({ mod }) => mod.name),
    ...partial.map(({ given }) => given.name),
  ]);

  const byLine = new Map([...rows, ...errors].map((result) => [result.line, result]));
  for (const { line, given } of partial) {
    if (storedAs(given)) byLine.set(line, { line, ...completeMod(given, storedAs(given)) });
  }
  const results = [...byLine.values()].sort((a, b) => a.line - b.line);
  const planned = results
    .filter(({ mod }) => mod)
    .map(({ line, mod }) => {
      const stored = storedAs(mod);
      return { line, change: changeTo(stored, mod), ...UNSTATED, ...stored, ...mod, previous: stored ?? null };
    });
  return { rows: planned, errors: results.filter(({ message }) => message) };
}

export async function writeMods(db, mods, { clock }) {
  for (let from = 0; from < mods.length; from += BATCH) {
    await runSql(
      db,
      sql`
      INSERT INTO "Mod" (${writtenColumns()}, "createdAt") SELECT ${writtenColumns()}, ${clock.now()}::timestamptz
      FROM jsonb_populate_recordset(NULL::"Mod", ${JSON.stringify(mods.slice(from, from + BATCH).map(withKeys))}::jsonb)
      ON CONFLICT ("nameKey") DO UPDATE SET (${writtenColumns()}) = (${writtenColumns('EXCLUDED.')})`,
    );
  }
}
