// Every write to a synced record goes through here.
import { randomUUID } from 'node:crypto';
import { countedAgainstLimit, hasPremium, limitOf } from '@pahiya/core/plans';
import { applyOps, RECORD_TYPES, recordsOf } from '@pahiya/core/records';
import { runSql, transaction } from '../../database.js';
import { ApiError, busy, unauthorized } from '../../errors.js';
import { columnsOf, sql } from '../sql.js';
import { epochOf } from '../sync/cursor.js';
import { admitOps, wellFormed } from './admitOps.js';
import { partsThatDelete, unseenAmong, wouldDelete } from './conflicts.js';
import { deleteInPages, mayBeLargeDeletion } from './largeDeletions.js';
import { countAgainstLimit, deleteRecords, tableNameOf, upsertInto } from './rows.js';
import { findVersions, versionsAfter } from './versions.js';
import { loadWorkingSet } from './workingSet.js';

function effectsOf(before, after, ops) {
  return Object.keys(RECORD_TYPES)
    .filter((type) => after[type] !== before[type])
    .map((type) => {
      const known = new Set([...before[type].keys(), ...ops.filter((op) => op.type === type).map(({ id }) => id)]);
      return {
        type,
        written: [...after[type].values()].filter((record) => record !== before[type].get(record.id)),
        deleted: [...known].filter((id) => !after[type].has(id)),
        growth: countedAgainstLimit(recordsOf(after[type])) - countedAgainstLimit(recordsOf(before[type])),
      };
    });
}

async function checkLimit(db, owner, { type, growth }, now) {
  const limit = limitOf(type, owner, now);
  if (growth <= 0 || limit === Infinity) return;
  if ((await countAgainstLimit(db, type, owner.id)) + growth <= limit) return;
  const [code, plan] = hasPremium(owner, now) ? ['limitReached', 'Premium'] : ['premiumRequired', 'The free plan'];
  throw new ApiError(403, code, `${plan} holds ${limit} ${type}s.`, { limit: type });
}

/** Works out all that ops would write, or throws their refusal. It writes nothing. */
async function plan(db, formed, { owner, author, now }) {
  const working = await loadWorkingSet(db, owner.id, formed);
  const { tables, versions } = working;
  const ops = admitOps(formed, working, { ownerId: owner.id, author, now });
  const after = applyOps(tables, ops);
  const effects = effectsOf(tables, after, ops);

  const reached = effects.flatMap(({ type, written, deleted }) =>
    [...written.map(({ id }) => id), ...deleted].filter((id) => tables[type].has(id) && !versions.has(id)),
  );
  if (reached.length) for (const version of await findVersions(db, reached)) versions.set(version.id, version);
  const doomed = effects.flatMap(({ deleted }) => deleted.flatMap((id) => versions.get(id) ?? []));
  const unseen = unseenAmong(doomed, author);
  const disputed = unseen.length ? partsThatDelete(unseen, ops, tables) : [];
  if (disputed.length) throw wouldDelete(disputed, unseen);

  for (const effect of effects) await checkLimit(db, owner, effect, now);
  return { effects, versions: versionsAfter({ ops, effects, after }, working, { owner, author }) };
}

/** Gives the `owner` as the write leaves them, and the `versions` and `records` as they are stored. */
async function store(db, owner, change, { effects, versions }) {
  const syncCounter = owner.syncCounter + versions.length;
  const syncEpoch = epochOf(change);
  const stored = await runSql(
    db,
    sql`WITH
      applied AS (
        INSERT INTO "AppliedChange" ("ownerId", "id", "appliedAt") VALUES (${owner.id}, ${change.id}, ${change.appliedAt})
      ),
      moved AS (UPDATE "User" SET "syncCounter" = ${syncCounter}, "syncEpoch" = ${syncEpoch} WHERE "id" = ${owner.id})
      ${upsertInto('RecordVersion', versions)} RETURNING 1`,
  );
  // Fewer rows means that another account took one of the new ids a moment ago. The next try is told so.
  if (stored.length < versions.length) throw busy();

  const records = [];
  for (const { type, written } of effects.filter((effect) => effect.written.length)) {
    const table = tableNameOf(type);
    const rows = written.map((record) => ({ ...record, ownerId: owner.id, updatedAt: change.appliedAt }));
    records.push(...(await runSql(db, sql`${upsertInto(table, rows)} RETURNING ${columnsOf(table)}`)));
  }
  for (const { type, deleted } of effects) if (deleted.length) await deleteRecords(db, type, deleted);
  return { owner: { ...owner, syncCounter, syncEpoch }, versions, records };
}

/**
 * Runs `work(locked)` in one transaction, under the owner's row lock. `locked` has the `db`, the `owner` and the
 * `writes` so far, and `apply(change, author)`. That applies a change whole, or throws its refusal having written
 * nothing, so that `work` may go on.
 */
export function withOwnerLock(ctx, ownerId, work, options) {
  async function underLock(db) {
    const [row] = await runSql(
      db,
      sql`SELECT ${columnsOf('User')}, clock_timestamp() AS "lockedAt"
        FROM "User" WHERE "id" = ${ownerId} FOR NO KEY UPDATE`,
    );
    if (!row) throw unauthorized();
    const locked = { db, owner: row, writes: [], apply };

    async function apply({ id, ops: given }, author) {
      const ops = wellFormed(given);
      // A refusal midway through a large deletion takes back its writes, so they count only at the end.
      const writes = [];
      async function write(part, changeId = randomUUID()) {
        const { owner } = writes.at(-1) ?? locked;
        const planned = await plan(db, part, { owner, author, now: ctx.clock.now() });
        writes.push(await store(db, owner, { id: changeId, appliedAt: row.lockedAt }, planned));
      }
      await (mayBeLargeDeletion(ops, locked.owner) ? deleteInPages(db, ownerId, { id, ops }, write) : write(ops, id));
      locked.owner = writes.at(-1).owner;
      locked.writes.push(...writes);
    }
    return work(locked);
  }
  return transaction(ctx, underLock, { ...options, queue: ownerId });
}

/**
 * Applies a plain write. An op that the server makes may carry `serverSet`, fields that owners cannot set. In the same
 * transaction, `guard(db)` runs first and may throw to refuse, and `alsoWrite(db)` runs last.
 */
export const applyChange = (ctx, ownerId, { ops }, { guard, alsoWrite } = {}) =>
  withOwnerLock(ctx, ownerId, async ({ db, apply }) => {
    await guard?.(db);
    await apply({ ops });
    await alsoWrite?.(db);
  });
