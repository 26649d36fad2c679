// The most that the operator pays for in a day, whoever asks.
import { usesOf } from './rateLimit.js';

const EVERYONE = 'everyone';
const NETWORK_SHARE = 0.1;
const LEAST_FOR_A_NETWORK = 50;

const CEILINGS = {
  sms: { adapter: 'sms', setting: 'SMS_DAILY_LIMIT', code: 'smsPaused' },
  lookup: { adapter: 'registration', setting: 'RC_DAILY_LIMIT', code: 'lookupPaused' },
};

export const PAID_SERVICES = Object.keys(CEILINGS);

function limitOf({ settings }, service) {
  const { setting, code } = CEILINGS[service];
  return { name: `${service}Ceiling`, uses: settings[setting], isDaily: true, isBilled: true, code };
}

/** The allowances for one paid call: the ceiling, and the caller's share of it, so that no one can use it all up. */
export function paidAllowances(ctx, service, network, message) {
  const ceiling = { ...limitOf(ctx, service), message };
  const share = { ...ceiling, uses: Math.max(LEAST_FOR_A_NETWORK, Math.ceil(ceiling.uses * NETWORK_SHARE)) };
  return [
    [share, network],
    [ceiling, EVERYONE],
  ];
}

/** Today's use of each paid service that is set up. */
export const paidCallsToday = (ctx) =>
  Promise.all(
    PAID_SERVICES.filter((service) => ctx[CEILINGS[service].adapter]).map(async (service) => {
      const ceiling = limitOf(ctx, service);
      return { service, used: await usesOf(ctx, ceiling, EVERYONE), ceiling: ceiling.uses };
    }),
  );
