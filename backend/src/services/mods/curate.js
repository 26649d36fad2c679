import { text } from '@pahiya/core/fields';
import { fitKey, isEnginePart, modNameKey, modSearchText, modSearchWords } from '@pahiya/core/mods';
import { isUniqueViolation, transaction } from '../../database.js';
import { conflict, notFound } from '../../errors.js';
import { logAction } from '../moderation/actionLog.js';
import { keyPaging } from '../paging.js';
import { lockRow } from '../sql.js';
import { refuseStaleEdit } from '../staleEdit.js';
import { MOD_SELECT } from './present.js';

export const cataloguePaging = keyPaging({ nameKey: text(2000) }, 'asc');

/** A mod's fields, with the columns that it is found by. */
export const withKeys = (mod) => ({
  ...mod,
  nameKey: modNameKey(mod.name),
  fitKeys: mod.fits.map(fitKey),
  searchText: modSearchText(mod),
  isEnginePart: isEnginePart(mod),
});

export async function listCatalogue({ db }, { q, category, active, ...query }) {
  const where = { category, active, AND: modSearchWords(q).map((word) => ({ searchText: { contains: word } })) };
  const rows = await db.mod.findMany({
    ...cataloguePaging.args(query, where),
    select: { ...MOD_SELECT, nameKey: true },
  });
  const { items, nextCursor } = cataloguePaging.page(rows, query);
  return { items: items.map(({ nameKey, ...mod }) => mod), nextCursor };
}

export function refuseTakenName(error) {
  if (!isUniqueViolation(error)) throw error;
  const message = 'Another mod, listed or retired, already has this name.';
  throw conflict('nameTaken', message, { fields: { name: message } });
}

const writeLogged = (ctx, { action, actorId, reason }, write) =>
  transaction(ctx, async (db) => {
    const row = await write(db);
    await logAction(db, { actorId, action, targetType: 'mod', targetId: row.id, reason });
    return row;
  }).catch(refuseTakenName);

/** Changes a mod by what `changeOf(row)` gives, under its row lock, and logs `{ action, actorId, reason }`. */
export const changeMod = (ctx, id, logged, changeOf) =>
  writeLogged(ctx, logged, async (db) => {
    const row = await lockRow(db, 'Mod', id);
    if (!row) throw notFound('That mod');
    return db.mod.update({ where: { id }, data: changeOf(row), select: MOD_SELECT });
  });

export const insertMod = (db, mod, createdAt) =>
  db.mod.create({ data: { ...withKeys(mod), createdAt }, select: MOD_SELECT });

export const createMod = (ctx, staff, { reason, ...mod }) =>
  writeLogged(ctx, { action: 'createMod', actorId: staff.id, reason }, (db) => insertMod(db, mod, ctx.clock.now()));

export const editMod = (ctx, staff, id, { reason, seen, ...mod }) =>
  changeMod(ctx, id, { action: 'editMod', actorId: staff.id, reason }, (stored) => {
    refuseStaleEdit(stored, mod, seen);
    return withKeys({ needsEngine: stored.needsEngine, ...mod });
  });

export const setModListed = (ctx, staff, id, { reason, active }) =>
  changeMod(ctx, id, { action: active ? 'relistMod' : 'retireMod', actorId: staff.id, reason }, () => ({ active }));
