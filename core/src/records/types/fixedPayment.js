import { z } from 'zod';
import { PRIVATE_CATEGORIES } from '../../expenses/kinds.js';
import { amount, day, id } from '../../fields/index.js';
import expense from './expense.js';

// An EMI or rent that is logged by itself. It is private to whoever paid it, and an expense is not.
export default {
  path: '/fixed-payments',
  fields: {
    vehicleId: id,
    category: z.enum(PRIVATE_CATEGORIES),
    amountInr: amount,
    date: day,
    note: expense.fields.note,
  },
  links: { vehicleId: { to: 'vehicle', cascade: true } },
};
