import { addDays, indiaDay } from '@pahiya/core/dates';
import { readRegistration } from '@pahiya/core/vehicles';
import { ApiError } from '../errors.js';
import { spend } from './rateLimit.js';

const LOOKUPS_A_DAY = 10;
const FILL_MANUALLY = "Couldn't fetch details, fill manually";

function spendLookup(ctx, user) {
  const now = ctx.clock.now();
  const today = indiaDay(now);
  const seconds = Math.ceil((Date.parse(`${addDays(today, 1)}T00:00+05:30`) - now) / 1000);
  return spend(ctx, { name: 'lookup', uses: LOOKUPS_A_DAY, seconds, message: FILL_MANUALLY }, `${user.id}/${today}`);
}

export async function lookUpPlate(ctx, user, plate) {
  if (!ctx.registration) throw new ApiError(503, 'lookupNotSetUp', FILL_MANUALLY);
  await spendLookup(ctx, user);
  const raw = await ctx.registration.lookUp(plate).catch((err) => {
    ctx.log.warn({ err }, 'The registration provider failed');
    throw new ApiError(503, 'lookupFailed', FILL_MANUALLY);
  });
  const vehicle = raw && readRegistration(raw);
  if (!vehicle) throw new ApiError(404, 'plateUnknown', FILL_MANUALLY);
  return vehicle;
}
