import { matchSuggestion, suggestMod } from '../../../backend/src/services/mods/suggestions.js';

/** One suggestion that waits in the console, and one whose approval puts a public build on its mod. */
export default async function addModSuggestions(ctx, demo) {
  const { db } = ctx;
  const fits = [{ vehicleType: 'bike' }];
  const url = 'https://partsbazaar.example/saddle-stays';
  await suggestMod(ctx, demo.owner, { name: 'Saddle stays', category: 'bodyKit', priceInr: 1800, fits, url });

  const entry = await db.buildEntry.findUnique({ where: { id: demo.idOf('riderBuild') } });
  const screen = { name: 'Taller screen', category: 'bodyKit', priceInr: 2200, fits, buildEntryId: entry.id };
  const { id } = await suggestMod(ctx, { id: entry.ownerId }, screen);
  const staff = await db.user.findFirst({ where: { role: 'platformModerator' } });
  const mod = await db.mod.findFirst({ where: { name: 'Touring windscreen' } });
  await matchSuggestion(ctx, staff, id, { modId: mod.id, reason: 'Already listed' });
}
