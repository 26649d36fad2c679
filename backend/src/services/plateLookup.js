import { readRegistration } from '@pahiya/core/vehicles';
import { ApiError } from '../errors.js';
import { paidAllowances } from './ceilings.js';
import { networkOf, spendOn } from './rateLimit.js';

const FILL_MANUALLY = "Couldn't fetch details, fill manually";
const PER_ACCOUNT = { name: 'lookup', uses: 10, isDaily: true, message: FILL_MANUALLY };

export async function lookUpPlate(ctx, user, plate, ip) {
  if (!ctx.registration) throw new ApiError(503, 'lookupNotSetUp', FILL_MANUALLY);
  const allowances = [[PER_ACCOUNT, user.id], ...paidAllowances(ctx, 'lookup', networkOf(ip), FILL_MANUALLY)];
  const raw = await spendOn(ctx, allowances, () => ctx.registration.lookUp(plate)).catch((err) => {
    if (err instanceof ApiError) throw err;
    ctx.log.warn({ err }, 'The registration provider failed');
    throw new ApiError(503, 'lookupFailed', FILL_MANUALLY);
  });
  const vehicle = raw && readRegistration(raw);
  if (!vehicle) throw new ApiError(404, 'plateUnknown', FILL_MANUALLY);
  return vehicle;
}
