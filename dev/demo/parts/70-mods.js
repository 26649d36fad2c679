import { readFile } from 'node:fs/promises';
import { planModImport, writeMods } from '../../../backend/src/services/mods/importMods.js';
import { addToWishlist } from '../../../backend/src/services/mods/wishlist.js';

const WISHES = { bike: ['Touring seat cover', 'Gas rear shocks'], car: ['9-inch touchscreen stereo'] };

export default async function addMods(ctx, demo) {
  const { rows, errors } = await planModImport(ctx, await readFile(new URL('../mods.csv', import.meta.url), 'utf8'));
  if (errors.length) throw new Error(`mods.csv, line ${errors[0].line}: ${errors[0].message}`);
  await writeMods(ctx.db, rows, ctx);

  for (const [vehicle, names] of Object.entries(WISHES)) {
    for (const { id } of await ctx.db.mod.findMany({ where: { name: { in: names } } })) {
      await addToWishlist(ctx, demo.owner, id, { vehicleId: demo.vehicles[vehicle].id });
    }
  }
}
