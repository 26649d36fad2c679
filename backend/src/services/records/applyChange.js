// Every write to a synced record goes through here.
import { randomUUID } from 'node:crypto';
import { justAfter } from '@pahiya/core/odometer';
import { peopleOf } from '@pahiya/core/records';
import { runSql, transaction } from '../../database.js';
import { busy } from '../../errors.js';
import { endMembership } from '../sharing/memberships.js';
import { sql } from '../sql.js';
import { wellFormed } from './admitOps.js';
import { deleteInPages, mayBeLargeDeletion } from './largeDeletions.js';
import { planChange } from './planChange.js';
import { lockCircle } from './readers.js';
import { deleteRecords, storeRecords } from './rows.js';
import { storeVersions } from './versions.js';

/** The members of the vehicles that a planned change sells or deletes. */
function membersLeaving({ effects }, { people }) {
  const { written = [], deleted = [] } = effects.find(({ type }) => type === 'vehicle') ?? {};
  return [...deleted, ...written.filter(({ soldOn }) => soldOn).map(({ id }) => id)]
    .flatMap((vehicleId) => peopleOf({ vehicleMember: people }, vehicleId))
    .filter(({ isOwner }) => !isOwner);
}

/** The database takes the line off a story whose trip is trimmed or deleted. This has the rest drawn again at once. */
async function queueRecut(db, ownerId, effects) {
  const { written = [], deleted = [] } = effects.find(({ type }) => type === 'trip') ?? {};
  if (!deleted.length && !written.some(({ pointsFrom, pointsUntil }) => pointsFrom || pointsUntil)) return;
  await runSql(
    db,
    sql`SELECT (graphile_worker.add_job('recutStories'))."id"
    WHERE EXISTS (SELECT FROM "TripStory" WHERE "ownerId" = ${ownerId} AND "needsCut")`,
  );
}

/** Gives the `circle` as the write leaves it, with the sender's `versions` and the `records` as they are stored. */
async function store(db, circle, changeId, planned) {
  const { effects, people, sharedDefaults } = planned;
  const { id: authorId } = circle.reader;
  const accounts = new Map(circle.accounts);
  const moved = await storeVersions(db, { id: changeId, authorId, appliedAt: circle.lockedAt }, planned);
  for (const { id, syncCounter, syncEpoch } of moved) accounts.set(id, { ...accounts.get(id), syncCounter, syncEpoch });
  if (sharedDefaults !== circle.reader.sharedDefaults) {
    await runSql(
      db,
      sql`UPDATE "User" SET "sharedDefaults" = ${JSON.stringify(sharedDefaults)} WHERE "id" = ${authorId}`,
    );
  }

  // The server repeats its own writes after a restore, and a device's later edits must still count as newer then.
  const stampOf = ({ updatedAt }) => (planned.isByServer && updatedAt ? justAfter(updatedAt) : circle.lockedAt);
  const records = [];
  for (const { type, written } of effects.filter((effect) => effect.written.length)) {
    const rows = written.map((record) => ({ ...record, updatedAt: stampOf(record) }));
    const stored = await storeRecords(db, type, rows, [...accounts.keys()]);
    // Fewer rows means that another account took one of the new ids a moment ago. The next try is told so.
    if (stored.length < rows.length) throw busy();
    records.push(...stored);
  }
  for (const { type, deleted } of effects) if (deleted.length) await deleteRecords(db, type, deleted);
  await queueRecut(db, authorId, effects);

  const { syncCounter, syncEpoch } = accounts.get(authorId);
  const reader = { ...circle.reader, syncCounter, syncEpoch, sharedDefaults };
  const versions = planned.versions.filter(({ ownerId }) => ownerId === authorId);
  return { circle: { ...circle, reader, accounts, people }, versions, records };
}

/**
 * @typedef {object} Locked An account whose row is locked, with those of all who share a vehicle with it.
 * @property {object} db
 * @property {{ now: () => Date }} clock
 * @property {import('./readers.js').Reader} owner
 * @property {object[]} writes Those so far.
 * @property {(change, author) => Promise<void>} apply Applies a change whole, or throws its refusal having written
 *   nothing, so that the transaction may go on.
 * @property {(userId, newcomerId?) => Promise<Locked>} as Another account, or this one afresh, in the same transaction.
 *   What is written through that leaves this one's counters behind, so `apply` nothing more through this one.
 */

/** @returns {Promise<Locked>} */
export async function lockAccount(db, userId, clock, newcomerId) {
  let circle = await lockCircle(db, userId, newcomerId);
  const as = (id, newcomer) => lockAccount(db, id, clock, newcomer);
  const locked = { db, clock, owner: circle.reader, writes: [], apply, as };

  async function apply({ id, ops: given, sentBy }, author) {
    const ops = wellFormed(given);
    // A refusal midway through a large deletion takes back its writes, so they count only at the end.
    const writes = [];
    async function write(part, changeId = randomUUID(), latest = writes.at(-1)?.circle ?? circle) {
      const planned = await planChange(db, part, { circle: latest, author, sentBy, now: clock.now() });
      const leaving = membersLeaving(planned, latest);
      for (const member of leaving) await endMembership(locked, member);
      if (leaving.length) await write(part, changeId, await lockCircle(db, userId));
      else writes.push(await store(db, latest, changeId, planned));
    }
    const { reader } = circle;
    await (mayBeLargeDeletion(ops, reader) ? deleteInPages(db, reader, { id, ops }, write) : write(ops, id));
    circle = writes.at(-1).circle;
    locked.owner = circle.reader;
    locked.writes.push(...writes);
  }
  return locked;
}

/** Runs `work(locked)` in one transaction. */
export const withOwnerLock = (ctx, ownerId, work, options) =>
  transaction(ctx, (db) => lockAccount(db, ownerId, ctx.clock).then(work), { ...options, queue: ownerId });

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
