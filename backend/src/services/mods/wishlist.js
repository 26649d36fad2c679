// A mod is wished for once for each vehicle, or else just once, for no vehicle in particular.
import { isWishFor, MAX_WISHLIST_ITEMS } from '@pahiya/core/mods';
import { transaction } from '../../database.js';
import { conflict } from '../../errors.js';
import { canRead, readerOf } from '../records/readers.js';
import { lockRow } from '../sql.js';
import { findMod, forOwners, MOD_SELECT } from './present.js';

export async function listWishlist({ db }, user) {
  const items = await db.wishlistItem.findMany({ where: { userId: user.id }, orderBy: { createdAt: 'desc' } });
  const rows = await db.mod.findMany({ where: { id: { in: items.map(({ modId }) => modId) } }, select: MOD_SELECT });
  const mods = new Map(rows.map((row) => [row.id, forOwners(row)]));
  return { items: items.map((item) => ({ ...item, mod: mods.get(item.modId) })), nextCursor: null };
}

export const addToWishlist = (ctx, user, modId, { vehicleId }) =>
  transaction(ctx, async (db) => {
    const userId = user.id;
    await findMod({ db }, modId);
    await lockRow(db, 'User', userId);
    // A vehicle that has not synced yet is no reason to lose the wish.
    const named = vehicleId && (await db.vehicle.findUnique({ where: { id: vehicleId } }));
    const vehicle = named && canRead(await readerOf(db, user), 'vehicle', named) ? named : null;
    const wishes = await db.wishlistItem.findMany({ where: { userId, modId } });
    const same = wishes.find((wish) => isWishFor(wish, vehicle?.id));
    if (same) return db.wishlistItem.updateMany({ where: { id: same.id }, data: { vehicleId: vehicle?.id } });
    if ((await db.wishlistItem.count({ where: { userId } })) >= MAX_WISHLIST_ITEMS) {
      throw conflict('wishlistFull', `A wishlist holds at most ${MAX_WISHLIST_ITEMS} mods.`);
    }
    return db.wishlistItem.create({ data: { userId, modId, vehicleId: vehicle?.id, createdAt: ctx.clock.now() } });
  });

export const removeFromWishlist = ({ db }, user, modId, { vehicleId }) =>
  db.wishlistItem.deleteMany({
    where: { userId: user.id, modId, ...(vehicleId && { OR: [{ vehicleId }, { vehicleId: null }] }) },
  });
