import { addDays, DAY_MS, localDay } from '@pahiya/core/dates';
import { derivedId, MAX_OPS_PER_CHANGE } from '@pahiya/core/records';
import { loadFolder } from '../../backend/src/loadFolder.js';
import { applyChange } from '../../backend/src/services/records/applyChange.js';

export const DEMO_OWNER = 'demo@pahiya.example';
export const DEMO_DRIVER = 'fares@pahiya.example';
export const DEMO_MEMBER = 'family@pahiya.example';
export const DEMO_STAFF = 'staff@pahiya.example';

export const HISTORY_DAYS = 183;

function demoKit(ctx) {
  const now = ctx.clock.now();
  const dayAgo = (days) => addDays(localDay(now), -days);
  const kit = {
    dayAgo,
    /** A time of day in India, some days back, and never in the future. */
    momentAgo: (days, time = '09:00') =>
      new Date(Math.min(now, new Date(`${dayAgo(days)}T${time}+05:30`))).toISOString(),
    idOf: (name) => derivedId('demo', name),
    addUser: (email, profile) => {
      const createdAt = new Date(now - HISTORY_DAYS * DAY_MS);
      const data = { email, city: 'Pune', state: 'Maharashtra', createdAt, termsAcceptedAt: createdAt, ...profile };
      return ctx.db.user.upsert({ where: { email }, create: data, update: data });
    },
    async save(ops, user = kit.owner) {
      for (let from = 0; from < ops.length; from += MAX_OPS_PER_CHANGE) {
        await applyChange(ctx, user.id, { ops: ops.slice(from, from + MAX_OPS_PER_CHANGE) });
      }
    },
  };
  return kit;
}

/** Loads the demo once. Each file in parts/ adds one feature's share, in name order, as `(ctx, demo) => …`. */
export async function loadDemo(ctx) {
  if (await ctx.db.user.findUnique({ where: { email: DEMO_OWNER } })) return;
  const demo = demoKit(ctx);
  demo.owner = await demo.addUser(DEMO_OWNER, { handle: 'demo_garage', displayName: 'Demo Garage', isPremium: true });
  demo.staff = await demo.addUser(DEMO_STAFF, {
    handle: 'demo_staff',
    displayName: 'Demo Staff',
    role: 'platformModerator',
  });
  for (const part of await loadFolder(new URL('./parts/', import.meta.url))) await part(ctx, demo);
}
