import { randomUUID } from 'node:crypto';
import { id as idSchema, moment } from '@pahiya/core/fields';
import { runSql } from '../../database.js';
import { conflict, notFound } from '../../errors.js';
import { addActivity } from '../activity/addActivity.js';
import { LIMITS } from '../community/limits.js';
import { columnsOf, isStaying, lockRow, pageBy, personOf, sql } from '../community/sql.js';
import { logAction } from '../moderation/actionLog.js';
import { newestPaging } from '../newestPaging.js';
import { keyPaging } from '../paging.js';
import { spend } from '../rateLimit.js';
import { withOwnerLock } from '../records/applyChange.js';
import { canRead, readerOf } from '../records/readers.js';
import { insertMod, refuseTakenName } from './curate.js';
import { findMod } from './present.js';

const SUGGESTIONS = {
  name: 'modSuggestions',
  uses: 30,
  isDaily: true,
  code: 'tooManySuggestions',
  message: 'That is a lot of suggestions for one day. Try again tomorrow.',
};

export const suggestionQueuePaging = keyPaging({ createdAt: moment, id: idSchema }, 'asc');

/** Sent again under the same `id`, a suggestion replaces the first for as long as that is waiting. */
export async function suggestMod(ctx, { id: userId }, { id = randomUUID(), ...fields }) {
  const { modSuggestion } = ctx.db;
  await spend(ctx, SUGGESTIONS, userId);
  const data = { ...fields, id, userId, createdAt: ctx.clock.now() };
  const { count } = await modSuggestion.createMany({ data, skipDuplicates: true });
  if (!count) await modSuggestion.updateMany({ where: { id, userId, status: 'waiting' }, data: fields });
  const stored = await modSuggestion.findFirst({ where: { id, userId } });
  if (!stored) throw conflict('exists', 'That id is already in use.');
  return stored;
}

export async function listOwnSuggestions(ctx, user, query) {
  await spend(ctx, LIMITS.refreshes, user.id);
  return newestPaging.page(await ctx.db.modSuggestion.findMany(newestPaging.args(query, { userId: user.id })), query);
}

export async function listSuggestionQueue(ctx, staff, query) {
  await spend(ctx, LIMITS.refreshes, staff.id);
  const rows = await runSql(
    ctx.db,
    sql`
    SELECT ${columnsOf('ModSuggestion', 's')}, ${personOf(staff, 's."userId"')} AS "user" FROM "ModSuggestion" s
    WHERE s."status" = 'waiting' AND ${isStaying('s."userId"')}
    ${pageBy({ createdAt: 's."createdAt"', id: 's."id"' }, query, 'ASC')}`,
  );
  return suggestionQueuePaging.page(rows, query);
}

/** Runs `work(suggestion, locked)` on a suggestion that is still waiting, under its owner's lock. */
async function decide(ctx, staff, id, work) {
  await spend(ctx, LIMITS.changes, staff.id);
  const found = await ctx.db.modSuggestion.findUnique({ where: { id } });
  if (!found) throw notFound('That suggestion');
  return withOwnerLock(ctx, found.userId, async (locked) => {
    const suggestion = await lockRow(locked.db, 'ModSuggestion', id);
    if (suggestion.status !== 'waiting') {
      throw conflict('decided', `That suggestion was already ${suggestion.status}. Nothing was done.`);
    }
    return work(suggestion, locked);
  });
}

/** Links the entry that a suggestion came from, if it is still the suggester's to change and has no mod yet. */
async function linkBuildEntry({ db, owner, apply }, id, modId) {
  const entry = await db.buildEntry.findFirst({ where: { id, loggedBy: owner.id, modId: null } });
  if (!entry || !canRead(await readerOf(db, owner), 'buildEntry', entry)) return;
  await apply({ ops: [{ type: 'buildEntry', id, set: { modId } }] });
}

const approveAs = (ctx, staff, id, reason, getMod) =>
  decide(ctx, staff, id, async ({ userId, buildEntryId }, locked) => {
    const { db } = locked;
    const mod = await getMod(db);
    const modId = mod.id;
    await db.modSuggestion.update({ where: { id }, data: { status: 'approved', modId } });
    if (buildEntryId) await linkBuildEntry(locked, buildEntryId, modId);
    await logAction(db, { actorId: staff.id, action: 'approveSuggestion', targetType: 'mod', targetId: modId, reason });
    const details = { name: mod.name, modId };
    await addActivity(db, { userId, kind: 'modApproved', createdAt: ctx.clock.now(), details });
    return mod;
  });

/** Lists a suggestion as a new mod, in the form that staff gave it. */
export const approveSuggestion = (ctx, staff, id, { reason, ...mod }) =>
  approveAs(ctx, staff, id, reason, (db) => insertMod(db, mod, ctx.clock.now())).catch(refuseTakenName);

/** Approves a suggestion as a mod that the catalogue already has. */
export const matchSuggestion = (ctx, staff, id, { reason, modId }) =>
  approveAs(ctx, staff, id, reason, (db) => findMod({ db }, modId));

export const declineSuggestion = (ctx, staff, id, { reason }) =>
  decide(ctx, staff, id, async ({ userId, name }, { db }) => {
    await db.modSuggestion.update({ where: { id }, data: { status: 'declined', reason } });
    await logAction(db, { actorId: staff.id, action: 'declineSuggestion', targetType: 'catalogue', reason });
    await addActivity(db, { userId, kind: 'modDeclined', createdAt: ctx.clock.now(), details: { name, reason } });
  });
