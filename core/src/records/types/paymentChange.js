import { z } from 'zod';
import { amount, day, id, rule } from '../../fields/index.js';

// An exception to a repeating cost: one day's payment is skipped, has another amount, or has one from then onward.
export default {
  path: '/payment-changes',
  fields: { repeatingCostId: id, date: day, kind: z.enum(['skip', 'once', 'onward']), amountInr: amount.nullable() },
  links: { repeatingCostId: { to: 'repeatingCost', cascade: true } },
  mergeAsOne: [['kind', 'amountInr']],
  checks: [
    [({ kind, amountInr }) => kind === 'skip' || amountInr, rule('required', 'A new amount is needed', ['amountInr'])],
  ],
};
