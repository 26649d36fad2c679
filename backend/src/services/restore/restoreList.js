// A backup knows nothing of what was deleted after it, so that is also listed in the media store, as ids and moments.
// The list is in 16 files, so that one sign-out rewrites little. Between a file and the database, the later entry wins.
import { text as readText } from 'node:stream/consumers';
import { DAY_MS } from '@pahiya/core/dates';
import { runSql, transaction } from '../../database.js';
import { lockRow, sql } from '../sql.js';
import { REAPPLY } from './kinds.js';

const WARNING_DAYS = 30;

const keyOf = (part) => `restore-list/${part}.json`;

function readFile(text) {
  try {
    const file = JSON.parse(text);
    return Array.isArray(file.entries) ? file : null;
  } catch {
    return null;
  }
}

const takeNewerEntries = (db, text) =>
  runSql(
    db,
    sql`
    INSERT INTO "RestoreEntry" AS e ("kind", "ids", "isInForce", "at") SELECT "kind", "ids", "isInForce", "at"
    FROM json_populate_recordset(NULL::"RestoreEntry", ${text}::json -> 'entries') WHERE NOT names_erased_account("ids")
    ON CONFLICT ("kind", "ids") DO UPDATE SET "isInForce" = EXCLUDED."isInForce", "at" = EXCLUDED."at"
    WHERE EXCLUDED."at" > e."at" RETURNING "kind", "ids", "isInForce", "at"`,
  );

// Erasures stay for good, for phones that come back after years. The rest only have to outlast every backup.
const dropSpentEntries = (db, part) =>
  runSql(
    db,
    sql`
    DELETE FROM "RestoreEntry" WHERE "part" = ${part} AND "kind" <> 'erasure'
      AND ("at" < now() - interval '90 days' OR names_erased_account("ids"))`,
  );

async function fileText(db, part, lostAt) {
  const [{ text }] = await runSql(
    db,
    sql`
    SELECT json_build_object('lostAt', ${lostAt}::text, 'entries', coalesce(json_agg(e ORDER BY "at"), '[]'))::text AS "text"
    FROM (SELECT "kind", "ids", "isInForce", "at" FROM "RestoreEntry" WHERE "part" = ${part}) e`,
  );
  return text;
}

async function reconcile({ mediaStore, clock, log }, db, part) {
  const { savedAt } = await lockRow(db, 'RestorePart', part);
  const stream = await mediaStore.get(keyOf(part));
  const stored = stream && (await readText(stream));
  const file = readFile(stored);
  for (const entry of file ? await takeNewerEntries(db, stored) : []) await REAPPLY[entry.kind]?.(db, entry);

  // A file that replaces a lost one says so, so the warning ends by itself when the real one is copied over it.
  const isLost = !file && Boolean(savedAt);
  if (isLost) log.warn(`${keyOf(part)} is missing from the media store, or damaged`);
  const lostAt = isLost ? clock.now().toISOString() : (file?.lostAt ?? null);

  await dropSpentEntries(db, part);
  // Marked before they are read, so that an entry that arrives in between stays unsaved.
  await db.restoreEntry.updateMany({ where: { part, isSaved: false }, data: { isSaved: true } });
  const text = await fileText(db, part, lostAt);
  if (text !== stored) await mediaStore.put(keyOf(part), Buffer.from(text));
  await runSql(db, sql`UPDATE "RestorePart" SET "savedAt" = now(), "lostAt" = ${lostAt} WHERE "id" = ${part}`);
}

async function reconcileParts(ctx, parts) {
  for (const { id } of parts) await transaction(ctx, (db) => reconcile(ctx, db, id), { queue: keyOf(id) });
}

/** Reapplies whatever the list holds and the database lacks. A server does this before it takes any request. */
export const applyRestoreList = async (ctx) => reconcileParts(ctx, await ctx.db.restorePart.findMany());

const PARTS_DUE = sql`
  SELECT "id" FROM "RestorePart" WHERE "savedAt" IS NULL OR "savedAt" < now() - interval '1 hour'
    OR "id" IN (SELECT "part" FROM "RestoreEntry" WHERE NOT "isSaved")`;

/** Writes the files that have new entries, and checks the others once an hour. */
export async function saveRestoreList(ctx) {
  for (;;) {
    const parts = await runSql(ctx.db, PARTS_DUE);
    if (!parts.length) return;
    await reconcileParts(ctx, parts);
  }
}

/** When the list was found missing, if that was lately and it has not been put back. */
export async function restoreListLostAt({ db, clock }) {
  const where = { lostAt: { gt: new Date(clock.now() - WARNING_DAYS * DAY_MS) } };
  return (await db.restorePart.findFirst({ where }))?.lostAt ?? null;
}
