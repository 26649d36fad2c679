import { id, moment } from '@pahiya/core/fields';
import { modFieldsSchema } from '@pahiya/core/mods';
import { z } from 'zod';
import { notFound } from '../../errors.js';

export const modSchema = z.object({
  id,
  ...modFieldsSchema.shape,
  imageUrls: z.array(z.string()),
  isEnginePart: z.boolean(),
  active: z.boolean(),
  createdAt: moment,
});

export const MOD_COLUMNS = Object.keys(modSchema.shape);

export const MOD_SELECT = Object.fromEntries(MOD_COLUMNS.map((column) => [column, true]));

/** A retired mod stays readable, since wishlists and build logs name it, but its links are no longer handed out. */
export const forOwners = (mod) => (mod.active ? mod : { ...mod, sellerLinks: [] });

export async function findMod({ db }, modId) {
  const mod = await db.mod.findUnique({ where: { id: modId }, select: MOD_SELECT });
  if (!mod) throw notFound('That mod');
  return mod;
}
