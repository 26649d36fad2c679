import { id, moment } from '@pahiya/core/fields';
import { modFieldsSchema } from '@pahiya/core/mods';
import { z } from 'zod';
import { notFound } from '../../errors.js';

const stored = { id, ...modFieldsSchema.shape, active: z.boolean(), createdAt: moment };

export const modSchema = z.object({ ...stored, imageUrls: z.array(z.string()) });

export const MOD_COLUMNS = [...Object.keys(stored), 'imageIds'];

export const MOD_SELECT = Object.fromEntries(MOD_COLUMNS.map((column) => [column, true]));

export const presentMod = ({ imageIds, ...mod }) => ({
  ...mod,
  imageUrls: imageIds.map((imageId) => `/mod-images/${imageId}`),
});

/** A retired mod stays readable, since wishlists and build logs name it, but its links are no longer handed out. */
export const forOwners = (mod) => (mod.active ? mod : { ...mod, sellerLinks: [] });

export async function findMod({ db }, modId) {
  const row = await db.mod.findUnique({ where: { id: modId }, select: MOD_SELECT });
  if (!row) throw notFound('That mod');
  return presentMod(row);
}
