import { z } from 'zod';
import { EVERY_WEEKDAY, REPEAT_UNITS, REPEATING_CATEGORIES } from '../../expenses/kinds.js';
import { amount, day, id, rule } from '../../fields/index.js';
import expense from './expense.js';

// A rule, such as an EMI. Its payments are worked out by `scheduleOf`, and never stored.
export default {
  path: '/repeating-costs',
  fields: {
    vehicleId: id,
    category: z.enum(REPEATING_CATEGORIES),
    amountInr: amount,
    every: z.enum(REPEAT_UNITS),
    // The days on which a daily cost falls. Sunday is 0.
    weekdays: z.array(z.int().min(0).max(6)).min(1).max(7),
    // A mistyped year would otherwise make a century of payments.
    startsOn: day.refine((value) => value >= '2000', rule('before2000', 'Must be in the year 2000 or later')),
    endsOn: day.nullable(),
    // It ends once this many are paid.
    count: z.int().min(1).max(10_000).nullable(),
    note: expense.fields.note,
  },
  defaults: { weekdays: EVERY_WEEKDAY },
  links: { vehicleId: { to: 'vehicle', cascade: true } },
  checks: [
    [
      ({ startsOn, endsOn }) => !endsOn || endsOn >= startsOn,
      rule('endsBeforeStart', 'Must not be before the first payment', ['endsOn']),
    ],
  ],
};
