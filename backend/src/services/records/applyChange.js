import { randomUUID } from 'node:crypto';
import { hasPremium, limitOf } from '@pahiya/core/plans';
import { applyOps, RECORD_TYPES } from '@pahiya/core/records';
import { ApiError, notFound, unauthorized } from '../../errors.js';
import { epochOf } from '../sync/cursor.js';
import { admitOps, wellFormed } from './admitOps.js';
import { upsertRows } from './rows.js';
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
        growth: after[type].size - before[type].size,
      };
    });
}

async function checkLimit(db, owner, { type, growth }, now) {
  const limit = limitOf(type, owner, now);
  if (growth <= 0 || limit === Infinity) return;
  if ((await db[type].count({ where: { ownerId: owner.id } })) + growth <= limit) return;
  const [code, plan] = hasPremium(owner, now) ? ['limitReached', 'Premium'] : ['premiumRequired', 'The free plan'];
  throw new ApiError(403, code, `${plan} holds ${limit} ${type}s.`, { limit: type });
}

async function store(db, owner, effects, change) {
  const stamp = { ownerId: owner.id, updatedAt: change.appliedAt };
  const versions = effects
    .flatMap(({ type, written, deleted }) => [
      ...written.map(({ id }) => ({ id, type, deleted: false })),
      ...deleted.map((id) => ({ id, type, deleted: true })),
    ])
    .map((version, index) => ({ ...version, ownerId: owner.id, counter: owner.syncCounter + index + 1 }));
  // Fewer rows means that another account took one of the new ids a moment ago.
  if ((await upsertRows(db, 'recordVersion', versions)) < versions.length) throw notFound('That record');

  for (const { type, written } of effects.filter((effect) => effect.written.length)) {
    await upsertRows(
      db,
      type,
      written.map((record) => ({ ...record, ...stamp })),
    );
  }
  for (const { type, deleted } of effects.filter((effect) => effect.deleted.length)) {
    await db[type].deleteMany({ where: { id: { in: deleted } } });
  }
  await db.user.updateMany({
    where: { id: owner.id },
    data: { syncCounter: owner.syncCounter + versions.length, syncEpoch: epochOf(change) },
  });
}

/**
 * Applies one change whole or not at all, under its owner's row lock; one that was applied before does nothing.
 * Every write to a synced record goes through here. An op made by the server may carry `serverSet`, fields that
 * owners cannot set. `guard(db)` runs first within the transaction, and may throw to refuse.
 */
export function applyChange(ctx, ownerId, { id = randomUUID(), ops: given }, { guard } = {}) {
  return ctx.db.$transaction(async (db) => {
    const [owner] = await db.$queryRaw`SELECT * FROM "User" WHERE "id" = ${ownerId}::uuid FOR NO KEY UPDATE`;
    if (!owner) throw unauthorized();
    const [change] = await db.$queryRaw`
      INSERT INTO "AppliedChange" VALUES (${ownerId}::uuid, ${id}::uuid, clock_timestamp())
      ON CONFLICT DO NOTHING RETURNING *`;
    if (!change) return;
    await guard?.(db);

    const now = ctx.clock.now();
    const formed = wellFormed(given);
    const working = await loadWorkingSet(db, ownerId, formed);
    const ops = admitOps(formed, working, ownerId, now);
    const effects = effectsOf(working.tables, applyOps(working.tables, ops), ops);
    for (const effect of effects) await checkLimit(db, owner, effect, now);
    await store(db, owner, effects, change);
  });
}
